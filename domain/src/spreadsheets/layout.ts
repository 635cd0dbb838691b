import {formatMoney, isCurrency} from '../numbers/money';
import type {DecimalSeparator} from '../numbers/parse';
import {decimalMarkIn} from './cells';
import {guessColumns, headingKey} from './header';
import type {Table} from './header';
import type {Basis, Columns, ImportChoices, ImportField} from './records';
import {unitNamed} from './units';
import type {SheetUnit} from './units';

/** The headings of the stock export, which the import knows again. */
export const STOCK_HEADINGS = [
  'Name',
  'Unit',
  'Balance',
  'Minimum',
  'Unit cost',
  'Value',
  'Packs',
  'Archived',
  'Item ID',
] as const;

export type Source = 'loyverse' | 'square' | 'export' | 'own';

/** How a sheet is to be read. Columns count from 1, and 0 is none. */
export interface Layout {
  source: Source;
  currency: string;
  keys: string[];
  columns: Columns;
  decimal: DecimalSeparator | undefined;
  costPer: Basis;
  countIn: Basis;
  /** The units that headings such as "Cost per kg" name. */
  headingUnits: Partial<Record<ImportField, SheetUnit>>;
  notes: string[];
}

const LOCATION = /^(?:in stock|current quantity)\b ?/;
const PACK_WORD = /\b(?:packs?|cases?|box|boxes)\b/;

function sourceOf(keys: string[]): Source {
  if (keys.includes('variation name')) return 'square';
  if (keys.includes('track stock') || keys.includes('handle'))
    return 'loyverse';
  return STOCK_HEADINGS.every(heading => keys.includes(headingKey(heading)))
    ? 'export'
    : 'own';
}

/** A till's export has no unit or pack, its price is no cost, and each location has its own columns. */
function tillColumns(
  keys: string[],
  shopName: string,
  choices: ImportChoices,
): Partial<Columns> {
  const find = (...names: string[]): number =>
    keys.findIndex(key => names.includes(key.trim())) + 1;
  const here = headingKey(shopName);
  const balance =
    choices.balance ??
    (find(`in stock ${here}`, `current quantity ${here}`) ||
      keys.findIndex(key => LOCATION.test(key)) + 1);
  const place = keys[balance - 1]?.replace(LOCATION, '') ?? '';
  return {
    name: find('name', 'item name'),
    balance,
    minLevel: find(
      ...['low stock', 'stock alert count'].map(key =>
        `${key} ${place}`.trim(),
      ),
    ),
    cost: find('cost', 'default unit cost'),
    unit: find('unit'),
    pack: 0,
    packSize: 0,
  };
}

function unitInHeading(key: string): SheetUnit | undefined {
  const unit = unitNamed(key.split(' ').at(-1) ?? '');
  return unit?.unit === 'pcs' ? undefined : unit;
}

/** A code in the heading, or a sign anywhere in the column, that is not the shop's. */
function foreignCurrency(
  heading: string,
  costs: string,
  currency: string,
): string | undefined {
  const code = /\(([A-Z]{3})\)/.exec(heading)?.[1];
  if (code && isCurrency(code) && code !== currency) return code;
  const own = formatMoney(0, currency, 'en');
  // Many currencies that English writes by code are written with $ at home.
  const signs = own.includes(currency) ? ['€', '£'] : ['€', '£', '$', '¥'];
  return signs.find(
    sign => !own.includes(sign) && (heading + costs).includes(sign),
  );
}

export function layoutOf(
  {headings, rows}: Table,
  shop: {name: string; currency: string},
  choices: ImportChoices,
): Layout {
  const keys = headings.map(headingKey);
  const source = sourceOf(keys);
  const isTill = source === 'loyverse' || source === 'square';
  const columns = guessColumns(keys, {
    ...(isTill && tillColumns(keys, shop.name, choices)),
    ...(keys.length === 0 && {name: 1}),
    ...choices,
  });
  const keyOf = (field: ImportField): string =>
    isTill ? '' : (keys[columns[field] - 1] ?? '');

  const numeric = ['balance', 'minLevel', 'cost', 'packSize'] as const;
  const numbers = rows.flatMap(({cells}) =>
    numeric.map(field => cells[columns[field] - 1] ?? ''),
  );
  // The programs that we know write a point, unless a spreadsheet has saved their file again.
  const isAsWritten =
    source !== 'own' && !numbers.some(cell => String(cell).includes(','));

  const hasPacks = columns.pack > 0 || columns.packSize > 0;
  const costUnit = unitInHeading(keyOf('cost'));
  let statedCostPer: Basis | undefined;
  if (PACK_WORD.test(keyOf('cost'))) statedCostPer = 'pack';
  else if (!hasPacks || costUnit || /\bunit\b/.test(keyOf('cost')))
    statedCostPer = 'unit';
  // A list of packs and prices with no balances is a supplier's price list.
  const costPer =
    choices.costPer ?? statedCostPer ?? (columns.balance ? 'unit' : 'pack');

  const notes: string[] = [];
  if (columns.cost && !choices.costPer && !statedCostPer) {
    notes.push(
      `The sheet does not say whether a cost is for one unit or one pack. It is read per ${costPer}.`,
    );
  }
  if (!columns.cost)
    notes.push('There is no cost column, so this stock starts with no value.');
  if (isTill && keys.filter(key => LOCATION.test(key)).length > 1) {
    notes.push(
      `The file covers several locations. Balances come from “${headings[columns.balance - 1] ?? 'none'}”.`,
    );
  }
  const foreign = foreignCurrency(
    headings[columns.cost - 1] ?? '',
    rows.map(({cells}) => cells[columns.cost - 1]).join(),
    shop.currency,
  );
  if (foreign) {
    notes.push(
      `Costs are marked ${foreign}, and are read as ${shop.currency} without conversion.`,
    );
  }

  return {
    source,
    currency: shop.currency,
    keys,
    columns,
    decimal: choices.decimal ?? (isAsWritten ? '.' : decimalMarkIn(numbers)),
    costPer,
    countIn:
      choices.countIn ??
      (hasPacks && PACK_WORD.test(keyOf('balance')) ? 'pack' : 'unit'),
    headingUnits: Object.fromEntries(
      numeric.map(field => [field, unitInHeading(keyOf(field))]),
    ),
    notes,
  };
}
