import {toNano} from '../numbers/fixed';
import type {Nano} from '../numbers/fixed';

/** A few whole figures for each key. */
export type Tally<Key = number> = Map<Key, number[]>;

export function addFigures<Key>(
  tally: Tally<Key>,
  key: Key,
  figures: readonly number[],
  sign = 1,
): void {
  let sums = tally.get(key);
  if (!sums) tally.set(key, (sums = []));
  for (let i = 0; i < figures.length; i++)
    sums[i] = (sums[i] ?? 0) + sign * (figures[i] as number);
}

/** Equal tallies give equal text: JSON rows of a key and its figures, with no row of zeros. */
export const packTally = (tally: Tally): string =>
  JSON.stringify(
    [...tally]
      .filter(([, figures]) => figures.some(Boolean))
      .sort(([a], [b]) => a - b),
  );

export const unpackTally = (text = '[]'): [number, number[]][] =>
  JSON.parse(text) as [number, number[]][];

const ONE = toNano(1);

/** A value as minor units and billionths, since one number would not hold its sums exactly. */
export const valueAsFigures = (value: Nano): number[] => [
  Number(value / ONE),
  Number(value % ONE),
];

export const valueOfFigures = ([whole = 0, rest = 0]: number[] = []): Nano =>
  BigInt(whole) * ONE + BigInt(rest);
