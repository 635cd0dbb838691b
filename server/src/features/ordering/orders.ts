import {LIMITS, nameKey, orderBroughtBy} from '@coffee/domain';
import type {
  ArrivedGoods,
  BodyOf,
  Page,
  PurchaseOrder,
  PurchaseOrderInput,
} from '@coffee/domain';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {PurchaseOrderRow} from '../../db/tables';
import {checkVersion, found, Refusal} from '../../errors';
import {deleteRow, findCreated, findRow, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {presentName} from './suppliers';

const toOrder = ({shop}: ShopScope, row: PurchaseOrderRow): PurchaseOrder => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  supplier: row.supplier,
  date: row.date,
  lines: JSON.parse(row.lines) as PurchaseOrder['lines'],
  deliveryId: row.deliveryId,
});

async function contentsOf(
  scope: ShopScope,
  input: PurchaseOrderInput,
): Promise<
  Pick<PurchaseOrderRow, 'supplier' | 'supplierKey' | 'date' | 'lines'>
> {
  const supplier = await presentName(scope, input.supplier);
  const lines = input.lines.map(({itemId, qty, pack = null}) => ({
    itemId,
    qty,
    pack,
  }));
  return {
    supplier,
    supplierKey: nameKey(supplier),
    date: input.date,
    lines: JSON.stringify(lines),
  };
}

export async function listPurchaseOrders(
  scope: ShopScope,
  paging: PageQuery,
): Promise<Page<PurchaseOrder>> {
  const page = await pageRows(
    scope.db
      .selectFrom('purchaseOrders')
      .selectAll()
      .where('shop', '=', scope.shop.key)
      .where('deliveryId', 'is', null),
    paging,
    {
      by: {date: 'text', id: 'text'},
      direction: 'asc',
      defaultLimit: LIMITS.page,
    },
  );
  return mapPage(page, row => toOrder(scope, row));
}

export const getPurchaseOrder = async (
  scope: ShopScope,
  id: string,
): Promise<PurchaseOrder> =>
  toOrder(scope, found(await findRow(scope, 'purchaseOrders', id), 'order'));

export async function createPurchaseOrder(
  scope: ShopScope,
  input: PurchaseOrderInput,
): Promise<PurchaseOrder> {
  const existing = await findCreated(scope, 'purchaseOrders', input.id);
  if (existing) return toOrder(scope, existing);
  const row: PurchaseOrderRow = {
    ...(await contentsOf(scope, input)),
    shop: scope.shop.key,
    id: input.id,
    deliveryId: null,
    version: 1,
  };
  await scope.db.insertInto('purchaseOrders').values(row).execute();
  return toOrder(scope, row);
}

export async function updatePurchaseOrder(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updatePurchaseOrder'>,
): Promise<PurchaseOrder> {
  const current = await getPurchaseOrder(scope, id);
  if (current.deliveryId) {
    throw new Refusal(
      'read_only',
      'This order has been received. Edit its delivery, or place a new order.',
    );
  }
  checkVersion(current, patch.version);
  const row = await updateRow(scope, 'purchaseOrders', id, {
    ...(await contentsOf(scope, {...current, ...patch})),
    version: current.version + 1,
  });
  return toOrder(scope, row);
}

export async function deletePurchaseOrder(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<PurchaseOrder> {
  const current = await getPurchaseOrder(scope, id);
  checkVersion(current, version);
  await deleteRow(scope, 'purchaseOrders', id);
  return current;
}

/** Closes the order that a new delivery brings. The goods came even if that order is gone, so nothing is refused. */
export async function receiveOrders(
  scope: ShopScope,
  delivery: ArrivedGoods & {id: string},
): Promise<void> {
  const {items: open} = await listPurchaseOrders(scope, {});
  const order = orderBroughtBy(delivery, open);
  if (!order) return;
  await updateRow(scope, 'purchaseOrders', order.id, {deliveryId: delivery.id});
}

/** Puts back on order what a deleted delivery had brought. */
export async function reopenOrders(
  {db, shop}: ShopScope,
  deliveryId: string,
): Promise<void> {
  await db
    .updateTable('purchaseOrders')
    .set({deliveryId: null})
    .where('shop', '=', shop.key)
    .where('deliveryId', '=', deliveryId)
    .execute();
}
