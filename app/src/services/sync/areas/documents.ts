import {
  DELIVERY_DEFAULTS,
  DELIVERY_EDIT_WINDOW,
  differenceOf,
  effectsOf,
  expenseFor,
  invoiceTotal,
  OPENING,
  priceLine,
  returnContents,
  toIso,
} from '@coffee/domain';
import type {
  Delivery,
  DocumentChange,
  MoneyEffect,
  Return,
  Swap,
} from '@coffee/domain';
import {fieldsOf, type Edit} from '../edit';
import {batchOf} from './batches';
import {newRecord} from './collection';
import {linesAfter} from './countLines';

/** The delivery that an edit takes off the books, and the one it puts on. */
export function deliveriesOf(edit: Edit): {
  before?: Delivery;
  after?: Delivery;
} {
  if (edit.route === 'deleteDelivery') return {before: edit.record};
  if (edit.route !== 'createDelivery' && edit.route !== 'updateDelivery')
    return {};
  const merged = {
    ...newRecord(edit),
    ...DELIVERY_DEFAULTS,
    receivedAt: toIso(edit.at),
    createdAt: toIso(edit.at),
    editableUntil: toIso(edit.at + DELIVERY_EDIT_WINDOW),
    editable: true,
    ...edit.record,
    ...fieldsOf(edit),
  } as Delivery;
  const lines = merged.lines.map(priceLine);
  const total = invoiceTotal({...merged, lines});
  const expense = expenseFor({...merged, total});
  return {
    before: edit.record,
    after: {...merged, lines, total, expense, expenseChanged: false},
  };
}

/** The return that an edit takes off the books, or the one it puts on. */
export function returnsOf(edit: Edit): {before?: Return; after?: Return} {
  if (edit.route === 'undoReturn') return {before: edit.record};
  if (edit.route !== 'createReturn') return {};
  const {at, supplier = ''} = edit.args;
  return {
    after: {
      ...newRecord(edit),
      ...returnContents(edit.args, at ? Date.parse(at) : edit.at),
      supplier,
      createdAt: toIso(edit.at),
    },
  };
}

/** The document that an edit changes. A new kind of document needs a case here, and no more, to show in the books. */
function documentOf(edit: Edit): DocumentChange {
  switch (edit.route) {
    case 'createExpense':
      return {after: {expense: edit.args}};
    case 'updateExpense':
      return {
        before: {expense: edit.record},
        after: {expense: {...edit.record, ...fieldsOf(edit)}},
      };
    case 'deleteExpense':
      return {before: {expense: edit.record}};
    case 'createMovement':
      return {after: {movement: {at: toIso(edit.at), ...edit.args}}};
    case 'undoMovement':
      return {before: {movement: edit.record}};
    case 'createWaste':
      return {after: {waste: {at: toIso(edit.at), ...edit.args}}};
    case 'undoWaste':
      return {before: {waste: edit.record}};
    case 'createBatch':
      return {after: {batch: batchOf(edit)}};
    case 'undoBatch':
      return {before: {batch: edit.record}};
    case 'correctOpening': {
      const {id: itemId, opening} = edit.record;
      if (!opening) return {};
      const old = {...opening, itemId, reason: OPENING};
      const {
        movementId: id = edit.key,
        qty,
        unitCost = old.unitCost,
      } = edit.args;
      return {
        before: old.undone ? undefined : {movement: old},
        after: {movement: {...old, id, qty, unitCost}},
      };
    }
    case 'finishCount':
    case 'correctCount': {
      const count = edit.record;
      return {
        before: edit.route === 'correctCount' ? {count} : undefined,
        after: {count: {...count, lines: linesAfter(count.lines, edit)}},
      };
    }
    case 'createReturn':
    case 'undoReturn': {
      const {before, after} = returnsOf(edit);
      return {
        before: before && {return: before},
        after: after && {return: after},
      };
    }
    default: {
      const {before, after} = deliveriesOf(edit);
      return {
        before: before && {delivery: before},
        after: after && {delivery: after},
      };
    }
  }
}

interface Difference {
  moves: Swap[];
  money: {before: MoneyEffect[]; after: MoneyEffect[]};
}

const known = new WeakMap<Edit, Difference>();

/** What the server will post for an edit. */
export function differenceMadeBy(edit: Edit): Difference {
  let difference = known.get(edit);
  if (!difference) {
    const {before, after} = documentOf(edit);
    const [old, next] = [effectsOf(before), effectsOf(after)];
    difference = {
      moves: differenceOf(old.moves, next.moves),
      money: {before: old.money, after: next.money},
    };
    known.set(edit, difference);
  }
  return difference;
}
