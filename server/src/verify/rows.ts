import type {SelectQueryBuilder} from 'kysely';
import {pageRows} from '../db/paging';
import type {Ordering} from '../db/paging';

export type Report = (problem: string) => void;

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

/** Reports the first field in which what is stored differs from what was worked out. */
export function compare<T extends object>(
  what: string,
  stored: Partial<T> | undefined,
  worked: Partial<T> | undefined,
  fields: readonly (keyof T & string)[],
  report: Report,
): void {
  for (const field of fields) {
    const [has, due] = [
      String(stored?.[field] ?? 0),
      String(worked?.[field] ?? 0),
    ];
    if (has !== due)
      return report(`${what}: ${field} is ${has}, but the records give ${due}`);
  }
}

/** Compares two sets of totals by key. A missing row counts as zeros. */
export function compareTotals<T extends object>(
  nameOf: (row: T) => string,
  stored: readonly T[],
  worked: readonly T[],
  fields: readonly (keyof T & string)[],
  report: Report,
): void {
  const byName = (rows: readonly T[]): Map<string, T> =>
    new Map(rows.map(row => [nameOf(row), row]));
  const [has, due] = [byName(stored), byName(worked)];
  for (const name of new Set([...has.keys(), ...due.keys()])) {
    compare(name, has.get(name), due.get(name), fields, report);
  }
}
