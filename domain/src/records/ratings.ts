import {z} from 'zod';
import {anyId, date} from './fields';

const figure = z.number();

export const scoreSchema = z.object({
  ratingCount: figure,
  averageRating: figure.nullable(),
});
export type Score = z.infer<typeof scoreSchema>;

export const ratingsSchema = scoreSchema.extend({
  /** How many ratings gave 1, 2, 3, 4 and 5 stars. */
  spread: z.array(figure),
  /** The share rated 3 or less, from 0 to 1. */
  negativeShare: figure.nullable(),
});
export type Ratings = z.infer<typeof ratingsSchema>;

const standing = z.enum(['above', 'below', 'level', 'too_few']);
export type Standing = z.infer<typeof standing>;

/** Some ratings beside the rest. */
const comparison = scoreSchema.extend({others: scoreSchema, standing});
export type Comparison = z.infer<typeof comparison>;

export const DAY_PARTS = ['morning', 'midday', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];
const dayParts = z.array(comparison.extend({part: z.enum(DAY_PARTS)}));

const trendSchema = z.object({
  /** The last four weeks against the eight before. */
  standing,
  recent: scoreSchema,
  earlier: scoreSchema,
  /** Whether the others moved the same way, which points away from the barista. */
  shared: z.boolean(),
  weeks: z.array(scoreSchema.extend({from: date, others: scoreSchema})),
});
export type Trend = z.infer<typeof trendSchema>;

const baristaSchema = ratingsSchema.extend({
  staffId: anyId,
  displayName: z.string(),
  active: z.boolean(),
  orderCount: figure,
  revenue: figure,
  others: scoreSchema,
  standing,
  trend: trendSchema,
  shiftCount: figure,
  hours: figure,
  ordersPerHour: figure.nullable(),
  revenuePerHour: figure.nullable(),
  cash: z.object({
    countedShifts: figure,
    uncountedShifts: figure,
    shortShifts: figure,
    /** The sum of the shortfalls, as a negative amount. */
    short: figure,
    over: figure,
  }),
  dayParts,
});
export type BaristaFigures = z.infer<typeof baristaSchema>;

const drinkSchema = scoreSchema.extend({
  productId: anyId,
  name: z.string(),
  /** The ratings of orders without it. */
  others: scoreSchema,
  /** `weak` is low whoever makes it; `unclear` is low, with too few makers to say why. */
  verdict: z.enum(['weak', 'barista', 'unclear', 'fine', 'too_few']),
  baristas: z.array(
    scoreSchema.extend({
      staffId: anyId,
      /** The same drink from everyone else. */
      others: scoreSchema,
      needsHelp: z.boolean(),
    }),
  ),
});
export type DrinkFigures = z.infer<typeof drinkSchema>;

export const baristasReportSchema = z.object({
  /** Everything in the period, also what belongs to no barista. */
  team: ratingsSchema.extend({orderCount: figure, revenue: figure, dayParts}),
  baristas: z.array(baristaSchema),
  /** Lowest average first. */
  drinks: z.array(drinkSchema),
});
export type BaristasReport = z.infer<typeof baristasReportSchema>;
