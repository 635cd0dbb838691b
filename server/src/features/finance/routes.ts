import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {
  createSeries,
  getSeries,
  listSeries,
  stopSeries,
  updateSeries,
} from './series';
import {
  createExpense,
  deleteExpense,
  getTransaction,
  listTransactions,
  updateExpense,
} from './transactions';

export const financeHandlers = {
  listTransactions: call =>
    readShop(call, scope => listTransactions(scope, call.query)),
  getTransaction: call =>
    readShop(call, scope => getTransaction(scope, call.params.id)),
  createExpense: call =>
    writeShop(call, scope => createExpense(scope, call.body)),
  updateExpense: call =>
    writeShop(call, scope => updateExpense(scope, call.params.id, call.body)),
  deleteExpense: call =>
    writeShop(call, scope =>
      deleteExpense(scope, call.params.id, call.query.version),
    ),
  listSeries: call => readShop(call, scope => listSeries(scope, call.query)),
  getSeries: call => readShop(call, scope => getSeries(scope, call.params.id)),
  createSeries: call =>
    writeShop(call, scope => createSeries(scope, call.body)),
  updateSeries: call =>
    writeShop(call, scope => updateSeries(scope, call.params.id, call.body)),
  stopSeries: call =>
    writeShop(call, scope =>
      stopSeries(scope, call.params.id, call.query.version),
    ),
} satisfies Partial<Handlers>;
