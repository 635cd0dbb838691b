import {groupBy} from '../lists';
import {
  divideRounded,
  fromMilli,
  fromNano,
  sumBy,
  toMilli,
  toNano,
} from '../numbers/fixed';
import {toIso} from '../periods';
import type {Delivery, DeliveryLine} from '../records/deliveries';
import type {Return, ReturnInput, ReturnLine} from '../records/returns';
import {defaultReceivedAt, invoiceTotal, taxLike} from './deliveries';
import {creditedOn} from './invoices';

export const RETURN_TITLES: Readonly<Record<Return['reason'], string>> = {
  sent_back: 'Sent back',
  never_came: 'Never came',
  wrong_price: 'Wrong price',
};

type Credited = Pick<Delivery, 'lines' | 'tax' | 'total' | 'returns'>;

const byItem = (lines: readonly ReturnLine[]): Map<string, ReturnLine> =>
  new Map(
    [...groupBy(lines, line => line.itemId)].map(([itemId, own]) => [
      itemId,
      {
        itemId,
        qty: fromMilli(sumBy(own, line => toMilli(line.qty))),
        total: sumBy(own, line => line.total),
      },
    ]),
  );

/** A return's lines, signed as they count against a delivery's. */
export const takenBy = ({lines}: Pick<Return, 'lines'>): ReturnLine[] =>
  lines.map(({itemId, qty, total}) => ({itemId, qty: -qty, total: -total}));

/** What can still be returned or credited. A figure below zero has been overdrawn. */
export interface Returnable {
  items: Map<string, ReturnLine>;
  tax: number;
  /** Without tax. After a discount it is less than the items come to. */
  net: number;
}

export function returnable(delivery: Credited): Returnable {
  const tax = delivery.tax - sumBy(delivery.returns, one => one.tax);
  return {
    items: byItem([...delivery.lines, ...delivery.returns.flatMap(takenBy)]),
    tax,
    net: delivery.total - creditedOn(delivery) - tax,
  };
}

/** The items of which something can still be returned or credited. */
export const linesLeftOf = (delivery: Credited): ReturnLine[] =>
  [...returnable(delivery).items.values()].filter(
    ({qty, total}) => qty > 0 || total > 0,
  );

/** A delivery's lines at the prices that its credit notes leave, so that a wrong price is not offered again. */
export function linesAsPriced(delivery: Credited): DeliveryLine[] {
  const {items} = returnable(delivery);
  const credits = byItem(
    delivery.returns.flatMap(one => one.lines).filter(line => line.qty === 0),
  );
  return delivery.lines.map(line => {
    const credit = credits.get(line.itemId)?.total;
    if (!credit) return line;
    const paid = BigInt(items.get(line.itemId)?.total ?? 0);
    const cost = divideRounded(
      toNano(line.unitCost) * paid,
      paid + BigInt(credit),
    );
    return {...line, unitCost: fromNano(cost)};
  });
}

/** The credit to expect for some of what is left of an item. All of it gives all that was paid. */
export const creditFor = (left: ReturnLine, qty: number): number =>
  qty >= left.qty
    ? left.total
    : Number(
        divideRounded(
          BigInt(left.total) * BigInt(toMilli(qty)),
          BigInt(toMilli(left.qty)),
        ),
      );

/** The tax to expect with a credit. */
export const taxOnCredit = ({tax, net}: Returnable, credit: number): number =>
  Math.min(tax, taxLike({tax, total: net + tax}, credit));

/** Why a return cannot be booked against its delivery, by field. */
export function returnProblems(
  delivery: Credited & Pick<Delivery, 'date'>,
  {date, lines, tax = 0}: Pick<ReturnInput, 'date' | 'lines' | 'tax'>,
  today: string,
): Record<string, string> {
  const problems: Record<string, string> = {};
  if (date > today) problems.date = 'A return cannot be dated in the future';
  if (date < delivery.date)
    problems.date = 'A return cannot be dated before its delivery';
  const left = returnable(delivery);
  const asked = byItem(lines);
  lines.forEach((line, i) => {
    const most = left.items.get(line.itemId);
    const {qty, total} = asked.get(line.itemId) ?? line;
    if (!most) {
      problems[`lines.${i}.itemId`] = 'This item was not in the delivery';
    } else if (qty > most.qty) {
      problems[`lines.${i}.qty`] = 'This is more than is left of the delivery';
    } else if (total > most.total) {
      problems[`lines.${i}.total`] = 'This is more than is left to credit';
    } else if (total === 0 && most.total > 0) {
      problems[`lines.${i}.total`] = 'Enter the amount credited';
    }
  });
  if (tax > left.tax) problems.tax = 'This is more tax than is left to credit';
  if (Object.keys(problems).length === 0 && invoiceTotal({lines}) > left.net) {
    problems.lines =
      'The credit is more than the delivery cost after its discount';
  }
  return problems;
}

/**
 * When a return moves stock, unless the owner says. Goods that never came leave as they arrive, so
 * that a count which has since found them missing is explained, and they are not taken out twice.
 */
export const defaultReturnedAt = (
  {date, reason}: Pick<ReturnInput, 'date' | 'reason'>,
  {receivedAt}: Pick<Delivery, 'receivedAt'>,
  now: number,
  zone: string,
): number =>
  Math.max(
    Date.parse(receivedAt),
    reason === 'never_came' ? 0 : defaultReceivedAt(date, now, zone),
  );

/** A return with all that its request leaves out. */
export function returnContents(
  {deliveryId, date, reason, lines, tax = 0, note}: ReturnInput,
  at: number,
): Omit<Return, 'id' | 'shopId' | 'version' | 'supplier' | 'createdAt'> {
  return {
    deliveryId,
    date,
    at: toIso(at),
    reason:
      reason ??
      (lines.some(line => line.qty > 0) ? 'sent_back' : 'wrong_price'),
    lines: lines.map(({itemId, qty, total}) => ({itemId, qty, total})),
    tax,
    total: invoiceTotal({lines, tax}),
    note: note || null,
  };
}

type Timed = Pick<Delivery, 'date' | 'receivedAt'>;

/** Why a delivery's returns stop it from becoming `next`, or from being deleted where there is no `next`. */
export function blockedByReturns(
  delivery: Timed & Pick<Delivery, 'returns'>,
  next?: Timed & Omit<Credited, 'returns'>,
): string | null {
  const {returns} = delivery;
  if (returns.length === 0) return null;
  const blocked = (what: string): string =>
    `This delivery cannot be ${what}. Undo the return first.`;
  if (!next) return blocked('deleted while it has a return');
  const {items, tax, net} = returnable({...next, returns});
  const left = [...items.values()].flatMap(({qty, total}) => [qty, total]);
  if (Math.min(tax, net, ...left) < 0)
    return blocked('cut to less than was returned or credited');
  const at = Date.parse(next.receivedAt);
  const isMoved = at !== Date.parse(delivery.receivedAt);
  const isStranded = (one: Return): boolean =>
    one.date < next.date ||
    Date.parse(one.at) < at ||
    (isMoved && one.reason === 'never_came');
  return returns.some(isStranded)
    ? blocked('moved to that time while it has a return')
    : null;
}
