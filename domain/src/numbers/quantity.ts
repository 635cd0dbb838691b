import {LIMITS} from '../limits';
import {Exact, fromMilli, toMilli} from './fixed';
import {formatNumber} from './format';
import {formatMoney} from './money';
import {parseDecimal, refuse} from './parse';
import type {DecimalSeparator, Parsed} from './parse';

export const UNITS = ['g', 'ml', 'pcs'] as const;
export type Unit = (typeof UNITS)[number];

/** Something to count or buy in: a unit or a pack, and its size in g, ml or pcs. */
export interface Measure {
  name: string;
  qty: number;
}

const BULK: Record<Unit, Measure> = {
  g: {name: 'kg', qty: 1000},
  ml: {name: 'L', qty: 1000},
  pcs: {name: 'pc', qty: 1},
};

/** The measure that prices are quoted in: a kilogram, a litre or a piece. */
export const bulkMeasure = (unit: Unit): Measure => BULK[unit];

/** An item's packs, then kg or L, then its own unit. */
export function measuresOf(item: {
  unit: Unit;
  packs: readonly Measure[];
}): Measure[] {
  const bulk = item.unit === 'pcs' ? [] : [BULK[item.unit]];
  return [...item.packs, ...bulk, {name: item.unit, qty: 1}];
}

export const addQuantities = (...quantities: number[]): number =>
  fromMilli(quantities.reduce((sum, qty) => sum + toMilli(qty), 0));

export const hasThreeDecimalsAtMost = (qty: number): boolean =>
  fromMilli(toMilli(qty)) === qty;

/** Reads a typed number of measures, each of `size`, into g, ml or pcs. Zero passes. */
export function parseQuantity(
  text: string,
  separator?: DecimalSeparator,
  size = 1,
): Parsed<number> {
  const parsed = parseDecimal(text, separator);
  if (!parsed.ok) return parsed;
  const qty = parsed.value.times(size);
  if (qty.lt(0)) return refuse('A quantity cannot be negative');
  if (qty.decimalPlaces() > 3) return refuse('Use at most 3 decimals');
  if (qty.gt(LIMITS.quantity)) return refuse('This quantity is too large');
  return {ok: true, value: qty.toNumber() || 0};
}

/** "9,500 ml": always exact, in the item's own unit. */
export const formatQuantity = (
  qty: number,
  unit: Unit,
  locale?: string,
): string => `${formatNumber(qty, {maximumFractionDigits: 3}, locale)} ${unit}`;

/** "€1.19 / L" from a cost in minor units per g, ml or piece. */
export function formatUnitCost(
  unitCost: number,
  measure: Unit | Measure,
  currency: string,
  locale?: string,
): string {
  const {name, qty} = typeof measure === 'string' ? BULK[measure] : measure;
  const price = new Exact(unitCost).times(qty).toNumber();
  const extraDigits = Math.abs(price) < 100 ? 2 : 0;
  return `${formatMoney(price, currency, locale, extraDigits)} / ${name}`;
}
