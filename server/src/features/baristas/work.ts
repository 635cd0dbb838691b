import {HOUR, LONGEST_SHIFT} from '@coffee/domain';
import type {BaristaFigures, Period} from '@coffee/domain';
import {sql} from 'kysely';
import type {AliasedRawBuilder, RawBuilder} from 'kysely';
import {rowCount, total, within} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';

export type Sales = Pick<BaristaFigures, 'orderCount' | 'revenue'>;
export type Work = Pick<
  BaristaFigures,
  'shiftCount' | 'hours' | 'ordersPerHour' | 'revenuePerHour' | 'cash'
>;

export const NO_WORK: Work = {
  shiftCount: 0,
  hours: 0,
  ordersPerHour: null,
  revenuePerHour: null,
  cash: {
    countedShifts: 0,
    uncountedShifts: 0,
    shortShifts: 0,
    short: 0,
    over: 0,
  },
};

export async function salesByBarista(
  {db, shop}: ShopScope,
  period: Period,
): Promise<Map<string, Sales>> {
  const rows = await db
    .selectFrom('staffDays')
    .select([
      'staffId',
      total('orderCount').as('orderCount'),
      total('revenue').as('revenue'),
    ])
    .where('shop', '=', shop.key)
    .where(within('day', period))
    .groupBy('staffId')
    .execute();
  return new Map(rows.map(({staffId, ...sales}) => [staffId, sales]));
}

const sumWhere = <Name extends string>(
  name: Name,
  value: RawBuilder<unknown>,
  condition: RawBuilder<unknown>,
): AliasedRawBuilder<number, Name> =>
  sql<number>`coalesce(sum(case when ${condition} then ${value} end), 0)`.as(
    name,
  );

/**
 * Hours, pace and cash over the shifts that opened in a period. A shift that ran past
 * 16 hours was left open, so its length says nothing, and the pace leaves it out.
 */
export async function workByBarista(
  {db, shop, now}: ShopScope,
  period: Period,
): Promise<Map<string, Work>> {
  const length = sql`coalesce("endedAt", ${now}) - "openedAt"`;
  const timed = sql`${length} between 0 and ${LONGEST_SHIFT}`;
  const difference = sql`"cashClose" - "cashOpen" - coalesce("cashTaken" - "cashRefunds", 0)`;
  const one = sql`1`;
  const rows = await db
    .selectFrom('shifts')
    .leftJoin('shiftTotals', join =>
      join
        .onRef('shiftTotals.shop', '=', 'shifts.shop')
        .onRef('shiftTotals.id', '=', 'shifts.id'),
    )
    .select([
      'staffId',
      rowCount.as('shiftCount'),
      sumWhere('time', length, timed),
      sumWhere('orders', sql`"orderCount"`, timed),
      sumWhere('takings', sql`revenue`, timed),
      sumWhere('countedShifts', one, sql`"cashClose" is not null`),
      sumWhere(
        'uncountedShifts',
        one,
        sql`"cashClose" is null and "endedAt" is not null`,
      ),
      sumWhere('shortShifts', one, sql`${difference} < 0`),
      sumWhere('short', difference, sql`${difference} < 0`),
      sumWhere('over', difference, sql`${difference} > 0`),
    ])
    .where('shifts.shop', '=', shop.key)
    .where(within('day', period))
    .groupBy('staffId')
    .execute();
  return new Map(
    rows.map(({staffId, shiftCount, time, orders, takings, ...cash}) => {
      const hours = time / HOUR;
      const ordersPerHour = hours >= 1 ? orders / hours : null;
      const revenuePerHour = hours >= 1 ? Math.round(takings / hours) : null;
      return [
        staffId,
        {shiftCount, hours, ordersPerHour, revenuePerHour, cash},
      ];
    }),
  );
}
