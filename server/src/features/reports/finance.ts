import {financeReportOf} from '@coffee/domain';
import type {FinanceReport, Period} from '@coffee/domain';
import {within} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';

export async function financeReport(
  {db, shop}: ShopScope,
  period: Period,
): Promise<FinanceReport> {
  const rows = await db
    .selectFrom('moneyDays')
    .selectAll()
    .where('shop', '=', shop.key)
    .where(within('day', period))
    .execute();
  return financeReportOf(new Map(rows.map(row => [row.day, row])), period);
}
