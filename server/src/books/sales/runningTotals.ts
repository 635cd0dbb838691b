import {insertRows} from '../../db/bulk';
import type {Tables} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

export type Sign = 1 | -1;

/** A record as it is to be stored, and as it was. */
export interface Change<Row> {
  row: Row;
  before: Row | undefined;
}

export const unchanged = <Row>(row: Row): Change<Row> => ({row, before: row});

/** Rows to add to a table: the columns that name a row, and those that are summed. */
export interface TotalsTable {
  table: {
    [T in keyof Tables]: Tables[T] extends {shop: number} ? T : never;
  }[keyof Tables];
  rows: object[];
  key: readonly string[];
  add: readonly string[];
}

export function entry<T>(rows: Map<string, T>, key: string, blank: () => T): T {
  let row = rows.get(key);
  if (!row) rows.set(key, (row = blank()));
  return row;
}

/**
 * What a write changes in some totals. A changed record is taken out as it was and
 * put in as it is, so the totals never depend on arrival order.
 */
export abstract class RunningTotals {
  constructor(protected readonly scope: ShopScope) {}

  abstract tables(): TotalsTable[];

  async save(): Promise<void> {
    for (const {table, rows, key, add} of this.tables()) {
      await insertRows(
        this.scope.db,
        table,
        rows as never[],
        {key, add} as never,
      );
    }
  }
}
