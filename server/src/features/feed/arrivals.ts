import {
  BUSY_HOUR_ORDERS,
  HOUR,
  isUsuallyBusy,
  localDate,
  sameTimeInPastWeeks,
} from '@coffee/domain';
import type {FeedName} from '@coffee/domain';
import type {ShopScope} from '../../scope/shop';

export async function lastArrivals({
  db,
  shop,
}: ShopScope): Promise<Record<FeedName, number | null>> {
  const rows = await db
    .selectFrom('feedArrivals')
    .selectAll()
    .where('shop', '=', shop.key)
    .execute();
  const of = (feed: FeedName): number | null =>
    rows.find(row => row.feed === feed)?.at ?? null;
  return {orders: of('orders'), shifts: of('shifts'), feedback: of('feedback')};
}

/** How many orders the hour up to a moment had, counting no further than a busy one. */
async function ordersInHourTo(
  {db, shop}: ShopScope,
  end: number,
): Promise<number> {
  const start = end - HOUR;
  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where('shop', '=', shop.key)
    .where(
      'day',
      'in',
      [start, end].map(at => localDate(at, shop.timeZone)),
    )
    .where(eb => eb.between('at', start, end))
    .limit(BUSY_HOUR_ORDERS)
    .execute();
  return orders.length;
}

/** When the last order arrived, if none has come for an hour that is usually busy. */
export async function quietSince(scope: ShopScope): Promise<number | null> {
  const {orders: last} = await lastArrivals(scope);
  if (last === null || scope.now - last < HOUR) return null;
  const usual: number[] = [];
  for (const end of sameTimeInPastWeeks(scope.now, scope.shop.timeZone))
    usual.push(await ordersInHourTo(scope, end));
  return isUsuallyBusy(usual) ? last : null;
}
