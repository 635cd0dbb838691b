import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  amount,
  distinct,
  instant,
  name,
  note,
  positiveAmount,
  serviceId,
  shopRecord,
} from './fields';

/** In the order that an order can pass through them. */
export const ORDER_STATUSES = [
  'new',
  'preparing',
  'ready',
  'cancelled',
  'completed',
  'refunded',
] as const;
export const orderStatus = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatus>;

/** Any other name is kept as it was sent. */
export const PAYMENT_METHODS = ['cash', 'card', 'online'] as const;

/** Of any record from the service. A higher one corrects what a lower one said. */
export const serviceRevision = z
  .int('Use a whole number from 1')
  .min(1)
  .nullish();

const portions = z.int().min(1).max(LIMITS.portions);

const MOST_LINE_OPTIONS = 50;
const lineOption = z.object({
  optionId: serviceId,
  name: note,
  /** In each portion. 1 if left out. */
  qty: portions.nullish(),
});
export type LineOption = z.infer<typeof lineOption>;

const orderLine = z.object({
  /** Left out for a custom amount. */
  productId: serviceId.nullish(),
  name: note,
  size: note.nullish(),
  qty: portions,
  /** Of one portion, with its options. */
  price: amount,
  options: z.array(lineOption).max(MOST_LINE_OPTIONS).nullish(),
});
export type OrderLine = z.infer<typeof orderLine>;

const taxFits = (tax: number | null | undefined, whole: number): boolean =>
  (tax ?? 0) <= whole;

const MOST_REFUNDS = 50;
const refundInput = z
  .object({
    id: serviceId,
    amount: positiveAmount,
    at: instant,
    tax: amount.nullish(),
  })
  .refine(refund => taxFits(refund.tax, refund.amount), {
    path: ['tax'],
    error: 'The tax is part of the amount, so it cannot be more',
  });
export type RefundInput = z.infer<typeof refundInput>;

export const orderInput = z
  .object({
    id: serviceId,
    revision: serviceRevision,
    status: orderStatus,
    placedAt: instant,
    completedAt: instant.nullish(),
    refundedAt: instant.nullish(),
    paymentMethod: name.nullish(),
    shiftId: serviceId.nullish(),
    staffId: serviceId.nullish(),
    total: amount,
    tax: amount.nullish(),
    tip: amount.nullish(),
    refunds: z
      .array(refundInput)
      .max(MOST_REFUNDS)
      .superRefine(distinct(r => r.id, 'id', 'This refund is listed twice'))
      .nullish(),
    lines: z.array(orderLine).max(LIMITS.orderLines),
  })
  .refine(order => taxFits(order.tax, order.total), {
    path: ['tax'],
    error: 'The tax is part of the total, so it cannot be more',
  });
export type OrderInput = z.infer<typeof orderInput>;

export const orderSchema = shopRecord.extend({
  status: orderStatus,
  placedAt: instant,
  completedAt: instant.nullable(),
  refundedAt: instant.nullable(),
  paymentMethod: z.string(),
  shiftId: serviceId.nullable(),
  staffId: serviceId.nullable(),
  total: z.number(),
  /** Within the total, where the service gave it. */
  tax: z.number().nullable(),
  /** On top of the total. */
  tip: z.number(),
  /** Those booked, oldest first. The one that the status `refunded` made has no id. */
  refunds: z.array(
    z.object({
      id: serviceId.nullable(),
      amount: z.number(),
      at: instant,
      tax: z.number().nullable(),
    }),
  ),
  lines: z.array(orderLine),
});
export type Order = z.infer<typeof orderSchema>;
