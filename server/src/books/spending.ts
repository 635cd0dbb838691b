import {flowOf, isPayment} from '@coffee/domain';
import type {Period} from '@coffee/domain';
import {bit} from '../db/database';
import {total, within} from '../db/expressions';
import type {SpendingDayRow, TransactionRow} from '../db/tables';
import type {ShopScope} from '../scope/shop';
import {entry, RunningTotals} from './sales/runningTotals';
import type {Sign, TotalsTable} from './sales/runningTotals';

/** What a write changes in the daily totals of expenses by category. */
export class SpendingTotals extends RunningTotals {
  private readonly days = new Map<string, SpendingDayRow>();

  count(transaction: TransactionRow, sign: Sign): void {
    if (isPayment(transaction)) return;
    const {shop, date: day, amount, tax} = transaction;
    const category = transaction.category ?? '';
    const fromSupplier = bit(transaction.deliveryId !== null);
    const row = entry(this.days, day + fromSupplier + category, () => ({
      shop,
      day,
      fromSupplier,
      category,
      amount: 0,
      tax: 0,
    }));
    const spent = flowOf(transaction) > 0 ? -sign : sign;
    row.amount += spent * amount;
    row.tax += spent * (tax ?? 0);
  }

  tables(): TotalsTable[] {
    return [
      {
        table: 'spendingDays',
        rows: [...this.days.values()],
        key: ['shop', 'day', 'fromSupplier', 'category'],
        add: ['amount', 'tax'],
      },
    ];
  }
}

export interface Spending {
  category: string | null;
  /** Whether these are deliveries and their credits. */
  fromSupplier: boolean;
  amount: number;
  /** Within the amount. */
  tax: number;
}

/** A period's expenses less supplier credits by category, largest first. */
export async function spendingOf(
  {db, shop}: ShopScope,
  period: Period,
): Promise<Spending[]> {
  const rows = await db
    .selectFrom('spendingDays')
    .select([
      'category',
      'fromSupplier',
      total('amount').as('amount'),
      total('tax').as('tax'),
    ])
    .where('shop', '=', shop.key)
    .where(within('day', period))
    .groupBy(['category', 'fromSupplier'])
    .orderBy('amount', 'desc')
    .orderBy('category')
    .execute();
  return rows
    .filter(({amount, tax}) => amount !== 0 || tax !== 0)
    .map(row => ({
      ...row,
      category: row.category || null,
      fromSupplier: row.fromSupplier === 1,
    }));
}
