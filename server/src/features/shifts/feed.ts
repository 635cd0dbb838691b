import {
  byOpening,
  DAY,
  localDate,
  shiftAt,
  shiftEnd,
  shiftInput,
  toIso,
} from '@coffee/domain';
import type {FeedResult, ShiftInput} from '@coffee/domain';
import type {SelectQueryBuilder} from 'kysely';
import {insertRows} from '../../db/bulk';
import {within} from '../../db/expressions';
import {pageRows} from '../../db/paging';
import type {Ordering} from '../../db/paging';
import type {OrderRow, ShiftRow, Tables} from '../../db/tables';
import {Intake} from '../../books/feed/intake';
import {checkNotFuture, fillIn} from '../../scope/batch';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {storeOrders} from '../../books/sales/orders';
import {shiftsAround} from '../../books/sales/shifts';
import {allStaff, checkKnownStaff} from '../staff/staff';

const toShiftRow = ({shop}: ShopScope, input: ShiftInput): ShiftRow => ({
  shop: shop.key,
  id: input.id,
  staffId: input.staffId,
  day: localDate(Date.parse(input.openedAt), shop.timeZone),
  openedAt: Date.parse(input.openedAt),
  closedAt: input.closedAt ? Date.parse(input.closedAt) : null,
  endedAt: null,
  cashOpen: input.cashOpen,
  cashClose: input.cashClose ?? null,
  version: 0,
});

interface Window {
  start: number;
  end: number;
}

/** The stretches of time in which the changed shifts may have changed who was on. */
function windowsOf(
  {now}: ShopScope,
  changed: ShiftRow[],
  before: ShiftRow[],
): Window[] {
  const windows: Window[] = [];
  const open = now + DAY;
  for (const {openedAt: start, endedAt} of changed) {
    const replaced = shiftAt(before, start);
    const end = Math.max(
      endedAt ?? open,
      replaced ? (replaced.endedAt ?? open) : start,
    );
    const last = windows.at(-1);
    if (last && start <= last.end + DAY) last.end = Math.max(last.end, end);
    else windows.push({start, end});
  }
  return windows;
}

async function reattribute(
  scope: ShopScope,
  orders: SelectQueryBuilder<Tables, 'orders', OrderRow>,
  by: Ordering<OrderRow>['by'],
): Promise<void> {
  let cursor: string | undefined;
  do {
    const page = await pageRows(
      orders,
      {cursor, limit: 2000},
      {by, direction: 'asc'},
    );
    await storeOrders(
      scope,
      page.items.map(row => ({row, before: row})),
    );
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Moves the orders, refunds and feedback that came before their shift into it. */
async function claimOrders(
  scope: ShopScope,
  ids: string[],
  windows: Window[],
): Promise<void> {
  const orders = scope.db
    .selectFrom('orders')
    .selectAll()
    .where('shop', '=', scope.shop.key);
  await reattribute(
    scope,
    orders
      .where('shiftId', 'in', ids)
      .where('shiftId', 'is not', null)
      .where('servedBy', 'is', null),
    {shiftId: 'text', id: 'text'},
  );
  for (const {start, end} of windows) {
    // An order's day is within one of its UTC date, whatever the shop's zone was then.
    const [from, to] = [start - DAY, end + DAY].map(at =>
      toIso(at).slice(0, 10),
    );
    await reattribute(
      scope,
      orders
        .where(within('day', {from, to}))
        .where('at', '>=', start)
        .where('at', '<=', end),
      {day: 'text', at: 'int', id: 'text'},
    );
    await reattribute(
      scope,
      orders.where('refundedAt', '>=', start).where('refundedAt', '<=', end),
      {refundedAt: 'int', id: 'text'},
    );
  }
}

/** Takes in a batch of shifts. A message may add a close or its count, and changes nothing else. */
export async function takeShifts(
  scope: ShopScope,
  sent: readonly unknown[],
): Promise<FeedResult> {
  const batch = new Intake(scope, 'shifts', shiftInput, sent);
  const staff = await allStaff(scope);
  const stored = await findRows(
    scope,
    'shifts',
    batch.records.map(shift => shift.id),
  );
  const changed = new Map<string, ShiftRow>();
  batch.each(input => {
    const row = toShiftRow(scope, input);
    checkKnownStaff(staff, row.staffId);
    checkNotFuture(scope.now, {openedAt: row.openedAt, closedAt: row.closedAt});
    const known = changed.get(row.id) ?? stored.get(row.id);
    const next = fillIn(known, row, [
      'staffId',
      'openedAt',
      'cashOpen',
      'closedAt',
      'cashClose',
    ]);
    if (next !== known) changed.set(row.id, next);
  });
  if (changed.size === 0) return batch.finish();

  const before = await shiftsAround(
    scope,
    [...changed.values()].map(shift => shift.openedAt),
  );
  const timeline = [
    ...before.filter(shift => !changed.has(shift.id)),
    ...changed.values(),
  ].sort(byOpening);
  const rows = timeline.flatMap((shift, i) => {
    const next = timeline[i + 1];
    const endedAt = shiftEnd(shift, next);
    // The last one's follower, if it is not among the changed, lies beyond what was read.
    const isNews = changed.has(shift.id) || (next && endedAt !== shift.endedAt);
    return isNews ? [{...shift, endedAt, version: shift.version + 1}] : [];
  });
  await insertRows(scope.db, 'shifts', rows, {
    key: ['shop', 'id'],
    set: ['closedAt', 'endedAt', 'cashClose', 'version'],
  });
  const taken = rows.filter(row => changed.has(row.id));
  await claimOrders(
    scope,
    [...changed.keys()],
    windowsOf(scope, taken, before),
  );
  return batch.finish();
}
