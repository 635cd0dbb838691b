import {z} from 'zod';
import {LIMITS} from '../limits';
import {anyId, instant, serviceId} from './fields';

export const feedName = z.enum(['orders', 'shifts', 'feedback']);
export type FeedName = z.infer<typeof feedName>;

/** A list that is checked record by record, so that a bad one does not stop the others. */
export const messagesOf = (record: z.ZodType): z.ZodArray<z.ZodUnknown> => {
  const {$schema: _, ...described} = z.toJSONSchema(record, {io: 'input'});
  return z
    .array(z.unknown().meta(described))
    .max(
      LIMITS.recordsAtOnce,
      `Send at most ${LIMITS.recordsAtOnce} at a time`,
    );
};

const remark = z.object({
  id: z.string().nullable(),
  code: z.string(),
  message: z.string(),
});

export const feedResult = z.object({
  accepted: z.number(),
  rejected: z.array(remark),
  /** About records that were accepted. */
  warnings: z.array(remark),
});
export type FeedResult = z.infer<typeof feedResult>;

export type WarningCode =
  | 'unknown_field'
  | 'unknown_product'
  | 'unknown_size'
  | 'unknown_option'
  | 'no_recipe'
  | 'unknown_staff'
  | 'unknown_shift'
  | 'time_ahead'
  | 'field_not_applied'
  | 'cancelled_after_completion'
  | 'never_completed'
  | 'refund_before_completion';

/** Why a record was rejected or warned about. Those that differ only in `name` and `message` are one cause. */
export interface Cause {
  code: string;
  message: string;
  /** The field, id or label that was not understood. */
  subject?: string;
  /** The product that a size or a missing recipe belongs to. */
  productId?: string;
  /** What the service calls the product or option. */
  name?: string;
}

export interface Warning extends Cause {
  code: WarningCode;
}

/** The rejections, or the warnings, that have one cause. */
export const feedNoticeSchema = z.object({
  id: anyId,
  feed: feedName,
  rejected: z.boolean(),
  code: z.string(),
  /** The latest of their messages. */
  message: z.string(),
  subject: z.string(),
  productId: z.string().nullable(),
  name: z.string().nullable(),
  count: z.number(),
  /** The latest records that it concerns, newest first. */
  recordIds: z.array(z.string()),
  lastAt: instant,
  dismissed: z.boolean(),
});
export type FeedNotice = z.infer<typeof feedNoticeSchema>;

export const dismissal = z.object({noticeId: anyId, dismissed: z.boolean()});

/** The owner's word that an id which the service sends means one of the shop's baristas or shifts. */
export const feedMatchSchema = z.object({
  kind: z.enum(['staff', 'shifts']),
  sentId: serviceId,
  matchedId: anyId,
});
export type FeedMatch = z.infer<typeof feedMatchSchema>;

/** A null `matchedId` undoes the match. */
export const feedMatchInput = feedMatchSchema.extend({
  matchedId: anyId.nullable(),
});

export const feedStatusSchema = z.object({
  lastArrivals: z.record(feedName, instant.nullable()),
  /** No order has come for an hour that is usually busy. */
  quiet: z.boolean(),
  notices: z.array(feedNoticeSchema),
  matches: z.array(feedMatchSchema),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;
