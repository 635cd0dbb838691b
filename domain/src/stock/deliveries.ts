import {
  amountAt,
  costPerUnit,
  divideRounded,
  fromNano,
  sumBy,
  toMilli,
  toNano,
} from '../numbers/fixed';
import {HOUR, localDate, startOfLocalDay} from '../periods';
import type {
  Delivery,
  DeliveryLine,
  DeliveryLineInput,
} from '../records/deliveries';

export const DELIVERY_EDIT_WINDOW = 24 * HOUR;
export const DELIVERY_EXPENSE_CATEGORY = 'Stock delivery';

/** Fills in a line's total or unit cost. Where the two disagree, the invoice's total stands. */
export function priceLine(line: DeliveryLineInput): DeliveryLine {
  const qty = toMilli(line.qty);
  const quoted = toNano(line.unitCost ?? 0);
  const total = line.total ?? amountAt(qty, quoted);
  const unitCost =
    typeof line.unitCost === 'number' && amountAt(qty, quoted) === total
      ? quoted
      : costPerUnit(toNano(total), qty);
  return {
    itemId: line.itemId,
    qty: line.qty,
    unitCost: fromNano(unitCost),
    total,
    pricedBy:
      line.pricedBy ?? (line.total === undefined ? 'unitCost' : 'total'),
    pack: line.pack ?? null,
  };
}

/** What a delivery has where its request says nothing. */
export const DELIVERY_DEFAULTS = {
  otherCharges: 0,
  tax: 0,
  photoUrl: null,
  invoiceNumber: null,
  dueDate: null,
  paidDate: null,
  shiftId: null,
  purchaseOrderId: null,
  returns: [],
} satisfies Partial<Delivery>;

export interface Charged {
  lines: readonly {total: number}[];
  otherCharges?: number;
  tax?: number;
}

/** What a delivery or a return comes to. */
export const invoiceTotal = ({
  lines,
  otherCharges = 0,
  tax = 0,
}: Charged): number => sumBy(lines, line => line.total) + otherCharges + tax;

/** The tax on an amount, at the rate that a delivery was taxed at overall. */
export const taxLike = (
  {tax, total}: Pick<Delivery, 'tax' | 'total'>,
  amount: number,
): number =>
  total > tax && amount > 0
    ? Number(divideRounded(BigInt(amount) * BigInt(tax), BigInt(total - tax)))
    : 0;

/** A delivery dated today is received now; one dated earlier, as that day starts. */
export const defaultReceivedAt = (
  date: string,
  now: number,
  zone: string,
): number => (date < localDate(now, zone) ? startOfLocalDay(date, zone) : now);

export const canEditDelivery = (createdAt: number, now: number): boolean =>
  now - createdAt <= DELIVERY_EDIT_WINDOW;

/** The expense that saving a delivery books. It has the delivery's id, and a free delivery has none. */
export const expenseFor = ({
  id,
  total,
  date,
}: Pick<Delivery, 'id' | 'total' | 'date'>): Delivery['expense'] =>
  total > 0 ? {id, amount: total, date} : null;
