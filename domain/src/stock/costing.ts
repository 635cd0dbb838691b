import {
  costPerUnit,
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

/** What stock moves at, where that is not the average: a cost for each unit, or a signed value for it all. */
export type Cost = {unitCost: Nano} | {value: Nano};

/**
 * Moves stock in or out. Goods that come into an empty or negative balance bring their own cost, and a
 * unit cost with no quantity sets the average. Where no stock or a negative value would be left, it stands.
 */
export function moveStock(
  {balance, avgCost}: Holding,
  qty: Milli,
  cost?: Cost,
): Holding {
  const after = balance + qty;
  if (!cost) return {balance: after, avgCost};
  const restocks = balance <= 0 && qty > 0;
  if ('unitCost' in cost ? balance <= 0 || qty === 0 : restocks) {
    const own =
      'unitCost' in cost ? cost.unitCost : costPerUnit(cost.value, qty);
    return {balance: after, avgCost: own};
  }
  const brought =
    'unitCost' in cost ? BigInt(qty) * cost.unitCost : cost.value * 1000n;
  const worth = BigInt(balance) * avgCost + brought;
  // The average is rounded, so stock that is worth exactly nothing can come out a hair below zero.
  if (after <= 0 || worth < -BigInt(balance)) return {balance: after, avgCost};
  return {
    balance: after,
    avgCost: worth > 0n ? divideRounded(worth, BigInt(after)) : 0n,
  };
}

export const holdingOf = (item: {
  balance: number;
  avgCost: number;
}): Holding => ({
  balance: toMilli(item.balance),
  avgCost: toNano(item.avgCost),
});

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

/** What a quantity is worth at a unit cost, as an amount. */
export const worthOf = (qty: number, unitCost: number): number =>
  roundNano(valueAt(toMilli(qty), toNano(unitCost)));

export const crossesMinimum = (
  before: number,
  after: number,
  minLevel: number,
): boolean => before >= minLevel && after < minLevel;
