import type {
  MenuCategory,
  MenuOption,
  Product,
  StockItem,
} from '@coffee/domain';
import {useState} from 'react';
import type {Loadable} from '../../components';
import {useAll, type Marked} from '../../store';

export interface Menu {
  categories: Marked<MenuCategory>[];
  products: Marked<Product>[];
  options: Marked<MenuOption>[];
  items: StockItem[];
}

/** The whole menu, and the stock items that it may use. */
export function useMenu(): Loadable<Menu> {
  const categories = useAll('listCategories');
  const products = useAll('listProducts');
  const options = useAll('listOptions');
  const items = useAll('listStockItems');
  const needed = [categories, products, items];
  const reads = [...needed, options];
  // Options that could not be loaded do not keep the owner from the rest, also while they are tried again.
  const [triedOptions, setTriedOptions] = useState(false);
  if (!triedOptions && !options.isPending) setTriedOptions(true);
  return {
    data:
      categories.data && products.data && items.data && triedOptions
        ? {
            categories: categories.data,
            products: products.data,
            options: options.data ?? [],
            items: items.data,
          }
        : undefined,
    isPending: reads.some(read => read.isPending),
    error: needed.find(read => read.error)?.error,
    refetch: () => Promise.all(reads.map(read => read.refetch())),
  };
}
