import {HEADER_SEARCH, SHEET_LIMITS} from '@coffee/domain';
import type {Cell, SheetRow} from '@coffee/domain';
import {Refusal} from '../../errors';

export const unreadable = (message: string): Refusal =>
  new Refusal('invalid', message, {fields: {file: message}});

export const tooManyRows = (): Refusal =>
  new Refusal(
    'too_large',
    `The sheet has more than ${SHEET_LIMITS.rows.toLocaleString('en')} rows. Split it into smaller files.`,
  );

const isFilled = (cell: Cell): boolean => String(cell).trim() !== '';

/** Adds a row that holds anything, and refuses a sheet as soon as it passes a limit. */
export function keepRow(sheet: SheetRow[], row: number, cells: Cell[]): void {
  const width = cells.findLastIndex(isFilled) + 1;
  if (width === 0) return;
  if (width > SHEET_LIMITS.columns) {
    throw new Refusal(
      'too_large',
      `Row ${row} has more than ${SHEET_LIMITS.columns} columns.`,
    );
  }
  if (sheet.length >= SHEET_LIMITS.rows + HEADER_SEARCH) throw tooManyRows();
  sheet.push({row, cells: cells.slice(0, width)});
}

/** The first of the candidates that looks most like a stock list. */
export function likeliest<T>(
  candidates: readonly T[],
  likenessOf: (candidate: T) => number,
): T | undefined {
  const scores = candidates.map(likenessOf);
  return candidates[scores.indexOf(Math.max(...scores))];
}
