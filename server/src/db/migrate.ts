import {sql} from 'kysely';
import type {Database, Db} from './database';
import {initialFormat} from './migrations/initial';
import {secondFormat} from './migrations/second';
import {fixStatistics} from './migrations/statistics';
import type {Migration} from './migrations/table';
import {withScratchOnDisk} from './scrub';

/** Format N is the first N of these. A released one is never edited. */
const MIGRATIONS: Migration[] = [initialFormat, secondFormat];

const MIGRATION_LOCK = 0xc0ffee;

/** The format of a database, which must not be from a newer release. */
export async function readFormat(db: Db): Promise<number> {
  const stored = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', 'format')
    .executeTakeFirst();
  const format = Number(stored?.value ?? 0);
  if (format <= MIGRATIONS.length) return format;
  throw new Error(
    `This database has format ${format}, from a newer release. Upgrade coffee-shop-owner to open it.`,
  );
}

/** One transaction, for which processes that start together take turns. */
async function upgrade(database: Database): Promise<void> {
  await database.write(async db => {
    if (database.engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
    }
    await db.schema
      .createTable('meta')
      .ifNotExists()
      .addColumn('name', 'text', column => column.primaryKey())
      .addColumn('value', 'text', column => column.notNull())
      .execute();
    const format = await readFormat(db);
    if (format === MIGRATIONS.length) return;
    if (format > 0)
      console.error(
        'Upgrading the database. Years of orders take a few minutes.',
      );
    for (const step of MIGRATIONS.slice(format))
      await step(db, database.engine);
    if (database.engine === 'sqlite') await fixStatistics(db);
    const value = String(MIGRATIONS.length);
    await db
      .insertInto('meta')
      .values({name: 'format', value})
      .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
      .execute();
  });
}

export const migrate = (database: Database): Promise<void> =>
  database.engine === 'sqlite'
    ? withScratchOnDisk(database.db, () => upgrade(database))
    : upgrade(database);
