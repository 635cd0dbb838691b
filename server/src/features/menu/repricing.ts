import {toRecipes} from '../../books/recipes/itemsUsed';
import {updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

/** Sets the price of every product, size and option. Only a record that changes gets a new version. */
export async function repriceMenu(
  scope: ShopScope,
  to: (price: number) => number,
): Promise<void> {
  const {db, shop} = scope;
  const products = await db
    .selectFrom('products')
    .selectAll()
    .where('shop', '=', shop.key)
    .execute();
  for (const row of products) {
    const price = to(row.price);
    const sizes = JSON.stringify(
      toRecipes(row).sizes.map(size => ({...size, price: to(size.price)})),
    );
    if (price === row.price && sizes === row.sizes) continue;
    const version = row.version + 1;
    await updateRow(scope, 'products', row.id, {price, sizes, version});
  }
  const options = await db
    .selectFrom('options')
    .selectAll()
    .where('shop', '=', shop.key)
    .execute();
  for (const row of options) {
    const price = to(row.price);
    if (price === row.price) continue;
    await updateRow(scope, 'options', row.id, {
      price,
      version: row.version + 1,
    });
  }
}
