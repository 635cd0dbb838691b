import {holdingOf, parseTally, recountLine, toInputText} from '@coffee/domain';
import type {
  CountLine,
  CountLineInput,
  Measure,
  Parsed,
  StockItem,
} from '@coffee/domain';
import {separator} from '../../utils/locale';
import type {Moment, Moments} from './recount';

/** The key of the loose units among an entry's texts. No pack has an empty name. */
const LOOSE = '';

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
  /** Set until the owner says what a changed figure means. Meanwhile it is taken as mended. */
  unsure?: Moments;
}

/** A tally typed on this device. */
export interface Entry extends Tally, Moment {
  /** Whether the outbox has taken it. */
  sent: boolean;
}

/** By item. */
export type Entries = Record<string, Entry>;

export const textIn = (texts: Tally['texts'], name: string): string =>
  Object.hasOwn(texts, name) ? (texts[name] ?? '') : '';

/** An item's fields: one for each pack, then the loose units. */
export const slotsOf = ({
  packs,
  unit,
}: StockItem): (Measure & {slot: string})[] => [
  ...packs.map(pack => ({...pack, slot: pack.name})),
  {name: unit, qty: 1, slot: LOOSE},
];

const read = (item: StockItem, texts: Tally['texts']): Parsed<number | null> =>
  parseTally(
    slotsOf(item).map(({slot, qty}) => ({
      text: textIn(texts, slot),
      size: qty,
    })),
    separator,
  );

/** Whether `after` only fills in another field, as when the loose units follow the packs. */
export function carriesOn(
  before: Tally['texts'],
  after: Tally['texts'],
): boolean {
  const filled = Object.entries(before).filter(([, text]) => text.trim());
  return (
    filled.length > 0 &&
    filled.every(([slot, text]) => textIn(after, slot) === text)
  );
}

export function entryFor(
  item: StockItem,
  texts: Tally['texts'],
  {countedAt, expected}: Moment,
): Entry {
  const tally = read(item, texts);
  const counted = tally.ok ? tally.value : null;
  const {value} = recountLine(
    {itemId: item.id, counted, countedAt},
    holdingOf({balance: expected, avgCost: item.avgCost}),
  );
  return {
    texts,
    counted,
    expected,
    value: value ?? 0,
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
  const {texts, unsure}: Pick<Tally, 'texts' | 'unsure'> =
    entry && typed?.ok && typed.value === counted
      ? entry
      : {texts: {[LOOSE]: toInputText(counted, separator)}};
  return {texts, counted, expected, value: value ?? 0, unsure};
}

export const unsentLines = (entries: Entries): CountLineInput[] =>
  Object.entries(entries)
    .filter(([, {sent, error}]) => !sent && !error)
    .map(([itemId, {counted, countedAt}]) => ({itemId, counted, countedAt}));

export interface Progress {
  uncounted: StockItem[];
  unreadable: StockItem[];
  unsure: [StockItem, Moments][];
  variance: number;
}

export function progressOf(
  items: readonly StockItem[],
  lines: ReadonlyMap<string, CountLine>,
  entries: Entries,
): Progress {
  const progress: Progress = {
    uncounted: [],
    unreadable: [],
    unsure: [],
    variance: 0,
  };
  for (const item of items) {
    const entry = entries[item.id];
    const unsent = entry && !entry.sent ? entry : undefined;
    const {counted = null, value} = unsent ?? lines.get(item.id) ?? {};
    if (counted === null) progress.uncounted.push(item);
    if (unsent?.error) progress.unreadable.push(item);
    else if (entry?.unsure && counted !== null && counted === entry.counted) {
      progress.unsure.push([item, entry.unsure]);
    }
    progress.variance += value ?? 0;
  }
  return progress;
}
