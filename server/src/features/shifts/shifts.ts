import {
  cashDifference,
  isNotClosed,
  overlap,
  ranTooLong,
  toIso,
  toIsoOrNull,
} from '@coffee/domain';
import type {BodyOf, Page, QueryOf, Shift} from '@coffee/domain';
import {bit} from '../../db/database';
import {within} from '../../db/expressions';
import {pageRows} from '../../db/paging';
import type {ShiftRow} from '../../db/tables';
import {checkVersion, found} from '../../errors';
import {findRows, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {shiftsDuring} from '../../books/sales/shifts';
import {allStaff} from '../staff/staff';
import {NO_SHIFT_TOTALS} from '../../books/sales/salesTotals';

/** A shift with a mistyped date can span hundreds of others. */
const MOST_OVERLAPS = 10;

async function toShifts(
  scope: ShopScope,
  rows: readonly ShiftRow[],
): Promise<Shift[]> {
  const staff = await allStaff(scope);
  const totals = await findRows(
    scope,
    'shiftTotals',
    rows.map(row => row.id),
  );
  const timeline = await shiftsDuring(
    scope,
    rows.flatMap(row => [row.openedAt, row.endedAt ?? scope.now]),
  );
  const outlineOf = (row: ShiftRow): Shift['overlaps'][number] => ({
    id: row.id,
    staffName: staff.get(row.staffId)?.displayName ?? 'Unknown barista',
    openedAt: toIso(row.openedAt),
    closedAt: toIsoOrNull(row.closedAt ?? row.endedAt),
  });
  return rows.map(row => {
    const {id, staffId, cashOpen, cashClose} = row;
    const {
      orderCount,
      revenue,
      refunds,
      tips,
      cashTaken,
      cashRefunds,
      cashPaidOut,
      ratingCount,
      ratingSum,
    } = totals.get(id) ?? NO_SHIFT_TOTALS;
    const till = {
      cashOpen,
      cashClose,
      cashTaken,
      cashRefunds,
      cashPaidOut,
      cashDropped: row.cashDropped ?? 0,
    };
    const status = row.endedAt === null ? 'open' : 'closed';
    const outline = outlineOf(row);
    return {
      ...outline,
      shopId: scope.shop.id,
      version: row.version,
      staffId,
      status,
      date: row.day,
      ...till,
      ordersServed: orderCount,
      revenue,
      refunds,
      tips,
      averageRating: ratingCount ? ratingSum / ratingCount : null,
      ratingCount,
      cashDifference: cashDifference(till),
      notClosed: isNotClosed({...outline, status}, scope.now),
      closedWithoutCount: status === 'closed' && cashClose === null,
      ranTooLong: ranTooLong(row, scope.now),
      overlaps: timeline
        .filter(other => overlap(row, other))
        .slice(0, MOST_OVERLAPS)
        .map(outlineOf),
      checked: row.checked === 1,
    };
  });
}

export async function listShifts(
  scope: ShopScope,
  query: QueryOf<'listShifts'>,
): Promise<Page<Shift>> {
  let shifts = scope.db
    .selectFrom('shifts')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .where(within('day', query));
  if (query.staffId) shifts = shifts.where('staffId', '=', query.staffId);
  const page = await pageRows(shifts, query, {
    by: {day: 'text', openedAt: 'int', id: 'text'},
    direction: 'desc',
  });
  return {...page, items: await toShifts(scope, page.items)};
}

export async function getShift(scope: ShopScope, id: string): Promise<Shift> {
  const rows = await findRows(scope, 'shifts', [id]);
  const [shift] = await toShifts(scope, [...rows.values()]);
  return found(shift, 'shift');
}

export async function updateShift(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updateShift'>,
): Promise<Shift> {
  const current = await getShift(scope, id);
  checkVersion(current, patch.version);
  const {checked = current.checked} = patch;
  const version = current.version + 1;
  await updateRow(scope, 'shifts', id, {checked: bit(checked), version});
  return {...current, checked, version};
}

export async function openShift(scope: ShopScope): Promise<Shift | null> {
  const open = await shiftsDuring(scope, [Number.MAX_SAFE_INTEGER]);
  const [shift] = await toShifts(scope, open);
  return shift ?? null;
}
