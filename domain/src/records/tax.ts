import {z} from 'zod';
import {Exact} from '../numbers/fixed';

const RANGE = 'Use a percentage from 0 to 100';

export const taxPercent = z
  .number(RANGE)
  .min(0, RANGE)
  .max(100, RANGE)
  .refine(
    rate => new Exact(rate).decimalPlaces() <= 4,
    'Use at most 4 decimals',
  );
