import {searchKey} from '../text';
import {isNumeric, textOf} from './cells';
import {IMPORT_FIELDS} from './records';
import type {Cell, Columns, ImportField, SheetRow} from './records';

/** How many filled rows may stand above the header. */
export const HEADER_SEARCH = 30;

/** A heading in lower case, without accents or punctuation. */
export const headingKey = (heading: Cell): string =>
  searchKey(
    textOf(heading)
      .slice(0, 200)
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[_\-.:#*/()[\]]/g, ' '),
  );

/**
 * For each field, its surest heading first. A heading serves one field, and the
 * fields claim theirs in this order: "Unit cost" is a cost, and "Min stock" a minimum.
 */
const HEADINGS: [ImportField, RegExp[]][] = [
  [
    'minLevel',
    [
      /^(low stock|stock alert count)\b/,
      /\b(min|minimum|minimo|mindestbestand|par|reorder (level|point|at)|threshold)\b/,
    ],
  ],
  [
    'cost',
    [
      /^(default unit |unit |avg |average )?cost\b(?! (total|value))/,
      /^(?!.*\b(total|value)\b).*\b(cost|costo|coste|cout|kosten|einkaufspreis|(purchase|buy|buying) price)\b/,
      /^(?!.*\b(total|sale|sales|sell|selling|retail|menu)\b).*\b(price|preis|prix|precio|prezzo)\b/,
    ],
  ],
  [
    'packSize',
    [/\b(pack|package|case) (size|qty|quantity)\b|\bper (pack|case|box)\b/],
  ],
  ['pack', [/^(packs?|pack name|packaging|gebinde)$/]],
  [
    'balance',
    [
      /^(in stock|current quantity)\b|\bbalance\b/,
      /^(?!.*\b(value|item|id|code|name|new|order|reorder|track|max|date)\b).*\b(stock|qty|quantity|on hand|count|counted|bestand|menge|quantite|cantidad|quantita)\b/,
      /^(amount|opening|inventory)\b(?! (id|value))/,
    ],
  ],
  [
    'unit',
    [
      /^(units?|uom|einheit|unite|unidad|unita)$/,
      /\b(units?|meas|measure|measurement)\b/,
    ],
  ],
  [
    'name',
    [
      /^((stock |item |product |ingredient )?name|(stock )?items?|products?|ingredients?)$/,
      /^(artikel|produkt|bezeichnung|zutat|nom|article|produit|nombre|producto|articulo|nome|prodotto)$/,
      /^(?!.*\b(supplier|vendor|category|option|variation)\b).*\b(name|description)\b/,
    ],
  ],
  ['packSize', [/\b(weight|volume|size|contents?)$/]],
];

/** Finds the column of each field that is not among those `given`. */
export function guessColumns(
  keys: readonly string[],
  given: Partial<Columns> = {},
): Columns {
  const columns = Object.fromEntries(
    IMPORT_FIELDS.map(field => [field, given[field] ?? 0]),
  ) as Columns;
  for (const [field, patterns] of HEADINGS) {
    for (const pattern of patterns) {
      if (columns[field] || given[field] !== undefined) break;
      const taken = Object.values(columns);
      columns[field] =
        keys.findIndex(
          (key, i) => !taken.includes(i + 1) && pattern.test(key),
        ) + 1;
    }
  }
  return columns;
}

export interface Table {
  /** Empty for a sheet without a header. */
  headings: string[];
  rows: SheetRow[];
  /** How much the top of the sheet looks like a stock list. */
  likeness: number;
}

const widthOf = ({cells}: SheetRow): number =>
  cells.filter(cell => cell !== '').length;

function knownHeadings({cells}: SheetRow): number {
  if (cells.some(isNumeric)) return 0;
  return Object.values(guessColumns(cells.map(headingKey))).filter(Boolean)
    .length;
}

/** The header is the row with most known headings, or else the first wide row if it holds no number. */
export function findTable(sheet: readonly SheetRow[]): Table {
  const top = sheet.slice(0, HEADER_SEARCH);
  const known = top.map(knownHeadings);
  const best = Math.max(0, ...known);
  const widest = Math.max(0, ...top.map(widthOf));
  const at =
    best > 1
      ? known.indexOf(best)
      : top.findIndex(row => widthOf(row) > widest / 2);
  const first = top[at];
  if (!first) return {headings: [], rows: [], likeness: 0};
  const isHeader = !first.cells.some(isNumeric) && (widest > 1 || best > 0);
  return {
    headings: isHeader ? first.cells.map(textOf) : [],
    rows: sheet.slice(isHeader ? at + 1 : at),
    likeness: (best > 1 ? best : 0) + 1 - 1 / widthOf(first),
  };
}
