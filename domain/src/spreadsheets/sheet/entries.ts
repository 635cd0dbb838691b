import {toInputText} from '../../numbers/parse';
import {isBlank, isNo, isNumeric, isYes, textOf} from '../words/cells';
import {dutchBoxes, headingKey, isDutch, isTotalRow} from '../words/headings';
import type {Layout} from './layout';
import {IMPORT_FIELDS} from '../records';
import type {Cell, ImportField, SheetRow} from '../records';

export type Fields = Record<ImportField, Cell>;

/** A row's cells by field, with the habits of the program that wrote it undone. */
export interface Entry {
  row: number;
  fields: Fields;
  /** The text of the columns that no field uses. */
  notes: string;
  archived: boolean;
  /** Tells apart two items of one name in our own export. */
  id: string;
  /** Why this row is no stock item. */
  skip?: string;
  /** It has numbers to the right of the last heading. */
  overflows: boolean;
}

const COUNTED: ImportField[] = ['balance', 'minLevel', 'packSize'];
const LONGEST_NOTES = 200;
const UNTRACKED = 'Its stock is not tracked';
const VARIANT = /^(?:variation name|option \d value)$/;

/** A currency sign or a rule of dashes. */
const isOrnament = (cell: Cell): boolean =>
  /^[-–—=_*%$€£¥]*$/.test(textOf(cell));

/** Why a row of the owner's own sheet is there only for the eye. */
function decoration(
  {name, ...others}: Fields,
  {columns, keys}: Layout,
): string | undefined {
  if (headingKey(name) === keys[columns.name - 1]) return 'The header again';
  const onlyName = Object.values({...others, value: ''}).every(isBlank);
  return onlyName && (columns.unit || columns.pack || columns.packSize)
    ? 'It has only a name, like a heading'
    : undefined;
}

/** Gives a function that takes a row's cells by field. */
function fieldReader({
  columns,
  contents,
  keys,
  source,
  decimal,
}: Layout): (cells: Cell[]) => Fields {
  const taken = Object.values(columns);
  // A spare column of units completes the number before it: "Pack size, Pack unit".
  const completed = COUNTED.filter(
    field =>
      source === 'own' &&
      columns[field] > 0 &&
      contents[columns[field]] === 'units' &&
      !taken.includes(columns[field] + 1),
  );
  const inDutch = isDutch(keys);

  function cellOf(cells: Cell[], field: ImportField): Cell {
    let cell = cells[columns[field] - 1] ?? '';
    const unit = completed.includes(field) && textOf(cells[columns[field]]);
    if (unit && isNumeric(cell))
      cell = `${typeof cell === 'number' ? toInputText(cell, decimal) : cell} ${unit}`;
    return inDutch && field !== 'name' && typeof cell === 'string'
      ? dutchBoxes(cell)
      : cell;
  }
  return cells =>
    Object.fromEntries(
      IMPORT_FIELDS.map(field => [field, cellOf(cells, field)]),
    ) as Fields;
}

export function entriesOf(rows: readonly SheetRow[], layout: Layout): Entry[] {
  const {source, keys, columns} = layout;
  const variantColumns = keys.flatMap((key, i) => (VARIANT.test(key) ? i : []));
  const width = Math.max(keys.length, ...Object.values(columns));
  const noteColumns = layout.contents.flatMap((content, i) =>
    source === 'own' &&
    content !== 'numbers' &&
    !Object.values(columns).includes(i + 1)
      ? i
      : [],
  );
  const fieldsOf = fieldReader(layout);
  // Loyverse names an item on its first row alone; its variants share the handle.
  const parents = new Map<string, {name: string; tracked: Cell | undefined}>();

  return rows.flatMap(({row, cells}): Entry | [] => {
    const under = (key: string): Cell | undefined => cells[keys.indexOf(key)];
    const fields = fieldsOf(cells);
    const variants = variantColumns
      .map(i => textOf(cells[i]))
      .filter(text => text && !/^regular$/i.test(text));
    if (variants.length === 0 && Object.values(fields).every(c => c === ''))
      return [];

    let name = textOf(fields.name);
    let skip: string | undefined;
    if (isTotalRow(name || textOf(cells[0])) && isBlank(fields.unit)) {
      skip = 'A total';
    } else if (!name && cells.every(isOrnament)) {
      skip = 'It has no name and no numbers';
    } else if (source === 'loyverse') {
      const handle = textOf(under('handle'));
      const tracked = under('track stock');
      if (name) parents.set(handle, {name, tracked});
      const parent = parents.get(handle);
      name ||= parent?.name ?? '';
      if (isNo(isBlank(tracked) ? parent?.tracked : tracked)) skip = UNTRACKED;
    } else if (source === 'square') {
      const {balance} = fields;
      if (columns.balance && (isBlank(balance) || /^no?$/i.test(`${balance}`)))
        skip = UNTRACKED;
    } else {
      skip = decoration(fields, layout);
    }
    const variant = [...new Set(variants)].join(', ');
    return {
      row,
      fields: {
        ...fields,
        name: name && variant ? `${name} (${variant})` : name,
      },
      notes: noteColumns
        .map(i => String(cells[i] ?? '').slice(0, LONGEST_NOTES))
        .filter(Boolean)
        .join('; ')
        .slice(0, LONGEST_NOTES),
      archived: isYes(under('archived')),
      id: source === 'export' ? textOf(under('item id')) : '',
      skip,
      overflows:
        keys.length > 0 &&
        cells
          .slice(width)
          .some(cell => typeof cell === 'string' && isNumeric(cell)),
    };
  });
}
