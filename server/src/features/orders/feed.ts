import {formatMoney, localDate, mergeOrder, orderInput} from '@coffee/domain';
import type {FeedResult, Milli, OrderState} from '@coffee/domain';
import type {OrderRow} from '../../db/tables';
import {Refusal} from '../../errors';
import {Intake} from '../../books/feed/intake';
import {checkNotFuture} from '../../scope/batch';
import {findRows} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {bookTransactions} from '../../books/money';
import type {NewTransaction} from '../../books/money';
import {storeOrders} from '../../books/sales/orders';
import type {Change} from '../../books/sales/runningTotals';
import {toOrderRow, toOrderState} from '../../books/sales/orderRows';
import {ingredientsOf, loadRecipes, writeOff} from '../menu/writeOffs';
import type {Sale} from '../menu/writeOffs';

const isRefundBooked = (order?: OrderRow): boolean =>
  order !== undefined &&
  order.completedAt !== null &&
  order.refundedAt !== null;

/** Led by its time, so that new ids fall at the end of the index and not all over it. */
const paymentId = (type: string, at: number, orderId: string): string =>
  `${type}:${at.toString(36)}:${orderId}`;

/** Takes in a batch of orders, booking each sale, refund and write-off exactly once. */
export async function takeOrders(
  scope: WriteScope,
  sent: readonly unknown[],
): Promise<FeedResult> {
  const {shop, now} = scope;
  const batch = new Intake(scope, 'orders', orderInput, sent);
  const stored = await findRows(
    scope,
    'orders',
    batch.records.map(order => order.id),
  );
  const recipes = await loadRecipes(scope, batch.records);
  const changed = new Map<string, OrderState>();
  const newlySold = new Map<string, Map<string, Milli>>();
  batch.each(input => {
    const row = stored.get(input.id);
    const known = changed.get(input.id) ?? (row && toOrderState(row));
    const next = mergeOrder(known, input, now);
    if (!next) {
      const booked = formatMoney(known?.total ?? 0, shop.currency, 'en');
      throw new Refusal(
        'total_changed',
        `This order is booked at ${booked}; its total cannot change.`,
      );
    }
    if (next === known) return;
    const {placedAt, completedAt, refundedAt} = next;
    checkNotFuture(now, {placedAt, completedAt, refundedAt});
    if (completedAt !== null && (known?.completedAt ?? null) === null) {
      newlySold.set(next.id, ingredientsOf(next.lines, recipes));
    }
    changed.set(next.id, next);
  });

  const rows: Change<OrderRow>[] = [];
  const money: NewTransaction[] = [];
  const sales: Sale[] = [];
  for (const order of changed.values()) {
    const before = stored.get(order.id);
    const row = toOrderRow(scope, order, before);
    const {id: orderId, at, day, total: amount, refundedAt} = row;
    rows.push({row, before});
    const ingredients = newlySold.get(orderId);
    if (ingredients) {
      sales.push({orderId, at, day, lines: order.lines, ingredients});
      money.push({
        id: paymentId('sale', at, orderId),
        type: 'sale',
        amount,
        date: day,
        orderId,
        createdAt: at,
      });
    }
    if (refundedAt !== null && isRefundBooked(row) && !isRefundBooked(before)) {
      const date = localDate(refundedAt, shop.timeZone);
      money.push({
        id: paymentId('refund', refundedAt, orderId),
        type: 'refund',
        amount,
        date,
        orderId,
        createdAt: refundedAt,
      });
    }
  }
  await storeOrders(scope, rows);
  await bookTransactions(scope, money);
  await writeOff(scope, sales, recipes);
  return batch.finish();
}
