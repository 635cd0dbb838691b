import {addDays, flowOf, isPayment} from '@coffee/domain';
import type {Period} from '@coffee/domain';
import {BOOKING_ORDER} from '../../../books/money';
import {paymentMethodsOf} from '../../../books/sales/payments';
import {taxDaysOf} from '../../../books/sales/taxDays';
import {mapPage, pageRows} from '../../../db/paging';
import {findRows} from '../../../scope/records';
import {upTo} from './table';
import type {ExportRequest, ExportTable} from './table';

/** Money out is negative, so the amounts add up to the net. */
export const transactionsTable = ({
  from,
  to,
  photo,
}: ExportRequest): ExportTable => ({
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
    'Invoice number': 'text',
    Photo: 'text',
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
    const deliveries = await findRows(
      scope,
      'deliveries',
      page.items.flatMap(row => row.deliveryId ?? []),
    );
    return mapPage(page, row => [
      row.date,
      // An expense has only a date; it may have been entered on another day.
      isPayment(row) ? row.createdAt : null,
      row.type,
      flowOf(row),
      shop.currency,
      row.category,
      row.note,
      row.orderId,
      row.deliveryId,
      row.shiftId ? 'cash' : (methods.get(row.orderId) ?? null),
      row.tax === null ? null : flowOf({...row, amount: row.tax}),
      row.tip,
      deliveries.get(row.deliveryId ?? '')?.invoiceNumber ?? null,
      row.photoUrl && photo(row.photoUrl, row.date),
    ]);
  },
});

const SUMMARY_DAYS_PER_PAGE = 60;

/** A row for each date, payment method and tax rate. The tax is that of the sales less that of the refunds. */
export const summaryTable = (period: Period): ExportTable => ({
  columns: {
    Date: 'text',
    'Payment method': 'text',
    'Tax rate (%)': 'count',
    Sales: 'money',
    Refunds: 'money',
    Tax: 'money',
    'Net sales': 'money',
    Tips: 'money',
    Currency: 'text',
  },
  async page(scope, {cursor: from = period.from}) {
    const next = addDays(from, SUMMARY_DAYS_PER_PAGE);
    const isLast = next > period.to;
    const days = await taxDaysOf(scope, {
      from,
      to: isLast ? period.to : addDays(next, -1),
    });
    const items = days.map(({sales, refunds, ...day}) => {
      const tax = day.salesTax - day.refundTax;
      return [
        day.date,
        day.paymentMethod,
        day.taxRate,
        sales,
        0 - refunds,
        tax,
        sales - refunds - tax,
        day.tips,
        scope.shop.currency,
      ];
    });
    return {items, nextCursor: isLast ? null : next};
  },
});
