import {ORDER_STATUSES} from '../records/orders';
import type {
  OrderInput,
  OrderLine,
  OrderStatus,
  PaymentMethod,
} from '../records/orders';

/** All that the service has said of an order. Its sale is booked once `completedAt` is set. */
export interface OrderState {
  id: string;
  status: OrderStatus;
  placedAt: number;
  completedAt: number | null;
  refundedAt: number | null;
  paymentMethod: PaymentMethod;
  shiftId: string | null;
  staffId: string | null;
  total: number;
  lines: OrderLine[];
}

function stateOf(input: OrderInput, now: number): OrderState {
  const {status, placedAt, completedAt, refundedAt} = input;
  const refunded = status === 'refunded';
  const completion =
    status === 'completed'
      ? (completedAt ?? placedAt)
      : refunded && completedAt;
  const refundTime = refundedAt ? Date.parse(refundedAt) : now;
  return {
    id: input.id,
    status,
    placedAt: Date.parse(placedAt),
    completedAt: completion ? Date.parse(completion) : null,
    refundedAt: refunded ? refundTime : null,
    paymentMethod: input.paymentMethod ?? 'online',
    shiftId: input.shiftId ?? null,
    staffId: input.staffId ?? null,
    total: input.total,
    lines: input.lines,
  };
}

const stage = (status: OrderStatus): number => ORDER_STATUSES.indexOf(status);

/**
 * Folds one message into what is known, whatever order messages come in. It returns
 * `known` itself where the message adds nothing, and null where it contradicts a booked total.
 */
export function mergeOrder(
  known: OrderState | undefined,
  input: OrderInput,
  now: number,
): OrderState | null {
  const next = stateOf(input, now);
  if (!known) return next;
  if (known.completedAt !== null) {
    if (next.total !== known.total) return null;
    return known.refundedAt === null && next.refundedAt !== null
      ? {...known, status: 'refunded', refundedAt: next.refundedAt}
      : known;
  }
  if (known.refundedAt !== null) {
    return next.completedAt === null
      ? known
      : {...next, status: 'refunded', refundedAt: known.refundedAt};
  }
  const isNews =
    stage(next.status) >= stage(known.status) &&
    JSON.stringify(next) !== JSON.stringify(known);
  return isNews ? next : known;
}
