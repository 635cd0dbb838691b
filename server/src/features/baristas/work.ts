import type {BaristaFigures, Period, WorkedShift} from '@coffee/domain';
import {sql} from 'kysely';
import {entry} from '../../books/sales/runningTotals';
import {total, within} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';

export async function salesByBarista(
  {db, shop}: ShopScope,
  period: Period,
): Promise<Map<string, Pick<BaristaFigures, 'orderCount' | 'revenue'>>> {
  const rows = await db
    .selectFrom('staffDays')
    .select([
      'staffId',
      total('orderCount').as('orderCount'),
      total('revenue').as('revenue'),
    ])
    .where('shop', '=', shop.key)
    .where(within('day', period))
    .groupBy('staffId')
    .execute();
  return new Map(rows.map(({staffId, ...sales}) => [staffId, sales]));
}

const TOTALS = [
  'orderCount',
  'revenue',
  'cashTaken',
  'cashRefunds',
  'cashPaidOut',
] as const;

/** The shifts that opened in a period. */
export async function shiftsByBarista(
  {db, shop}: ShopScope,
  period: Period,
): Promise<Map<string, WorkedShift[]>> {
  const rows = await db
    .selectFrom('shifts')
    .leftJoin('shiftTotals', join =>
      join
        .onRef('shiftTotals.shop', '=', 'shifts.shop')
        .onRef('shiftTotals.id', '=', 'shifts.id'),
    )
    .select(['staffId', 'openedAt', 'closedAt', 'endedAt'])
    .select(['cashOpen', 'cashClose', 'cashDropped'])
    .select(
      TOTALS.map(name => sql<number>`coalesce(${sql.ref(name)}, 0)`.as(name)),
    )
    .where('shifts.shop', '=', shop.key)
    .where(within('day', period))
    .execute();
  const shifts = new Map<string, WorkedShift[]>();
  for (const row of rows) entry(shifts, row.staffId, () => []).push(row);
  return shifts;
}
