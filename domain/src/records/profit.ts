import {z} from 'zod';
import {anyId, unit} from './fields';
import {stockReportSchema} from './reports';

const figure = z.number();

const profitSchema = z.object({
  /** Sales less refunds and `salesTax`. */
  netSales: figure,
  costOfGoods: figure,
  /** Expenses less `purchaseTax` and `received`. */
  otherExpenses: figure,
  profit: figure,
  /** Within sales, less that within refunds. */
  salesTax: figure,
  purchaseTax: figure,
  sales: figure,
  refunds: figure,
  net: figure,
  /** The value of the stock delivered, less returns. */
  received: figure,
  /** The parts of `costOfGoods`. */
  goods: z.object({
    used: figure,
    wasted: figure,
    countLosses: figure,
    other: figure,
  }),
});
export type Profit = z.infer<typeof profitSchema>;

export const profitReportSchema = profitSchema.extend({
  /** Without tax, the largest first. With `deliveryCharges` they add up to `otherExpenses`. */
  categories: z.array(
    z.object({category: z.string().nullable(), amount: figure}),
  ),
  /** What deliveries cost beyond their stock and tax. */
  deliveryCharges: figure,
  /** A null `taxRate` holds the tax that orders brought where no rate is set. */
  taxRates: z.array(
    z.object({
      taxRate: figure.nullable(),
      sales: figure,
      refunds: figure,
      tax: figure,
    }),
  ),
  productsWithoutRecipe: stockReportSchema.shape.productsWithoutRecipe,
  /** What was used or wasted at no cost. */
  itemsWithoutCost: z.array(
    z.object({itemId: anyId, name: z.string(), unit, qty: figure}),
  ),
});
export type ProfitReport = z.infer<typeof profitReportSchema>;
