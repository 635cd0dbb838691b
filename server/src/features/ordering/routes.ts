import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {
  createPurchaseOrder,
  deletePurchaseOrder,
  getPurchaseOrder,
  listPurchaseOrders,
  updatePurchaseOrder,
} from './orders';
import {
  createSupplier,
  deleteSupplier,
  getSupplier,
  listSuppliers,
  updateSupplier,
} from './suppliers';
import {usageReport} from './usage';

export const orderingHandlers = {
  getUsageReport: call => readShop(call, usageReport),
  listSuppliers: call =>
    readShop(call, scope => listSuppliers(scope, call.query)),
  getSupplier: call =>
    readShop(call, scope => getSupplier(scope, call.params.id)),
  createSupplier: call =>
    writeShop(call, scope => createSupplier(scope, call.body)),
  updateSupplier: call =>
    writeShop(call, scope => updateSupplier(scope, call.params.id, call.body)),
  deleteSupplier: call =>
    writeShop(call, scope =>
      deleteSupplier(scope, call.params.id, call.query.version),
    ),
  listPurchaseOrders: call =>
    readShop(call, scope => listPurchaseOrders(scope, call.query)),
  getPurchaseOrder: call =>
    readShop(call, scope => getPurchaseOrder(scope, call.params.id)),
  createPurchaseOrder: call =>
    writeShop(call, scope => createPurchaseOrder(scope, call.body)),
  updatePurchaseOrder: call =>
    writeShop(call, scope =>
      updatePurchaseOrder(scope, call.params.id, call.body),
    ),
  deletePurchaseOrder: call =>
    writeShop(call, scope =>
      deletePurchaseOrder(scope, call.params.id, call.query.version),
    ),
} satisfies Partial<Handlers>;
