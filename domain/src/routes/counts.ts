import {z} from 'zod';
import {
  countCorrection,
  countFinish,
  countInput,
  countPatch,
  countSchema,
  recentCountSchema,
} from '../records/counts';
import {date, flag, pageOf, pageQuery, versionQuery} from '../records/fields';
import {defineRoutes, SHOP} from './define';

const names = {item: ['lines.*.itemId']};

export const countRoutes = defineRoutes({
  listCounts: {
    method: 'GET',
    path: `${SHOP}/inventory-sessions`,
    summary: 'Counts, newest first; lines=false leaves their lines out',
    topics: ['counts', 'stock'],
    query: pageQuery.extend({
      status: countSchema.shape.status.optional(),
      lines: flag.optional(),
    }),
    response: pageOf(countSchema),
  },
  getCount: {
    method: 'GET',
    path: `${SHOP}/inventory-sessions/:id`,
    summary: 'One count',
    topics: ['counts', 'stock'],
    response: countSchema,
  },
  startCount: {
    method: 'POST',
    path: `${SHOP}/inventory-sessions`,
    summary: 'Start a count; a shop has one draft at most',
    topics: ['counts'],
    edit: {does: 'create', record: 'count', names},
    body: countInput,
    status: 201,
    response: countSchema,
  },
  updateCount: {
    method: 'PATCH',
    path: `${SHOP}/inventory-sessions/:id`,
    summary: 'Merge counted lines into a draft',
    topics: ['counts'],
    edit: {does: 'act', record: 'count', names},
    body: countPatch,
    response: countSchema,
  },
  finishCount: {
    method: 'POST',
    path: `${SHOP}/inventory-sessions/:id/finish`,
    summary: 'Finish a count and write its adjustments',
    topics: ['counts', 'stock'],
    edit: {does: 'act', record: 'count', names},
    body: countFinish,
    response: countSchema,
  },
  correctCount: {
    method: 'POST',
    path: `${SHOP}/inventory-sessions/:id/corrections`,
    summary: 'Mend lines of a finished count; each keeps its time',
    topics: ['counts', 'stock'],
    edit: {does: 'act', record: 'count', names},
    body: countCorrection,
    response: countSchema,
  },
  discardCount: {
    method: 'DELETE',
    path: `${SHOP}/inventory-sessions/:id`,
    summary: 'Discard a draft',
    topics: ['counts'],
    edit: {does: 'delete', record: 'count'},
    query: versionQuery,
    response: countSchema,
  },
  getRecentCounts: {
    method: 'GET',
    path: `${SHOP}/recent-counts`,
    summary: 'Lines counted in the past week or on a date, a draft included',
    topics: ['counts'],
    query: z.object({date: date.optional()}),
    response: z.object({lines: z.array(recentCountSchema)}),
  },
});
