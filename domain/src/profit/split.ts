import {groupBy} from '../lists';
import {divideRounded} from '../numbers/fixed';
import type {OrderLine} from '../records/orders';
import {refundsOf} from '../sales/refunds';
import type {Refundable} from '../sales/refunds';
import {taxFraction} from './rates';

const sumOf = (list: readonly bigint[]): bigint =>
  list.reduce((sum, one) => sum + one, 0n);

/**
 * Divides an amount in proportion to some weights, none of them negative, or evenly where all are 0.
 * The shares add up to it: the largest remainders get what rounding leaves over.
 */
export function shareOut(
  total: number,
  weights: readonly (number | bigint)[],
): number[] {
  if (weights.length === 1) return [total];
  if (total === 0) return weights.map(() => 0);
  if (total < 0) return shareOut(-total, weights).map(share => 0 - share);
  const parts = weights.some(Boolean)
    ? weights.map(BigInt)
    : weights.map(() => 1n);
  const whole = sumOf(parts);
  let left = total;
  const shares = parts.map(part => {
    const exact = BigInt(total) * part;
    const amount = Number(exact / whole);
    left -= amount;
    return {amount, remainder: exact % whole};
  });
  [...shares]
    .sort((a, b) => Number(b.remainder - a.remainder))
    .slice(0, left)
    .forEach(share => share.amount++);
  return shares.map(share => share.amount);
}

/** A part of an order's total, and the tax within it. */
export interface Share {
  sales: number;
  tax: number;
}

export interface RateShare extends Share {
  /** A percentage. Null where the service gave the tax and no rate is set that explains it. */
  rate: number | null;
}

/** An order's total and tax, divided in two ways. */
export interface Split {
  tax: number;
  lines: Share[];
  /** The highest first. */
  rates: RateShare[];
}

type PricedLine = Pick<OrderLine, 'productId' | 'qty' | 'price'>;

const NO_LINES: readonly PricedLine[] = [{qty: 1, price: 0}];

/** Shares an order's total over its lines by their amounts. Unless it has its own, its tax is worked out per rate and rounded once. */
export function splitOrder(
  order: {total: number; tax: number | null; lines: readonly PricedLine[]},
  rateOf: (productId: PricedLine['productId']) => number,
): Split {
  const priced = order.lines.length > 0 ? order.lines : NO_LINES;
  const isFree = priced.every(line => line.price === 0);
  const weights = priced.map(
    ({qty, price}) => BigInt(qty) * BigInt(isFree ? 1 : price),
  );
  const sales = shareOut(order.total, weights);
  const lines = priced.map((line, i) => ({
    rate: rateOf(line.productId),
    weight: weights[i] ?? 0n,
    sales: sales[i] ?? 0,
    tax: 0,
  }));

  const groups = [...groupBy(lines, line => line.rate)].sort(
    ([a], [b]) => b - a,
  );
  // Over one denominator, so that nothing is rounded before the sum.
  const common = groups.reduce(
    (product, [rate]) => product * taxFraction(rate)[1],
    1n,
  );
  const taxable = groups.map(([rate, own]) => {
    const [part, whole] = taxFraction(rate);
    return sumOf(own.map(line => line.weight)) * part * (common / whole);
  });
  const tax =
    order.tax ??
    Number(
      divideRounded(
        BigInt(order.total) * sumOf(taxable),
        common * sumOf(weights),
      ),
    );

  const taxes = shareOut(tax, taxable);
  const rates = groups.map(([rate, own], i) => {
    const share = {rate, sales: 0, tax: taxes[i] ?? 0};
    const within = shareOut(
      share.tax,
      own.map(line => line.sales),
    );
    own.forEach((line, j) => {
      line.tax = within[j] ?? 0;
      share.sales += line.sales;
    });
    return labelled(share);
  });
  return {tax, lines: lines.slice(0, order.lines.length), rates};
}

const labelled = (share: RateShare): RateShare =>
  share.rate === 0 && share.tax > 0 ? {...share, rate: null} : share;

/** Each of an order's refunds by rate. One takes its share of what is left, so refunding it all leaves nothing at any rate. */
export function splitRefunds(
  order: Refundable,
  {tax, rates}: Split,
): RateShare[][] {
  const left = rates.map(share => ({...share}));
  return refundsOf({...order, tax}).map(refund => {
    const amounts = shareOut(
      refund.amount,
      left.map(share => share.sales),
    );
    const from = left.some(share => share.tax > 0) ? left : rates;
    const taxes = shareOut(
      refund.tax ?? 0,
      from.map(share => Math.max(share.tax, 0)),
    );
    return left.map((share, i) => {
      const taken = {
        rate: share.rate,
        sales: amounts[i] ?? 0,
        tax: taxes[i] ?? 0,
      };
      share.sales -= taken.sales;
      share.tax -= taken.tax;
      return labelled(taken);
    });
  });
}
