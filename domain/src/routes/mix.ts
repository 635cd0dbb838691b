import {periodQuery} from '../records/fields';
import {productsReportSchema} from '../records/mix';
import {defineRoutes, SHOP} from './define';

export const mixRoutes = defineRoutes({
  getProductsReport: {
    method: 'GET',
    path: `${SHOP}/reports/products`,
    summary: 'What each product sold, cost and earned, and when it sold',
    topics: ['money', 'stock', 'menu'],
    query: periodQuery,
    response: productsReportSchema,
  },
});
