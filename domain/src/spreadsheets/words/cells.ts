import type Decimal from 'decimal.js';
import {parseDecimal, refuse, toInputText} from '../../numbers/parse';
import type {DecimalSeparator, Parsed} from '../../numbers/parse';
import type {Cell} from '../records';

/** The apostrophe that keeps a spreadsheet from taking text for a formula or a number. */
const TEXT_MARK = /^'(?=[=+\-@＝＋－＠])/;
const INVISIBLE = /[\u200B\uFEFF]/g;
const NOTHING = /^(?:[-–—]|n\/?a|null|none)?$/i;
export const LONGEST_AMOUNT = 80;
const LONGEST_QUOTE = 40;

export const textOf = (cell: Cell = ''): string =>
  String(cell).replace(INVISIBLE, '').trim().replace(TEXT_MARK, '').normalize();

export const isBlank = (cell?: Cell): boolean => NOTHING.test(textOf(cell));
export const isNo = (cell?: Cell): boolean =>
  /^(?:n|no|false|0)$/i.test(textOf(cell));
export const isYes = (cell?: Cell): boolean =>
  /^(?:y|yes|true|1)$/i.test(textOf(cell));
export const isNumeric = (cell: Cell): boolean =>
  /^[-−]?\d[\d.,\s]*$/.test(textOf(cell));

export function quoted(cell: Cell): string {
  const text = textOf(cell);
  return `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;
}

/** The decimal mark that these cells agree on. "1.250" alone shows none. */
export function decimalMarkIn(cells: Cell[]): DecimalSeparator | undefined {
  const marks = new Set<DecimalSeparator>();
  for (const cell of cells) {
    const digits =
      typeof cell === 'string' &&
      cell.length <= LONGEST_AMOUNT &&
      /\d[\d.,]*\d/.exec(cell)?.[0];
    const last = digits && /([.,])\d+$/.exec(digits)?.[1];
    if (!digits || !last || !parseDecimal(digits).ok) continue;
    const groups = digits.indexOf(last) < digits.lastIndexOf(last);
    marks.add((last === '.') === groups ? ',' : '.');
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

const FRACTIONS: Record<string, string> = {
  '1/2': '5',
  '½': '5',
  '1/4': '25',
  '¼': '25',
  '3/4': '75',
  '¾': '75',
};

export const notANumber = (cell: Cell): Parsed<never> =>
  refuse(`${quoted(cell)} is not a number`);

/** Reads "2,5", "2½", "(3)" or "1.19E-03". */
export function readNumber(
  cell: Cell,
  mark: DecimalSeparator | undefined,
  parse = parseDecimal,
): Parsed<Decimal> {
  const whole = textOf(cell);
  if (whole.length > LONGEST_AMOUNT) return notANumber(cell);
  const text = whole
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^(.*\d)-$/, '-$1')
    .replace(
      /^(?:(\d+)(?: |(?=\D)))?(1\/2|[13]\/4|[½¼¾])$/,
      (_, ones = '0', part: string) => `${ones}.${FRACTIONS[part]}`,
    );
  const isExact =
    typeof cell === 'number' || /^-?\d+(?:[.,]\d+)?e[-+]?\d{1,2}$/i.test(text);
  const parsed = isExact
    ? parse(toInputText(text.replace(',', '.')), '.')
    : parse(text, mark);
  if (parsed.ok) return parsed;
  if (!parse(text, '.').ok) return notANumber(cell);
  return refuse(`${quoted(cell)} could be a decimal or thousands`);
}
