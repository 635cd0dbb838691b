import {findTable, SHEET_LIMITS} from '@coffee/domain';
import type {FileChoices, OpenedFile} from '@coffee/domain';
import {tooManyRows, unreadable} from './grid';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

/** Reads an upload by what it holds, whatever its name. The readers load on first use. */
export async function openFile(
  bytes: Buffer,
  {worksheet, encoding}: FileChoices,
): Promise<OpenedFile> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE) {
    throw unreadable(
      'This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV without one.',
    );
  }
  const file =
    signature === ZIP
      ? await (await import('./workbook')).openWorkbook(bytes, worksheet)
      : (await import('./csvFile')).openCsv(bytes, encoding);
  const {rows} = findTable(file.cells);
  if (rows.length > SHEET_LIMITS.rows) throw tooManyRows();
  if (rows.length === 0) throw unreadable('This file has no rows of items.');
  return file;
}
