import type Decimal from 'decimal.js';
import {maxPrice} from '../numbers/money';
import {refuse, type Parsed} from '../numbers/parse';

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
