import type {PlacedSale} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SelectQueryBuilder} from 'kysely';
import {deleteRows, insertRows} from '../../db/bulk';
import {codedItem, giveCodes} from '../../db/codes';
import type {Tables, WriteOffRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {sharesIn} from './rows';

type SaleRow = WriteOffRow & {itemId: string};

export const codeOfItem = (
  shop: number,
  itemId: string | RawBuilder<unknown>,
): RawBuilder<number> =>
  sql`(select code from codes where shop = ${shop} and id = ${itemId} and kind = 'item')`;

/** The single write-offs of a shop, or of one of its items. */
export function writeOffsOf(
  {db, shop}: ShopScope,
  itemId?: string,
): SelectQueryBuilder<Tables, 'writeOffs', SaleRow> {
  const all = db
    .selectFrom('writeOffs')
    .selectAll()
    .select(
      sql<string>`(select id from codes where shop = ${shop.key} and code = item)`.as(
        'itemId',
      ),
    )
    .where('shop', '=', shop.key);
  return itemId ? all.where('item', '=', codeOfItem(shop.key, itemId)) : all;
}

export const toSale = (row: SaleRow): PlacedSale => ({
  type: 'sale',
  itemId: row.itemId,
  refId: row.refId,
  at: row.at,
  seq: row.seq,
  part: 0,
  date: row.date,
  state: 'live',
  qty: row.qty,
  shares: row.shares ?? undefined,
});

export async function replaceSales(
  {db, shop: {key: shop}}: ShopScope,
  removed: readonly PlacedSale[],
  added: readonly PlacedSale[],
): Promise<void> {
  const itemIds = new Set([...removed, ...added].map(sale => sale.itemId));
  const items = [...itemIds].map(codedItem);
  const codeOf = await giveCodes(db, shop, items);
  const codes = new Map(items.map(item => [item.id, codeOf(item)]));
  const toRow = (sale: PlacedSale): WriteOffRow => ({
    shop,
    at: sale.at,
    seq: sale.seq,
    item: codes.get(sale.itemId) as number,
    date: sale.date,
    refId: sale.refId,
    qty: sale.qty,
    shares: sharesIn(sale),
  });
  await deleteRows(db, 'writeOffs', removed.map(toRow), ['shop', 'at', 'seq']);
  await insertRows(db, 'writeOffs', added.map(toRow));
}
