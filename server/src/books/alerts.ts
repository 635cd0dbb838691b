import {toIso} from '@coffee/domain';
import type {Alert} from '@coffee/domain';
import type {AlertRow} from '../db/tables';
import type {WriteScope} from '../scope/shop';

export const toAlert = (shopId: string, row: AlertRow): Alert => ({
  id: row.id,
  shopId,
  version: 1,
  kind: row.kind,
  seq: row.seq,
  title: row.title,
  body: row.body,
  refId: row.refId,
  createdAt: toIso(row.createdAt),
});

/** Stores an alert and queues its announcement. An id that was raised before does nothing. */
export async function raiseAlert(
  {db, shop, now, nextSeq, raised}: WriteScope,
  alert: Pick<Alert, 'id' | 'kind' | 'title' | 'body' | 'refId'>,
): Promise<void> {
  const row = await db
    .insertInto('alerts')
    .values({
      ...alert,
      shop: shop.key,
      seq: nextSeq(),
      createdAt: now,
      postAt: now,
      attempts: 0,
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row) raised.push(toAlert(shop.id, row));
}
