import {
  addDays,
  daysIn,
  forecaster,
  fromMilli,
  groupBy,
  HISTORY_DAYS,
  localDate,
  sumBy,
} from '@coffee/domain';
import type {Milli, UsageReport} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SqlBool} from 'kysely';
import {within} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';

/** The days behind `dailyUse`, and behind what batches take. */
const MEAN_DAYS = 28;
/** Sales older than this say nothing, however long the shop was closed since. */
const OLDEST_DAYS = 120;

async function tradingDates(
  {db, shop}: ShopScope,
  today: string,
): Promise<string[]> {
  const period = {from: addDays(today, -OLDEST_DAYS), to: addDays(today, -1)};
  const rows = await db
    .selectFrom('moneyDays')
    .select('day')
    .where('shop', '=', shop.key)
    .where(within('day', period))
    .where('orderCount', '>', 0)
    .orderBy('day', 'desc')
    .limit(HISTORY_DAYS)
    .execute();
  return rows.map(row => row.day).reverse();
}

const itemsDays = sql`"stockDays" where shop = i.shop and "itemId" = i.id`;

/** What had left an item by the end of a date, by some of its running totals. */
const takenBy = (date: string, ...columns: string[]): RawBuilder<Milli> =>
  sql`-coalesce((select ${sql.join(columns.map(sql.ref), sql` + `)} from ${itemsDays}
    and day <= ${date} order by day desc limit 1), 0)`;

/**
 * What sales took on each of some dates, from the running totals in `days`: a date and a figure
 * each. An item that was never sold before them starts on the date of its first sale.
 */
function soldOn(dates: string[], before: Milli, days: string | null): Milli[] {
  const totals = days?.split(',') ?? [];
  const sold: Milli[] = [];
  let [next, total] = [0, before];
  for (const date of dates) {
    const earlier = total;
    // `~` sorts after any figure.
    for (const end = `${date}~`; (totals[next] ?? end) < end; next++)
      total = -Number(totals[next]?.slice(date.length));
    if (total > 0) sold.push(total - earlier);
  }
  return sold;
}

/** Batches are too few to show a pattern, so what they take is spread evenly, over a week at least. */
async function takenByBatches(
  {db, shop}: ShopScope,
  today: string,
): Promise<Map<string, {daily: Milli; today: Milli}>> {
  const moves = await db
    .selectFrom('moves')
    .select(['itemId', 'date', 'qty'])
    .where('shop', '=', shop.key)
    .where(sql<SqlBool>`type = 'ingredient'`)
    .where('date', '>', addDays(today, -2 * MEAN_DAYS))
    .where('state', '=', 'live')
    .orderBy('date')
    .execute();
  return new Map(
    [...groupBy(moves, move => move.itemId)].map(([itemId, own]) => {
      const since = (from: string): Milli =>
        sumBy(own, ({date, qty}) => (date >= from ? -qty : 0));
      const span = daysIn({from: own[0]?.date ?? today, to: today});
      const days = Math.min(MEAN_DAYS, 7 * Math.max(1, Math.ceil(span / 7)));
      const daily = since(addDays(today, 1 - days)) / days;
      return [itemId, {daily, today: since(today)}];
    }),
  );
}

export async function usageReport(scope: ShopScope): Promise<UsageReport> {
  const {db, shop, now} = scope;
  const today = localDate(now, shop.timeZone);
  const yesterday = addDays(today, -1);
  const dates = await tradingDates(scope, today);
  const first = dates[0] ?? today;
  const gone = (date: string): RawBuilder<Milli> =>
    takenBy(date, 'usedQty', 'wastedQty');
  const rows = await db
    .selectFrom('stockItems as i')
    .select([
      'id',
      sql<string | null>`(select min(day) from ${itemsDays})`.as('firstDate'),
      gone(addDays(yesterday, -MEAN_DAYS)).as('goneBefore'),
      gone(yesterday).as('goneYesterday'),
      gone(today).as('goneToday'),
      takenBy(addDays(first, -1), 'usedQty').as('soldBefore'),
      // One text an item: as rows, 500 items' days would take longer than all the rest.
      sql<string | null>`(select string_agg(day || "usedQty", ',') from (
        select day, "usedQty" from ${itemsDays} and day between ${first} and ${today} order by day) as d)`.as(
        'days',
      ),
    ])
    .where('shop', '=', shop.key)
    .orderBy('id')
    .execute();
  const batches = await takenByBatches(scope, today);
  const forecastOf = forecaster(dates, today);

  const items = rows.flatMap(row => {
    const past = row.goneYesterday - row.goneBefore;
    const age = daysIn({from: row.firstDate ?? yesterday, to: yesterday});
    const dailyUse =
      past > 0
        ? Math.ceil(past / Math.min(MEAN_DAYS, age))
        : row.goneToday - row.goneYesterday;
    const sold = soldOn([...dates, today], row.soldBefore, row.days);
    const soldToday = sold.pop() ?? 0;
    const batch = batches.get(row.id) ?? {daily: 0, today: 0};
    // An item that was first sold today has only today to go by.
    const steady = batch.daily + (sold.length > 0 ? 0 : soldToday);
    const forecast = forecastOf(sold).map(qty =>
      fromMilli(Math.round(qty + steady)),
    );
    if (dailyUse <= 0 && !forecast.some(qty => qty > 0)) return [];
    return {
      itemId: row.id,
      dailyUse: fromMilli(dailyUse),
      forecast,
      usedToday: fromMilli(soldToday + batch.today),
    };
  });
  return {date: today, items};
}
