import {fromMilli, roundNano, sumBy, toMilli, valueAt} from '../numbers/fixed';
import type {Milli} from '../numbers/fixed';
import {toIso} from '../periods';
import type {CountLine, Count} from '../records/counts';
import {holdingOf} from './costing';
import type {Holding} from './costing';

/** An item's line of a count, against what the books `held` when it was counted. */
export function countLine(
  itemId: string,
  held: Holding,
  found?: {counted: Milli; at: number},
): CountLine {
  const expected = fromMilli(held.balance);
  if (!found) {
    return {
      itemId,
      expected,
      counted: null,
      countedAt: null,
      difference: null,
      value: null,
    };
  }
  const difference = found.counted - held.balance;
  return {
    itemId,
    expected,
    counted: fromMilli(found.counted),
    countedAt: toIso(found.at),
    difference: fromMilli(difference),
    value: roundNano(valueAt(difference, held.avgCost)),
  };
}

/** A line against what the books held, from the figure and time as the API gives them. */
export const recountLine = (
  {
    itemId,
    counted,
    countedAt,
  }: Pick<CountLine, 'itemId' | 'counted' | 'countedAt'>,
  held: Holding,
): CountLine =>
  countLine(
    itemId,
    held,
    counted === null || !countedAt
      ? undefined
      : {counted: toMilli(counted), at: Date.parse(countedAt)},
  );

/** A finished count's lines with some mended. Each keeps its time; one that was not counted takes the finish. */
export function mendedLines(
  {lines, finishedAt}: Pick<Count, 'lines' | 'finishedAt'>,
  typed: readonly Pick<CountLine, 'itemId' | 'counted'>[],
  avgCostOf: (itemId: string) => number = () => 0,
): CountLine[] {
  const mended = new Map(lines.map(line => [line.itemId, line]));
  for (const {itemId, counted} of typed) {
    const old = mended.get(itemId);
    if (counted === (old?.counted ?? null)) continue;
    const held = holdingOf({
      balance: old?.expected ?? 0,
      avgCost: avgCostOf(itemId),
    });
    mended.set(
      itemId,
      recountLine(
        {itemId, counted, countedAt: old?.countedAt ?? finishedAt},
        held,
      ),
    );
  }
  return [...mended.values()];
}

export const summarizeCount = (
  lines: readonly CountLine[],
): Pick<Count, 'itemCount' | 'countedCount' | 'variance'> => ({
  itemCount: lines.length,
  countedCount: lines.filter(line => line.counted !== null).length,
  variance: sumBy(lines, line => line.value ?? 0),
});
