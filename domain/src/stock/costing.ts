import {
  divideRounded,
  fromMilli,
  fromNano,
  roundNano,
  toMilli,
  toNano,
  valueAt,
} from '../numbers/fixed';
import type {Milli, Nano} from '../numbers/fixed';

/** What is on the shelf, and its average cost per g, ml or piece. */
export interface Holding {
  balance: Milli;
  avgCost: Nano;
}

export const EMPTY_HOLDING: Holding = {balance: 0, avgCost: 0n};

/**
 * Moves stock. With a `unitCost`, goods come in at that cost and change the
 * average; a `unitCost` with no quantity sets it. Anything else moves at the average.
 */
export function moveStock(
  {balance, avgCost}: Holding,
  qty: Milli,
  unitCost: Nano | null,
): Holding {
  const after = balance + qty;
  if (unitCost === null) return {balance: after, avgCost};
  if (balance <= 0 || qty === 0) return {balance: after, avgCost: unitCost};
  const worth = BigInt(balance) * avgCost + BigInt(qty) * unitCost;
  return {balance: after, avgCost: divideRounded(worth, BigInt(after))};
}

export interface StockFigures {
  balance: number;
  avgCost: number;
  value: number;
  low: boolean;
}

export const stockFigures = (
  {balance, avgCost}: Holding,
  minLevel: Milli,
): StockFigures => ({
  balance: fromMilli(balance),
  avgCost: fromNano(avgCost),
  value: roundNano(valueAt(balance, avgCost)),
  low: balance < minLevel,
});

/** A stock item as it stands after one more movement. */
export function afterMovement<T extends StockFigures & {minLevel: number}>(
  item: T,
  qty: number,
  unitCost?: number | null,
): T {
  const holding = moveStock(
    {balance: toMilli(item.balance), avgCost: toNano(item.avgCost)},
    toMilli(qty),
    typeof unitCost === 'number' ? toNano(unitCost) : null,
  );
  return {...item, ...stockFigures(holding, toMilli(item.minLevel))};
}

/** What a quantity is worth at a unit cost, as an amount. */
export const worthOf = (qty: number, unitCost: number): number =>
  roundNano(valueAt(toMilli(qty), toNano(unitCost)));

export const crossesMinimum = (
  before: number,
  after: number,
  minLevel: number,
): boolean => before >= minLevel && after < minLevel;
