import {itemsUsedBy} from '@coffee/domain';
import {useAll} from '../../store';

/** The names of the products, options and batch recipes that use an item; missing until the menu has loaded. */
export function useRecipesWith(itemId: string): string[] | undefined {
  const products = useAll('listProducts').data;
  const options = useAll('listOptions').data ?? [];
  const made = (useAll('listStockItems').data ?? []).filter(item =>
    item.batchRecipe?.lines.some(line => line.itemId === itemId),
  );
  return (
    products &&
    [...products, ...options]
      .filter(one => itemsUsedBy(one).includes(itemId))
      .map(one => one.name)
      .concat(made.map(item => item.name))
  );
}
