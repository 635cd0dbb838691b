import {readShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {dashboard} from './dashboard';
import {deliveriesReport} from './deliveries';
import {financeReport} from './finance';
import {stockReport} from './stock';

export const reportHandlers = {
  getDashboard: call => readShop(call, dashboard),
  getFinanceReport: call =>
    readShop(call, scope => financeReport(scope, call.query)),
  getStockReport: call =>
    readShop(call, scope => stockReport(scope, call.query)),
  getDeliveriesReport: call =>
    readShop(call, scope => deliveriesReport(scope, call.query)),
} satisfies Partial<Handlers>;
