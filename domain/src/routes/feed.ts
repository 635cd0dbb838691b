import {dismissal, feedMatchInput, feedStatusSchema} from '../records/feed';
import {done} from '../records/fields';
import {defineRoutes, SHOP} from './define';

export const feedRoutes = defineRoutes({
  getFeedStatus: {
    method: 'GET',
    path: `${SHOP}/feed`,
    summary:
      'What the service last sent, and its rejections and warnings by cause',
    topics: ['feed', 'staff'],
    response: feedStatusSchema,
  },
  dismissFeedNotice: {
    method: 'POST',
    path: `${SHOP}/feed/dismissals`,
    summary: 'Dismiss a rejection or warning, or bring it back',
    topics: ['feed'],
    body: dismissal,
    response: done,
  },
  matchFeedId: {
    method: 'POST',
    path: `${SHOP}/feed/matches`,
    summary: 'Say which barista or shift an id from the service means',
    topics: ['feed', 'orders', 'shifts', 'feedback'],
    body: feedMatchInput,
    response: done,
  },
});
