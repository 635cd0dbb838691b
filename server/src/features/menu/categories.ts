import {LIMITS, CATEGORY_EXISTS, takesCategoryName} from '@coffee/domain';
import type {BodyOf, MenuCategory, Page} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import {rowCount} from '../../db/expressions';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {CategoryRow} from '../../db/tables';
import {checkVersion, found, invalid, Refusal} from '../../errors';
import {deleteRow, findCreated, findRow, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

const toCategory = (
  {shop}: ShopScope,
  {id, name, position, version}: CategoryRow,
): MenuCategory => ({
  id,
  shopId: shop.id,
  version,
  name,
  position,
});

export const allCategories = ({db, shop}: ShopScope): Promise<CategoryRow[]> =>
  db
    .selectFrom('categories')
    .selectAll()
    .where('shop', '=', shop.key)
    .orderBy('position')
    .orderBy('id')
    .execute();

export const getCategory = async (
  scope: ShopScope,
  id: string,
): Promise<MenuCategory> =>
  toCategory(scope, found(await findRow(scope, 'categories', id), 'category'));

export async function listCategories(
  scope: ShopScope,
  paging: PageQuery,
): Promise<Page<MenuCategory>> {
  const page = await pageRows(
    scope.db
      .selectFrom('categories')
      .selectAll()
      .where('shop', '=', scope.shop.key),
    paging,
    {
      by: {position: 'int', id: 'text'},
      direction: 'asc',
      defaultLimit: LIMITS.page,
    },
  );
  return mapPage(page, row => toCategory(scope, row));
}

export async function createCategory(
  scope: ShopScope,
  input: BodyOf<'createCategory'>,
): Promise<MenuCategory> {
  if (!(await findCreated(scope, 'categories', input.id))) {
    const others = await allCategories(scope);
    if (takesCategoryName(others, input))
      throw invalid('name', CATEGORY_EXISTS);
    const position = input.position ?? (others.at(-1)?.position ?? -1) + 1;
    await scope.db
      .insertInto('categories')
      .values({...input, shop: scope.shop.key, position, version: 1})
      .execute();
  }
  return getCategory(scope, input.id);
}

export async function updateCategory(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updateCategory'>,
): Promise<MenuCategory> {
  checkVersion(await getCategory(scope, id), patch.version);
  const {name} = patch;
  if (name && takesCategoryName(await allCategories(scope), {id, name})) {
    throw invalid('name', CATEGORY_EXISTS);
  }
  return toCategory(
    scope,
    await updateRow(scope, 'categories', id, {
      ...patch,
      version: patch.version + 1,
    }),
  );
}

export async function deleteCategory(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<MenuCategory> {
  const category = await getCategory(scope, id);
  checkVersion(category, version);
  const {held} = await scope.db
    .selectFrom('products')
    .select(rowCount.as('held'))
    .where('shop', '=', scope.shop.key)
    .where('categoryId', '=', id)
    .executeTakeFirstOrThrow();
  if (held > 0) {
    const products =
      held === 1
        ? '1 product. Move or delete it'
        : `${held} products. Move or delete them`;
    throw new Refusal(
      'category_not_empty',
      `${category.name} still holds ${products} first.`,
    );
  }
  await deleteRow(scope, 'categories', id);
  return category;
}

/** An id that is gone is passed over, and a category left out follows the rest. */
export async function orderCategories(
  scope: ShopScope,
  ids: string[],
): Promise<Page<MenuCategory>> {
  const rank = ({id}: CategoryRow): number =>
    ids.includes(id) ? ids.indexOf(id) : ids.length;
  const rows = (await allCategories(scope))
    .sort((a, b) => rank(a) - rank(b))
    .map((row, position) => ({...row, position}));
  await insertRows(scope.db, 'categories', rows, {
    key: ['shop', 'id'],
    set: ['position'],
  });
  return listCategories(scope, {});
}
