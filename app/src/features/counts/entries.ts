import {holdingOf, sameQuantity, spotOf, withFigure} from '@coffee/domain';
import type {
  CountLine,
  CountLineInput,
  MeasureSystem,
  StockItem,
} from '@coffee/domain';
import type {Moment, Moments} from './recount';
import {areasOf, foundAt, rowKey, type SheetRow} from './rows';
import {readTexts, textsFor, type Texts} from './slots';

/** What the fields of a row show. */
export interface Tally {
  texts: Texts;
  counted: number | null;
  /** Why the texts cannot be read. */
  error?: string;
  /** Set until the owner says what a changed figure means. Meanwhile it is taken as mended. */
  unsure?: Moments;
}

/** A tally typed on this device. */
export interface Entry extends Tally, Moment {
  /** Whether the outbox has taken it. */
  sent: boolean;
}

/** By the key of their row. */
export type Entries = Record<string, Entry>;

export function entryFor(
  item: StockItem,
  texts: Texts,
  {countedAt, expected}: Moment,
  system: MeasureSystem,
): Entry {
  const typed = readTexts(item, texts, system);
  const counted = typed.ok ? typed.value : null;
  const matches =
    !!counted && sameQuantity(counted, expected, item.unit, system);
  return {
    texts,
    counted: matches ? expected : counted,
    error: typed.ok ? undefined : typed.message,
    countedAt,
    expected,
    sent: false,
  };
}

/** The entry until it is sent, then the count's own figure, which another device may change. */
export function tallyOf(
  row: SheetRow,
  entry: Entry | undefined,
  system: MeasureSystem,
): Tally {
  if (entry && !entry.sent) return entry;
  const {item} = row;
  const counted = foundAt(row)?.counted;
  if (counted === undefined) return {texts: {}, counted: null};
  const typed = entry && readTexts(item, entry.texts, system);
  const stands =
    typed?.ok &&
    typed.value !== null &&
    sameQuantity(typed.value, counted, item.unit, system);
  return entry && stands
    ? entry
    : {texts: textsFor(counted, item, system), counted};
}

/** The line of a row's item, with what is not sent yet from any of its rows. */
export function lineOf(row: SheetRow, entries: Entries): CountLine | undefined {
  const {item, keepers = []} = row;
  return areasOf(row).reduce((line, areaId) => {
    const entry = entries[rowKey({...row, areaId})];
    if (!entry || entry.sent) return line;
    const held = holdingOf({balance: entry.expected, avgCost: item.avgCost});
    return withFigure(line, {...entry, itemId: item.id, areaId}, held, keepers);
  }, row.line);
}

export const unsentLines = (entries: Entries): CountLineInput[] =>
  Object.entries(entries)
    .filter(([, {sent, error}]) => !sent && !error)
    .map(([key, {counted, countedAt}]) => ({
      ...spotOf(key),
      counted,
      countedAt,
    }));

export interface Progress {
  counted: SheetRow[];
  uncounted: SheetRow[];
  unreadable: SheetRow[];
  unsure: [SheetRow, Moments][];
  lines: Map<StockItem, CountLine>;
  variance: number;
}

export function progressOf(
  rows: readonly SheetRow[],
  entries: Entries,
): Progress {
  const progress: Progress = {
    counted: [],
    uncounted: [],
    unreadable: [],
    unsure: [],
    lines: new Map(),
    variance: 0,
  };
  for (const row of rows) {
    const entry = entries[rowKey(row)];
    const unsent = entry && !entry.sent ? entry : undefined;
    const {counted = null} = unsent ?? foundAt(row) ?? {};
    progress[counted === null ? 'uncounted' : 'counted'].push(row);
    if (unsent?.error) progress.unreadable.push(row);
    else if (entry?.unsure && counted !== null && counted === entry.counted) {
      progress.unsure.push([row, entry.unsure]);
    }
    const line = !progress.lines.has(row.item) && lineOf(row, entries);
    if (!line) continue;
    progress.lines.set(row.item, line);
    progress.variance += line.value ?? 0;
  }
  return progress;
}
