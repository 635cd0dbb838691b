import {LIMITS} from '../../limits';
import type {Parsed} from '../../numbers/parse';
import {isBlank, quoted, textOf} from '../words/cells';
import type {Entry, Fields} from '../sheet/entries';
import type {Layout} from '../sheet/layout';
import {FIELD_LABELS} from '../records';
import type {Cell, ImportField, ImportProblem} from '../records';
import type {Wording} from '../words/sizes';

/** One row while it is read, and what has been found wrong with it. */
export interface RowContext extends Wording {
  fields: Fields;
  /** Its name and notes, which may mention a pack. */
  asides: string;
  layout: Layout;
  problems: ImportProblem[];
  /** Keeps the row out of the import. */
  block: (field: ImportField, text: string) => undefined;
  warn: (field: ImportField, text: string) => undefined;
  /** Gives nothing for a blank cell, and blocks the row for one that cannot be read. */
  read: <T>(
    field: ImportField,
    parse: (cell: Cell, wording: Wording) => Parsed<T>,
  ) => T | undefined;
}

export const isBlocked = ({problems}: Pick<RowContext, 'problems'>): boolean =>
  problems.some(({blocking}) => blocking);

export const cannotConvert = (word: Cell): string =>
  `${quoted(word)} cannot be converted. Use pcs, g, kg, lb, ml, cl or L`;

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
  const context: RowContext = {
    name,
    decimal: layout.decimal,
    fields,
    asides: `${name.slice(0, LIMITS.nameLength)}; ${notes}`,
    layout,
    problems,
    block: report(true),
    warn: report(false),
    read: (field, parse) => {
      if (isBlank(fields[field])) return undefined;
      const parsed = parse(fields[field], context);
      return parsed.ok ? parsed.value : context.block(field, parsed.message);
    },
  };
  return context;
}
