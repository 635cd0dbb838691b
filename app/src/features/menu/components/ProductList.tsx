import type {MenuCategory, Product} from '@coffee/domain';
import type {ReactElement, ReactNode} from 'react';
import {ListPage, ListRow, type Loadable} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import type {Menu} from '../useMenu';
import {ProductRow} from './ProductRow';

interface Props {
  menu: Loadable<Menu>;
  toolbar: ReactNode;
}

/** A product under its category, or the one row of an empty category. */
interface MenuRow {
  category: MenuCategory;
  product?: Marked<Product>;
}

const menuRows = ({categories, products}: Menu): MenuRow[] =>
  categories.flatMap(category => {
    const held = products.filter(one => one.categoryId === category.id);
    return held.length > 0
      ? held.map(product => ({category, product}))
      : [{category}];
  });

export function ProductList({menu, toolbar}: Props): ReactElement {
  const navigation = useAppNavigation();
  const rows = menu.data && menuRows(menu.data);
  const add = {
    label: 'Add product',
    onPress: () => navigation.navigate('ProductEditor'),
  };
  return (
    <ListPage
      toolbar={toolbar}
      add={rows?.length ? add : undefined}
      query={menu}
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
