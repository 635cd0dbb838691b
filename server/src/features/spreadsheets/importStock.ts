import {randomUUID} from 'node:crypto';
import {
  COST_CORRECTION,
  effectsOf,
  LIMITS,
  nameMatcher,
  OPENING,
  toIso,
} from '@coffee/domain';
import type {BodyOf, ImportedItem, Move, ReplyOf} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import {bit} from '../../db/database';
import type {StockItemRow} from '../../db/tables';
import {checkPrice, findRows} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {postMoves} from '../../books/ledger/post';
import {newItemRow} from '../stock/items';

export async function itemNames({db, shop}: ShopScope): Promise<string[]> {
  const rows = await db
    .selectFrom('stockItems')
    .select('name')
    .where('shop', '=', shop.key)
    .execute();
  return rows.map(({name}) => name);
}

async function addItems(
  scope: WriteScope,
  importId: string,
  imported: readonly ImportedItem[],
): Promise<void> {
  const items = new Map<string, StockItemRow>();
  const moves: Move[] = [];
  for (const {balance = 0, avgCost = 0, archived, ...fields} of imported) {
    const id = randomUUID();
    items.set(id, {
      ...newItemRow(scope, {...fields, id}),
      archived: bit(archived ?? false),
    });
    if (balance === 0 && avgCost === 0) continue;
    const movement = {
      id: randomUUID(),
      itemId: id,
      qty: balance,
      unitCost: avgCost,
      reason: balance === 0 ? COST_CORRECTION : OPENING,
      note: 'Imported',
      at: toIso(scope.now),
    };
    moves.push(...effectsOf({movement}).moves);
  }
  await insertRows(scope.db, 'stockItems', [...items.values()]);
  // An item that arrives below its minimum has not just run low.
  const shop = {...scope.shop, lowStockAlerts: 0};
  await postMoves({...scope, shop}, {moves, items});
  const stocked = await findRows(scope, 'stockItems', items.keys());
  await insertRows(
    scope.db,
    'importedItems',
    [...stocked.values()].map(({id, balance, avgCost}) => ({
      shop: shop.key,
      importId,
      itemId: id,
      balance,
      avgCost,
    })),
  );
}

/** Adds the rows whose names are new to the shop, so a repeat adds nothing. */
export async function importStock(
  scope: WriteScope,
  {rows, fileName}: BodyOf<'confirmStockImport'>,
): Promise<ReplyOf<'confirmStockImport'>> {
  rows.forEach(({avgCost = 0}, i) =>
    checkPrice(scope, `rows.${i}.avgCost`, avgCost),
  );
  const exists = nameMatcher(await itemNames(scope));
  const fresh = rows.filter(({name}) => !exists(name));
  const counts = {created: fresh.length, existing: rows.length - fresh.length};
  if (fresh.length === 0) return counts;

  const importId = randomUUID();
  for (let i = 0; i < fresh.length; i += LIMITS.recordsAtOnce)
    await addItems(scope, importId, fresh.slice(i, i + LIMITS.recordsAtOnce));
  await insertRows(scope.db, 'stockImports', [
    {
      shop: scope.shop.key,
      id: importId,
      fileName: fileName ?? null,
      createdAt: scope.now,
      seq: scope.nextSeq(),
      itemCount: fresh.length,
      undoneAt: null,
    },
  ]);
  return {...counts, importId};
}
