import {keepersByItem, LIMITS, searchKey} from '@coffee/domain';
import type {BodyOf, Keeper, Page, Spot, StorageArea} from '@coffee/domain';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {StorageAreaRow} from '../../db/tables';
import {checkVersion, found, invalid} from '../../errors';
import {
  deleteRow,
  findCreated,
  findRow,
  findRows,
  updateRow,
} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

const toArea = ({shop}: ShopScope, row: StorageAreaRow): StorageArea => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  name: row.name,
  serving: row.serving === 1,
  itemIds: JSON.parse(row.itemIds) as string[],
});

const toRow = (
  {shop}: ShopScope,
  {id, name, serving, itemIds}: BodyOf<'createStorageArea'>,
  version: number,
): StorageAreaRow => ({
  shop: shop.key,
  id,
  name,
  sortKey: searchKey(name),
  serving: Number(serving),
  itemIds: JSON.stringify(itemIds),
  version,
});

export async function listAreas(
  scope: ShopScope,
  paging: PageQuery,
): Promise<Page<StorageArea>> {
  const areas = scope.db
    .selectFrom('storageAreas')
    .selectAll()
    .where('shop', '=', scope.shop.key);
  const page = await pageRows(areas, paging, {
    by: {sortKey: 'text', id: 'text'},
    direction: 'asc',
    defaultLimit: LIMITS.page,
  });
  return mapPage(page, row => toArea(scope, row));
}

export const getArea = async (
  scope: ShopScope,
  id: string,
): Promise<StorageArea> =>
  toArea(
    scope,
    found(await findRow(scope, 'storageAreas', id), 'storage area'),
  );

export async function createArea(
  scope: ShopScope,
  input: BodyOf<'createStorageArea'>,
): Promise<StorageArea> {
  const created = await findCreated(scope, 'storageAreas', input.id);
  if (created) return toArea(scope, created);
  if ((await listAreas(scope, {})).items.length >= LIMITS.page)
    throw invalid(
      'name',
      `A shop can have ${LIMITS.page} storage areas at most`,
    );
  const row = toRow(scope, input, 1);
  await scope.db.insertInto('storageAreas').values(row).execute();
  return toArea(scope, row);
}

export async function updateArea(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updateStorageArea'>,
): Promise<StorageArea> {
  const current = await getArea(scope, id);
  checkVersion(current, patch.version);
  const row = toRow(scope, {...current, ...patch}, current.version + 1);
  return toArea(scope, await updateRow(scope, 'storageAreas', id, row));
}

export async function deleteArea(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<StorageArea> {
  const area = await getArea(scope, id);
  checkVersion(area, version);
  await deleteRow(scope, 'storageAreas', id);
  return area;
}

/** The areas that keep each item. A shop's areas all fit on one page. */
export const keepersIn = async (
  scope: ShopScope,
): Promise<Map<string, Keeper[]>> =>
  keepersByItem((await listAreas(scope, {})).items);

/** Refuses a figure for an area that the shop never had. One deleted while a device was offline still takes its figures. */
export async function checkAreas(
  scope: ShopScope,
  figures: readonly Spot[],
): Promise<void> {
  const unknown = new Set(figures.flatMap(({areaId}) => areaId ?? []));
  for (const id of (await findRows(scope, 'storageAreas', unknown)).keys())
    unknown.delete(id);
  if (unknown.size === 0) return;
  const deleted = await scope.db
    .selectFrom('tombstones')
    .select('id')
    .where('shop', '=', scope.shop.key)
    .where('kind', '=', 'storageAreas')
    .execute();
  for (const {id} of deleted) unknown.delete(id);
  const index = figures.findIndex(({areaId = ''}) => unknown.has(areaId));
  if (index >= 0)
    throw invalid(`lines.${index}.areaId`, 'This storage area does not exist');
}
