import {setImmediate as nextTurn} from 'node:timers/promises';
import {findTable, HEADER_SEARCH, SHEET_LIMITS} from '@coffee/domain';
import type {Cell, OpenedFile, SheetRow} from '@coffee/domain';
import {Unzip, UnzipInflate, zipSync} from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import {invalid, Refusal} from '../../errors';
import {keepRow, likeliest, unreadable} from './grid';

/** Deflate packs about a thousand to one at most, so a step unpacks to 8 MB or less. */
const STEP = 8 * 1024;
/** The reader fills the whole rectangle up to a sheet's last cell. */
const MOST_CELLS = 4_000_000;
const MOST_PARTS = 2000;
const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s([^<>]*)>/g;

const tooLarge = (): Refusal =>
  new Refusal(
    'too_large',
    'This workbook is too large once unpacked. Copy the stock list into a new one, or save it as CSV.',
  );

/** The XML parts, counted as they unpack, since the sizes that a zip declares may be wrong. */
async function unpack(bytes: Buffer): Promise<Record<string, Buffer>> {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  let failure: Error | null = null;
  const zip = new Unzip(file => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      failure ??= error;
      size += chunk?.length ?? 0;
      chunks.push(chunk);
    };
    file.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP) {
    zip.push(bytes.subarray(at, at + STEP), at + STEP >= bytes.length);
    if (failure) throw failure;
    if (size > SHEET_LIMITS.unpackedBytes || parts.size > MOST_PARTS)
      throw tooLarge();
    await nextTurn();
  }
  return Object.fromEntries(
    [...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]),
  );
}

/** How many rows and cells the reader would make for one part. */
function extentOf(xml: string): number {
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [, tag, attributes = ''] of xml.matchAll(ROW_OR_CELL)) {
    const address = /(?:^|\s)r\s*=\s*["']([^"']*)/.exec(attributes)?.[1] ?? '1';
    const [, letters, row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (letters === undefined) return Infinity;
    lastRow = Math.max(lastRow, Number(row));
    if (tag === 'row' || attributes.endsWith('/')) continue;
    let column = 0;
    for (const letter of letters)
      column = column * 26 + parseInt(letter, 36) - 9;
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  return lastRow + rows * columns;
}

function toCell(value: unknown): Cell {
  // Excel shows 15 digits; beyond them lies the noise of its arithmetic.
  if (typeof value === 'number' && Number.isFinite(value))
    return Number(value.toPrecision(15));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return String(value ?? '');
}

function toSheet(data: readonly unknown[][]): SheetRow[] {
  const sheet: SheetRow[] = [];
  data.forEach((cells, i) => keepRow(sheet, i + 1, cells.map(toCell)));
  return sheet;
}

function likenessOf({data}: {data: unknown[][]}): number {
  const top = data.slice(0, HEADER_SEARCH).map((cells, row) => ({
    row,
    cells: cells.slice(0, SHEET_LIMITS.columns).map(toCell),
  }));
  return findTable(top).likeness;
}

async function readSheets(
  bytes: Buffer,
): Promise<{sheet: string; data: unknown[][]}[]> {
  try {
    const parts = await unpack(bytes);
    let extent = 0;
    for (const [name, part] of Object.entries(parts)) {
      const xml = part.toString('latin1');
      extent += extentOf(xml);
      // The reader takes #DIV/0! for an empty cell, which would import as 0. As text it is reported.
      if (xml.includes(' t="e"')) {
        const asText = xml.replace(ROW_OR_CELL, tag =>
          tag.replace(' t="e"', ' t="str"'),
        );
        parts[name] = Buffer.from(asText, 'latin1');
      }
    }
    if (extent > MOST_CELLS) throw tooLarge();
    // The reader gets the parts that were checked, and nothing else.
    return await readWorkbook(zipSync(parts, {level: 0}).buffer as ArrayBuffer);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      'This is not a readable .xlsx workbook. Open it and save it as .xlsx or CSV.',
    );
  }
}

export async function openWorkbook(
  bytes: Buffer,
  worksheet?: string,
): Promise<OpenedFile> {
  const sheets = (await readSheets(bytes)).filter(({data}) => data.length > 0);
  const chosen = worksheet
    ? sheets.find(({sheet}) => sheet === worksheet)
    : likeliest(sheets, likenessOf);
  if (worksheet && !chosen)
    throw invalid('worksheet', 'The workbook has no such sheet');
  return {
    cells: toSheet(chosen?.data ?? []),
    encoding: null,
    worksheet: chosen?.sheet ?? null,
    worksheets: sheets.map(({sheet}) => sheet),
  };
}
