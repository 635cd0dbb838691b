import {eachDay, fromMilli, toMovement} from '@coffee/domain';
import type {Period, ReplyOf} from '@coffee/domain';
import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import type {ShopScope} from '../../scope/shop';
import {historyPage} from '../../books/ledger/history';
import {mapPage} from '../../db/paging';
import {daysFrom} from '../../books/ledger/days';
import {dailyHistoryPage} from '../../books/ledger/dailyHistory';
import {usuallyWasted} from '../../books/ledger/waste';
import {createBatch, getBatch, listBatches, undoBatch} from './batches';
import {
  createStockItem,
  getStockItem,
  listStockItems,
  updateStockItem,
} from './items';
import {
  correctOpening,
  createMovement,
  getMovement,
  undoMovement,
} from './manual';
import {createWaste, undoWaste} from './waste';

async function balanceHistory(
  scope: ShopScope,
  id: string,
  period: Period,
): Promise<ReplyOf<'getBalanceHistory'>> {
  await getStockItem(scope, id);
  const rows = await daysFrom(scope, [id], period.from, period.to);
  const closing = new Map(rows.map(row => [row.day, row.balance]));
  let balance = rows.find(row => row.day < period.from)?.balance ?? 0;
  return {
    days: eachDay(period).map(date => {
      balance = closing.get(date) ?? balance;
      return {date, balance: fromMilli(balance)};
    }),
  };
}

export const stockHandlers = {
  listStockItems: call =>
    readShop(call, scope => listStockItems(scope, call.query)),
  getStockItem: call =>
    readShop(call, scope => getStockItem(scope, call.params.id)),
  createStockItem: call =>
    writeShop(call, scope => createStockItem(scope, call.body)),
  updateStockItem: call =>
    writeShop(call, scope => updateStockItem(scope, call.params.id, call.body)),
  getBalanceHistory: call =>
    readShop(call, scope => balanceHistory(scope, call.params.id, call.query)),
  correctOpening: call =>
    writeShop(call, scope => correctOpening(scope, call.params.id, call.body)),
  listMovements: call =>
    readShop(call, async scope =>
      mapPage(await historyPage(scope, call.query, 'desc'), entry =>
        toMovement(scope.shop.id, entry),
      ),
    ),
  getMovement: call =>
    readShop(call, scope => getMovement(scope, call.params.id)),
  createMovement: call =>
    writeShop(call, scope => createMovement(scope, call.body)),
  undoMovement: call =>
    writeShop(call, scope => undoMovement(scope, call.params.id)),
  listItemHistory: call =>
    readShop(call, async scope => {
      const {id} = await getStockItem(scope, call.params.id);
      return mapPage(await dailyHistoryPage(scope, id, call.query), entry =>
        toMovement(scope.shop.id, entry),
      );
    }),
  getUsualWaste: call =>
    readShop(call, async scope => ({itemIds: await usuallyWasted(scope)})),
  createWaste: call => writeShop(call, scope => createWaste(scope, call.body)),
  undoWaste: call => writeShop(call, scope => undoWaste(scope, call.params.id)),
  listBatches: call => readShop(call, scope => listBatches(scope, call.query)),
  getBatch: call => readShop(call, scope => getBatch(scope, call.params.id)),
  createBatch: call => writeShop(call, scope => createBatch(scope, call.body)),
  undoBatch: call => writeShop(call, scope => undoBatch(scope, call.params.id)),
} satisfies Partial<Handlers>;
