import {serviceMenuSchema} from '@coffee/domain';
import type {ReplyOf} from '@coffee/domain';
import type {ShopScope} from '../../scope/shop';
import {allCategories} from './categories';
import {toOption} from './options';
import {toProduct} from './products';

export async function serviceMenu(
  scope: ShopScope,
): Promise<ReplyOf<'getServiceMenu'>> {
  const {db, shop} = scope;
  const products = await db
    .selectFrom('products')
    .selectAll()
    .where('shop', '=', shop.key)
    .orderBy('sortKey')
    .execute();
  const options = await db
    .selectFrom('options')
    .selectAll()
    .where('shop', '=', shop.key)
    .orderBy('groupKey')
    .orderBy('sortKey')
    .execute();
  const onMenu = new Set(products.map(({id}) => id));
  // The schema drops every field that customers may not see.
  return serviceMenuSchema.parse({
    categories: await allCategories(scope),
    products: products.map(row => toProduct(scope, row)),
    options: options.map(row => toOption(scope, row, onMenu)),
  });
}
