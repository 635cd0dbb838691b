import {flowOf, toMilli, toNano} from '@coffee/domain';
import type {Period} from '@coffee/domain';
import {BOOKING_ORDER} from '../../../books/money';
import {paymentMethodsOf} from '../../../books/sales/payments';
import {mapPage, pageRows} from '../../../db/paging';
import {findRows} from '../../../scope/records';
import {linesOf} from '../../deliveries/queries';
import {upTo} from './table';
import type {ExportTable, Value} from './table';

/** Money out is negative, so the amounts add up to the net. */
export const transactionsTable = ({from, to}: Period): ExportTable => ({
  columns: {
    Date: 'text',
    Time: 'time',
    Type: 'text',
    Amount: 'money',
    Currency: 'text',
    Category: 'text',
    Note: 'text',
    'Order ID': 'text',
    'Delivery ID': 'text',
    'Payment method': 'text',
    Tax: 'money',
    Tip: 'money',
  },
  async page(scope, paging) {
    const {db, shop} = scope;
    const page = await pageRows(
      db
        .selectFrom('transactions')
        .selectAll()
        .where('shop', '=', shop.key)
        .where(upTo('date', from, to, paging)),
      paging,
      {by: BOOKING_ORDER, direction: 'asc'},
    );
    const methods = await paymentMethodsOf(scope, page.items);
    return mapPage(page, row => [
      row.date,
      // An expense has only a date; it may have been entered on another day.
      row.type === 'expense' ? null : row.createdAt,
      row.type,
      flowOf(row),
      shop.currency,
      row.category,
      row.note,
      row.orderId,
      row.deliveryId,
      methods.get(row.orderId) ?? null,
      row.tax === null ? null : flowOf({...row, amount: row.tax}),
      row.tip,
    ]);
  },
});

/** A delivery brings up to 500 lines. */
const DELIVERIES_PER_PAGE = 20;

/** A row for each line, and one for other charges, so the totals add up to the invoices. */
export const deliveriesTable = ({from, to}: Period): ExportTable => ({
  columns: {
    Date: 'text',
    Supplier: 'text',
    Item: 'text',
    Quantity: 'quantity',
    Unit: 'text',
    'Unit cost': 'rate',
    Total: 'money',
    Currency: 'text',
    'Delivery ID': 'text',
  },
  async page(scope, paging) {
    const {db, shop} = scope;
    const {items: deliveries, nextCursor} = await pageRows(
      db
        .selectFrom('deliveries')
        .selectAll()
        .where('shop', '=', shop.key)
        .where(upTo('date', from, to, paging)),
      {...paging, limit: DELIVERIES_PER_PAGE},
      {by: {date: 'text', seq: 'int'}, direction: 'asc'},
    );
    const stock = await findRows(
      scope,
      'stockItems',
      deliveries.flatMap(linesOf).map(line => line.itemId),
    );
    const items = deliveries.flatMap(delivery => {
      const {id, date, supplier, otherCharges} = delivery;
      const lines = linesOf(delivery).map((line): Value[] => {
        const {name = '', unit = ''} = stock.get(line.itemId) ?? {};
        const {qty, unitCost, total} = line;
        return [name, toMilli(qty), unit, toNano(unitCost), total];
      });
      if (otherCharges !== 0)
        lines.push(['Other charges', null, null, null, otherCharges]);
      return lines.map(line => [date, supplier, ...line, shop.currency, id]);
    });
    return {items, nextCursor};
  },
});
