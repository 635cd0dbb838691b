import {pageOf, pageQuery, versionQuery} from '../records/fields';
import {seriesInput, seriesPatch, seriesSchema} from '../records/series';
import {defineRoutes, SHOP} from './define';

const PATH = `${SHOP}/repeating-expenses` as const;

export const seriesRoutes = defineRoutes({
  listSeries: {
    method: 'GET',
    path: PATH,
    summary: 'Repeating expenses, the next due first',
    topics: ['money'],
    query: pageQuery,
    response: pageOf(seriesSchema),
  },
  getSeries: {
    method: 'GET',
    path: `${PATH}/:id`,
    summary: 'One repeating expense',
    topics: ['money'],
    response: seriesSchema,
  },
  createSeries: {
    method: 'POST',
    path: PATH,
    summary:
      'Repeat an expense every week or month; those already due are booked at once',
    topics: ['money'],
    edit: {does: 'create', record: 'series'},
    body: seriesInput,
    status: 201,
    response: seriesSchema,
  },
  updateSeries: {
    method: 'PATCH',
    path: `${PATH}/:id`,
    summary: 'Change a repeating expense from its next date on',
    topics: ['money'],
    edit: {does: 'patch', record: 'series'},
    body: seriesPatch,
    response: seriesSchema,
  },
  stopSeries: {
    method: 'DELETE',
    path: `${PATH}/:id`,
    summary: 'Stop a repeating expense; what it has booked stays',
    topics: ['money'],
    edit: {does: 'delete', record: 'series'},
    query: versionQuery,
    response: seriesSchema,
  },
});
