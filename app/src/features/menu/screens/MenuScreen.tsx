import type {MenuCategory, Product} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {ListPage, ListRow, UnderlinedTabs} from '../../../components';
import {useAll, type Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {CategoryList} from '../components/CategoryList';
import {ProductRow} from '../components/ProductRow';

const VIEWS = [
  {value: 'products', label: 'Products'},
  {value: 'categories', label: 'Categories'},
] as const;

/** A product under its category, or the one row of an empty category. */
interface MenuRow {
  category: MenuCategory;
  product?: Marked<Product>;
}

const menuRows = (categories: MenuCategory[], products: Product[]): MenuRow[] =>
  categories.flatMap(category => {
    const held = products.filter(one => one.categoryId === category.id);
    return held.length > 0
      ? held.map(product => ({category, product}))
      : [{category}];
  });

export function MenuScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [view, setView] = useState<'products' | 'categories'>('products');
  const categories = useAll('listCategories');
  const products = useAll('listProducts');
  const menu = categories.data &&
    products.data && {categories: categories.data, products: products.data};
  const toolbar = (
    <UnderlinedTabs
      label="Menu view"
      options={VIEWS}
      value={view}
      onChange={setView}
    />
  );
  if (menu && view === 'categories') {
    return <CategoryList {...menu} toolbar={toolbar} />;
  }

  const rows = menu && menuRows(menu.categories, menu.products);
  const add = {
    label: 'Add product',
    onPress: () => navigation.navigate('ProductEditor'),
  };
  return (
    <ListPage
      toolbar={toolbar}
      add={rows?.length ? add : undefined}
      query={{
        data: rows,
        isPending: categories.isPending || products.isPending,
        error: categories.error ?? products.error,
        refetch: () => Promise.all([categories.refetch(), products.refetch()]),
      }}
      items={rows}
      keyOf={({category, product}) => (product ?? category).id}
      sectionOf={({category}) => category.name}
      empty={{
        icon: 'local-cafe',
        title: 'No products yet',
        message: 'What you add here is what customers can order.',
        action: add,
      }}
      renderItem={({category, product}) =>
        product ? (
          <ProductRow product={product} />
        ) : (
          <ListRow
            icon="add"
            title="Add its first product"
            titleTone="accent"
            accessibilityLabel={`Add its first product to ${category.name}`}
            onPress={() =>
              navigation.navigate('ProductEditor', {categoryId: category.id})
            }
          />
        )
      }
    />
  );
}
