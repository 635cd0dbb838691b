import {
  countedLine,
  DELIVERY_EDIT_WINDOW,
  priceLine,
  deliveryTotal,
  toIso,
  worthOf,
  toMilli,
  toNano,
  uncountedLine,
  valueAt,
  type CountLine,
  type Delivery,
  type MovementKind,
} from '@coffee/domain';
import {fieldsOf, type Edit} from '../edit';
import {newRecord} from './collection';

/** A delivery as an edit leaves it. */
export function deliveryAfter(
  edit: Edit<'createDelivery' | 'updateDelivery'>,
): Delivery {
  const merged = {
    ...newRecord(edit),
    otherCharges: 0,
    photoUrl: null,
    receivedAt: toIso(edit.at),
    createdAt: toIso(edit.at),
    editableUntil: toIso(edit.at + DELIVERY_EDIT_WINDOW),
    editable: true,
    ...edit.record,
    ...fieldsOf(edit),
  } as Delivery;
  const lines = merged.lines.map(priceLine);
  const total = deliveryTotal(lines, merged.otherCharges);
  const {id, date} = merged;
  const expense = total > 0 ? {id, amount: total, date} : null;
  return {...merged, lines, total, expense, expenseChanged: false};
}

/** The delivery that an edit takes off the books, and the one it puts on. */
export function deliveriesOf(edit: Edit): {
  before?: Delivery;
  after?: Delivery;
} {
  if (edit.route === 'deleteDelivery') return {before: edit.record};
  if (edit.route !== 'createDelivery' && edit.route !== 'updateDelivery') {
    return {};
  }
  return {before: edit.record, after: deliveryAfter(edit)};
}

export function countLine(
  line: Pick<CountLine, 'itemId' | 'expected' | 'counted' | 'countedAt'>,
  avgCost = 0,
): CountLine {
  const {itemId, expected, counted, countedAt} = line;
  if (counted === null || !countedAt) return uncountedLine(itemId, expected);
  const typed = {counted: toMilli(counted), at: Date.parse(countedAt)};
  const difference = typed.counted - toMilli(expected);
  const value = valueAt(difference, toNano(avgCost));
  return countedLine(itemId, typed, difference, value);
}

export type CountEdit = Edit<'startCount' | 'updateCount' | 'finishCount'>;

/** A count's lines with those of an edit merged in, each against the balance seen when it was typed. */
export function linesAfter(
  lines: readonly CountLine[],
  edit: CountEdit,
): CountLine[] {
  const merged = new Map(lines.map(line => [line.itemId, line]));
  for (const {itemId, counted, countedAt = null} of edit.args.lines ?? []) {
    const old = merged.get(itemId);
    const item = edit.items[itemId];
    const sameMoment = countedAt !== null && old?.countedAt === countedAt;
    const expected = (sameMoment ? undefined : item?.balance) ?? old?.expected;
    merged.set(
      itemId,
      countLine(
        {itemId, counted, countedAt, expected: expected ?? 0},
        item?.avgCost,
      ),
    );
  }
  return [...merged.values()];
}

/** One movement that an edit will write. */
export interface Move {
  itemId: string;
  kind: MovementKind;
  qty: number;
  at: string;
  /** Set where it brings its own cost. */
  unitCost?: number;
  /** As an amount, where an invoice gives it. */
  total?: number;
  reason?: string | null;
  isReversal?: boolean;
}

const received = (delivery: Delivery | undefined, sign: 1 | -1): Move[] =>
  delivery?.lines.map(({itemId, qty, unitCost, total}) => ({
    itemId,
    kind: 'delivery',
    qty: sign * qty,
    at: delivery.receivedAt,
    unitCost,
    total: sign * total,
    isReversal: sign < 0,
  })) ?? [];

function workOutMoves(edit: Edit): Move[] {
  if (edit.route === 'createMovement') {
    const {itemId, qty, reason, unitCost, at = toIso(edit.at)} = edit.args;
    return [{itemId, kind: 'manual', qty, at, unitCost, reason}];
  }
  if (edit.route === 'undoMovement') {
    const {itemId, qty, at, reason} = edit.record;
    const unitCost = qty > 0 ? edit.record.unitCost : undefined;
    const kind = 'manual';
    return [{itemId, kind, qty: -qty, at, unitCost, reason, isReversal: true}];
  }
  if (edit.route === 'finishCount') {
    return linesAfter(edit.record.lines, edit).flatMap(
      ({itemId, difference: qty, countedAt: at}) =>
        qty === null || at === null
          ? []
          : {itemId, kind: 'inventory_adjust', qty, at},
    );
  }
  const {before, after} = deliveriesOf(edit);
  return [...received(before, -1), ...received(after, 1)];
}

const known = new WeakMap<Edit, Move[]>();

export function movesOf(edit: Edit): Move[] {
  const moves = known.get(edit) ?? workOutMoves(edit);
  known.set(edit, moves);
  return moves;
}

/** A count settles everything before it: such a movement leaves the balance as counted. */
export const isBefore = (move: Move, countedAt?: string | null): boolean =>
  !!countedAt && Date.parse(move.at) < Date.parse(countedAt);

export const valueOf = (move: Move, edit: Edit): number =>
  move.total ??
  worthOf(move.qty, move.unitCost ?? edit.items[move.itemId]?.avgCost ?? 0);
