import {addQuantities, type StockItem} from '@coffee/domain';
import type {Format} from '../../components';
import {choose, type Choice} from '../../utils/dialog';

/** When a line was counted, and what the books held then. */
export interface Moment {
  countedAt: string;
  expected: number;
}

/** A changed figure either mends the count that was made, or is a new count. */
export type Meaning = 'mended' | 'recounted';
export type Moments = Record<Meaning, Moment>;

export const MEANINGS: Choice<Meaning>[] = [
  {label: 'Correct that count', value: 'mended'},
  {label: 'I counted again', value: 'recounted'},
];

export function meaningQuestion(
  {unit}: StockItem,
  {mended, recounted}: Moments,
  format: Format,
): string {
  const change = addQuantities(recounted.expected, -mended.expected);
  const moved =
    change === 0
      ? 'Some may have been sold'
      : `${format.quantity(Math.abs(change), unit)} ${change < 0 ? 'went out' : 'came in'}`;
  return `${moved} after the count (${format.dayTime(mended.countedAt)}). Are you correcting that count, or did you count again?`;
}

/** Gives undefined if the owner backs out. */
export const askMeaning = (
  item: StockItem,
  moments: Moments,
  format: Format,
): Promise<Meaning | undefined> =>
  choose({
    title: item.name,
    message: meaningQuestion(item, moments, format),
    choices: MEANINGS,
  });
