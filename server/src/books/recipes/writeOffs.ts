import {addIngredient, LIMITS, toMilli} from '@coffee/domain';
import type {Booked, Ingredients, OrderLine, Recipes} from '@coffee/domain';
import {invalid} from '../../errors';
import {findRows} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {standingMoves} from '../ledger/entries';
import {postMoves} from '../ledger/post';
import {loadRecipes} from './history';
import {UnrecipedTotals} from './unreciped';

export interface Sale extends Booked {
  orderId: string;
  at: number;
  lines: readonly OrderLine[];
  /** Its lines so far, where it has been written off already. */
  before?: readonly OrderLine[];
}

/** Refuses lines that would take more of an item than one move can. */
export function checkUse(recipes: Recipes, lines: readonly OrderLine[]): void {
  checkQuantities(recipes.usedBy(lines));
}

function checkQuantities(used: Ingredients): void {
  for (const qty of used.values()) {
    if (qty > toMilli(LIMITS.quantity))
      throw invalid('lines', 'The order uses too much of one item');
  }
}

/** Posts what sales use, in place of what they took before. An archived item gives no more than it already has. */
export async function postUse(
  scope: WriteScope,
  sales: readonly Sale[],
  usedBy: (sale: Sale, taken?: Ingredients) => Ingredients,
): Promise<void> {
  const replacing = sales.flatMap(({orderId, at, before}) =>
    before ? {refId: orderId, at} : [],
  );
  const standing = await standingMoves(scope, replacing);
  const taken = new Map<string, Ingredients>();
  for (const move of standing) {
    if (move.type !== 'sale') continue;
    const byOrder = taken.get(move.refId) ?? new Map();
    addIngredient(byOrder, move.itemId, -move.qty);
    taken.set(move.refId, byOrder);
  }
  const due = [];
  for (const sale of sales) {
    const {orderId: refId, at, date} = sale;
    const used = usedBy(sale, taken.get(refId));
    checkQuantities(used);
    for (const [itemId, qty] of used)
      due.push({type: 'sale' as const, itemId, refId, at, date, qty: -qty});
  }
  const items = await findRows(
    scope,
    'stockItems',
    [...standing, ...due].map(move => move.itemId),
  );
  for (const move of due) {
    if (items.get(move.itemId)?.archived === 0) continue;
    const given = taken.get(move.refId)?.get(move.itemId) ?? 0;
    move.qty = Math.max(move.qty, -given);
  }
  const moves = due.filter(move => move.qty < 0);
  await postMoves(scope, {moves, replacing, items});
}

/** Takes sales' ingredients out of stock, and notes what was sold without a recipe. */
export async function writeOff(
  scope: WriteScope,
  sales: readonly Sale[],
  recipes: Recipes,
): Promise<void> {
  const earlier = await loadRecipes(
    scope,
    sales.flatMap(sale => sale.before ?? []),
  );
  const unreciped = new UnrecipedTotals(scope);
  for (const sale of sales) {
    unreciped.count(earlier, sale.before ?? [], sale, -1);
    unreciped.count(recipes, sale.lines, sale, 1);
  }
  await postUse(scope, sales, sale => recipes.usedBy(sale.lines, sale));
  await unreciped.save();
}
