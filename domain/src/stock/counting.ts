import {fromMilli, roundNano, sumBy} from '../numbers/fixed';
import type {Milli, Nano} from '../numbers/fixed';
import {toIso} from '../periods';
import type {CountLine, InventorySession} from '../records/counts';

export const uncountedLine = (itemId: string, expected: number): CountLine => ({
  itemId,
  expected,
  counted: null,
  countedAt: null,
  difference: null,
  value: null,
});

/** A counted line, from its difference and that difference's exact value. */
export const countedLine = (
  itemId: string,
  {counted, at}: {counted: Milli; at: number},
  difference: Milli,
  value: Nano,
): CountLine => ({
  itemId,
  expected: fromMilli(counted - difference),
  counted: fromMilli(counted),
  countedAt: toIso(at),
  difference: fromMilli(difference),
  value: roundNano(value),
});

export const summarizeCount = (
  lines: readonly CountLine[],
): Pick<InventorySession, 'itemCount' | 'countedCount' | 'variance'> => ({
  itemCount: lines.length,
  countedCount: lines.filter(line => line.counted !== null).length,
  variance: sumBy(lines, line => line.value ?? 0),
});
