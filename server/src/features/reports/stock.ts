import {addDays, NO_TOTALS, reportLine, sumStockReport} from '@coffee/domain';
import type {Period, StockReport} from '@coffee/domain';
import type {ShopScope} from '../../scope/shop';
import {totalsAt} from '../../books/ledger/days';
import {wasteByItem} from '../../books/ledger/waste';
import {soldWithoutRecipe} from '../../books/recipes/unreciped';
import {salesOf} from '../../books/sales/taxDays';

export async function stockReport(
  scope: ShopScope,
  period: Period,
): Promise<StockReport> {
  const {db, shop} = scope;
  const opening = await totalsAt(scope, addDays(period.from, -1));
  const closing = await totalsAt(scope, period.to);
  const waste = await wasteByItem(scope, period);
  const names = await db
    .selectFrom('stockItems')
    .select(['id', 'name', 'unit'])
    .where('shop', '=', shop.key)
    .orderBy('sortKey')
    .execute();
  const items = names.flatMap(({id, name, unit}) => {
    const end = closing.get(id);
    return end
      ? {
          itemId: id,
          name,
          unit,
          ...reportLine(opening.get(id) ?? NO_TOTALS, end),
          waste: waste.get(id) ?? [],
        }
      : [];
  });
  return {
    ...sumStockReport(items, await salesOf(scope, period)),
    productsWithoutRecipe: await soldWithoutRecipe(scope, period),
  };
}
