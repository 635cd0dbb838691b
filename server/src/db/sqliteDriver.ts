import {setImmediate as nextTurn} from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import {CompiledQuery, SqliteDriver} from 'kysely';
import type {
  DatabaseConnection,
  QueryResult,
  TransactionSettings,
} from 'kysely';
import {LRUCache} from 'lru-cache';

/** A write gives other requests a turn this often, in milliseconds. */
const LONGEST_TURN = 10;

/**
 * The log's length in pages at which a commit empties it. Short writes sync fastest on a short
 * log, which they overwrite; at that length, every long list of orders would be written twice.
 */
const LOG_PAGES = {short: 1000, long: 8000};

type Run = (parameters: readonly unknown[]) => QueryResult<unknown>;

function prepare(sqlite: Sqlite.Database, text: string): Run {
  const statement = sqlite.prepare<[readonly unknown[]], unknown[]>(text);
  if (!statement.reader) {
    return parameters => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(parameters).changes),
    });
  }
  // Naming the columns here takes half the time that the addon does.
  const names = statement
    .raw()
    .columns()
    .map(column => column.name);
  return parameters => ({
    rows: statement.all(parameters).map(values => {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    }),
  });
}

class Connection implements DatabaseConnection {
  /** When the write under way last gave way; null outside a write. */
  turnStart: number | null = null;
  readonly statements: LRUCache<string, Run>;

  constructor(private readonly sqlite: Sqlite.Database) {
    this.statements = new LRUCache({
      max: 500,
      memoMethod: text => prepare(sqlite, text),
    });
  }

  async executeQuery<R>({
    sql,
    parameters,
  }: CompiledQuery): Promise<QueryResult<R>> {
    if (
      this.turnStart !== null &&
      performance.now() - this.turnStart > LONGEST_TURN
    ) {
      this.sqlite.pragma(`wal_autocheckpoint = ${LOG_PAGES.long}`);
      await nextTurn();
      this.turnStart = performance.now();
    }
    const result = this.statements.memo(sql)(parameters);
    // A kept `select *` would go on naming the old columns.
    if (sql.startsWith('alter ')) this.statements.clear();
    return result as QueryResult<R>;
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the connection');
  }
}

/** Kysely's driver, whose lock lets one caller at a time use the connection, with prepared statements kept. */
export class CachingDriver extends SqliteDriver {
  private readonly connection: Connection;

  constructor(private readonly sqlite: Sqlite.Database) {
    super({database: sqlite});
    this.connection = new Connection(sqlite);
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    await super.acquireConnection();
    this.connection.turnStart = null;
    return this.connection;
  }

  /** A write takes its lock at the start, so that it never fails halfway for want of it. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const readOnly = settings?.accessMode === 'read only';
    await connection.executeQuery(
      CompiledQuery.raw(readOnly ? 'begin' : 'begin immediate'),
    );
    if (readOnly) return;
    this.sqlite.pragma(`wal_autocheckpoint = ${LOG_PAGES.short}`);
    this.connection.turnStart = performance.now();
  }

  /** On a full disk SQLite has rolled back already, and a second try would hide the cause. */
  override async rollbackTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}
