import {field} from '@coffee/domain';
import type {Page} from '@coffee/domain';
import {sql} from 'kysely';
import type {SelectQueryBuilder, SqlBool} from 'kysely';
import {z} from 'zod';
import {invalid} from '../errors';

export interface PageQuery {
  limit?: number;
  cursor?: string;
}

export interface Ordering<Row> {
  /** Columns that together are unique, each with its type. An index should follow them. */
  by: {[Name in keyof Row & string]?: 'text' | 'int'};
  direction: 'asc' | 'desc';
  defaultLimit?: number;
}

const CURSOR_PARTS = {text: field.text(1000), int: z.int()};

export const cursorAfter = (key: unknown[]): string =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

function readCursor(cursor: string, types: ('text' | 'int')[]): unknown[] {
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    const parts = z
      .array(z.unknown())
      .length(types.length)
      .parse(JSON.parse(text));
    types.forEach((type, i) => CURSOR_PARTS[type].parse(parts[i]));
    return parts;
  } catch {
    throw invalid('cursor', 'Use the nextCursor of the page before');
  }
}

/** One page of a query, found by key so that a late page costs no more than the first. */
export async function pageRows<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  {limit, cursor}: PageQuery,
  {by, direction, defaultLimit = 100}: Ordering<NoInfer<Row>>,
): Promise<Page<Row>> {
  const size = limit ?? defaultLimit;
  const names = Object.keys(by) as (keyof Row & string)[];
  const columns = names.map(name => sql.ref(name));
  let ordered = query;
  for (const column of columns) ordered = ordered.orderBy(column, direction);
  if (cursor) {
    const last = readCursor(cursor, Object.values(by));
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ordered = ordered.where(
      sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(last)})`,
    );
  }
  const rows = (await ordered.limit(size + 1).execute()) as Row[];
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? cursorAfter(names.map(name => last[name])) : null,
  };
}

export const mapPage = <A, B>(
  {items, nextCursor}: Page<A>,
  convert: (item: A) => B,
): Page<B> => ({items: items.map(item => convert(item)), nextCursor});

/** A query's rows, a few thousand at a time, so that years of them fit in memory. */
export async function* inPages<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  by: Ordering<NoInfer<Row>>['by'],
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await pageRows(
      query,
      {limit: 2000, cursor},
      {by, direction: 'asc'},
    );
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
