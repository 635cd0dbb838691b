import {LIMITS} from '../../limits';
import {formatMoney, maxPrice} from '../../numbers/money';
import {formatUnitCost, toStored} from '../../numbers/quantity';
import {isBlank, quoted, textOf} from '../words/cells';
import {holdsOf} from '../words/containers';
import {DEAR, missesValue, totalOf, unitCostOf} from './figures';
import type {ParsedRow} from './parseRow';
import type {Reading, RowFigures} from './figures';
import type {Layout} from '../sheet/layout';
import {importedItem} from '../records';
import type {ImportedItem, ImportField, ImportProblem} from '../records';
import {isBlocked, rowContext} from './rowContext';
import type {RowContext} from './rowContext';

type Item = Required<ImportedItem>;

const FIELD_OF_ITEM: Record<string, ImportField> = {
  name: 'name',
  balance: 'balance',
  minLevel: 'minLevel',
  avgCost: 'cost',
  packs: 'pack',
};

function checkLimits(
  item: Item,
  {block, layout: {currency}}: RowContext,
): void {
  if (item.avgCost > maxPrice(currency)) {
    const most = LIMITS.priceMajor.toLocaleString('en');
    block('cost', `A cost can be at most ${most} ${currency}`);
  }
  for (const issue of importedItem.safeParse(item).error?.issues ?? [])
    block(FIELD_OF_ITEM[String(issue.path[0])] ?? 'name', issue.message);
}

/** What the owner should look at in a row that can be imported. */
function addWarnings(
  {balance, avgCost, unit}: Item,
  figures: RowFigures,
  reading: Reading,
  {warn, fields, layout}: RowContext,
): void {
  const {columns, currency, locale, source, system} = layout;
  const {cost, value, measures, isUnitAssumed, hasUnitCell} = figures;
  if (isUnitAssumed && holdsOf(measures.pack?.name) === 'bulk')
    warn('packSize', 'it has no unit, so the item is counted in pcs');
  else if (isUnitAssumed && columns.unit && !hasUnitCell)
    warn('unit', 'none is given, so it is counted in pcs');
  if (isBlank(fields.balance) && /[a-z]/i.test(textOf(fields.balance)))
    warn('balance', `${quoted(fields.balance)} is taken as 0`);
  if (balance < 0)
    warn('balance', 'it is below zero. Count it after the import');
  if (balance > 0 && !cost && !value && (columns.cost || columns.value))
    warn('cost', 'none is given, so this stock has no value');
  const isPerGram = unit !== 'pcs' && cost?.meaning.pack.qty === 1;
  if (source === 'own' && isPerGram && avgCost >= DEAR)
    warn(
      'cost',
      `this makes ${formatUnitCost(avgCost, unit, currency, locale, system)}`,
    );
  if (value && missesValue(figures, reading)) {
    const own = formatMoney(value.toNumber(), currency, locale);
    warn(
      'value',
      `the sheet has ${own}. Check what the balance counts and what the cost is for`,
    );
  }
}

/** Turns one row into a stock item, in g, ml or pcs and minor units. There is none where a problem blocks it. */
export function itemOf(
  {entry, figures, problems}: ParsedRow,
  layout: Layout,
  reading: Reading,
): {item?: Item; problems: ImportProblem[]} {
  const row = rowContext(entry, layout, [...problems]);
  if (figures) {
    const {plain, packs} = figures.measures;
    const item: Item = {
      name: row.name,
      unit: plain.unit,
      balance: totalOf(figures.balance, reading.countIn).toNumber() || 0,
      minLevel: totalOf(figures.minLevel, reading.countIn).toNumber() || 0,
      avgCost: unitCostOf(figures, reading).toDecimalPlaces(9).toNumber() || 0,
      packs: packs.map(({name, qty}) => ({
        name,
        qty: toStored(1, qty).toNumber(),
      })),
      archived: entry.archived,
    };
    checkLimits(item, row);
    addWarnings(item, figures, reading, row);
    if (!isBlocked(row)) return {item, problems: row.problems};
  }
  return {problems: row.problems.filter(({blocking}) => blocking)};
}
