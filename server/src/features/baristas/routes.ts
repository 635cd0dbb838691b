import {readShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {baristasReport} from './report';
import {ratingsReport} from './spreads';

export const baristaHandlers = {
  getBaristasReport: call =>
    readShop(call, scope => baristasReport(scope, call.query)),
  getRatingsReport: call =>
    readShop(call, scope => ratingsReport(scope, call.query)),
} satisfies Partial<Handlers>;
