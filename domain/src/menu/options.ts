import {toMilli} from '../numbers/fixed';
import type {RecipeLine, Replacement} from '../records/menu';
import type {StockItem} from '../records/stock';
import {addIngredient, costOf, ingredientsOf} from './recipes';
import type {Ingredients, ProductRecipes, Usage} from './recipes';

/** The recipe of each size that a customer can order. */
const servedRecipes = ({recipe, sizes}: ProductRecipes): RecipeLine[][] =>
  sizes.length > 0
    ? sizes.map(size => (size.recipe?.length ? size.recipe : recipe))
    : [recipe];

/** How much more or less of each item a portion takes with the option, for each size that it changes. */
export const changesBy = (
  option: Usage,
  product: ProductRecipes,
): Ingredients[] =>
  servedRecipes(product)
    .map(add => {
      const change = ingredientsOf(
        [{add, replace: []}, option].map(usage => ({usage, qty: 1})),
      );
      for (const {itemId, qtyPerPortion} of add)
        addIngredient(change, itemId, -toMilli(qtyPerPortion));
      return change;
    })
    .filter(change => [...change.values()].some(qty => qty !== 0));

/** The least and the most that an option adds to the cost of a portion of its products. */
export function optionCost(
  option: Usage,
  products: readonly ProductRecipes[],
  avgCostOf: (itemId: string) => number,
): {least: number; most: number} {
  const costs = (products.length > 0 ? products : [{recipe: [], sizes: []}])
    .flatMap(product => changesBy(option, product))
    .map(change => costOf(change, avgCostOf));
  return costs.length > 0
    ? {least: Math.min(...costs), most: Math.max(...costs)}
    : {least: 0, most: 0};
}

/** The first replacement by an item of another unit, which could not keep the recipe's quantity. */
export function unitMismatch(
  replace: readonly Replacement[],
  itemOf: (id: string) => Pick<StockItem, 'name' | 'unit'> | undefined,
): {path: [number, 'withItemId']; message: string} | undefined {
  for (const [index, {itemId, withItemId}] of replace.entries()) {
    const [item, other] = [itemOf(itemId), itemOf(withItemId ?? itemId)];
    if (item && other && item.unit !== other.unit) {
      return {
        path: [index, 'withItemId'],
        message: `Choose an item kept in ${item.unit}, as ${item.name} is`,
      };
    }
  }
  return undefined;
}
