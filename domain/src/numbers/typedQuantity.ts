import type Decimal from 'decimal.js';
import {LIMITS} from '../limits';
import {Exact, fromMilli, toMilli} from './fixed';
import {
  asMeasured,
  bulkMeasure,
  MEASURES,
  measuresOf,
  smallMeasure,
} from './measures';
import type {Measure, Measured, MeasureSystem, Unit} from './measures';
import {parseDecimal, refuse} from './parse';
import type {DecimalSeparator, Parsed} from './parse';

export const addQuantities = (...quantities: number[]): number =>
  fromMilli(quantities.reduce((sum, qty) => sum + toMilli(qty), 0));

export const hasThreeDecimalsAtMost = (qty: number): boolean =>
  fromMilli(toMilli(qty)) === qty;

/** In g or ml. Ounces are stored to a thousandth of either, and what is cut off adds up. */
const OUNCE_DUST = 0.05;

/** Whether two quantities are equal but for what converting ounces leaves over. */
export const sameQuantity = (
  a: number,
  b: number,
  unit: Unit,
  system?: MeasureSystem,
): boolean =>
  system === 'us' && unit !== 'pcs'
    ? Math.abs(a - b) < OUNCE_DUST
    : toMilli(a) === toMilli(b);

/** A number of measures in g, ml or pcs. Rounded down, so that sixteen single ounces never overdraw a pound. */
export const toStored = (amount: Decimal.Value, size: number): Decimal =>
  new Exact(amount).times(size).toDecimalPlaces(3, Exact.ROUND_DOWN);

/** The number of three decimals at most that, typed in this measure, gives `qty`. */
export function typedAmount(
  qty: number,
  measure: Measure,
): Decimal | undefined {
  const amount = new Exact(qty)
    .div(measure.qty)
    .toDecimalPlaces(3, Exact.ROUND_UP);
  return toStored(amount, measure.qty).eq(qty) ? amount : undefined;
}

/** Four bottles of 12 fl oz are stored a hair short of 48 fl oz. This gives the round figure. */
export function withoutDust(
  qty: number,
  {unit, packs}: Measured,
  system?: MeasureSystem,
): number {
  const {qty: size} = smallMeasure(unit, system);
  const round = toStored((qty / size).toFixed(2), size).toNumber();
  const isRoundAlready =
    toMilli(qty) % 100 === 0 ||
    packs.some(pack => toMilli(qty) % toMilli(pack.qty) === 0);
  return !isRoundAlready && sameQuantity(qty, round, unit, system)
    ? round
    : qty;
}

/** How many of a measure a quantity is, to three decimals. */
export const amountIn = (qty: number, measure: Measure): number =>
  (
    typedAmount(qty, measure) ??
    new Exact(qty).div(measure.qty).toDecimalPlaces(3)
  ).toNumber();

/**
 * The measure in which a stored quantity was most likely typed, and which holds it exactly:
 * the `preferred` one if it does, else whole packs, else the one that takes the fewest digits.
 */
export function measureFor(
  qty: number,
  of: Unit | Measured,
  system?: MeasureSystem,
  preferred?: Measure | null,
): Measure {
  const {unit, packs} = asMeasured(of);
  const bulk = bulkMeasure(unit, system);
  const small = smallMeasure(unit, system);
  if (preferred && typedAmount(qty, preferred)) return preferred;
  if (qty === 0) return small;
  const pack = packs.find(one => typedAmount(qty, one)?.isInteger());
  if (pack) return pack;

  function digitsIn(measure: Measure): number {
    const amount = typedAmount(qty, measure);
    if (!amount) return Infinity;
    const digits = amount.toFixed().replace('.', '').length;
    if (measure === small || measure.qty === 1) return digits;
    const takesFractions = measure === bulk || measure === bulkMeasure(unit);
    if (amount.lt(1) || !(takesFractions || amount.isInteger()))
      return Infinity;
    // 5.25 lb is likelier than 84 oz.
    return measure === bulk ? digits - 1 : digits;
  }
  const offered = measuresOf(unit, system);
  const digits = offered.map(digitsIn);
  return offered[digits.indexOf(Math.min(...digits))] ?? small;
}

const LONGEST_FIRST = Object.values(MEASURES).sort(
  (a, b) => b.name.length - a.name.length,
);

/** Parts "8 fl oz" into its number and its measure. */
export function splitMeasure(text: string): {
  amount: string;
  measure?: Measure;
} {
  const measure = LONGEST_FIRST.find(({name}) => text.endsWith(` ${name}`));
  return measure
    ? {amount: text.slice(0, -measure.name.length - 1), measure}
    : {amount: text};
}

/** Reads a typed number of measures, each of `size`, into g, ml or pcs. Zero passes. */
export function parseQuantity(
  text: string,
  separator?: DecimalSeparator,
  size = 1,
): Parsed<number> {
  const parsed = parseDecimal(text, separator);
  if (!parsed.ok) return parsed;
  const amount = parsed.value;
  if (amount.lt(0)) return refuse('A quantity cannot be negative');
  const qty = toStored(amount, size);
  const isCut = !qty.eq(amount.times(size));
  if (isCut && (amount.decimalPlaces() > 3 || qty.isZero())) {
    return refuse('Use at most 3 decimals');
  }
  if (qty.gt(LIMITS.quantity)) return refuse('This quantity is too large');
  return {ok: true, value: qty.toNumber() || 0};
}
