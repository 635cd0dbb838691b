import {EVERY, Fit} from './fit';
import type {Design, Term} from './fit';
import {NO_TIME} from './sample';
import type {Sample} from './sample';
import {slotsOf} from './slots';
import type {Slot} from './slots';

/** A product rated less often than this, or than 150 others, shares one term with the rest like it. */
const FEWEST_FOR_A_TERM = 3;
const MOST_PRODUCTS = 150;

/** The model's terms: each slot of a weekday and of a weekend day, each product and each barista. */
export class Terms {
  readonly slots: (Slot & {term: Term})[];
  /** Of the slots, and of ratings whose order is unknown. */
  readonly times: Term[];
  /** The products that have a term of their own, the most rated first. */
  readonly common: number[];
  /** By a product's or a barista's place in the sample. */
  readonly products: Term[];
  readonly baristas: Term[];
  readonly noTime: Term;
  private readonly rare: Term;
  private last = EVERY;

  constructor(private readonly sample: Sample) {
    this.noTime = this.add();
    this.rare = this.add();
    this.slots = slotsOf(sample).map(slot => ({...slot, term: this.add()}));
    this.times = [this.noTime, ...this.slots.map(slot => slot.term)];
    this.baristas = sample.staffIds.map(() => this.add());
    const counts = sample.productIds.map((_, product) => ({product, count: 0}));
    sample.each(({products}) => {
      for (const product of products) {
        const counted = counts[product];
        if (counted) counted.count++;
      }
    });
    this.common = counts
      .filter(({count}) => count >= FEWEST_FOR_A_TERM)
      .sort((a, b) => b.count - a.count)
      .slice(0, MOST_PRODUCTS)
      .map(({product}) => product);
    this.products = sample.productIds.map(() => this.rare);
    for (const product of this.common) this.products[product] = this.add();
  }

  /** A new term, for `more` to give to the ratings that it is true of. */
  add(): Term {
    return ++this.last;
  }

  /** A barista's term, as a list. It is empty for one who is not in the sample. */
  ofBarista(barista: number): Term[] {
    return this.baristas.slice(barista, barista + 1);
  }

  fit(more: Design['termsOf']): Fit {
    const {baristas, products, rare} = this;
    const times = new Int32Array(NO_TIME + 1).fill(this.noTime);
    for (const {from, to, term} of this.slots) times.fill(term, from, to);
    return Fit.of({
      sample: this.sample,
      termCount: this.last + 1,
      termsOf(rating, take) {
        take(times[rating.time] ?? 0);
        take(baristas[rating.barista] ?? 0);
        let hasRare = false;
        for (const product of rating.products) {
          const term = products[product] ?? rare;
          if (term === rare) hasRare = true;
          else take(term);
        }
        if (hasRare) take(rare);
        more(rating, take);
      },
    });
  }
}
