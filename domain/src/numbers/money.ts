import {data as iso4217} from 'currency-codes';
import type Decimal from 'decimal.js';
import {LIMITS} from '../limits';
import {divideRounded, Exact} from './fixed';
import {formatNumber} from './format';
import {parseDecimal, refuse, toInputText} from './parse';
import type {DecimalSeparator, Parsed} from './parse';

export interface Currency {
  code: string;
  name: string;
  digits: number;
}

/** ISO 4217 without the metals, funds and test codes, which start with X. */
export const CURRENCIES: readonly Currency[] = iso4217
  .filter(({code}) => !/^X(?!AF|CD|CG|OF|PF)/.test(code))
  .map(({code, currency, digits}) => ({code, name: currency, digits}));

const digitsByCode = new Map(CURRENCIES.map(c => [c.code, c.digits]));

export const isCurrency = (code: string): boolean => digitsByCode.has(code);

export function currencyDigits(currency: string): number {
  const digits = digitsByCode.get(currency);
  if (digits === undefined) throw new Error(`Unknown currency ${currency}`);
  return digits;
}

const minorPerMajor = (currency: string): number =>
  10 ** currencyDigits(currency);

export const toMajor = (minor: Decimal.Value, currency: string): Decimal =>
  new Exact(minor).div(minorPerMajor(currency));

/** The highest menu price or unit cost, in minor units. */
export const maxPrice = (currency: string): number =>
  LIMITS.priceMajor * minorPerMajor(currency);

const CURRENCY_SIGN =
  /(?:[A-Z]{0,2}[$£¥￥€₠-₿฿֏﷼円元]|(?:kr|zł|kč|ft|lei|лв|руб|грн|fr|rs|rp|rm|kd)\.?)/;

/** Reads a price that may be finer than the currency's digits, in minor units. */
export function parsePrice(
  text: string,
  currency: string,
  separator?: DecimalSeparator,
): Parsed<Decimal> {
  const sign = `(?:${currency}|${CURRENCY_SIGN.source})`;
  const bare = text
    .trim()
    .replace(new RegExp(`^([+−-]?)\\s*${sign}|${sign}$`, 'i'), '$1');
  const parsed = parseDecimal(bare, separator);
  return parsed.ok
    ? {ok: true, value: parsed.value.times(minorPerMajor(currency))}
    : parsed;
}

/** Reads a typed amount into whole minor units. It keeps the sign. */
export function parseMoney(
  text: string,
  currency: string,
  separator?: DecimalSeparator,
): Parsed<number> {
  const parsed = parsePrice(text, currency, separator);
  if (!parsed.ok) return parsed;
  if (!parsed.value.isInteger()) {
    const digits = currencyDigits(currency);
    return refuse(
      digits === 0
        ? `${currency} has no decimals`
        : `Use at most ${digits} decimals`,
    );
  }
  if (parsed.value.abs().gt(LIMITS.amount)) {
    return refuse('This amount is too large');
  }
  return {ok: true, value: parsed.value.toNumber() || 0};
}

/** "€12.50". A rate may show `extraDigits` beyond the currency's own. */
export function formatMoney(
  minor: number,
  currency: string,
  locale?: string,
  extraDigits = 0,
): string {
  const digits = currencyDigits(currency);
  return formatNumber(
    toMajor(minor, currency).toNumber(),
    {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits + extraDigits,
    },
    locale,
  );
}

/** "12.50": an amount as text to edit or export. */
export const moneyText = (
  minor: number,
  currency: string,
  separator?: DecimalSeparator,
): string =>
  toInputText(toMajor(minor, currency), separator, currencyDigits(currency));

export interface MoneyTotals {
  sales: number;
  refunds: number;
  expenses: number;
  orderCount: number;
}

export const netOf = ({sales, refunds, expenses}: MoneyTotals): number =>
  sales - refunds - expenses;

export const averageCheck = (
  sales: number,
  orderCount: number,
): number | null =>
  orderCount === 0
    ? null
    : Number(divideRounded(BigInt(sales), BigInt(orderCount)));
