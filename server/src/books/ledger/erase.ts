import {LIMITS} from '@coffee/domain';
import type {ShopScope} from '../../scope/shop';

/** Those of some items that have a standing move which was entered after `seq`. */
export async function itemsMovedSince(
  {db, shop}: ShopScope,
  itemIds: readonly string[],
  seq: number,
): Promise<Set<string>> {
  const moved = new Set<string>();
  for (let i = 0; i < itemIds.length; i += LIMITS.page) {
    const rows = await db
      .selectFrom('moves')
      .select('itemId')
      .distinct()
      .where('shop', '=', shop.key)
      .where('itemId', 'in', itemIds.slice(i, i + LIMITS.page))
      .where('state', '=', 'live')
      .where('lastSeq', '>', seq)
      .execute();
    for (const {itemId} of rows) moved.add(itemId);
  }
  return moved;
}

/** Removes all that the ledger holds of some items, which have no sale standing and which the caller then deletes. */
export async function eraseItems(
  {db, shop}: ShopScope,
  itemIds: readonly string[],
): Promise<void> {
  for (let i = 0; i < itemIds.length; i += LIMITS.page) {
    for (const table of ['moves', 'stockDays'] as const) {
      await db
        .deleteFrom(table)
        .where('shop', '=', shop.key)
        .where('itemId', 'in', itemIds.slice(i, i + LIMITS.page))
        .execute();
    }
  }
}
