import {addDays, addTotals, NO_TOTALS} from '@coffee/domain';
import type {ItemUse, Period, StockTotals} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SelectQueryBuilder} from 'kysely';
import {insertRows} from '../../db/bulk';
import type {StockDayRow, StockItemRow, Tables} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

export type DayChanges = Map<string, StockTotals>;

export const toTotals = (row: StockDayRow): StockTotals => ({
  balance: row.balance,
  value: BigInt(row.value),
  receivedQty: row.receivedQty,
  received: BigInt(row.received),
  usedQty: row.usedQty,
  used: BigInt(row.used),
  wastedQty: row.wastedQty,
  wasted: BigInt(row.wasted),
  varianceQty: row.varianceQty,
  variance: BigInt(row.variance),
  restated: BigInt(row.restated),
  uncostedQty: row.uncostedQty,
});

const toRow = (
  shop: number,
  itemId: string,
  day: string,
  totals: StockTotals,
): StockDayRow => ({
  shop,
  itemId,
  day,
  balance: totals.balance,
  value: totals.value.toString(),
  receivedQty: totals.receivedQty,
  received: totals.received.toString(),
  usedQty: totals.usedQty,
  used: totals.used.toString(),
  wastedQty: totals.wastedQty,
  wasted: totals.wasted.toString(),
  varianceQty: totals.varianceQty,
  variance: totals.variance.toString(),
  restated: totals.restated.toString(),
  uncostedQty: totals.uncostedQty,
});

const lastDayUpTo = (day: string): RawBuilder<string> =>
  sql`(select max(day) from "stockDays" where shop = i.shop and "itemId" = i.id and day <= ${day})`;

/** Every item's row in force at the end of a day: one look-up each, however long its history. */
const rowsAt = (
  {db, shop}: ShopScope,
  day: string,
): SelectQueryBuilder<
  Tables & {i: StockItemRow; d: StockDayRow},
  'i' | 'd',
  object
> =>
  // `cross join` keeps SQLite to this order: items first.
  db
    .selectFrom('stockItems as i')
    .crossJoin('stockDays as d')
    .where('i.shop', '=', shop.key)
    .whereRef('d.shop', '=', 'i.shop')
    .whereRef('d.itemId', '=', 'i.id')
    .where('d.day', '=', lastDayUpTo(day));

/** Every item's running totals at the end of a day. */
export async function totalsAt(
  scope: ShopScope,
  day: string,
): Promise<Map<string, StockTotals>> {
  const rows = await rowsAt(scope, day).selectAll('d').execute();
  return new Map(rows.map(row => [row.itemId, toTotals(row)]));
}

/** What sales took of each item in some periods. A date on which one ends and the next starts is read once. */
export async function usedIn(
  scope: ShopScope,
  periods: readonly Period[],
): Promise<Map<string, ItemUse>[]> {
  const ends = periods.map(({from, to}) => ({before: addDays(from, -1), to}));
  const upTo = new Map<string, Map<string, ItemUse>>();
  for (const date of new Set(ends.flatMap(({before, to}) => [before, to]))) {
    const rows = await rowsAt(scope, date)
      .select(['d.itemId', 'd.usedQty', 'd.used'])
      .where('d.usedQty', '<>', 0)
      .execute();
    upTo.set(
      date,
      new Map(
        rows.map(row => [
          row.itemId,
          {qty: -row.usedQty, cost: -BigInt(row.used)},
        ]),
      ),
    );
  }
  return ends.map(({before, to}) => {
    const uses = new Map(upTo.get(to));
    for (const [itemId, earlier] of upTo.get(before) ?? []) {
      const {qty, cost} = uses.get(itemId) ?? earlier;
      uses.set(itemId, {qty: qty - earlier.qty, cost: cost - earlier.cost});
    }
    return uses;
  });
}

/** Some items' rows from the one in force on `from` up to `to`. */
export function daysFrom(
  {db, shop}: ShopScope,
  itemIds: string[],
  from: string,
  to = '9',
): Promise<StockDayRow[]> {
  return db
    .selectFrom('stockItems as i')
    .crossJoin('stockDays as d')
    .selectAll('d')
    .where('i.shop', '=', shop.key)
    .where('i.id', 'in', itemIds)
    .whereRef('d.shop', '=', 'i.shop')
    .whereRef('d.itemId', '=', 'i.id')
    .where('d.day', '>=', sql<string>`coalesce(${lastDayUpTo(from)}, '')`)
    .where('d.day', '<=', to)
    .execute();
}

/** Adds each item's changes to its running totals, on their days and all later ones. */
export async function applyDayChanges(
  scope: ShopScope,
  changesByItem: Map<string, DayChanges>,
): Promise<void> {
  const stored = new Map<string, DayChanges>();
  let firstDay = '9';
  for (const [itemId, changes] of changesByItem) {
    stored.set(itemId, new Map());
    for (const day of changes.keys()) if (day < firstDay) firstDay = day;
  }
  for (const row of await daysFrom(scope, [...stored.keys()], firstDay)) {
    stored.get(row.itemId)?.set(row.day, toTotals(row));
  }
  const rows: StockDayRow[] = [];
  for (const [itemId, changes] of changesByItem) {
    const days = stored.get(itemId) ?? new Map<string, StockTotals>();
    let before = NO_TOTALS;
    let change: StockTotals | undefined;
    for (const day of [
      ...new Set([...days.keys(), ...changes.keys()]),
    ].sort()) {
      before = days.get(day) ?? before;
      const added = changes.get(day);
      if (added) change = change ? addTotals(change, added) : added;
      if (change)
        rows.push(
          toRow(scope.shop.key, itemId, day, addTotals(before, change)),
        );
    }
  }
  await insertRows(scope.db, 'stockDays', rows, {
    key: ['shop', 'itemId', 'day'],
    set: Object.keys(NO_TOTALS) as (keyof StockTotals)[],
  });
}
