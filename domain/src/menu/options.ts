import {toMilli} from '../numbers/fixed';
import type {RecipeLine} from '../records/menu';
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
