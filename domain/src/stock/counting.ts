import {groupBy} from '../lists';
import {fromMilli, roundNano, sumBy, toMilli, valueAt} from '../numbers/fixed';
import type {Milli} from '../numbers/fixed';
import {toIso} from '../periods';
import type {
  CountLine,
  CountLineInput,
  CountPart,
  Count,
} from '../records/counts';
import {holdingOf} from './costing';
import type {Holding} from './costing';
import {foundIn, partsOver, sumOfParts} from './countParts';
import type {Keeper} from './countParts';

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

/** An item's line from its figures in storage areas. Until they can be summed it is not counted, and expects what is `held`. */
export function lineOfParts(
  itemId: string,
  held: Holding,
  keepers: readonly Keeper[],
  counted: readonly CountPart[],
): CountLine {
  const parts = partsOver(keepers, counted);
  if (!parts.some(part => part.found)) return countLine(itemId, held);
  const sum = sumOfParts(parts);
  if (!sum) return {...countLine(itemId, held), parts};
  const {expected, countedAt} = sum.dating.found;
  const then = {...held, balance: toMilli(expected)};
  return {
    ...countLine(itemId, then, {...sum, at: Date.parse(countedAt)}),
    parts,
  };
}

/**
 * A line with one more figure typed, against what the books `held` at that figure's time. A figure
 * for the whole item replaces those for its areas, and one for an area replaces that for the whole.
 */
export function withFigure(
  line: CountLine | undefined,
  {itemId, areaId, counted, countedAt = null}: CountLineInput,
  held: Holding,
  keepers: readonly Keeper[],
): CountLine {
  if (!areaId) return recountLine({itemId, counted, countedAt}, held);
  const found =
    counted === null || countedAt === null
      ? null
      : {counted, countedAt, expected: fromMilli(held.balance)};
  const others = line?.parts?.filter(part => part.areaId !== areaId) ?? [];
  return lineOfParts(itemId, held, keepers, [
    ...others,
    {areaId, serving: false, found},
  ]);
}

/** A finished count's lines with some mended. Each keeps its time; one that was not counted takes the finish. */
export function mendedLines(
  {lines, finishedAt}: Pick<Count, 'lines' | 'finishedAt'>,
  typed: readonly CountLineInput[],
  avgCostOf: (itemId: string) => number = () => 0,
): CountLine[] {
  const mended = new Map(lines.map(line => [line.itemId, line]));
  for (const [itemId, figures] of groupBy(typed, figure => figure.itemId)) {
    const old = mended.get(itemId);
    const heldAt = (moment?: {expected: number}): Holding =>
      holdingOf({balance: moment?.expected ?? 0, avgCost: avgCostOf(itemId)});
    let next = old;
    for (const figure of figures) {
      const was = foundIn(old, figure.areaId);
      if (figure.counted === (was?.counted ?? null)) continue;
      next = withFigure(
        next,
        {...figure, countedAt: was?.countedAt ?? finishedAt},
        heldAt(was ?? old),
        old?.parts ?? [],
      );
    }
    if (!next || next === old) continue;
    const inPlace =
      old?.countedAt &&
      recountLine({...old, counted: next.counted}, heldAt(old));
    mended.set(itemId, {...next, ...inPlace});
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
