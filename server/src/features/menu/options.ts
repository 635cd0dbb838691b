import {bareRecipe, LIMITS, searchKey, unitMismatch} from '@coffee/domain';
import type {
  BodyOf,
  MenuOption,
  OptionInput,
  Page,
  Usage,
} from '@coffee/domain';
import {bit} from '../../db/database';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {OptionRow} from '../../db/tables';
import {checkVersion, found, invalid} from '../../errors';
import {
  checkPrice,
  deleteRow,
  findCreated,
  findRow,
  findRows,
  updateRow,
} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {putInForce} from './recipes';

async function productsOnMenu({db, shop}: ShopScope): Promise<Set<string>> {
  const rows = await db
    .selectFrom('products')
    .select('id')
    .where('shop', '=', shop.key)
    .execute();
  return new Set(rows.map(({id}) => id));
}

export const toOption = (
  {shop}: ShopScope,
  row: OptionRow,
  onMenu: ReadonlySet<string>,
): MenuOption => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  group: row.group,
  name: row.name,
  price: row.price,
  available: row.available === 1,
  productIds: (JSON.parse(row.productIds) as string[]).filter(id =>
    onMenu.has(id),
  ),
  ...(JSON.parse(row.usage) as Usage),
});

export const getOption = async (
  scope: ShopScope,
  id: string,
): Promise<MenuOption> =>
  toOption(
    scope,
    found(await findRow(scope, 'options', id), 'option'),
    await productsOnMenu(scope),
  );

export async function listOptions(
  scope: ShopScope,
  paging: PageQuery,
): Promise<Page<MenuOption>> {
  const page = await pageRows(
    scope.db
      .selectFrom('options')
      .selectAll()
      .where('shop', '=', scope.shop.key),
    paging,
    {
      by: {groupKey: 'text', sortKey: 'text', id: 'text'},
      direction: 'asc',
      defaultLimit: LIMITS.page,
    },
  );
  const onMenu = await productsOnMenu(scope);
  return mapPage(page, row => toOption(scope, row, onMenu));
}

async function checkUnits(
  scope: ShopScope,
  replace: Usage['replace'],
): Promise<void> {
  const items = await findRows(
    scope,
    'stockItems',
    replace.flatMap(line => [line.itemId, line.withItemId ?? line.itemId]),
  );
  const wrong = unitMismatch(replace, id => items.get(id));
  if (wrong) throw invalid(`replace.${wrong.path.join('.')}`, wrong.message);
}

/** A product that was deleted meanwhile, perhaps on another device, is passed over. */
async function checkProducts(scope: ShopScope, ids: string[]): Promise<void> {
  const onMenu = await productsOnMenu(scope);
  const others = ids.filter(id => !onMenu.has(id));
  const deleted = await findRows(scope, 'tombstones', others);
  if (others.some(id => !deleted.has(id)))
    throw invalid('productIds', 'One of these products does not exist');
}

async function checkedRow(
  scope: ShopScope,
  input: OptionInput,
  version: number,
): Promise<OptionRow> {
  const {productIds = [], add = [], replace = []} = input;
  checkPrice(scope, 'price', input.price);
  await checkUnits(scope, replace);
  await checkProducts(scope, productIds);
  return {
    shop: scope.shop.key,
    id: input.id,
    group: input.group,
    groupKey: searchKey(input.group),
    name: input.name,
    sortKey: searchKey(input.name),
    price: input.price,
    available: bit(input.available ?? true),
    productIds: JSON.stringify([...new Set(productIds)]),
    usage: JSON.stringify({add: bareRecipe(add), replace}),
    version,
  };
}

export async function createOption(
  scope: WriteScope,
  input: OptionInput,
): Promise<MenuOption> {
  if (await findCreated(scope, 'options', input.id))
    return getOption(scope, input.id);
  await scope.db
    .insertInto('options')
    .values(await checkedRow(scope, input, 1))
    .execute();
  return putInForce(scope, {after: await getOption(scope, input.id)});
}

export async function updateOption(
  scope: WriteScope,
  id: string,
  {applyFrom, ...patch}: BodyOf<'updateOption'>,
): Promise<MenuOption> {
  const before = await getOption(scope, id);
  checkVersion(before, patch.version);
  const row = await checkedRow(
    scope,
    {...before, ...patch},
    before.version + 1,
  );
  await updateRow(scope, 'options', id, row);
  const after = await getOption(scope, id);
  return putInForce(scope, {before, after, applyFrom});
}

export async function deleteOption(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<MenuOption> {
  const current = await getOption(scope, id);
  checkVersion(current, version);
  await deleteRow(scope, 'options', id);
  return current;
}
