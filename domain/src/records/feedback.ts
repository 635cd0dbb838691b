import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  anyId,
  date,
  datedPageQuery,
  flag,
  instant,
  note,
  periodQuery,
  queryInt,
  serviceId,
  shopRecord,
  text,
  uuid,
  version,
} from './fields';
import {orderSchema, serviceRevision} from './orders';
import {ratingsSchema} from './ratings';

const STARS = 'Use a whole number from 1 to 5';
const rating = z.int(STARS).min(1, STARS).max(5, STARS);

/** What a negative rating can be about. Their order is stored, so add only at the end. */
export const REASONS = [
  'wait',
  'temperature',
  'taste',
  'wrong_order',
  'manner',
  'value',
  'packaging',
] as const;
export type Reason = (typeof REASONS)[number];
const reasons = z.array(z.enum(REASONS)).max(REASONS.length);

/** `none` stands for the negative ratings that have no reason. */
const reasonOrNone = z.enum([...REASONS, 'none']);
export type ReasonOrNone = z.infer<typeof reasonOrNone>;

export const feedbackInput = z.object({
  id: serviceId,
  orderId: serviceId,
  rating,
  comment: text(LIMITS.commentLength).nullish(),
  customerFirstName: note.nullish(),
  staffId: serviceId.nullish(),
  createdAt: instant,
  reasons: z
    .array(text(LIMITS.nameLength))
    .max(20)
    .nullish()
    .describe(`From ${REASONS.join(', ')}. Any other gets a warning.`),
  withdrawn: z.boolean().nullish(),
  revision: serviceRevision,
});
export type FeedbackInput = z.infer<typeof feedbackInput>;

export const feedbackPatch = z.object({
  version,
  reviewed: z.boolean().optional(),
  note: note.nullish(),
  reasons: reasons.optional(),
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
  /** Empty unless the rating is negative. */
  reasons,
  /** Who gave `reasons`. The owner's stand before the service's, and those before a suggestion. */
  reasonsFrom: z.enum(['owner', 'service', 'suggested']).nullable(),
  /** Rises each time that the service sends a rating or changes one. */
  arrival: z.number(),
  reviewed: z.boolean(),
  /** The review that marked it together with others. */
  reviewId: anyId.nullable(),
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
  commented: flag.optional(),
  shiftId: anyId.optional(),
  reason: reasonOrNone.optional(),
  search: text(LIMITS.nameLength)
    .optional()
    .describe('The beginnings of words in the comment, note or first name'),
});
export type FeedbackQuery = z.infer<typeof feedbackQuery>;

export const feedbackSummarySchema = ratingsSchema.extend({
  /** No rating that was counted has a later `arrival`. */
  arrivedBy: z.number(),
});
export type FeedbackSummary = z.infer<typeof feedbackSummarySchema>;

export const reasonsQuery = periodQuery.safeExtend({
  staffId: anyId.optional(),
  productId: anyId.optional(),
});

const reasonCounts = z.object({
  from: z.string(),
  to: z.string(),
  ratingCount: z.number(),
  negativeCount: z.number(),
  /** A rating with two reasons counts under both. */
  reasons: z.record(reasonOrNone, z.number()),
});
export type ReasonCounts = z.infer<typeof reasonCounts>;

/** A period, and the one of the same length before it. */
export const reasonsReportSchema = reasonCounts.extend({before: reasonCounts});
export type ReasonsReport = z.infer<typeof reasonsReportSchema>;

const feedbackIds = z.array(anyId).max(LIMITS.recordsAtOnce);

/** Marks the ratings that a filter finds. */
export const reviewInput = z.object({
  id: uuid,
  filter: feedbackQuery,
  feedbackIds: feedbackIds.min(1).optional().describe('Only these'),
  exceptIds: feedbackIds.optional(),
  arrivedBy: z
    .int()
    .min(0)
    .optional()
    .describe('From GET /reports/ratings. What has arrived since stays new'),
});
export type ReviewInput = z.infer<typeof reviewInput>;

export const reviewSchema = shopRecord.extend({
  /** How many it marked. Those already reviewed are left alone. */
  count: z.number(),
});
export type Review = z.infer<typeof reviewSchema>;
