import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import type {Database} from './database';
import {postgresChannel} from './postgresChannel';
import type {Tables} from './tables';

const {INT8, NUMERIC} = pg.types.builtins;
const types = new pg.TypeOverrides();
// The limits on input keep whole numbers and their sums within 2^53.
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

export async function openPostgres(
  connectionString: string,
): Promise<Database> {
  const config = {
    connectionString,
    application_name: 'coffee-shop-owner',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
  const pool = new pg.Pool({
    ...config,
    types,
    max: 10,
    // A process that hangs must not hold a shop's lock for good.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails its query and leaves the pool; unheard, it would end the process.
  pool
    .on('error', () => {})
    .on('connect', client => client.on('error', () => {}));
  const db = new Kysely<Tables>({dialect: new PostgresDialect({pool})});
  await sql`select 1`
    .execute(db)
    .catch(async ({message, code}: NodeJS.ErrnoException) => {
      await db.destroy();
      throw new Error(
        `Cannot connect to PostgreSQL. Check DATABASE_URL. (${message || code})`,
      );
    });
  return {
    engine: 'postgres',
    db,
    read: work =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(work),
    write: work =>
      db.transaction().setIsolationLevel('read committed').execute(work),
    openChannel: listener => postgresChannel(config, listener),
    close: () => db.destroy(),
  };
}
