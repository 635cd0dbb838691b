import {z} from 'zod';
import {LIMITS} from '../limits';
import {amount, instant, note, serviceId, shopRecord} from './fields';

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

const paymentMethod = z.enum(['cash', 'card', 'online']);
export type PaymentMethod = z.infer<typeof paymentMethod>;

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
  productId: serviceId,
  name: note,
  size: note.nullish(),
  qty: portions,
  /** Of one portion, with its options. */
  price: amount,
  options: z.array(lineOption).max(MOST_LINE_OPTIONS).nullish(),
});
export type OrderLine = z.infer<typeof orderLine>;

export const orderInput = z.object({
  id: serviceId,
  status: orderStatus,
  placedAt: instant,
  completedAt: instant.nullish(),
  refundedAt: instant.nullish(),
  paymentMethod: paymentMethod.nullish(),
  shiftId: serviceId.nullish(),
  staffId: serviceId.nullish(),
  total: amount,
  lines: z.array(orderLine).max(LIMITS.orderLines),
});
export type OrderInput = z.infer<typeof orderInput>;

export const orderSchema = shopRecord.extend({
  status: orderStatus,
  placedAt: instant,
  completedAt: instant.nullable(),
  refundedAt: instant.nullable(),
  paymentMethod,
  shiftId: serviceId.nullable(),
  staffId: serviceId.nullable(),
  total: z.number(),
  lines: z.array(orderLine),
});
export type Order = z.infer<typeof orderSchema>;

/** A batch is checked record by record, so that a bad one does not stop the others. */
export const batchOf = (record: z.ZodType): z.ZodArray<z.ZodUnknown> => {
  const {$schema: _, ...described} = z.toJSONSchema(record, {io: 'input'});
  return z
    .array(z.unknown().meta(described))
    .max(LIMITS.batch, `Send at most ${LIMITS.batch} at a time`);
};

export const batchResult = z.object({
  accepted: z.number(),
  rejected: z.array(
    z.object({
      id: z.string().nullable(),
      code: z.string(),
      message: z.string(),
    }),
  ),
});
export type BatchResult = z.infer<typeof batchResult>;
