import {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {
  currencyDigits,
  formatLocal,
  fromMilli,
  MINUTE,
  moneyText,
  toInputText,
  toMajor,
} from '@coffee/domain';
import type {DecimalSeparator, ExportName, QueryOf} from '@coffee/domain';
import {stringify} from 'csv-stringify/sync';
import type {Options} from 'csv-stringify/sync';
import type {ShopRow} from '../../../db/tables';
import type {ShopScope} from '../../../scope/shop';
import {deliveriesTable} from './deliveries';
import {feedbackTable} from './feedback';
import {transactionsTable} from './money';
import {movementsTable} from './movements';
import {stockTable} from './stock';
import type {ExportRequest, ExportTable, Kind} from './table';

/** Runs one read of the shop. */
export type View = <T>(work: (scope: ShopScope) => Promise<T>) => Promise<T>;

export const TABLES: Record<
  ExportName,
  (request: ExportRequest) => ExportTable
> = {
  transactions: transactionsTable,
  stock: stockTable,
  movements: movementsTable,
  deliveries: deliveriesTable,
  feedback: feedbackTable,
};

const PAGE_ROWS = 250;
const QUARTER = 15 * MINUTE;

/** "09:30" on the shop's clock. Zones differ by whole quarter hours, so one look-up serves a quarter. */
function clockOf(zone: string): (at: number) => string {
  let start = NaN;
  let shown = '';
  return at => {
    const into = at % QUARTER;
    if (start !== at - into) {
      start = at - into;
      shown = formatLocal(start, zone, 'HH:mm');
    }
    const minute = Number(shown.slice(3)) + Math.floor(into / MINUTE);
    return shown.slice(0, 3) + String(minute).padStart(2, '0');
  };
}

/** Text that a spreadsheet would run as a formula is escaped. Numbers are not, so −12.50 stays one. */
function csvOptions(
  {currency, timeZone}: ShopRow,
  kinds: Kind[],
  decimal: DecimalSeparator,
): Options {
  const clock = clockOf(timeZone);
  const digits = currencyDigits(currency);
  return {
    delimiter: decimal === ',' ? ';' : ',',
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    // Some programs split at any of these, which would start a cell in mid-text.
    quoted_match: decimal === ',' ? /\t|,(?!\d+$)/ : /[\t;]/,
    escape_formulas: true,
    cast: {
      number(value, {index}) {
        const kind = kinds[index];
        if (kind === 'money') return moneyText(value, currency, decimal);
        if (kind === 'time') return clock(value);
        const plain = kind === 'quantity' ? fromMilli(value) : value;
        return String(plain).replace('.', decimal);
      },
      bigint(nano) {
        const rate = toMajor(`${nano}e-9`, currency);
        return toInputText(rate, decimal, Math.max(digits, rate.dp()));
      },
    },
  };
}

/**
 * Each page is read in its own short transaction, and only once the client has taken
 * the last, so neither a long period nor a slow download holds up anyone else.
 */
export async function* csvChunks(
  {columns, page}: ExportTable,
  shop: ShopRow,
  decimal: DecimalSeparator,
  view: View,
): AsyncGenerator<string> {
  const options = csvOptions(shop, Object.values(columns), decimal);
  // Without the byte-order mark, Excel does not read the file as UTF-8.
  yield stringify([Object.keys(columns)], {...options, bom: true});
  let cursor: string | undefined;
  do {
    await nextTurn();
    const paging = {limit: PAGE_ROWS, cursor};
    const {items, nextCursor} = await view(scope => page(scope, paging));
    yield stringify(items, options);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export function streamCsv(
  name: ExportName,
  shop: ShopRow,
  {from = '2000-01-01', to = '2099-12-31', decimal = '.'}: QueryOf<'exportCsv'>,
  view: View,
): Readable {
  const table = TABLES[name]({from, to, decimal, photo: photoUrl => photoUrl});
  return Readable.from(csvChunks(table, shop, decimal, view), {
    objectMode: false,
  });
}
