import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  amount,
  anyId,
  date,
  instant,
  name,
  photoUrl,
  quantity,
  shopRecord,
  signedAmount,
  text,
  typedCurrency,
  typedUnit,
  unitCost,
  uuid,
  version,
} from './fields';
import {measureSchema} from './measures';
import {returnSchema} from './returns';
import {correctedCount} from './stock';

/** The figure that was typed, which the app keeps when the quantity is corrected. */
const pricedBy = z.enum(['unitCost', 'total']).optional();

export const deliveryLineInput = z
  .object({
    itemId: anyId,
    /** In the item's unit, whatever it was entered in. */
    qty: quantity,
    unit: typedUnit,
    unitCost: unitCost.optional(),
    total: amount.optional(),
    pricedBy,
    /** The pack or measure that the invoice counts in. */
    pack: measureSchema.nullish(),
  })
  .refine(line => line.unitCost !== undefined || line.total !== undefined, {
    path: ['total'],
    error: 'Enter the line total or the unit cost',
  });
export type DeliveryLineInput = z.infer<typeof deliveryLineInput>;

/** What can be changed at any age, since it moves neither stock nor money. */
const invoiceFields = z.object({
  invoiceNumber: text(LIMITS.nameLength).nullish(),
  /** A delivery without one was paid as it came. */
  dueDate: date.nullish(),
  paidDate: date.nullish(),
});
export const invoicePatch = invoiceFields.extend({version});

const deliveryFields = invoiceFields.extend({
  supplier: name,
  date,
  lines: z
    .array(deliveryLineInput)
    .min(1, 'Add at least one item')
    .max(LIMITS.deliveryLines),
  otherCharges: signedAmount.optional(),
  /** Added to the total. It is no part of the stock's cost. */
  tax: amount.optional(),
  /** The shift whose till paid for it. */
  shiftId: anyId.nullish(),
  receivedAt: instant.optional(),
  photoUrl: photoUrl.nullish(),
  currency: typedCurrency,
});
export const deliveryInput = deliveryFields.extend({
  id: uuid,
  /** The order that it fulfils. */
  purchaseOrderId: uuid.nullish(),
});
export type DeliveryInput = z.infer<typeof deliveryInput>;
export const deliveryPatch = deliveryFields.partial().extend({version});

const deliveryLine = z.object({
  itemId: anyId,
  qty: z.number(),
  unitCost: z.number(),
  total: z.number(),
  pricedBy,
  pack: measureSchema.nullable(),
});
export type DeliveryLine = z.infer<typeof deliveryLine>;

export const deliverySchema = shopRecord.extend({
  supplier: z.string(),
  date,
  receivedAt: instant,
  lines: z.array(deliveryLine),
  otherCharges: z.number(),
  tax: z.number(),
  total: z.number(),
  invoiceNumber: z.string().nullable(),
  dueDate: date.nullable(),
  paidDate: date.nullable(),
  shiftId: anyId.nullable(),
  purchaseOrderId: anyId.nullable(),
  /** Its returns and credit notes, in the order entered. `total` is before them. */
  returns: z.array(returnSchema),
  photoUrl: z.string().nullable(),
  createdAt: instant,
  editableUntil: instant,
  editable: z.boolean(),
  /** Its expense has the delivery's id. Null once deleted, or for a total of 0. */
  expense: z.object({id: anyId, amount: z.number(), date}).nullable(),
  /** Whether the expense was edited or deleted on its own. */
  expenseChanged: z.boolean(),
  /** Only in the answer to a write. */
  correctedCounts: z.array(correctedCount).optional(),
});
export type Delivery = z.infer<typeof deliverySchema>;

/** One delivered line of one item. */
export const purchaseSchema = deliveryLine.omit({pricedBy: true}).extend({
  deliveryId: anyId,
  supplier: z.string(),
  date,
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** What the delivery form presets from. */
export const purchasingSchema = z.object({
  /** Each supplier's latest delivery, newest first. */
  lastDeliveries: z.array(deliverySchema),
  /** Each item's latest purchase that was paid for. */
  lastPurchases: z.array(purchaseSchema),
});
export type Purchasing = z.infer<typeof purchasingSchema>;
