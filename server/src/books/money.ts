import {countBooking, MONEY_FIGURES} from '@coffee/domain';
import type {MoneyDays, TransactionType} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SqlBool} from 'kysely';
import {insertRows} from '../db/bulk';
import type {TransactionRow} from '../db/tables';
import {invalid} from '../errors';
import {deleteRow, findRow} from '../scope/records';
import type {WriteScope} from '../scope/shop';
import {SalesTotals} from './sales/salesTotals';
import {uncheckShifts} from './sales/shifts';
import {SpendingTotals} from './spending';

export type NewTransaction = Pick<
  TransactionRow,
  'id' | 'type' | 'amount' | 'date'
> &
  Partial<Omit<TransactionRow, 'shop'>>;

export const BOOKING_ORDER = {
  date: 'text',
  createdAt: 'int',
  seq: 'int',
} as const;

/** In the partial indexes' own words, so that SQLite uses them. */
export const isNoSale = sql<SqlBool>`type <> 'sale'`;

export const isOfType = (type: TransactionType): RawBuilder<SqlBool> =>
  type === 'sale'
    ? sql`type = 'sale'`
    : sql`type = ${sql.lit(type)} and ${isNoSale}`;

/** Brings the totals of days, categories and tills into line with the transactions that went and came. */
async function keepTotals(
  scope: WriteScope,
  gone: readonly TransactionRow[],
  booked: readonly TransactionRow[],
): Promise<void> {
  const {db, shop} = scope;
  const days: MoneyDays = new Map();
  const tills = new SalesTotals(scope);
  const spending = new SpendingTotals(scope);
  for (const [sign, rows] of [
    [-1, gone],
    [1, booked],
  ] as const) {
    for (const row of rows) {
      countBooking(days, row, sign);
      tills.countPaidOut(row, sign);
      spending.count(row, sign);
    }
  }
  await insertRows(
    db,
    'moneyDays',
    [...days].map(([day, totals]) => ({shop: shop.key, day, ...totals})),
    {key: ['shop', 'day'], add: MONEY_FIGURES},
  );
  await spending.save();
  await tills.save();
  await uncheckShifts(scope, tills.changedTills());
}

async function insertTransactions(
  scope: WriteScope,
  transactions: readonly NewTransaction[],
): Promise<TransactionRow[]> {
  for (const {shiftId} of transactions) {
    if (shiftId && !(await findRow(scope, 'shifts', shiftId)))
      throw invalid('shiftId', 'This shift does not exist');
  }
  const rows = transactions.map((given): TransactionRow => ({
    shop: scope.shop.key,
    id: given.id,
    type: given.type,
    amount: given.amount,
    tax: given.tax ?? null,
    tip: given.tip ?? null,
    category: given.category || null,
    date: given.date,
    note: given.note || null,
    photoUrl: given.photoUrl ?? null,
    orderId: given.orderId ?? null,
    deliveryId: given.deliveryId ?? null,
    shiftId: given.shiftId ?? null,
    seriesId: given.seriesId ?? null,
    createdAt: given.createdAt ?? scope.now,
    seq: given.seq ?? scope.nextSeq(),
    version: given.version ?? 1,
  }));
  await insertRows(scope.db, 'transactions', rows);
  return rows;
}

/** The one way in which money is booked: the transactions and their totals together. */
export async function bookTransactions(
  scope: WriteScope,
  transactions: readonly NewTransaction[],
): Promise<void> {
  await keepTotals(scope, [], await insertTransactions(scope, transactions));
}

/** Takes an expense out of the books, and books its changed form if there is one. */
export async function rebookExpense(
  scope: WriteScope,
  old: TransactionRow,
  changes: Partial<NewTransaction> | null,
): Promise<void> {
  await deleteRow(scope, 'transactions', old.id);
  const next = changes ? [{...old, ...changes, version: old.version + 1}] : [];
  await keepTotals(scope, [old], await insertTransactions(scope, next));
}

/** Takes sales or refunds out of the books, for their corrected forms to be booked. */
export async function unbookPayments(
  scope: WriteScope,
  ids: readonly string[],
): Promise<TransactionRow[]> {
  if (ids.length === 0) return [];
  const rows = await scope.db
    .deleteFrom('transactions')
    .where('shop', '=', scope.shop.key)
    .where('id', 'in', ids)
    .returningAll()
    .execute();
  await keepTotals(scope, rows, []);
  return rows;
}
