import {toIso} from '@coffee/domain';
import type {
  BodyOf,
  ExpenseInput,
  Page,
  QueryOf,
  Transaction,
} from '@coffee/domain';
import {sql} from 'kysely';
import {within} from '../../db/expressions';
import {pageRows} from '../../db/paging';
import type {TransactionRow} from '../../db/tables';
import {checkVersion, found, Refusal} from '../../errors';
import {findCreated, findRow, findRows} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {checkPhoto} from '../photos/photos';
import {bookTransactions, rebookExpense} from '../../books/money';

async function toTransactions(
  scope: ShopScope,
  rows: TransactionRow[],
): Promise<Transaction[]> {
  const deliveries = await findRows(
    scope,
    'deliveries',
    rows.flatMap(row => row.deliveryId ?? []),
  );
  return rows.map(row => ({
    id: row.id,
    shopId: scope.shop.id,
    version: row.version,
    type: row.type,
    amount: row.amount,
    category: row.category,
    date: row.date,
    note: row.note,
    photoUrl: row.photoUrl,
    orderId: row.orderId,
    deliveryId: row.deliveryId,
    deliveryTotal: deliveries.get(row.deliveryId ?? '')?.total ?? null,
    createdAt: toIso(row.createdAt),
  }));
}

async function load(
  scope: ShopScope,
  id: string,
): Promise<[TransactionRow, Transaction]> {
  const row = found(await findRow(scope, 'transactions', id), 'transaction');
  return [row, found((await toTransactions(scope, [row]))[0], 'transaction')];
}

export const getTransaction = async (
  scope: ShopScope,
  id: string,
): Promise<Transaction> => (await load(scope, id))[1];

export async function listTransactions(
  scope: ShopScope,
  {type, ...paging}: QueryOf<'listTransactions'>,
): Promise<Page<Transaction>> {
  let query = scope.db
    .selectFrom('transactions')
    .selectAll()
    .where('shop', '=', scope.shop.key);
  if (type) query = query.where('type', '=', sql.lit(type));
  // Said in the partial index's own words, so that SQLite uses it.
  if (type && type !== 'sale')
    query = query.where('type', '<>', sql.lit('sale'));
  const {items, nextCursor} = await pageRows(
    query.where(within('date', paging)),
    paging,
    {by: {date: 'text', createdAt: 'int', seq: 'int'}, direction: 'desc'},
  );
  return {items: await toTransactions(scope, items), nextCursor};
}

export async function createExpense(
  scope: WriteScope,
  input: ExpenseInput,
): Promise<Transaction> {
  if (!(await findCreated(scope, 'transactions', input.id))) {
    await checkPhoto(scope, input.photoUrl);
    await bookTransactions(scope, [{...input, type: 'expense'}]);
  }
  return getTransaction(scope, input.id);
}

async function loadExpense(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<[TransactionRow, Transaction]> {
  const [row, record] = await load(scope, id);
  if (row.type !== 'expense') {
    throw new Refusal(
      'read_only',
      'Sales and refunds come from orders and cannot be changed.',
    );
  }
  checkVersion(record, version);
  return [row, record];
}

export async function updateExpense(
  scope: WriteScope,
  id: string,
  patch: BodyOf<'updateExpense'>,
): Promise<Transaction> {
  const [row] = await loadExpense(scope, id, patch.version);
  await checkPhoto(scope, patch.photoUrl);
  await rebookExpense(scope, row, patch);
  return getTransaction(scope, id);
}

export async function deleteExpense(
  scope: WriteScope,
  id: string,
  version: number,
): Promise<Transaction> {
  const [row, record] = await loadExpense(scope, id, version);
  await rebookExpense(scope, row, null);
  return record;
}
