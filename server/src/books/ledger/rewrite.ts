import {
  addTotals,
  EMPTY_HOLDING,
  endOf,
  foldSales,
  heldBefore,
  inLedgerOrder,
  isBefore,
  NO_TOTALS,
  replay,
  totalsByDate,
} from '@coffee/domain';
import type {
  Holding,
  LedgerEntry,
  Placed,
  Position,
  Swap,
} from '@coffee/domain';
import type {StockItemRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import type {DayChanges} from './days';
import {entriesFrom, entryBefore, isAtEnd, salesIn} from './entries';
import {heldIn, sharesIn} from './rows';

export interface ItemChange {
  add: Placed[];
  remove: Placed[];
}

/** How the end of one item's ledger has to change. */
export interface Rewrite {
  /** The last entry that stands afterwards. */
  last: LedgerEntry | undefined;
  /** The entries that come, go or change. */
  swaps: Swap<LedgerEntry, LedgerEntry>[];
  days: DayChanges;
}

const keyOf = ({seq, part}: Position): string => `${seq} ${part}`;

/** The stored entries that a change can affect, the standing one before them, and what was held there. */
async function tailFrom(
  scope: ShopScope,
  item: StockItemRow,
  first: Placed,
): Promise<{start: Holding; stored: LedgerEntry[]}> {
  const atEnd = isAtEnd(item, first);
  if (atEnd && first.type !== 'sale') return {start: heldIn(item), stored: []};
  const before = await entryBefore(scope, item.id, first);
  // The run of sales before the change may grow, or be cut in two.
  const run = before?.type === 'sale' ? before : undefined;
  return {
    start: run ? heldBefore(run) : (before ?? EMPTY_HOLDING),
    stored: atEnd
      ? run
        ? [run]
        : []
      : await entriesFrom(scope, item.id, run ?? first),
  };
}

/** The stored entries with the change made. A run is opened into its sales only where the change falls inside it. */
async function withChange(
  scope: ShopScope,
  stored: LedgerEntry[],
  {add, remove}: ItemChange,
  touched: Placed[],
): Promise<Placed[]> {
  const removed = new Set(remove.map(keyOf));
  const moves: Placed[] = [...add];
  let next = 0;
  for (const entry of stored) {
    if (entry.type !== 'sale') {
      moves.push(
        removed.has(keyOf(entry)) ? {...entry, state: 'reversed'} : entry,
      );
      continue;
    }
    let opens = false;
    for (
      let move;
      (move = touched[next]) && !isBefore(endOf(entry), move);
      next++
    ) {
      const joins =
        move.type === 'sale' &&
        move.date === entry.date &&
        !removed.has(keyOf(move));
      opens ||= !joins && !isBefore(move, entry);
    }
    for (const sale of opens ? await salesIn(scope, entry) : [entry]) {
      if (!removed.has(keyOf(sale))) moves.push(sale);
    }
  }
  return moves.sort(inLedgerOrder);
}

const isSame = (a: LedgerEntry, b: LedgerEntry): boolean =>
  a.qty === b.qty &&
  a.balance === b.balance &&
  a.avgCost === b.avgCost &&
  a.value === b.value &&
  a.state === b.state &&
  sharesIn(a) === sharesIn(b) &&
  endOf(a).seq === endOf(b).seq;

/** Works a change through one item's ledger, from the first place that it touches. It writes nothing. */
export async function rewriteItem(
  scope: ShopScope,
  item: StockItemRow,
  change: ItemChange,
): Promise<Rewrite> {
  const touched = [...change.add, ...change.remove].sort(inLedgerOrder);
  const first = touched[0] as Placed;
  const {start, stored} = await tailFrom(scope, item, first);
  const {entries} = replay(
    start,
    foldSales(await withChange(scope, stored, change, touched)),
  );

  const dropped = new Map(stored.map(entry => [keyOf(entry), entry]));
  const swaps: Rewrite['swaps'] = entries.flatMap(next => {
    const old = dropped.get(keyOf(next));
    dropped.delete(keyOf(next));
    return old && isSame(old, next) ? [] : {old, next};
  });
  for (const old of dropped.values()) swaps.push({old});
  const days = totalsByDate(start, entries);
  for (const [date, totals] of totalsByDate(start, stored)) {
    days.set(date, addTotals(days.get(date) ?? NO_TOTALS, totals, -1));
  }
  const last =
    entries.findLast(entry => entry.state === 'live') ??
    (await entryBefore(scope, item.id, stored[0] ?? first));
  return {last, swaps, days};
}
