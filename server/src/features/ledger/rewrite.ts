import {
  addTotals,
  inLedgerOrder,
  NO_TOTALS,
  OPENING,
  replay,
  totalsByDay,
} from '@coffee/domain';
import type {LedgerEntry, Opening} from '@coffee/domain';
import type {StockItemRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import type {DayChanges} from './days';
import {entriesFrom, holdingBefore} from './entries';
import type {Position} from './entries';

export interface ItemChange {
  add: LedgerEntry[];
  reverse: LedgerEntry[];
}

export interface Rewrite {
  item: StockItemRow;
  /** The item's entries from the earliest change on. */
  entries: LedgerEntry[];
  /** Those of them that are new, or differ from what is stored. */
  dirty: LedgerEntry[];
  days: DayChanges;
}

const isOpening = (entry: LedgerEntry): boolean =>
  entry.kind === 'manual' && entry.reason === OPENING;

function openingAfter(
  item: StockItemRow,
  {add, reverse}: ItemChange,
): Opening | null {
  const kept =
    item.openingAt === null ||
    item.openingSeq === null ||
    reverse.some(isOpening)
      ? null
      : {at: item.openingAt, seq: item.openingSeq};
  return add.find(isOpening) ?? kept;
}

function withReversals(
  stored: LedgerEntry[],
  reverse: LedgerEntry[],
): LedgerEntry[] {
  const seqs = new Set(reverse.map(entry => entry.seq));
  return stored.flatMap(entry => {
    if (!seqs.has(entry.seq)) return entry;
    const original: LedgerEntry = {...entry, state: 'reversed'};
    return [
      original,
      {...original, part: 1, qty: -entry.qty, value: -entry.value},
    ];
  });
}

const isSame = (a: LedgerEntry, b: LedgerEntry): boolean =>
  a.balance === b.balance &&
  a.avgCost === b.avgCost &&
  a.value === b.value &&
  a.state === b.state;

const standingStock = (entry: LedgerEntry): number =>
  entry.kind === 'delivery' || entry.kind === 'inventory_adjust' ? 1 : 0;

/** Works out, without writing, what a change does to one item. Only entries after it are read. */
export async function rewriteItem(
  scope: ShopScope,
  item: StockItemRow,
  change: ItemChange,
): Promise<Rewrite> {
  const touched = [...change.add, ...change.reverse];
  // Opening stock decides whether every earlier sale counts.
  const from: Position = touched.some(isOpening)
    ? {at: 0, seq: 0}
    : touched.reduce((a, b) => (inLedgerOrder(a, b) < 0 ? a : b));
  const start = await holdingBefore(scope, item, from);
  const stored = await entriesFrom(scope, item, from);
  const opening = openingAfter(item, change);
  const {entries, holding} = replay(
    start,
    [...withReversals(stored, change.reverse), ...change.add].sort(
      inLedgerOrder,
    ),
    opening,
  );

  let next = 0;
  const dirty = entries.filter(entry => {
    const old = stored[next];
    if (!old || inLedgerOrder(old, entry) !== 0) return true;
    next++;
    return !isSame(old, entry);
  });
  const days = totalsByDay(start, entries);
  for (const [day, totals] of totalsByDay(start, stored)) {
    days.set(day, addTotals(days.get(day) ?? NO_TOTALS, totals, -1));
  }
  const count = (list: LedgerEntry[]): number =>
    list.reduce((n, e) => n + standingStock(e), 0);
  return {
    item: {
      ...item,
      balance: holding.balance,
      avgCost: holding.avgCost.toString(),
      lastMovedAt: entries.at(-1)?.at ?? item.lastMovedAt,
      lastCountedAt:
        entries.findLast(entry => entry.counted !== null)?.at ??
        item.lastCountedAt,
      openingAt: opening?.at ?? null,
      openingSeq: opening?.seq ?? null,
      stockings: item.stockings + count(change.add) - count(change.reverse),
    },
    entries,
    dirty,
    days,
  };
}
