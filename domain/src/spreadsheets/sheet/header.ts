import {isNumeric, textOf} from '../words/cells';
import {guessColumns} from './columns';
import {headingKey} from '../words/headings';
import type {SheetRow} from '../records';

/** How many filled rows may stand above the header. */
export const HEADER_SEARCH = 30;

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
