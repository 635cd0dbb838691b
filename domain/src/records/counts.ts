import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  anyId,
  distinct,
  instant,
  level,
  name,
  shopRecord,
  typedUnit,
  uuid,
  version,
} from './fields';

const areaFields = z.object({
  name,
  /** Whether what is sold is taken from here, as from the bar's fridge but not from a storeroom. */
  serving: z.boolean('Choose one'),
  /** In shelf order. */
  itemIds: z
    .array(anyId)
    .max(LIMITS.countLines)
    .refine(ids => new Set(ids).size === ids.length, 'An item is listed twice'),
});
export const storageAreaInput = areaFields.extend({id: uuid});
export const storageAreaPatch = areaFields.partial().extend({version});
export const storageAreaSchema = shopRecord.extend(areaFields.shape);
export type StorageArea = z.infer<typeof storageAreaSchema>;

/** What one figure of a count is about: an item in one storage area, or without an area all of it. */
export interface Spot {
  itemId: string;
  areaId?: string;
}

export const spotKey = ({itemId, areaId}: Spot): string =>
  areaId ? `${itemId} ${areaId}` : itemId;

export function spotOf(key: string): Spot {
  const [itemId = key, areaId] = key.split(' ');
  return {itemId, areaId};
}

const countedLine = z.object({
  itemId: anyId,
  /** The storage area that this figure is for. Left out, the figure is all that the shop has of the item. */
  areaId: anyId.optional(),
  /** Null takes the count back. */
  counted: level.nullable(),
  unit: typedUnit,
  /** Now, if left out. To mend a figure, send the time that the line has. */
  countedAt: instant.nullish(),
});
export type CountLineInput = z.infer<typeof countedLine>;

const linesOf = <Line extends z.ZodType<Spot>>(line: Line): z.ZodArray<Line> =>
  z
    .array(line)
    .max(LIMITS.countLines)
    .superRefine(
      distinct<Spot>(spotKey, 'itemId', 'This item is listed twice'),
    );
const lines = linesOf(countedLine);

export const countInput = z.object({
  id: uuid,
  startedAt: instant.optional(),
  lines: lines.optional(),
});
export const countPatch = z.object({version, lines});
export const countFinish = z.object({version, lines: lines.optional()});
export const countCorrection = z.object({
  version,
  lines: linesOf(countedLine.omit({countedAt: true})),
});

const countPartSchema = z.object({
  areaId: anyId,
  serving: z.boolean(),
  /** Null until the item is counted in this area. */
  found: z
    .object({
      counted: z.number(),
      countedAt: instant,
      /** The item's book balance then, over all areas. */
      expected: z.number(),
    })
    .nullable(),
});
export type CountPart = z.infer<typeof countPartSchema>;

export const countLineSchema = z.object({
  itemId: anyId,
  /** The book balance when it was counted; for an uncounted item, now or at the finish. */
  expected: z.number(),
  counted: z.number().nullable(),
  countedAt: instant.nullable(),
  /** Counted less expected; null where not counted. */
  difference: z.number().nullable(),
  /** The difference as an amount. */
  value: z.number().nullable(),
  /** Where it is counted by storage area. `counted` is their sum, once it can be trusted. */
  parts: z.array(countPartSchema).optional(),
});
export type CountLine = z.infer<typeof countLineSchema>;

export const countSchema = shopRecord.extend({
  status: z.enum(['draft', 'completed']),
  startedAt: instant,
  finishedAt: instant.nullable(),
  lines: z.array(countLineSchema),
  itemCount: z.number(),
  countedCount: z.number(),
  /** The sum of the lines' values: negative is a loss. */
  variance: z.number(),
  /** Whether something entered after the finish changed the variance. */
  corrected: z.boolean(),
});
export type Count = z.infer<typeof countSchema>;

/** An item's count, for asking whether a late delivery was already on the shelf. */
export const recentCountSchema = z.object({
  itemId: anyId,
  countId: anyId,
  countedAt: instant,
  difference: z.number(),
});
export type RecentCount = z.infer<typeof recentCountSchema>;
