import {z} from 'zod';
import {isCurrency} from '../numbers/money';
import {isTimeZone} from '../periods';
import {instant, name, note, uuid, version} from './fields';

const shopFields = z.object({
  name,
  address: note,
  currency: z
    .string('Choose a currency')
    .trim()
    .toUpperCase()
    .refine(isCurrency, 'Choose a currency by its ISO code, such as EUR'),
  timeZone: z
    .string('Choose a time zone')
    .max(64)
    .refine(isTimeZone, 'Choose a time zone such as Europe/Berlin'),
  lowStockAlerts: z.boolean(),
  feedbackAlerts: z.boolean(),
});
export const shopInput = shopFields
  .partial({address: true, lowStockAlerts: true, feedbackAlerts: true})
  .extend({id: uuid});
export const shopPatch = shopFields.partial().extend({version});
export const shopSchema = shopFields.extend({
  id: uuid,
  ownerId: uuid,
  /** True once the shop has a money record. */
  currencyLocked: z.boolean(),
  createdAt: instant,
  version,
});
export type Shop = z.infer<typeof shopSchema>;
