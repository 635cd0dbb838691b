import {LIMITS, searchKey, toIso} from '@coffee/domain';
import type {BodyOf, Page, Staff} from '@coffee/domain';
import {bit} from '../../db/database';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {StaffRow} from '../../db/tables';
import {checkVersion, found, invalid} from '../../errors';
import {findRow, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

export const toStaff = ({shop}: ShopScope, row: StaffRow): Staff => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  displayName: row.displayName,
  active: row.active === 1,
  createdAt: toIso(row.createdAt),
});

/** Everyone who has worked here, by id, in the order of their names. */
export async function allStaff({
  db,
  shop,
}: ShopScope): Promise<Map<string, StaffRow>> {
  const rows = await db
    .selectFrom('staff')
    .selectAll()
    .where('shop', '=', shop.key)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

export function checkKnownStaff(
  staff: Map<string, StaffRow>,
  id: string,
): void {
  if (!staff.has(id)) {
    throw invalid(
      'staffId',
      'No barista of this shop has this id; see GET /service/staff',
    );
  }
}

export async function listStaff(
  scope: ShopScope,
  paging: PageQuery,
): Promise<Page<Staff>> {
  const page = await pageRows(
    scope.db.selectFrom('staff').selectAll().where('shop', '=', scope.shop.key),
    paging,
    {
      by: {sortKey: 'text', id: 'text'},
      direction: 'asc',
      defaultLimit: LIMITS.page,
    },
  );
  return mapPage(page, row => toStaff(scope, row));
}

export const getStaff = async (scope: ShopScope, id: string): Promise<Staff> =>
  toStaff(scope, found(await findRow(scope, 'staff', id), 'barista'));

export async function createStaff(
  scope: ShopScope,
  {id, displayName, active = true}: BodyOf<'createStaff'>,
): Promise<Staff> {
  await scope.db
    .insertInto('staff')
    .values({
      shop: scope.shop.key,
      id,
      displayName,
      sortKey: searchKey(displayName),
      active: bit(active),
      createdAt: scope.now,
      version: 1,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return getStaff(scope, id);
}

export async function updateStaff(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updateStaff'>,
): Promise<Staff> {
  const current = await getStaff(scope, id);
  checkVersion(current, patch.version);
  const {displayName, active} = {...current, ...patch};
  const row = await updateRow(scope, 'staff', id, {
    displayName,
    sortKey: searchKey(displayName),
    active: bit(active),
    version: current.version + 1,
  });
  return toStaff(scope, row);
}
