import {z} from 'zod';
import {anyId, unit, uuid} from './fields';

const figure = z.number();

const mixFigures = z.object({
  /** The number of portions. */
  qty: figure,
  /** Its share of its orders' totals, with tax and before refunds. */
  sales: figure,
  tax: figure,
  /** What its lines wrote off. */
  cost: figure,
  /** Sales less tax and cost. It is null for a product with no cost, which the margins of sums leave out. */
  margin: figure.nullable(),
  /** The margin as a share of those sales without tax. */
  marginShare: figure.nullable(),
});
export type MixFigures = z.infer<typeof mixFigures>;

/** The ingredient whose higher cost took most from a margin since the period before. */
const marginFall = z.object({
  marginShareBefore: figure,
  itemId: anyId,
  itemName: z.string(),
  unit,
  unitCostBefore: figure,
  unitCost: figure,
});
export type MarginFall = z.infer<typeof marginFall>;

const soldProduct = mixFigures.extend({
  /** Null for the one row of sales with no product. */
  productId: anyId.nullable(),
  name: z.string(),
  /** Null for what is not on the menu. */
  categoryId: uuid.nullable(),
  /** They add up to the product. */
  sizes: z.array(mixFigures.extend({label: z.string().nullable()})),
  /** The product's portions that had each option, with all their sales and cost. */
  options: z.array(mixFigures.extend({optionId: anyId, name: z.string()})),
  marginFall: marginFall.nullable(),
});
export type SoldProduct = z.infer<typeof soldProduct>;

const takings = z.object({orderCount: figure, sales: figure});

export const productsReportSchema = mixFigures.extend({
  /** The largest sales first. They add up to the period's sales, and to the stock report's `used`. */
  products: z.array(soldProduct),
  categories: z.array(
    mixFigures.extend({categoryId: uuid.nullable(), name: z.string()}),
  ),
  /** From 0 to 23, on the shop's clock. */
  hours: z.array(takings.extend({hour: figure})),
  /** From 1, Monday, to 7. */
  weekdays: z.array(takings.extend({weekday: figure})),
  paymentMethods: z.array(takings.extend({paymentMethod: z.string()})),
});
export type ProductsReport = z.infer<typeof productsReportSchema>;
