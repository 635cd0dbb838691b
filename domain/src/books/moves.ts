import {groupBy} from '../lists';
import type {Milli, Nano} from '../numbers/fixed';

/** A place in the ledger: when it happened, then the order in which it was entered. */
export interface Position {
  at: number;
  seq: number;
  /** Tells apart the entries at one place: a move, its reversal, and what replaced it. */
  part?: number;
}

export const inLedgerOrder = (a: Position, b: Position): number =>
  a.at - b.at || a.seq - b.seq || (a.part ?? 0) - (b.part ?? 0);

export const isBefore = (a: Position, b: Position): boolean =>
  inLedgerOrder(a, b) < 0;

/** What happens to an item. Quantities are signed: what leaves is negative. */
export type Motion =
  | {type: 'receipt'; qty: Milli; unitCost: Nano; value: Nano}
  /** Goods that go back at what they are credited with, and what a batch makes at what went into it. */
  | {type: 'return' | 'batch'; qty: Milli; value: Nano}
  | {type: 'ingredient'; qty: Milli}
  /** The ledger keeps a run of sales as one entry, which reaches to `last`. `shares` are packed `Shares`. */
  | {type: 'sale'; qty: Milli; shares?: string; last?: Position}
  | {type: 'waste'; qty: Milli; reason: string}
  | {type: 'addition'; qty: Milli; unitCost: Nano | null; reason: string}
  | {type: 'cost'; unitCost: Nano}
  /** `qty` is the adjustment that was first booked. The ledger works it out where it is left out. */
  | {type: 'count'; counted: Milli; qty?: Milli}
  /** `counted` is what it is added to: nothing, unless database format 1 left earlier stock beneath it. */
  | {type: 'opening'; qty: Milli; unitCost: Nano | null; counted: Milli}
  /** The ledger adds these itself: one keeps a count true, and the other clears the way for opening stock. */
  | {type: 'correction' | 'clearing'; qty: Milli};

export type MoveType = Motion['type'];

/** One thing that a document does to one item. */
export type Move = Motion & {
  itemId: string;
  /** The id of the document. */
  refId: string;
  at: number;
  /** The date that it is booked on, if that is not the shop's date at `at`. */
  date?: string;
  note?: string | null;
};

export const MOVEMENT_KINDS = [
  'delivery',
  'sale_writeoff',
  'inventory_adjust',
  'manual',
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const OPENING = 'opening';
export const COST_CORRECTION = 'cost_correction';
export const LATE_ENTRY = 'late_entry';
export const WASTE_REASONS = [
  'unsold',
  'spilled',
  'expired',
  'damaged',
  'remade',
  'staff_use',
] as const;

export type ReportColumn =
  'received' | 'used' | 'wasted' | 'variance' | 'other';

interface MoveTraits {
  column: ReportColumn;
  /** What the API calls it. */
  kind: MovementKind;
  /** Left out where it has none, or where the owner gives it. */
  reason?: string;
  /** What the owner reads. */
  title: string;
  /** Set where the move is a whole document, with an id of its own. */
  standsAlone?: true;
}

export const MOVES: Readonly<Record<MoveType, MoveTraits>> = {
  receipt: {column: 'received', kind: 'delivery', title: 'Delivery'},
  return: {
    column: 'received',
    kind: 'delivery',
    reason: 'return',
    title: 'Return',
  },
  batch: {
    column: 'other',
    kind: 'manual',
    reason: 'batch',
    title: 'Batch made',
  },
  ingredient: {
    column: 'other',
    kind: 'manual',
    reason: 'batch',
    title: 'Used in a batch',
  },
  sale: {column: 'used', kind: 'sale_writeoff', title: 'Sale'},
  waste: {column: 'wasted', kind: 'manual', title: 'Waste', standsAlone: true},
  addition: {
    column: 'other',
    kind: 'manual',
    title: 'Added',
    standsAlone: true,
  },
  cost: {
    column: 'other',
    kind: 'manual',
    reason: COST_CORRECTION,
    title: 'Cost correction',
    standsAlone: true,
  },
  count: {
    column: 'variance',
    kind: 'inventory_adjust',
    title: 'Inventory adjustment',
  },
  correction: {
    column: 'variance',
    kind: 'inventory_adjust',
    reason: LATE_ENTRY,
    title: 'Inventory correction',
  },
  opening: {
    column: 'other',
    kind: 'manual',
    reason: OPENING,
    title: 'Opening stock',
    standsAlone: true,
  },
  clearing: {
    column: 'other',
    kind: 'manual',
    reason: 'before_opening',
    title: 'Settled by opening stock',
  },
};

export const MOVE_TYPES = Object.keys(MOVES) as MoveType[];

/** Once stock has been received, made or counted, the app no longer offers opening stock. */
export const isStocking = ({type}: Motion): boolean =>
  type === 'receipt' || type === 'batch' || type === 'count';

/** "Delivery", or "Waste: staff use". */
export function describeMove({
  type,
  reason,
}: {
  type: MoveType;
  reason?: string | null;
}): string {
  const {title, reason: fixed} = MOVES[type];
  return reason && !fixed ? `${title}: ${reason.replaceAll('_', ' ')}` : title;
}

/** The figures that were typed for a move, as opposed to those that the ledger works out. */
function typedFigures(move: Motion): unknown[] {
  switch (move.type) {
    case 'receipt':
      return [move.qty, move.unitCost, move.value];
    case 'return':
    case 'batch':
      return [move.qty, move.value];
    case 'waste':
      return [move.qty, move.reason];
    case 'addition':
      return [move.qty, move.unitCost, move.reason];
    case 'cost':
      return [move.unitCost];
    case 'count':
      return [move.counted];
    case 'opening':
      return [move.qty, move.unitCost, move.counted];
    case 'sale':
      return [move.qty, move.shares];
    case 'ingredient':
    case 'correction':
    case 'clearing':
      return [move.qty];
  }
}

const keyOf = ({type, at, itemId, refId}: Move): string =>
  `${type} ${at} ${itemId} ${refId}`;

export const isSameMove = (a: Move, b: Move): boolean =>
  keyOf(a) === keyOf(b) && `${typedFigures(a)}` === `${typedFigures(b)}`;

/** A move as it enters a ledger, which works a count's adjustment out for itself. */
export const unadjusted = <T extends Move>(move: T): T =>
  move.type === 'count' ? {...move, qty: undefined} : move;

/** A move that goes, one that comes, or one that takes another's place. */
export interface Swap<Old extends Move = Move, New extends Move = Move> {
  old?: Old;
  next?: New;
}

/** What has to change for some moves to become others. Those that stay the same are left out. */
export function differenceOf<Old extends Move, New extends Move>(
  before: readonly Old[],
  after: readonly New[],
): Swap<Old, New>[] {
  if (before.length === 0) return after.map(next => ({next}));
  const unmatched = groupBy(before, keyOf);
  const swaps = after.flatMap((next): Swap<Old, New>[] => {
    const old = unmatched.get(keyOf(next))?.shift();
    return old && isSameMove(old, next) ? [] : [{old, next}];
  });
  return [...[...unmatched.values()].flat().map(old => ({old})), ...swaps];
}
