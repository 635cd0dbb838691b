import {addQuantities, parseTally, toInputText, worthOf} from '@coffee/domain';
import type {
  CountLine,
  CountLineInput,
  Parsed,
  StockItem,
} from '@coffee/domain';
import {separator} from '../../utils/locale';

/** The key of the loose units among an entry's texts. No pack has an empty name. */
export const LOOSE = '';

/** What a row of the count shows. */
export interface Tally {
  /** What was typed, by pack name. */
  texts: Record<string, string>;
  counted: number | null;
  expected: number;
  /** The difference as an amount. */
  value: number;
  /** Why the texts cannot be read. */
  error?: string;
}

/** A tally typed on this device. */
export interface Entry extends Tally {
  countedAt: string;
  /** Whether the outbox has taken it. */
  sent: boolean;
}

/** By item. */
export type Entries = Record<string, Entry>;

export const textIn = (texts: Tally['texts'], name: string): string =>
  Object.hasOwn(texts, name) ? (texts[name] ?? '') : '';

const read = (item: StockItem, texts: Tally['texts']): Parsed<number | null> =>
  parseTally(
    [...item.packs, {name: LOOSE, qty: 1}].map(({name, qty}) => ({
      text: textIn(texts, name),
      size: qty,
    })),
    separator,
  );

export function entryFor(
  item: StockItem,
  texts: Tally['texts'],
  countedAt: string,
): Entry {
  const tally = read(item, texts);
  const counted = tally.ok ? tally.value : null;
  const expected = item.balance;
  return {
    texts,
    counted,
    expected,
    value: worthOf(addQuantities(counted ?? expected, -expected), item.avgCost),
    error: tally.ok ? undefined : tally.message,
    countedAt,
    sent: false,
  };
}

/** The entry until it is sent, then the count's own line, which another device or a late entry may change. */
export function tallyOf(
  item: StockItem,
  line: CountLine | undefined,
  entry: Entry | undefined,
): Tally {
  if (entry && !entry.sent) return entry;
  if (!line || line.counted === null) {
    return {texts: {}, counted: null, expected: item.balance, value: 0};
  }
  const {counted, expected, value} = line;
  const typed = entry && read(item, entry.texts);
  const texts =
    entry && typed?.ok && typed.value === counted
      ? entry.texts
      : {[LOOSE]: toInputText(counted, separator)};
  return {texts, counted, expected, value: value ?? 0};
}

export const unsentLines = (entries: Entries): CountLineInput[] =>
  Object.entries(entries)
    .filter(([, {sent, error}]) => !sent && !error)
    .map(([itemId, {counted, countedAt}]) => ({itemId, counted, countedAt}));

export interface Progress {
  uncounted: StockItem[];
  unreadable: StockItem[];
  variance: number;
}

export function progressOf(
  items: readonly StockItem[],
  lines: ReadonlyMap<string, CountLine>,
  entries: Entries,
): Progress {
  const progress: Progress = {uncounted: [], unreadable: [], variance: 0};
  for (const item of items) {
    const entry = entries[item.id];
    const unsent = entry && !entry.sent ? entry : undefined;
    const {counted = null, value} = unsent ?? lines.get(item.id) ?? {};
    if (counted === null) progress.uncounted.push(item);
    if (unsent?.error) progress.unreadable.push(item);
    progress.variance += value ?? 0;
  }
  return progress;
}
