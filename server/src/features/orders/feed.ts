import {isBooked, mergeOrder, orderInput, warningOfGap} from '@coffee/domain';
import type {FeedResult, OrderState} from '@coffee/domain';
import {Intake} from '../../books/feed/intake';
import {findNamed, unknownShift, unknownStaff} from '../../books/feed/matches';
import {loadRecipes} from '../../books/recipes/history';
import {checkUse, writeOff} from '../../books/recipes/writeOffs';
import type {Sale} from '../../books/recipes/writeOffs';
import {
  toDatedOrder,
  toOrderRow,
  toOrderState,
} from '../../books/sales/orderRows';
import type {DatedOrder} from '../../books/sales/orderRows';
import {storeOrders} from '../../books/sales/orders';
import {bookPayments} from '../../books/sales/payments';
import {SoldTotals} from '../../books/sales/sold';
import {loadTaxRates} from '../../books/sales/taxRates';
import {findRows} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';

const needsWriteOff = (order: OrderState, before?: OrderState): boolean =>
  isBooked(order) && !(isBooked(before) && order.lines === before?.lines);

/** Takes in the service's orders, booking each sale, refund and write-off exactly once. */
export async function takeOrders(
  scope: WriteScope,
  sent: readonly unknown[],
  beside?: object,
): Promise<FeedResult> {
  const intake = new Intake(scope, 'orders', orderInput, sent, beside);
  const {records} = intake;
  const stored = await findRows(
    scope,
    'orders',
    records.map(({id}) => id),
  );
  const shifts = await findNamed(
    scope,
    'shifts',
    records.map(({shiftId}) => shiftId),
  );
  const staff = await findNamed(
    scope,
    'staff',
    records.map(({staffId}) => staffId),
  );
  const known = new Map(
    [...stored].map(([id, row]) => [id, toOrderState(row)]),
  );
  const recipes = await loadRecipes(
    scope,
    [...records, ...known.values()].flatMap(order => order.lines),
  );

  const changed = new Map<string, OrderState>();
  intake.each((input, reading) => {
    const before = changed.get(input.id) ?? known.get(input.id);
    const order = mergeOrder(before, input, reading);
    if (needsWriteOff(order, before)) {
      checkUse(recipes, order.lines);
      recipes.check(order.lines).map(warningOfGap).forEach(reading.warn);
    }
    const {shiftId, staffId} = order;
    if (shiftId && shiftId === input.shiftId && !shifts.has(shiftId))
      reading.warn(unknownShift(shiftId));
    if (staffId && staffId === input.staffId && !staff.has(staffId))
      reading.warn(unknownStaff(staffId));
    if (order !== before) changed.set(order.id, order);
  });

  const sales: Sale[] = [];
  const [was, now]: [DatedOrder[], DatedOrder[]] = [[], []];
  const rows = [...changed].map(([orderId, order]) => {
    const old = stored.get(orderId);
    const row = toOrderRow(scope, order, old);
    const before = known.get(orderId);
    if (old) was.push(toDatedOrder(old, before));
    now.push(toDatedOrder(row, order));
    if (needsWriteOff(order, before)) {
      sales.push({
        orderId,
        at: row.at,
        date: row.day,
        bookedSeq: row.bookedSeq,
        lines: order.lines,
        before: isBooked(before) ? before?.lines : undefined,
      });
    }
    return {row, before: old};
  });
  await storeOrders(scope, rows);
  // Before the payments, which hold the dates of the refunds that are taken out.
  const [sold, rates] = [new SoldTotals(scope), await loadTaxRates(scope)];
  await sold.count(was, rates, -1);
  await sold.count(now, rates, 1);
  await sold.save();
  await bookPayments(
    scope,
    [...known.values()].filter(({id}) => changed.has(id)),
    [...changed.values()],
  );
  await writeOff(scope, sales, recipes);
  return intake.finish();
}
