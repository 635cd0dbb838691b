import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  COST_CORRECTION,
  MOVE_TYPES,
  MOVEMENT_KINDS,
  OPENING,
  WASTE_REASONS,
} from '../books/moves';
import {nameKey} from '../text';
import {
  anyId,
  date,
  distinct,
  instant,
  level,
  name,
  note,
  quantity,
  shopRecord,
  signedQuantity,
  typedCurrency,
  typedUnit,
  unit,
  unitCost,
  uuid,
  version,
} from './fields';
import {typedMeasure} from './measures';

export const packSchema = z.object({
  name,
  qty: quantity,
  measure: typedMeasure,
});

/** What goes into a batch. */
export const ingredients = z
  .array(z.object({itemId: anyId, qty: quantity, unit: typedUnit}))
  .min(1, 'Add an ingredient')
  .max(LIMITS.recipeLines)
  .superRefine(
    distinct(line => line.itemId, 'itemId', 'This item is listed twice'),
  );

const batchRecipe = z.object({
  qty: quantity.meta({description: 'The usual yield of one batch'}),
  lines: ingredients,
});
export type BatchRecipe = z.infer<typeof batchRecipe>;

const itemFields = z.object({
  name,
  unit,
  minLevel: level,
  minMeasure: typedMeasure.nullable(),
  packs: z
    .array(packSchema)
    .max(LIMITS.packs)
    .superRefine(
      distinct(pack => nameKey(pack.name), 'name', 'This pack is listed twice'),
    ),
  shelfLifeDays: z
    .int('Enter a whole number of days')
    .min(1, 'Enter 1 or more')
    .max(LIMITS.periodDays, `Enter at most ${LIMITS.periodDays}`)
    .nullish(),
  /** Set on an item that the shop makes itself. */
  batchRecipe: batchRecipe.nullish(),
});
export const newStockItem = itemFields
  .partial({minLevel: true, packs: true})
  .extend({id: uuid});
export type StockItemInput = z.infer<typeof newStockItem>;
/** What a spreadsheet can say of a new item. */
export const stockItemInput = newStockItem.omit({
  minMeasure: true,
  shelfLifeDays: true,
  batchRecipe: true,
});
export const stockItemPatch = itemFields
  .extend({archived: z.boolean()})
  .partial()
  .extend({version});

const openingStock = z.object({
  /** The id of its movement. */
  id: anyId,
  at: instant,
  qty: z.number(),
  unitCost: z.number().nullable(),
  undone: z.boolean(),
});
export type OpeningStock = z.infer<typeof openingStock>;
export const openingCorrection = z.object({
  version,
  qty: level,
  /** Left out, the cost stays as it was. */
  unitCost: unitCost.optional(),
  /** The id for the movement that takes the old one's place. */
  movementId: uuid.optional(),
  currency: typedCurrency,
});

export const stockItemSchema = shopRecord.extend({
  ...itemFields.shape,
  balance: z.number(),
  avgCost: z.number(),
  /** Balance times average cost, as an amount. */
  value: z.number(),
  low: z.boolean(),
  archived: z.boolean(),
  /** Whether a movement stands, which fixes the unit. */
  hasMovements: z.boolean(),
  /** False once the item has opening stock, a delivery or a count. */
  canOpen: z.boolean(),
  lastMovedAt: instant.nullable(),
  lastCountedAt: instant.nullable(),
  /** The opening stock that was entered last. */
  opening: openingStock.nullable(),
  /** Never sent by the server. The app sets it where a waiting edit makes the cost an estimate. */
  estimated: z.boolean().optional(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

/** A count that a late entry changed: the balance stayed as counted. */
export const correctedCount = z.object({
  itemId: anyId,
  countId: anyId,
  countedAt: instant,
});
export type CorrectedCount = z.infer<typeof correctedCount>;

export const manualMovementInput = z
  .object({
    id: uuid,
    itemId: anyId,
    /** Signed: waste is negative, and a cost correction is 0. */
    qty: signedQuantity,
    /** `opening`, `cost_correction`, or any reason for waste. */
    reason: name,
    note: note.nullish(),
    at: instant.optional(),
    unitCost: unitCost.optional(),
    unit: typedUnit,
    currency: typedCurrency,
  })
  .superRefine(({qty, reason, unitCost: cost}, context) => {
    const fail = (field: string, message: string): void =>
      context.addIssue({code: 'custom', path: [field], message});
    if (reason === COST_CORRECTION) {
      if (qty !== 0) fail('qty', 'A cost correction moves no stock: send 0');
      if (cost === undefined) fail('unitCost', 'Enter the right cost');
    } else if (reason === OPENING ? qty <= 0 : qty === 0) {
      fail('qty', 'Enter more than 0');
    } else if (qty > 0 && WASTE_REASONS.some(waste => waste === reason)) {
      fail('qty', 'Waste takes stock away: send a negative quantity');
    } else if (qty < 0 && cost !== undefined) {
      fail('unitCost', 'Stock leaves at its average cost: send no cost');
    }
  });
export type ManualMovementInput = z.infer<typeof manualMovementInput>;

export const movementSchema = shopRecord.extend({
  itemId: anyId,
  kind: z.enum(MOVEMENT_KINDS),
  /** Finer than `kind`: it tells apart what `kind`, `reason` and the sign do together. */
  type: z.enum(MOVE_TYPES),
  qty: z.number(),
  /** The delivery, order or count behind it. */
  refId: anyId.nullable(),
  reason: z.string().nullable(),
  note: z.string().nullable(),
  at: instant,
  date,
  unitCost: z.number(),
  /** Signed, in minor units, to nine decimals. */
  value: z.number(),
  /** Null on a reversed movement and on its reversal. */
  balanceAfter: z.number().nullable(),
  reversed: z.boolean(),
  isReversal: z.boolean(),
  /** Only in the answer to a write. */
  correctedCounts: z.array(correctedCount).optional(),
});
export type Movement = z.infer<typeof movementSchema>;

export const balanceHistory = z.object({
  days: z.array(z.object({date, balance: z.number()})),
});
