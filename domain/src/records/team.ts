import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  amount,
  anyId,
  date,
  datedPageQuery,
  flag,
  instant,
  name,
  note,
  queryInt,
  serviceId,
  shopRecord,
  text,
  uuid,
  version,
} from './fields';
import {orderSchema} from './orders';

export const staffInput = z.object({
  id: uuid,
  displayName: name,
  active: z.boolean().optional(),
});
export const staffPatch = staffInput
  .omit({id: true})
  .partial()
  .extend({version});
export const staffSchema = shopRecord.extend({
  displayName: z.string(),
  active: z.boolean(),
  createdAt: instant,
});
export type Staff = z.infer<typeof staffSchema>;

export const shiftInput = z
  .object({
    id: serviceId,
    staffId: serviceId,
    openedAt: instant,
    cashOpen: amount,
    closedAt: instant.nullish(),
    cashClose: amount.nullish(),
  })
  .refine(
    ({openedAt, closedAt}) =>
      !closedAt || !(Date.parse(closedAt) < Date.parse(openedAt)),
    {path: ['closedAt'], error: 'A shift cannot close before it opens'},
  )
  .refine(({closedAt, cashClose}) => closedAt || (cashClose ?? null) === null, {
    path: ['closedAt'],
    error: 'Send closedAt with cashClose',
  });
export type ShiftInput = z.infer<typeof shiftInput>;

export const shiftSchema = shopRecord.extend({
  staffId: anyId,
  staffName: z.string(),
  status: z.enum(['open', 'closed']),
  /** The shop-local day of its opening. */
  date,
  openedAt: instant,
  /** Its real close, or else the opening that ended it. */
  closedAt: instant.nullable(),
  cashOpen: z.number(),
  cashClose: z.number().nullable(),
  /** Its cash orders, before `cashRefunds`. */
  cashTaken: z.number(),
  cashRefunds: z.number(),
  ordersServed: z.number(),
  revenue: z.number(),
  averageRating: z.number().nullable(),
  ratingCount: z.number(),
  cashDifference: z.number().nullable(),
  notClosed: z.boolean(),
  closedWithoutCount: z.boolean(),
});
export type Shift = z.infer<typeof shiftSchema>;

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
