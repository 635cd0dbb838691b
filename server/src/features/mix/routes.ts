import {readShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {productsReport} from './report';

export const mixHandlers = {
  getProductsReport: call =>
    readShop(call, scope => productsReport(scope, call.query)),
} satisfies Partial<Handlers>;
