import {ORDER_STATUSES, PAYMENT_METHODS} from '../records/orders';
import type {OrderInput, OrderLine, OrderStatus} from '../records/orders';
import {warnAboutOrder} from './orderWarnings';
import {addRefunds, amountOf} from './refunds';
import type {Refundable} from './refunds';
import {asSent, isProvisional, Rejection, revise, sentTime} from './revisions';
import type {Message, Reading, Revisable} from './revisions';

/** All that the service has said of an order. Its sale is booked once `completedAt` is set. */
export interface OrderState extends Refundable, Revisable {
  id: string;
  status: OrderStatus;
  placedAt: number;
  paymentMethod: string | null;
  shiftId: string | null;
  staffId: string | null;
  tip: number | null;
  lines: OrderLine[];
}

export const DEFAULT_PAYMENT_METHOD = 'online';

export const isBooked = (order?: {completedAt: unknown}): boolean =>
  order !== undefined && order.completedAt !== null;

const isFinished = ({status}: OrderInput): boolean =>
  status === 'completed' || status === 'refunded';

/** "Cash" and "CASH" go into the till too. */
const paymentMethodOf = ({
  paymentMethod: sent,
}: OrderInput): OrderInput['paymentMethod'] =>
  PAYMENT_METHODS.find(method => method === sent?.toLowerCase()) ?? sent;

/** The same for lines that differ only in their order, or in what they leave out. */
const linesKey = (lines: readonly OrderLine[]): string =>
  lines
    .map(({productId, name, size, qty, price, options}) => {
      const chosen = (options ?? []).map(o => [o.optionId, o.name, o.qty ?? 1]);
      const parts = [productId, name, size || null, qty, price, chosen.sort()];
      return JSON.stringify(parts);
    })
    .sort()
    .join();

const changed = (
  order: OrderState,
  changes: Partial<OrderState> | null,
): OrderState => (changes ? {...order, ...changes} : order);

/** Takes what a revision can correct. Until the sale is booked, any later state can. */
function withDetails(
  known: OrderState | undefined,
  input: OrderInput,
  reading: Reading,
): OrderState {
  const {id, status, revision, shiftId, staffId, total, tax, tip} = input;
  const lines =
    known && linesKey(known.lines) === linesKey(input.lines)
      ? known.lines
      : input.lines;
  const paymentMethod = paymentMethodOf(input);
  const details = {paymentMethod, shiftId, staffId, tax, tip, lines};
  const message: Message<OrderState> = {
    revision,
    step: isFinished(input) ? undefined : ORDER_STATUSES.indexOf(status),
    overwrites: !isBooked(known) || !isFinished(input),
    fields: isBooked(known) ? details : {...details, status, total},
  };
  return changed(
    known ?? {
      id,
      status,
      placedAt: 0,
      completedAt: null,
      refundedAt: null,
      paymentMethod: null,
      shiftId: null,
      staffId: null,
      total,
      tax: null,
      tip: null,
      lines,
      refunds: [],
      origins: '',
    },
    revise(known, message, reading),
  );
}

function withTimes(
  order: OrderState,
  fields: Partial<OrderState>,
  reading: Reading,
  step?: number,
): OrderState {
  const times = ['placedAt', 'completedAt', 'refundedAt'] as const;
  const message = {fields, times, step, overwrites: true};
  return changed(order, revise(order, message, reading));
}

/** Takes the times of an order that is not yet booked, and completes it if the message does. */
function withCompletion(
  order: OrderState,
  input: OrderInput,
  reading: Reading,
): OrderState {
  const placedAt = Date.parse(input.placedAt);
  const completedAt = isFinished(input) ? sentTime(input.completedAt) : null;
  const timed = withTimes(order, {placedAt, completedAt}, reading);
  if (input.status !== 'completed' && !completedAt) return timed;
  return {
    ...timed,
    status: timed.refundedAt === null ? 'completed' : 'refunded',
    completedAt: timed.completedAt ?? timed.placedAt,
    total: input.total,
  };
}

function withListedRefunds(
  order: OrderState,
  input: OrderInput,
  wasRefunded: boolean,
  reading: Reading,
): OrderState {
  const refunds = addRefunds(order.refunds, input.refunds ?? [], reading);
  const most = wasRefunded ? amountOf(order.refunds) : order.total;
  if (amountOf(refunds) > most) {
    throw new Rejection(
      'refund_too_large',
      'refunds',
      'refunds: This is more than what remains of the order to refund.',
    );
  }
  return changed(order, refunds === order.refunds ? null : {refunds});
}

/** Takes the status `refunded`. Its time is that of its arrival until a message gives one. */
function withFullRefund(
  order: OrderState,
  input: OrderInput,
  reading: Reading,
): OrderState {
  const refundedAt = sentTime(input.refundedAt);
  if (order.refundedAt === null) {
    const refunded = {...order, status: 'refunded' as const};
    return refundedAt
      ? withTimes(refunded, {refundedAt}, reading)
      : withTimes(refunded, {refundedAt: reading.now}, reading, 0);
  }
  return isProvisional(order, 'refundedAt')
    ? withTimes(order, {refundedAt}, reading)
    : order;
}

/** The first time in a message that is not the one which stands. */
function otherTime(order: OrderState, input: OrderInput): string | undefined {
  if (!isFinished(input)) return undefined;
  return (['placedAt', 'completedAt', 'refundedAt'] as const).find(field => {
    const sent = sentTime(input[field]);
    return sent && order[field] !== null && sent !== asSent(order, field);
  });
}

/**
 * Folds one message into what is known, whatever order messages come in. It returns `known`
 * itself where the message adds nothing, and throws a `Rejection` where it cannot be applied.
 */
export function mergeOrder(
  known: OrderState | undefined,
  input: OrderInput,
  reading: Reading,
): OrderState {
  const booked = isBooked(known) ? known : undefined;
  if (booked && isFinished(input) && input.total !== booked.total) {
    throw new Rejection(
      'total_changed',
      'total',
      'This order is booked at another total, which cannot change. Money goes back only by a refund.',
    );
  }
  let order = withDetails(known, input, reading);
  if (!booked) order = withCompletion(order, input, reading);
  // The tax may be from an earlier state, when the order was larger.
  if ((order.tax ?? 0) > order.total) order = {...order, tax: null};
  const wasRefunded = booked?.status === 'refunded';
  order = withListedRefunds(order, input, wasRefunded, reading);
  if (input.status === 'refunded')
    order = withFullRefund(order, input, reading);

  const field = otherTime(order, input);
  if (field) {
    const message = `This order was sent before with another ${field}, which cannot change.`;
    // A refund or a correction that comes with it must not be lost.
    if (order === known) throw new Rejection('read_only', field, message);
    reading.warn({code: 'field_not_applied', subject: field, message});
  }
  warnAboutOrder(known, order, input, reading.warn);
  return order;
}
