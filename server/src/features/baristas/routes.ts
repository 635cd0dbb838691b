import {readShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {baristasReport} from './report';

export const baristaHandlers = {
  getBaristasReport: call =>
    readShop(call, scope => baristasReport(scope, call.query)),
} satisfies Partial<Handlers>;
