import {canCompare, countOf, meanOf, without} from '../ratings';
import type {Fit, Term} from './fit';
import type {Rating, Tally} from './sample';
import {BARS, rank, sharedBy} from './standings';
import type {Terms} from './terms';

/** A drink, or a part of the day. */
export interface Subject {
  tally: Tally;
  covers: (rating: Rating) => boolean;
}

/** One barista's ratings of one subject. */
export interface Spot {
  barista: number;
  subject: Subject;
  term: Term;
}

const MOST_SUSPECTS = 20;

/** Where a barista may do worse than both the others and their own usual. Only these get a term. */
export class Suspects {
  private readonly spots: Spot[];
  private readonly comparisons: number;

  constructor(terms: Terms, team: Tally, subjects: readonly Subject[]) {
    const comparable = subjects.flatMap(subject =>
      subject.tally.baristas().flatMap(barista => {
        const own = subject.tally.own(barista);
        const others = subject.tally.others(barista);
        if (!canCompare(own, others, without(team.own(barista), own)))
          return [];
        const gap = meanOf(own) - meanOf(others);
        return {barista, subject, gap, weight: countOf(own) * gap ** 2};
      }),
    );
    this.comparisons = comparable.length;
    this.spots = comparable
      .filter(({gap}) => gap <= -BARS.weakSpot.stars)
      .sort((a, b) => b.weight - a.weight)
      .slice(0, MOST_SUSPECTS)
      .map(({barista, subject}) => ({barista, subject, term: terms.add()}));
  }

  readonly termsOf = (rating: Rating, take: (term: Term) => void): void => {
    for (const {barista, subject, term} of this.spots)
      if (barista === rating.barista && subject.covers(rating)) take(term);
  };

  /** Those that stay low in a fit that allows for every hour, product and barista. */
  confirmed(fit: Fit): Spot[] {
    const ranked = rank(
      fit,
      new Map(this.spots.map(spot => [spot, [spot.term]])),
      sharedBy(this.comparisons, BARS.weakSpot),
    );
    return this.spots.filter(spot => ranked.get(spot)?.standing === 'below');
  }
}
