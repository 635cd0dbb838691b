import {addIngredient, LIMITS, toMilli} from '@coffee/domain';
import type {Booked, Ingredients, OrderLine, Recipes} from '@coffee/domain';
import {invalid} from '../../errors';
import {findRows} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {postMoves} from '../ledger/post';
import {standingMoves} from '../ledger/entries';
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
  usedBy: (sale: Sale, standing: Ingredients) => Ingredients,
): Promise<void> {
  const replacing = sales.flatMap(({orderId, at, before}) =>
    before ? {refId: orderId, at} : [],
  );
  const taken = new Map<string, Ingredients>();
  for (const move of await standingMoves(scope, replacing)) {
    if (move.type !== 'sale') continue;
    const standing = taken.get(move.refId) ?? new Map();
    addIngredient(standing, move.itemId, -move.qty);
    taken.set(move.refId, standing);
  }
  const uses = sales.map(sale => {
    const standing: Ingredients = taken.get(sale.orderId) ?? new Map();
    const used = usedBy(sale, standing);
    checkQuantities(used);
    return {sale, standing, used};
  });
  const items = await findRows(
    scope,
    'stockItems',
    uses.flatMap(({standing, used}) => [...standing.keys(), ...used.keys()]),
  );
  const moves = uses.flatMap(({sale: {orderId, at, date}, standing, used}) =>
    [...used].flatMap(([itemId, due]) => {
      const most =
        items.get(itemId)?.archived === 0 ? due : (standing.get(itemId) ?? 0);
      const qty = -Math.min(due, most);
      return qty < 0
        ? {type: 'sale' as const, itemId, refId: orderId, at, date, qty}
        : [];
    }),
  );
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
