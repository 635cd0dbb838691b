import type Decimal from 'decimal.js';
import {Exact} from '../numbers/fixed';
import {bulkMeasure} from '../numbers/quantity';
import {readCost, readCounts, readMoney, readPricedPer} from './amounts';
import type {Amount} from './amounts';
import type {Entry} from './entries';
import type {Layout} from './layout';
import {meaningOf} from './meaning';
import type {Meaning} from './meaning';
import {rowMeasures} from './measures';
import type {RowMeasures} from './measures';
import type {Basis, ImportField, ImportProblem} from './records';
import {isBlocked, rowContext} from './rowContext';
import type {RowContext} from './rowContext';
import {writtenUnit} from './rowUnit';
import type {WrittenUnit} from './rowUnit';
import type {Size} from './sizes';

/** A number, and what it may count. */
export interface Figure {
  value: Decimal;
  meaning: Meaning;
}

/** A row's numbers, before the sheet as a whole has decided between packs and units. */
export interface RowFigures {
  measures: RowMeasures;
  /** The amounts that add up to it. */
  balance: Figure[];
  minLevel: Figure[];
  /** In minor units, as is `value`, the sheet's own total for the row. */
  cost: Figure | undefined;
  value: Decimal | undefined;
  hasUnitCell: boolean;
  /** The Unit cell says what the balance counts, and is not there only to complete a pack's size. */
  isCountedInUnit: boolean;
  /** The cost is called a unit cost, and the Unit cell says what a unit is. */
  isPricedPerUnit: boolean;
  /** Nothing gave a unit, so it counts in pieces. */
  isUnitAssumed: boolean;
}

/** How the numbers that do not say are read. */
export interface Reading {
  countIn: Basis;
  costPer: Basis;
}

/** A cost per g or ml, in minor units, that was more likely meant for a kg or a litre. */
export const DEAR = 50;

export const totalOf = (figures: Figure[], basis: Basis): Decimal =>
  Exact.sum(
    0,
    ...figures.map(({value, meaning}) => {
      const {qty} = meaning[basis];
      // A pound is no whole number of milligrams.
      return value.times(qty).toDecimalPlaces(Number.isInteger(qty) ? 20 : 3);
    }),
  );

/** Minor units per g, ml or piece. A row with only a total value shares that out. */
export function unitCostOf(
  {cost, value, balance}: RowFigures,
  {countIn, costPer}: Reading,
): Decimal {
  if (cost) return cost.value.div(cost.meaning[costPer].qty);
  const qty = totalOf(balance, countIn);
  return value && !qty.isZero() ? value.div(qty) : new Exact(0);
}

export const valueOf = (figures: RowFigures, reading: Reading): Decimal =>
  totalOf(figures.balance, reading.countIn).times(unitCostOf(figures, reading));

/** Whether a reading misses the sheet's own total by more than rounding explains. */
export function missesValue(figures: RowFigures, reading: Reading): boolean {
  const {value} = figures;
  const gap = value?.minus(valueOf(figures, reading)).abs();
  return !!value && !!gap?.gt(value.abs().div(100).plus(1));
}

/** In "Size: 250, Unit: g", the unit belongs to the size. */
function isUnitOfSize({layout}: RowContext, {packs}: WrittenUnit): boolean {
  const {unit, packSize} = layout.columns;
  return (
    packSize > 0 && unit === packSize + 1 && packs.some(pack => !pack.unit)
  );
}

function figuresOf(row: RowContext): RowFigures | undefined {
  const {currency, headingSizes, columns, source} = row.layout;
  const counts = row.read('balance', readCounts) ?? [];
  const extra = row.read('extra', readCounts) ?? [];
  const minimum = row.read('minLevel', readCounts) ?? [];
  const price = row.read('cost', cell => readCost(cell, currency, row));
  if (price?.value.lt(0)) row.block('cost', 'This cannot be negative');
  const per = price && (price.of ?? row.read('costUnit', readPricedPer));
  const value = row.read('value', cell =>
    readMoney(cell, currency, row.decimal),
  );

  const sizes = (...all: (Size | undefined)[]): Size[] =>
    all.flatMap(size => (size && !size.vague ? size : []));
  const priced = per ?? headingSizes.cost;
  const mentions = {
    counted: sizes(
      ...[...counts, ...extra].map(({of}) => of),
      headingSizes.balance,
      headingSizes.extra,
    ),
    priced: sizes(priced),
  };
  const written = writtenUnit(row, mentions);
  if (isBlocked(row)) return undefined;
  const measures = rowMeasures(row, written, mentions);
  const {unit, pack, plain, inner, packs} = measures;
  const figures = (field: ImportField, amounts: Amount[]): Figure[] =>
    amounts.flatMap(amount => {
      const meaning = meaningOf(amount.of, {row, measures, field});
      return meaning ? {value: amount.value, meaning} : [];
    });

  const hasOwnUnit =
    !!written.stated &&
    !isUnitOfSize(row, written) &&
    (unit !== inner || packs.includes(inner));
  const balance = [...figures('balance', counts), ...figures('extra', extra)];
  const minLevel = figures('minLevel', minimum);
  const [cost] = figures('cost', price ? [{...price, of: per}] : []);

  // A bare minimum counts what the balance does, unless the Unit cell says otherwise.
  const [level] = minLevel;
  if (level && !minimum[0]?.of && !headingSizes.minLevel) {
    const [like] = counts[0] ? balance : figures('balance', minimum);
    if (like && (!hasOwnUnit || like.meaning.unit.qty === unit.qty))
      level.meaning = like.meaning;
  }
  const isPerGram = plain.unit !== 'pcs' && cost?.meaning.unit.qty === 1;
  if (
    cost &&
    isPerGram &&
    cost.value.gte(DEAR) &&
    mentions.priced.length === 0 &&
    source === 'own'
  ) {
    const bulk = bulkMeasure(plain.unit);
    if (pack && !hasOwnUnit) cost.meaning = {unit: bulk, pack};
    else if (!pack && !columns.pack && !columns.packSize)
      cost.meaning = {unit, pack: bulk};
  }

  return {
    measures,
    balance,
    minLevel,
    cost,
    value,
    hasUnitCell: !!written.stated,
    isCountedInUnit:
      hasOwnUnit &&
      balance.every(({meaning}) => meaning.unit.qty === unit.qty) &&
      /[^\d\s.,]/.test(`${row.fields.pack}${row.fields.packSize}`),
    isPricedPerUnit:
      hasOwnUnit && !!priced?.vague && cost?.meaning.unit.qty === unit.qty,
    isUnitAssumed: !written.plain,
  };
}

export interface ParsedRow {
  entry: Entry;
  /** Missing where a problem blocks the row. */
  figures: RowFigures | undefined;
  problems: ImportProblem[];
}

export function parseRow(entry: Entry, layout: Layout): ParsedRow {
  const row = rowContext(entry, layout);
  const figures = figuresOf(row);
  return {
    entry,
    figures: isBlocked(row) ? undefined : figures,
    problems: row.problems,
  };
}
