import {LIMITS, searchKey} from '@coffee/domain';
import type {
  BodyOf,
  Page,
  Product,
  ProductInput,
  RecipeLine,
} from '@coffee/domain';
import {bit} from '../../db/database';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {ProductRow} from '../../db/tables';
import {checkVersion, found, invalid} from '../../errors';
import {
  checkPrice,
  deleteRow,
  findCreated,
  findRow,
  updateRow,
} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {checkPhoto} from '../photos/photos';

export const toProduct = ({shop}: ShopScope, row: ProductRow): Product => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  categoryId: row.categoryId,
  name: row.name,
  description: row.description,
  price: row.price,
  sizes: JSON.parse(row.sizes) as Product['sizes'],
  photoUrl: row.photoUrl,
  available: row.available === 1,
  recipe: JSON.parse(row.recipe) as RecipeLine[],
});

export const getProduct = async (
  scope: ShopScope,
  id: string,
): Promise<Product> =>
  toProduct(scope, found(await findRow(scope, 'products', id), 'product'));

export async function listProducts(
  scope: ShopScope,
  paging: PageQuery,
): Promise<Page<Product>> {
  const page = await pageRows(
    scope.db
      .selectFrom('products')
      .selectAll()
      .where('shop', '=', scope.shop.key),
    paging,
    {
      by: {sortKey: 'text', id: 'text'},
      direction: 'asc',
      defaultLimit: LIMITS.page,
    },
  );
  return mapPage(page, row => toProduct(scope, row));
}

async function checkedRow(
  scope: ShopScope,
  input: ProductInput,
  version: number,
): Promise<ProductRow> {
  const {sizes = [], recipe = []} = input;
  if (!(await findRow(scope, 'categories', input.categoryId))) {
    throw invalid('categoryId', 'This category does not exist');
  }
  checkPrice(scope, 'price', input.price);
  sizes.forEach((size, i) => checkPrice(scope, `sizes.${i}.price`, size.price));
  await checkPhoto(scope, input.photoUrl);
  return {
    shop: scope.shop.key,
    id: input.id,
    categoryId: input.categoryId,
    name: input.name,
    sortKey: searchKey(input.name),
    description: input.description ?? '',
    price: input.price,
    sizes: JSON.stringify(sizes),
    recipe: JSON.stringify(recipe),
    photoUrl: input.photoUrl ?? null,
    available: bit(input.available ?? true),
    version,
  };
}

export async function createProduct(
  scope: ShopScope,
  input: ProductInput,
): Promise<Product> {
  if (!(await findCreated(scope, 'products', input.id))) {
    await scope.db
      .insertInto('products')
      .values(await checkedRow(scope, input, 1))
      .execute();
  }
  return getProduct(scope, input.id);
}

export async function updateProduct(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updateProduct'>,
): Promise<Product> {
  const current = await getProduct(scope, id);
  checkVersion(current, patch.version);
  const row = await checkedRow(
    scope,
    {...current, ...patch},
    current.version + 1,
  );
  return toProduct(scope, await updateRow(scope, 'products', id, row));
}

export async function deleteProduct(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<Product> {
  const current = await getProduct(scope, id);
  checkVersion(current, version);
  await deleteRow(scope, 'products', id);
  return current;
}
