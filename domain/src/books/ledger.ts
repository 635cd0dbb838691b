import {sumBy, valueAt} from '../numbers/fixed';
import type {Milli, Nano} from '../numbers/fixed';
import {moveStock} from '../stock/costing';
import type {Holding} from '../stock/costing';
import {isBefore} from './moves';
import type {Motion, Move, Position} from './moves';
import {packShares, sharesOf} from './shares';

/** A move that has its place in the ledger. A reversed move and its reversal sum to zero, and both are passed over. */
export type Placed = Move &
  Required<Position> & {date: string; state: 'live' | 'reversed' | 'reversal'};

/** What a move came to, and what was held after it. */
export interface Outcome extends Holding {
  qty: Milli;
  value: Nano;
}

export type LedgerEntry = Placed & Outcome;

/** The parts on either side of a move's own are for what the ledger adds, so its replacement comes three on. */
export const placeAfter = ({
  seq,
  part,
}: {
  seq: number;
  part: number;
}): {seq: number; part: number} => ({seq, part: part + 3});

/** Whether the ledger added an entry itself. Every replay works these out afresh. */
export const isDerived = ({
  type,
  state,
}: Pick<Placed, 'type' | 'state'>): boolean =>
  state === 'reversal' || type === 'correction' || type === 'clearing';

/** What was held just before a sale or a count, neither of which changes the average. */
export const heldBefore = ({balance, avgCost, qty}: Outcome): Holding => ({
  balance: balance - qty,
  avgCost,
});

function moved(
  held: Holding,
  qty: Milli,
  unitCost: Nano | null,
  value = valueAt(qty, unitCost ?? held.avgCost),
): Outcome {
  const {balance, avgCost} = moveStock(
    held,
    qty,
    unitCost === null ? undefined : {unitCost},
  );
  return {qty, value, balance, avgCost};
}

/** The costing step: what one move does to what is held. */
export function applyMove(held: Holding, move: Motion): Outcome {
  switch (move.type) {
    case 'receipt':
      return moved(held, move.qty, move.unitCost, move.value);
    case 'return':
    case 'batch': {
      const {qty, value} = move;
      return {qty, value, ...moveStock(held, qty, {value})};
    }
    case 'opening':
    case 'addition':
      return moved(held, move.qty, move.unitCost);
    case 'cost':
      return moved(
        held,
        0,
        move.unitCost,
        valueAt(held.balance, move.unitCost - held.avgCost),
      );
    case 'count':
      return moved(held, move.qty ?? move.counted - held.balance, null);
    case 'sale':
    case 'ingredient':
    case 'waste':
    case 'correction':
    case 'clearing':
      return moved(held, move.qty, null);
  }
}

export const reversalOf = (entry: LedgerEntry): LedgerEntry => ({
  ...entry,
  part: entry.part + 1,
  state: 'reversal',
  qty: 0 - entry.qty,
  value: -entry.value,
});

/**
 * Works an item's ledger forward from `start` over `moves`, which are in ledger order. It
 * values each afresh, and adds what keeps every count and opening stock true.
 */
export function replay(
  start: Holding,
  moves: readonly (Placed | LedgerEntry)[],
): {entries: LedgerEntry[]; held: Holding} {
  const entries: LedgerEntry[] = [];
  let held = start;
  function append(move: Placed): void {
    const entry = {...move, ...applyMove(held, move)};
    entries.push(entry);
    held = entry;
  }
  function settle(
    move: Placed & {counted: Milli},
    type: 'correction' | 'clearing',
    part: number,
  ): void {
    const {itemId, refId, at, seq, date, state} = move;
    const qty = move.counted - held.balance;
    if (qty !== 0)
      append({type, qty, itemId, refId, at, seq, part, date, state});
  }
  for (const move of moves) {
    if (isDerived(move)) continue;
    if (move.state === 'reversed' && 'balance' in move) {
      entries.push(move, reversalOf(move));
      continue;
    }
    if (move.type === 'opening') settle(move, 'clearing', move.part - 1);
    append(move);
    if (move.type === 'count') settle(move, 'correction', move.part + 1);
  }
  return {entries, held};
}

/** Where an entry ends: a run of sales at its last one. */
export const endOf = (move: Placed): Position =>
  (move.type === 'sale' && move.last) || move;

export type PlacedSale = Placed & {type: 'sale'};

function runOf(sales: readonly PlacedSale[]): PlacedSale {
  const first = sales[0] as PlacedSale;
  const qty = sumBy(sales, sale => sale.qty);
  const {at, seq} = sales.map(endOf).reduce((a, b) => (isBefore(a, b) ? b : a));
  const shares =
    sales.length === 1 ? first.shares : packShares(sharesOf(sales), -qty);
  return {...first, refId: '', qty, shares, last: {at, seq}};
}

/**
 * Folds the sales of one date that no other move comes between into one run. They all leave at
 * the same cost, so revaluing a ledger takes a step for each day, however much was sold.
 */
export function foldSales(moves: readonly Placed[]): Placed[] {
  const folded: (Placed | PlacedSale[])[] = [];
  let run: PlacedSale[] = [];
  for (const move of moves) {
    if (move.type !== 'sale') {
      folded.push(move);
      if (move.state === 'live' && !isDerived(move)) run = [];
    } else if (run[0]?.date === move.date) run.push(move);
    else folded.push((run = [move]));
  }
  return folded.map(one => (Array.isArray(one) ? runOf(one) : one));
}
