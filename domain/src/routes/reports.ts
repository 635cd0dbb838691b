import {periodQuery} from '../records/fields';
import {dashboardSchema, financeReportSchema} from '../records/finance';
import {deliveriesReportSchema, stockReportSchema} from '../records/reports';
import {defineRoutes, SHOP} from './define';

export const reportRoutes = defineRoutes({
  getDashboard: {
    method: 'GET',
    path: `${SHOP}/dashboard`,
    summary: 'The figures of today',
    topics: [
      'money',
      'stock',
      'shifts',
      'feedback',
      'staff',
      'shop',
      'feed',
      'deliveries',
    ],
    response: dashboardSchema,
  },
  getFinanceReport: {
    method: 'GET',
    path: `${SHOP}/reports/finance`,
    summary: 'Money in and out for a period',
    topics: ['money'],
    query: periodQuery,
    response: financeReportSchema,
  },
  getStockReport: {
    method: 'GET',
    path: `${SHOP}/reports/stock`,
    summary: 'Where the value of stock went in a period',
    topics: ['stock', 'money'],
    query: periodQuery,
    response: stockReportSchema,
  },
  getDeliveriesReport: {
    method: 'GET',
    path: `${SHOP}/reports/deliveries`,
    summary: 'Deliveries by supplier, item and day',
    topics: ['deliveries'],
    query: periodQuery,
    response: deliveriesReportSchema,
  },
});
