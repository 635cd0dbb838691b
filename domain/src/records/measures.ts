import {z} from 'zod';
import {LIMITS} from '../limits';
import {name} from './fields';

/** The pack or measure that a line was typed in. An ounce's size has more decimals than a quantity may. */
export const measureSchema = z.object({
  name,
  qty: z
    .number('Enter its size')
    .min(0.001, 'Enter more than 0')
    .max(LIMITS.quantity, 'This quantity is too large'),
});
