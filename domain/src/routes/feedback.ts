import {z} from 'zod';
import {pageOf, versionQuery} from '../records/fields';
import {
  feedbackInput,
  feedbackPatch,
  feedbackQuery,
  feedbackSchema,
  feedbackSummarySchema,
  reasonsQuery,
  reasonsReportSchema,
  reviewInput,
  reviewSchema,
} from '../records/feedback';
import {feedResult, messagesOf} from '../records/feed';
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
    summary:
      'Mark feedback reviewed or not, set its reasons, and keep a private note',
    topics: ['feedback', 'alerts'],
    edit: {does: 'patch', record: 'feedback'},
    body: feedbackPatch,
    response: feedbackSchema,
  },
  createReview: {
    method: 'POST',
    path: `${SHOP}/reviews`,
    summary: 'Mark several ratings reviewed',
    topics: ['feedback', 'alerts'],
    edit: {does: 'create', record: 'review'},
    body: reviewInput,
    status: 201,
    response: reviewSchema,
  },
  deleteReview: {
    method: 'DELETE',
    path: `${SHOP}/reviews/:id`,
    summary: 'Undo the marking of several ratings',
    topics: ['feedback'],
    edit: {does: 'delete', record: 'review'},
    query: versionQuery,
    response: reviewSchema,
  },
  getRatingsReport: {
    method: 'GET',
    path: `${SHOP}/reports/ratings`,
    summary: 'How many ratings match a filter, with their average and spread',
    topics: ['feedback'],
    query: feedbackQuery,
    response: feedbackSummarySchema,
  },
  getReasonsReport: {
    method: 'GET',
    path: `${SHOP}/reports/reasons`,
    summary: 'The reasons for negative ratings, beside the period before',
    topics: ['feedback'],
    query: reasonsQuery,
    response: reasonsReportSchema,
  },
  sendFeedback: {
    method: 'POST',
    path: '/service/feedback',
    summary: 'Send customers’ feedback',
    auth: 'service',
    topics: ['feedback', 'shifts', 'feed', 'alerts'],
    body: z.looseObject({feedback: messagesOf(feedbackInput)}),
    response: feedResult,
  },
});
