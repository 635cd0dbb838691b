import {z} from 'zod';
import {amount, anyId, date, instant, serviceId, shopRecord} from './fields';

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
