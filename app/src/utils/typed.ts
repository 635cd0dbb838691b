import {refuse, type Parsed} from '@coffee/domain';
import {z} from 'zod';

/**
 * A form's rule for a number typed as text: reads it with `parse`, then checks it with the record's own rule.
 * `amount: typed(format.parseMoney, field.positiveAmount, 'Enter an amount')`
 */
export function typed(
  parse: (text: string) => Parsed<number>,
  rule: z.ZodType<number, number>,
  ifEmpty = 'Enter a number',
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const parsed = text.trim() ? parse(text) : refuse(ifEmpty);
      if (parsed.ok) return parsed.value;
      context.addIssue({code: 'custom', message: parsed.message});
      return z.NEVER;
    })
    .pipe(rule);
}
