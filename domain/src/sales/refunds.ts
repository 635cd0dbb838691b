import {divideRounded, sumBy} from '../numbers/fixed';
import type {RefundInput} from '../records/orders';
import {notAhead, Rejection} from './revisions';
import type {Reading} from './revisions';

/** A refund that the service has listed. */
export interface ListedRefund {
  id: string;
  amount: number;
  tax: number | null;
  at: number;
  /** Later than `at` where it was ahead of the clock. */
  sentAt: number;
}

export interface Refund {
  /** Null for the rest of an order whose status is `refunded`. */
  id: string | null;
  amount: number;
  tax: number | null;
  at: number;
}

export interface Refundable {
  completedAt: number | null;
  /** When all that remained was refunded. */
  refundedAt: number | null;
  total: number;
  tax: number | null;
  /** In the order of arrival. */
  refunds: readonly ListedRefund[];
}

export const amountOf = (refunds: readonly {amount: number}[]): number =>
  sumBy(refunds, refund => refund.amount);

/**
 * The refunds that an order books: those listed, then the rest. None is dated before the
 * sale, and one without its own tax takes the order's share.
 */
export function refundsOf(order: Refundable): Refund[] {
  const {completedAt, refundedAt, total} = order;
  if (completedAt === null) return [];
  const refunds: Refund[] = [];
  function taxIn(amount: number): number | null {
    if (order.tax === null) return null;
    if (amountOf(refunds) + amount < total) {
      const share = BigInt(order.tax) * BigInt(amount);
      return Number(divideRounded(share, BigInt(total)));
    }
    const left = order.tax - sumBy(refunds, refund => refund.tax ?? 0);
    return Math.min(Math.max(left, 0), amount);
  }
  const book = ({id, amount, tax, at}: Refund): void => {
    refunds.push({
      id,
      amount,
      tax: tax ?? taxIn(amount),
      at: Math.max(at, completedAt),
    });
  };
  [...order.refunds]
    .sort((a, b) => a.sentAt - b.sentAt || (a.id < b.id ? -1 : 1))
    .forEach(book);
  const rest = total - amountOf(refunds);
  if (refundedAt !== null && rest > 0)
    book({id: null, amount: rest, tax: null, at: refundedAt});
  return refunds;
}

/** Adds the refunds of a message to those known. Returns `known` itself where it adds nothing. */
export function addRefunds(
  known: readonly ListedRefund[],
  sent: readonly RefundInput[],
  reading: Reading,
): readonly ListedRefund[] {
  let refunds = known;
  sent.forEach(({id, amount, tax = null, ...input}, index) => {
    const sentAt = Date.parse(input.at);
    const before = known.find(refund => refund.id === id);
    if (!before) {
      const at = notAhead(`refunds.${index}.at`, sentAt, reading);
      refunds = [...refunds, {id, amount, tax, at, sentAt}];
    } else if (
      amount !== before.amount ||
      sentAt !== before.sentAt ||
      (tax ?? before.tax) !== (before.tax ?? tax)
    ) {
      throw new Rejection(
        'read_only',
        'refunds',
        `refunds.${index}: This refund was sent before with another amount, time or tax. A refund cannot change.`,
      );
    } else if (tax !== null && before.tax === null) {
      refunds = refunds.map(one => (one === before ? {...one, tax} : one));
    }
  });
  return refunds;
}
