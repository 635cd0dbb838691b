import {
  deliveryInput,
  deliveryPatch,
  deliverySchema,
  purchasingSchema,
} from '../records/deliveries';
import {datedPageQuery, name, pageOf, versionQuery} from '../records/fields';
import {defineRoutes, SHOP} from './define';

const names = {item: ['lines.*.itemId']};

export const deliveryRoutes = defineRoutes({
  listDeliveries: {
    method: 'GET',
    path: `${SHOP}/deliveries`,
    summary: 'Deliveries, newest first',
    topics: ['deliveries'],
    query: datedPageQuery.safeExtend({supplier: name.optional()}),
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
    topics: ['deliveries', 'stock', 'money', 'counts'],
    edit: {does: 'create', record: 'delivery', names},
    body: deliveryInput,
    status: 201,
    response: deliverySchema,
  },
  updateDelivery: {
    method: 'PATCH',
    path: `${SHOP}/deliveries/:id`,
    summary: 'Edit a delivery within 24 hours, replacing its expense',
    topics: ['deliveries', 'stock', 'money', 'counts'],
    edit: {does: 'patch', record: 'delivery', names},
    body: deliveryPatch,
    response: deliverySchema,
  },
  deleteDelivery: {
    method: 'DELETE',
    path: `${SHOP}/deliveries/:id`,
    summary: 'Delete a delivery and its expense within 24 hours',
    topics: ['deliveries', 'stock', 'money', 'counts'],
    edit: {does: 'delete', record: 'delivery', names},
    query: versionQuery,
    response: deliverySchema,
  },
  getPurchasing: {
    method: 'GET',
    path: `${SHOP}/purchasing`,
    summary: 'The latest delivery of each supplier and purchase of each item',
    topics: ['deliveries'],
    response: purchasingSchema,
  },
});
