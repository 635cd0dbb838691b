import {z} from 'zod';
import {pageOf, pageQuery, periodQuery} from '../records/fields';
import {
  EXPORT_NAMES,
  exportQuery,
  importInput,
  importPreview,
  importQuery,
  importResult,
  stockImportSchema,
  undoImportQuery,
  undoImportResult,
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
  listStockImports: {
    method: 'GET',
    path: `${SHOP}/imports`,
    summary: 'The imports that have not been undone, newest first',
    topics: ['stock'],
    query: pageQuery,
    response: pageOf(stockImportSchema),
  },
  undoStockImport: {
    method: 'POST',
    path: `${SHOP}/imports/:id/undo`,
    summary:
      'Remove the items that an import added, unless they have been used since',
    topics: ['stock', 'counts'],
    query: undoImportQuery,
    response: undoImportResult,
  },
  exportCsv: {
    method: 'GET',
    path: `${SHOP}/exports/:name.csv`,
    summary: `A period as CSV: ${EXPORT_NAMES.join(', ')}`,
    query: exportQuery,
    produces: 'text/csv',
    response: z.unknown(),
  },
  exportAccounts: {
    method: 'GET',
    path: `${SHOP}/exports/accounts.zip`,
    summary:
      'A period for the accountant: CSV files, a daily summary and photos',
    query: periodQuery.safeExtend({decimal: exportQuery.shape.decimal}),
    produces: 'application/zip',
    response: z.unknown(),
  },
});
