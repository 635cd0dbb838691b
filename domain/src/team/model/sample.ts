import {DAY} from '../../periods';
import type {Period} from '../../periods';
import {addSpreads, NO_RATINGS, without} from '../ratings';
import type {Spread} from '../ratings';

/** A rating as the model reads it. Its barista and products are places in the sample's lists of ids. */
export interface Rating {
  /** Days since 1970. */
  day: number;
  /** The order's minute of the day, plus `WEEKEND` at a weekend; or `NO_TIME`. */
  time: number;
  stars: number;
  barista: number;
  products: readonly number[];
}

export interface Sample {
  ratings: Rating[];
  /** The first is empty, and stands for `NOBODY`. */
  staffIds: string[];
  productIds: string[];
}

export const NOBODY = 0;
export const WEEKEND = 24 * 60;
export const NO_TIME = 2 * WEEKEND;

export const dayNumber = (date: string): number => Date.parse(date) / DAY;

export const hourOf = (time: number): number =>
  Math.floor((time % WEEKEND) / 60);

export function during(sample: Sample, {from, to}: Period): Sample {
  const [first, last] = [dayNumber(from), dayNumber(to)];
  const ratings = sample.ratings.filter(({day}) => first <= day && day <= last);
  return {...sample, ratings};
}

/** The ratings of one thing, such as a drink or a week, counted by barista. */
export class Tally {
  readonly all = [...NO_RATINGS];
  private readonly spreads: (number[] | undefined)[] = [];

  add({barista, stars}: Rating): void {
    const spread = (this.spreads[barista] ??= [...NO_RATINGS]);
    spread[stars - 1] = (spread[stars - 1] ?? 0) + 1;
    this.all[stars - 1] = (this.all[stars - 1] ?? 0) + 1;
  }

  own(barista: number): Spread {
    return this.spreads[barista] ?? NO_RATINGS;
  }

  /** Ratings of no barista might be this one's, so they are left out. */
  others(barista: number): Spread {
    return without(this.all, addSpreads([this.own(barista), this.own(NOBODY)]));
  }

  /** Those who have a rating here. */
  baristas(): number[] {
    return this.spreads.flatMap((_, barista) =>
      barista === NOBODY ? [] : barista,
    );
  }
}
