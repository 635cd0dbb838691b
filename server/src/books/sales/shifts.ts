import {byOpening} from '@coffee/domain';
import {sql} from 'kysely';
import type {ShiftRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

/** The shifts that opened between two moments, with the nearest on either side, in order. */
export async function shiftsAround(
  {db, shop}: ShopScope,
  moments: readonly number[],
): Promise<ShiftRow[]> {
  if (moments.length === 0) return [];
  const [first, last] = [Math.min(...moments), Math.max(...moments)];
  const shifts = db.selectFrom('shifts').where('shop', '=', shop.key);
  const openings = shifts.select('openedAt').limit(1);
  const before = await openings
    .where('openedAt', '<', first)
    .orderBy('openedAt', 'desc')
    .executeTakeFirst();
  const after = await openings
    .where('openedAt', '>', last)
    .orderBy('openedAt')
    .executeTakeFirst();
  const rows = await shifts
    .selectAll()
    .where('openedAt', '>=', before?.openedAt ?? first)
    .where('openedAt', '<=', after?.openedAt ?? last)
    .execute();
  return rows.sort(byOpening);
}

/** The shifts that were open at any time from the first of some moments to the last, in order. */
export async function shiftsDuring(
  {db, shop}: ShopScope,
  moments: readonly number[],
): Promise<ShiftRow[]> {
  if (moments.length === 0) return [];
  const first = moments.reduce((a, b) => Math.min(a, b));
  const last = moments.reduce((a, b) => Math.max(a, b));
  const opened = db
    .selectFrom('shifts')
    .selectAll()
    .where('shop', '=', shop.key)
    // The sum keeps the planner off the index of openings, where this is all of history.
    .where(sql`"openedAt" + 0`, '<=', last);
  const rows = await opened
    .where('endedAt', '>=', first)
    .unionAll(opened.where('endedAt', 'is', null))
    .execute();
  return rows.sort(byOpening);
}

/** Takes the owner's check mark off some shifts, since it was given for other figures. */
export async function uncheckShifts(
  {db, shop}: ShopScope,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await db
    .updateTable('shifts')
    .set(eb => ({checked: 0, version: eb('version', '+', 1)}))
    .where('shop', '=', shop.key)
    .where('id', 'in', ids)
    .where('checked', '=', 1)
    .execute();
}
