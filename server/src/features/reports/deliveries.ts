import {fromMilli, sumBy} from '@coffee/domain';
import type {DeliveriesReport, Period} from '@coffee/domain';
import {total, within} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';

export async function deliveriesReport(
  {db, shop}: ShopScope,
  period: Period,
): Promise<DeliveriesReport> {
  const deliveries = await db
    .selectFrom('deliveries')
    .select(['supplier', 'supplierKey', 'date', 'total', 'otherCharges'])
    .where('shop', '=', shop.key)
    .where(within('date', period))
    .orderBy('date')
    .orderBy('seq')
    .execute();
  const suppliers = new Map<string, DeliveriesReport['suppliers'][number]>();
  const days = new Map<string, DeliveriesReport['days'][number]>();
  for (const {supplier, supplierKey, date, total: amount} of deliveries) {
    const bySupplier = suppliers.get(supplierKey) ?? {
      supplier,
      total: 0,
      count: 0,
    };
    const byDay = days.get(date) ?? {date, total: 0, count: 0};
    for (const group of [bySupplier, byDay]) {
      group.total += amount;
      group.count++;
    }
    suppliers.set(supplierKey, bySupplier);
    days.set(date, byDay);
  }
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
  return {
    total: sumBy(deliveries, delivery => delivery.total),
    count: deliveries.length,
    otherCharges: sumBy(deliveries, delivery => delivery.otherCharges),
    suppliers: [...suppliers.values()].sort((a, b) => b.total - a.total),
    items: items.map(item => ({...item, qty: fromMilli(item.qty)})),
    days: [...days.values()],
  };
}
