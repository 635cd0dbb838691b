import {sumBy, toMilli} from '../numbers/fixed';
import {localDate, toIso} from '../periods';
import type {CountLine, Count} from '../records/counts';
import type {StockItem} from '../records/stock';
import {holdingOf, moveStock} from '../stock/costing';
import type {Holding} from '../stock/costing';
import {applyMove, heldBefore, replay, reversalOf} from './ledger';
import type {LedgerEntry, Placed} from './ledger';
import {toOpeningStock} from './movement';
import {inLedgerOrder, isSameMove, unadjusted} from './moves';
import type {Move, Swap} from './moves';

type Marks = Pick<StockItem, 'lastMovedAt' | 'lastCountedAt' | 'opening'>;

/** What a device knows of an item's ledger: how it ends. One stored by phone format 1 has fewer marks. */
export type LedgerEnd = Pick<StockItem, 'balance' | 'avgCost' | 'estimated'> &
  Partial<Marks>;

export interface Projection {
  marks: Marks;
  /** The time of the last move that the server is known to have, and what was held after it. */
  knownUntil: number;
  past: Holding;
  held: Holding;
  /** Whether a change reached back into history that only the server has. */
  estimated: boolean;
  /** What those changes are taken to do, in the order in which they were made. */
  late: LedgerEntry[];
  /** The entries after the known end, in ledger order. */
  recent: LedgerEntry[];
}

const timeOf = (at?: string | null): number =>
  at ? Date.parse(at) : -Infinity;
const later = (known: string | null, at: number): string =>
  toIso(Math.max(timeOf(known), at));

function marksAfter(marks: Marks, {old, next}: Swap): Marks {
  let {lastMovedAt, lastCountedAt, opening} = marks;
  if (old?.type === 'opening' && opening) opening = {...opening, undone: true};
  if (next?.type === 'opening') opening = toOpeningStock(next, false);
  if (next?.type === 'count') lastCountedAt = later(lastCountedAt, next.at);
  if (next) lastMovedAt = later(lastMovedAt, next.at);
  return {lastMovedAt, lastCountedAt, opening};
}

/** The opening stock or count that settles a move at some time, if there is one. */
function settledBy(
  {opening, lastCountedAt}: Marks,
  at: number,
): {type: 'clearing' | 'correction'; at: number} | undefined {
  const opened = timeOf(opening?.undone ? null : opening?.at);
  if (at < opened) return {type: 'clearing', at: opened};
  const counted = timeOf(lastCountedAt);
  return at < counted ? {type: 'correction', at: counted} : undefined;
}

/**
 * Lays changes over the end of an item's ledger. Those after its last known move go through the
 * ledger's own replay, and are exact. An earlier one moves the quantity, and the cost is an estimate.
 */
export function project(
  end: LedgerEnd,
  swaps: readonly Swap[],
  zone: string,
): Projection {
  const {
    lastCountedAt = null,
    lastMovedAt = lastCountedAt,
    opening = null,
  } = end;
  const knownUntil = timeOf(lastMovedAt);
  const late: LedgerEntry[] = [];
  const recent: Placed[] = [];
  let marks: Marks = {lastMovedAt, lastCountedAt, opening};
  let pastMarks = marks;
  let past = holdingOf(end);
  let entered = 0;

  const placed = (move: Move, seq = entered++): Placed => ({
    ...move,
    date: move.date ?? localDate(move.at, zone),
    seq,
    part: 0,
    state: 'live',
  });

  function note(entry: LedgerEntry): void {
    late.push(entry);
    past = entry;
  }

  function reachBack(move: Move, sign: 1 | -1): void {
    const {itemId, refId, at} = move;
    const qty = sign * applyMove(past, move).qty;
    const settled = settledBy(pastMarks, at);
    if (settled && qty !== 0) {
      const offset = placed({...settled, itemId, refId, qty: -qty});
      note({...offset, ...applyMove(past, offset)});
    }
    const entry = {...placed(move), ...applyMove(past, move)};
    pastMarks = marksAfter(pastMarks, sign > 0 ? {next: move} : {old: move});
    if (sign > 0) return note(entry);
    // Only the last move's value is still whole in the average, and can be taken out of it.
    const cost = at === knownUntil ? {value: -entry.value} : undefined;
    note({...reversalOf(entry), ...moveStock(past, qty, cost)});
  }

  for (const swap of swaps) {
    const {old, next} = swap;
    const index = old ? recent.findIndex(move => isSameMove(move, old)) : -1;
    const [replaced] = index < 0 ? [] : recent.splice(index, 1);
    if (old && !replaced) reachBack(old, -1);
    if (next && next.at < knownUntil) reachBack(next, 1);
    else if (next) recent.push(placed(unadjusted(next), replaced?.seq));
    marks = marksAfter(marks, swap);
  }
  const {entries, held} = replay(past, recent.sort(inLedgerOrder));
  const estimated =
    late.length > 0 || !!end.estimated || end.lastMovedAt === undefined;
  return {marks, knownUntil, past, held, estimated, late, recent: entries};
}

/** What the projected ledger held when a line of a count was counted, if the changes bear on that. */
export function heldAtCount(
  {knownUntil, past, late, recent}: Projection,
  {id, status}: Pick<Count, 'id' | 'status'>,
  line: CountLine,
): Holding | undefined {
  const at = timeOf(line.countedAt);
  const own = recent.find(
    entry => entry.type === 'count' && entry.refId === id,
  );
  if (own) return heldBefore(own);
  if (status === 'draft' && at >= knownUntil) {
    return recent.findLast(entry => entry.at <= at) ?? past;
  }
  const moved = sumBy(late, entry => (entry.at < at ? entry.qty : 0));
  if (moved === 0) return undefined;
  return {balance: toMilli(line.expected) + moved, avgCost: past.avgCost};
}
