import {fromMilli, NO_DELIVERIES, withDeliveries} from '@coffee/domain';
import type {DeliveriesReport, Period} from '@coffee/domain';
import {total, within} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';

export async function deliveriesReport(
  {db, shop}: ShopScope,
  period: Period,
): Promise<DeliveriesReport> {
  const deliveries = await db
    .selectFrom('deliveries')
    .select(['supplier', 'date', 'total', 'otherCharges'])
    .where('shop', '=', shop.key)
    .where(within('date', period))
    .orderBy('date')
    .orderBy('seq')
    .execute();
  // Items first, so that each one's purchases are a run of the index and need no sorting.
  const items = await db
    .selectFrom('stockItems as i')
    .crossJoin('purchases as p')
    .select([
      'i.id as itemId',
      'name',
      'unit',
      total('qty').as('qty'),
      total('total').as('total'),
    ])
    .where('i.shop', '=', shop.key)
    .whereRef('p.shop', '=', 'i.shop')
    .whereRef('p.itemId', '=', 'i.id')
    .where(within('date', period))
    .groupBy(['i.shop', 'i.id'])
    .orderBy('total', 'desc')
    .orderBy('sortKey')
    .execute();
  return withDeliveries(
    NO_DELIVERIES,
    deliveries,
    items.map(item => ({...item, qty: fromMilli(item.qty)})),
  );
}
