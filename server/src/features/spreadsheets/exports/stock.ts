import {DAY, flowOf, instantsOf, packsText, roundNano} from '@coffee/domain';
import type {Measure, Nano, Period, STOCK_HEADINGS} from '@coffee/domain';
import {mapPage, pageRows} from '../../../db/paging';
import type {MovementRow, StockItemRow} from '../../../db/tables';
import {findRows} from '../../../scope/records';
import {daysFrom} from '../../../books/ledger/days';
import {holdingBefore} from '../../../books/ledger/entries';
import {upTo, yesOrNo} from './table';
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
function carryingRound(): (row: MovementRow) => number {
  const sums = new Map<string, Nano>();
  return row => {
    const value = BigInt(row.value);
    if (row.state === 'reversed') return roundNano(value);
    const key = row.itemId + flowOf(row);
    const before = sums.get(key) ?? 0n;
    sums.set(key, before + value);
    return roundNano(before + value) - roundNano(before);
  };
}

const movedSomething = (row: MovementRow): boolean =>
  row.state !== 'before_opening' && (row.qty !== 0 || row.counted === null);

function statusOf({state, part}: MovementRow): string | null {
  if (state !== 'reversed') return null;
  return part === 0 ? 'reversed' : 'reversal';
}

export function movementsTable({from, to}: Period): ExportTable {
  // The instants narrow the search; the stored day decides, as the shop's zone may have changed.
  const {start, end} = instantsOf({from, to}, 'UTC');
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
      const {db, shop} = scope;
      const page = await pageRows(
        db
          .selectFrom('movements')
          .selectAll()
          .where('shop', '=', shop.key)
          .where(upTo('at', start - DAY, end + DAY, paging))
          .where(eb => eb.between('day', from, to)),
        paging,
        {by: {at: 'int', seq: 'int', part: 'int'}, direction: 'asc'},
      );
      const items = page.items.filter(movedSomething);
      const unseen = items.map(row => row.itemId).filter(id => !stock.has(id));
      for (const [id, item] of await findRows(scope, 'stockItems', unseen))
        stock.set(id, item);
      return mapPage({...page, items}, row => [
        row.day,
        row.at,
        stock.get(row.itemId)?.name ?? null,
        row.kind,
        row.reason,
        row.qty,
        stock.get(row.itemId)?.unit ?? null,
        valueOf(row),
        shop.currency,
        row.state === 'reversed' ? null : row.balance,
        statusOf(row),
        row.note,
        row.kind === 'manual' ? null : row.refId,
      ]);
    },
  };
}
