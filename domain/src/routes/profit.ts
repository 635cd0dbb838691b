import {periodQuery} from '../records/fields';
import {profitReportSchema} from '../records/profit';
import {defineRoutes, SHOP} from './define';

export const profitRoutes = defineRoutes({
  getProfitReport: {
    method: 'GET',
    path: `${SHOP}/reports/profit`,
    summary: 'Profit and tax for a period',
    topics: ['money', 'stock'],
    query: periodQuery,
    response: profitReportSchema,
  },
});
