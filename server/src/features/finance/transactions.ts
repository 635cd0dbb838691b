import {holdsItsTax, isPayment, TAX_TOO_LARGE, toIso} from '@coffee/domain';
import type {
  BodyOf,
  ExpenseInput,
  Page,
  QueryOf,
  Transaction,
} from '@coffee/domain';
import {within} from '../../db/expressions';
import {pageRows} from '../../db/paging';
import type {TransactionRow} from '../../db/tables';
import {checkVersion, found, invalid, Refusal} from '../../errors';
import {findCreated, findRow, findRows} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {postDocument} from '../../books/documents';
import {checkPhoto} from '../photos/photos';
import {BOOKING_ORDER, isNoSale, isOfType} from '../../books/money';
import {paymentMethodsOf} from '../../books/sales/payments';

async function toTransactions(
  scope: ShopScope,
  rows: TransactionRow[],
): Promise<Transaction[]> {
  const deliveries = await findRows(
    scope,
    'deliveries',
    rows.flatMap(row => row.deliveryId ?? []),
  );
  const methods = await paymentMethodsOf(scope, rows);
  return rows.map(row => ({
    id: row.id,
    shopId: scope.shop.id,
    version: row.version,
    type: row.type,
    amount: row.amount,
    tax: row.tax,
    tip: row.tip,
    paymentMethod: methods.get(row.orderId) ?? null,
    category: row.category,
    date: row.date,
    note: row.note,
    photoUrl: row.photoUrl,
    orderId: row.orderId,
    deliveryId: row.deliveryId,
    shiftId: row.shiftId,
    seriesId: row.seriesId,
    deliveryTotal:
      row.type === 'expense'
        ? (deliveries.get(row.deliveryId ?? '')?.total ?? null)
        : null,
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
  {
    type,
    sales,
    refunds,
    category,
    shiftId,
    ...paging
  }: QueryOf<'listTransactions'>,
): Promise<Page<Transaction>> {
  let query = scope.db
    .selectFrom('transactions')
    .selectAll()
    .where('shop', '=', scope.shop.key);
  if (type) query = query.where(isOfType(type));
  if (sales === false) query = query.where(isNoSale);
  if (refunds === false) query = query.where('type', '<>', 'refund');
  if (shiftId) query = query.where('shiftId', '=', shiftId);
  if (category !== undefined) {
    query = query
      .where(isNoSale)
      .where('orderId', 'is', null)
      .where('deliveryId', 'is', null)
      .where('category', category ? '=' : 'is', category || null);
  }
  const {items, nextCursor} = await pageRows(
    query.where(within('date', paging)),
    paging,
    {by: BOOKING_ORDER, direction: 'desc'},
  );
  return {items: await toTransactions(scope, items), nextCursor};
}

export function checkTax(expense: Parameters<typeof holdsItsTax>[0]): void {
  if (!holdsItsTax(expense)) throw invalid('tax', TAX_TOO_LARGE);
}

export async function createExpense(
  scope: WriteScope,
  input: ExpenseInput,
): Promise<Transaction> {
  if (!(await findCreated(scope, 'transactions', input.id))) {
    checkTax(input);
    await checkPhoto(scope, input.photoUrl);
    await postDocument(scope, {after: {expense: input}});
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
      isPayment(row)
        ? 'Sales and refunds come from orders and cannot be changed.'
        : 'A supplier credit comes from a return. Open its delivery to change it.',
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
  const expense = {...row, ...patch};
  checkTax(expense);
  await checkPhoto(scope, patch.photoUrl);
  await postDocument(scope, {before: {expense: row}, after: {expense}});
  return getTransaction(scope, id);
}

export async function deleteExpense(
  scope: WriteScope,
  id: string,
  version: number,
): Promise<Transaction> {
  const [row, record] = await loadExpense(scope, id, version);
  await postDocument(scope, {before: {expense: row}});
  return record;
}
