import {toMilli, toNano} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {DeliveryRow} from '../../db/tables';
import type {WriteScope} from '../../scope/shop';
import {linesOf} from './queries';

/** Keeps the price history in step with a delivery. Either form of it may be absent. */
export async function recordPurchases(
  {db}: WriteScope,
  old: DeliveryRow | null,
  next: DeliveryRow | null,
): Promise<void> {
  if (old) {
    const {shop, date, seq} = old;
    await db
      .deleteFrom('purchases')
      .where(eb => eb.and({shop, date, seq}))
      .execute();
  }
  if (!next) return;
  await insertRows(
    db,
    'purchases',
    linesOf(next).map(({itemId, qty, unitCost, total, pack}, line) => ({
      shop: next.shop,
      date: next.date,
      seq: next.seq,
      line,
      itemId,
      deliveryId: next.id,
      supplier: next.supplier,
      qty: toMilli(qty),
      unitCost: toNano(unitCost).toString(),
      total,
      pack: pack && JSON.stringify(pack),
    })),
  );
}
