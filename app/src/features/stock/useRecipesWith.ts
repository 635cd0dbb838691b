import {itemsUsedBy} from '@coffee/domain';
import {useAll} from '../../store';

/** The names of the products and options that use an item; missing until the menu has loaded. */
export function useRecipesWith(itemId: string): string[] | undefined {
  const products = useAll('listProducts').data;
  const options = useAll('listOptions').data ?? [];
  return (
    products &&
    [...products, ...options]
      .filter(one => itemsUsedBy(one).includes(itemId))
      .map(one => one.name)
  );
}
