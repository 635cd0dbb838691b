import type Decimal from 'decimal.js';
import {LIMITS} from '../limits';
import {Exact} from '../numbers/fixed';
import {maxPrice} from '../numbers/money';
import type {Parsed} from '../numbers/parse';
import {isBlank, quoted, readPrice, readQuantity, textOf} from './cells';
import type {Amount} from './cells';
import type {Entry, Fields} from './entries';
import type {Layout} from './layout';
import {writtenPacks} from './packs';
import {importedItem} from './records';
import type {Cell, ImportedItem, ImportField, ImportProblem} from './records';
import {PIECES, unitNamed} from './units';
import type {SheetUnit} from './units';

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  unit: 'Unit',
  balance: 'Balance',
  minLevel: 'Minimum',
  cost: 'Cost',
  pack: 'Pack',
  packSize: 'Pack size',
};

const FIELD_OF_ITEM: Record<string, ImportField> = {
  name: 'name',
  balance: 'balance',
  minLevel: 'minLevel',
  avgCost: 'cost',
  packs: 'pack',
};

/** The unit that a row without one shows elsewhere: "2.5 kg", or a heading "Stock (kg)". */
function impliedUnit(fields: Fields, layout: Layout): SheetUnit | undefined {
  const sizes = writtenPacks(fields.pack, fields.packSize).map(p => p.size);
  for (const cell of [fields.balance, ...sizes]) {
    const parsed = readQuantity(cell, '.');
    if (parsed.ok && parsed.value.unit) return parsed.value.unit;
  }
  const {balance, packSize, cost} = layout.headingUnits;
  return balance ?? packSize ?? cost;
}

export interface Reading {
  /** Missing where a problem blocks the row. */
  item?: Required<ImportedItem>;
  problems: ImportProblem[];
  /** Nothing gave a unit, so it counts in pieces. */
  unitAssumed: boolean;
}

/** Turns one row into a stock item, in g, ml or pcs and minor units. */
export function readItem(
  {row, fields, archived}: Entry,
  layout: Layout,
): Reading {
  const {currency, decimal, headingUnits} = layout;
  const written = textOf(fields.name);
  const name =
    layout.source === 'export' ? written : written.replace(/\s+/g, ' ');
  const problems: ImportProblem[] = [];
  const report = (field: ImportField, text: string, blocking = true): void => {
    const message = `${FIELD_LABELS[field]}: ${text}`;
    problems.push({row, name, field, message, blocking});
  };

  const hasUnit = !isBlank(fields.unit);
  const named = hasUnit
    ? unitNamed(textOf(fields.unit))
    : impliedUnit(fields, layout);
  if (hasUnit && !named) {
    report(
      'unit',
      `${quoted(fields.unit)} cannot be converted. Use pcs, g, kg, lb, ml, cl or L`,
    );
    return {problems, unitAssumed: false};
  }
  const rowUnit = named ?? PIECES;

  /** A cell's number, and how many g, ml or pcs one of what it counts is. */
  function measure(
    field: ImportField,
    parsed: Parsed<Amount>,
    packQty?: number,
  ): {value: Decimal; size: number} | undefined {
    if (!parsed.ok) return void report(field, parsed.message);
    const {value, unit = headingUnits[field]} = parsed.value;
    if (unit && unit.unit !== rowUnit.unit) {
      const text = `this is in ${unit.name}, but the item is in ${rowUnit.name}`;
      return void report(field, text);
    }
    return {value, size: unit?.size ?? packQty ?? rowUnit.size};
  }

  function quantity(field: ImportField, cell: Cell, packQty?: number): number {
    if (isBlank(cell)) return 0;
    const read = measure(field, readQuantity(cell, decimal), packQty);
    if (!read) return 0;
    const qty = read.value.times(read.size);
    // A pound is no whole number of milligrams.
    const exact = Number.isInteger(read.size) ? qty : qty.toDecimalPlaces(3);
    return exact.toNumber() || 0;
  }

  const packs = writtenPacks(fields.pack, fields.packSize).flatMap(pack => {
    const known = problems.length;
    const field = isBlank(fields.packSize) ? 'pack' : 'packSize';
    const qty = quantity(field, pack.size);
    if (isBlank(pack.size))
      report(field, `${quoted(pack.name)} has no size, and is left out`, false);
    return problems.length > known || qty === 0 ? [] : {name: pack.name, qty};
  });
  const packQty = packs[0]?.qty;
  const counted = layout.countIn === 'pack' ? packQty : undefined;
  const balance = quantity('balance', fields.balance, counted);
  const minLevel = quantity('minLevel', fields.minLevel, counted);

  const perPack = layout.costPer === 'pack';
  const price = isBlank(fields.cost)
    ? undefined
    : measure(
        'cost',
        readPrice(fields.cost, currency, decimal),
        perPack ? packQty : undefined,
      );
  const avgCost =
    new Exact(price?.value ?? 0)
      .div(price?.size ?? 1)
      .toDecimalPlaces(9)
      .toNumber() || 0;
  if (avgCost > maxPrice(currency)) {
    const most = LIMITS.priceMajor.toLocaleString('en');
    report('cost', `A cost can be at most ${most} ${currency}`);
  }

  const {unit} = rowUnit;
  const item = {name, unit, balance, minLevel, avgCost, packs, archived};
  for (const issue of importedItem.safeParse(item).error?.issues ?? []) {
    const field = FIELD_OF_ITEM[String(issue.path[0])] ?? 'name';
    if (!problems.some(known => known.field === field && known.blocking))
      report(field, issue.message);
  }
  if (problems.some(({blocking}) => blocking))
    return {problems, unitAssumed: false};

  if (!packQty && (layout.countIn === 'pack' || (price && perPack)))
    report('packSize', `none is given, so a pack is 1 ${rowUnit.name}`, false);
  if (!named && layout.columns.unit)
    report('unit', 'none is given, so it is counted in pcs', false);
  if (isBlank(fields.balance) && /[a-z]/i.test(textOf(fields.balance)))
    report('balance', `${quoted(fields.balance)} is taken as 0`, false);
  if (balance > 0 && !price && layout.columns.cost)
    report('cost', 'none is given, so this stock has no value', false);
  if (balance < 0)
    report('balance', 'it is below zero. Count it after the import', false);
  return {item, problems, unitAssumed: !named};
}
