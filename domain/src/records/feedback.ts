import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  anyId,
  date,
  datedPageQuery,
  flag,
  instant,
  note,
  queryInt,
  serviceId,
  shopRecord,
  text,
  version,
} from './fields';
import {orderSchema} from './orders';

const STARS = 'Use a whole number from 1 to 5';

export const feedbackInput = z.object({
  id: serviceId,
  orderId: serviceId,
  rating: z.int(STARS).min(1, STARS).max(5, STARS),
  comment: text(LIMITS.commentLength).nullish(),
  customerFirstName: note.nullish(),
  staffId: serviceId.nullish(),
  createdAt: instant,
});
export type FeedbackInput = z.infer<typeof feedbackInput>;

export const feedbackPatch = z.object({
  version,
  reviewed: z.boolean().optional(),
  note: note.nullish(),
});

export const feedbackSchema = shopRecord.extend({
  orderId: anyId,
  staffId: anyId.nullable(),
  staffName: z.string().nullable(),
  shiftId: anyId.nullable(),
  rating: z.number(),
  comment: z.string().nullable(),
  customerFirstName: z.string().nullable(),
  /** The shop-local day of `createdAt`. */
  date,
  createdAt: instant,
  reviewed: z.boolean(),
  /** The owner's own; the service never sees it. */
  note: z.string().nullable(),
  /** Null until the service has sent the order. */
  order: orderSchema.nullable(),
});
export type Feedback = z.infer<typeof feedbackSchema>;

/** Whose ratings, of what, and when. */
export const ratingsQuery = datedPageQuery.safeExtend({
  staffId: anyId.optional(),
  productId: anyId.optional(),
});
export const feedbackQuery = ratingsQuery.safeExtend({
  rating: queryInt.min(1, STARS).max(5, STARS).optional(),
  negative: flag.optional(),
  reviewed: flag.optional(),
  shiftId: anyId.optional(),
});
export type FeedbackQuery = z.infer<typeof feedbackQuery>;
