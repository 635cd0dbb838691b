import {groupBy, LIMITS, mixRowsOf, sharesOfUse, toMilli} from '@coffee/domain';
import type {
  Booked,
  CodedLine,
  Ingredients,
  Move,
  OrderLine,
  Recipes,
} from '@coffee/domain';
import {giveCodes} from '../../db/codes';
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

/** Each sale's lines, with their ingredients and their rows of the product mix. */
async function codedLines(
  {db, shop}: WriteScope,
  sales: readonly Sale[],
  recipes: Recipes,
): Promise<CodedLine[][]> {
  const rows = sales.map(sale => sale.lines.map(mixRowsOf));
  const codeOf = await giveCodes(db, shop.key, rows.flat(2));
  return sales.map((sale, i) =>
    sale.lines.map((line, j) => ({
      codes: rows[i]?.[j]?.map(codeOf) ?? [],
      qty: line.qty,
      ingredients: recipes.portionOf(line, sale).ingredients,
    })),
  );
}

/** Posts what sales use, in place of what they took before. An archived item gives no more than it already has. */
export async function postUse(
  scope: WriteScope,
  sales: readonly Sale[],
  recipes: Recipes,
  usedBy: (sale: Sale, taken: Ingredients) => Ingredients = sale =>
    recipes.usedBy(sale.lines, sale),
): Promise<void> {
  const replacing = sales.flatMap(({orderId, at, before}) =>
    before ? {refId: orderId, at} : [],
  );
  const standing = groupBy(
    (await standingMoves(scope, replacing)).filter(
      move => move.type === 'sale',
    ),
    move => move.refId,
  );
  const itemIds = new Set<string>();
  const uses = sales.map(sale => {
    const taken: Ingredients = new Map(
      standing.get(sale.orderId)?.map(move => [move.itemId, -move.qty]),
    );
    const used = usedBy(sale, taken);
    checkQuantities(used);
    for (const itemId of [...taken.keys(), ...used.keys()]) itemIds.add(itemId);
    return used;
  });
  const items = await findRows(scope, 'stockItems', itemIds);
  const lines = await codedLines(scope, sales, recipes);
  const moves: Move[] = [];
  sales.forEach(({orderId: refId, at, date}, i) => {
    for (const [itemId, due] of uses[i] ?? []) {
      const old = standing.get(refId)?.find(move => move.itemId === itemId);
      const isInUse = items.get(itemId)?.archived === 0;
      const qty = isInUse ? -due : Math.max(-due, old?.qty ?? 0);
      if (qty >= 0) continue;
      const shares = sharesOfUse(lines[i] ?? [], {itemId, qty}, old);
      moves.push({type: 'sale', itemId, refId, at, date, qty, shares});
    }
  });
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
  await postUse(scope, sales, recipes);
  await unreciped.save();
}
