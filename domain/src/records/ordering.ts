import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  anyId,
  date,
  distinct,
  name,
  note,
  quantity,
  shopRecord,
  typedUnit,
  uuid,
  version,
} from './fields';
import {measureSchema} from './measures';

const NO_WEEKDAY = 'Use 1 for Monday up to 7 for Sunday';
const MOST_MERGED = 20;

const supplierFields = z.object({
  name,
  /** Free text: a person, a phone number, an e-mail address. */
  contact: note,
  /** 1 is Monday and 7 is Sunday. */
  deliveryDays: z
    .array(z.int(NO_WEEKDAY).min(1, NO_WEEKDAY).max(7, NO_WEEKDAY))
    .max(7),
});
/** The names of other suppliers, whose deliveries and orders become this one's. */
const merges = z.array(name).max(MOST_MERGED).optional();

export const supplierInput = supplierFields
  .partial({contact: true, deliveryDays: true})
  .extend({id: uuid, merges});
export type SupplierInput = z.infer<typeof supplierInput>;
export const supplierPatch = supplierFields.partial().extend({version, merges});

/** A delivery names its supplier by text, so a supplier needs this record only for its details. */
export const supplierSchema = shopRecord.extend({
  ...supplierFields.shape,
  /** A delivery or an order under one of these is filed under `name`. */
  formerNames: z.array(z.string()),
});
export type Supplier = z.infer<typeof supplierSchema>;

const orderedLine = z.object({
  itemId: anyId,
  /** In the item's unit, whatever it was entered in. */
  qty: quantity,
  unit: typedUnit,
  /** The pack or measure that it is ordered in. */
  pack: measureSchema.nullish(),
});

const purchaseOrderFields = z.object({
  supplier: name,
  /** When it should arrive. */
  date,
  lines: z
    .array(orderedLine)
    .min(1, 'Order at least one item')
    .max(LIMITS.deliveryLines)
    .superRefine(
      distinct(line => line.itemId, 'itemId', 'This item is listed twice'),
    ),
});
export const purchaseOrderInput = purchaseOrderFields.extend({id: uuid});
export type PurchaseOrderInput = z.infer<typeof purchaseOrderInput>;
export const purchaseOrderPatch = purchaseOrderFields
  .partial()
  .extend({version});

export const purchaseOrderSchema = shopRecord.extend({
  ...purchaseOrderFields.shape,
  /** The delivery that brought it. Null while it is on order. */
  deliveryId: anyId.nullable(),
});
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;

export const usageReportSchema = z.object({
  /** The shop's date, on which each forecast starts. */
  date,
  items: z.array(
    z.object({
      itemId: anyId,
      /** What sales and waste took per day, over the last four weeks. */
      dailyUse: z.number(),
      /** What sales and batches should take on each of 14 days, today first. */
      forecast: z.array(z.number()),
      /** What sales and batches have taken so far today. */
      usedToday: z.number(),
    }),
  ),
});
export type UsageReport = z.infer<typeof usageReportSchema>;
