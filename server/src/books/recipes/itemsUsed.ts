import {itemsUsedBy} from '@coffee/domain';
import type {BatchRecipe, ProductRecipes, Usage} from '@coffee/domain';
import type {ProductRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

export const toRecipes = (
  row: Pick<ProductRow, 'recipe' | 'sizes'>,
): ProductRecipes => ({
  recipe: JSON.parse(row.recipe) as ProductRecipes['recipe'],
  sizes: JSON.parse(row.sizes) as ProductRecipes['sizes'],
});

/** The items that the shop makes itself. */
export async function itemsMade({
  db,
  shop,
}: ShopScope): Promise<{id: string; name: string; batchRecipe: BatchRecipe}[]> {
  const rows = await db
    .selectFrom('stockItems')
    .select(['id', 'name', 'batchRecipe'])
    .where('shop', '=', shop.key)
    .where('batchRecipe', 'is not', null)
    .$narrowType<{batchRecipe: string}>()
    .execute();
  return rows.map(row => ({
    ...row,
    batchRecipe: JSON.parse(row.batchRecipe) as BatchRecipe,
  }));
}

/** The ids of the stock items that the menu's recipes and options use, and the recipes of batches. */
export async function itemsInRecipes(scope: ShopScope): Promise<Set<string>> {
  const {db, shop} = scope;
  const products = await db
    .selectFrom('products')
    .select(['recipe', 'sizes'])
    .where('shop', '=', shop.key)
    .execute();
  const options = await db
    .selectFrom('options')
    .select('usage')
    .where('shop', '=', shop.key)
    .execute();
  const ingredients = (await itemsMade(scope)).flatMap(({batchRecipe}) =>
    batchRecipe.lines.map(line => line.itemId),
  );
  return new Set(
    [
      ...products.map(toRecipes),
      ...options.map(({usage}) => JSON.parse(usage) as Usage),
    ]
      .flatMap(itemsUsedBy)
      .concat(ingredients),
  );
}
