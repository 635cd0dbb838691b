import {z} from 'zod';
import {feedResult, messagesOf} from '../records/feed';
import {anyId, datedPageQuery, pageOf} from '../records/fields';
import {shiftInput, shiftPatch, shiftSchema} from '../records/shifts';
import {defineRoutes, SHOP} from './define';

export const shiftRoutes = defineRoutes({
  listShifts: {
    method: 'GET',
    path: `${SHOP}/shifts`,
    summary: 'Shifts, newest first',
    topics: ['shifts', 'staff'],
    query: datedPageQuery.safeExtend({staffId: anyId.optional()}),
    response: pageOf(shiftSchema),
  },
  getShift: {
    method: 'GET',
    path: `${SHOP}/shifts/:id`,
    summary: 'One shift',
    topics: ['shifts', 'staff'],
    response: shiftSchema,
  },
  updateShift: {
    method: 'PATCH',
    path: `${SHOP}/shifts/:id`,
    summary: 'Mark a shift as checked or not',
    topics: ['shifts'],
    edit: {does: 'patch', record: 'shift'},
    body: shiftPatch,
    response: shiftSchema,
  },
  sendShifts: {
    method: 'POST',
    path: '/service/shifts',
    summary: 'Send the current state of shifts',
    auth: 'service',
    topics: ['shifts', 'orders', 'feedback', 'shop', 'feed'],
    body: z.looseObject({shifts: messagesOf(shiftInput)}),
    response: feedResult,
  },
});
