import {z} from 'zod';
import {WASTE_REASONS} from '../books/moves';
import {LIMITS} from '../limits';
import {
  anyId,
  instant,
  note,
  quantity,
  shopRecord,
  typedUnit,
  uuid,
} from './fields';
import {correctedCount} from './stock';

const wasteLine = z.object({
  itemId: anyId,
  qty: quantity,
  unit: typedUnit,
  note: note.nullish(),
});
export type WasteLine = z.infer<typeof wasteLine>;

export const wasteInput = z.object({
  id: uuid,
  reason: z.enum(WASTE_REASONS, 'Choose a reason'),
  at: instant.optional(),
  lines: z
    .array(wasteLine)
    .min(1, 'Enter what was thrown away')
    .max(LIMITS.recordsAtOnce),
});
export type WasteInput = z.infer<typeof wasteInput>;

/** Several things thrown away at once. Each line is a movement, which can also be undone alone. */
export const wasteSchema = shopRecord.extend({
  reason: z.string(),
  at: instant,
  lines: z.array(wasteLine),
  correctedCounts: z.array(correctedCount).optional(),
});
export type Waste = z.infer<typeof wasteSchema>;

/** The items that were thrown away lately, the most often first. */
export const usualWasteSchema = z.object({itemIds: z.array(anyId)});
