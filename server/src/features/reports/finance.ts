import {averageCheck, eachDay, netOf} from '@coffee/domain';
import type {FinanceReport, MoneyTotals, Period} from '@coffee/domain';
import {total, within} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';

const NOTHING: MoneyTotals = {sales: 0, refunds: 0, expenses: 0, orderCount: 0};

export const moneyTotals = (
  {db, shop}: ShopScope,
  period: Period,
): Promise<MoneyTotals> =>
  db
    .selectFrom('moneyDays')
    .select([
      total('sales').as('sales'),
      total('refunds').as('refunds'),
      total('expenses').as('expenses'),
      total('orderCount').as('orderCount'),
    ])
    .where('shop', '=', shop.key)
    .where(within('day', period))
    .executeTakeFirstOrThrow();

export async function financeReport(
  scope: ShopScope,
  period: Period,
): Promise<FinanceReport> {
  const rows = await scope.db
    .selectFrom('moneyDays')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .where(within('day', period))
    .execute();
  const byDay = new Map(rows.map(row => [row.day, row]));
  const totals = await moneyTotals(scope, period);
  return {
    ...totals,
    net: netOf(totals),
    averageCheck: averageCheck(totals.sales, totals.orderCount),
    days: eachDay(period).map(date => {
      const day = byDay.get(date) ?? NOTHING;
      const {sales, refunds, expenses, orderCount} = day;
      return {date, sales, refunds, expenses, net: netOf(day), orderCount};
    }),
  };
}
