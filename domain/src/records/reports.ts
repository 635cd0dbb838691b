import {z} from 'zod';
import {anyId, date, unit} from './fields';

const figure = z.number();

/** Amounts: openingValue + received − used − wasted + countVariance + other = closingValue. */
const stockValues = z.object({
  openingValue: figure,
  received: figure,
  used: figure,
  wasted: figure,
  countVariance: figure,
  /** Opening stock, batches, cost corrections, revaluing a negative balance, and rounding. */
  other: figure,
  closingValue: figure,
  /** All the value that left stock. Opening stock and cost corrections do not change it. */
  costOfGoods: figure,
});
export type StockValues = z.infer<typeof stockValues>;

const wasteShare = z.object({reason: z.string(), qty: figure, value: figure});
export type WasteShare = z.infer<typeof wasteShare>;

export const stockReportSchema = stockValues.extend({
  /** `wasted` by reason, the dearest first. */
  waste: z.array(wasteShare.omit({qty: true})),
  sales: figure,
  /** Sales less refunds and tax. */
  netSales: figure,
  /** `costOfGoods` as a share of `netSales`, from 0; null without sales. */
  costShare: figure.nullable(),
  items: z.array(
    stockValues.extend({
      itemId: anyId,
      name: z.string(),
      unit,
      openingQty: figure,
      receivedQty: figure,
      usedQty: figure,
      wastedQty: figure,
      countVarianceQty: figure,
      closingQty: figure,
      waste: z.array(wasteShare),
    }),
  ),
  /** Never sent by the server. The app sets it where a waiting edit makes the values estimates. */
  estimated: z.boolean().optional(),
  productsWithoutRecipe: z.array(
    z.object({productId: anyId, name: z.string(), qty: figure, sales: figure}),
  ),
});
export type StockReport = z.infer<typeof stockReportSchema>;

export const deliveriesReportSchema = z.object({
  total: figure,
  count: figure,
  /** The part of `total` that belongs to no item. */
  otherCharges: figure,
  /** The tax within `total`. */
  tax: figure,
  /** Returns and credit notes, which every total here is net of. */
  credited: figure,
  suppliers: z.array(
    z.object({
      supplier: z.string(),
      total: figure,
      count: figure,
      credited: figure,
    }),
  ),
  items: z.array(
    z.object({
      itemId: anyId,
      name: z.string(),
      unit,
      qty: figure,
      total: figure,
    }),
  ),
  /** Only the days with a delivery. */
  days: z.array(z.object({date, total: figure, count: figure})),
});
export type DeliveriesReport = z.infer<typeof deliveriesReportSchema>;
