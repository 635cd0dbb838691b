import type {DecimalSeparator, Page, Period} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SqlBool} from 'kysely';
import type {ShopScope} from '../../../scope/shop';

/**
 * How a column's numbers are written. `money` is in minor units, `quantity` in thousandths,
 * `rate` in billionths of a minor unit, and `time` an instant.
 */
export type Kind = 'text' | 'count' | 'money' | 'quantity' | 'rate' | 'time';
export type Value = string | number | bigint | null;

export interface Paging {
  limit: number;
  cursor?: string;
}

export interface ExportRequest extends Period {
  decimal: DecimalSeparator;
  /** What a row of some date calls its photo. */
  photo: (photoUrl: string, date: string) => string;
}

/** One file. It is made for one download, and asked for its pages in order. */
export interface ExportTable {
  columns: Record<string, Kind>;
  page: (scope: ShopScope, paging: Paging) => Promise<Page<Value[]>>;
}

/** A period of an oldest-first list. After the first page the cursor is its lower end, and the index must start there. */
export function upTo<T>(
  column: string,
  from: T,
  to: T,
  {cursor}: Paging,
): RawBuilder<SqlBool> {
  const ref = sql.ref(column);
  return cursor ? sql`${ref} <= ${to}` : sql`${ref} between ${from} and ${to}`;
}

export const yesOrNo = (value: number): string => (value ? 'yes' : 'no');
