import {
  bareLines,
  fromMilli,
  LIMITS,
  madeFrom,
  searchKey,
  stockFigures,
  toIsoOrNull,
  toMilli,
} from '@coffee/domain';
import type {
  BatchRecipe,
  BodyOf,
  Measure,
  Page,
  QueryOf,
  StockItem,
  StockItemInput,
} from '@coffee/domain';
import {bit} from '../../db/database';
import {mapPage, pageRows} from '../../db/paging';
import type {StockItemRow} from '../../db/tables';
import {checkVersion, found, invalid} from '../../errors';
import {findRow, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {itemsInRecipes, itemsMade} from '../../books/recipes/itemsUsed';
import {openingOf} from '../../books/ledger/items';
import {heldIn} from '../../books/ledger/rows';

export function toStockItem({shop}: ShopScope, row: StockItemRow): StockItem {
  const {balance, avgCost, value, low} = stockFigures(
    heldIn(row),
    row.minLevel,
  );
  const opening = openingOf(row);
  return {
    id: row.id,
    shopId: shop.id,
    version: row.version,
    name: row.name,
    unit: row.unit,
    minLevel: fromMilli(row.minLevel),
    minMeasure: row.minMeasure,
    packs: JSON.parse(row.packs) as Measure[],
    shelfLifeDays: row.shelfLifeDays,
    batchRecipe: JSON.parse(row.batchRecipe ?? 'null') as BatchRecipe | null,
    balance,
    avgCost,
    value,
    low,
    archived: row.archived === 1,
    hasMovements: row.lastMovedAt !== null,
    canOpen: (opening?.undone ?? true) && row.stockings === 0,
    lastMovedAt: toIsoOrNull(row.lastMovedAt),
    lastCountedAt: toIsoOrNull(row.lastCountedAt),
    opening: opening && {
      id: opening.id,
      at: opening.at,
      qty: opening.qty,
      unitCost: opening.unitCost,
      undone: opening.undone,
    },
  };
}

export const getStockItem = async (
  scope: ShopScope,
  id: string,
): Promise<StockItem> =>
  toStockItem(
    scope,
    found(await findRow(scope, 'stockItems', id), 'stock item'),
  );

export async function listStockItems(
  scope: ShopScope,
  {archived, low, ...paging}: QueryOf<'listStockItems'>,
): Promise<Page<StockItem>> {
  let query = scope.db
    .selectFrom('stockItems')
    .selectAll()
    .where('shop', '=', scope.shop.key);
  if (low !== undefined)
    query = query.whereRef('balance', low ? '<' : '>=', 'minLevel');
  if (low || archived !== undefined)
    query = query.where('archived', '=', bit(archived ?? false));
  const page = await pageRows(query, paging, {
    by: {sortKey: 'text', id: 'text'},
    direction: 'asc',
    defaultLimit: LIMITS.page,
  });
  return mapPage(page, row => toStockItem(scope, row));
}

export const newItemRow = (
  {shop}: ShopScope,
  input: StockItemInput,
): StockItemRow => ({
  shop: shop.key,
  id: input.id,
  name: input.name,
  sortKey: searchKey(input.name),
  unit: input.unit,
  minLevel: toMilli(input.minLevel ?? 0),
  minMeasure: input.minMeasure ?? null,
  packs: JSON.stringify(input.packs ?? []),
  shelfLifeDays: input.shelfLifeDays ?? null,
  batchRecipe: input.batchRecipe
    ? JSON.stringify({
        qty: input.batchRecipe.qty,
        lines: bareLines(input.batchRecipe.lines),
      })
    : null,
  archived: 0,
  version: 1,
  balance: 0,
  avgCost: '0',
  lastMovedAt: null,
  lastCountedAt: null,
  opening: null,
  stockings: 0,
});

export async function createStockItem(
  scope: ShopScope,
  input: StockItemInput,
): Promise<StockItem> {
  await scope.db
    .insertInto('stockItems')
    .values(newItemRow(scope, input))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return getStockItem(scope, input.id);
}

async function refuseLoop(
  scope: ShopScope,
  {id, name}: StockItem,
  {lines}: BatchRecipe,
): Promise<void> {
  const made = await itemsMade(scope);
  const barred = madeFrom(id, made);
  const index = lines.findIndex(({itemId}) => barred.has(itemId));
  if (index < 0) return;
  const other = made.find(
    one => one.id === lines[index]?.itemId && one.id !== id,
  );
  throw invalid(
    `batchRecipe.lines.${index}.itemId`,
    other
      ? `${other.name} is made from ${name}, so it cannot go into it`
      : `${name} cannot be made from itself`,
  );
}

export async function updateStockItem(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updateStockItem'>,
): Promise<StockItem> {
  const current = await getStockItem(scope, id);
  checkVersion(current, patch.version);
  const next = {...current, ...patch};
  if (patch.batchRecipe) await refuseLoop(scope, next, patch.batchRecipe);
  if (next.unit !== current.unit) {
    if (current.hasMovements)
      throw invalid('unit', 'The unit is fixed while the item has movements');
    if ((await itemsInRecipes(scope)).has(id))
      throw invalid(
        'unit',
        'The unit is fixed while a recipe or option uses the item',
      );
  }
  const {
    name,
    sortKey,
    unit,
    minLevel,
    minMeasure,
    packs,
    shelfLifeDays,
    batchRecipe,
  } = newItemRow(scope, next);
  const row = await updateRow(scope, 'stockItems', id, {
    name,
    sortKey,
    unit,
    minLevel,
    minMeasure,
    packs,
    shelfLifeDays,
    batchRecipe,
    archived: bit(next.archived),
    version: current.version + 1,
  });
  return toStockItem(scope, row);
}
