import Sqlite from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';
import type {Driver} from 'kysely';
import type {Database, Db} from './database';
import {CachingDriver} from './sqliteDriver';

const PRAGMAS = [
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
  'cache_size = -16000',
  'journal_size_limit = 67108864',
];

function connect(file: string): Db {
  const sqlite = new Sqlite(file);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  return new Kysely({
    dialect: new (class extends SqliteDialect {
      override createDriver(): Driver {
        return new CachingDriver(sqlite);
      }
    })({database: sqlite}),
  });
}

/** Waits for the transaction under way. */
const disconnect = (db: Db): Promise<void> =>
  db.connection().execute(() => db.destroy());

/** One connection serves everything and keeps its pages warm. A second takes the reads that arrive during a write. */
export function openSqlite(file: string): Database {
  const db = connect(file);
  let spare: Db | undefined;
  let writes = 0;
  return {
    engine: 'sqlite',
    db,
    read: work =>
      (writes > 0 ? (spare ??= connect(file)) : db)
        .transaction()
        .setAccessMode('read only')
        .execute(work),
    write: work => {
      writes++;
      return db
        .transaction()
        .execute(work)
        .finally(() => writes--);
    },
    close: async () => {
      if (spare) await disconnect(spare);
      await disconnect(db);
    },
  };
}
