import {groupBy} from '../lists';
import {sumBy} from '../numbers/fixed';
import {addDays, daysIn} from '../periods';
import type {Delivery} from '../records/deliveries';
import {nameKey} from '../text';

/** The form in which invoice numbers are compared: "INV-042" is "inv 042". */
export const invoiceKey = (number: string | null | undefined): string | null =>
  nameKey(number ?? '').replace(/[^\p{L}\p{N}]/gu, '') || null;

type Invoice = {supplier: string; invoiceNumber?: string | null};

export const isSameInvoice = (a: Invoice, b: Invoice): boolean =>
  invoiceKey(a.invoiceNumber) !== null &&
  invoiceKey(a.invoiceNumber) === invoiceKey(b.invoiceNumber) &&
  nameKey(a.supplier) === nameKey(b.supplier);

/** Why a delivery cannot fall due on its due date. */
export const dueDateProblem = ({
  date,
  dueDate,
}: {
  date: string;
  dueDate?: string | null;
}): string | null =>
  dueDate && dueDate < date ? 'It cannot be due before it was delivered' : null;

/** The due date of a delivery on `date`, if the supplier gives as many days as for an earlier one. */
export const dueDateLike = (earlier: Delivery, date: string): string | null =>
  earlier.dueDate &&
  addDays(date, daysIn({from: earlier.date, to: earlier.dueDate}) - 1);

export const creditedOn = ({returns}: Pick<Delivery, 'returns'>): number =>
  sumBy(returns, one => one.total);

/** What is left to pay. A delivery with no due date, or paid from a till, was paid as it came. */
export const owedOn = (delivery: Delivery): number =>
  delivery.dueDate && !delivery.paidDate && !delivery.shiftId
    ? delivery.total - creditedOn(delivery)
    : 0;

export const isOverdue = (delivery: Delivery, today: string): boolean =>
  owedOn(delivery) > 0 && (delivery.dueDate ?? today) < today;

export interface Debt<D extends Delivery = Delivery> {
  supplier: string;
  owed: number;
  /** The part of `owed` that is past its due date. */
  overdue: number;
  deliveries: D[];
}

/** What is owed to whom. Suppliers, and each one's deliveries, come in the order in which they fall due. */
export function debtsOf<D extends Delivery>(
  deliveries: readonly D[],
  today: string,
): Debt<D>[] {
  const dueAt = (one: D): number => Date.parse(one.dueDate ?? one.date);
  const open = deliveries
    .filter(one => owedOn(one) > 0)
    .sort((a, b) => dueAt(a) - dueAt(b));
  return [...groupBy(open, one => nameKey(one.supplier)).values()].map(own => ({
    supplier: (own[0] as D).supplier,
    owed: sumBy(own, owedOn),
    overdue: sumBy(own, one => (isOverdue(one, today) ? owedOn(one) : 0)),
    deliveries: own,
  }));
}
