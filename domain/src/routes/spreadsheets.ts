import {z} from 'zod';
import {
  EXPORT_NAMES,
  exportQuery,
  importInput,
  importPreview,
  importQuery,
  importResult,
} from '../spreadsheets/records';
import {defineRoutes, SHOP} from './define';

export const spreadsheetRoutes = defineRoutes({
  previewStockImport: {
    method: 'POST',
    path: `${SHOP}/imports/stock-items`,
    summary: 'Read a CSV or xlsx stock list; nothing is written',
    query: importQuery,
    upload: true,
    response: importPreview,
  },
  confirmStockImport: {
    method: 'POST',
    path: `${SHOP}/imports/stock-items/confirm`,
    summary: 'Add the rows of a preview that the shop does not have yet',
    topics: ['stock'],
    body: importInput,
    response: importResult,
  },
  exportCsv: {
    method: 'GET',
    path: `${SHOP}/exports/:name.csv`,
    summary: `A period as CSV: ${EXPORT_NAMES.join(', ')}`,
    query: exportQuery,
    produces: 'text/csv',
    response: z.unknown(),
  },
});
