import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {createDelivery, deleteDelivery, updateDelivery} from './deliveries';
import {
  deliveryRow,
  listDeliveries,
  listPurchases,
  purchasing,
  toDelivery,
} from './queries';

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
  listPurchases: call =>
    readShop(call, scope => listPurchases(scope, call.params.id, call.query)),
  getPurchasing: call => readShop(call, purchasing),
} satisfies Partial<Handlers>;
