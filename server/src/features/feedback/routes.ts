import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {takeFeedback} from './feed';
import {getFeedback, listFeedback, updateFeedback} from './feedback';

export const feedbackHandlers = {
  listFeedback: call =>
    readShop(call, scope => listFeedback(scope, call.query)),
  getFeedback: call =>
    readShop(call, scope => getFeedback(scope, call.params.id)),
  updateFeedback: call =>
    writeShop(call, scope => updateFeedback(scope, call.params.id, call.body)),
  sendFeedback: call =>
    writeShop(call, scope => takeFeedback(scope, call.body.feedback)),
} satisfies Partial<Handlers>;
