import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  amount,
  anyId,
  date,
  instant,
  note,
  photoUrl,
  positiveAmount,
  shopRecord,
  text,
  typedCurrency,
  uuid,
  version,
} from './fields';

export const transactionType = z.enum([
  'sale',
  'refund',
  'expense',
  'supplier_credit',
]);
export type TransactionType = z.infer<typeof transactionType>;

const expenseFields = z.object({
  type: z
    .literal('expense', 'Only expenses can be entered; sales come from orders')
    .optional(),
  amount: positiveAmount,
  tax: amount.nullish().describe('Within the amount'),
  shiftId: anyId.nullish().describe('The shift from whose till it was paid'),
  category: text(LIMITS.nameLength).nullish(),
  date,
  note: note.nullish(),
  photoUrl: photoUrl.nullish(),
  currency: typedCurrency,
});
export const expenseInput = expenseFields.extend({id: uuid});
export type ExpenseInput = z.infer<typeof expenseInput>;
export const expensePatch = expenseFields.partial().extend({version});

export const transactionSchema = shopRecord.extend({
  type: transactionType,
  amount: z.number(),
  /** Within the amount, where it is known. */
  tax: z.number().nullish(),
  /** Given with a sale, and no part of its amount. */
  tip: z.number().nullish(),
  /** Of a sale or refund. */
  paymentMethod: z.string().nullish(),
  category: z.string().nullable(),
  date,
  note: z.string().nullable(),
  photoUrl: z.string().nullable(),
  orderId: anyId.nullable(),
  deliveryId: anyId.nullable(),
  /** The shift from whose till an expense was paid. */
  shiftId: anyId.nullish(),
  /** The repeating expense that booked it, which may have been stopped since. */
  seriesId: anyId.nullish(),
  /** The delivery's own total, which an edited expense may differ from. */
  deliveryTotal: z.number().nullable(),
  /** For a sale or refund, when it happened. */
  createdAt: instant,
});
export type Transaction = z.infer<typeof transactionSchema>;
