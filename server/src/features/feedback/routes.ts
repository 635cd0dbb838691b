import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {takeFeedback} from './feed';
import {getFeedback, listFeedback, updateFeedback} from './feedback';
import {createReview, deleteReview} from './reviews';
import {feedbackSummary, reasonsReport} from './summary';

export const feedbackHandlers = {
  listFeedback: call =>
    readShop(call, scope => listFeedback(scope, call.query)),
  getFeedback: call =>
    readShop(call, scope => getFeedback(scope, call.params.id)),
  updateFeedback: call =>
    writeShop(call, scope => updateFeedback(scope, call.params.id, call.body)),
  createReview: call =>
    writeShop(call, scope => createReview(scope, call.body)),
  deleteReview: call =>
    writeShop(call, scope =>
      deleteReview(scope, call.params.id, call.query.version),
    ),
  getRatingsReport: call =>
    readShop(call, scope => feedbackSummary(scope, call.query)),
  getReasonsReport: call =>
    readShop(call, scope => reasonsReport(scope, call.query)),
  sendFeedback: call => {
    const {feedback, ...beside} = call.body;
    return writeShop(call, scope => takeFeedback(scope, feedback, beside));
  },
} satisfies Partial<Handlers>;
