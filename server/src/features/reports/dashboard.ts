import {localDate, toIsoOrNull} from '@coffee/domain';
import type {Dashboard} from '@coffee/domain';
import {rowCount} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';
import {quietSince} from '../feed/arrivals';
import {standingNotices} from '../feed/status';
import {newNegativeCount} from '../feedback/summary';
import {openShift} from '../shifts/shifts';
import {financeReport} from './finance';

export async function dashboard(scope: ShopScope): Promise<Dashboard> {
  const {db, shop, now} = scope;
  const date = localDate(now, shop.timeZone);
  const {sales, orderCount, averageCheck} = await financeReport(scope, {
    from: date,
    to: date,
  });
  const {lowStockCount} = await db
    .selectFrom('stockItems')
    .select(rowCount.as('lowStockCount'))
    .where('shop', '=', shop.key)
    .where('archived', '=', 0)
    .whereRef('balance', '<', 'minLevel')
    .executeTakeFirstOrThrow();
  const notices = await standingNotices(scope);
  return {
    date,
    revenue: sales,
    orderCount,
    averageCheck,
    openShift: await openShift(scope),
    lowStockCount,
    newNegativeFeedbackCount: await newNegativeCount(scope),
    feedNoticeCount: notices.filter(notice => !notice.dismissed).length,
    feedQuietSince: toIsoOrNull(await quietSince(scope)),
  };
}
