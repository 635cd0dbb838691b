import {sql} from 'kysely';
import type {Database, Db} from './database';

const MARK = 'scrub';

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
    // The rewrite makes a whole copy, which must not be held in memory.
    await sql`pragma temp_store = file`.execute(alone);
    await sql`vacuum`
      .execute(alone)
      .finally(() => sql`pragma temp_store = memory`.execute(alone));
    const {rows} = await sql<{
      busy: number;
    }>`pragma wal_checkpoint(truncate)`.execute(alone);
    if (!rows[0]?.busy)
      await alone.deleteFrom('meta').where('name', '=', MARK).execute();
  });
}
