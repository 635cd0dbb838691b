import {
  addDays,
  averageCheck,
  localDate,
  sameTimeInPastWeeks,
  toIsoOrNull,
} from '@coffee/domain';
import type {Dashboard} from '@coffee/domain';
import {sql} from 'kysely';
import {rowCount, total} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';
import {overdueInvoices} from '../deliveries/owed';
import {quietSince} from '../feed/arrivals';
import {standingNotices} from '../feed/status';
import {newNegativeCount} from '../feedback/summary';
import {openShift} from '../shifts/shifts';
import {financeReport} from './finance';

async function lastWeek(
  scope: ShopScope,
  today: string,
): Promise<Dashboard['lastWeek']> {
  const {db, shop, now} = scope;
  const date = addDays(today, -7);
  const whole = await financeReport(scope, {from: date, to: date});
  if (whole.orderCount === 0) return null;
  const [until = 0] = sameTimeInPastWeeks(now, shop.timeZone);
  const soFar = await db
    .selectFrom('transactions')
    .select([total('amount').as('sales'), rowCount.as('orderCount')])
    .where('shop', '=', shop.key)
    .where('date', '=', date)
    .where('createdAt', '<=', until)
    .where('type', '=', 'sale')
    .executeTakeFirstOrThrow();
  return {
    revenue: soFar.sales,
    orderCount: soFar.orderCount,
    averageCheck: averageCheck(soFar.sales, soFar.orderCount),
    dayRevenue: whole.sales,
  };
}

const stockCounts = ({
  db,
  shop,
}: ShopScope): Promise<
  Pick<Dashboard, 'lowStockCount' | 'negativeStockCount'>
> =>
  db
    .selectFrom('stockItems')
    .select([
      rowCount.as('lowStockCount'),
      sql<number>`count(*) filter (where balance < 0)`.as('negativeStockCount'),
    ])
    .where('shop', '=', shop.key)
    .where('archived', '=', 0)
    .whereRef('balance', '<', 'minLevel')
    .executeTakeFirstOrThrow();

/** It is read again after every sale, so nothing here may grow with the shop's history. */
export async function dashboard(scope: ShopScope): Promise<Dashboard> {
  const date = localDate(scope.now, scope.shop.timeZone);
  const today = await financeReport(scope, {from: date, to: date});
  const notices = await standingNotices(scope);
  return {
    date,
    revenue: today.sales,
    orderCount: today.orderCount,
    averageCheck: today.averageCheck,
    openShift: await openShift(scope),
    ...(await stockCounts(scope)),
    newNegativeFeedbackCount: await newNegativeCount(scope),
    feedNoticeCount: notices.filter(notice => !notice.dismissed).length,
    feedQuietSince: toIsoOrNull(await quietSince(scope)),
    lastWeek: await lastWeek(scope, date),
    overdueInvoices: await overdueInvoices(scope),
  };
}
