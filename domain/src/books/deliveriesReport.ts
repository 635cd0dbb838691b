import {groupBy} from '../lists';
import {fromMilli, sumBy, toMilli} from '../numbers/fixed';
import type {Delivery} from '../records/deliveries';
import type {DeliveriesReport} from '../records/reports';
import {nameKey} from '../text';

export const NO_DELIVERIES: DeliveriesReport = {
  total: 0,
  count: 0,
  otherCharges: 0,
  suppliers: [],
  items: [],
  days: [],
};

type Spent = {total: number; count: number};

const biggestFirst = (a: {total: number}, b: {total: number}): number =>
  b.total - a.total;

/** Sums the rows that share a key, under the first one's name, and drops those that come to nothing. */
const summed = <Row extends Spent>(
  rows: Row[],
  keyOf: (row: Row) => string,
): Row[] =>
  [...groupBy(rows, keyOf).values()]
    .map(group => ({
      ...(group[0] as Row),
      total: sumBy(group, row => row.total),
      count: sumBy(group, row => row.count),
    }))
    .filter(row => row.count > 0);

/** A report with some deliveries, and what they brought of each item, added or taken out. */
export function withDeliveries(
  report: DeliveriesReport,
  deliveries: readonly Pick<
    Delivery,
    'supplier' | 'date' | 'total' | 'otherCharges'
  >[],
  brought: DeliveriesReport['items'],
  sign: 1 | -1 = 1,
): DeliveriesReport {
  const spent = ({total}: {total: number}): Spent => ({
    total: sign * total,
    count: sign,
  });
  const items = [
    ...report.items.map(row => ({...row, count: toMilli(row.qty)})),
    ...brought.map(row => ({
      ...row,
      ...spent(row),
      count: sign * toMilli(row.qty),
    })),
  ];
  return {
    total: report.total + sign * sumBy(deliveries, one => one.total),
    count: report.count + sign * deliveries.length,
    otherCharges:
      report.otherCharges + sign * sumBy(deliveries, one => one.otherCharges),
    suppliers: summed(
      [
        ...report.suppliers,
        ...deliveries.map(one => ({supplier: one.supplier, ...spent(one)})),
      ],
      row => nameKey(row.supplier),
    ).sort(biggestFirst),
    items: summed(items, row => row.itemId)
      .map(({count, ...row}) => ({...row, qty: fromMilli(count)}))
      .sort(biggestFirst),
    days: summed(
      [
        ...report.days,
        ...deliveries.map(one => ({date: one.date, ...spent(one)})),
      ],
      row => row.date,
    ).sort((a, b) => (a.date < b.date ? -1 : 1)),
  };
}
