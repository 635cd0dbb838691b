import {MOST_UNREAD} from '@coffee/domain';
import type {Alert, Page} from '@coffee/domain';
import {sql} from 'kysely';
import {READ, toAlert} from '../../books/alerts';
import type {Db} from '../../db/database';
import {pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {AlertRow} from '../../db/tables';

/** Written into the statement, since a partial index is not chosen for a bound value. */
export const YES = sql.lit(1);

/** Makes records of one owner's alerts, from whichever shops. */
export async function toAlerts(
  db: Db,
  ownerId: string,
  rows: readonly AlertRow[],
): Promise<Alert[]> {
  const shops = await db
    .selectFrom('shops')
    .select(['key', 'id', 'name'])
    .where('ownerId', '=', ownerId)
    .execute();
  const byKey = new Map(shops.map(shop => [shop.key, shop]));
  return rows.flatMap(row => {
    const shop = byKey.get(row.shop);
    return shop ? toAlert(shop, row) : [];
  });
}

export async function listInbox(
  db: Db,
  ownerId: string,
  query: PageQuery,
): Promise<Page<Alert>> {
  const {items, nextCursor} = await pageRows(
    db.selectFrom('alerts').selectAll().where('ownerId', '=', ownerId),
    query,
    {by: {createdAt: 'int', shop: 'int', seq: 'int'}, direction: 'desc'},
  );
  return {items: await toAlerts(db, ownerId, items), nextCursor};
}

export async function countUnread(db: Db, ownerId: string): Promise<number> {
  const rows = await db
    .selectFrom('alerts')
    .select('createdAt')
    .where('ownerId', '=', ownerId)
    .where('unread', '=', YES)
    .limit(MOST_UNREAD)
    .execute();
  return rows.length;
}

export async function readUntil(
  db: Db,
  ownerId: string,
  until: number,
): Promise<void> {
  await db
    .updateTable('alerts')
    .set(READ)
    .where('ownerId', '=', ownerId)
    .where('unread', '=', YES)
    .where('createdAt', '<=', until)
    .execute();
}
