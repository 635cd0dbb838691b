import {isBlank, isNo, isNumeric, isYes, textOf} from './cells';
import {headingKey, isTotalRow} from './headings';
import type {Layout} from './layout';
import {IMPORT_FIELDS} from './records';
import type {Cell, ImportField, SheetRow} from './records';

export type Fields = Record<ImportField, Cell>;

/** A row's cells by field, with the habits of the program that wrote it undone. */
export interface Entry {
  row: number;
  fields: Fields;
  archived: boolean;
  /** Tells apart two items of one name in our own export. */
  id: string;
  /** Why this row is no stock item. */
  skip?: string;
  /** It has numbers to the right of the last heading. */
  overflows: boolean;
}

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

export function entriesOf(rows: readonly SheetRow[], layout: Layout): Entry[] {
  const {source, keys, columns} = layout;
  const variantColumns = keys.flatMap((key, i) => (VARIANT.test(key) ? i : []));
  const width = Math.max(keys.length, ...Object.values(columns));
  // Loyverse names an item on its first row alone; its variants share the handle.
  const parents = new Map<string, {name: string; tracked: Cell | undefined}>();

  return rows.flatMap(({row, cells}): Entry | [] => {
    const under = (key: string): Cell | undefined => cells[keys.indexOf(key)];
    const fields = Object.fromEntries(
      IMPORT_FIELDS.map(field => [field, cells[columns[field] - 1] ?? '']),
    ) as Fields;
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
