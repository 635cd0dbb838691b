import {bulkMeasure} from '../../numbers/quantity';
import {readCost, readCounts, readMoney, readPricedPer} from '../words/amounts';
import type {Amount} from '../words/amounts';
import type {Entry} from '../sheet/entries';
import {DEAR} from './figures';
import type {Figure, RowFigures} from './figures';
import type {Layout} from '../sheet/layout';
import {meaningOf} from './meaning';
import type {Meaning} from './meaning';
import {rowMeasures} from './measures';
import type {RowMeasures} from './measures';
import type {ImportField, ImportProblem} from '../records';
import {isBlocked, rowContext} from './rowContext';
import type {RowContext} from './rowContext';
import {writtenUnit} from './rowUnit';
import type {WrittenUnit} from './rowUnit';
import type {Size} from '../words/sizes';

/** In "Size: 250, Unit: g", the unit belongs to the size. */
function isUnitOfSize({layout}: RowContext, {packs}: WrittenUnit): boolean {
  const {unit, packSize} = layout.columns;
  return (
    packSize > 0 && unit === packSize + 1 && packs.some(pack => !pack.unit)
  );
}

/** 28.00 beside grams is more likely the price of a kilogram than of a gram. */
function perBulk(
  {value, meaning}: Figure,
  {plain, unit, pack}: RowMeasures,
  hasOwnUnit: boolean,
  {layout: {columns, source}}: RowContext,
): Meaning | undefined {
  const isPerGram = plain.unit !== 'pcs' && meaning.unit.qty === 1;
  if (source !== 'own' || !isPerGram || value.lt(DEAR)) return undefined;
  const bulk = bulkMeasure(plain.unit);
  if (pack) return hasOwnUnit ? undefined : {unit: bulk, pack};
  return columns.pack || columns.packSize ? undefined : {unit, pack: bulk};
}

function figuresOf(row: RowContext): RowFigures | undefined {
  const {
    headingSizes,
    layout: {currency},
  } = row;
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
  const {unit, inner, packs} = measures;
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
  if (cost && mentions.priced.length === 0)
    cost.meaning = perBulk(cost, measures, hasOwnUnit, row) ?? cost.meaning;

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
    hasUnitCost:
      hasOwnUnit && !!priced?.vague && cost?.meaning.unit.qty === unit.qty,
    isUnitAssumed: !written.plain,
  };
}

export interface ParsedRow extends Pick<RowContext, 'waitsFor'> {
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
    waitsFor: row.waitsFor,
  };
}
