import {groupBy} from '../lists';
import {divideRounded} from '../numbers/fixed';

/** No record is dated earlier, so a rate from this date applies to every sale. */
export const FIRST_DATE = '2000-01-01';

/** A percentage as a whole number of millionths. */
export const toMillionths = (percent: number): number =>
  Math.round(percent * 10_000);
export const fromMillionths = (rate: number): number => rate / 10_000;

/** The fraction of a price that is tax: a sixth at 20%. */
export function taxFraction(percent: number): [part: bigint, whole: bigint] {
  const rate = BigInt(toMillionths(percent));
  return [rate, 1_000_000n + rate];
}

export function withoutTax(price: number, percent: number): number {
  const [part, whole] = taxFraction(percent);
  return price - Number(divideRounded(BigInt(price) * part, whole));
}

/** In place of a product's id: the shop as a whole. */
export const WHOLE_SHOP = '';

export interface RateChange {
  productId: string;
  date: string;
  /** A percentage. Null is none for a shop, and the shop's for a product. */
  rate: number | null;
}

/** Every rate that a shop and its products have had. */
export class TaxRates {
  private readonly byProduct: Map<string, RateChange[]>;

  /** `changes` are oldest first. `matches` give the product that an id of the service's own means. */
  constructor(
    private readonly changes: readonly RateChange[],
    readonly matches: ReadonlyMap<string, string | null> = new Map(),
  ) {
    this.byProduct = groupBy(changes, change => change.productId);
  }

  /** The percentage within what was sold on a date. */
  rateOf(sent: string | null | undefined, date: string): number {
    const own = (id: string | null | undefined): number | null | undefined =>
      this.byProduct.get(id ?? WHOLE_SHOP)?.findLast(one => one.date <= date)
        ?.rate;
    const productId =
      sent && !this.byProduct.has(sent) ? this.matches.get(sent) : sent;
    return own(productId) ?? own(WHOLE_SHOP) ?? 0;
  }

  /** The first date on which a product has another rate under `other`. */
  firstDifference(other: TaxRates, productId: string): string | undefined {
    return [...this.changes, ...other.changes]
      .map(({date}) => date)
      .sort()
      .find(
        date => this.rateOf(productId, date) !== other.rateOf(productId, date),
      );
  }
}
