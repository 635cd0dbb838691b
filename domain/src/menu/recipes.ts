import {roundNano, toMilli, toNano, valueAt} from '../numbers/fixed';
import type {Product, RecipeLine} from '../records/menu';
import {nameKey} from '../text';

type Recipes = Pick<Product, 'recipe' | 'sizes'>;

/** A size's own recipe if it has one, otherwise the product's. */
export function recipeFor(
  product: Recipes,
  size?: string | null,
): RecipeLine[] {
  const wanted = size ? nameKey(size) : null;
  const own = product.sizes.find(s => nameKey(s.label) === wanted)?.recipe;
  return own?.length ? own : product.recipe;
}

export const itemsUsedBy = ({recipe, sizes}: Recipes): string[] => [
  ...new Set(
    [...recipe, ...sizes.flatMap(size => size.recipe ?? [])].map(
      line => line.itemId,
    ),
  ),
];

/** What one portion costs at the given average costs, rounded once. */
export const portionCost = (
  recipe: readonly RecipeLine[],
  avgCostOf: (itemId: string) => number,
): number =>
  roundNano(
    recipe.reduce(
      (sum, {itemId, qtyPerPortion}) =>
        sum + valueAt(toMilli(qtyPerPortion), toNano(avgCostOf(itemId))),
      0n,
    ),
  );
