import {groupBy, lastDays, localDate, wasteShares} from '@coffee/domain';
import type {Period, WasteShare} from '@coffee/domain';
import {sql} from 'kysely';
import type {SelectQueryBuilder, SqlBool} from 'kysely';
import {rowCount, within} from '../../db/expressions';
import type {Tables} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

const USUAL_DAYS = 56;

const wasteIn = (
  {db, shop}: ShopScope,
  period: Period,
): SelectQueryBuilder<Tables, 'moves', object> =>
  db
    .selectFrom('moves')
    .where('shop', '=', shop.key)
    // Said in the partial index's own words, so that SQLite uses it.
    .where(sql<SqlBool>`type = 'waste' and state = 'live'`)
    .where(within('date', period));

/** Each item's waste in a period, by reason. */
export async function wasteByItem(
  scope: ShopScope,
  period: Period,
): Promise<Map<string, WasteShare[]>> {
  const rows = await wasteIn(scope, period)
    .select(['itemId', 'reason', 'qty', 'value'])
    .execute();
  return new Map(
    [...groupBy(rows, row => row.itemId)].map(([itemId, own]) => [
      itemId,
      wasteShares(
        own.map(({reason, qty, value}) => ({
          reason: reason ?? '',
          qty,
          value: BigInt(value),
        })),
      ),
    ]),
  );
}

/** The ids of the items that were thrown away lately, the most often first. */
export async function usuallyWasted(scope: ShopScope): Promise<string[]> {
  const today = localDate(scope.now, scope.shop.timeZone);
  const rows = await wasteIn(scope, lastDays(USUAL_DAYS, today))
    .select('itemId')
    .groupBy('itemId')
    .orderBy(rowCount, 'desc')
    .orderBy('itemId')
    .execute();
  return rows.map(row => row.itemId);
}
