import {z} from 'zod';
import {purchaseSchema} from '../records/deliveries';
import {
  anyId,
  datedPageQuery,
  flag,
  pageOf,
  pageQuery,
  periodQuery,
} from '../records/fields';
import {
  balanceHistory,
  manualMovementInput,
  movementSchema,
  newStockItem,
  openingCorrection,
  stockItemPatch,
  stockItemSchema,
} from '../records/stock';
import {MOVEMENT_KINDS} from '../books/moves';
import {batchRoutes} from './batches';
import {defineRoutes, SHOP} from './define';
import {wasteRoutes} from './waste';

const names = {item: ['itemId']};
const inRecipe = {item: ['batchRecipe.lines.*.itemId']};

export const stockRoutes = defineRoutes({
  listStockItems: {
    method: 'GET',
    path: `${SHOP}/stock-items`,
    summary: 'Stock items by name, archived ones too unless filtered',
    topics: ['stock'],
    query: pageQuery.extend({archived: flag.optional(), low: flag.optional()}),
    response: pageOf(stockItemSchema),
  },
  getStockItem: {
    method: 'GET',
    path: `${SHOP}/stock-items/:id`,
    summary: 'One stock item',
    topics: ['stock'],
    response: stockItemSchema,
  },
  createStockItem: {
    method: 'POST',
    path: `${SHOP}/stock-items`,
    summary: 'Add a stock item',
    topics: ['stock'],
    edit: {does: 'create', record: 'item', names: inRecipe},
    body: newStockItem,
    status: 201,
    response: stockItemSchema,
  },
  updateStockItem: {
    method: 'PATCH',
    path: `${SHOP}/stock-items/:id`,
    summary: 'Edit, archive or restore a stock item',
    topics: ['stock'],
    edit: {does: 'patch', record: 'item', names: inRecipe},
    body: stockItemPatch,
    response: stockItemSchema,
  },
  correctOpening: {
    method: 'POST',
    path: `${SHOP}/stock-items/:id/opening`,
    summary: 'Correct the opening stock of an item, at its original time',
    topics: ['stock', 'counts'],
    edit: {does: 'act', record: 'item', names: {movement: ['opening.id']}},
    body: openingCorrection,
    response: stockItemSchema,
  },
  getBalanceHistory: {
    method: 'GET',
    path: `${SHOP}/stock-items/:id/balances`,
    summary: 'The balance of an item at the end of each day',
    topics: ['stock'],
    query: periodQuery,
    response: balanceHistory,
  },
  listPurchases: {
    method: 'GET',
    path: `${SHOP}/stock-items/:id/purchases`,
    summary: 'The price history of an item, newest first',
    topics: ['deliveries'],
    query: pageQuery,
    response: pageOf(purchaseSchema),
  },
  listItemHistory: {
    method: 'GET',
    path: `${SHOP}/stock-items/:id/history`,
    summary: 'The movements of an item, with the sales of each day as one',
    topics: ['stock'],
    query: pageQuery,
    response: pageOf(movementSchema),
  },
  listMovements: {
    method: 'GET',
    path: `${SHOP}/movements`,
    summary: 'The ledger, newest first',
    topics: ['stock'],
    query: datedPageQuery.safeExtend({
      itemId: anyId.optional(),
      kind: z.enum(MOVEMENT_KINDS).optional(),
    }),
    response: pageOf(movementSchema),
  },
  getMovement: {
    method: 'GET',
    path: `${SHOP}/movements/:id`,
    summary: 'One movement',
    topics: ['stock'],
    response: movementSchema,
  },
  createMovement: {
    method: 'POST',
    path: `${SHOP}/movements`,
    summary: 'Record opening stock, waste or a cost correction',
    topics: ['stock', 'counts'],
    edit: {does: 'create', record: 'movement', names},
    body: manualMovementInput,
    status: 201,
    response: movementSchema,
  },
  undoMovement: {
    method: 'DELETE',
    path: `${SHOP}/movements/:id`,
    summary: 'Undo a manual movement by reversing it',
    topics: ['stock', 'counts'],
    edit: {does: 'delete', record: 'movement', names},
    response: movementSchema,
  },
  ...wasteRoutes,
  ...batchRoutes,
});
