import {itemsUsedBy} from '@coffee/domain';
import type {ProductRecipes, Usage} from '@coffee/domain';
import type {ProductRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

export const toRecipes = (
  row: Pick<ProductRow, 'recipe' | 'sizes'>,
): ProductRecipes => ({
  recipe: JSON.parse(row.recipe) as ProductRecipes['recipe'],
  sizes: JSON.parse(row.sizes) as ProductRecipes['sizes'],
});

/** The ids of the stock items that the menu's recipes and options use. */
export async function itemsInRecipes({
  db,
  shop,
}: ShopScope): Promise<Set<string>> {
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
  return new Set(
    [
      ...products.map(toRecipes),
      ...options.map(({usage}) => JSON.parse(usage) as Usage),
    ].flatMap(itemsUsedBy),
  );
}
