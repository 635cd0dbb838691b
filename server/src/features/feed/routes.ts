import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {matchId} from './matching';
import {dismissNotice, feedStatus} from './status';

export const feedHandlers = {
  getFeedStatus: call => readShop(call, feedStatus),
  dismissFeedNotice: call =>
    writeShop(call, async scope => {
      await dismissNotice(scope, call.body);
      return {ok: true};
    }),
  matchFeedId: call =>
    writeShop(call, async scope => {
      await matchId(scope, call.body);
      return {ok: true};
    }),
} satisfies Partial<Handlers>;
