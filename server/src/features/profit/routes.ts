import {readShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {profitReport} from './report';

export const profitHandlers = {
  getProfitReport: call =>
    readShop(call, scope => profitReport(scope, call.query)),
} satisfies Partial<Handlers>;
