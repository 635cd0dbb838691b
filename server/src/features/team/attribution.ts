import {byOpening, dayPartOf, LIMITS, shiftAt} from '@coffee/domain';
import type {OrderLine} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {
  FeedbackRow,
  OrderRow,
  RatedProductRow,
  ShiftRow,
} from '../../db/tables';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {encodeProducts, TeamTotals} from './totals';

/** The shifts that opened between two moments, with the nearest on either side, in order. */
export async function shiftsAround(
  {db, shop}: ShopScope,
  moments: readonly number[],
): Promise<ShiftRow[]> {
  if (moments.length === 0) return [];
  const [first, last] = [Math.min(...moments), Math.max(...moments)];
  const shifts = db.selectFrom('shifts').where('shop', '=', shop.key);
  const openings = shifts.select('openedAt').limit(1);
  const before = await openings
    .where('openedAt', '<', first)
    .orderBy('openedAt', 'desc')
    .executeTakeFirst();
  const after = await openings
    .where('openedAt', '>', last)
    .orderBy('openedAt')
    .executeTakeFirst();
  const rows = await shifts
    .selectAll()
    .where('openedAt', '>=', before?.openedAt ?? first)
    .where('openedAt', '<=', after?.openedAt ?? last)
    .execute();
  return rows.sort(byOpening);
}

/** A record as it is to be stored, and as it was. */
export interface Change<Row> {
  row: Row;
  before: Row | undefined;
}

/** Stores feedback under the barista, shift, products and time of day of its order. */
export async function storeFeedback(
  scope: ShopScope,
  changes: readonly Change<FeedbackRow>[],
  orders: ReadonlyMap<string, OrderRow>,
): Promise<FeedbackRow[]> {
  const {db, shop} = scope;
  const totals = new TeamTotals(scope);
  const named = new Map<string, RatedProductRow>();
  const rows = changes.map(({row, before}): FeedbackRow => {
    const order = orders.get(row.orderId);
    const lines = order ? (JSON.parse(order.lines) as OrderLine[]) : [];
    for (const {productId: id, name} of lines)
      named.set(id, {shop: shop.key, id, name});
    const next = {
      ...row,
      servedBy: row.staffId ?? order?.servedBy ?? null,
      servedIn: order?.servedIn ?? null,
      dayPart: order ? dayPartOf(order.at, shop.timeZone) : null,
      products: encodeProducts(new Set(lines.map(line => line.productId))),
    };
    totals.countFeedback(before, -1);
    totals.countFeedback(next, 1);
    return next;
  });
  await insertRows(db, 'feedback', rows, {
    key: ['shop', 'id'],
    set: [
      'comment',
      'firstName',
      'staffId',
      'servedBy',
      'servedIn',
      'dayPart',
      'products',
    ],
  });
  await insertRows(db, 'ratedProducts', [...named.values()], {
    key: ['shop', 'id'],
    set: ['name'],
  });
  await totals.save();
  return rows;
}

async function followOrders(
  scope: ShopScope,
  rows: readonly OrderRow[],
): Promise<void> {
  const orders = new Map(rows.map(row => [row.id, row]));
  const ids = [...orders.keys()];
  for (let i = 0; i < ids.length; i += LIMITS.batch) {
    const feedback = await scope.db
      .selectFrom('feedback')
      .selectAll()
      .where('shop', '=', scope.shop.key)
      .where('orderId', 'in', ids.slice(i, i + LIMITS.batch))
      .execute();
    await storeFeedback(
      scope,
      feedback.map(row => ({row, before: row})),
      orders,
    );
  }
}

const ATTRIBUTION = ['servedIn', 'servedBy', 'refundedIn'] as const;

/**
 * The one way in which orders are stored: each with its shift and barista worked out,
 * and the totals and its feedback brought into line. A row passed as its own `before`
 * is written only if its attribution has changed.
 */
export async function storeOrders(
  scope: ShopScope,
  changes: readonly Change<OrderRow>[],
): Promise<void> {
  const timeline = await shiftsAround(
    scope,
    changes.flatMap(({row}) => [row.at, row.refundedAt ?? row.at]),
  );
  const named = await findRows(
    scope,
    'shifts',
    changes.flatMap(({row}) => row.shiftId ?? []),
  );
  const totals = new TeamTotals(scope);
  const rows: OrderRow[] = [];
  for (const {row, before} of changes) {
    const shift = row.shiftId
      ? named.get(row.shiftId)
      : shiftAt(timeline, row.at);
    const refundShift =
      row.refundedAt === null ? undefined : shiftAt(timeline, row.refundedAt);
    const next = {
      ...row,
      servedIn: row.shiftId ?? shift?.id ?? null,
      servedBy: row.staffId ?? shift?.staffId ?? null,
      refundedIn: refundShift?.id ?? null,
    };
    if (row === before && ATTRIBUTION.every(key => next[key] === row[key]))
      continue;
    totals.countOrder(before, -1);
    totals.countOrder(next, 1);
    rows.push(next);
  }
  await insertRows(scope.db, 'orders', rows, {
    key: ['shop', 'id'],
    set: [
      'status',
      'day',
      'at',
      'placedAt',
      'completedAt',
      'refundedAt',
      'paymentMethod',
      'shiftId',
      'staffId',
      'total',
      'version',
      'lines',
      ...ATTRIBUTION,
    ],
  });
  await totals.save();
  await followOrders(scope, rows);
}
