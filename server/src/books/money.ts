import {countBooking, MONEY_FIGURES} from '@coffee/domain';
import type {MoneyDays, TransactionType} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SqlBool} from 'kysely';
import {insertRows} from '../db/bulk';
import type {TransactionRow} from '../db/tables';
import {deleteRow} from '../scope/records';
import type {WriteScope} from '../scope/shop';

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

/** All but sales are also asked for in the partial index's own words, so that SQLite uses it. */
export const isOfType = (type: TransactionType): RawBuilder<SqlBool> =>
  type === 'sale'
    ? sql`type = 'sale'`
    : sql`type = ${sql.lit(type)} and type <> 'sale'`;

async function addToDays(
  {db, shop}: WriteScope,
  rows: readonly TransactionRow[],
  sign: 1 | -1,
): Promise<void> {
  const days: MoneyDays = new Map();
  for (const row of rows) countBooking(days, row, sign);
  await insertRows(
    db,
    'moneyDays',
    [...days].map(([day, totals]) => ({shop: shop.key, day, ...totals})),
    {key: ['shop', 'day'], add: MONEY_FIGURES},
  );
}

/** The one way in which money is booked: the transactions and their days' totals together. */
export async function bookTransactions(
  scope: WriteScope,
  transactions: readonly NewTransaction[],
): Promise<void> {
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
    createdAt: given.createdAt ?? scope.now,
    seq: given.seq ?? scope.nextSeq(),
    version: given.version ?? 1,
  }));
  await insertRows(scope.db, 'transactions', rows);
  await addToDays(scope, rows, 1);
}

/** Takes an expense out of the books, and books its changed form if there is one. */
export async function rebookExpense(
  scope: WriteScope,
  old: TransactionRow,
  changes: Partial<NewTransaction> | null,
): Promise<void> {
  await deleteRow(scope, 'transactions', old.id);
  await addToDays(scope, [old], -1);
  if (changes)
    await bookTransactions(scope, [
      {...old, ...changes, version: old.version + 1},
    ]);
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
  await addToDays(scope, rows, -1);
  return rows;
}
