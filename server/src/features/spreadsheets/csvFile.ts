import {isUtf8} from 'node:buffer';
import {findTable, HEADER_SEARCH, SHEET_LIMITS} from '@coffee/domain';
import type {OpenedFile, SheetRow} from '@coffee/domain';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {invalid} from '../../errors';
import {keepRow, likeliest, unreadable} from './grid';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE = 64 * 1024;

/** Papa's own guess goes by row lengths, and takes decimal commas under a title for columns. */
const delimiterOf = (text: string): string | undefined =>
  likeliest(DELIMITERS, delimiter => {
    const {data} = Papa.parse<string[]>(text.slice(0, SAMPLE), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    const top = data.slice(0, HEADER_SEARCH).map((cells, row) => ({
      row,
      cells: cells.slice(0, SHEET_LIMITS.columns),
    }));
    return findTable(top).likeness;
  });

export function openCsv(bytes: Buffer, chosenEncoding?: string): OpenedFile {
  const encoding: string =
    chosenEncoding ??
    ((!isUtf8(bytes) && chardet.detect(bytes.subarray(0, SAMPLE))) || 'UTF-8');
  if (!iconv.encodingExists(encoding))
    throw invalid('encoding', 'Use a name such as UTF-8 or windows-1252');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw unreadable(
      'This is not a CSV or .xlsx file: it holds NUL characters. Save it as one.',
    );
  }
  if (/^\s*(?:%PDF|<[?!a-z]|\{)/i.test(text))
    throw unreadable('This is not a CSV or .xlsx file. Save it as one.');

  const cells: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    newline: '\n',
    fastMode: false,
    step: ({data, errors}) => {
      row++;
      if (errors.length > 0) {
        throw unreadable(
          `Row ${row} has a quotation mark that does not close its cell. Remove it, or double it.`,
        );
      }
      keepRow(cells, row, data);
    },
  });
  return {cells, encoding, worksheet: null, worksheets: []};
}
