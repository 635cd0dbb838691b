import type Decimal from 'decimal.js';
import {Exact} from '../numbers/fixed';
import {parsePrice} from '../numbers/money';
import {parseDecimal, refuse, toInputText} from '../numbers/parse';
import type {DecimalSeparator, Parsed} from '../numbers/parse';
import type {Cell} from './records';
import {unitNamed} from './units';
import type {SheetUnit} from './units';

/** The apostrophe that keeps a spreadsheet from taking text for a formula or a number. */
const TEXT_MARK = /^'(?=[=+\-@＝＋－＠])/;
const INVISIBLE = /[\u200B\uFEFF]/g;
const NOTHING = /^(?:[-–—]|n\/?a|null|none)?$/i;
const LONGEST_NUMBER = 60;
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
      cell.length <= LONGEST_NUMBER &&
      /\d[\d.,]*\d/.exec(cell)?.[0];
    const last = digits && /([.,])\d+$/.exec(digits)?.[1];
    if (!digits || !last || !parseDecimal(digits).ok) continue;
    const groups = digits.indexOf(last) < digits.lastIndexOf(last);
    marks.add((last === '.') === groups ? ',' : '.');
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** A number, and the unit that its cell names, if any. */
export interface Amount {
  value: Decimal;
  unit?: SheetUnit;
}

type Parse = (text: string, mark?: DecimalSeparator) => Parsed<Decimal>;

function readAmount(
  cell: Cell,
  mark: DecimalSeparator | undefined,
  parse: Parse,
  unitAtEnd: RegExp,
): Parsed<Amount> {
  const notANumber = (): Parsed<never> =>
    refuse(`${quoted(cell)} is not a number`);
  const whole = textOf(cell);
  if (whole.length > LONGEST_NUMBER) return notANumber();
  const [suffix = '', word = ''] = unitAtEnd.exec(whole) ?? [];
  const unit = word ? unitNamed(word) : undefined;
  const text = (unit ? whole.slice(0, -suffix.length) : whole)
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^(.*\d)-$/, '-$1');
  const isExact =
    typeof cell === 'number' || /^-?\d+(?:[.,]\d+)?e[-+]?\d{1,2}$/i.test(text);
  const parsed = isExact
    ? parse(toInputText(text.replace(',', '.')), '.')
    : parse(text, mark);
  if (parsed.ok) return {ok: true, value: {value: parsed.value, unit}};
  if (!parse(text, '.').ok) return notANumber();
  return refuse(
    `${quoted(cell)} could be a decimal or thousands. Set the decimal mark under Columns`,
  );
}

/** Reads "2,5", "2.5 kg" or "12 × 1 L". */
export function readQuantity(
  cell: Cell,
  mark?: DecimalSeparator,
): Parsed<Amount> {
  const [, times, each] = /^(\d{1,6}) ?[x×] ?(\d.*)$/i.exec(textOf(cell)) ?? [];
  const parsed = readAmount(
    each ?? cell,
    mark,
    parseDecimal,
    /\s*([^\d\s.,][^\d\s]*)$/,
  );
  if (!parsed.ok || !times) return parsed;
  const {value, unit} = parsed.value;
  return {ok: true, value: {value: new Exact(times).times(value), unit}};
}

/** Reads "3,50 €" or "€1.19 / L" into minor units. */
export const readPrice = (
  cell: Cell,
  currency: string,
  mark?: DecimalSeparator,
): Parsed<Amount> =>
  readAmount(
    cell,
    mark,
    (text, separator) => parsePrice(text, currency, separator),
    /\s*(?:\/|per )\s*(\S+)$/i,
  );
