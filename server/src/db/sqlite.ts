import Sqlite from 'better-sqlite3';
import {CompiledQuery, Kysely, SqliteDialect, SqliteDriver} from 'kysely';
import type {
  DatabaseConnection,
  Driver,
  SqliteDialectConfig,
  TransactionSettings,
} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Database} from './database';
import type {Tables} from './tables';

/** Takes the write lock at the start, so that a write never fails halfway for want of it. */
class LockingDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly sqlite: Sqlite.Database,
  ) {
    super(config);
  }

  /** On a full disk SQLite has rolled back already, and a second try would hide the cause. */
  override async rollbackTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }

  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const readOnly = settings?.accessMode === 'read only';
    await connection.executeQuery(
      CompiledQuery.raw(readOnly ? 'begin' : 'begin immediate'),
    );
  }
}

export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_size_limit = 67108864');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: text => sqlite.prepare(text),
  });
  const config = {
    database: {
      prepare: (text: string) => statements.memo(text),
      close: () => void sqlite.close(),
    },
  };
  const db = new Kysely<Tables>({
    dialect: new (class extends SqliteDialect {
      override createDriver(): Driver {
        return new LockingDriver(config, sqlite);
      }
    })(config),
  });
  return {
    engine: 'sqlite',
    db,
    read: work => db.transaction().setAccessMode('read only').execute(work),
    write: work => db.transaction().execute(work),
    // Waits for the transaction under way.
    close: () => db.connection().execute(() => db.destroy()),
  };
}
