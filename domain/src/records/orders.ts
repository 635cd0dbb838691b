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

const orderLine = z.object({
  productId: serviceId,
  name: note,
  size: note.nullish(),
  qty: z.int().min(1).max(LIMITS.portions),
  /** Of one portion. */
  price: amount,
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
