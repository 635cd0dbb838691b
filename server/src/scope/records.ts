import {DAY, maxPrice, LIMITS} from '@coffee/domain';
import type {Kysely, Selectable} from 'kysely';
import type {Tables} from '../db/tables';
import {invalid, Refusal} from '../errors';
import type {ShopScope} from './shop';

interface Keyed {
  shop: number;
  id: string;
}
/** The tables whose key is a shop and an id. */
export type RecordTable = {
  [T in keyof Tables]: Tables[T] extends Keyed ? T : never;
}[keyof Tables];
export type RowOf<T extends RecordTable> = Selectable<Tables[T]>;

/** Kysely cannot type a query over a table that is a type parameter. */
const keyed = ({db}: ShopScope): Kysely<Record<string, Keyed>> =>
  db as unknown as Kysely<Record<string, Keyed>>;

export async function findRows<T extends RecordTable>(
  scope: ShopScope,
  table: T,
  ids: Iterable<string>,
): Promise<Map<string, RowOf<T>>> {
  const wanted = [...new Set(ids)];
  const rows = new Map<string, RowOf<T>>();
  for (let i = 0; i < wanted.length; i += LIMITS.recordsAtOnce) {
    const chunk = await keyed(scope)
      .selectFrom(table as string)
      .selectAll()
      .where('shop', '=', scope.shop.key)
      .where('id', 'in', wanted.slice(i, i + LIMITS.recordsAtOnce))
      .execute();
    for (const row of chunk) rows.set(row.id, row as RowOf<T>);
  }
  return rows;
}

export const findRow = async <T extends RecordTable>(
  scope: ShopScope,
  table: T,
  id: string,
): Promise<RowOf<T> | undefined> =>
  (await findRows(scope, table, [id])).get(id);

export async function updateRow<T extends RecordTable>(
  scope: ShopScope,
  table: T,
  id: string,
  changes: Partial<RowOf<T>>,
): Promise<RowOf<T>> {
  const row = await keyed(scope)
    .updateTable(table as string)
    .set(changes as Partial<Keyed>)
    .where('shop', '=', scope.shop.key)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return row as RowOf<T>;
}

/** Deletes a record and remembers its id. */
export async function deleteRow(
  scope: ShopScope,
  table: RecordTable,
  id: string,
): Promise<void> {
  await keyed(scope)
    .deleteFrom(table as string)
    .where('shop', '=', scope.shop.key)
    .where('id', '=', id)
    .execute();
  await scope.db
    .insertInto('tombstones')
    .values({shop: scope.shop.key, kind: table, id})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** The record that an earlier create with this id made. One deleted since is refused. */
export async function findCreated<T extends RecordTable>(
  scope: ShopScope,
  table: T,
  id: string,
): Promise<RowOf<T> | undefined> {
  const row = await findRow(scope, table, id);
  if (row) return row;
  const tombstone = await scope.db
    .selectFrom('tombstones')
    .select('id')
    .where('shop', '=', scope.shop.key)
    .where('kind', '=', table)
    .where('id', '=', id)
    .executeTakeFirst();
  if (tombstone) {
    throw new Refusal(
      'deleted',
      'This was saved before, and has been deleted since.',
    );
  }
  return undefined;
}

/** When something happened. A device clock that runs ahead cannot date it in the future. */
export function happenedAt(
  {now}: ShopScope,
  field: string,
  given: string | null | undefined,
): number {
  const at = given ? Date.parse(given) : now;
  if (at > now + DAY) throw invalid(field, 'This time is in the future');
  return Math.min(at, now);
}

export function checkPrice(
  {shop}: ShopScope,
  field: string,
  price: number,
): void {
  if (price > maxPrice(shop.currency)) {
    const most = LIMITS.priceMajor.toLocaleString('en');
    throw invalid(field, `A price can be at most ${most} ${shop.currency}`);
  }
}
