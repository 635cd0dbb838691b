import {
  DEFAULT_PAYMENT_METHOD,
  isBooked,
  localDate,
  refundsOf,
  toIso,
  toIsoOrNull,
} from '@coffee/domain';
import type {
  ListedRefund,
  Order,
  OrderLine,
  OrderState,
  Refund,
  Split,
} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SqlBool} from 'kysely';
import type {OrderRow} from '../../db/tables';
import type {ShopScope, WriteScope} from '../../scope/shop';

const listIn = <T>(json: string | null): T[] =>
  json ? (JSON.parse(json) as T[]) : [];

export const jsonOrNull = (list: readonly unknown[]): string | null =>
  list.length > 0 ? JSON.stringify(list) : null;

/** An order's booked refunds, each with the shift that gave it. */
export function refundsIn(
  row: OrderRow,
): (Refund & {shiftId: string | null})[] {
  if (row.refunds === null && row.refundedAt === null) return [];
  const shiftIds = listIn<string | null>(row.refundedIn);
  return refundsOf({...row, refunds: listIn<ListedRefund>(row.refunds)}).map(
    (refund, i) => ({...refund, shiftId: shiftIds[i] ?? null}),
  );
}

export const toOrderState = (row: OrderRow): OrderState => ({
  id: row.id,
  status: row.status,
  placedAt: row.placedAt,
  completedAt: row.completedAt,
  refundedAt: row.refundedAt,
  paymentMethod: row.paymentMethod || null,
  shiftId: row.shiftId,
  staffId: row.staffId,
  total: row.total,
  tax: row.tax,
  tip: row.tip,
  lines: listIn<OrderLine>(row.lines),
  refunds: listIn<ListedRefund>(row.refunds),
  origins: row.origins,
});

/** An order with the date and the place among the shop's writes that its sale has. */
export interface DatedOrder {
  order: OrderState;
  date: string;
  bookedSeq: number;
}

/** A booked order, as the totals of what was sold count it. */
export interface SoldOrder extends DatedOrder {
  split: Split;
  refundDates: string[];
}

export const toDatedOrder = (
  row: OrderRow,
  order = toOrderState(row),
): DatedOrder => ({
  order,
  date: row.day,
  bookedSeq: row.bookedSeq,
});

/** Whether an order's lines name any of some ids. The engines differ in LIKE, and share no other search for text. */
export const namesAny = (ids: readonly string[]): RawBuilder<SqlBool> =>
  sql`(${sql.join(
    ids.map(id => sql`replace(lines, ${JSON.stringify(id)}, '') <> lines`),
    sql` or `,
  )})`;

export function toOrderRow(
  {shop, nextSeq}: WriteScope,
  order: OrderState,
  stored: OrderRow | undefined,
): OrderRow {
  const at = order.completedAt ?? order.placedAt;
  const booked = isBooked(stored) ? stored : undefined;
  return {
    shop: shop.key,
    id: order.id,
    status: order.status,
    day: booked?.day ?? localDate(at, shop.timeZone),
    at,
    placedAt: order.placedAt,
    completedAt: order.completedAt,
    refundedAt: order.refundedAt,
    paymentMethod: order.paymentMethod ?? '',
    shiftId: order.shiftId,
    staffId: order.staffId,
    servedIn: null,
    servedBy: null,
    refundedIn: null,
    total: order.total,
    tax: order.tax,
    tip: order.tip,
    refunds: jsonOrNull(order.refunds),
    origins: order.origins,
    bookedSeq: booked?.bookedSeq ?? (isBooked(order) ? nextSeq() : 0),
    version: (stored?.version ?? 0) + 1,
    lines: JSON.stringify(order.lines),
  };
}

export const toOrder = ({shop}: ShopScope, row: OrderRow): Order => ({
  id: row.id,
  shopId: shop.id,
  version: row.version,
  status: row.status,
  placedAt: toIso(row.placedAt),
  completedAt: toIsoOrNull(row.completedAt),
  refundedAt: toIsoOrNull(
    row.refundedAt && Math.max(row.refundedAt, row.completedAt ?? 0),
  ),
  paymentMethod: row.paymentMethod || DEFAULT_PAYMENT_METHOD,
  shiftId: row.servedIn,
  staffId: row.servedBy,
  total: row.total,
  tax: row.tax,
  tip: row.tip ?? 0,
  refunds: refundsIn(row).map(({id, amount, at, tax}) => ({
    id,
    amount,
    at: toIso(at),
    tax,
  })),
  lines: listIn<OrderLine>(row.lines),
});
