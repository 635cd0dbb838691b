import {DAY, toIso} from '@coffee/domain';
import type {Period} from '@coffee/domain';
import {sql} from 'kysely';
import type {SelectQueryBuilder, SqlBool} from 'kysely';
import {within} from '../../db/expressions';
import {inPages} from '../../db/paging';
import type {Ordering} from '../../db/paging';
import type {OrderRow, Tables} from '../../db/tables';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {BOOKING_ORDER, isOfType} from '../money';
import {storeOrders} from './orders';
import {unchanged} from './runningTotals';

type Orders = SelectQueryBuilder<Tables, 'orders', OrderRow>;

/** A stretch of time, both ends included. */
export interface Stretch {
  start: number;
  end: number;
}

const BY_TIME = {day: 'text', at: 'int', id: 'text'} as const;

const ordersOf = ({db, shop}: ShopScope): Orders =>
  db.selectFrom('orders').selectAll().where('shop', '=', shop.key);

/** Works out again which shift and barista some orders belong to, with their refunds and ratings. */
async function reattribute(
  scope: ShopScope,
  orders: Orders,
  by: Ordering<OrderRow>['by'],
): Promise<void> {
  for await (const rows of inPages(orders, by))
    await storeOrders(scope, rows.map(unchanged));
}

/** A record's date is within a day of its UTC date, whatever the shop's zone was then. */
const datesAround = ({start, end}: Stretch): Period => ({
  from: toIso(start - DAY).slice(0, 10),
  to: toIso(end + DAY).slice(0, 10),
});

/** The orders that were served or refunded in a stretch of time. */
export async function reattributeDuring(
  scope: ShopScope,
  stretch: Stretch,
): Promise<void> {
  const {start, end} = stretch;
  const served = ordersOf(scope)
    .where(within('day', datesAround(stretch)))
    .where(eb => eb.between('at', start, end));
  await reattribute(scope, served, BY_TIME);
  const refunds = scope.db
    .selectFrom('transactions')
    .select(['orderId', 'date', 'createdAt', 'seq'])
    .where('shop', '=', scope.shop.key)
    .where(isOfType('refund'))
    .where(within('date', datesAround(stretch)))
    .where(eb => eb.between('createdAt', start, end));
  for await (const page of inPages(refunds, BOOKING_ORDER)) {
    const ids = page.flatMap(refund => refund.orderId ?? []);
    const orders = await findRows(scope, 'orders', ids);
    await storeOrders(scope, [...orders.values()].map(unchanged));
  }
}

/** The orders that are counted in any of some shifts. */
export async function reattributeServedIn(
  scope: ShopScope,
  shiftIds: readonly string[],
): Promise<void> {
  if (shiftIds.length === 0) return;
  const served = ordersOf(scope)
    .where('servedIn', 'in', shiftIds)
    .where('servedIn', 'is not', null);
  await reattribute(scope, served, {servedIn: 'text', at: 'int', id: 'text'});
}

/** The orders that name any of some shifts, and are not counted in it. */
export async function reattributeAwaiting(
  scope: ShopScope,
  shiftIds: readonly string[],
): Promise<void> {
  if (shiftIds.length === 0) return;
  const awaiting = ordersOf(scope)
    .where('shiftId', 'in', shiftIds)
    .where(sql<SqlBool>`"shiftId" <> coalesce("servedIn", '')`);
  await reattribute(scope, awaiting, {shiftId: 'text', id: 'text'});
}

/** The orders that name a barista, from a date on. */
export const reattributeNaming = (
  scope: ShopScope,
  staffId: string,
  from: string,
): Promise<void> =>
  reattribute(
    scope,
    ordersOf(scope).where(within('day', {from})).where('staffId', '=', staffId),
    BY_TIME,
  );
