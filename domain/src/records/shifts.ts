import {z} from 'zod';
import {
  amount,
  anyId,
  date,
  instant,
  serviceId,
  shopRecord,
  version,
} from './fields';
import {serviceRevision} from './orders';

export const shiftInput = z.object({
  id: serviceId,
  revision: serviceRevision,
  staffId: serviceId,
  openedAt: instant,
  cashOpen: amount,
  closedAt: instant.nullish(),
  cashClose: amount.nullish(),
  cashDropped: amount
    .nullish()
    .describe('All the cash moved from the till to the safe so far'),
});
export type ShiftInput = z.infer<typeof shiftInput>;

export const shiftPatch = z.object({version, checked: z.boolean().optional()});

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
  /** The expenses and deliveries paid from its till. */
  cashPaidOut: z.number(),
  /** Moved from its till to the safe. */
  cashDropped: z.number(),
  ordersServed: z.number(),
  revenue: z.number(),
  /** Those given during it, by any payment method. */
  refunds: z.number(),
  tips: z.number(),
  averageRating: z.number().nullable(),
  ratingCount: z.number(),
  cashDifference: z.number().nullable(),
  notClosed: z.boolean(),
  closedWithoutCount: z.boolean(),
  /** It lasted more than 16 hours. Unlike `notClosed`, this stays once it is closed. */
  ranTooLong: z.boolean(),
  /** The other shifts that were open during it. */
  overlaps: z.array(
    z.object({
      id: anyId,
      staffName: z.string(),
      openedAt: instant,
      closedAt: instant.nullable(),
    }),
  ),
  /** The owner has looked it over since its times, barista or cash last changed. */
  checked: z.boolean(),
});
export type Shift = z.infer<typeof shiftSchema>;
