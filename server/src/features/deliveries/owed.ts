import {localDate} from '@coffee/domain';
import {sql} from 'kysely';
import type {SqlBool} from 'kysely';
import {rowCount} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';

const AFTER_CREDITS = sql<number>`total - (select coalesce(sum(r.total), 0) from returns r
  where r.shop = deliveries.shop and r."deliveryId" = deliveries.id)`;

/** `owedOn(delivery) > 0`, in words that the index of unpaid deliveries serves. */
export const IS_OWED = sql<SqlBool>`"dueDate" is not null and "paidDate" is null
  and ${AFTER_CREDITS} > 0
  and (select "shiftId" from transactions t
    where t.shop = deliveries.shop and t.id = deliveries.id) is null`;

export const overdueInvoices = ({
  db,
  shop,
  now,
}: ShopScope): Promise<{count: number; total: number}> =>
  db
    .selectFrom('deliveries')
    .select([
      rowCount.as('count'),
      sql<number>`coalesce(sum(${AFTER_CREDITS}), 0)`.as('total'),
    ])
    .where('shop', '=', shop.key)
    .where('dueDate', '<', localDate(now, shop.timeZone))
    .where(IS_OWED)
    .executeTakeFirstOrThrow();
