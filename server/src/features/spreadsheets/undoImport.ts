import {LIMITS, toIso} from '@coffee/domain';
import type {CountLine, Page, ReplyOf, StockImport} from '@coffee/domain';
import {eraseItems, itemsMovedSince} from '../../books/ledger/erase';
import {itemsInRecipes} from '../../books/recipes/itemsUsed';
import {mapPage, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {StockImportRow} from '../../db/tables';
import {found, Refusal} from '../../errors';
import {findRow, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {findDraft} from '../counts/counts';
import {draftLinesOf} from '../counts/draft';

const MOST_NAMED = 5;

const toStockImport = (row: StockImportRow): StockImport => ({
  id: row.id,
  fileName: row.fileName,
  createdAt: toIso(row.createdAt),
  itemCount: row.itemCount,
});

export async function listStockImports(
  {db, shop}: ShopScope,
  paging: PageQuery,
): Promise<Page<StockImport>> {
  const standing = db
    .selectFrom('stockImports')
    .selectAll()
    .where('shop', '=', shop.key)
    .where('undoneAt', 'is', null);
  return mapPage(
    await pageRows(standing, paging, {by: {seq: 'int'}, direction: 'desc'}),
    toStockImport,
  );
}

interface AddedItem {
  id: string;
  name: string;
  /** What has been done with it since, which keeps it from being removed. */
  use: string | undefined;
}

/** Those of an import's items that the shop still has. */
async function itemsOf(
  scope: ShopScope,
  done: StockImportRow,
): Promise<AddedItem[]> {
  const items = await scope.db
    .selectFrom('importedItems as was')
    .innerJoin('stockItems as item', join =>
      join
        .onRef('item.shop', '=', 'was.shop')
        .onRef('item.id', '=', 'was.itemId'),
    )
    .select([
      'item.id',
      'item.name',
      'item.version',
      'item.balance',
      'item.avgCost',
      'item.lastCountedAt',
    ])
    .select(['was.balance as firstBalance', 'was.avgCost as firstCost'])
    .where('was.shop', '=', scope.shop.key)
    .where('was.importId', '=', done.id)
    .orderBy('item.sortKey')
    .execute();
  const moved = await itemsMovedSince(
    scope,
    items.map(({id}) => id),
    done.seq,
  );
  const inRecipes = await itemsInRecipes(scope);
  const draft = await findDraft(scope);
  const inDraft = new Set(
    draft && draftLinesOf(draft).map(line => line.itemId),
  );

  function useOf(item: (typeof items)[number]): string | undefined {
    if (item.lastCountedAt !== null) return 'has been counted';
    if (moved.has(item.id))
      return 'has had a sale, a delivery or another movement';
    if (item.balance !== item.firstBalance || item.avgCost !== item.firstCost)
      return 'has had its opening stock changed';
    if (item.version > 1) return 'has been edited';
    if (inRecipes.has(item.id)) return 'is used by a recipe or an option';
    return inDraft.has(item.id) ? 'is in the count under way' : undefined;
  }
  return items.map(item => ({id: item.id, name: item.name, use: useOf(item)}));
}

/** A finished count also lists the items that it did not count. */
async function dropFromCounts(
  scope: ShopScope,
  ids: string[],
  since: number,
): Promise<void> {
  const gone = new Set(ids);
  const counts = await scope.db
    .selectFrom('counts')
    .select('id')
    .where('shop', '=', scope.shop.key)
    .where('finishedAt', '>=', since)
    .execute();
  for (const {id} of counts) {
    const count = found(await findRow(scope, 'counts', id), 'count');
    const all = JSON.parse(count.lines) as CountLine[];
    const lines = all.filter(({itemId}) => !gone.has(itemId));
    if (lines.length === all.length) continue;
    await updateRow(scope, 'counts', id, {
      lines: JSON.stringify(lines),
      itemCount: lines.length,
    });
  }
}

async function removeItems(scope: ShopScope, ids: string[]): Promise<void> {
  await eraseItems(scope, ids);
  for (let i = 0; i < ids.length; i += LIMITS.page) {
    await scope.db
      .deleteFrom('stockItems')
      .where('shop', '=', scope.shop.key)
      .where('id', 'in', ids.slice(i, i + LIMITS.page))
      .execute();
  }
}

function describeUses(used: AddedItem[]): string {
  const named = used
    .slice(0, MOST_NAMED)
    .map(({name, use}) => `“${name}” ${use}.`);
  if (used.length > MOST_NAMED)
    named.push(`In all, ${used.length} of its items are in use.`);
  return named.join(' ');
}

/** Removes an import's items as if they had never been added. A repeat removes nothing more. */
export async function undoStockImport(
  scope: ShopScope,
  id: string,
  keepUsed = false,
): Promise<ReplyOf<'undoStockImport'>> {
  const done = found(await findRow(scope, 'stockImports', id), 'import');
  const items = await itemsOf(scope, done);
  const kept = done.undoneAt === null ? items.filter(({use}) => use) : items;
  if (done.undoneAt === null) {
    const unused = items.flatMap(item => (item.use ? [] : item.id));
    if (kept.length > 0 && !keepUsed) {
      throw new Refusal('has_history', describeUses(kept), {
        current: {...toStockImport(done), unusedCount: unused.length},
      });
    }
    await dropFromCounts(scope, unused, done.createdAt);
    await removeItems(scope, unused);
    await updateRow(scope, 'stockImports', id, {undoneAt: scope.now});
  }
  return {removed: done.itemCount - kept.length, kept: kept.length};
}
