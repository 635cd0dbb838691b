import {z} from 'zod';
import {LIMITS} from '../limits';
import {MEASURES} from '../numbers/measures';
import {name} from './fields';

/** The pack or measure that a line was typed in. An ounce's size has more decimals than a quantity may. */
export const measureSchema = z.object({
  name,
  qty: z
    .number('Enter its size')
    .min(0.001, 'Enter more than 0')
    .max(LIMITS.quantity, 'This quantity is too large'),
});

/** Beside a quantity in g or ml: the measure that it was typed in, and that a form shows it in again. */
export const typedMeasure = z
  .enum(
    Object.values(MEASURES).map(measure => measure.name),
    'Use a measure such as lb or fl oz',
  )
  .optional();
