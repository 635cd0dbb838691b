import {LIMITS, recipeFor, toMilli} from '@coffee/domain';
import type {
  Milli,
  Move,
  OrderInput,
  OrderLine,
  RecipeLine,
} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {UnrecipedDayRow} from '../../db/tables';
import {invalid} from '../../errors';
import {findRows} from '../../scope/records';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {postMoves} from '../../books/ledger/post';
import {toProduct} from './products';

export type Recipes = (line: OrderLine) => RecipeLine[];

/** The recipes now in force for the products of some orders. */
export async function loadRecipes(
  scope: ShopScope,
  orders: readonly OrderInput[],
): Promise<Recipes> {
  const rows = await findRows(
    scope,
    'products',
    orders.flatMap(order => order.lines.map(line => line.productId)),
  );
  const products = new Map(
    [...rows].map(([id, row]) => [id, toProduct(scope, row)]),
  );
  const known = new Map<string, RecipeLine[]>();
  return ({productId, size}) => {
    const key = `${productId}\0${size ?? ''}`;
    let recipe = known.get(key);
    if (!recipe) {
      const product = products.get(productId);
      known.set(key, (recipe = product ? recipeFor(product, size) : []));
    }
    return recipe;
  };
}

/** How much of each item an order's lines use. */
export function ingredientsOf(
  lines: readonly OrderLine[],
  recipes: Recipes,
): Map<string, Milli> {
  const used = new Map<string, Milli>();
  for (const line of lines) {
    for (const {itemId, qtyPerPortion} of recipes(line)) {
      const qty = (used.get(itemId) ?? 0) + toMilli(qtyPerPortion) * line.qty;
      if (qty > toMilli(LIMITS.quantity))
        throw invalid('lines', 'The order uses too much of one item');
      used.set(itemId, qty);
    }
  }
  return used;
}

export interface Sale {
  orderId: string;
  at: number;
  day: string;
  lines: OrderLine[];
  ingredients: Map<string, Milli>;
}

/** Takes sales' ingredients out of stock, and notes what was sold without a recipe. */
export async function writeOff(
  scope: WriteScope,
  sales: readonly Sale[],
  recipes: Recipes,
): Promise<void> {
  const items = await findRows(
    scope,
    'stockItems',
    sales.flatMap(sale => [...sale.ingredients.keys()]),
  );
  const moves: Move[] = [];
  const unreciped = new Map<string, UnrecipedDayRow>();
  for (const {orderId, at, day, lines, ingredients} of sales) {
    for (const [itemId, qty] of ingredients) {
      if (items.get(itemId)?.archived === 0) {
        moves.push({
          itemId,
          type: 'sale',
          refId: orderId,
          at,
          date: day,
          qty: -qty,
        });
      }
    }
    for (const line of lines) {
      if (recipes(line).length > 0) continue;
      const {productId, name, qty, price} = line;
      const row = unreciped.get(day + productId) ?? {
        shop: scope.shop.key,
        day,
        productId,
        name,
        qty: 0,
        sales: 0,
      };
      row.qty += qty;
      row.sales += Math.min(qty * price, LIMITS.amount);
      unreciped.set(day + productId, row);
    }
  }
  await postMoves(scope, {moves, items});
  await insertRows(scope.db, 'unrecipedDays', [...unreciped.values()], {
    key: ['shop', 'day', 'productId'],
    add: ['qty', 'sales'],
  });
}
