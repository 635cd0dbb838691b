import {z} from 'zod';
import {pageOf} from '../records/fields';
import {
  feedbackInput,
  feedbackPatch,
  feedbackQuery,
  feedbackSchema,
} from '../records/feedback';
import {batchOf, batchResult} from '../records/orders';
import {defineRoutes, SHOP} from './define';

export const feedbackRoutes = defineRoutes({
  listFeedback: {
    method: 'GET',
    path: `${SHOP}/feedback`,
    summary: 'Feedback, newest first',
    topics: ['feedback', 'staff'],
    query: feedbackQuery,
    response: pageOf(feedbackSchema),
  },
  getFeedback: {
    method: 'GET',
    path: `${SHOP}/feedback/:id`,
    summary: 'One piece of feedback, with its order',
    topics: ['feedback', 'staff'],
    response: feedbackSchema,
  },
  updateFeedback: {
    method: 'PATCH',
    path: `${SHOP}/feedback/:id`,
    summary: 'Mark feedback reviewed or not, and keep a private note',
    topics: ['feedback'],
    edit: {does: 'patch', record: 'feedback'},
    body: feedbackPatch,
    response: feedbackSchema,
  },
  sendFeedback: {
    method: 'POST',
    path: '/service/feedback',
    summary: 'Send customers’ feedback',
    auth: 'service',
    topics: ['feedback', 'shifts'],
    body: z.object({feedback: batchOf(feedbackInput)}),
    response: batchResult,
  },
});
