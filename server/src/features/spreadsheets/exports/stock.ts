import {instantsOf, packsText, roundNano} from '@coffee/domain';
import type {Measure, STOCK_HEADINGS} from '@coffee/domain';
import {pageRows} from '../../../db/paging';
import {daysFrom} from '../../../books/ledger/days';
import {holdingBefore} from '../../../books/ledger/entries';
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
