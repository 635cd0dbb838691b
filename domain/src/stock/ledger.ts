import {valueAt} from '../numbers/fixed';
import type {Milli, Nano} from '../numbers/fixed';
import {moveStock} from './costing';
import type {Holding} from './costing';

export const MOVEMENT_KINDS = [
  'delivery',
  'sale_writeoff',
  'inventory_adjust',
  'manual',
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const OPENING = 'opening';
export const COST_CORRECTION = 'cost_correction';
/** The reason on an adjustment that keeps a count true after a late entry. */
export const LATE_ENTRY = 'late_entry';
export const WASTE_REASONS = [
  'spilled',
  'expired',
  'damaged',
  'remade',
  'staff_use',
] as const;

/** One movement of one item. Its `balance` and `avgCost` are those after it. */
export interface LedgerEntry extends Holding {
  /** `at`, `seq` and `part` order the ledger. A reversal or correction is a later part of its original. */
  at: number;
  seq: number;
  part: number;
  /** The shop-local day on which it was booked. */
  day: string;
  kind: MovementKind;
  reason: string | null;
  refId: string | null;
  qty: Milli;
  note: string | null;
  /** Set where the movement brings its own cost. */
  unitCost: Nano | null;
  /** Set on a count's adjustment, which is kept even when it is zero. */
  counted: Milli | null;
  /** A reversed movement and its reversal sum to zero, and both are passed over. */
  state: 'live' | 'reversed' | 'before_opening';
  value: Nano;
}

export const inLedgerOrder = (a: LedgerEntry, b: LedgerEntry): number =>
  a.at - b.at || a.seq - b.seq || a.part - b.part;

export interface Opening {
  at: number;
  seq: number;
}

/** Values one entry against what was held before it. */
function settle(
  entry: LedgerEntry,
  before: Holding,
  opening: Opening | null,
): LedgerEntry {
  const {balance, avgCost} = before;
  if (entry.state === 'reversed') return entry;
  if (
    entry.kind === 'sale_writeoff' &&
    opening &&
    (entry.at - opening.at || entry.seq - opening.seq) < 0
  ) {
    return {...entry, state: 'before_opening', value: 0n, balance, avgCost};
  }
  const after = moveStock(before, entry.qty, entry.unitCost);
  let value = valueAt(entry.qty, entry.unitCost ?? avgCost);
  if (entry.kind === 'delivery') value = entry.value;
  else if (entry.reason === COST_CORRECTION) {
    value = valueAt(balance, after.avgCost - avgCost);
  }
  return {...entry, ...after, state: 'live', value};
}

/**
 * Works an item's ledger forward from `start` over `entries`, which are in ledger
 * order. It returns them valued afresh, with a correction after each count that
 * they no longer add up to. A count whose `qty` is NaN is new and gets its adjustment.
 */
export function replay(
  start: Holding,
  entries: readonly LedgerEntry[],
  opening: Opening | null,
): {entries: LedgerEntry[]; holding: Holding} {
  const settled: LedgerEntry[] = [];
  let holding = start;
  let counted: Milli | null = null;
  const append = (entry: LedgerEntry): void => {
    const next = settle(entry, holding, opening);
    settled.push(next);
    if (next.state === 'live') holding = next;
  };
  entries.forEach((entry, index) => {
    counted = entry.counted ?? counted;
    append(
      counted !== null && Number.isNaN(entry.qty)
        ? {...entry, qty: counted - holding.balance}
        : entry,
    );
    if (counted === null || entries[index + 1]?.seq === entry.seq) return;
    if (counted !== holding.balance) {
      append({
        ...entry,
        part: entry.part + 1,
        reason: LATE_ENTRY,
        counted: null,
        qty: counted - holding.balance,
      });
    }
    counted = null;
  });
  return {entries: settled, holding};
}

export const STOCK_FLOWS = ['received', 'used', 'wasted', 'variance'] as const;
export type StockFlow = (typeof STOCK_FLOWS)[number];

/** The column of the stock report that a movement belongs to; null is `other`. */
export function flowOf({
  kind,
  qty,
  reason,
}: Pick<LedgerEntry, 'kind' | 'qty'> & {
  reason?: string | null;
}): StockFlow | null {
  if (kind === 'delivery') return 'received';
  if (kind === 'sale_writeoff') return 'used';
  if (kind === 'inventory_adjust') return 'variance';
  // An imported balance may open below zero.
  return qty < 0 && reason !== OPENING ? 'wasted' : null;
}
