import {
  addTotals,
  inLedgerOrder,
  NO_TOTALS,
  OPENING,
  replay,
  totalsByDay,
} from '@coffee/domain';
import type {Holding, LedgerEntry, Opening} from '@coffee/domain';
import type {StockItemRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import type {DayChanges} from './days';
import {holdingBefore, holdingOf, isBefore, stretchFrom} from './entries';
import type {Position} from './entries';

export interface ItemChange {
  add: LedgerEntry[];
  reverse: LedgerEntry[];
}

export interface Rewrite {
  item: StockItemRow;
  /** The adjustments, corrections included, of each count that was added or has changed. */
  adjustments: LedgerEntry[];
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

const holdsSame = (a: Holding, b: Holding): boolean =>
  a.balance === b.balance && a.avgCost === b.avgCost;

/** The entries that are new, or differ from what is stored. Both lists are in ledger order. */
function differing(
  entries: LedgerEntry[],
  stored: LedgerEntry[],
): LedgerEntry[] {
  let next = 0;
  return entries.filter(entry => {
    const old = stored[next];
    if (!old || inLedgerOrder(old, entry) !== 0) return true;
    next++;
    return (
      !holdsSame(old, entry) ||
      old.value !== entry.value ||
      old.state !== entry.state
    );
  });
}

function mergeDays(days: DayChanges, more: DayChanges, sign: 1 | -1): void {
  for (const [day, totals] of more)
    days.set(day, addTotals(days.get(day) ?? NO_TOTALS, totals, sign));
}

const isAdjustment = (entry: LedgerEntry): boolean =>
  entry.kind === 'inventory_adjust';
const stockingsIn = (entries: LedgerEntry[]): number =>
  entries.filter(entry => entry.kind === 'delivery' || isAdjustment(entry))
    .length;
const latest = (known: number | null, entries: LedgerEntry[]): number | null =>
  entries.reduce((last, {at}) => Math.max(last ?? at, at), known);

/**
 * Works a change through one item's ledger, a stretch at a time, handing `store` the entries
 * to write. It starts at the earliest change, and stops where the old ledger is right again.
 */
export async function rewriteItem(
  scope: ShopScope,
  item: StockItemRow,
  change: ItemChange,
  store: (entries: LedgerEntry[]) => Promise<void>,
): Promise<Rewrite> {
  const touched = [...change.add, ...change.reverse].sort(inLedgerOrder);
  const opening = openingAfter(item, change);
  const days: DayChanges = new Map();
  const adjustments: LedgerEntry[] = [];
  // Opening stock decides whether every earlier sale counts.
  let from: Position = (!touched.some(isOpening) && touched[0]) || {
    at: 0,
    seq: 0,
  };
  let was = await holdingBefore(scope, item, from);
  let held = was;
  for (;;) {
    const {stored, rest} = await stretchFrom(scope, item, from);
    const added = change.add.filter(
      entry => !isBefore(entry, from) && (!rest || isBefore(entry, rest)),
    );
    const {entries, holding} = replay(
      held,
      [...withReversals(stored, change.reverse), ...added].sort(inLedgerOrder),
      opening,
    );
    const dirty = differing(entries, stored);
    await store(dirty);
    const recounted = new Set(
      dirty.filter(isAdjustment).map(entry => entry.seq),
    );
    adjustments.push(...entries.filter(entry => recounted.has(entry.seq)));
    mergeDays(days, totalsByDay(held, entries), 1);
    mergeDays(days, totalsByDay(was, stored), -1);
    was = stored.findLast(entry => entry.state === 'live') ?? was;
    held = holding;
    if (!rest) break;
    if (holdsSame(held, was) && touched.every(entry => isBefore(entry, rest))) {
      held = holdingOf(item);
      break;
    }
    from = rest;
  }
  return {
    item: {
      ...item,
      balance: held.balance,
      avgCost: held.avgCost.toString(),
      lastMovedAt: latest(item.lastMovedAt, change.add),
      lastCountedAt: latest(
        item.lastCountedAt,
        change.add.filter(isAdjustment),
      ),
      openingAt: opening?.at ?? null,
      openingSeq: opening?.seq ?? null,
      stockings:
        item.stockings + stockingsIn(change.add) - stockingsIn(change.reverse),
    },
    adjustments,
    days,
  };
}
