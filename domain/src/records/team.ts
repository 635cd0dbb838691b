import {z} from 'zod';
import {anyId, instant, shopRecord} from './fields';

export const shiftSchema = shopRecord.extend({
  staffId: anyId,
  staffName: z.string(),
  status: z.enum(['open', 'closed']),
  openedAt: instant,
  closedAt: instant.nullable(),
  cashOpen: z.number(),
  cashClose: z.number().nullable(),
  ordersServed: z.number(),
  revenue: z.number(),
  averageRating: z.number().nullable(),
  ratingCount: z.number(),
  cashDifference: z.number().nullable(),
  notClosed: z.boolean(),
});
export type Shift = z.infer<typeof shiftSchema>;
