import {groupBy} from '../lists';
import {fromMilli, sumBy, toMilli, type Milli} from '../numbers/fixed';
import {bulkMeasure, smallMeasure} from '../numbers/measures';
import type {Measure, MeasureSystem} from '../numbers/measures';
import {toStored} from '../numbers/typedQuantity';
import {addDays} from '../periods';
import type {Purchase} from '../records/deliveries';
import type {PurchaseOrder, UsageReport} from '../records/ordering';
import type {StockItem} from '../records/stock';
import {worthOf} from '../stock/costing';
import {isPaid} from '../stock/quotes';
import {nameKey} from '../text';
import {
  dayOfRunningOut,
  daysUntil,
  demandOver,
  demandsOf,
  urgencyOf,
  type Demand,
} from './cover';
import {deliveryAfter, isSameName, type KnownSupplier} from './suppliers';

/** How long an order must last where the supplier has no delivery days. */
const USUAL_GAP_DAYS = 7;

/** What suggestions are worked out from. */
export interface Supply {
  today: string;
  system: MeasureSystem;
  items: readonly StockItem[];
  usage: UsageReport;
  lastPurchases: readonly Purchase[];
  suppliers: readonly KnownSupplier[];
  /** Those that have not arrived. */
  orders: readonly PurchaseOrder[];
}

/** When an order arrives, and when the delivery after it does. */
export interface OrderSpan {
  date: string;
  until: string;
}

const daysOf = (suppliers: Supply['suppliers'], supplier: string): number[] =>
  suppliers.find(({name}) => isSameName(name, supplier))?.deliveryDays ?? [];

/** Without a date, an order placed today comes on the next delivery day, or else tomorrow. */
export function orderSpan(
  {today, suppliers}: Pick<Supply, 'today' | 'suppliers'>,
  supplier: string,
  chosenDate?: string,
): OrderSpan {
  const days = daysOf(suppliers, supplier);
  const date = chosenDate ?? deliveryAfter(today, days) ?? addDays(today, 1);
  const until = deliveryAfter(date, days) ?? addDays(date, USUAL_GAP_DAYS);
  return {date, until};
}

export interface Suggestion {
  item: StockItem;
  /** Who last delivered it; empty if nobody has. */
  supplier: string;
  pack: Measure;
  /** A whole number of packs, in g, ml or pcs. It is 0 where nothing is needed. */
  qty: number;
  /** The last price paid, or else the average cost. */
  unitCost: number;
  /** The day on which what is on hand runs out, where 0 is today. */
  daysLeft: number | null;
}

/** The pack last bought, else the item's first, else a large measure where that much is needed or usual. */
function packToOrder(
  {packs, unit}: StockItem,
  last: Purchase | undefined,
  needed: number,
  system: MeasureSystem,
): Measure {
  const bought = last?.pack && last.pack.qty !== 1 ? last.pack : undefined;
  const bulk = bulkMeasure(unit, system);
  const inBulk = bulk.qty > 1 && Math.max(needed, last?.qty ?? 0) >= bulk.qty;
  return (
    packs.find(({name}) => bought && isSameName(name, bought.name)) ??
    packs[0] ??
    bought ??
    (inBulk ? bulk : smallMeasure(unit, system))
  );
}

/** Stock that is on the shelf from a day on, counted from today as 0. */
interface Lot {
  day: number;
  qty: Milli;
}

/** What some lots leave on the shelf on the morning of a day. The oldest is used first, and none past its life. */
function leftOn(end: number, lots: Lot[], life: number, demand: Demand): Milli {
  const shelf = lots.map(lot => ({...lot})).sort((a, b) => a.day - b.day);
  for (let day = 0; day < end; day++) {
    let wanted = demand(day);
    for (const lot of shelf) {
      if (day < lot.day || day >= lot.day + life) continue;
      const taken = Math.min(wanted, lot.qty);
      lot.qty -= taken;
      wanted -= taken;
    }
  }
  return sumBy(shelf, lot => (end < lot.day + life ? lot.qty : 0));
}

/**
 * How much of an item to order: whole packs that last until the next delivery and leave its
 * minimum, but no more than is used within its shelf life. What is on order counts as stock.
 */
export function suggester({
  today,
  system,
  usage,
  lastPurchases,
  orders,
}: Supply): (item: StockItem, span: OrderSpan) => Suggestion {
  const demandOf = demandsOf(usage, today);
  const lastOf = new Map(lastPurchases.map(last => [last.itemId, last]));
  const ordered = groupBy(
    orders.flatMap(({date, lines}) =>
      lines.map(({itemId, qty}) => ({
        itemId,
        day: daysUntil(today, date),
        qty: toMilli(qty),
      })),
    ),
    lot => lot.itemId,
  );

  return (item, {date, until}) => {
    const demand = demandOf(item.id);
    const last = lastOf.get(item.id);
    const daysLeft = dayOfRunningOut(item.balance, demand);
    const life = (daysLeft !== null && item.shelfLifeDays) || Infinity;
    const arrival = Math.max(0, daysUntil(today, date));
    const delivered = daysUntil(today, last?.date ?? today);
    const onHand = {
      // Stock that has outlived its last delivery's date must have come some other way.
      day: delivered + life > 0 ? delivered : 0,
      qty: Math.max(0, toMilli(item.balance)),
    };
    const coming = ordered.get(item.id) ?? [];
    const left = leftOn(arrival, [onHand, ...coming], life, demand);
    const wanted =
      toMilli(item.minLevel) +
      demandOver(demand, arrival, daysUntil(date, until));
    const keeps = life < Infinity ? demandOver(demand, arrival, life) : life;
    const needed = Math.min(wanted, keeps) - left;

    const pack = packToOrder(item, last, fromMilli(needed), system);
    const size = toMilli(pack.qty);
    const packs = Math.min(
      Math.ceil(needed / size),
      Math.round((keeps - left) / size),
    );
    const isNeeded = needed > 0 || (item.balance < 0 && coming.length === 0);
    return {
      item,
      supplier: last?.supplier ?? '',
      pack,
      qty: isNeeded ? toStored(Math.max(1, packs), pack.qty).toNumber() : 0,
      unitCost: last && isPaid(last) ? last.unitCost : item.avgCost,
      daysLeft,
    };
  };
}

export const urgentFirst = (a: Suggestion, b: Suggestion): number =>
  urgencyOf(a) - urgencyOf(b) || Number(b.item.low) - Number(a.item.low);

/** Whether an item is low already, or runs out before a date. */
export const isShortBy = (
  {item, daysLeft}: Suggestion,
  date: string,
  today: string,
): boolean => item.low || (daysLeft ?? Infinity) < daysUntil(today, date);

/** What an order should come to at its lines' costs, as an amount. */
export const estimateOf = (lines: readonly Suggestion[]): number =>
  sumBy(lines, ({qty, unitCost}) => worthOf(qty, unitCost));

export const orderedLines = (
  lines: readonly Suggestion[],
): PurchaseOrder['lines'] =>
  lines.map(({item, qty, pack}) => ({itemId: item.id, qty, pack}));

export interface OrderToPlace extends OrderSpan {
  /** Empty for the items that nobody has delivered. */
  supplier: string;
  lines: Suggestion[];
  /** The supplier's open order for that delivery, which lacks these items. */
  placed?: PurchaseOrder;
}

/** What can be ordered: an active item that the shop does not make itself. */
export const isBought = (item: StockItem): boolean =>
  !item.archived && !item.batchRecipe;

/** What to order from each supplier, the most urgent first. An item ordered for that delivery is left out. */
export function ordersToPlace(supply: Supply): OrderToPlace[] {
  const {today, items, lastPurchases, suppliers, orders} = supply;
  const suggest = suggester(supply);
  const from = new Map(lastPurchases.map(one => [one.itemId, one.supplier]));
  const supplierOf = (item?: StockItem): string =>
    from.get(item?.id ?? '') ?? '';
  // Without delivery days, there is no next order until this one has come.
  const ahead = orders.filter(
    ({date, supplier}) =>
      date > today || daysOf(suppliers, supplier).length === 0,
  );
  const decided = new Set(
    ahead.flatMap(order => order.lines.map(line => line.itemId)),
  );
  const open = items.filter(item => isBought(item) && !decided.has(item.id));

  return [...groupBy(open, item => nameKey(supplierOf(item))).values()]
    .flatMap(group => {
      const supplier = supplierOf(group[0]);
      const span = orderSpan(supply, supplier);
      const lines = group
        .map(item => suggest(item, span))
        .filter(line => line.qty > 0)
        .sort(urgentFirst);
      const placed = ahead.find(order => isSameName(order.supplier, supplier));
      const [first] = lines;
      return first ? {first, order: {supplier, ...span, lines, placed}} : [];
    })
    .sort((a, b) => urgentFirst(a.first, b.first))
    .map(({order}) => order);
}
