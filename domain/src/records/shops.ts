import {z} from 'zod';
import {MEASURE_SYSTEMS} from '../numbers/measures';
import {isCurrency} from '../numbers/money';
import {isTimeZone} from '../periods';
import {date, instant, name, note, uuid, version} from './fields';
import {taxPercent} from './tax';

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
  /** How the app shows and takes quantities. The API is always in g, ml and pcs. */
  measures: z.enum(MEASURE_SYSTEMS, 'Choose metric or us'),
  taxRate: taxPercent.nullable().meta({
    description:
      'The percentage of tax that menu prices include, or null for none.',
  }),
  lowStockAlerts: z.boolean(),
  feedbackAlerts: z.boolean(),
});
export const shopInput = shopFields
  .partial({
    address: true,
    measures: true,
    taxRate: true,
    lowStockAlerts: true,
    feedbackAlerts: true,
  })
  .extend({id: uuid});
export const shopPatch = shopFields.partial().extend({
  version,
  applyFrom: date.optional().meta({
    description:
      'The first date whose sales have this taxRate; today if left out. Without a taxRate, it moves the start of the present one.',
  }),
});
export const shopSchema = shopFields.extend({
  id: uuid,
  ownerId: uuid,
  /** True once the shop has a money record. */
  currencyLocked: z.boolean(),
  /** The date from which `taxRate` applies. Null until a rate is set. */
  taxFrom: date.nullable(),
  /** Whether the shop or one of its products has a rate above 0. The app asks about tax only then. */
  hasTax: z.boolean(),
  createdAt: instant,
  version,
});
export type Shop = z.infer<typeof shopSchema>;
