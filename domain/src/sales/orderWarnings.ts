import type {OrderInput, OrderStatus} from '../records/orders';
import {amountOf, refundsOf} from './refunds';
import type {Refundable} from './refunds';
import {asSent, isProvisional} from './revisions';
import type {Reading, Revisable} from './revisions';

type Known = Refundable & Revisable & {status: OrderStatus};

/** The field that dates a refund before its sale, if one does. */
function earlyRefund(order: Known): string | undefined {
  const completedAt = asSent(order, 'completedAt') ?? 0;
  if (order.refunds.some(refund => refund.sentAt < completedAt))
    return 'refunds.at';
  const refundedAt = asSent(order, 'refundedAt') ?? Infinity;
  return refundedAt < completedAt && !isProvisional(order, 'refundedAt')
    ? 'refundedAt'
    : undefined;
}

/** Warns wherever the books do something other than what a message seems to say. */
export function warnAboutOrder(
  before: Known | undefined,
  order: Known,
  {status, completedAt, refundedAt, refunds}: OrderInput,
  warn: Reading['warn'],
): void {
  if (refundedAt && order.refundedAt === null) {
    warn({
      code: 'field_not_applied',
      subject: 'refundedAt',
      message: `refundedAt refunds nothing while the status is ${status}. Send the status refunded, or list the refund in refunds.`,
    });
  }
  if (order.completedAt === null) {
    if (completedAt) {
      warn({
        code: 'field_not_applied',
        subject: 'completedAt',
        message: `completedAt books no sale while the status is ${status}. Send the status completed.`,
      });
    }
    if (status === 'refunded' || refunds?.length) {
      warn({
        code: 'never_completed',
        message:
          'This order was never completed, so no sale or refund is booked. If it was completed, send its completedAt.',
      });
    }
    return;
  }
  const wasCancelled = status === 'cancelled' || before?.status === 'cancelled';
  if (wasCancelled && amountOf(refundsOf(order)) < order.total) {
    warn({
      code: 'cancelled_after_completion',
      message:
        'This order is both cancelled and completed, so its sale stays. Money goes back only by a refund: send the status refunded.',
    });
  }
  const early = order !== before && earlyRefund(order);
  if (early) {
    warn({
      code: 'refund_before_completion',
      message: `${early} is before completedAt, so the refund is booked at the time of the sale.`,
    });
  }
}
