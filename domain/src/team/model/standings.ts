import type {Standing} from '../../records/ratings';
import {isSure} from './certainty';
import type {Fit, Term} from './fit';

/** What one kind of mark must pass. */
export interface Bar {
  /** The most that chance may put a "below" of this kind anywhere in a report. */
  chance: number;
  /** The smallest gap worth a mark. */
  stars: number;
}

/** The three that can count against a person add up to less than 5%. */
export const BARS = {
  barista: {chance: 0.03, stars: 0.15},
  trend: {chance: 0.01, stars: 0.25},
  weakSpot: {chance: 0.005, stars: 0.5},
  drink: {chance: 0.02, stars: 0.5},
  time: {chance: 0.02, stars: 0.4},
  note: {chance: 0.025, stars: 0.25},
} satisfies Record<string, Bar>;

/** A bar for each of several comparisons, which share its chance between them. */
export const sharedBy = (comparisons: number, bar: Bar): Bar => ({
  ...bar,
  chance: bar.chance / Math.max(1, comparisons),
});

export function standingIn(
  fit: Fit,
  terms: readonly Term[],
  bar: Bar,
): Standing {
  const {stars, separable} = fit.gapOf(terms);
  if (!separable) return 'unclear';
  if (Math.abs(stars) < bar.stars) return 'level';
  if (!isSure(fit, terms, bar.chance)) return 'level';
  return stars > 0 ? 'above' : 'below';
}

export const isMark = (standing: Standing): boolean =>
  standing === 'above' || standing === 'below';

export interface Ranked {
  standing: Standing;
  /** Stars above what the rest get in the same conditions. Null where that cannot be told. */
  gap: number | null;
}
export const NOT_RANKED: Ranked = {standing: 'too_few', gap: null};

/** The correlation from which two things, such as a drink and a cookie, may pass for each other. */
const COMPANIONS = 0.25;

/**
 * Judges several things of a kind against each other. The one furthest from the typical is marked
 * first and then allowed for, so that one poor barista does not lift the rest above "the others".
 */
export function rank<Key>(
  start: Fit,
  things: ReadonlyMap<Key, readonly Term[]>,
  bar: Bar,
): Map<Key, Ranked> {
  const ranked = new Map<Key, Ranked>();
  const open = new Map(things);

  function judge(fit: Fit, key: Key, terms: readonly Term[]): Standing {
    let standing = standingIn(fit, terms, bar);
    const companions = isMark(standing)
      ? [...things.values()].filter(
          other =>
            other !== terms && fit.correlation(terms, other) > COMPANIONS,
        )
      : [];
    const apart = companions.length > 0 && fit.given(companions.flat());
    if (apart && standingIn(apart, terms, bar) !== standing)
      standing = 'unclear';
    const {stars, separable} = fit.gapOf(terms);
    ranked.set(key, {standing, gap: separable ? stars : null});
    return standing;
  }

  for (let fit = start, last = start; ;) {
    const round = [...open].flatMap(([key, terms]) => {
      const {stars, separable} = fit.gapOf(terms);
      if (separable) return {key, terms, gap: stars};
      // One whose only match has just been marked is judged against that match.
      judge(last, key, terms);
      open.delete(key);
      return [];
    });
    round.sort((a, b) => a.gap - b.gap);
    const typical = round[round.length >> 1]?.gap ?? 0;
    const furthest = round
      .sort((a, b) => Math.abs(b.gap - typical) - Math.abs(a.gap - typical))
      .find(({key, terms}) => isMark(judge(fit, key, terms)));
    if (!furthest) return ranked;
    open.delete(furthest.key);
    [fit, last] = [fit.given(furthest.terms), fit];
  }
}
