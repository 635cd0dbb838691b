import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  anyId,
  distinct,
  instant,
  level,
  shopRecord,
  typedUnit,
  uuid,
  version,
} from './fields';

const countedLine = z.object({
  itemId: anyId,
  /** Null takes the count back. */
  counted: level.nullable(),
  unit: typedUnit,
  /** Now, if left out. To mend a figure, send the time that the line has. */
  countedAt: instant.nullish(),
});
export type CountLineInput = z.infer<typeof countedLine>;

const linesOf = <Line extends z.ZodType<{itemId: string}>>(
  line: Line,
): z.ZodArray<Line> =>
  z
    .array(line)
    .max(LIMITS.countLines)
    .superRefine(
      distinct(l => l.itemId, 'itemId', 'This item is listed twice'),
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
