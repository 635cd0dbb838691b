import {roundNano, toMilli, toNano, valueAt} from '../numbers/fixed';
import type {Milli} from '../numbers/fixed';
import type {MenuOption, Product, RecipeLine} from '../records/menu';
import {nameKey} from '../text';

/** Quantities by item id. */
export type Ingredients = Map<string, Milli>;

/** What a recipe or an option does to a portion. A recipe only adds. */
export type Usage = Pick<MenuOption, 'add' | 'replace'>;

export type ProductRecipes = Pick<Product, 'recipe' | 'sizes'>;

/** In place of a size: the product itself, or an option. */
export const NO_SIZE = '';

/** A recipe without the units that it was typed in. */
export const bareRecipe = (recipe: readonly RecipeLine[]): RecipeLine[] =>
  recipe.map(({itemId, qtyPerPortion, measure}) => ({
    itemId,
    qtyPerPortion,
    ...(measure && {measure}),
  }));

/** What a product or an option uses, by size. A size that adds nothing uses the product's recipe. */
export function usagesOf(sold: ProductRecipes | Usage): Map<string, Usage> {
  const usage = (add: RecipeLine[], replace: Usage['replace'] = []): Usage => ({
    add: bareRecipe(add),
    replace,
  });
  if ('add' in sold) return new Map([[NO_SIZE, usage(sold.add, sold.replace)]]);
  return new Map(
    [{label: NO_SIZE, recipe: sold.recipe}, ...sold.sizes].map(size => [
      nameKey(size.label),
      usage(size.recipe ?? []),
    ]),
  );
}

const usageKey = ({add, replace}: Usage): string =>
  [
    ...add.map(line => `${line.itemId}+${line.qtyPerPortion}`),
    ...replace.map(line => `${line.itemId}>${line.withItemId}`),
  ]
    .sort()
    .join();

export const isSameUsage = (a: Usage, b: Usage): boolean =>
  usageKey(a) === usageKey(b);

export const itemsUsedBy = (sold: ProductRecipes | Usage): string[] => [
  ...new Set(
    [...usagesOf(sold).values()].flatMap(({add, replace}) => [
      ...add.map(line => line.itemId),
      ...replace.flatMap(line => [line.itemId, line.withItemId ?? line.itemId]),
    ]),
  ),
];

export function addIngredient(
  to: Ingredients,
  itemId: string,
  qty: Milli,
): void {
  to.set(itemId, (to.get(itemId) ?? 0) + qty);
}

/** A recipe, or an option chosen `qty` times. */
export interface PortionPart {
  usage: Usage;
  qty: number;
}

/**
 * What one portion uses. Additions come first, so decaf also replaces an extra shot. Then each
 * ingredient is replaced at most once: a removal wins, and otherwise the option listed first.
 */
export function ingredientsOf(parts: readonly PortionPart[]): Ingredients {
  const replaced = new Map<string, string | null>();
  for (const {usage} of parts) {
    for (const {itemId, withItemId} of usage.replace) {
      if (withItemId === null || !replaced.has(itemId))
        replaced.set(itemId, withItemId);
    }
  }
  const used: Ingredients = new Map();
  for (const {usage, qty} of parts) {
    for (const {itemId, qtyPerPortion} of usage.add) {
      const other = replaced.get(itemId);
      if (other !== null)
        addIngredient(used, other ?? itemId, toMilli(qtyPerPortion) * qty);
    }
  }
  return used;
}

/** What ingredients cost at the given average costs, rounded once. */
export const costOf = (
  ingredients: Iterable<[itemId: string, qty: Milli]>,
  avgCostOf: (itemId: string) => number,
): number =>
  roundNano(
    [...ingredients].reduce(
      (sum, [itemId, qty]) => sum + valueAt(qty, toNano(avgCostOf(itemId))),
      0n,
    ),
  );

export const portionCost = (
  recipe: readonly RecipeLine[],
  avgCostOf: (itemId: string) => number,
): number =>
  costOf(
    recipe.map(line => [line.itemId, toMilli(line.qtyPerPortion)]),
    avgCostOf,
  );
