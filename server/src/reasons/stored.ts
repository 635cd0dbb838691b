import {isNegative} from '@coffee/domain';
import type {Db} from '../db/database';
import {encodeReasons} from '../db/ratingColumns';
import type {FeedbackRow} from '../db/tables';
import {suggestReasons} from '.';

/** What a shop calls its products and options, and what its rated orders called them. */
async function menuNames(db: Db, shop: number): Promise<string[]> {
  const rows = await db
    .selectFrom('products')
    .select('name')
    .where('shop', '=', shop)
    .union(db.selectFrom('options').select('name').where('shop', '=', shop))
    .union(
      db.selectFrom('ratedProducts').select('name').where('shop', '=', shop),
    )
    .execute();
  return rows.map(({name}) => name);
}

/** Gives one shop's ratings the reasons that count: the owner's, else the service's, else suggested ones. */
export async function withReasons(
  db: Db,
  rows: readonly FeedbackRow[],
): Promise<FeedbackRow[]> {
  let names: string[] | undefined;
  const settled: FeedbackRow[] = [];
  for (const row of rows) {
    let reasons = isNegative(row.rating)
      ? (row.ownReasons ?? row.sentReasons)
      : 0;
    if (reasons === null && row.comment) {
      names ??= await menuNames(db, row.shop);
      reasons = encodeReasons(suggestReasons(row.comment, names));
    }
    settled.push({...row, reasons: reasons ?? 0});
  }
  return settled;
}
