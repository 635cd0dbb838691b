import {LIMITS} from '../limits';
import {Exact, sumBy, toMilli} from '../numbers/fixed';
import {measuresOf} from '../numbers/quantity';
import type {Measure, Unit} from '../numbers/quantity';
import type {Delivery, Purchase, Purchasing} from '../records/deliveries';
import {nameKey} from '../text';
import {deliveryTotal} from './deliveries';

/** A price that moves by more than this share is pointed out. */
const NOTABLE_PRICE_CHANGE = 0.1;

/** How far a cost is from the last one, as a signed share, if that is worth pointing out. */
export function notablePriceChange(cost: number, last: number): number | null {
  if (last === 0) return null;
  // Costs are kept to nine decimals, which can tip a change of exactly 10% over.
  const share = new Exact(cost).div(last).minus(1).toDecimalPlaces(6);
  return share.abs().gt(NOTABLE_PRICE_CHANGE) ? share.toNumber() : null;
}

export const lastDeliveryFrom = (
  {lastDeliveries}: Purchasing,
  supplier: string,
): Delivery | undefined =>
  lastDeliveries.find(one => nameKey(one.supplier) === nameKey(supplier));

/** The item in this supplier's last delivery, or else its last purchase from anyone. */
export function lastPurchaseOf(
  purchasing: Purchasing,
  itemId: string,
  supplier: string,
): Purchase | undefined {
  const delivery = lastDeliveryFrom(purchasing, supplier);
  const lines = delivery?.lines.filter(one => one.itemId === itemId) ?? [];
  // A free line ("one case on the house") says nothing about the price.
  const line = lines.find(one => one.total > 0) ?? lines[0];
  if (!delivery || !line) {
    return purchasing.lastPurchases.find(one => one.itemId === itemId);
  }
  const {id: deliveryId, date} = delivery;
  return {...line, deliveryId, supplier: delivery.supplier, date};
}

export const sameMeasure = (a: Measure, b: Measure): boolean =>
  a.qty === b.qty && nameKey(a.name) === nameKey(b.name);

/**
 * The measure to enter an item in: the one used last time while the item still has it, else
 * its first pack or its own unit. Given a quantity, one that holds it without a long fraction.
 */
export function measureToEnter(
  item: {unit: Unit; packs: readonly Measure[]},
  last?: Measure | null,
  qty?: number,
): Measure {
  const own = {name: item.unit, qty: 1};
  const measures = measuresOf(item);
  const usual = measures.find(one => last && sameMeasure(one, last));
  if (qty === undefined) return usual ?? item.packs[0] ?? own;
  const decimalsIn = (measure: Measure): number =>
    new Exact(qty).div(measure.qty).decimalPlaces();
  if (usual && decimalsIn(usual) <= 3) return usual;
  return measures.find(one => decimalsIn(one) === 0) ?? own;
}

/** Why a delivery cannot have this date. */
export const dateProblem = (date: string, today: string): string | null =>
  date > today ? 'A delivery cannot be dated in the future' : null;

/** Why a delivery's total cannot be booked, and the field at fault. */
export function totalProblem(
  lines: readonly {total: number}[],
  otherCharges: number,
): {field: 'otherCharges' | 'lines'; message: string} | null {
  const total = deliveryTotal(lines, otherCharges);
  if (total < 0) {
    const message = 'The discount is more than the goods cost';
    return {field: 'otherCharges', message};
  }
  return Math.max(total, total - otherCharges) > LIMITS.amount
    ? {field: 'lines', message: 'The total is too large'}
    : null;
}

/** How much of one item some lines bring, in thousandths. */
export const milliOf = (
  lines: readonly {itemId: string; qty: number}[],
  itemId: string,
): number =>
  sumBy(lines, line => (line.itemId === itemId ? toMilli(line.qty) : 0));
