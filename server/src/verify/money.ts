import {countBooking, MONEY_FIGURES} from '@coffee/domain';
import type {MoneyDays} from '@coffee/domain';
import {rowCount, total} from '../db/expressions';
import type {ShopScope} from '../scope/shop';
import {compareTotals, inPages} from './rows';
import type {Report} from './rows';

/** Sums the transactions against the daily totals, and the completed orders against the sales. */
export async function verifyMoney(
  {db, shop}: ShopScope,
  report: Report,
): Promise<void> {
  const stored = await db
    .selectFrom('moneyDays')
    .selectAll()
    .where('shop', '=', shop.key)
    .execute();
  const transactions = db
    .selectFrom('transactions')
    .select(['type', 'amount', 'tip', 'date', 'createdAt', 'seq'])
    .where('shop', '=', shop.key);
  const days: MoneyDays = new Map();
  const order = {date: 'text', createdAt: 'int', seq: 'int'} as const;
  for await (const page of inPages(transactions, order)) {
    for (const transaction of page) countBooking(days, transaction, 1);
  }
  const booked = [...days].map(([day, totals]) => ({day, ...totals}));
  compareTotals(
    ({day}) => `Money on ${day}`,
    stored,
    booked,
    MONEY_FIGURES,
    report,
  );
  const sold = await db
    .selectFrom('orders')
    .select(['day', total('total').as('sales'), rowCount.as('orderCount')])
    .where('shop', '=', shop.key)
    .where('completedAt', 'is not', null)
    .groupBy('day')
    .execute();
  compareTotals(
    ({day}) => `Orders booked on ${day}`,
    booked,
    sold,
    ['sales', 'orderCount'],
    report,
  );
}
