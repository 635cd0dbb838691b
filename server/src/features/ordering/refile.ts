import {nameKey} from '@coffee/domain';
import type {Supplier} from '@coffee/domain';
import {sql} from 'kysely';
import type {SqlBool} from 'kysely';
import type {ShopScope} from '../../scope/shop';

/**
 * Puts a supplier's present name on all that was entered under any of its names. No version
 * changes, so an edit that waits on a device meets no conflict.
 */
export async function refile(
  {db, shop}: ShopScope,
  {name, formerNames}: Supplier,
): Promise<void> {
  const keys = [name, ...formerNames].map(nameKey);
  const misfiled = db
    .selectFrom('deliveries')
    .where('shop', '=', shop.key)
    .where('supplierKey', 'in', keys)
    .where('supplier', '<>', name);
  await db
    .updateTable('purchases')
    .set({supplier: name})
    .where('shop', '=', shop.key)
    .where(sql<SqlBool>`(date, seq) in ${misfiled.select(['date', 'seq'])}`)
    .execute();
  const credits = db
    .selectFrom('returns')
    .select('id')
    .where('shop', '=', shop.key)
    .where('deliveryId', 'in', misfiled.select('id'));
  // A note that the owner wrote in place of the name stays.
  await db
    .updateTable('transactions')
    .set({note: name})
    .where('shop', '=', shop.key)
    .where('id', 'in', misfiled.select('id').unionAll(credits))
    .where('note', 'in', misfiled.select('supplier'))
    .execute();
  for (const table of ['deliveries', 'purchaseOrders'] as const) {
    await db
      .updateTable(table)
      .set({supplier: name, supplierKey: nameKey(name)})
      .where('shop', '=', shop.key)
      .where('supplierKey', 'in', keys)
      .where('supplier', '<>', name)
      .execute();
  }
}
