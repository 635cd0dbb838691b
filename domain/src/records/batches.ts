import {z} from 'zod';
import {
  anyId,
  date,
  instant,
  quantity,
  shopRecord,
  typedUnit,
  uuid,
} from './fields';
import {correctedCount, ingredients} from './stock';

export const batchInput = z
  .object({
    id: uuid,
    itemId: anyId,
    qty: quantity.meta({description: 'How much was made'}),
    unit: typedUnit,
    lines: ingredients,
    at: instant.optional(),
  })
  .superRefine(({itemId, lines}, context) => {
    const index = lines.findIndex(line => line.itemId === itemId);
    if (index < 0) return;
    context.addIssue({
      code: 'custom',
      path: ['lines', index, 'itemId'],
      message: 'An item cannot be made from itself',
    });
  });
export type BatchInput = z.infer<typeof batchInput>;

export const batchSchema = shopRecord.extend({
  itemId: anyId,
  qty: z.number(),
  lines: z.array(z.object({itemId: anyId, qty: z.number()})),
  at: instant,
  date,
  /** What its ingredients cost when it was entered, in minor units, to nine decimals. */
  value: z.number(),
  /** Only in the answer to a write. */
  correctedCounts: z.array(correctedCount).optional(),
});
export type Batch = z.infer<typeof batchSchema>;
