import type {MeasureSystem} from '../numbers/measures';
import {worthOf} from '../stock/costing';
import {nameKey} from '../text';
import {textOf} from './words/cells';
import {entriesOf} from './sheet/entries';
import type {Entry, Fields} from './sheet/entries';
import {findTable} from './sheet/header';
import {parseRow} from './row/parseRow';
import type {ParsedRow} from './row/parseRow';
import {itemOf} from './row/item';
import {layoutQuestion} from './questions/layoutQuestions';
import {measureQuestion} from './questions/measureQuestion';
import {packsOrUnits} from './questions/packsOrUnits';
import {layoutOf} from './sheet/layout';
import type {Layout} from './sheet/layout';
import type {
  ImportChoices,
  ImportProblem,
  PreviewRow,
  SheetRow,
  StockPreview,
} from './records';

export interface ImportTarget {
  name: string;
  currency: string;
  /** Of all its stock items, archived ones too. */
  itemNames: readonly string[];
  /** For the numbers in messages. */
  locale?: string;
  measures?: MeasureSystem;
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

interface RowReading {
  /** Missing where a problem blocks the row. */
  item?: Omit<PreviewRow, 'exists'>;
  problems: ImportProblem[];
}

export interface SheetReading {
  preview: StockPreview;
  /** Each row's cells, as they were taken. */
  entries: Entry[];
  /** Reads one row as the sheet was read, to show a change before it is made. */
  tryRow: (entry: Entry) => RowReading;
}

const ROWS_PER_STEP = 200;

/** What keeps a row out, whatever its cells hold. `twin` is an earlier row of the same name. */
function faultOf(
  {overflows}: Entry,
  twin: number | undefined,
): Pick<ImportProblem, 'field' | 'message'> | undefined {
  if (twin)
    return {field: 'name', message: `Name: row ${twin} has the same one`};
  if (!overflows) return undefined;
  return {
    field: null,
    message:
      'This row has more cells than the header. A comma in a name or a number needs quotes round it',
  };
}

function* parseRows(
  entries: Entry[],
  layout: Layout,
): Generator<void, ParsedRow[]> {
  const parsed: ParsedRow[] = [];
  const firstRows = new Map<string, number>();
  for (const entry of entries) {
    if (parsed.length % ROWS_PER_STEP === 0) yield;
    const {row} = entry;
    const name = textOf(entry.fields.name);
    const key = nameKey(name) + entry.id;
    const fault = faultOf(entry, firstRows.get(key));
    if (name && !fault) firstRows.set(key, row);
    parsed.push(
      fault
        ? {
            entry,
            figures: undefined,
            problems: [{row, name, ...fault, blocking: true}],
          }
        : parseRow(entry, layout),
    );
  }
  return parsed;
}

/** Reads a sheet as a stock list, pausing now and then so that a server can answer others. */
export function* previewInSteps(
  sheet: readonly SheetRow[],
  shop: ImportTarget,
  choices: ImportChoices = {},
  edits: RowEdits = {},
): Generator<void, SheetReading> {
  const table = findTable(sheet);
  const layout = layoutOf(table, shop, choices);
  const {columns, headings, notes} = layout;
  const entries = entriesOf(columns.name ? table.rows : [], layout).map(
    (entry): Entry => {
      const edit = edits[entry.row];
      if (!edit) return entry;
      const fields = {...entry.fields, ...edit};
      return {...entry, fields, skip: undefined, overflows: false};
    },
  );
  const parsed = yield* parseRows(
    entries.filter(({skip}) => !skip),
    layout,
  );

  const {reading, matters, unreadable, ...decision} = packsOrUnits(
    parsed,
    layout,
    choices,
  );
  const untouched = new Set(
    parsed.flatMap(({entry: {row}}) => (edits[row] ? [] : row)),
  );
  const asSaved = table.rows.filter(({row}) => untouched.has(row));
  const question =
    (asSaved.length > 0 && layoutQuestion(asSaved, layout, choices)) ||
    measureQuestion(parsed) ||
    decision.question;
  const waiting = new Set(question?.rows);

  function readRow(row: ParsedRow): RowReading {
    const {item, problems} = itemOf(row, layout, reading);
    if (!item) return {problems};
    const value = worthOf(item.balance, item.avgCost);
    return {item: {row: row.entry.row, ...item, value}, problems};
  }

  const rows: PreviewRow[] = [];
  const problems: ImportProblem[] = [];
  const exists = nameMatcher(shop.itemNames);
  for (const [i, one] of parsed.entries()) {
    if (i % ROWS_PER_STEP === 0) yield;
    const {row, fields} = one.entry;
    const {item, ...found} = readRow(one);
    const blocking = unreadable.has(row) || !!one.waitsFor;
    if ((item || one.waitsFor) && question && (blocking || waiting.has(row))) {
      const name = textOf(fields.name);
      problems.push({row, name, field: null, message: question.text, blocking});
    } else {
      problems.push(...found.problems);
    }
    if (item && !blocking) rows.push({...item, exists: exists(item.name)});
  }

  if (!columns.name) {
    problems.push({
      row: sheet[sheet.length - table.rows.length - 1]?.row ?? 1,
      name: '',
      field: 'name',
      message:
        'No column is headed “Name”. Choose the one that holds the names',
      blocking: true,
    });
  }
  if (
    !columns.unit &&
    parsed.some(({figures}) => figures?.isUnitAssumed && !figures.measures.pack)
  ) {
    notes.unshift(
      'Rows that give no unit are counted in pcs. Change a row’s unit now: it is fixed once the item has stock or a cost.',
    );
  }
  return {
    entries,
    tryRow: entry => readRow(parseRow(entry, layout)),
    preview: {
      rows,
      problems,
      question: question ?? null,
      skipped: entries.flatMap(({row, fields, skip}) =>
        skip ? {row, name: textOf(fields.name), message: skip} : [],
      ),
      notes: columns.name ? notes : [],
      headings,
      columns,
      decimal: layout.decimal ?? null,
      costPer: matters.includes('costPer') ? reading.costPer : null,
      countIn: matters.includes('countIn') ? reading.countIn : null,
    },
  };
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
