import {fromMilli, sumBy, toMilli} from '../numbers/fixed';
import type {Delivery} from '../records/deliveries';
import type {DeliveriesReport} from '../records/reports';
import type {Return} from '../records/returns';
import {nameKey} from '../text';

export const NO_DELIVERIES: DeliveriesReport = {
  total: 0,
  count: 0,
  otherCharges: 0,
  tax: 0,
  credited: 0,
  suppliers: [],
  items: [],
  days: [],
};

/** What a delivery or a return adds to the report's figures. */
export type Spending = Pick<Delivery, 'supplier' | 'date'> &
  Record<'total' | 'count' | 'otherCharges' | 'tax' | 'credited', number>;

export const spentOnDelivery = (
  delivery: Omit<Spending, 'count' | 'credited'>,
): Spending => ({...delivery, count: 1, credited: 0});

export const spentOnReturn = ({
  supplier,
  date,
  total,
  tax,
}: Pick<Return, 'supplier' | 'date' | 'total' | 'tax'>): Spending => ({
  supplier,
  date,
  total: -total,
  tax: -tax,
  credited: total,
  count: 0,
  otherCharges: 0,
});

const biggestFirst = (a: {total: number}, b: {total: number}): number =>
  b.total - a.total;

/** A report with some spending, and what it brought of each item, added or taken out. */
export function withSpending(
  report: DeliveriesReport,
  spending: readonly Spending[],
  brought: DeliveriesReport['items'],
  sign: 1 | -1 = 1,
): DeliveriesReport {
  /** Adds rows to those with the same key, under the first one's name, and drops those that come to nothing. */
  function summed<Figure extends string, Row extends Record<Figure, number>>(
    rows: Row[],
    more: Row[],
    figures: Figure[],
    keyOf: (row: Row) => string,
  ): Row[] {
    const sums = new Map<string, Row>();
    function add(row: Row, times: number): void {
      const key = keyOf(row);
      const known = sums.get(key);
      const sum: Record<Figure, number> = known ?? {...row};
      for (const name of figures)
        sum[name] = (known?.[name] ?? 0) + times * row[name];
      sums.set(key, sum as Row);
    }
    for (const row of rows) add(row, 1);
    for (const row of more) add(row, sign);
    return [...sums.values()].filter(row =>
      figures.some(name => row[name] !== 0),
    );
  }
  const sum = (name: Exclude<keyof Spending, 'supplier' | 'date'>): number =>
    report[name] + sign * sumBy(spending, one => one[name]);
  const inMilli = (items: typeof brought): typeof brought =>
    items.map(row => ({...row, qty: toMilli(row.qty)}));
  return {
    total: sum('total'),
    count: sum('count'),
    otherCharges: sum('otherCharges'),
    tax: sum('tax'),
    credited: sum('credited'),
    suppliers: summed(
      report.suppliers,
      spending.map(({supplier, total, count, credited}) => ({
        supplier,
        total,
        count,
        credited,
      })),
      ['total', 'count', 'credited'],
      row => nameKey(row.supplier),
    ).sort(biggestFirst),
    items: summed(
      inMilli(report.items),
      inMilli(brought),
      ['qty', 'total'],
      row => row.itemId,
    )
      .map(row => ({...row, qty: fromMilli(row.qty)}))
      .sort(biggestFirst),
    days: summed(
      report.days,
      spending.map(({date, total, count}) => ({date, total, count})),
      ['total', 'count'],
      row => row.date,
    ).sort((a, b) => (a.date < b.date ? -1 : 1)),
  };
}
