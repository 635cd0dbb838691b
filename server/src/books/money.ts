import {insertRows} from '../db/bulk';
import type {MoneyDayRow, TransactionRow} from '../db/tables';
import {deleteRow} from '../scope/records';
import type {WriteScope} from '../scope/shop';

export type NewTransaction = Pick<
  TransactionRow,
  'id' | 'type' | 'amount' | 'date'
> &
  Partial<Omit<TransactionRow, 'shop'>>;

const COLUMN = {sale: 'sales', refund: 'refunds', expense: 'expenses'} as const;

async function addToDays(
  {db, shop}: WriteScope,
  rows: readonly TransactionRow[],
  sign: 1 | -1,
): Promise<void> {
  const days = new Map<string, MoneyDayRow>();
  for (const {date, type, amount} of rows) {
    const day = days.get(date) ?? {
      shop: shop.key,
      day: date,
      sales: 0,
      refunds: 0,
      expenses: 0,
      orderCount: 0,
    };
    day[COLUMN[type]] += sign * amount;
    if (type === 'sale') day.orderCount += sign;
    days.set(date, day);
  }
  await insertRows(db, 'moneyDays', [...days.values()], {
    key: ['shop', 'day'],
    add: ['sales', 'refunds', 'expenses', 'orderCount'],
  });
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
