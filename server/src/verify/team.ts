import {SHIFT_COLUMNS, STAR_COLUMNS, TeamTotals} from '../features/team/totals';
import type {ShopScope} from '../scope/shop';
import {compareTotals, inPages} from './rows';
import type {Report} from './rows';

/** Counts every order and rating again, against the totals of shifts, baristas and ratings. */
export async function verifyTeam(
  scope: ShopScope,
  report: Report,
): Promise<void> {
  const {db, shop} = scope;
  const totals = new TeamTotals(scope);
  const orders = db
    .selectFrom('orders')
    .selectAll()
    .where('shop', '=', shop.key);
  for await (const rows of inPages(orders, {id: 'text'})) {
    for (const row of rows) totals.countOrder(row, 1);
  }
  const feedback = db
    .selectFrom('feedback')
    .selectAll()
    .where('shop', '=', shop.key);
  for await (const rows of inPages(feedback, {id: 'text'})) {
    for (const row of rows) totals.countFeedback(row, 1);
  }
  compareTotals(
    ({id}) => `Shift ${id}`,
    await db
      .selectFrom('shiftTotals')
      .selectAll()
      .where('shop', '=', shop.key)
      .execute(),
    [...totals.shifts.values()],
    SHIFT_COLUMNS,
    report,
  );
  compareTotals(
    ({staffId, day}) => `Barista ${staffId} on ${day}`,
    await db
      .selectFrom('staffDays')
      .selectAll()
      .where('shop', '=', shop.key)
      .execute(),
    [...totals.days.values()],
    ['orderCount', 'revenue'],
    report,
  );
  compareTotals(
    row =>
      `Ratings (${row.facet} ${row.subject}) of barista ${row.staffId}, ${row.scale} of ${row.day}`,
    await db
      .selectFrom('ratingTotals')
      .selectAll()
      .where('shop', '=', shop.key)
      .execute(),
    [...totals.ratings.values()],
    STAR_COLUMNS,
    report,
  );
}
