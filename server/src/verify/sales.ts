import {inPages} from '../db/paging';
import type {ShopScope} from '../scope/shop';
import {BOOKING_ORDER, isNoSale} from '../books/money';
import {FeedbackTotals} from '../books/sales/feedbackTotals';
import {SalesTotals} from '../books/sales/salesTotals';
import {SpendingTotals} from '../books/spending';

/** Counts every order, expense and rating again, and names the stored totals that differ. */
export async function checkTeamTotals(scope: ShopScope): Promise<string[]> {
  const {db, shop} = scope;
  const sales = new SalesTotals(scope);
  const spending = new SpendingTotals(scope);
  const totals = [sales, new FeedbackTotals(scope)];
  const orders = db
    .selectFrom('orders')
    .selectAll()
    .where('shop', '=', shop.key);
  for await (const rows of inPages(orders, {id: 'text'})) {
    for (const row of rows) sales.countOrder(row, 1);
  }
  const unsold = db
    .selectFrom('transactions')
    .selectAll()
    .where('shop', '=', shop.key)
    .where(isNoSale);
  for await (const rows of inPages(unsold, BOOKING_ORDER)) {
    for (const row of rows) {
      sales.countPaidOut(row, 1);
      spending.count(row, 1);
    }
  }
  const feedback = db
    .selectFrom('feedback')
    .selectAll()
    .where('shop', '=', shop.key);
  for await (const rows of inPages(feedback, {id: 'text'})) {
    for (const row of rows)
      for (const kept of totals) kept.countFeedback(row, 1);
  }

  const problems: string[] = [];
  const tables = [...totals, spending].flatMap(kept => kept.tables());
  for (const {table, key, add, rows} of tables) {
    const stored = await db
      .selectFrom(table)
      .selectAll()
      .where('shop', '=', shop.key)
      .execute();
    const gaps = new Map<string, number[]>();
    for (const [sign, side] of [
      [1, rows],
      [-1, stored],
    ] as const) {
      for (const row of side as Record<string, string | number>[]) {
        const name = key
          .slice(1)
          .map(column => row[column])
          .join(' ');
        const gap = gaps.get(name);
        gaps.set(
          name,
          add.map((column, i) => (gap?.[i] ?? 0) + sign * Number(row[column])),
        );
      }
    }
    for (const [name, gap] of gaps) {
      if (gap.some(Boolean))
        problems.push(`${table} of ${name} differ from the records`);
    }
  }
  return problems;
}
