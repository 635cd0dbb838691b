import {batchInput, batchSchema} from '../records/batches';
import {pageOf, pageQuery} from '../records/fields';
import {defineRoutes, SHOP} from './define';

const names = {item: ['itemId', 'lines.*.itemId']};

export const batchRoutes = defineRoutes({
  listBatches: {
    method: 'GET',
    path: `${SHOP}/batches`,
    summary: 'The batches made, newest first',
    topics: ['stock'],
    query: pageQuery,
    response: pageOf(batchSchema),
  },
  getBatch: {
    method: 'GET',
    path: `${SHOP}/batches/:id`,
    summary: 'One batch',
    topics: ['stock'],
    response: batchSchema,
  },
  createBatch: {
    method: 'POST',
    path: `${SHOP}/batches`,
    summary: 'Turn ingredients into a stock item of the same value',
    topics: ['stock', 'counts'],
    edit: {does: 'create', record: 'batch', names},
    body: batchInput,
    status: 201,
    response: batchSchema,
  },
  undoBatch: {
    method: 'DELETE',
    path: `${SHOP}/batches/:id`,
    summary: 'Undo a whole batch',
    topics: ['stock', 'counts'],
    edit: {does: 'delete', record: 'batch', names},
    response: batchSchema,
  },
});
