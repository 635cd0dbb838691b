import Decimal from 'decimal.js';

/**
 * Exact arithmetic for the books. A quantity is a whole number of thousandths
 * of a g, ml or piece. A cost or value is a bigint of billionths of a minor unit.
 */
export type Milli = number;
export type Nano = bigint;

export const Exact = Decimal.clone({
  precision: 60,
  rounding: Decimal.ROUND_HALF_UP,
});

const NANO = 1_000_000_000n;

/** Divides and rounds half away from zero. The divisor must be positive. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const half = dividend < 0n ? -divisor : divisor;
  return (2n * dividend + half) / (2n * divisor);
}

/** Exact for every quantity of at most three decimals within the limits. */
export const toMilli = (qty: number): Milli => Math.round(qty * 1000) || 0;
export const fromMilli = (qty: Milli): number => qty / 1000;

export const toNano = (minor: number): Nano =>
  Number.isInteger(minor)
    ? BigInt(minor) * NANO
    : BigInt(new Exact(minor).times(1e9).toFixed(0));
export const fromNano = (value: Nano): number => Number(`${value}e-9`);

/** Rounds a value to a whole amount in minor units. */
export const roundNano = (value: Nano): number =>
  Number(divideRounded(value, NANO));

export const valueAt = (qty: Milli, unitCost: Nano): Nano =>
  divideRounded(BigInt(qty) * unitCost, 1000n);

/** Quantity times unit cost as an amount, rounded once. */
export const amountAt = (qty: Milli, unitCost: Nano): number =>
  Number(divideRounded(BigInt(qty) * unitCost, 1000n * NANO));

export const costPerUnit = (value: Nano, qty: Milli): Nano =>
  divideRounded(value * 1000n, BigInt(qty));

export function sumBy<T>(list: readonly T[], of: (entry: T) => number): number {
  return list.reduce((sum, entry) => sum + of(entry), 0);
}
