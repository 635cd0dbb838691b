import type {Database, Db, Engine} from './database';
import {initialFormat} from './migrations/initial';

type Migration = (db: Db, engine: Engine) => Promise<void>;

/** Format N is the first N of these. A released one is never edited. */
const MIGRATIONS: Migration[] = [initialFormat];

export async function migrate(database: Database): Promise<void> {
  await database.write(async db => {
    await db.schema
      .createTable('meta')
      .ifNotExists()
      .addColumn('name', 'text', column => column.primaryKey())
      .addColumn('value', 'text', column => column.notNull())
      .execute();
    const stored = await db
      .selectFrom('meta')
      .select('value')
      .where('name', '=', 'format')
      .executeTakeFirst();
    const format = Number(stored?.value ?? 0);
    if (format > MIGRATIONS.length) {
      throw new Error(
        `This database has format ${format}, from a newer release. Upgrade coffee-shop-owner to open it.`,
      );
    }
    if (format === MIGRATIONS.length) return;
    for (const step of MIGRATIONS.slice(format))
      await step(db, database.engine);
    const value = String(MIGRATIONS.length);
    await db
      .insertInto('meta')
      .values({name: 'format', value})
      .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
      .execute();
  });
}
