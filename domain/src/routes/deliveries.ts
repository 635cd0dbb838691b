import {
  deliveryInput,
  deliveryPatch,
  deliverySchema,
  invoicePatch,
  purchasingSchema,
} from '../records/deliveries';
import {
  anyId,
  datedPageQuery,
  flag,
  name,
  pageOf,
  versionQuery,
} from '../records/fields';
import {returnInput, returnSchema} from '../records/returns';
import {defineRoutes, SHOP} from './define';

const item = ['lines.*.itemId'];
const names = {item, purchaseOrder: ['purchaseOrderId']};
const namesOfReturn = {item, delivery: ['deliveryId']};
const BOOKS = ['deliveries', 'stock', 'money', 'counts'] as const;

export const deliveryRoutes = defineRoutes({
  listDeliveries: {
    method: 'GET',
    path: `${SHOP}/deliveries`,
    summary: 'Deliveries, newest first',
    topics: ['deliveries'],
    query: datedPageQuery.safeExtend({
      supplier: name.optional(),
      invoiceNumber: name.optional(),
      /** Only those with something left to pay. */
      owed: flag.optional(),
    }),
    response: pageOf(deliverySchema),
  },
  getDelivery: {
    method: 'GET',
    path: `${SHOP}/deliveries/:id`,
    summary: 'One delivery',
    topics: ['deliveries'],
    response: deliverySchema,
  },
  createDelivery: {
    method: 'POST',
    path: `${SHOP}/deliveries`,
    summary: 'Register a delivery and its expense',
    topics: [...BOOKS, 'shifts'],
    edit: {does: 'create', record: 'delivery', names},
    body: deliveryInput,
    status: 201,
    response: deliverySchema,
  },
  updateDelivery: {
    method: 'PATCH',
    path: `${SHOP}/deliveries/:id`,
    summary: 'Edit a delivery within 24 hours, replacing its expense',
    topics: [...BOOKS, 'shifts'],
    edit: {does: 'patch', record: 'delivery', names},
    body: deliveryPatch,
    response: deliverySchema,
  },
  deleteDelivery: {
    method: 'DELETE',
    path: `${SHOP}/deliveries/:id`,
    summary: 'Delete a delivery and its expense within 24 hours',
    topics: [...BOOKS, 'shifts'],
    edit: {does: 'delete', record: 'delivery', names},
    query: versionQuery,
    response: deliverySchema,
  },
  updateInvoice: {
    method: 'PATCH',
    path: `${SHOP}/deliveries/:id/invoice`,
    summary:
      'Mark a delivery of any age paid, or change its invoice number or due date',
    topics: ['deliveries'],
    edit: {does: 'patch', record: 'delivery', names},
    body: invoicePatch,
    response: deliverySchema,
  },
  listReturns: {
    method: 'GET',
    path: `${SHOP}/returns`,
    summary: 'Returns and credit notes, newest first',
    topics: ['deliveries'],
    query: datedPageQuery.safeExtend({deliveryId: anyId.optional()}),
    response: pageOf(returnSchema),
  },
  getReturn: {
    method: 'GET',
    path: `${SHOP}/returns/:id`,
    summary: 'One return or credit note',
    topics: ['deliveries'],
    response: returnSchema,
  },
  createReturn: {
    method: 'POST',
    path: `${SHOP}/returns`,
    summary: 'Record a return or credit note against a delivery of any age',
    topics: BOOKS,
    edit: {does: 'create', record: 'return', names: namesOfReturn},
    body: returnInput,
    status: 201,
    response: returnSchema,
  },
  undoReturn: {
    method: 'DELETE',
    path: `${SHOP}/returns/:id`,
    summary: 'Undo a return and its credit',
    topics: BOOKS,
    edit: {does: 'delete', record: 'return', names: namesOfReturn},
    query: versionQuery,
    response: returnSchema,
  },
  getPurchasing: {
    method: 'GET',
    path: `${SHOP}/purchasing`,
    summary: 'The latest delivery of each supplier and purchase of each item',
    topics: ['deliveries'],
    response: purchasingSchema,
  },
});
