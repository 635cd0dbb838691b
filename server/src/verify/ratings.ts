import {contentsOf} from '@coffee/domain/model';
import type {PackedMonth} from '@coffee/domain/model';
import {monthsFromFeedback} from '../db/ratingMonths';
import type {ShopScope} from '../scope/shop';

/** Packs every month's ratings again, and names the stored months that differ. */
export async function checkRatingMonths({
  db,
  shop,
}: ShopScope): Promise<string[]> {
  const rows = await db
    .selectFrom('ratingMonths')
    .selectAll()
    .where('shop', '=', shop.key)
    .execute();
  const stored = new Map(rows.map(row => [row.month, row]));
  const due = new Map<string, PackedMonth>();
  for await (const packed of monthsFromFeedback(db, shop.key))
    due.set(packed.month, packed);
  return [...new Set([...stored.keys(), ...due.keys()])]
    .filter(key => contentsOf(stored.get(key)) !== contentsOf(due.get(key)))
    .map(month => `ratingMonths of ${month} differ from the ratings`);
}
