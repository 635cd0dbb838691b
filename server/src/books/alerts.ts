import {DAY, toIso} from '@coffee/domain';
import type {Alert} from '@coffee/domain';
import {bit} from '../db/database';
import type {AlertRow, ShopRow} from '../db/tables';
import type {WriteScope} from '../scope/shop';

/** An alert that the owner has seen needs no mail. */
export const READ = {unread: 0, unmailed: 0};

/** Whether something that arrives now happened long enough ago to be history being loaded. */
export const isHistory = (at: number, now: number): boolean => now - at > DAY;

export const toAlert = (
  shop: Pick<ShopRow, 'id' | 'name'>,
  row: AlertRow,
): Alert => ({
  id: row.id,
  shopId: shop.id,
  shopName: shop.name,
  version: 1,
  kind: row.kind,
  seq: row.seq,
  title: row.title,
  body: row.body,
  refId: row.refId,
  count: row.count,
  read: !row.unread,
  createdAt: toIso(row.createdAt),
});

interface Occasion extends Pick<
  Alert,
  'id' | 'kind' | 'title' | 'body' | 'refId'
> {
  count?: number;
  /** When it happened, if not now. History is never mailed. */
  at?: number;
}

/** Stores an alert and queues its announcement. An id that was raised before does nothing. */
export async function raiseAlert(
  {db, shop, now, nextSeq, raised}: WriteScope,
  {at = now, count = 1, ...alert}: Occasion,
): Promise<void> {
  const row = await db
    .insertInto('alerts')
    .values({
      ...alert,
      count,
      shop: shop.key,
      ownerId: shop.ownerId,
      seq: nextSeq(),
      createdAt: now,
      unread: 1,
      unmailed: bit(!isHistory(at, now)),
      postAt: now,
      attempts: 0,
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row) raised.push(toAlert(shop, row));
}
