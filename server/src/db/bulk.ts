import {CompiledQuery, sql} from 'kysely';
import type {Insertable, Kysely} from 'kysely';
import type {Db} from './database';
import type {Tables} from './tables';

type Column<T extends keyof Tables> = keyof Tables[T] & string;
type AnyTables = Record<string, Record<string, unknown>>;

/** For a row whose `key` is taken: the columns to overwrite, and those to add to. */
export interface OnConflict<Name extends string = string> {
  key: readonly Name[];
  set?: readonly Name[];
  add?: readonly Name[];
}

const MOST_ROWS = 64;
const statements = new WeakMap<object, Map<string, string>>();

function compile(
  db: Kysely<AnyTables>,
  table: string,
  columns: string[],
  rowCount: number,
  conflict?: OnConflict,
): string {
  const blank = Object.fromEntries(columns.map(column => [column, 0]));
  const insert = db.insertInto(table).values(Array(rowCount).fill(blank));
  if (!conflict) return insert.compile().sql;
  const {key, set = [], add = []} = conflict;
  const changes = Object.fromEntries([
    ...set.map(name => [name, sql.ref(`excluded.${name}`)]),
    ...add.map(name => [
      name,
      sql`${sql.ref(`${table}.${name}`)} + ${sql.ref(`excluded.${name}`)}`,
    ]),
  ]);
  return insert.onConflict(c => c.columns(key).doUpdateSet(changes)).compile()
    .sql;
}

/**
 * Inserts or upserts any number of rows, which all have the same columns and different
 * keys. They go in runs of a power of two, so a few statements, built once, serve every call.
 */
export async function insertRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
  conflict?: OnConflict<Column<T>>,
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const {adapter} = db.getExecutor();
  const known = statements.get(adapter) ?? new Map<string, string>();
  statements.set(adapter, known);
  const shape = JSON.stringify([table, columns, conflict]);
  for (let done = 0, size = MOST_ROWS; done < rows.length; done += size) {
    while (size > rows.length - done) size /= 2;
    const text =
      known.get(shape + size) ??
      compile(
        db as unknown as Kysely<AnyTables>,
        table,
        columns,
        size,
        conflict,
      );
    known.set(shape + size, text);
    const values: unknown[] = [];
    for (const row of rows.slice(done, done + size)) {
      for (const name of columns) values.push(row[name as keyof typeof row]);
    }
    await db.executeQuery(CompiledQuery.raw(text, values));
  }
}

/** Deletes rows by their key, with one statement that is built once. */
export async function deleteRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Tables[T][],
  key: readonly Column<T>[],
): Promise<void> {
  if (rows.length === 0) return;
  const matches = key.map(name => sql`${sql.ref(name)} = ${0}`);
  const text =
    sql`delete from ${sql.table(table)} where ${sql.join(matches, sql` and `)}`.compile(
      db,
    ).sql;
  for (const row of rows) {
    await db.executeQuery(
      CompiledQuery.raw(
        text,
        key.map(name => row[name]),
      ),
    );
  }
}
