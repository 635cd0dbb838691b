import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {
  createCategory,
  deleteCategory,
  getCategory,
  listCategories,
  orderCategories,
  updateCategory,
} from './categories';
import {listMatches, setMatch} from './matches';
import {
  createOption,
  deleteOption,
  getOption,
  listOptions,
  updateOption,
} from './options';
import {
  createProduct,
  deleteProduct,
  getProduct,
  listProducts,
  updateProduct,
} from './products';
import {previewRedo} from './recipes';
import {serviceMenu} from './serviceMenu';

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
  previewProductRedo: call =>
    readShop(call, async scope =>
      previewRedo(scope, await getProduct(scope, call.params.id), call.body),
    ),
  listOptions: call => readShop(call, scope => listOptions(scope, call.query)),
  getOption: call => readShop(call, scope => getOption(scope, call.params.id)),
  createOption: call =>
    writeShop(call, scope => createOption(scope, call.body)),
  updateOption: call =>
    writeShop(call, scope => updateOption(scope, call.params.id, call.body)),
  deleteOption: call =>
    writeShop(call, scope =>
      deleteOption(scope, call.params.id, call.query.version),
    ),
  previewOptionRedo: call =>
    readShop(call, async scope =>
      previewRedo(scope, await getOption(scope, call.params.id), call.body),
    ),
  listMatches: call => readShop(call, scope => listMatches(scope, call.query)),
  setMatch: call => writeShop(call, scope => setMatch(scope, call.body)),
  getServiceMenu: call => readShop(call, serviceMenu),
} satisfies Partial<Handlers>;
