import {probit} from 'simple-statistics';
import type {Fit, Term} from './fit';

/** No ratings from 1 to 5 vary by more. */
const MOST_VARIANCE = 4;
/** Among so many ratings, a gap that even that variance cannot explain needs no second look. */
const PLENTY = 5000;
/** How much of the bar a gap must still reach when any one day is left out. */
const WITHOUT_ONE_DAY = 0.75;

/** Student's t for a normal quantile, by the Cornish–Fisher expansion. */
export const studentT = (z: number, freedom: number): number =>
  z +
  (z ** 3 + z) / (4 * freedom) +
  (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * freedom ** 2) +
  (3 * z ** 7 + 19 * z ** 5 + 17 * z ** 3 - 15 * z) / (384 * freedom ** 3);

/** What some ratings bring to a gap. Its size is `pull / evidence`, and `scatter` is the variance of `pull`. */
class Share {
  evidence = 0;
  evidenceSquared = 0;
  pull = 0;
  scatter = 0;

  add(weight: number, miss: number, gap: number): void {
    const square = weight * weight;
    this.evidence += square;
    this.evidenceSquared += square * square;
    this.pull += Math.sign(gap) * (weight * miss + square * gap);
    this.scatter += square * miss * miss;
  }
}

/**
 * Whether a gap is too wide to come by this chance, both by the scatter of all ratings and by that
 * of the ratings it rests on: the first alone takes a few one-stars for proof, and the second a run
 * of fives. Nor may it hang on one day of several, such as the day that the grinder broke.
 */
export function isSure(
  fit: Fit,
  terms: readonly Term[],
  chance: number,
): boolean {
  const z = probit(1 - chance);
  const {stars, evidence, t} = fit.gapOf(terms);
  if (Math.abs(t) < studentT(z, fit.freedom)) return false;
  const atWorst = Math.abs(stars) * Math.sqrt(evidence / MOST_VARIANCE);
  if (fit.size > PLENTY && atWorst >= studentT(z, evidence)) return true;

  const all = new Share();
  const days = new Map<number, Share>();
  fit.eachWeight(terms, (weight, miss, day) => {
    if (!days.has(day)) days.set(day, new Share());
    days.get(day)?.add(weight, miss, stars);
    all.add(weight, miss, stars);
  });
  const allowance = fit.size / fit.freedom;
  const restsOn = evidence ** 2 / all.evidenceSquared;
  const freedom = Math.min(fit.freedom, Math.max(1, restsOn - 1));
  if (all.pull < studentT(z, freedom) * Math.sqrt(all.scatter * allowance))
    return false;

  const variance = evidence * (stars / t) ** 2;
  return [...days.values()]
    .filter(day => day.evidence <= evidence / 3)
    .every(day => {
      const scatter = Math.max(
        (evidence - day.evidence) * variance,
        (all.scatter - day.scatter) * allowance,
      );
      return all.pull - day.pull >= WITHOUT_ONE_DAY * z * Math.sqrt(scatter);
    });
}
