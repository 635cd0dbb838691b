import {sql} from 'kysely';
import type {
  ColumnDefinitionBuilder,
  CreateTableBuilder,
  SqlBool,
} from 'kysely';
import type {Db, Engine} from '../database';

export type Migration = (db: Db, engine: Engine) => Promise<void>;

type Type = 'text' | 'int' | 'blob';
/** `?` allows null. `shop`, `owner` and `session` refer to that row, and go when it does. */
type Column = Type | `${Type}?` | keyof typeof PARENTS | 'serial';

export interface TableSpec {
  columns: Record<string, Column>;
  /** Left out where a `serial` column is the key. */
  key?: string[];
  /** Stores the rows in key order in SQLite. For small rows that are read in ranges. */
  clustered?: true;
  indexes?: Record<string, {on: string[]; unique?: true; where?: string}>;
}

const PARENTS = {
  shop: {type: 'int', target: 'shops.key'},
  owner: {type: 'text', target: 'owners.id'},
  session: {type: 'text', target: 'sessions.id'},
} as const;

const TYPES = {
  sqlite: {text: 'text', int: 'integer', blob: 'blob', serial: 'integer'},
  postgres: {
    text: 'text collate "C"',
    int: 'bigint',
    blob: 'bytea',
    serial: 'bigserial',
  },
};

function describe(
  column: Column,
  engine: Engine,
): [string, (builder: ColumnDefinitionBuilder) => ColumnDefinitionBuilder] {
  const types = TYPES[engine];
  if (column === 'serial') return [types.serial, c => c.primaryKey()];
  if (column === 'shop' || column === 'owner' || column === 'session') {
    const {type, target} = PARENTS[column];
    return [
      types[type],
      c => c.notNull().references(target).onDelete('cascade'),
    ];
  }
  const type = types[column.replace('?', '') as Type];
  return [type, c => (column.endsWith('?') ? c : c.notNull())];
}

export async function createIndexes(
  db: Db,
  name: string,
  indexes: TableSpec['indexes'] = {},
): Promise<void> {
  for (const [label, {on, unique, where}] of Object.entries(indexes)) {
    let index = db.schema.createIndex(`${name}_${label}`).on(name).columns(on);
    if (unique) index = index.unique();
    if (where) index = index.where(sql.raw<SqlBool>(where));
    await index.execute();
  }
}

/** Adds columns to a table. One that allows no null starts as 0, or as empty text. */
export async function addColumns(
  db: Db,
  engine: Engine,
  table: string,
  columns: Record<string, 'text' | 'int' | 'text?' | 'int?'>,
): Promise<void> {
  for (const [column, kind] of Object.entries(columns)) {
    const [type, refine] = describe(kind, engine);
    const blank = kind === 'int' ? 0 : '';
    await db.schema
      .alterTable(table)
      .addColumn(column, sql.raw(type), c =>
        kind.endsWith('?') ? c : refine(c).defaultTo(blank),
      )
      .execute();
  }
}

/** Creates tables and their indexes on either engine. */
export async function createTables(
  db: Db,
  engine: Engine,
  tables: Record<string, TableSpec>,
): Promise<void> {
  for (const [name, spec] of Object.entries(tables)) {
    let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
    for (const [column, kind] of Object.entries(spec.columns)) {
      const [type, refine] = describe(kind, engine);
      table = table.addColumn(column, sql.raw(type), refine);
    }
    if (spec.key) table = table.addPrimaryKeyConstraint(`${name}Key`, spec.key);
    if (engine === 'sqlite') {
      table = table.modifyEnd(
        sql.raw(spec.clustered ? 'strict, without rowid' : 'strict'),
      );
    }
    await table.execute();
    await createIndexes(db, name, spec.indexes);
  }
}
