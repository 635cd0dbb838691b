import type Decimal from 'decimal.js';
import {Exact} from '../numbers/fixed';
import {currencyDigits, maxPrice, toMajor} from '../numbers/money';
import {refuse, toInputText} from '../numbers/parse';
import type {DecimalSeparator, Parsed} from '../numbers/parse';

const EXTRA_PRICE_DIGITS = 4;
/** A price that moves by more than this share is pointed out. */
const NOTABLE_PRICE_CHANGE = 0.1;
/** A price this many times higher or lower is more often a slip than true. */
const FAR_OFF = 2;
/** Free goods lower the average, so it has to be further off to speak against the last price. */
const VERY_FAR_OFF = 5;

/** The cost of one g, ml or piece, from the price in minor units of a measure that holds `size` of them. */
export function unitCostOfQuote(
  price: Decimal,
  size: number,
  currency: string,
): Parsed<number> {
  const cost = price.div(size).toDecimalPlaces(9);
  if (cost.lt(0)) return refuse('A cost cannot be negative');
  if (cost.gt(maxPrice(currency))) return refuse('This cost is too large');
  return {ok: true, value: cost.toNumber() || 0};
}

/** "14.28": the price of a measure that holds `size`, as text to edit. */
export function quoteText(
  unitCost: number,
  size: number,
  currency: string,
  separator?: DecimalSeparator,
): string {
  const digits = currencyDigits(currency);
  const price = toMajor(
    new Exact(unitCost).times(size),
    currency,
  ).toDecimalPlaces(digits + EXTRA_PRICE_DIGITS);
  return toInputText(price, separator, Math.max(digits, price.decimalPlaces()));
}

/** The same to read at a glance: "16.67", or "0.035" where whole cents would say too little. */
export function briefQuoteText(
  unitCost: number,
  size: number,
  currency: string,
  separator?: DecimalSeparator,
): string {
  const price = new Exact(unitCost).times(size);
  const brief = price.lt(100) ? price.toSignificantDigits(3) : price.round();
  return quoteText(brief.toNumber(), 1, currency, separator);
}

/** A free line ("one case on the house") says nothing about the price. */
export const isPaid = ({unitCost}: {unitCost: number}): boolean => unitCost > 0;

/** How far a cost is from an earlier one, as a signed share. 0 where either was free. */
export function priceChange(cost: number, earlier: number): number {
  if (cost === 0 || earlier === 0) return 0;
  // Costs are kept to nine decimals, which can tip a change of exactly 10% over.
  return new Exact(cost).div(earlier).minus(1).toDecimalPlaces(6).toNumber();
}

/** The change from the last cost, if that is worth pointing out. */
export function notablePriceChange(cost: number, last: number): number | null {
  const change = priceChange(cost, last);
  return Math.abs(change) > NOTABLE_PRICE_CHANGE ? change : null;
}

/** The known cost that a new one is suspiciously far from, if any. */
export function farOffFrom(
  cost: number,
  {last = 0, average = 0}: {last?: number; average?: number},
): 'last' | 'average' | null {
  function isOff(usual: number, times: number): boolean {
    const ratio = 1 + priceChange(cost, usual);
    return ratio >= times || ratio <= 1 / times;
  }
  if (isOff(last, FAR_OFF)) return 'last';
  return isOff(average, last ? VERY_FAR_OFF : FAR_OFF) ? 'average' : null;
}
