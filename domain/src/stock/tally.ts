import {LIMITS} from '../limits';
import {refuse, type DecimalSeparator, type Parsed} from '../numbers/parse';
import {addQuantities, parseQuantity} from '../numbers/quantity';
import {MINUTE} from '../periods';
import type {CountLine} from '../records/counts';
import type {StockItem} from '../records/stock';

/** Adds up what was typed as packs and loose units, each of its `size`. Null where nothing was typed. */
export function parseTally(
  parts: readonly {text: string; size: number}[],
  separator?: DecimalSeparator,
): Parsed<number | null> {
  let total: number | null = null;
  for (const {text, size} of parts) {
    if (text.trim() === '') continue;
    const part = parseQuantity(text, separator, size);
    if (!part.ok) return part;
    total = addQuantities(total ?? 0, part.value);
  }
  return total !== null && total > LIMITS.quantity
    ? refuse('This quantity is too large')
    : {ok: true, value: total};
}

/** A device without a network hears of no sales, so after this long it cannot rule them out. */
const UNHEARD_SALES_AFTER = 5 * MINUTE;

/**
 * A figure that replaces an earlier one may mend it, or say what is on the shelf now. The two
 * differ only where stock has moved in between, and only then is the owner asked.
 */
export const needsAsking = ({
  moved,
  since,
  now,
  online,
}: {
  moved: boolean;
  since: string;
  now: number;
  online: boolean;
}): boolean =>
  moved || (!online && now - Date.parse(since) > UNHEARD_SALES_AFTER);

/** The share of the expected balance by which a count may differ without a second look. */
const FAR_OFF = 0.1;

/** Whether a line is worth counting again. One piece never is, nor is an item of which the books know nothing. */
export const isFarOff = (
  {expected, difference}: CountLine,
  {unit, hasMovements}: Pick<StockItem, 'unit' | 'hasMovements'>,
): boolean =>
  hasMovements &&
  Math.abs(difference ?? 0) >
    Math.max(Math.abs(expected) * FAR_OFF, unit === 'pcs' ? 1 : 0);

const OUTCOMES = ['short', 'over', 'matched', 'uncounted'] as const;
export type CountOutcome = (typeof OUTCOMES)[number];

export function outcomeOf({difference}: CountLine): CountOutcome {
  if (difference === null) return 'uncounted';
  if (difference === 0) return 'matched';
  return difference < 0 ? 'short' : 'over';
}

/** The biggest losses first, then the biggest surpluses, then matches, then what was not counted. */
export const byBiggestLoss = (a: CountLine, b: CountLine): number =>
  OUTCOMES.indexOf(outcomeOf(a)) - OUTCOMES.indexOf(outcomeOf(b)) ||
  Math.abs(b.value ?? 0) - Math.abs(a.value ?? 0);
