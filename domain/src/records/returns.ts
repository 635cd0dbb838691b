import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  amount,
  anyId,
  date,
  instant,
  level,
  name,
  note,
  shopRecord,
  typedCurrency,
  typedUnit,
  uuid,
} from './fields';

export const returnReason = z.enum(['sent_back', 'never_came', 'wrong_price']);
export type ReturnReason = z.infer<typeof returnReason>;

const returnLineInput = z
  .object({
    itemId: anyId,
    /** In the item's unit. 0 credits the price alone. */
    qty: level,
    unit: typedUnit,
    /** What is credited, without tax. */
    total: amount,
  })
  .refine(line => line.qty > 0 || line.total > 0, {
    path: ['total'],
    error: 'Enter the amount credited',
  });

export const returnInput = z.object({
  id: uuid,
  deliveryId: anyId,
  /** For the app to show until the return is sent. The server goes by the delivery's. */
  supplier: name.optional(),
  date,
  /** When the goods left stock. */
  at: instant.optional(),
  reason: returnReason.optional(),
  lines: z
    .array(returnLineInput)
    .min(1, 'Enter what is credited for at least one item')
    .max(LIMITS.deliveryLines),
  /** Added to the total. */
  tax: amount.optional(),
  note: note.nullish(),
  currency: typedCurrency,
});
export type ReturnInput = z.infer<typeof returnInput>;

const returnLine = z.object({
  itemId: anyId,
  qty: z.number(),
  total: z.number(),
});
export type ReturnLine = z.infer<typeof returnLine>;

/** A return or credit note. Its `supplier_credit` transaction has the same id. */
export const returnSchema = shopRecord.extend({
  deliveryId: anyId,
  supplier: z.string(),
  date,
  at: instant,
  reason: returnReason,
  lines: z.array(returnLine),
  tax: z.number(),
  total: z.number(),
  note: z.string().nullable(),
  createdAt: instant,
});
export type Return = z.infer<typeof returnSchema>;
