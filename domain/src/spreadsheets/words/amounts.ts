import type Decimal from 'decimal.js';
import {parsePrice} from '../../numbers/money';
import {parseDecimal} from '../../numbers/parse';
import type {DecimalSeparator, Parsed} from '../../numbers/parse';
import {LONGEST_AMOUNT, notANumber, readNumber, textOf} from './cells';
import type {Cell} from '../records';
import {NUMBER, PER, readSize, TIMES} from './sizes';
import type {Size, Wording} from './sizes';
import {joinMeasures, unitIn} from './customary';
import {PIECES, wordKey} from './units';

/** A number, and what its cell says that it counts or is the price of. */
export interface Amount {
  value: Decimal;
  of?: Size;
}

const MOST_TERMS = 4;
const AND = /\s*[+&]\s*|, (?=\d)| (?:and|plus|und|et|y|e|en|i) (?=\d)/i;
const COUNT = new RegExp(`^([-−]?(?:${NUMBER.source}))\\s*([^\\d\\s].*)$`);

function readCount(text: string, wording: Wording): Parsed<Amount> {
  const [, number = text, rest] = COUNT.exec(text) ?? [];
  const read = readNumber(number, wording.decimal);
  if (!read.ok) return read;
  if (!rest)
    return {ok: true, value: {value: read.value, of: {vague: 'loose'}}};
  const size = readSize(rest, wording);
  // "3 cases of 12 L" gives a case's size, but "3 cases (36 L)" may give the total.
  const [before = ''] = wordKey(joinMeasures(rest)).split(/\d/);
  const isLinked = before.split(' ').some(word => TIMES.test(word));
  if (!size.ok || (size.value.amount && !isLinked)) return notANumber(text);
  const {amount, times, unit} = size.value;
  // "250 g × 6" is six of 250 g.
  const isBackwards =
    amount &&
    !times &&
    unit &&
    unit === unitIn(before.split(' ')[0] ?? '', wording) &&
    unit !== PIECES;
  return {
    ok: true,
    value: isBackwards
      ? {value: amount, of: {...size.value, amount: read.value}}
      : {value: read.value, of: size.value},
  };
}

/** Reads "2,5", "2.5 kg", "4 × 250 g" or "3 cases + 4 L" into the amounts that add up to it. */
export function readCounts(cell: Cell, wording: Wording): Parsed<Amount[]> {
  const text = textOf(cell)
    .replace(/(lbs?\.?) (?=[\d.]+ ?oz)/i, '$1 + ')
    .replace(/^half(?: an?\b)?/i, '½ ')
    .replace(/ \((\d[^()]{0,20}) each\)$/i, ' of $1');
  const plain = readNumber(
    typeof cell === 'number' ? cell : text,
    wording.decimal,
  );
  if (plain.ok) return {ok: true, value: [{value: plain.value}]};
  if (text.length > LONGEST_AMOUNT) return plain;
  const terms = text.split(AND);
  if (terms.length > MOST_TERMS) return plain;
  if (!COUNT.test(terms[0] ?? '') || !/[^\d\s.,]/.test(text)) return plain;
  const amounts: Amount[] = [];
  for (const term of terms) {
    const read = readCount(term, wording);
    if (!read.ok) return read;
    amounts.push(read.value);
  }
  return {ok: true, value: amounts};
}

/** Reads "3,50 €", "19,-" or "95p" into minor units. */
export const readMoney = (
  cell: Cell,
  currency: string,
  decimal: DecimalSeparator | undefined,
): Parsed<Decimal> =>
  readNumber(cell, decimal, (text, mark) =>
    currency === 'GBP' && /\dp$/.test(text)
      ? parseDecimal(text.slice(0, -1), mark)
      : parsePrice(text.replace(/[.,][-–]/, ''), currency, mark),
  );

/** Reads what follows a price: "/ L", "per case", "each" or "for 12". */
export function readPricedPer(cell: Cell, wording: Wording): Parsed<Size> {
  const [, first = '', rest] = /^(\/|\S+ )\s*(.+)/.exec(textOf(cell)) ?? [];
  return readSize(rest && PER.test(wordKey(first)) ? rest : cell, wording);
}

/** Reads "3,50 €", "€1.19 / L" or "14.40 per case" into minor units. */
export function readCost(
  cell: Cell,
  currency: string,
  wording: Wording,
): Parsed<Amount> {
  const plain = readMoney(cell, currency, wording.decimal);
  if (plain.ok) return {ok: true, value: {value: plain.value}};
  const text = textOf(cell);
  if (text.length > LONGEST_AMOUNT || readMoney(text, currency, '.').ok)
    return plain;
  const end = [...text.matchAll(/\/| (?=\(?[^\d\s(])/g)]
    .map(({index}) => index)
    // A price is a number and at most one word, its currency.
    .slice(0, 2)
    .reverse()
    .find(index => readMoney(text.slice(0, index), currency, '.').ok);
  if (!end) return plain;
  const price = readMoney(text.slice(0, end), currency, wording.decimal);
  if (!price.ok) return price;
  const per = readPricedPer(text.slice(end), wording);
  // "3.50 / 4.00" is two prices.
  if (!per.ok || /\d[.,]\d\d?$/.test(text)) return plain;
  return {ok: true, value: {value: price.value, of: per.value}};
}
