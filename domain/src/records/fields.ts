import {z} from 'zod';
import {LIMITS} from '../limits';
import {hasThreeDecimalsAtMost, UNITS} from '../numbers/quantity';
import {daysIn} from '../periods';

/** NUL and half a surrogate pair cannot be stored as text. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const isStorable = (value: string): boolean => !UNSTORABLE.test(value);
const NOT_STORABLE = 'Remove the unreadable character';

/** Trimmed text. The limit counts characters, so an emoji is one. */
export const text = (max: number): z.ZodString =>
  z
    .string('Enter some text')
    .trim()
    .refine(
      value =>
        value.length <= max ||
        (value.length <= 2 * max && [...value].length <= max),
      `Use at most ${max} characters`,
    )
    .refine(isStorable, NOT_STORABLE)
    .meta({maxLength: max});

export const name = text(LIMITS.nameLength).min(1, 'Enter a name');
export const note = text(LIMITS.textLength);

export const uuid = z.guid('The id must be a UUID');
/** Any record's id: ours are UUIDs, and the service's are any string. */
export const anyId = z
  .string()
  .min(1, 'Choose one')
  .max(LIMITS.serviceIdLength + 20)
  .refine(isStorable, NOT_STORABLE);
export const serviceId = anyId.max(LIMITS.serviceIdLength);

export const version = z.int('Send the version that you last read').min(1);

const inCentury = (value: string): boolean => value.startsWith('20');
const OUT_OF_RANGE = 'Use a year from 2000 to 2099';
export const date = z.iso
  .date('Use a date such as 2026-03-31')
  .refine(inCentury, OUT_OF_RANGE);
export const instant = z.iso
  .datetime({offset: true, error: 'Use a time such as 2026-03-31T09:30:00Z'})
  // It is answered in UTC, where the year may differ.
  .refine(value => inCentury(new Date(value).toJSON() ?? ''), OUT_OF_RANGE);

export const signedAmount = z
  .int('Use a whole number of minor units, such as cents')
  .min(-LIMITS.amount, 'This amount is too large')
  .max(LIMITS.amount, 'This amount is too large');
export const amount = signedAmount.min(0, 'This cannot be negative');
export const positiveAmount = signedAmount.min(1, 'Enter more than 0');
/** Minor units per g, ml or piece; kept to nine decimals. */
export const unitCost = z
  .number('Enter a cost')
  .min(0, 'This cannot be negative')
  .max(LIMITS.amount, 'This cost is too large');

export const signedQuantity = z
  .number('Enter a quantity')
  .min(-LIMITS.quantity, 'This quantity is too large')
  .max(LIMITS.quantity, 'This quantity is too large')
  .refine(hasThreeDecimalsAtMost, 'Use at most 3 decimals');
export const level = signedQuantity.min(0, 'This cannot be negative');
export const quantity = signedQuantity.positive('Enter more than 0');

export const unit = z.enum(UNITS, 'Choose g, ml or pcs');

/** Beside an `itemId`: the unit that its quantity was typed in. The write is refused if the item has another by now. */
export const typedUnit = unit.optional();
/** The currency that a write's amounts were typed in. It is refused if the shop has another by now. */
export const typedCurrency = z
  .string()
  .trim()
  .toUpperCase()
  .length(3)
  .optional();

export const photoUrl = z
  .string()
  .regex(/^\/photos\/[\da-f-]{36}$/i, 'Use the photoUrl from POST /photos');

/** `true` or `false` in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);
/** A whole number in a query string. */
export const queryInt = z.coerce.number<number>().int();

export const pageQuery = z.object({
  limit: queryInt.min(1).max(LIMITS.page).optional(),
  cursor: z.string().max(2000).optional(),
});
export const versionQuery = z.object({version: queryInt.min(1)});

function checkPeriod(
  {from, to}: {from?: string; to?: string},
  context: z.RefinementCtx,
): void {
  const days = from && to ? daysIn({from, to}) : 1;
  if (days < 1 || days > LIMITS.periodDays) {
    const message =
      days < 1
        ? 'The end must not be before the start'
        : `Choose at most ${LIMITS.periodDays} days`;
    context.addIssue({code: 'custom', path: ['to'], message});
  }
}

export const periodQuery = z
  .object({from: date, to: date})
  .superRefine(checkPeriod);
/** A page of a list that may be narrowed to a period. Add filters with `safeExtend`. */
export const datedPageQuery = pageQuery
  .extend({from: date.optional(), to: date.optional()})
  .superRefine(checkPeriod);

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export const pageOf = <T extends z.ZodType>(
  item: T,
): z.ZodObject<{
  items: z.ZodArray<T>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({items: z.array(item), nextCursor: z.string().nullable()});

/** Refuses a list in which two entries have the same key. */
export const distinct =
  <T>(keyOf: (entry: T) => string, field: string, message: string) =>
  (list: T[], context: z.RefinementCtx): void => {
    const seen = new Set<string>();
    list.forEach((entry, index) => {
      const key = keyOf(entry);
      if (seen.has(key)) {
        context.addIssue({code: 'custom', path: [index, field], message});
      }
      seen.add(key);
    });
  };

/** The fields that every record of a shop has. */
export const shopRecord = z.object({id: anyId, shopId: uuid, version});
export const done = z.object({ok: z.literal(true)});
