import {
  instantsOf,
  MOVES,
  packsText,
  reasonOf,
  roundNano,
} from '@coffee/domain';
import type {
  LedgerEntry,
  Measure,
  Nano,
  Period,
  STOCK_HEADINGS,
} from '@coffee/domain';
import {mapPage, pageRows} from '../../../db/paging';
import type {StockItemRow} from '../../../db/tables';
import {findRows} from '../../../scope/records';
import {daysFrom} from '../../../books/ledger/days';
import {holdingBefore} from '../../../books/ledger/entries';
import {historyPage} from '../../../books/ledger/history';
import {yesOrNo} from './table';
import type {ExportRequest, ExportTable, Kind, Value} from './table';

const STOCK_COLUMNS: Record<(typeof STOCK_HEADINGS)[number], Kind> = {
  Name: 'text',
  Unit: 'text',
  Balance: 'quantity',
  Minimum: 'quantity',
  'Unit cost': 'rate',
  Value: 'money',
  Packs: 'text',
  Archived: 'text',
  'Item ID': 'text',
};

/** Every item as it stood at the end of the period. */
export const stockTable = ({to, decimal}: ExportRequest): ExportTable => ({
  columns: STOCK_COLUMNS,
  async page(scope, paging) {
    const {db, shop} = scope;
    const {items: stock, nextCursor} = await pageRows(
      db.selectFrom('stockItems').selectAll().where('shop', '=', shop.key),
      paging,
      {by: {sortKey: 'text', id: 'text'}, direction: 'asc'},
    );
    if (stock.length === 0) return {items: [], nextCursor};
    const ids = stock.map(item => item.id);
    const closing = new Map(
      (await daysFrom(scope, ids, to, to)).map(day => [day.itemId, day]),
    );
    const {end} = instantsOf({from: to, to}, shop.timeZone);
    const items: Value[][] = [];
    for (const item of stock) {
      const {balance = 0, value = '0'} = closing.get(item.id) ?? {};
      const {avgCost} = await holdingBefore(scope, item, {at: end, seq: 0});
      items.push([
        item.name,
        item.unit,
        balance,
        item.minLevel,
        avgCost,
        roundNano(BigInt(value)),
        packsText(JSON.parse(item.packs) as Measure[], decimal),
        yesOrNo(item.archived),
        item.id,
      ]);
    }
    return {items, nextCursor};
  },
});

/**
 * Rounds movements so that they add up to the stock report, which rounds once for each item
 * and column: what one rounding leaves over goes into the next of its kind.
 */
function carryingRound(): (row: LedgerEntry) => number {
  const sums = new Map<string, Nano>();
  return row => {
    const {value} = row;
    if (row.state !== 'live') return roundNano(value);
    const key = row.itemId + MOVES[row.type].column;
    const before = sums.get(key) ?? 0n;
    sums.set(key, before + value);
    return roundNano(before + value) - roundNano(before);
  };
}

export function movementsTable({from, to}: Period): ExportTable {
  const stock = new Map<string, StockItemRow>();
  const valueOf = carryingRound();
  return {
    columns: {
      Date: 'text',
      Time: 'time',
      Item: 'text',
      Kind: 'text',
      Reason: 'text',
      Quantity: 'quantity',
      Unit: 'text',
      Value: 'money',
      Currency: 'text',
      'Balance after': 'quantity',
      Status: 'text',
      Note: 'text',
      Reference: 'text',
    },
    async page(scope, paging) {
      const page = await historyPage(scope, {from, to, ...paging}, 'asc');
      const unseen = page.items
        .map(row => row.itemId)
        .filter(id => !stock.has(id));
      for (const [id, item] of await findRows(scope, 'stockItems', unseen))
        stock.set(id, item);
      return mapPage(page, row => [
        row.date,
        row.at,
        stock.get(row.itemId)?.name ?? null,
        MOVES[row.type].kind,
        reasonOf(row),
        row.qty,
        stock.get(row.itemId)?.unit ?? null,
        valueOf(row),
        scope.shop.currency,
        row.state === 'live' ? row.balance : null,
        row.state === 'live' ? null : row.state,
        row.note ?? null,
        MOVES[row.type].kind === 'manual' ? null : row.refId,
      ]);
    },
  };
}
