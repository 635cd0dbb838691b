import {DAY_PARTS} from '../../records/ratings';
import type {
  BaristaRatings,
  Comparison,
  DrinkFigures,
  TeamRatings,
} from '../../records/ratings';
import type {Period} from '../../periods';
import {
  canCompare,
  countOf,
  dayPartAt,
  expectedOf,
  meanOf,
  ratingsOf,
  scoreOf,
  without,
} from '../ratings';
import type {Spread} from '../ratings';
import type {Fit, Term} from './fit';
import {hourOf, NO_TIME, NOBODY, Tally} from './sample';
import type {Rating, Sample} from './sample';
import {BARS, NOT_RANKED, rank, sharedBy, standingIn} from './standings';
import type {Ranked} from './standings';
import {Terms} from './terms';
import {hardTimes, rankDayParts} from './times';
import {Suspects} from './weakSpots';
import type {Spot, Subject} from './weakSpots';

const compare = (
  own: Spread,
  others: Spread,
  {standing, gap}: Ranked = NOT_RANKED,
): Comparison => ({
  ...scoreOf(own),
  others: scoreOf(others),
  expected: expectedOf(own, gap),
  standing,
});

/** Whether a low drink is still low without the barista who pulls it down most. */
function staysLow(drink: Tally, expected: number): boolean {
  const shortfall = (own: Spread): number =>
    countOf(own) * (expected - meanOf(own));
  const [worst] = drink
    .baristas()
    .map(barista => drink.own(barista))
    .sort((a, b) => shortfall(b) - shortfall(a));
  const rest = worst ? without(drink.all, worst) : drink.all;
  return canCompare(rest) && meanOf(rest) <= expected - BARS.drink.stars / 2;
}

/** One model of a period's ratings, and all that is read from it. */
export class Verdicts {
  private readonly sample: Sample;
  private readonly everyone = new Tally();
  private readonly products: (Subject & {productId: string})[];
  private readonly parts = DAY_PARTS.map(part => ({
    part,
    tally: new Tally(),
    covers: ({time}: Rating) =>
      time !== NO_TIME && dayPartAt(hourOf(time)) === part,
  }));
  private readonly terms: Terms;
  /** The fit that allows for nothing, the one for the time alone, and the one for the products alone. */
  private readonly plain: Fit;
  private readonly timed: Fit;
  private readonly ordered: Fit;
  private readonly weakSpots: Spot[];
  private readonly baristas: Map<number, Ranked>;

  constructor(all: Sample, period: Period) {
    const {everyone, parts} = this;
    this.sample = all.during(period);
    this.products = all.productIds.map((productId, product) => ({
      productId,
      tally: new Tally(),
      covers: ({products}) => products.includes(product),
    }));
    const byHour = Array.from({length: 24}, (_, hour) =>
      parts.find(({part}) => part === dayPartAt(hour)),
    );
    this.sample.each(rating => {
      everyone.add(rating);
      for (const product of rating.products)
        this.products[product]?.tally.add(rating);
      if (rating.time !== NO_TIME)
        byHour[hourOf(rating.time)]?.tally.add(rating);
    });

    const terms = (this.terms = new Terms(this.sample));
    const subjects = [...this.products, ...parts];
    const suspects = new Suspects(terms, everyone, subjects);
    this.plain = terms.fit(suspects.termsOf);
    const times = [...terms.times, ...terms.ofBarista(NOBODY)];
    this.timed = this.plain.given(times);
    this.ordered = this.plain.given(terms.products);
    const alike = this.ordered.given(times);
    this.weakSpots = suspects.confirmed(alike.given(terms.baristas));
    const rated = everyone
      .baristas()
      .filter(one => canCompare(everyone.own(one), everyone.others(one)));
    this.baristas = rank(
      alike,
      new Map(rated.map(one => [one, terms.ofBarista(one)])),
      sharedBy(rated.length, BARS.barista),
    );
  }

  /** The baristas, and their weak spots. */
  private get people(): Term[] {
    return [...this.terms.baristas, ...this.weakSpots.map(spot => spot.term)];
  }

  private isWeakSpot(barista: number, subject: Subject): boolean {
    return this.weakSpots.some(
      spot => spot.barista === barista && spot.subject === subject,
    );
  }

  private isPlainlyLow(terms: readonly Term[], comparisons: number): boolean {
    const bar = sharedBy(comparisons, BARS.drink);
    return standingIn(this.plain, terms, bar) === 'below';
  }

  barista(staffId: string): BaristaRatings {
    const barista = this.sample.staffIds.indexOf(staffId);
    const own = this.everyone.own(barista);
    const ranked = this.baristas.get(barista);
    const terms = this.terms.ofBarista(barista);
    return {
      ...ratingsOf(own),
      ...compare(own, this.everyone.others(barista), ranked),
      tangle:
        ranked?.standing === 'unclear'
          ? {
              with: this.timed.gapOf(terms).separable ? 'drinks' : 'hours',
              low: this.isPlainlyLow(terms, this.baristas.size),
            }
          : null,
      dayParts: this.parts.map(subject => {
        const {part, tally} = subject;
        const sides = [tally.own(barista), tally.others(barista)] as const;
        const standing = this.isWeakSpot(barista, subject) ? 'below' : 'level';
        const judged: Ranked = canCompare(...sides)
          ? {standing, gap: null}
          : NOT_RANKED;
        return {part, ...compare(...sides, judged)};
      }),
    };
  }

  /** Each rated product. A drink that is low whoever makes it is told from a barista who needs help with it. */
  drinks(): Omit<DrinkFigures, 'name'>[] {
    const restOf = ({tally}: Subject): Spread =>
      without(this.everyone.all, tally.all);
    const compared = new Map<Subject, Term[]>();
    for (const product of this.terms.common) {
      const drink = this.products[product];
      if (drink && canCompare(drink.tally.all, restOf(drink)))
        compared.set(drink, this.terms.products.slice(product, product + 1));
    }
    const bar = sharedBy(compared.size, BARS.drink);
    const ranked = rank(this.timed.given(this.people), compared, bar);

    const rated = this.products.filter(({tally}) => countOf(tally.all) > 0);
    return rated.map(drink => {
      const {productId, tally} = drink;
      const {standing, ...figures} = compare(
        tally.all,
        restOf(drink),
        ranked.get(drink),
      );
      const baristas = tally.baristas().map(barista => ({
        staffId: this.sample.staffIds[barista] ?? '',
        ...scoreOf(tally.own(barista)),
        others: scoreOf(tally.others(barista)),
        needsHelp: this.isWeakSpot(barista, drink),
      }));
      const isLow = standing === 'below';
      const seemsLow =
        standing === 'unclear' &&
        this.isPlainlyLow(compared.get(drink) ?? [], compared.size);

      let verdict: DrinkFigures['verdict'] = 'fine';
      if (isLow && staysLow(tally, figures.expected ?? 0)) verdict = 'weak';
      else if (baristas.some(one => one.needsHelp)) verdict = 'barista';
      else if (isLow || seemsLow) verdict = 'unclear';
      else if (standing === 'too_few') verdict = 'too_few';
      return {productId, ...figures, verdict, baristas};
    });
  }

  team(): TeamRatings {
    const {terms, everyone} = this;
    const fit = this.ordered.given([terms.noTime, ...this.people]);
    const ranked = rankDayParts(fit, terms);
    return {
      ...ratingsOf(everyone.all),
      dayParts: this.parts.map(({part, tally: {all}}) => ({
        part,
        ...compare(all, without(everyone.all, all), ranked.get(part)),
      })),
      hardTimes: hardTimes(fit, terms, this.sample),
    };
  }
}
