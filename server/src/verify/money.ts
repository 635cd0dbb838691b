import {amountOf, countBooking, MONEY_FIGURES, sumBy} from '@coffee/domain';
import type {MoneyDays} from '@coffee/domain';
import {BOOKING_ORDER} from '../books/money';
import {refundsIn} from '../books/sales/orderRows';
import {rowCount, total} from '../db/expressions';
import {inPages} from '../db/paging';
import type {ShopScope} from '../scope/shop';
import {compare, compareTotals} from './rows';
import type {Report} from './rows';

/** Sums the transactions against the daily totals, and the orders against the sales and refunds. */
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
    .select(['type', 'amount', 'tax', 'tip', 'date', 'createdAt', 'seq'])
    .where('shop', '=', shop.key);
  const days: MoneyDays = new Map();
  for await (const page of inPages(transactions, BOOKING_ORDER)) {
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
    .select([
      'day',
      total('total').as('sales'),
      total('tip').as('tips'),
      rowCount.as('orderCount'),
    ])
    .where('shop', '=', shop.key)
    .where('completedAt', 'is not', null)
    .groupBy('day')
    .execute();
  compareTotals(
    ({day}) => `Orders booked on ${day}`,
    booked,
    sold,
    ['sales', 'tips', 'orderCount'],
    report,
  );
  const refunded = db
    .selectFrom('orders')
    .selectAll()
    .where('shop', '=', shop.key)
    .where(eb =>
      eb('refundedAt', 'is not', null).or('refunds', 'is not', null),
    );
  let refunds = 0;
  for await (const page of inPages(refunded, {id: 'text'}))
    refunds += amountOf(page.flatMap(refundsIn));
  compare(
    'Orders refunded',
    {refunds: sumBy(booked, day => day.refunds)},
    {refunds},
    ['refunds'],
    report,
  );
}
