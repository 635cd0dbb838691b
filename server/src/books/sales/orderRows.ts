import {localDate, toIso, toIsoOrNull} from '@coffee/domain';
import type {Order, OrderLine, OrderState} from '@coffee/domain';
import type {OrderRow} from '../../db/tables';
import type {ShopScope, WriteScope} from '../../scope/shop';

export const toOrderState = (row: OrderRow): OrderState => ({
  id: row.id,
  status: row.status,
  placedAt: row.placedAt,
  completedAt: row.completedAt,
  refundedAt: row.refundedAt,
  paymentMethod: row.paymentMethod,
  shiftId: row.shiftId,
  staffId: row.staffId,
  total: row.total,
  lines: JSON.parse(row.lines) as OrderLine[],
});

export function toOrderRow(
  {shop, nextSeq}: WriteScope,
  order: OrderState,
  stored: OrderRow | undefined,
): OrderRow {
  const at = order.completedAt ?? order.placedAt;
  const wasBooked = stored && stored.completedAt !== null;
  return {
    shop: shop.key,
    id: order.id,
    status: order.status,
    day: wasBooked ? stored.day : localDate(at, shop.timeZone),
    at,
    placedAt: order.placedAt,
    completedAt: order.completedAt,
    refundedAt: order.refundedAt,
    paymentMethod: order.paymentMethod,
    shiftId: order.shiftId,
    staffId: order.staffId,
    servedIn: null,
    servedBy: null,
    refundedIn: null,
    total: order.total,
    bookedSeq: wasBooked ? stored.bookedSeq : order.completedAt ? nextSeq() : 0,
    version: (stored?.version ?? 0) + 1,
    lines: JSON.stringify(order.lines),
  };
}

export const toOrder = ({shop}: ShopScope, row: OrderRow): Order => ({
  ...toOrderState(row),
  shopId: shop.id,
  version: row.version,
  shiftId: row.servedIn,
  staffId: row.servedBy,
  placedAt: toIso(row.placedAt),
  completedAt: toIsoOrNull(row.completedAt),
  refundedAt: toIsoOrNull(row.refundedAt),
});
