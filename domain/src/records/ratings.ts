import {z} from 'zod';
import {anyId} from './fields';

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

/** `unclear`: the ratings cannot tell it from the hours, drinks or baristas that go with it. */
const standing = z.enum(['above', 'below', 'level', 'unclear', 'too_few']);
export type Standing = z.infer<typeof standing>;

/** What the rest get in the same conditions. Null where that cannot be told. */
const expected = figure.nullable();

/** Some ratings beside the rest, whose plain average is `others`. */
const comparison = scoreSchema.extend({
  others: scoreSchema,
  expected,
  standing,
});
export type Comparison = z.infer<typeof comparison>;

export const DAY_PARTS = ['morning', 'midday', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];
const dayParts = z.array(comparison.extend({part: z.enum(DAY_PARTS)}));

/** A run of hours that is rated low whoever works and whatever is ordered. */
const hardTime = scoreSchema.extend({
  days: z.enum(['all', 'weekdays', 'weekends']),
  fromHour: figure,
  toHour: figure,
  expected,
});
export type HardTime = z.infer<typeof hardTime>;

const teamRatings = ratingsSchema.extend({
  dayParts,
  hardTimes: z.array(hardTime),
});
export type TeamRatings = z.infer<typeof teamRatings>;

const datedScore = scoreSchema.extend({from: z.iso.date(), to: z.iso.date()});

export const ratingChangeSchema = z.object({
  /** The recent ratings against the earlier ones, on the same hours and drinks. */
  standing,
  recent: datedScore,
  earlier: datedScore,
  /** Whether the others moved the same way, which points away from the barista. */
  shared: z.boolean(),
});
export type RatingChange = z.infer<typeof ratingChangeSchema>;

/** The last four weeks against the eight before. */
const trendSchema = ratingChangeSchema.extend({
  weeks: z.array(scoreSchema.extend({from: z.iso.date(), others: scoreSchema})),
});
export type Trend = z.infer<typeof trendSchema>;

const baristaRatings = ratingsSchema.extend({
  ...comparison.shape,
  /** What an `unclear` standing cannot be told from, and whether the two together are rated low. */
  tangle: z
    .object({with: z.enum(['hours', 'drinks']), low: z.boolean()})
    .nullable(),
  /** `below` is lower than both the others at that time and the barista's own usual. */
  dayParts,
});
export type BaristaRatings = z.infer<typeof baristaRatings>;

const shiftWork = z.object({
  shiftCount: figure,
  hours: figure,
  ordersPerHour: figure.nullable(),
  revenuePerHour: figure.nullable(),
  /** Those that ran past 16 hours, or that the next opening had to end. */
  leftOpenShifts: figure,
  oftenLeftOpen: z.boolean(),
  cash: z.object({
    countedShifts: figure,
    uncountedShifts: figure,
    shortShifts: figure,
    /** The sum of the shortfalls, as a negative amount. */
    short: figure,
    over: figure,
    oftenShort: z.boolean(),
  }),
});
export type ShiftWork = z.infer<typeof shiftWork>;

const baristaSchema = baristaRatings.extend({
  staffId: anyId,
  displayName: z.string(),
  active: z.boolean(),
  orderCount: figure,
  revenue: figure,
  trend: trendSchema,
  ...shiftWork.shape,
});
export type BaristaFigures = z.infer<typeof baristaSchema>;

const drinkSchema = scoreSchema.extend({
  productId: anyId,
  name: z.string(),
  /** The ratings of orders without it. */
  others: scoreSchema,
  expected,
  /** `weak` is low whoever makes it; `unclear` is low, but the ratings cannot say why. */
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
  team: teamRatings.extend({orderCount: figure, revenue: figure}),
  baristas: z.array(baristaSchema),
  /** Lowest average first. */
  drinks: z.array(drinkSchema),
});
export type BaristasReport = z.infer<typeof baristasReportSchema>;
