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
  const bought = db
    .selectFrom('purchases')
    .select(['itemId', total('qty').as('qty'), total('total').as('total')])
    .where('shop', '=', shop.key)
    .where(within('date', period))
    .groupBy('itemId');
  const items = await db
    .selectFrom(bought.as('p'))
    .innerJoin('stockItems as i', join =>
      join.on('i.shop', '=', shop.key).onRef('i.id', '=', 'p.itemId'),
    )
    .select(['itemId', 'name', 'unit', 'qty', 'total'])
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
