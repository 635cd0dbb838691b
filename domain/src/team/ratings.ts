import {addDays, lastDays} from '../periods';
import type {Period} from '../periods';
import type {DayPart, Ratings, Score} from '../records/ratings';
import {HIGHEST_NEGATIVE} from '../feedback/feedback';

/** How many ratings gave 1, 2, 3, 4 and 5 stars. */
export type Spread = readonly number[];
export const NO_RATINGS: Spread = [0, 0, 0, 0, 0];

/** With fewer ratings than this on either side, nothing is compared. */
export const FEWEST_TO_COMPARE = 10;

const sumOf = (spread: Spread, weigh: (stars: number) => number): number =>
  spread.reduce((sum, count, i) => sum + count * weigh(i + 1), 0);

export const countOf = (spread: Spread): number => sumOf(spread, () => 1);

export function addSpreads(spreads: Iterable<Spread>): Spread {
  const sum = [...NO_RATINGS];
  for (const spread of spreads) {
    for (let i = 0; i < sum.length; i++)
      sum[i] = (sum[i] ?? 0) + (spread[i] ?? 0);
  }
  return sum;
}

export const without = (all: Spread, part: Spread): Spread =>
  all.map((count, i) => count - (part[i] ?? 0));

export const meanOf = (spread: Spread): number =>
  sumOf(spread, stars => stars) / countOf(spread);

export function scoreOf(spread: Spread): Score {
  const ratingCount = countOf(spread);
  return {ratingCount, averageRating: ratingCount ? meanOf(spread) : null};
}

export function ratingsOf(spread: Spread): Ratings {
  const score = scoreOf(spread);
  const negative = countOf(spread.slice(0, HIGHEST_NEGATIVE));
  return {
    ...score,
    spread: [...spread],
    negativeShare: score.ratingCount ? negative / score.ratingCount : null,
  };
}

export const canCompare = (...sides: Spread[]): boolean =>
  sides.every(side => countOf(side) >= FEWEST_TO_COMPARE);

/** The average that some ratings would have without their gap from the rest. */
export const expectedOf = (own: Spread, gap: number | null): number | null =>
  gap === null ? null : Math.min(5, Math.max(1, meanOf(own) - gap));

/** The hours of the shop's clock at which the parts of a day after the morning begin. */
export const PART_STARTS = {midday: 11, afternoon: 14, evening: 17};

export function dayPartAt(hour: number): DayPart {
  if (hour < PART_STARTS.midday) return 'morning';
  if (hour < PART_STARTS.afternoon) return 'midday';
  return hour < PART_STARTS.evening ? 'afternoon' : 'evening';
}

/** Two stretches of days whose ratings are set against each other. */
export interface Sides {
  earlier: Period;
  recent: Period;
}

export const TREND_WEEKS = 12;
const FOUR_WEEKS = 28;

/** The four weeks up to a date, and the eight before them. */
export const trendSides = (to: string): Sides => ({
  earlier: lastDays(7 * TREND_WEEKS - FOUR_WEEKS, addDays(to, -FOUR_WEEKS)),
  recent: lastDays(FOUR_WEEKS, to),
});

/** Four weeks on either side of a coaching note. Its own day is in neither. */
export const noteSides = (date: string): Sides => ({
  earlier: lastDays(FOUR_WEEKS, addDays(date, -1)),
  recent: lastDays(FOUR_WEEKS, addDays(date, FOUR_WEEKS)),
});
