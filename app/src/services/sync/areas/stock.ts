import {
  holdingOf,
  isStocking,
  searchKey,
  stockFigures,
  toIso,
  toMilli,
} from '@coffee/domain';
import type {Shop, StockItem} from '@coffee/domain';
import type {ArgsOf} from '../../api/routes';
import {sameValue} from '../../../utils/sameValue';
import type {Area} from '../area';
import {fieldsOf, withArgs, type Edit} from '../edit';
import {batchArea} from './batches';
import {
  added,
  ascending,
  collection,
  newRecord,
  patched,
  versioned,
  type Change,
} from './collection';
import {ledgersAfter, touchesStock} from './ledger';

const NEW_ITEM = {
  minLevel: 0,
  minMeasure: null,
  packs: [],
  shelfLifeDays: null,
  batchRecipe: null,
  balance: 0,
  avgCost: 0,
  value: 0,
  low: false,
  archived: false,
  hasMovements: false,
  canOpen: true,
  lastMovedAt: null,
  lastCountedAt: null,
  opening: null,
};

const holding = (item: StockItem, held = holdingOf(item)): StockItem => ({
  ...item,
  ...stockFigures(held, toMilli(item.minLevel)),
});

function changes(edit: Edit): Change<StockItem>[] {
  switch (edit.route) {
    case 'createStockItem':
      return [
        added(holding({...newRecord(edit), ...NEW_ITEM, ...fieldsOf(edit)})),
      ];
    case 'updateStockItem': {
      const change = patched<StockItem>(edit);
      return [{...change, to: item => holding(change.to(item) ?? item)}];
    }
    case 'correctOpening':
      return [{id: edit.args.id, to: item => versioned(item, edit)}];
    default:
      return [];
  }
}

const matches = (
  {archived, low}: StockItem,
  args: ArgsOf<'listStockItems'>,
): boolean =>
  archived === (args.archived ?? archived) && low === (args.low ?? low);

/** Items with the moves of some edits. It gives the same list where none of them moves. */
function moved(
  items: StockItem[],
  edits: readonly Edit[],
  shop: Shop,
): StockItem[] {
  const ledgers = ledgersAfter(
    edits,
    shop,
    new Map(items.map(item => [item.id, item])),
  );
  if (ledgers.size === 0) return items;
  return items.map(item => {
    const ledger = ledgers.get(item.id);
    if (!ledger) return item;
    const {marks, late, recent} = ledger;
    const stocked = [...late, ...recent].some(isStocking);
    return {
      ...holding(item, ledger.held),
      ...marks,
      hasMovements: true,
      canOpen: item.canOpen && !stocked && (marks.opening?.undone ?? true),
      ...(ledger.estimated && {estimated: true}),
      ...(ledger.waiting.size > 0 && {waiting: true}),
    };
  });
}

/** It happened when it was saved, not when it is sent. */
const timed = <E extends Edit & {args: {at?: string}}>(edit: E): E =>
  withArgs(edit, {at: edit.args.at ?? toIso(edit.at)});

const balances: Area = {
  projections: {
    listStockItems(page, edits, {args, shop}) {
      const items = moved(page.items, edits, shop);
      if (items === page.items) return page;
      return {...page, items: items.filter(item => matches(item, args))};
    },
    getStockItem: (item, edits, {shop}) =>
      moved([item], edits, shop)[0] ?? item,
    getDashboard(dashboard, edits, {items}) {
      if (!edits.some(touchesStock) || items().size === 0) return dashboard;
      const low = [...items().values()].filter(one => one.low && !one.archived);
      return {
        ...dashboard,
        lowStockCount: low.length,
        negativeStockCount: low.filter(one => one.balance < 0).length,
      };
    },
  },
  rules: {
    createMovement: {prepare: timed},
    createWaste: {prepare: timed},
    createBatch: {prepare: timed},
    correctOpening: {
      prepare: edit => withArgs(edit, {movementId: edit.key}),
      mergesWith: ({record}, current) =>
        record.unit === current.unit &&
        sameValue(record.opening, current.opening),
    },
  },
};

export const stockAreas: Area[] = [
  balances,
  batchArea,
  collection({
    list: 'listStockItems',
    get: 'getStockItem',
    changes,
    matches,
    order: (a, b) => ascending(searchKey(a.name), searchKey(b.name)),
  }),
];
