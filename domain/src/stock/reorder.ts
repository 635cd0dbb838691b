import {fromMilli, sumBy, toMilli} from '../numbers/fixed';
import {bulkMeasure, type Measure} from '../numbers/quantity';
import {RUNNING_OUT_DAYS} from '../ordering/cover';
import type {Purchase, Purchasing} from '../records/deliveries';
import type {UsageReport} from '../records/ordering';
import type {StockItem} from '../records/stock';
import {nameKey} from '../text';
import {worthOf} from './costing';
import {isPaid} from './quotes';

/** The whole days that a balance lasts; null for an item that is not being used. */
export const daysLeft = (balance: number, dailyUse = 0): number | null =>
  toMilli(dailyUse) > 0
    ? Math.max(0, Math.floor(toMilli(balance) / toMilli(dailyUse)))
    : null;

const dailyUseById = (usage: Pick<UsageReport, 'items'>): Map<string, number> =>
  new Map(usage.items.map(({itemId, dailyUse}) => [itemId, dailyUse]));

const SHORTAGES = ['negative', 'low', 'running_out'] as const;

interface Shortage<Item> {
  item: Item;
  kind: (typeof SHORTAGES)[number];
  daysLeft: number | null;
}

/** The active items to act on: negative, then low, then running out, each soonest first. */
export function shortages<Item extends StockItem>(
  items: readonly Item[],
  usage: Pick<UsageReport, 'items'>,
): Shortage<Item>[] {
  const dailyUse = dailyUseById(usage);
  const urgency = (one: Shortage<Item>): number =>
    one.item.balance <= 0 ? -1 : (one.daysLeft ?? Number.MAX_SAFE_INTEGER);
  return items
    .flatMap((item): Shortage<Item> | [] => {
      const days = daysLeft(item.balance, dailyUse.get(item.id));
      const soon = days !== null && days < RUNNING_OUT_DAYS;
      if (item.archived || !(item.low || soon)) return [];
      const kind =
        item.balance < 0 ? 'negative' : item.low ? 'low' : 'running_out';
      return {item, kind, daysLeft: days};
    })
    .sort(
      (a, b) =>
        SHORTAGES.indexOf(a.kind) - SHORTAGES.indexOf(b.kind) ||
        urgency(a) - urgency(b),
    );
}

export interface SuggestedLine {
  item: StockItem;
  pack: Measure;
  /** A whole number of packs. */
  count: number;
  /** In g, ml or pcs. */
  qty: number;
  /** The last price paid, or else the average cost. */
  unitCost: number;
}

export interface SuggestedOrder {
  /** Who last delivered these items; null for those never delivered. */
  supplier: string | null;
  lines: SuggestedLine[];
}

/** The pack last bought, else the item's first, else kg or litres where that much is needed or usual. */
function packToOrder(
  {packs, unit}: StockItem,
  last: Purchase | undefined,
  needed: number,
): Measure {
  const bought = last?.pack && last.pack.qty !== 1 ? last.pack : undefined;
  const bulk = bulkMeasure(unit);
  const inBulk = bulk.qty > 1 && Math.max(needed, last?.qty ?? 0) >= bulk.qty;
  return (
    packs.find(({name}) => bought && nameKey(name) === nameKey(bought.name)) ??
    packs[0] ??
    bought ??
    (inBulk ? bulk : {name: unit, qty: 1})
  );
}

/**
 * What to order, in whole packs, so that each active item is still at its minimum after `coverDays` of
 * recent use. A negative balance counts as an empty shelf, and gets one pack at least.
 */
export function suggestOrders(
  items: readonly StockItem[],
  usage: Pick<UsageReport, 'items'>,
  {lastPurchases}: Pick<Purchasing, 'lastPurchases'>,
  coverDays: number,
): SuggestedOrder[] {
  const dailyUse = dailyUseById(usage);
  const lastOf = new Map(lastPurchases.map(last => [last.itemId, last]));
  const orders = new Map<string, SuggestedOrder>();
  for (const item of items) {
    const needed =
      toMilli(item.minLevel) +
      coverDays * toMilli(dailyUse.get(item.id) ?? 0) -
      Math.max(0, toMilli(item.balance));
    if (item.archived || (needed <= 0 && item.balance >= 0)) continue;
    const last = lastOf.get(item.id);
    const pack = packToOrder(item, last, fromMilli(needed));
    const count = Math.max(1, Math.ceil(needed / toMilli(pack.qty)));
    const key = nameKey(last?.supplier ?? '');
    const order = orders.get(key) ?? {
      supplier: last?.supplier ?? null,
      lines: [],
    };
    order.lines.push({
      item,
      pack,
      count,
      qty: fromMilli(count * toMilli(pack.qty)),
      unitCost: last && isPaid(last) ? last.unitCost : item.avgCost,
    });
    orders.set(key, order);
  }
  return [...orders]
    .sort(([a], [b]) => Number(!a) - Number(!b) || (a < b ? -1 : 1))
    .map(([, order]) => order);
}

/** What an order should come to at its lines' costs, as an amount. */
export const estimateOf = (lines: readonly SuggestedLine[]): number =>
  sumBy(lines, ({qty, unitCost}) => worthOf(qty, unitCost));
