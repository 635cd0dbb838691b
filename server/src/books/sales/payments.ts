import {
  DEFAULT_PAYMENT_METHOD,
  groupBy,
  localDate,
  refundsOf,
} from '@coffee/domain';
import type {OrderState} from '@coffee/domain';
import type {TransactionRow} from '../../db/tables';
import {findRows} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {bookTransactions, unbookPayments} from '../money';
import type {NewTransaction} from '../money';

/** An order's sale and refunds as transactions. */
function paymentsOf(order: OrderState, zone: string): NewTransaction[] {
  const {id: orderId, completedAt, total, tax, tip} = order;
  if (completedAt === null) return [];
  // An id is led by its time, so that new ones fall at the end of the index and not all over it.
  const timed = (
    label: string,
    at: number,
  ): Omit<NewTransaction, 'type' | 'amount'> => ({
    id: `${label}:${at.toString(36)}:${orderId}`,
    orderId,
    date: localDate(at, zone),
    createdAt: at,
  });
  const refunds = refundsOf(order).map(({id, at, ...money}): NewTransaction => {
    const nth = order.refunds.findIndex(listed => listed.id === id) + 1;
    return {...timed(`refund${nth || ''}`, at), type: 'refund', ...money};
  });
  const sale = {type: 'sale', amount: total, tax, tip} as const;
  return [{...timed('sale', completedAt), ...sale}, ...refunds];
}

/** Books the difference between what some orders booked before and what they book now. */
export async function bookPayments(
  scope: WriteScope,
  before: readonly OrderState[],
  after: readonly OrderState[],
): Promise<void> {
  const {timeZone} = scope.shop;
  const due = new Map(
    after.flatMap(order => paymentsOf(order, timeZone)).map(p => [p.id, p]),
  );
  const corrected = new Map<string, NewTransaction | undefined>();
  for (const was of before.flatMap(order => paymentsOf(order, timeZone))) {
    const now = due.get(was.id);
    due.delete(was.id);
    if (!now || now.tax !== was.tax || now.tip !== was.tip)
      corrected.set(was.id, now);
  }
  const unbooked = await unbookPayments(scope, [...corrected.keys()]);
  const rebooked = unbooked.flatMap(row => {
    const now = corrected.get(row.id);
    const version = row.version + 1;
    return now ? {...row, tax: now.tax, tip: now.tip, version} : [];
  });
  await bookTransactions(scope, [...rebooked, ...due.values()]);
}

/** The dates of some orders' refunds, by the order's id. One that is booked keeps its date in a new time zone. */
export async function refundDatesOf(
  scope: ShopScope,
  orders: readonly OrderState[],
): Promise<(orderId: string) => string[]> {
  const refunds = orders
    .filter(order => order.refundedAt !== null || order.refunds.length > 0)
    .flatMap(order => paymentsOf(order, scope.shop.timeZone).slice(1));
  const booked = await findRows(
    scope,
    'transactions',
    refunds.map(({id}) => id),
  );
  const byOrder = groupBy(refunds, refund => refund.orderId);
  return orderId =>
    (byOrder.get(orderId) ?? []).map(
      ({id, date}) => booked.get(id)?.date ?? date,
    );
}

/** How the orders behind some transactions were paid, by the order's id. */
export async function paymentMethodsOf(
  scope: ShopScope,
  transactions: readonly TransactionRow[],
): Promise<Map<string | null, string>> {
  const ids = transactions.flatMap(row => row.orderId ?? []);
  const orders = await findRows(scope, 'orders', ids);
  return new Map(
    [...orders].map(([id, row]) => [
      id,
      row.paymentMethod || DEFAULT_PAYMENT_METHOD,
    ]),
  );
}
