import {pageOf, pageQuery} from '../records/fields';
import {shopInput, shopPatch, shopSchema} from '../records/shops';
import {defineRoutes, SHOP} from './define';

export const shopRoutes = defineRoutes({
  listShops: {
    method: 'GET',
    path: '/shops',
    summary: 'The shops of the owner',
    topics: ['shop'],
    query: pageQuery,
    response: pageOf(shopSchema),
  },
  createShop: {
    method: 'POST',
    path: '/shops',
    summary: 'Create a shop',
    topics: ['shop'],
    edit: {does: 'create', record: 'shop'},
    body: shopInput,
    status: 201,
    response: shopSchema,
  },
  getShop: {
    method: 'GET',
    path: SHOP,
    summary: 'One shop',
    topics: ['shop'],
    response: shopSchema,
  },
  updateShop: {
    method: 'PATCH',
    path: SHOP,
    summary: 'Change the details, tax rate or alert toggles of a shop',
    topics: ['shop', 'menu', 'money'],
    edit: {does: 'patch', record: 'shop'},
    body: shopPatch,
    response: shopSchema,
  },
});
