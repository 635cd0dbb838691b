import type {Alert, Topic} from '@coffee/domain';
import type {Db} from '../db/database';
import type {ShopRow} from '../db/tables';
import {found} from '../errors';
import type {Services} from '../services';

/** A transaction on one shop, whose owner has been checked. Every query filters by `shop.key`. */
export interface ShopScope {
  db: Db;
  shop: ShopRow;
  now: number;
}

export interface WriteScope extends ShopScope {
  /** A number above all that the shop has had before: the order of entry. */
  nextSeq: () => number;
  /** Alerts to announce once the write has committed. */
  raised: Alert[];
}

export interface ShopAddress {
  ownerId: string;
  shopId: string;
}

const SEQS_PER_WRITE = 2 ** 23;

export function viewShop<T>(
  {database, clock}: Services,
  {ownerId, shopId}: ShopAddress,
  work: (scope: ShopScope) => Promise<T>,
): Promise<T> {
  return database.read(async db => {
    const shop = await db
      .selectFrom('shops')
      .selectAll()
      .where('id', '=', shopId)
      .where('ownerId', '=', ownerId)
      .executeTakeFirst();
    return work({db, shop: found(shop, 'shop'), now: clock()});
  });
}

/** Runs one write. Updating the shop's row first makes a shop's writes take turns on any engine. */
export async function changeShop<T>(
  {database, clock, events}: Services,
  {ownerId, shopId}: ShopAddress,
  topics: readonly Topic[],
  work: (scope: WriteScope) => Promise<T>,
): Promise<T> {
  const raised: Alert[] = [];
  const {result, tick} = await database.write(async db => {
    const row = await db
      .updateTable('shops')
      .set(eb => ({revision: eb('revision', '+', 1)}))
      .where('id', '=', shopId)
      .where('ownerId', '=', ownerId)
      .returningAll()
      .executeTakeFirst();
    const shop = found(row, 'shop');
    let seq = shop.revision * SEQS_PER_WRITE;
    const scope = {db, shop, now: clock(), nextSeq: () => seq++, raised};
    return {result: await work(scope), tick: shop.revision};
  });
  events.emit('changed', {
    shopId,
    revision: tick,
    topics: raised.length > 0 ? [...topics, 'alerts'] : topics,
  });
  for (const alert of raised) events.emit('alert', ownerId, alert);
  return result;
}
