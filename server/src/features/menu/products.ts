import {
  bareRecipe,
  changesUsage,
  FIRST_DATE,
  LIMITS,
  localDate,
  searchKey,
} from '@coffee/domain';
import type {BodyOf, Page, Product, ProductInput} from '@coffee/domain';
import {toRecipes} from '../../books/recipes/itemsUsed';
import {rateIn, setTaxRate, storedRate} from '../../books/sales/taxRates';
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
import type {ShopScope, WriteScope} from '../../scope/shop';
import {checkPhoto} from '../photos/photos';
import {putInForce} from './recipes';

export const toProduct = ({shop}: ShopScope, row: ProductRow): Product => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  categoryId: row.categoryId,
  name: row.name,
  description: row.description,
  price: row.price,
  photoUrl: row.photoUrl,
  available: row.available === 1,
  taxRate: rateIn(row.taxRate),
  ...toRecipes(row),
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
    sizes: JSON.stringify(
      sizes.map(size => ({
        ...size,
        recipe: size.recipe && bareRecipe(size.recipe),
      })),
    ),
    recipe: JSON.stringify(bareRecipe(recipe)),
    photoUrl: input.photoUrl ?? null,
    available: bit(input.available ?? true),
    taxRate: storedRate(input.taxRate ?? null),
    version,
  };
}

export async function createProduct(
  scope: WriteScope,
  input: ProductInput,
): Promise<Product> {
  const created = await findCreated(scope, 'products', input.id);
  if (created) return toProduct(scope, created);
  const row = await checkedRow(scope, input, 1);
  await scope.db.insertInto('products').values(row).execute();
  const after = toProduct(scope, row);
  const {id: productId, taxRate: rate} = after;
  if (rate !== null)
    await setTaxRate(scope, {productId, date: FIRST_DATE, rate});
  return putInForce(scope, {after});
}

export async function updateProduct(
  scope: WriteScope,
  id: string,
  {applyFrom, ...patch}: BodyOf<'updateProduct'>,
): Promise<Product> {
  const before = await getProduct(scope, id);
  checkVersion(before, patch.version);
  const row = await checkedRow(
    scope,
    {...before, ...patch},
    before.version + 1,
  );
  const after = toProduct(scope, await updateRow(scope, 'products', id, row));
  if (after.taxRate !== before.taxRate) {
    const date = applyFrom ?? localDate(scope.now, scope.shop.timeZone);
    await setTaxRate(scope, {productId: id, date, rate: after.taxRate});
    // A rate may start on any date, which a recipe may not.
    if (!changesUsage(before, after)) return putInForce(scope, {before, after});
  }
  return putInForce(scope, {before, after, applyFrom});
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
