import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {
  createDelivery,
  deleteDelivery,
  updateDelivery,
  updateInvoice,
} from './deliveries';
import {
  deliveryRow,
  listDeliveries,
  listPurchases,
  purchasing,
  toDelivery,
} from './queries';
import {createReturn, getReturn, listReturns, undoReturn} from './returns';

export const deliveryHandlers = {
  listDeliveries: call =>
    readShop(call, scope => listDeliveries(scope, call.query)),
  getDelivery: call =>
    readShop(call, async scope =>
      toDelivery(scope, await deliveryRow(scope, call.params.id)),
    ),
  createDelivery: call =>
    writeShop(call, scope => createDelivery(scope, call.body)),
  updateDelivery: call =>
    writeShop(call, scope => updateDelivery(scope, call.params.id, call.body)),
  deleteDelivery: call =>
    writeShop(call, scope =>
      deleteDelivery(scope, call.params.id, call.query.version),
    ),
  updateInvoice: call =>
    writeShop(call, scope => updateInvoice(scope, call.params.id, call.body)),
  listReturns: call => readShop(call, scope => listReturns(scope, call.query)),
  getReturn: call => readShop(call, scope => getReturn(scope, call.params.id)),
  createReturn: call =>
    writeShop(call, scope => createReturn(scope, call.body)),
  undoReturn: call =>
    writeShop(call, scope =>
      undoReturn(scope, call.params.id, call.query.version),
    ),
  listPurchases: call =>
    readShop(call, scope => listPurchases(scope, call.params.id, call.query)),
  getPurchasing: call => readShop(call, purchasing),
} satisfies Partial<Handlers>;
