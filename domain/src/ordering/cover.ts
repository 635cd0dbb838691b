import {groupBy} from '../lists';
import {sumBy, toMilli, type Milli} from '../numbers/fixed';
import {addQuantities} from '../numbers/quantity';
import {daysIn} from '../periods';
import type {PurchaseOrder, UsageReport} from '../records/ordering';
import type {StockItem} from '../records/stock';

/** An item with fewer days left than this is running out, whatever its minimum. */
export const RUNNING_OUT_DAYS = 3;

/** What is still to be used of an item on a day, counted from today as 0. */
export type Demand = (day: number) => Milli;

export const daysUntil = (today: string, date: string): number =>
  daysIn({from: today, to: date}) - 1;

/** Each item's demand. A forecast repeats by the week, so one read some days ago still serves. */
export function demandsOf(
  usage: UsageReport,
  today: string,
): (itemId: string) => Demand {
  const age = Math.max(0, daysUntil(usage.date, today));
  const byId = new Map(usage.items.map(one => [one.itemId, one]));
  return itemId => {
    const {forecast = [], usedToday = 0} = byId.get(itemId) ?? {};
    return day => {
      const whole = toMilli(forecast[(age + day) % forecast.length] ?? 0);
      return age + day > 0 ? whole : Math.max(0, whole - toMilli(usedToday));
    };
  };
}

export function demandOver(demand: Demand, first: number, days: number): Milli {
  return sumBy(
    Array.from({length: days}, (_, i) => first + i),
    demand,
  );
}

/** The day on which a balance runs out, where 0 is today; null for an item that is not being used. */
export function dayOfRunningOut(
  balance: number,
  demand: Demand,
): number | null {
  const weekly = demandOver(demand, 1, 7);
  if (weekly === 0) return null;
  let left = toMilli(balance) - demand(0);
  if (balance <= 0 || left < 0) return 0;
  let day = 7 * Math.floor(left / weekly);
  for (left %= weekly; left >= 0;) left -= demand(++day);
  return day;
}

export interface Cover {
  /** The whole days that the balance lasts: 0 if it runs out today. Null if it is not being used. */
  daysLeft: number | null;
  /** In g, ml or pcs. */
  onOrder: number;
}

export function coverOf(
  usage: UsageReport,
  orders: readonly PurchaseOrder[],
  today: string,
): (item: Pick<StockItem, 'id' | 'balance'>) => Cover {
  const demandOf = demandsOf(usage, today);
  const ordered = groupBy(
    orders.flatMap(order => order.lines),
    line => line.itemId,
  );
  return ({id, balance}) => ({
    daysLeft: dayOfRunningOut(balance, demandOf(id)),
    onOrder: addQuantities(...(ordered.get(id) ?? []).map(line => line.qty)),
  });
}

const SHORTAGES = ['negative', 'low', 'running_out'] as const;

export interface Shortage<Item> {
  item: Item;
  kind: (typeof SHORTAGES)[number];
  daysLeft: number | null;
}

/** Lower for what runs out sooner. An empty shelf comes before all else. */
export const urgencyOf = ({
  item,
  daysLeft,
}: Pick<Shortage<StockItem>, 'item' | 'daysLeft'>): number =>
  item.balance <= 0 && (item.low || daysLeft !== null)
    ? -1
    : (daysLeft ?? Number.MAX_SAFE_INTEGER);

/** The active items to act on: negative, then low, then running out, each soonest first. */
export function shortages<Item extends StockItem>(
  items: readonly Item[],
  cover: (item: Item) => Cover,
): Shortage<Item>[] {
  return items
    .flatMap((item): Shortage<Item> | [] => {
      const {daysLeft} = cover(item);
      const soon = daysLeft !== null && daysLeft < RUNNING_OUT_DAYS;
      if (item.archived || !(item.low || soon)) return [];
      const kind =
        item.balance < 0 ? 'negative' : item.low ? 'low' : 'running_out';
      return {item, kind, daysLeft};
    })
    .sort(
      (a, b) =>
        SHORTAGES.indexOf(a.kind) - SHORTAGES.indexOf(b.kind) ||
        urgencyOf(a) - urgencyOf(b),
    );
}
