import {dayPartOf, LIMITS} from '@coffee/domain';
import type {OrderLine} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {FeedbackRow, OrderRow, RatedProductRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import type {Change} from './runningTotals';
import {SalesTotals} from './salesTotals';
import {encodeProducts, RatingTotals} from './ratingTotals';

/** Stores feedback under the barista, shift, products and time of day of its order. */
export async function storeFeedback(
  scope: ShopScope,
  changes: readonly Change<FeedbackRow>[],
  orders: ReadonlyMap<string, OrderRow>,
): Promise<FeedbackRow[]> {
  const {db, shop} = scope;
  const totals = [new SalesTotals(scope), new RatingTotals(scope)];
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
    for (const kept of totals) {
      kept.countFeedback(before, -1);
      kept.countFeedback(next, 1);
    }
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
  for (const kept of totals) await kept.save();
  return rows;
}

/** Brings the ratings of some orders into line with them. */
export async function followOrders(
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
