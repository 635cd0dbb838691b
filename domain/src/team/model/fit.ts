import {CholeskyDecomposition, Matrix} from 'ml-matrix';
import type {Rating, Sample} from './sample';

/** Something that is true of some ratings, such as "made by Mia": a column of the regression. */
export type Term = number;
const STARS = 0;
/** The term that is true of every rating. Others are numbered from after it. */
export const EVERY: Term = 1;

export interface Design {
  sample: Sample;
  termCount: number;
  /** Calls `take` with each term, other than `EVERY`, that is true of a rating. */
  termsOf: (rating: Rating, take: (term: Term) => void) => void;
}

/** How some ratings differ from the rest, once all that the fit is given has been allowed for. */
export interface Gap {
  stars: number;
  /** How many ratings' worth of evidence is left to measure it with. */
  evidence: number;
  /** Whether that is enough to tell these ratings from what was allowed for. */
  separable: boolean;
  /** The gap in standard errors. */
  t: number;
}

/** Lets terms overlap entirely, as "every rating" and the hours of the day do. */
const RIDGE = 1e-6;

/** An eighth of the evidence that a plain comparison would have, from 3 up to 20 ratings' worth. */
const evidenceNeeded = (plain: number): number =>
  Math.max(3, Math.min(20, plain / 8));

/** A symmetric matrix, from the values on and below its diagonal. */
function matrixOf(
  size: number,
  valueAt: (row: number, column: number) => number,
): Matrix {
  const matrix = new Matrix(size, size);
  for (let i = 0; i < size; i++) {
    for (let j = 0; j <= i; j++) {
      const value = valueAt(i, j);
      matrix.set(i, j, value).set(j, i, value);
    }
  }
  return matrix;
}

/** For each two terms, how many ratings both are true of; and for each term, the sum of its stars. */
function crossProducts({sample, termCount: size, termsOf}: Design): Matrix {
  const half = new Float64Array(size * size);
  const at = (a: Term, b: Term): number => half[a * size + b] ?? 0;
  const add = (a: Term, b: Term, value: number): void => {
    half[a * size + b] = at(a, b) + value;
  };
  const seen = [EVERY];
  let [count, stars] = [0, 0];
  function take(term: Term): void {
    seen[count++] = term;
    add(term, STARS, stars);
    for (let i = 0; i < count; i++) add(term, seen[i] ?? 0, 1);
  }
  sample.each(rating => {
    count = 0;
    stars = rating.stars;
    add(STARS, STARS, stars * stars);
    take(EVERY);
    termsOf(rating, take);
  });
  return matrixOf(size, (a, b) => (a === b ? at(a, a) : at(a, b) + at(b, a)));
}

interface Step {
  given: readonly Term[];
  rest: readonly Term[];
  /** How each of the rest follows from the given. */
  slopes: Matrix;
}

/**
 * A least-squares fit of the stars on some of a design's terms. It keeps what those leave
 * unexplained of all the other terms, so the worth of adding any one is read off at once.
 */
export class Fit {
  private readonly places: Map<Term, number>;
  /** How many ratings there are, and how many more than terms fitted. */
  readonly size: number;
  readonly freedom: number;

  private constructor(
    private readonly design: Design,
    private readonly counts: readonly number[],
    private readonly sums: Matrix,
    private readonly steps: readonly Step[],
  ) {
    const open = steps.at(-1)?.rest ?? [...counts.keys()];
    this.places = new Map(open.map((term, place) => [term, place]));
    const used = steps.flatMap(step => step.given).filter(term => counts[term]);
    this.size = this.countOf([EVERY]);
    this.freedom = Math.max(1, this.size - used.length - 1);
  }

  /** The fit that knows only the overall average. */
  static of(design: Design): Fit {
    const sums = crossProducts(design);
    return new Fit(design, sums.diag(), sums, []).given([EVERY]);
  }

  private placesOf(terms: readonly Term[]): number[] {
    return terms.flatMap(term => this.places.get(term) ?? []);
  }

  private sum(a: readonly number[], b: readonly number[]): number {
    let sum = 0;
    for (const i of a) for (const j of b) sum += this.sums.get(i, j);
    return sum;
  }

  /** The fit that also allows for these terms. */
  given(terms: readonly Term[]): Fit {
    const wanted = new Set(terms);
    const open = [...this.places.keys()];
    const given = open.filter(term => wanted.has(term));
    const rest = open.filter(term => !wanted.has(term));
    if (given.length === 0) return this;
    const [a, b] = [this.placesOf(given), this.placesOf(rest)];
    const among = this.sums.selection(a, a);
    a.forEach((_, i) => among.set(i, i, among.get(i, i) + RIDGE));
    const slopes = new CholeskyDecomposition(among).solve(
      this.sums.selection(a, b),
    );
    const explained = this.sums.selection(b, a).mmul(slopes);
    const sums = matrixOf(
      b.length,
      (i, j) => this.sums.get(b[i] ?? 0, b[j] ?? 0) - explained.get(i, j),
    );
    const steps = [...this.steps, {given, rest, slopes}];
    return new Fit(this.design, this.counts, sums, steps);
  }

  /** How many ratings one of these terms is true of. Here and below, the terms must not overlap. */
  countOf(terms: readonly Term[]): number {
    return terms.reduce((sum, term) => sum + (this.counts[term] ?? 0), 0);
  }

  gapOf(terms: readonly Term[]): Gap {
    const places = this.placesOf(terms);
    const evidence = Math.max(RIDGE, this.sum(places, places));
    const stars = this.sum(places, [STARS]) / evidence;
    const squares = this.sums.get(STARS, STARS) - evidence * stars ** 2;
    const variance = Math.max(RIDGE, squares / this.freedom);
    const count = this.countOf(terms);
    const plain = count * (1 - count / this.size);
    return {
      stars,
      evidence,
      separable: evidence >= evidenceNeeded(plain),
      t: stars * Math.sqrt(evidence / variance),
    };
  }

  /** How far two kinds of rating go together, from −1 to 1. */
  correlation(one: readonly Term[], other: readonly Term[]): number {
    const [a, b] = [this.placesOf(one), this.placesOf(other)];
    const scale = Math.sqrt(Math.abs(this.sum(a, a) * this.sum(b, b)));
    return scale < 1 ? 0 : this.sum(a, b) / scale;
  }

  /** For each rating, what the given terms leave unexplained of these terms, or of its stars. */
  private residuals(terms: readonly Term[]): (rating: Rating) => number {
    const weights = new Float64Array(this.design.termCount);
    for (const term of terms) weights[term] = 1;
    for (const {given, rest, slopes} of this.steps.toReversed()) {
      const column = Matrix.columnVector(rest.map(term => weights[term] ?? 0));
      const explained = slopes.mmul(column);
      given.forEach((term, i) => (weights[term] = -explained.get(i, 0)));
    }
    let sum = 0;
    const take = (term: Term): number => (sum += weights[term] ?? 0);
    return rating => {
      sum = rating.stars * (weights[STARS] ?? 0);
      this.design.termsOf(rating, take);
      return take(EVERY);
    };
  }

  /** Shows each rating's weight in a gap, and by how many stars the fit and the gap together miss it. */
  eachWeight(
    terms: readonly Term[],
    visit: (weight: number, miss: number, day: number) => void,
  ): void {
    const {stars} = this.gapOf(terms);
    const weightOf = this.residuals(terms);
    const missOf = this.residuals([STARS]);
    this.design.sample.each(rating => {
      const weight = weightOf(rating);
      visit(weight, missOf(rating) - stars * weight, rating.day);
    });
  }
}
