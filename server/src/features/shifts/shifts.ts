import {cashDifference, isNotClosed, toIso, toIsoOrNull} from '@coffee/domain';
import type {Page, QueryOf, Shift} from '@coffee/domain';
import {within} from '../../db/expressions';
import {pageRows} from '../../db/paging';
import type {ShiftRow} from '../../db/tables';
import {found} from '../../errors';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {shiftsAround} from '../../books/sales/shifts';
import {allStaff} from '../staff/staff';
import {NO_SHIFT_TOTALS} from '../../books/sales/salesTotals';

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
  return rows.map(({id, staffId, cashOpen, cashClose, ...row}) => {
    const {
      orderCount,
      revenue,
      cashTaken,
      cashRefunds,
      ratingCount,
      ratingSum,
    } = totals.get(id) ?? NO_SHIFT_TOTALS;
    const till = {cashOpen, cashClose, cashTaken, cashRefunds};
    const status = row.endedAt === null ? 'open' : 'closed';
    const openedAt = toIso(row.openedAt);
    return {
      id,
      shopId: scope.shop.id,
      version: row.version,
      staffId,
      staffName: staff.get(staffId)?.displayName ?? '',
      status,
      date: row.day,
      openedAt,
      closedAt: toIsoOrNull(row.closedAt ?? row.endedAt),
      ...till,
      ordersServed: orderCount,
      revenue,
      averageRating: ratingCount ? ratingSum / ratingCount : null,
      ratingCount,
      cashDifference: cashDifference(till),
      notClosed: isNotClosed({status, openedAt}, scope.now),
      closedWithoutCount: status === 'closed' && cashClose === null,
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

/** Only the shift that opened last can still be open. */
export async function openShift(scope: ShopScope): Promise<Shift | null> {
  const latest = await shiftsAround(scope, [Number.MAX_SAFE_INTEGER]);
  const [shift] = await toShifts(
    scope,
    latest.filter(row => row.endedAt === null),
  );
  return shift ?? null;
}
