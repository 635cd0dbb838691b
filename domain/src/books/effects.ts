import {toMilli, toNano} from '../numbers/fixed';
import type {CountLine} from '../records/counts';
import type {Delivery} from '../records/deliveries';
import type {Return} from '../records/returns';
import type {Transaction} from '../records/transactions';
import {batchMoves} from '../stock/batches';
import type {BatchDocument} from '../stock/batches';
import {DELIVERY_EXPENSE_CATEGORY} from '../stock/deliveries';
import {wasteMoves} from '../stock/waste';
import type {WasteDocument} from '../stock/waste';
import {COST_CORRECTION, OPENING} from './moves';
import type {Motion, Move} from './moves';

/** Money that a document books. */
export type MoneyEffect = Pick<
  Transaction,
  | 'id'
  | 'type'
  | 'amount'
  | 'tax'
  | 'shiftId'
  | 'date'
  | 'category'
  | 'note'
  | 'photoUrl'
  | 'deliveryId'
>;

export interface ManualMovement {
  id: string;
  itemId: string;
  at: string;
  qty: number;
  reason: string | null;
  unitCost?: number | null;
  note?: string | null;
}

type DeliveryDocument = Pick<
  Delivery,
  | 'id'
  | 'supplier'
  | 'receivedAt'
  | 'lines'
  | 'photoUrl'
  | 'expense'
  | 'tax'
  | 'shiftId'
>;
type ExpenseDocument = Pick<MoneyEffect, 'id' | 'amount' | 'date'> &
  Partial<MoneyEffect>;

/** A finished count. A draft does nothing to the books. */
interface CountDocument {
  id: string;
  lines: readonly (Pick<CountLine, 'itemId' | 'counted' | 'countedAt'> &
    Partial<CountLine>)[];
}

/** Something that the owner enters, and that moves stock or money. */
export type Document =
  | {delivery: DeliveryDocument}
  | {return: Return}
  | {batch: BatchDocument}
  | {waste: WasteDocument}
  | {movement: ManualMovement}
  | {count: CountDocument}
  | {expense: ExpenseDocument};

/** A document as it stood and as it is to stand. A new one has no `before`, and a deleted one no `after`. */
export interface DocumentChange {
  before?: Document;
  after?: Document;
}

export interface Effects {
  moves: Move[];
  money: MoneyEffect[];
}

/** The API tells manual movements apart by reason and sign. This is the only place that reads those. */
export function motionOf({
  qty: typed,
  reason: given,
  unitCost: cost,
}: Pick<ManualMovement, 'qty' | 'reason' | 'unitCost'>): Motion {
  const qty = toMilli(typed);
  const reason = given ?? '';
  const unitCost = typeof cost === 'number' ? toNano(cost) : null;
  if (reason === OPENING) return {type: 'opening', qty, unitCost, counted: 0};
  if (reason === COST_CORRECTION)
    return {type: 'cost', unitCost: unitCost ?? 0n};
  return qty < 0
    ? {type: 'waste', qty, reason}
    : {type: 'addition', qty, unitCost, reason};
}

const manualMove = (movement: ManualMovement): Move => ({
  ...motionOf(movement),
  itemId: movement.itemId,
  refId: movement.id,
  at: Date.parse(movement.at),
  note: movement.note || null,
});

const countMoves = ({id, lines}: CountDocument): Move[] =>
  lines.flatMap(({itemId, counted, countedAt, difference}): Move[] =>
    counted === null || countedAt === null
      ? []
      : [
          {
            type: 'count',
            itemId,
            refId: id,
            at: Date.parse(countedAt),
            counted: toMilli(counted),
            qty:
              typeof difference === 'number' ? toMilli(difference) : undefined,
          },
        ],
  );

const expenseEffect = (expense: ExpenseDocument): MoneyEffect => ({
  id: expense.id,
  type: 'expense',
  amount: expense.amount,
  tax: expense.tax || null,
  shiftId: expense.shiftId ?? null,
  date: expense.date,
  category: expense.category || null,
  note: expense.note || null,
  photoUrl: expense.photoUrl ?? null,
  deliveryId: expense.deliveryId ?? null,
});

function deliveryEffects(delivery: DeliveryDocument): Effects {
  const {id, expense, supplier, photoUrl, tax, shiftId} = delivery;
  const at = Date.parse(delivery.receivedAt);
  return {
    moves: delivery.lines.map(line => ({
      type: 'receipt',
      itemId: line.itemId,
      refId: id,
      at,
      qty: toMilli(line.qty),
      unitCost: toNano(line.unitCost),
      value: toNano(line.total),
    })),
    money: expense
      ? [
          expenseEffect({
            ...expense,
            tax,
            shiftId,
            category: DELIVERY_EXPENSE_CATEGORY,
            note: supplier,
            photoUrl,
            deliveryId: id,
          }),
        ]
      : [],
  };
}

function returnEffects(credit: Return): Effects {
  const {id, deliveryId, date, tax, total: amount, supplier: note} = credit;
  const category = DELIVERY_EXPENSE_CATEGORY;
  const money = expenseEffect({
    id,
    amount,
    tax,
    date,
    category,
    note,
    deliveryId,
  });
  return {
    moves: credit.lines.map(line => ({
      type: 'return',
      itemId: line.itemId,
      refId: id,
      at: Date.parse(credit.at),
      qty: toMilli(-line.qty),
      value: -toNano(line.total),
    })),
    money: amount > 0 ? [{...money, type: 'supplier_credit'}] : [],
  };
}

/** What a document does to stock and money. The server posts this, and the app lays it over its cache. */
export function effectsOf(document: Document | undefined): Effects {
  if (!document) return {moves: [], money: []};
  if ('delivery' in document) return deliveryEffects(document.delivery);
  if ('return' in document) return returnEffects(document.return);
  if ('batch' in document)
    return {moves: batchMoves(document.batch), money: []};
  if ('waste' in document)
    return {moves: wasteMoves(document.waste), money: []};
  if ('count' in document)
    return {moves: countMoves(document.count), money: []};
  if ('movement' in document)
    return {moves: [manualMove(document.movement)], money: []};
  return {moves: [], money: [expenseEffect(document.expense)]};
}

/** A transaction after its document has changed. Words or a photo that the owner put on the transaction itself stay. */
export function rebooked<T extends MoneyEffect>(
  standing: T,
  old: MoneyEffect | undefined,
  next: MoneyEffect,
): T {
  const own = (['category', 'note', 'photoUrl'] as const)
    .filter(name => old && standing[name] !== old[name])
    .map(name => [name, standing[name]]);
  return {...standing, ...next, ...Object.fromEntries(own)};
}
