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

export const NOBODY = 0;
export const WEEKEND = 24 * 60;
export const NO_TIME = 2 * WEEKEND;

export const dayNumber = (date: string): number => Date.parse(date) / DAY;

export const hourOf = (time: number): number =>
  Math.floor((time % WEEKEND) / 60);

/** A month's ratings, five numbers each: day, time, stars, barista, and a place in the list of baskets. */
export interface Month {
  start: number;
  cells: Int32Array;
}

/** Ratings kept as plain numbers, since years of them as objects take longer to make than to fit. */
export class Sample {
  constructor(
    /** The first is empty, and stands for `NOBODY`. */
    readonly staffIds: readonly string[],
    readonly productIds: readonly string[],
    private readonly baskets: readonly Rating['products'][],
    private readonly months: readonly Month[],
    private readonly spans = [{first: -Infinity, last: Infinity}],
  ) {}

  /** The ratings of some periods, which must not overlap. */
  during(...periods: Period[]): Sample {
    const {staffIds, productIds, baskets, months} = this;
    const spans = periods.map(({from, to}) => ({
      first: dayNumber(from),
      last: dayNumber(to),
    }));
    return new Sample(staffIds, productIds, baskets, months, spans);
  }

  /** Shows each rating in turn, in one object that the visitor must not keep. */
  each(visit: (rating: Readonly<Rating>) => void): void {
    const {baskets} = this;
    const rating: Rating = {
      day: 0,
      time: 0,
      stars: 0,
      barista: 0,
      products: [],
    };
    for (const {first, last} of this.spans) {
      for (const {start, cells} of this.months) {
        if (start > last || start + 30 < first) continue;
        for (let at = 0; at < cells.length; at += 5) {
          rating.day = cells[at] ?? 0;
          if (rating.day < first || rating.day > last) continue;
          rating.time = cells[at + 1] ?? 0;
          rating.stars = cells[at + 2] ?? 0;
          rating.barista = cells[at + 3] ?? 0;
          rating.products = baskets[cells[at + 4] ?? 0] ?? [];
          visit(rating);
        }
      }
    }
  }

  toArray(): Rating[] {
    const ratings: Rating[] = [];
    this.each(rating => ratings.push({...rating}));
    return ratings;
  }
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
