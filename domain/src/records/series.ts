import {z} from 'zod';
import {date, shopRecord, version} from './fields';
import {expenseInput} from './transactions';

const every = z.enum(['week', 'month'], 'Choose week or month');

const seriesFields = expenseInput
  .pick({amount: true, tax: true, category: true, note: true, currency: true})
  .extend({
    every,
    nextDate: date.describe(
      'Later ones fall on the same day of the week or month',
    ),
  });
export const seriesInput = seriesFields.extend({
  id: expenseInput.shape.id,
  photoUrl: expenseInput.shape.photoUrl.describe('For its first expense only'),
});
export const seriesPatch = seriesFields.partial().extend({version});

/** A repeating expense. */
export const seriesSchema = shopRecord.extend({
  amount: z.number(),
  tax: z.number().nullable(),
  category: z.string().nullable(),
  note: z.string().nullable(),
  every,
  /** The last date that the owner chose. Its day of the month outlasts a shorter month. */
  startDate: date,
  /** The date of the last expense that it booked. */
  lastDate: date.nullable(),
  nextDate: date,
  /** The receipt of its first expense, until that is booked. */
  photoUrl: z.string().nullable(),
});
export type Series = z.infer<typeof seriesSchema>;
