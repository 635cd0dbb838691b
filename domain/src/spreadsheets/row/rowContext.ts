import {LIMITS} from '../../limits';
import type {Parsed} from '../../numbers/parse';
import {isBlank, LONGEST_AMOUNT, quoted, textOf} from '../words/cells';
import type {Entry, Fields} from '../sheet/entries';
import type {Layout} from '../sheet/layout';
import {FIELD_LABELS} from '../records';
import type {Cell, ImportField, ImportProblem} from '../records';
import {
  missingFor,
  ouncesBeside,
  soundsLiquid,
  unitIn,
} from '../words/customary';
import type {Custom} from '../words/customary';
import type {Wording} from '../words/sizes';

/** One row while it is read, and what has been found wrong with it. */
export interface RowContext extends Wording {
  fields: Fields;
  /** Its name and notes, which may mention a pack. */
  asides: string;
  layout: Layout;
  /** The layout's, with ounces and gallons as this row means them. */
  headingSizes: Layout['headingSizes'];
  problems: ImportProblem[];
  /** The answer without which it cannot be read. */
  waitsFor?: keyof Custom;
  /** Keeps the row out of the import. */
  block: (field: ImportField, text: string) => undefined;
  warn: (field: ImportField, text: string) => undefined;
  cannotConvert: (field: ImportField, word: string) => undefined;
  /** Gives nothing for a blank cell, and blocks the row for one that cannot be read. */
  read: <T>(
    field: ImportField,
    parse: (cell: Cell, wording: Wording) => Parsed<T>,
  ) => T | undefined;
}

export const isBlocked = ({problems}: Pick<RowContext, 'problems'>): boolean =>
  problems.some(({blocking}) => blocking);

const UNCONVERTED = {
  ounces: 'could be a weight or a volume. Write “oz wt” or “fl oz”',
  gallons: 'could be a US or an imperial measure',
  metric: 'cannot be converted. Use pcs, g, kg, lb, ml, cl or L',
  us: 'cannot be converted. Use pcs, lb, oz, fl oz, pt, qt or gal',
};

/** What the row's ounces are: by its other measures, or else by the owner's answer. */
function ouncesOf(
  {name, ...cells}: Fields,
  {headingSizes, ounces}: Layout,
): Custom['ounces'] {
  const text = [
    ...Object.values(cells).map(cell => String(cell).slice(0, LONGEST_AMOUNT)),
    ...Object.values(headingSizes).map(
      size => size?.unconvertible ?? size?.unit?.name,
    ),
  ].join('; ');
  const own = /oz|ounce|onza/i.test(text) ? ouncesBeside(text) : undefined;
  if (own) return own;
  if (ounces !== 'byName') return ounces;
  return soundsLiquid(textOf(name)) ? 'volume' : 'weight';
}

const converted = (
  sizes: Layout['headingSizes'],
  custom: Custom,
): Layout['headingSizes'] =>
  Object.fromEntries(
    Object.entries(sizes).map(([field, size]) => {
      const unit = size?.unconvertible && unitIn(size.unconvertible, custom);
      return [field, unit ? {...size, unit, unconvertible: undefined} : size];
    }),
  );

export function rowContext(
  {row, fields, notes}: Entry,
  layout: Layout,
  problems: ImportProblem[] = [],
): RowContext {
  const written = textOf(fields.name);
  const name =
    layout.source === 'export' ? written : written.replace(/\s+/g, ' ');
  const report =
    (blocking: boolean): RowContext['block'] =>
    (field, text) => {
      const message = `${FIELD_LABELS[field]}: ${text}`;
      const isKnown = problems.some(
        known => known.field === field && known.blocking === blocking,
      );
      if (!isKnown) problems.push({row, name, field, message, blocking});
    };
  const custom = {ounces: ouncesOf(fields, layout), gallons: layout.gallons};
  const context: RowContext = {
    ...custom,
    name,
    decimal: layout.decimal,
    fields,
    asides: `${name.slice(0, LIMITS.nameLength)}; ${notes}`,
    layout,
    headingSizes: converted(layout.headingSizes, custom),
    problems,
    block: report(true),
    warn: report(false),
    cannotConvert: (field, word) => {
      const missing = missingFor(word, custom);
      context.waitsFor ??= missing;
      const why = UNCONVERTED[missing ?? layout.system];
      return context.block(field, `${quoted(word)} ${why}`);
    },
    read: (field, parse) => {
      if (isBlank(fields[field])) return undefined;
      const parsed = parse(fields[field], context);
      return parsed.ok ? parsed.value : context.block(field, parsed.message);
    },
  };
  return context;
}
