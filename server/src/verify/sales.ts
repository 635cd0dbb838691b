import {pageRows} from '../db/paging';
import type {ShopScope} from '../scope/shop';
import {RatingTotals} from '../books/sales/ratingTotals';
import {SalesTotals} from '../books/sales/salesTotals';

/** Counts every order and rating again, and names the stored totals that differ. */
export async function checkTeamTotals(scope: ShopScope): Promise<string[]> {
  const {db, shop} = scope;
  const sales = new SalesTotals(scope);
  const ratings = new RatingTotals(scope);
  for (const table of ['orders', 'feedback'] as const) {
    const query = db.selectFrom(table).selectAll().where('shop', '=', shop.key);
    let cursor: string | undefined;
    do {
      const page = await pageRows(
        query,
        {cursor, limit: 5000},
        {by: {id: 'text'}, direction: 'asc'},
      );
      for (const row of page.items) {
        if (table === 'orders') sales.countOrder(row, 1);
        else for (const kept of [sales, ratings]) kept.countFeedback(row, 1);
      }
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  const problems: string[] = [];
  for (const {table, key, add, rows} of [
    ...sales.tables(),
    ...ratings.tables(),
  ]) {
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
        problems.push(`${table} of ${name} differ from the orders and ratings`);
    }
  }
  return problems;
}
