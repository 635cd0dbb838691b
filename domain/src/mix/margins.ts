import {addIngredient} from '../menu/recipes';
import type {Ingredients} from '../menu/recipes';
import type {Recipes} from '../menu/writeOffs';
import {costPerUnit, fromMilli, fromNano, sumBy} from '../numbers/fixed';
import type {Milli, Nano} from '../numbers/fixed';
import type {MarginFall, SoldProduct} from '../records/mix';

/** What a period's sales took of an item. */
export interface ItemUse {
  qty: Milli;
  cost: Nano;
}

export type CostRise = Omit<MarginFall, 'marginShareBefore'>;

/** An average cost wanders by less than this from one delivery to the next. */
const LEAST_RISE = 0.05;
/** Half a percentage point. */
const LEAST_FALL = 0.005;

/** The items that sales used at a higher cost than in the period before. */
export function dearerItems(
  uses: ReadonlyMap<string, ItemUse>,
  before: ReadonlyMap<string, ItemUse>,
): Omit<CostRise, 'itemName' | 'unit'>[] {
  const costIn = (use?: ItemUse): number =>
    use?.qty ? fromNano(costPerUnit(use.cost, use.qty)) : 0;
  return [...before].flatMap(([itemId, use]) => {
    const [unitCostBefore, unitCost] = [costIn(use), costIn(uses.get(itemId))];
    return unitCostBefore > 0 && unitCost / unitCostBefore - 1 >= LEAST_RISE
      ? {itemId, unitCostBefore, unitCost}
      : [];
  });
}

/** About what a product's sales took, by today's recipes. An option is taken to go with the best-selling size. */
function ingredientsSold(product: SoldProduct, recipes: Recipes): Ingredients {
  const {productId, name, sizes, options} = product;
  const used = recipes.usedBy(
    sizes.map(({label, qty}) => ({productId, name, size: label, qty})),
  );
  for (const {optionId, qty} of options) {
    const plain = {productId, name, size: sizes[0]?.label, qty};
    const chosen = {...plain, options: [{optionId, name}]};
    for (const [itemId, taken] of recipes.usedBy([chosen]))
      addIngredient(used, itemId, taken);
    for (const [itemId, taken] of recipes.usedBy([plain]))
      addIngredient(used, itemId, -taken);
  }
  return used;
}

/**
 * Says where a product's margin fell and dearer ingredients explain at least half of the fall.
 * A discount, a larger portion or a recipe that was missing before is not laid at their door.
 */
export function marginFallOf(
  product: SoldProduct,
  marginShareBefore: number | null,
  rises: ReadonlyMap<string, CostRise>,
  recipes: Recipes,
): MarginFall | null {
  if (product.marginShare === null || marginShareBefore === null) return null;
  const fall = marginShareBefore - product.marginShare;
  if (fall < LEAST_FALL) return null;
  const causes = [...ingredientsSold(product, recipes)]
    .flatMap(([itemId, qty]) => {
      const rise = rises.get(itemId);
      if (!rise) return [];
      const extra = fromMilli(qty) * (rise.unitCost - rise.unitCostBefore);
      return {rise, lost: extra / (product.sales - product.tax)};
    })
    .sort((a, b) => b.lost - a.lost);
  return causes[0] && sumBy(causes, cause => cause.lost) >= fall / 2
    ? {marginShareBefore, ...causes[0].rise}
    : null;
}
