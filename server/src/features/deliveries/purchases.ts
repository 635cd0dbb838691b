import {linesAsPriced, toMilli, toNano} from '@coffee/domain';
import type {Delivery} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {DeliveryRow} from '../../db/tables';
import type {WriteScope} from '../../scope/shop';

/** A delivery as it is kept, and as it is read. */
export type Stored = [row: DeliveryRow, delivery: Delivery];

/** Keeps the price history in step with a delivery and its credits. Either form of it may be absent. */
export async function recordPurchases(
  {db}: WriteScope,
  old: DeliveryRow | null,
  stored: Stored | null,
): Promise<void> {
  if (old) {
    const {shop, date, seq} = old;
    await db
      .deleteFrom('purchases')
      .where(eb => eb.and({shop, date, seq}))
      .execute();
  }
  if (!stored) return;
  const [next, delivery] = stored;
  await insertRows(
    db,
    'purchases',
    linesAsPriced(delivery).map(
      ({itemId, qty, unitCost, total, pack}, line) => ({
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
      }),
    ),
  );
}
