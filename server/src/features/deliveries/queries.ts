import {
  canEditDelivery,
  DELIVERY_EDIT_WINDOW,
  fromMilli,
  fromNano,
  groupBy,
  invoiceKey,
  nameKey,
  toIso,
} from '@coffee/domain';
import type {
  Delivery,
  DeliveryLine,
  Measure,
  Page,
  Purchase,
  Purchasing,
  QueryOf,
  Return,
  ReturnLine,
} from '@coffee/domain';
import {sql} from 'kysely';
import type {SqlBool} from 'kysely';
import {within} from '../../db/expressions';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {
  DeliveryRow,
  PurchaseRow,
  ReturnRow,
  TransactionRow,
} from '../../db/tables';
import {found} from '../../errors';
import {findRow, findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {presentName} from '../ordering/suppliers';
import {getStockItem} from '../stock/items';
import {IS_OWED} from './owed';

export const linesOf = (row: DeliveryRow): DeliveryLine[] =>
  JSON.parse(row.lines) as DeliveryLine[];

export const toReturn = (
  scope: ShopScope,
  row: ReturnRow,
  supplier: string,
): Return => ({
  id: row.id,
  shopId: scope.shop.id,
  // A return is never edited, only undone.
  version: 1,
  deliveryId: row.deliveryId,
  supplier,
  date: row.date,
  at: toIso(row.at),
  reason: row.reason,
  lines: JSON.parse(row.lines) as ReturnLine[],
  tax: row.tax,
  total: row.total,
  note: row.note,
  createdAt: toIso(row.createdAt),
});

type Expense = Pick<
  TransactionRow,
  'id' | 'amount' | 'date' | 'tax' | 'shiftId'
>;

export const deliveryWith = (
  scope: ShopScope,
  row: DeliveryRow,
  expense: Expense | null,
  returns: Return[],
): Delivery => ({
  id: row.id,
  shopId: scope.shop.id,
  version: row.version,
  supplier: row.supplier,
  date: row.date,
  receivedAt: toIso(row.receivedAt),
  lines: linesOf(row),
  otherCharges: row.otherCharges,
  tax: row.tax,
  total: row.total,
  invoiceNumber: row.invoiceNumber,
  dueDate: row.dueDate,
  paidDate: row.paidDate,
  shiftId: expense?.shiftId ?? null,
  purchaseOrderId: row.purchaseOrderId,
  returns: returns.map(one => ({...one, supplier: row.supplier})),
  photoUrl: row.photoUrl,
  createdAt: toIso(row.createdAt),
  editableUntil: toIso(row.createdAt + DELIVERY_EDIT_WINDOW),
  editable: canEditDelivery(row.createdAt, scope.now),
  expense: expense
    ? {id: expense.id, amount: expense.amount, date: expense.date}
    : null,
  expenseChanged: expense
    ? expense.amount !== row.total ||
      expense.date !== row.date ||
      (expense.tax ?? 0) !== row.tax
    : row.total > 0,
});

async function toDeliveries(
  scope: ShopScope,
  rows: DeliveryRow[],
): Promise<Delivery[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(row => row.id);
  const expenses = await findRows(scope, 'transactions', ids);
  const returns = groupBy(
    await scope.db
      .selectFrom('returns')
      .selectAll()
      .where('shop', '=', scope.shop.key)
      .where('deliveryId', 'in', ids)
      .orderBy('seq')
      .execute(),
    one => one.deliveryId,
  );
  return rows.map(row =>
    deliveryWith(
      scope,
      row,
      expenses.get(row.id) ?? null,
      (returns.get(row.id) ?? []).map(one =>
        toReturn(scope, one, row.supplier),
      ),
    ),
  );
}

export const toDelivery = async (
  scope: ShopScope,
  row: DeliveryRow,
): Promise<Delivery> =>
  found((await toDeliveries(scope, [row]))[0], 'delivery');

export const deliveryRow = async (
  scope: ShopScope,
  id: string,
): Promise<DeliveryRow> =>
  found(await findRow(scope, 'deliveries', id), 'delivery');

export async function listDeliveries(
  scope: ShopScope,
  {supplier, invoiceNumber, owed, ...paging}: QueryOf<'listDeliveries'>,
): Promise<Page<Delivery>> {
  let query = scope.db
    .selectFrom('deliveries')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .where(within('date', paging));
  if (supplier)
    query = query.where(
      'supplierKey',
      '=',
      nameKey(await presentName(scope, supplier)),
    );
  if (invoiceNumber)
    query = query.where('invoiceKey', '=', invoiceKey(invoiceNumber));
  if (owed) query = query.where(IS_OWED);
  const {items, nextCursor} = await pageRows(query, paging, {
    by: {date: 'text', seq: 'int'},
    direction: 'desc',
  });
  return {items: await toDeliveries(scope, items), nextCursor};
}

const toPurchase = (row: PurchaseRow): Purchase => ({
  itemId: row.itemId,
  deliveryId: row.deliveryId,
  supplier: row.supplier,
  date: row.date,
  qty: fromMilli(row.qty),
  unitCost: fromNano(BigInt(row.unitCost)),
  total: row.total,
  pack: row.pack === null ? null : (JSON.parse(row.pack) as Measure),
});

export async function listPurchases(
  scope: ShopScope,
  itemId: string,
  paging: PageQuery,
): Promise<Page<Purchase>> {
  await getStockItem(scope, itemId);
  const page = await pageRows(
    scope.db
      .selectFrom('purchases')
      .selectAll()
      .where('shop', '=', scope.shop.key)
      .where('itemId', '=', itemId),
    paging,
    {by: {date: 'text', seq: 'int', line: 'int'}, direction: 'desc'},
  );
  return mapPage(page, toPurchase);
}

const MOST_SUPPLIERS = 200;

export async function purchasing(scope: ShopScope): Promise<Purchasing> {
  const {db, shop} = scope;
  const suppliers = db
    .selectFrom('deliveries')
    .select('supplierKey')
    .distinct()
    .where('shop', '=', shop.key);
  const deliveries = await db
    .selectFrom(suppliers.as('s'))
    .crossJoin('deliveries as d')
    .selectAll('d')
    .where('d.shop', '=', shop.key)
    .where(
      sql<SqlBool>`d.id = (select id from deliveries
        where shop = ${shop.key} and "supplierKey" = s."supplierKey"
        order by date desc, seq desc limit 1)`,
    )
    .orderBy('d.date', 'desc')
    .orderBy('d.seq', 'desc')
    .limit(MOST_SUPPLIERS)
    .execute();
  // A free line says nothing about the price.
  const purchases = await db
    .selectFrom('stockItems as i')
    .crossJoin('purchases as p')
    .selectAll('p')
    .where('i.shop', '=', shop.key)
    .whereRef('p.shop', '=', 'i.shop')
    .where(
      sql<SqlBool>`(p.date, p.seq, p.line) = (select date, seq, line from purchases
        where shop = i.shop and "itemId" = i.id and total > 0
        order by date desc, seq desc, line desc limit 1)`,
    )
    .orderBy('i.id')
    .execute();
  return {
    lastDeliveries: await toDeliveries(scope, deliveries),
    lastPurchases: purchases.map(toPurchase),
  };
}
