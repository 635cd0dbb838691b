import {formatMoney, isCurrency} from '../../numbers/money';
import type {MeasureSystem} from '../../numbers/measures';
import type {DecimalSeparator} from '../../numbers/parse';
import {decimalMarkIn} from '../words/cells';
import {guessColumns} from './columns';
import {contentsOf, isProduct} from './contents';
import type {Content} from './contents';
import type {Table} from './header';
import {
  dutchBoxes,
  headingKey,
  isDutch,
  sizeInHeading,
} from '../words/headings';
import {IMPORT_FIELDS} from '../records';
import type {Columns, ImportChoices, ImportField} from '../records';
import type {Size} from '../words/sizes';
import {LOCATION, loyverseKeys, tillColumns} from './tills';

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
export interface Layout extends Pick<ImportChoices, 'ounces' | 'gallons'> {
  source: Source;
  currency: string;
  locale: string | undefined;
  system: MeasureSystem;
  /** One for each column, and blank where it has none. */
  headings: string[];
  /** Empty for a sheet without a header. */
  keys: string[];
  contents: Content[];
  columns: Columns;
  decimal: DecimalSeparator | undefined;
  /** What headings such as "Cost per kg" or "Bags in stock" say that their numbers count. */
  headingSizes: Partial<Record<ImportField, Size>>;
  notes: string[];
}

export const columnName = (
  {headings}: Pick<Layout, 'headings'>,
  column: number,
): string => headings[column - 1] || `Column ${column}`;

function sourceOf(headings: string[]): Pick<Layout, 'source' | 'keys'> {
  const keys = headings.map(headingKey);
  if (keys.includes('variation name')) return {source: 'square', keys};
  const english = loyverseKeys(headings);
  if (english) return {source: 'loyverse', keys: english};
  const isOurs = STOCK_HEADINGS.every(one => keys.includes(headingKey(one)));
  if (isOurs) return {source: 'export', keys};
  return {source: 'own', keys: isDutch(keys) ? keys.map(dutchBoxes) : keys};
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
  shop: {
    name: string;
    currency: string;
    locale?: string;
    measures?: MeasureSystem;
  },
  choices: ImportChoices,
): Layout {
  const {source, keys} = sourceOf(headings);
  const isTill = source === 'loyverse' || source === 'square';
  const width = rows.reduce(
    (most, {cells}) => Math.max(most, cells.length),
    headings.length,
  );
  const contents = contentsOf(rows, width);
  const given: Partial<Columns> = {
    ...(isTill && tillColumns(keys, shop.name, choices)),
    ...(source !== 'own' && {value: 0}),
    ...(keys.length === 0 && {name: 1}),
    ...choices,
  };
  let columns = guessColumns(keys, given, contents);
  if (!columns.value && given.value === undefined && given.cost === undefined) {
    // In "Qty, Price, Cost", the cost is the row's total.
    const other = guessColumns(keys, {...given, value: columns.cost}, contents);
    if (isProduct(rows, [other.value, other.balance, other.cost]))
      columns = other;
  }

  const numeric = IMPORT_FIELDS.filter(one => one !== 'name' && columns[one]);
  const numbers = rows.flatMap(({cells}) =>
    numeric.map(field => cells[columns[field] - 1] ?? ''),
  );
  // The programs that we know write a point, unless a spreadsheet has saved their file again.
  const isAsWritten =
    source !== 'own' && !numbers.some(cell => /\d,\d/.test(String(cell)));

  const notes: string[] = [];
  if (!columns.cost && !columns.value)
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

  const isInUs = shop.measures === 'us' || shop.currency === 'USD';
  return {
    source,
    currency: shop.currency,
    locale: shop.locale,
    system: shop.measures ?? 'metric',
    ounces: choices.ounces,
    gallons: choices.gallons ?? (isInUs ? 'us' : undefined),
    headings: contents.map((_, i) => headings[i] ?? ''),
    keys,
    contents,
    columns,
    decimal: choices.decimal ?? (isAsWritten ? '.' : decimalMarkIn(numbers)),
    headingSizes: Object.fromEntries(
      (isTill ? [] : numeric).map(field => [
        field,
        sizeInHeading(keys[columns[field] - 1] ?? ''),
      ]),
    ),
    notes,
  };
}
