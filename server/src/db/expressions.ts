import type {Period} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SqlBool} from 'kysely';

/**
 * Whether a date column lies in a period, either end of which may be open. On a later
 * page of a newest-first list the cursor is the upper end, and the index must start there.
 */
export function within(
  column: string,
  {from = '0', to, cursor}: Partial<Period> & {cursor?: string},
): RawBuilder<SqlBool> {
  const date = sql.ref(column);
  return to && !cursor
    ? sql`${date} between ${from} and ${to}`
    : sql`${date} >= ${from}`;
}

/** The sum of an integer column, 0 over no rows. */
export const total = (column: string): RawBuilder<number> =>
  sql`coalesce(sum(${sql.ref(column)}), 0)`;

export const rowCount = sql<number>`count(*)`;
