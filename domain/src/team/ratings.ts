import type {Comparison, Ratings, Score, Standing} from '../records/ratings';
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

/** How sure a difference must be, as a normal quantile, and how many stars it must reach. */
export interface Bar {
  z: number;
  stars: number;
}
/** The 95% interval excludes zero. */
export const PLAIN: Bar = {z: 1.959964, stars: 0};
/** 99% and half a star, where many comparisons are made and some would pass by chance. */
export const STRICT: Bar = {z: 2.575829, stars: 0.5};

/** Student's t for a normal quantile, by the Cornish–Fisher expansion. */
export const studentT = (z: number, freedom: number): number =>
  z +
  (z ** 3 + z) / (4 * freedom) +
  (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * freedom ** 2) +
  (3 * z ** 7 + 19 * z ** 5 + 17 * z ** 3 - 15 * z) / (384 * freedom ** 3);

/**
 * Half the width of the interval of a difference of averages: Welch's or the pooled one,
 * whichever is wider. Welch's alone takes a short run of equal ratings for certainty.
 */
export function marginOf(a: Spread, b: Spread, z = PLAIN.z): number {
  const [n, m] = [countOf(a), countOf(b)];
  const [meanA, meanB] = [meanOf(a), meanOf(b)];
  const squaresA = sumOf(a, stars => (stars - meanA) ** 2);
  const squaresB = sumOf(b, stars => (stars - meanB) ** 2);
  if (squaresA + squaresB === 0) return 0;
  const [u, v] = [squaresA / (n - 1) / n, squaresB / (m - 1) / m];
  const freedom = (u + v) ** 2 / (u ** 2 / (n - 1) + v ** 2 / (m - 1));
  const pooled = ((squaresA + squaresB) / (n + m - 2)) * (1 / n + 1 / m);
  return Math.max(
    studentT(z, freedom) * Math.sqrt(u + v),
    studentT(z, n + m - 2) * Math.sqrt(pooled),
  );
}

/** Whether some ratings are above or below others by more than chance explains. */
export function standingOf(own: Spread, others: Spread, bar = PLAIN): Standing {
  if (Math.min(countOf(own), countOf(others)) < FEWEST_TO_COMPARE) {
    return 'too_few';
  }
  const gap = meanOf(own) - meanOf(others);
  const size = Math.abs(gap);
  if (size <= marginOf(own, others, bar.z) || size < bar.stars) return 'level';
  return gap > 0 ? 'above' : 'below';
}

export const compareRatings = (
  own: Spread,
  others: Spread,
  bar?: Bar,
): Comparison => ({
  ...scoreOf(own),
  others: scoreOf(others),
  standing: standingOf(own, others, bar),
});
