import {sql} from 'kysely';
import type {Db} from '../database';

/** Rows in a table, then rows that share a shop, then those that share each further column. */
const SHAPE = [1e8, 1e6, 1000, 30, 3];

/**
 * Tells SQLite's planner, once and for all, that a shop has many rows. Left to guess, it
 * takes `shop = ?` to find ten, and walks a shop's whole ledger in search of one item.
 */
export async function fixStatistics(db: Db): Promise<void> {
  await sql`analyze sqlite_schema`.execute(db);
  const {rows} = await sql<{
    table: string;
    index: string;
    unique: number;
    width: number;
  }>`
    select t.name as "table", iif(t.wr and i.origin = 'pk', t.name, i.name) as "index",
      i."unique", (select count(*) from pragma_index_info(i.name)) as width
    from pragma_table_list t, pragma_index_list(t.name) i
    where t.schema = 'main' and (select name from pragma_index_info(i.name) where seqno = 0) = 'shop'
  `.execute(db);
  await sql`delete from sqlite_stat1`.execute(db);
  for (const {table, index, unique, width} of rows) {
    const figures = Array.from({length: width + 1}, (_, column) =>
      unique && column === width ? 1 : (SHAPE[column] ?? 1),
    );
    await sql`insert into sqlite_stat1 values (${table}, ${index}, ${figures.join(' ')})`.execute(
      db,
    );
  }
  await sql`analyze sqlite_schema`.execute(db);
}
