import {isWeekend, LIMITS, minuteOf} from '@coffee/domain';
import type {OrderLine} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import {bit} from '../../db/database';
import {encodeProducts} from '../../db/ratingColumns';
import type {FeedbackRow, OrderRow, RatedProductRow} from '../../db/tables';
import {withReasons} from '../../reasons/stored';
import type {ShopScope} from '../../scope/shop';
import {findNamed} from '../feed/matches';
import {FeedbackTotals} from './feedbackTotals';
import {indexWords} from './feedbackWords';
import {RatingTotals} from './ratingTotals';
import type {Change} from './runningTotals';
import {SalesTotals} from './salesTotals';

/** The one way in which ratings are written, with every total. One without a `row` is removed. */
export async function writeFeedback(
  scope: ShopScope,
  changes: readonly Partial<Change<FeedbackRow>>[],
): Promise<void> {
  const {db, shop} = scope;
  const rows = changes.flatMap(({row}) => row ?? []);
  const columns = Object.keys(rows[0] ?? {}) as (keyof FeedbackRow)[];
  await insertRows(db, 'feedback', rows, {
    key: ['shop', 'id'],
    set: columns.filter(column => column !== 'shop' && column !== 'id'),
  });
  const removed = changes.flatMap(({row, before}) =>
    row ? [] : (before?.id ?? []),
  );
  if (removed.length > 0) {
    await db
      .deleteFrom('feedback')
      .where('shop', '=', shop.key)
      .where('id', 'in', removed)
      .execute();
  }
  await indexWords(scope, changes);
  for (const Totals of [SalesTotals, RatingTotals, FeedbackTotals]) {
    const totals = new Totals(scope);
    for (const {row, before} of changes) {
      totals.countFeedback(before, -1);
      totals.countFeedback(row, 1);
    }
    await totals.save();
  }
}

/** Stores feedback under its reasons, and the barista, shift, products and time of its order. */
export async function storeFeedback(
  scope: ShopScope,
  changes: readonly Change<FeedbackRow>[],
  orders: ReadonlyMap<string, OrderRow>,
): Promise<FeedbackRow[]> {
  const {db, shop} = scope;
  const staff = await findNamed(
    scope,
    'staff',
    changes.map(({row}) => row.staffId),
  );
  const named = new Map<string, RatedProductRow>();
  const placed = changes.map(({row}): FeedbackRow => {
    const order = orders.get(row.orderId);
    const lines = order ? (JSON.parse(order.lines) as OrderLine[]) : [];
    for (const {productId: id, name} of lines)
      if (id) named.set(id, {shop: shop.key, id, name});
    const staffId = staff.get(row.staffId ?? '')?.id ?? row.staffId;
    return {
      ...row,
      servedBy: staffId ?? order?.servedBy ?? null,
      servedIn: order?.servedIn ?? null,
      minute: order ? minuteOf(order.at, shop.timeZone) : null,
      weekend: order ? bit(isWeekend(order.at, shop.timeZone)) : null,
      products: encodeProducts(
        new Set(lines.flatMap(line => line.productId ?? [])),
      ),
    };
  });
  await insertRows(db, 'ratedProducts', [...named.values()], {
    key: ['shop', 'id'],
    set: ['name'],
  });
  const rows = await withReasons(db, placed);
  await writeFeedback(
    scope,
    changes.map(({before}, i) => ({row: rows[i], before})),
  );
  return rows;
}

/** Brings the ratings of some orders into line with them. */
export async function followOrders(
  scope: ShopScope,
  rows: readonly OrderRow[],
): Promise<void> {
  const orders = new Map(rows.map(row => [row.id, row]));
  const ids = [...orders.keys()];
  for (let i = 0; i < ids.length; i += LIMITS.recordsAtOnce) {
    const feedback = await scope.db
      .selectFrom('feedback')
      .selectAll()
      .where('shop', '=', scope.shop.key)
      .where('orderId', 'in', ids.slice(i, i + LIMITS.recordsAtOnce))
      .execute();
    await storeFeedback(
      scope,
      feedback.map(row => ({row, before: row})),
      orders,
    );
  }
}
