import type Decimal from 'decimal.js';
import {Exact} from './fixed';

export type Parsed<T> = {ok: true; value: T} | {ok: false; message: string};
export type DecimalSeparator = '.' | ',';

export const refuse = (message: string): Parsed<never> => ({
  ok: false,
  message,
});

const NOT_A_NUMBER = refuse('Enter a number, such as 12.50');
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

/** Arabic and Persian keypads type their own digits and separators. */
function toAsciiNumerals(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/\u066B/g, '.')
    .replace(/[\u200E\u200F\u061C]/g, '')
    .replace(/[−–]/g, '-');
}

/**
 * Reads a number as people type it. Only text like "11.000" needs the
 * `separator`, the locale's decimal mark; without one it is refused as ambiguous.
 */
export function parseDecimal(
  text: string,
  separator?: DecimalSeparator,
): Parsed<Decimal> {
  const match = /^([+-]?)\s*([\d.,][\d.,\s'’\u066C]*)$/.exec(
    toAsciiNumerals(text).trim(),
  );
  if (!match) return NOT_A_NUMBER;
  const [, sign = '', body = ''] = match;
  const at = Math.max(body.lastIndexOf('.'), body.lastIndexOf(','));
  const mark = body.charAt(at);
  let isDecimalMark = at >= 0 && body.indexOf(mark) === at;
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(body)) {
    if (!separator) {
      const plain = body.replace(mark, '');
      return refuse(
        `"${body}" could be ${plain} or a decimal. Write ${plain} or ${body}0`,
      );
    }
    isDecimalMark = mark === separator;
  }
  const whole = isDecimalMark ? body.slice(0, at) : body;
  const fraction = isDecimalMark ? body.slice(at + 1) : '';
  const groupMarks = new Set(whole.match(/\D/g));
  const wellGrouped =
    groupMarks.size === 0 ||
    (groupMarks.size === 1 && GROUPED.test(whole.replace(/\D/g, '_')));
  if (!wellGrouped || /\D/.test(fraction) || whole + fraction === '') {
    return NOT_A_NUMBER;
  }
  const digits = `${sign}0${whole.replace(/\D/g, '')}.${fraction}0`;
  return {ok: true, value: new Exact(digits)};
}

/** A number as text to edit: no grouping, and the locale's decimal mark. */
export function toInputText(
  value: Decimal.Value,
  separator: DecimalSeparator = '.',
  decimals?: number,
): string {
  return new Exact(value).toFixed(decimals).replace('.', separator);
}
