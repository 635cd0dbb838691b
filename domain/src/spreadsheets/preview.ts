import {worthOf} from '../stock/costing';
import {nameKey} from '../text';
import {textOf} from './cells';
import {entriesOf} from './entries';
import type {Entry, Fields} from './entries';
import {findTable} from './header';
import {readItem} from './item';
import {layoutOf} from './layout';
import type {ImportChoices, SheetRow, StockPreview} from './records';

export interface ImportTarget {
  name: string;
  currency: string;
  /** Of all its stock items, archived ones too. */
  itemNames: readonly string[];
}

/** What the owner changed in the preview, by row number. */
export type RowEdits = Readonly<Record<number, Partial<Fields>>>;

/** Gives a function that pairs each name with one of the shop's items, each item once. */
export function nameMatcher(
  itemNames: readonly string[],
): (name: string) => boolean {
  const left = new Map<string, number>();
  for (const key of itemNames.map(nameKey))
    left.set(key, (left.get(key) ?? 0) + 1);
  return name => {
    const key = nameKey(name);
    const count = left.get(key) ?? 0;
    left.set(key, count - 1);
    return count > 0;
  };
}

interface SheetReading {
  preview: StockPreview;
  /** Each row's cells, as they were taken. */
  entries: Entry[];
}

const ROWS_PER_STEP = 200;

/** Reads a sheet as a stock list, pausing now and then so that a server can answer others. */
export function* previewInSteps(
  sheet: readonly SheetRow[],
  shop: ImportTarget,
  choices: ImportChoices = {},
  edits: RowEdits = {},
): Generator<void, SheetReading> {
  const table = findTable(sheet);
  const layout = layoutOf(table, shop, choices);
  const {columns, costPer, countIn, notes} = layout;
  const width = table.rows.reduce(
    (most, {cells}) => Math.max(most, cells.length),
    table.headings.length,
  );
  const preview: StockPreview = {
    rows: [],
    problems: [],
    skipped: [],
    notes,
    headings: Array.from({length: width}, (_, i) => table.headings[i] ?? ''),
    columns,
    decimal: layout.decimal ?? null,
    costPer,
    countIn,
  };
  const {rows, problems, skipped} = preview;
  if (!columns.name) {
    problems.push({
      row: sheet[sheet.length - table.rows.length - 1]?.row ?? 1,
      name: '',
      field: 'name',
      message:
        'No column is headed “Name”. Choose the one that holds the names',
      blocking: true,
    });
    return {preview: {...preview, notes: []}, entries: []};
  }

  const entries = entriesOf(table.rows, layout).map((entry): Entry => {
    const edit = edits[entry.row];
    if (!edit) return entry;
    const fields = {...entry.fields, ...edit};
    return {...entry, fields, skip: undefined, overflows: false};
  });
  const exists = nameMatcher(shop.itemNames);
  const firstRows = new Map<string, number>();
  let anyUnitAssumed = false;
  for (const [i, entry] of entries.entries()) {
    if (i % ROWS_PER_STEP === 0) yield;
    const {row, skip} = entry;
    const name = textOf(entry.fields.name);
    const block = (field: 'name' | null, message: string): void =>
      void problems.push({row, name, field, message, blocking: true});
    const key = nameKey(name) + entry.id;
    const first = firstRows.get(key);
    if (skip) {
      skipped.push({row, name, message: skip});
    } else if (entry.overflows) {
      block(
        null,
        'This row has more cells than the header. A comma in a name or a number needs quotes round it',
      );
    } else if (name && first) {
      block('name', `Name: row ${first} has the same one`);
    } else {
      firstRows.set(key, row);
      const {item, ...reading} = readItem(entry, layout);
      problems.push(...reading.problems);
      anyUnitAssumed ||= reading.unitAssumed;
      if (!item) continue;
      const value = worthOf(item.balance, item.avgCost);
      rows.push({row, ...item, value, exists: exists(item.name)});
    }
  }
  if (anyUnitAssumed && !columns.unit) {
    notes.unshift(
      'The file gives no units, so items are counted in pcs. Change a row’s unit now: it is fixed once the item has stock or a cost.',
    );
  }
  return {preview, entries};
}

export function previewStock(
  ...args: Parameters<typeof previewInSteps>
): SheetReading {
  const steps = previewInSteps(...args);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
