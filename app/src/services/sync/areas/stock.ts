import {
  addQuantities,
  afterMovement,
  eachDay,
  localDate,
  OPENING,
  searchKey,
  toIso,
  type Movement,
  type StockItem,
} from '@coffee/domain';
import type {Area, Surroundings} from '../area';
import {fieldsOf, targetOf, withArgs, type Edit} from '../edit';
import {
  added,
  ascending,
  collection,
  inRange,
  newRecord,
  patched,
  type Change,
} from './collection';
import {isBefore, movesOf, valueOf, type Move} from './effects';

function moved(item: StockItem, move: Move): StockItem {
  const isCount = move.kind === 'inventory_adjust';
  const opens = isCount || move.kind === 'delivery' || move.reason === OPENING;
  const known = {...item, hasMovements: true, canOpen: item.canOpen && !opens};
  if (isBefore(move, item.lastCountedAt)) {
    // The goods were in the count. They can still give a cost to an item without one.
    const priced = item.avgCost === 0 && !move.isReversal;
    return afterMovement(known, 0, priced ? move.unitCost : undefined);
  }
  if (isCount)
    return {...afterMovement(known, move.qty), lastCountedAt: move.at};
  if (!move.isReversal) return afterMovement(known, move.qty, move.unitCost);
  // Takes the goods out of the average again. The server, which has the ledger, does it exactly.
  const unmixed =
    addQuantities(item.balance, move.qty) > 0 &&
    afterMovement(known, move.qty, move.unitCost);
  return unmixed && unmixed.avgCost > 0
    ? unmixed
    : afterMovement(known, move.qty);
}

function itemChanges(edit: Edit): Change<StockItem>[] {
  if (edit.route === 'createStockItem') {
    const item = {
      ...newRecord(edit),
      minLevel: 0,
      packs: [],
      balance: 0,
      avgCost: 0,
      value: 0,
      low: false,
      archived: false,
      hasMovements: false,
      canOpen: true,
      lastCountedAt: null,
      ...fieldsOf(edit),
    };
    return [added<StockItem>(afterMovement(item, 0))];
  }
  if (edit.route === 'updateStockItem') {
    const change = patched<StockItem>(edit);
    return [{...change, to: item => afterMovement(change.to(item) ?? item, 0)}];
  }
  return movesOf(edit).map(move => ({
    id: move.itemId,
    to: item => moved(item, move),
  }));
}

export const touchesStock = (edit: Edit): boolean =>
  itemChanges(edit).length > 0;

function movementChanges(
  edit: Edit,
  {shop}: Surroundings,
  held: readonly Movement[],
): Change<Movement>[] {
  const {id = ''} = targetOf(edit);
  const written = movesOf(edit).flatMap((move, index) => {
    const {itemId, kind, qty, at, isReversal = false} = move;
    if (kind === 'inventory_adjust' && qty === 0) return [];
    const item = edit.items[itemId];
    const own = edit.route === 'createMovement' ? edit.args : undefined;
    const isLatest = !edit.record && Date.parse(at) >= edit.at;
    return added<Movement>({
      id: own ? id : `${edit.key} ${index}`,
      shopId: edit.shopId,
      version: 1,
      itemId,
      kind,
      qty,
      refId: kind === 'manual' ? null : id,
      reason: move.reason ?? null,
      note: own?.note ?? null,
      at,
      date: localDate(Date.parse(at), shop.timeZone),
      unitCost: move.unitCost ?? item?.avgCost ?? 0,
      value: valueOf(move, edit),
      balanceAfter: isLatest && item ? addQuantities(item.balance, qty) : null,
      reversed: false,
      isReversal,
    });
  });
  if (!movesOf(edit).some(move => move.isReversal)) return written;
  const undone = held
    .filter(one => (one.refId ?? one.id) === id && !one.isReversal)
    .map(one => ({
      id: one.id,
      to: (): Movement => ({...one, reversed: true, balanceAfter: null}),
    }));
  return [...undone, ...written];
}

const figures: Area = {
  overlays: {
    getDashboard(dashboard, edit, {items}) {
      if (!touchesStock(edit) || items().size === 0) return dashboard;
      const low = [...items().values()].filter(one => one.low && !one.archived);
      return {...dashboard, lowStockCount: low.length};
    },
    getBalanceHistory: (history, edit, {args, shop}) =>
      movesOf(edit)
        .filter(move => move.itemId === args.id)
        .reduce(({days}, move) => {
          const dayOf = (at: string): string =>
            localDate(Date.parse(at), shop.timeZone);
          const countedAt = edit.items[move.itemId]?.lastCountedAt ?? '';
          const until = isBefore(move, countedAt) && dayOf(countedAt);
          return {
            days: days.map(({date, balance}) =>
              date < dayOf(move.at) || (until && date >= until)
                ? {date, balance}
                : {date, balance: addQuantities(balance, move.qty)},
            ),
          };
        }, history),
  },
  blanks: {
    getBalanceHistory: period => ({
      days: eachDay(period).map(date => ({date, balance: 0})),
    }),
  },
  rules: {
    createMovement: {
      prepare: edit => withArgs(edit, {at: edit.args.at ?? toIso(edit.at)}),
    },
  },
};

export const stockAreas: Area[] = [
  figures,
  collection({
    list: 'listStockItems',
    get: 'getStockItem',
    changes: itemChanges,
    matches: ({archived, low}, args) =>
      archived === (args.archived ?? archived) && low === (args.low ?? low),
    order: (a, b) => ascending(searchKey(a.name), searchKey(b.name)),
  }),
  collection({
    list: 'listMovements',
    get: 'getMovement',
    changes: movementChanges,
    matches: ({itemId, kind, date}, args) =>
      itemId === (args.itemId ?? itemId) &&
      kind === (args.kind ?? kind) &&
      inRange(date, args),
    order: (a, b) => Date.parse(b.at) - Date.parse(a.at),
  }),
];
