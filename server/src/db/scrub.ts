import {sql} from 'kysely';
import type {Database, Db} from './database';

const MARK = 'scrub';

/** For work on SQLite that makes a scratch copy of a whole file or table, which must not be held in memory. */
export async function withScratchOnDisk(
  db: Db,
  work: () => Promise<unknown>,
): Promise<void> {
  await sql`pragma temp_store = file`.execute(db);
  await work().finally(() => sql`pragma temp_store = memory`.execute(db));
}

/** Notes, in the transaction that deletes them, that rows must also leave the files. */
export async function markForScrub(db: Db): Promise<void> {
  await db
    .insertInto('meta')
    .values({name: MARK, value: ''})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/**
 * Rewrites SQLite's file and empties its log, since deleted rows linger in both. If that
 * fails, or a backup is reading, the mark stays for the next try.
 */
export async function scrubIfMarked({db, engine}: Database): Promise<void> {
  if (engine !== 'sqlite') return;
  const mark = await db
    .selectFrom('meta')
    .select('name')
    .where('name', '=', MARK)
    .executeTakeFirst();
  if (!mark) return;
  await db.connection().execute(async alone => {
    await withScratchOnDisk(alone, () => sql`vacuum`.execute(alone));
    const {rows} = await sql<{
      busy: number;
    }>`pragma wal_checkpoint(truncate)`.execute(alone);
    if (!rows[0]?.busy)
      await alone.deleteFrom('meta').where('name', '=', MARK).execute();
  });
}
