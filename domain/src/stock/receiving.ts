import {LIMITS} from '../limits';
import {sumBy, toMilli} from '../numbers/fixed';
import {measuresOf} from '../numbers/measures';
import type {Measure, Measured, MeasureSystem} from '../numbers/measures';
import {measureFor} from '../numbers/typedQuantity';
import type {Delivery, Purchase, Purchasing} from '../records/deliveries';
import {nameKey} from '../text';
import {invoiceTotal} from './deliveries';
import type {Charged} from './deliveries';
import {isPaid} from './quotes';
import {linesAsPriced} from './returns';

const firstFrom = (
  deliveries: readonly Delivery[],
  supplier: string,
): Delivery | undefined =>
  deliveries.find(one => nameKey(one.supplier) === nameKey(supplier));

export const lastDeliveryFrom = (
  {lastDeliveries}: Purchasing,
  supplier: string,
): Delivery | undefined => firstFrom(lastDeliveries, supplier);

export function purchasesIn(delivery: Delivery): Purchase[] {
  const {id: deliveryId, supplier, date} = delivery;
  return linesAsPriced(delivery).map(line => ({
    ...line,
    deliveryId,
    supplier,
    date,
  }));
}

const firstPaid = (
  purchases: readonly Purchase[],
  itemId: string,
): Purchase | undefined =>
  purchases.find(one => one.itemId === itemId && isPaid(one));

/** What the item cost in this supplier's last delivery, or else when it was last paid for. */
export function lastPurchaseOf(
  purchasing: Purchasing,
  itemId: string,
  supplier: string,
): Purchase | undefined {
  const delivery = lastDeliveryFrom(purchasing, supplier);
  return (
    (delivery && firstPaid(purchasesIn(delivery), itemId)) ??
    firstPaid(purchasing.lastPurchases, itemId)
  );
}

/** A delivery that is being edited is not its own "last time". The `recent` ones, newest first, take its place. */
export function purchasingWithout(
  deliveryId: string,
  {lastDeliveries, lastPurchases}: Purchasing,
  recent: readonly Delivery[],
): Purchasing {
  const others = recent.filter(one => one.id !== deliveryId);
  const bought = others.flatMap(purchasesIn);
  return {
    lastDeliveries: lastDeliveries.flatMap(last =>
      last.id === deliveryId ? (firstFrom(others, last.supplier) ?? []) : last,
    ),
    lastPurchases: lastPurchases.flatMap(last =>
      last.deliveryId === deliveryId
        ? (firstPaid(bought, last.itemId) ?? [])
        : last,
    ),
  };
}

export const sameMeasure = (a: Measure, b: Measure): boolean =>
  a.qty === b.qty && nameKey(a.name) === nameKey(b.name);

/**
 * The measure to enter an item in: the one used last time while the item still has it, else
 * its first pack, else kg or litres. Given a quantity, one that holds it without a long fraction.
 */
export function measureToEnter(
  item: Measured,
  system: MeasureSystem,
  last?: Measure | null,
  qty?: number,
): Measure {
  const measures = measuresOf(item, system);
  const usual = measures.find(one => last && sameMeasure(one, last));
  return qty === undefined
    ? (usual ?? (measures[0] as Measure))
    : measureFor(qty, item, system, usual);
}

/** Why a delivery cannot have this date. */
export const dateProblem = (date: string, today: string): string | null =>
  date > today ? 'A delivery cannot be dated in the future' : null;

/** Why a delivery's total cannot be booked, and the field at fault. */
export function totalProblem({
  lines,
  otherCharges = 0,
  tax,
}: Charged): {field: 'otherCharges' | 'lines'; message: string} | null {
  if (invoiceTotal({lines, otherCharges}) < 0) {
    const message = 'The discount is more than the goods cost';
    return {field: 'otherCharges', message};
  }
  return invoiceTotal({lines, tax}) + Math.max(otherCharges, 0) > LIMITS.amount
    ? {field: 'lines', message: 'The total is too large'}
    : null;
}

/** How much of one item some lines bring, in thousandths. */
export const milliOf = (
  lines: readonly {itemId: string; qty: number}[],
  itemId: string,
): number =>
  sumBy(lines, line => (line.itemId === itemId ? toMilli(line.qty) : 0));
