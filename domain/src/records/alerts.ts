import {z} from 'zod';
import {anyId, instant, shopRecord} from './fields';

export const alertSchema = shopRecord.extend({
  shopName: z.string(),
  kind: z.enum(['low_stock', 'low_rating']),
  /** Rises with each alert of a shop. Ask for those `after` the last one shown. */
  seq: z.number(),
  title: z.string(),
  body: z.string(),
  /** The stock item or feedback to open; null for a summary of several. */
  refId: anyId.nullable(),
  /** How many items or fresh ratings it tells of; 0 for the notice that older ratings have arrived. */
  count: z.int(),
  read: z.boolean(),
  createdAt: instant,
});
export type Alert = z.infer<typeof alertSchema>;

/** The ways in which alerts reach an owner whose app is closed. */
export const alertChannelsSchema = z.object({
  /** The owner's switch for alerts by e-mail. */
  byMail: z.boolean(),
  serverHasMail: z.boolean(),
  serverHasPush: z.boolean(),
});
export type AlertChannels = z.infer<typeof alertChannelsSchema>;

/** Unread alerts are counted up to here. */
export const MOST_UNREAD = 100;

const NOUNS = [
  ['low_rating', 'low rating'],
  ['low_stock', 'low-stock alert'],
] as const;

/** Sums up alerts by what they tell of, as in "15 low ratings and 1 low-stock alert". */
export function describeAlerts(
  alerts: readonly Pick<Alert, 'kind' | 'count'>[],
): string {
  return (
    NOUNS.flatMap(([kind, noun]) => {
      const total = alerts
        .filter(alert => alert.kind === kind)
        .reduce((sum, alert) => sum + alert.count, 0);
      return total > 0 ? `${total} ${noun}${total > 1 ? 's' : ''}` : [];
    }).join(' and ') || 'Older low ratings'
  );
}
