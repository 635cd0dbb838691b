import type {TransactionType} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import {rowCount, total} from '../db/expressions';
import type {ShopScope} from '../scope/shop';
import {compareTotals} from './rows';
import type {Report} from './rows';

const sumOf = (type: TransactionType): RawBuilder<number> =>
  sql`coalesce(sum(amount) filter (where type = ${type}), 0)`;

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
  const booked = await db
    .selectFrom('transactions')
    .select([
      'date as day',
      sumOf('sale').as('sales'),
      sumOf('refund').as('refunds'),
      sumOf('expense').as('expenses'),
      sql<number>`count(*) filter (where type = 'sale')`.as('orderCount'),
    ])
    .where('shop', '=', shop.key)
    .groupBy('date')
    .execute();
  compareTotals(
    ({day}) => `Money on ${day}`,
    stored,
    booked,
    ['sales', 'refunds', 'expenses', 'orderCount'],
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
