import type {ReplyOf} from '@coffee/domain';
import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import type {ShopScope} from '../../scope/shop';
import {
  allCategories,
  createCategory,
  deleteCategory,
  getCategory,
  listCategories,
  orderCategories,
  updateCategory,
} from './categories';
import {
  createProduct,
  deleteProduct,
  getProduct,
  listProducts,
  toProduct,
  updateProduct,
} from './products';

async function serviceMenu(
  scope: ShopScope,
): Promise<ReplyOf<'getServiceMenu'>> {
  const rows = await scope.db
    .selectFrom('products')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .orderBy('sortKey')
    .execute();
  return {
    categories: (await allCategories(scope)).map(({id, name, position}) => ({
      id,
      name,
      position,
    })),
    products: rows.map(row => {
      const {
        id,
        categoryId,
        name,
        description,
        price,
        sizes,
        photoUrl,
        available,
      } = toProduct(scope, row);
      const prices = sizes.map(size => ({
        label: size.label,
        price: size.price,
      }));
      return {
        id,
        categoryId,
        name,
        description,
        price,
        sizes: prices,
        photoUrl,
        available,
      };
    }),
  };
}

export const menuHandlers = {
  listCategories: call =>
    readShop(call, scope => listCategories(scope, call.query)),
  getCategory: call =>
    readShop(call, scope => getCategory(scope, call.params.id)),
  createCategory: call =>
    writeShop(call, scope => createCategory(scope, call.body)),
  updateCategory: call =>
    writeShop(call, scope => updateCategory(scope, call.params.id, call.body)),
  deleteCategory: call =>
    writeShop(call, scope =>
      deleteCategory(scope, call.params.id, call.query.version),
    ),
  orderCategories: call =>
    writeShop(call, scope => orderCategories(scope, call.body.ids)),
  listProducts: call =>
    readShop(call, scope => listProducts(scope, call.query)),
  getProduct: call =>
    readShop(call, scope => getProduct(scope, call.params.id)),
  createProduct: call =>
    writeShop(call, scope => createProduct(scope, call.body)),
  updateProduct: call =>
    writeShop(call, scope => updateProduct(scope, call.params.id, call.body)),
  deleteProduct: call =>
    writeShop(call, scope =>
      deleteProduct(scope, call.params.id, call.query.version),
    ),
  getServiceMenu: call => readShop(call, serviceMenu),
} satisfies Partial<Handlers>;
