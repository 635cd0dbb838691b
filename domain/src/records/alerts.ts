import {z} from 'zod';
import {anyId, instant, shopRecord} from './fields';

export const alertSchema = shopRecord.extend({
  kind: z.enum(['low_stock', 'low_rating']),
  /** Rises with each alert of a shop. Ask for those `after` the last one shown. */
  seq: z.number(),
  title: z.string(),
  body: z.string(),
  /** The stock item or feedback to open; null for a summary of several. */
  refId: anyId.nullable(),
  createdAt: instant,
});
export type Alert = z.infer<typeof alertSchema>;
