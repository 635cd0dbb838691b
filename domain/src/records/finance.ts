import {z} from 'zod';
import {date} from './fields';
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
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const money = z.object({
  sales: figure,
  refunds: figure,
  expenses: figure,
  net: figure,
  orderCount: figure,
  /** No part of sales or net. */
  tips: figure,
});
export const financeReportSchema = money.partial({tips: true}).extend({
  averageCheck: figure.nullable(),
  /** One entry for every day of the period. */
  days: z.array(money.extend({date})),
});
export type FinanceReport = z.infer<typeof financeReportSchema>;
