import {z} from 'zod';
import {LIMITS} from '../limits';
import {feedResult, messagesOf} from '../records/feed';
import {
  anyId,
  datedPageQuery,
  flag,
  pageOf,
  text,
  versionQuery,
} from '../records/fields';
import {orderInput, orderSchema} from '../records/orders';
import {
  expenseInput,
  expensePatch,
  transactionSchema,
  transactionType,
} from '../records/transactions';
import {defineRoutes, SHOP} from './define';
import {seriesRoutes} from './series';

export const moneyRoutes = defineRoutes({
  listTransactions: {
    method: 'GET',
    path: `${SHOP}/transactions`,
    summary: 'Sales, refunds, expenses and supplier credits, newest first',
    topics: ['money'],
    query: datedPageQuery.safeExtend({
      type: transactionType.optional(),
      sales: flag.optional().describe('False leaves the sales out'),
      refunds: flag.optional().describe('False leaves the refunds out'),
      category: text(LIMITS.nameLength)
        .optional()
        .describe(
          'Expenses of one category, or of none if empty. Those of deliveries are left out',
        ),
      shiftId: anyId.optional().describe('Expenses paid from its till'),
    }),
    response: pageOf(transactionSchema),
  },
  getTransaction: {
    method: 'GET',
    path: `${SHOP}/transactions/:id`,
    summary: 'One transaction',
    topics: ['money'],
    response: transactionSchema,
  },
  createExpense: {
    method: 'POST',
    path: `${SHOP}/transactions`,
    summary: 'Add an expense',
    topics: ['money', 'shifts'],
    edit: {does: 'create', record: 'expense'},
    body: expenseInput,
    status: 201,
    response: transactionSchema,
  },
  updateExpense: {
    method: 'PATCH',
    path: `${SHOP}/transactions/:id`,
    summary: 'Edit an expense',
    topics: ['money', 'deliveries', 'shifts'],
    edit: {does: 'patch', record: 'expense'},
    body: expensePatch,
    response: transactionSchema,
  },
  deleteExpense: {
    method: 'DELETE',
    path: `${SHOP}/transactions/:id`,
    summary: 'Delete an expense',
    topics: ['money', 'deliveries', 'shifts'],
    edit: {does: 'delete', record: 'expense'},
    query: versionQuery,
    response: transactionSchema,
  },
  ...seriesRoutes,
  listOrders: {
    method: 'GET',
    path: `${SHOP}/orders`,
    summary: 'Orders, newest first, dated by completion or else by placing',
    topics: ['orders'],
    query: datedPageQuery.safeExtend({shiftId: anyId.optional()}),
    response: pageOf(orderSchema),
  },
  getOrder: {
    method: 'GET',
    path: `${SHOP}/orders/:id`,
    summary: 'One order',
    topics: ['orders'],
    response: orderSchema,
  },
  sendOrders: {
    method: 'POST',
    path: '/service/orders',
    summary: 'Send the current state of orders',
    auth: 'service',
    topics: ['orders', 'money', 'stock', 'shifts', 'feedback', 'feed'],
    body: z.looseObject({orders: messagesOf(orderInput)}),
    response: feedResult,
  },
});
