import {z} from 'zod';
import {date, instant} from './fields';
import {shiftSchema} from './shifts';

const figure = z.number();

export const dashboardSchema = z.object({
  date,
  revenue: figure,
  orderCount: figure,
  averageCheck: figure.nullable(),
  openShift: shiftSchema.nullable(),
  lowStockCount: figure,
  newNegativeFeedbackCount: figure,
  /** The causes of the service's rejections and warnings that wait for the owner. */
  feedNoticeCount: figure,
  /** When the last order arrived, if none has come for an hour that is usually busy. */
  feedQuietSince: instant.nullable(),
  /** The same weekday last week, up to this time of day. Null if that day had no orders. */
  lastWeek: z
    .object({
      revenue: figure,
      orderCount: figure,
      averageCheck: figure.nullable(),
      /** By the end of that day. */
      dayRevenue: figure,
    })
    .nullable(),
  /** How many of the low items are below zero. */
  negativeStockCount: figure,
  overdueInvoices: z.object({count: figure, total: figure}),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const money = z.object({
  sales: figure,
  refunds: figure,
  expenses: figure,
  /** What suppliers gave back. `expenses` is what remains after it. */
  supplierCredits: figure,
  /** The tax within `expenses`. */
  purchaseTax: figure,
  net: figure,
  orderCount: figure,
  /** No part of sales or net. */
  tips: figure,
});
export const financeReportSchema = money.extend({
  averageCheck: figure.nullable(),
  /** One entry for every day of the period. */
  days: z.array(money.extend({date})),
});
export type FinanceReport = z.infer<typeof financeReportSchema>;
