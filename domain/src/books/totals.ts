import {
  fromMilli,
  roundNano,
  sumBy,
  toMilli,
  toNano,
  valueAt,
} from '../numbers/fixed';
import type {Milli, Nano} from '../numbers/fixed';
import type {StockReport, StockValues} from '../records/reports';
import type {Holding} from '../stock/costing';
import {wasteByReason} from '../stock/waste';
import type {LedgerEntry, Outcome} from './ledger';
import {MOVES} from './moves';
import type {ReportColumn} from './moves';

/** `other` is not summed: it is what the rest leave unexplained. */
type StockFlow = Exclude<ReportColumn, 'other'>;

/** Sums over some of an item's movements, signed as the movements are. */
export interface StockTotals
  extends Record<StockFlow, Nano>, Record<`${StockFlow}Qty`, Milli> {
  balance: Milli;
  value: Nano;
  /** The change in the rounded value that opening stock and cost corrections made. It is no cost of goods. */
  restated: Nano;
  /** What was used or wasted at no cost, less what a later delivery put a price on. */
  uncostedQty: Milli;
}

export const NO_TOTALS: Readonly<StockTotals> = {
  balance: 0,
  value: 0n,
  receivedQty: 0,
  received: 0n,
  usedQty: 0,
  used: 0n,
  wastedQty: 0,
  wasted: 0n,
  varianceQty: 0,
  variance: 0n,
  restated: 0n,
  uncostedQty: 0,
};

export function addTotals(
  a: StockTotals,
  b: StockTotals,
  sign: 1 | -1 = 1,
): StockTotals {
  const big = BigInt(sign);
  return {
    balance: a.balance + sign * b.balance,
    value: a.value + big * b.value,
    receivedQty: a.receivedQty + sign * b.receivedQty,
    received: a.received + big * b.received,
    usedQty: a.usedQty + sign * b.usedQty,
    used: a.used + big * b.used,
    wastedQty: a.wastedQty + sign * b.wastedQty,
    wasted: a.wasted + big * b.wasted,
    varianceQty: a.varianceQty + sign * b.varianceQty,
    variance: a.variance + big * b.variance,
    restated: a.restated + big * b.restated,
    uncostedQty: a.uncostedQty + sign * b.uncostedQty,
  };
}

type Valued = Outcome & Pick<LedgerEntry, 'type' | 'date' | 'state'>;

const restates = ({type}: Valued): boolean =>
  type === 'opening' || type === 'clearing' || type === 'cost';

function uncostedIn(entry: Valued, held: Holding): Milli {
  if (held.avgCost > 0n || restates(entry)) return 0;
  if (entry.avgCost > 0n) return Math.min(held.balance, 0);
  return entry.type === 'sale' || entry.type === 'waste' ? -entry.qty : 0;
}

/** What a run of valued entries, which follows `start`, did on each day. */
export function totalsByDate(
  start: Holding,
  entries: readonly Valued[],
): Map<string, StockTotals> {
  const days = new Map<string, StockTotals>();
  let held = start;
  let worth = valueAt(start.balance, start.avgCost);
  for (const entry of entries) {
    if (entry.state !== 'live') continue;
    let totals = days.get(entry.date);
    if (!totals) days.set(entry.date, (totals = {...NO_TOTALS}));
    const after = valueAt(entry.balance, entry.avgCost);
    totals.balance += entry.qty;
    totals.value += after - worth;
    if (restates(entry))
      totals.restated += toNano(roundNano(after)) - toNano(roundNano(worth));
    totals.uncostedQty += uncostedIn(entry, held);
    held = entry;
    worth = after;
    const flow = MOVES[entry.type].column;
    if (flow !== 'other') {
      totals[flow] += entry.value;
      totals[`${flow}Qty`] += entry.qty;
    }
  }
  return days;
}

export type StockReportLine = Omit<
  StockReport['items'][number],
  'itemId' | 'name' | 'unit' | 'waste'
>;

/** An item's line of the stock report, from its running totals at either end. Each figure is rounded once. */
export function reportLine(
  opening: StockTotals,
  closing: StockTotals,
): StockReportLine {
  const moved = addTotals(closing, opening, -1);
  const openingValue = roundNano(opening.value);
  const received = roundNano(moved.received);
  const used = roundNano(-moved.used);
  const wasted = roundNano(-moved.wasted);
  const countVariance = roundNano(moved.variance);
  const closingValue = roundNano(closing.value);
  return {
    openingValue,
    received,
    used,
    wasted,
    countVariance,
    other:
      closingValue - (openingValue + received - used - wasted + countVariance),
    closingValue,
    costOfGoods:
      openingValue + roundNano(moved.restated) + received - closingValue,
    openingQty: fromMilli(opening.balance),
    receivedQty: fromMilli(moved.receivedQty),
    usedQty: fromMilli(0 - moved.usedQty),
    wastedQty: fromMilli(0 - moved.wastedQty),
    countVarianceQty: fromMilli(moved.varianceQty),
    closingQty: fromMilli(closing.balance),
  };
}

/**
 * Running totals that give a line of the report, for a device that has only the line. They are
 * as rounded as it is, except that a value which matches what is `held` is taken exactly.
 */
export function totalsBehind(
  line: StockReportLine | undefined,
  held: Holding,
): [opening: StockTotals, closing: StockTotals] {
  if (!line) return [NO_TOTALS, NO_TOTALS];
  const worth = valueAt(held.balance, held.avgCost);
  const exact = (value: number): Nano =>
    value === roundNano(worth) ? worth : toNano(value);
  return [
    {
      ...NO_TOTALS,
      balance: toMilli(line.openingQty),
      value: exact(line.openingValue),
    },
    {
      balance: toMilli(line.closingQty),
      value: exact(line.closingValue),
      receivedQty: toMilli(line.receivedQty),
      received: toNano(line.received),
      usedQty: -toMilli(line.usedQty),
      used: -toNano(line.used),
      wastedQty: -toMilli(line.wastedQty),
      wasted: -toNano(line.wasted),
      varianceQty: toMilli(line.countVarianceQty),
      variance: toNano(line.countVariance),
      restated: toNano(
        line.costOfGoods -
          (line.openingValue + line.received - line.closingValue),
      ),
      uncostedQty: 0,
    },
  ];
}

export function sumStockReport(
  items: StockReport['items'],
  {sales, netSales}: Pick<StockReport, 'sales' | 'netSales'>,
): Omit<StockReport, 'productsWithoutRecipe'> {
  const sum = (column: keyof StockValues): number =>
    sumBy(items, item => item[column]);
  return {
    openingValue: sum('openingValue'),
    received: sum('received'),
    used: sum('used'),
    wasted: sum('wasted'),
    countVariance: sum('countVariance'),
    other: sum('other'),
    closingValue: sum('closingValue'),
    costOfGoods: sum('costOfGoods'),
    sales,
    netSales,
    costShare: netSales > 0 ? sum('costOfGoods') / netSales : null,
    waste: wasteByReason(items),
    items,
  };
}
