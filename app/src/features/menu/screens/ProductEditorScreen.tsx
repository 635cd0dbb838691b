import type {ReactElement} from 'react';
import {useOpened} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {ProductForm} from '../components/ProductForm';
import {WithMenu} from '../components/WithMenu';

export function ProductEditorScreen(): ReactElement {
  const {id, categoryId, copyOf} = useParams<'ProductEditor'>() ?? {};
  const source = id ?? copyOf;
  const saved = useOpened('getProduct', source ? {id: source} : null);
  const title = id ? 'Edit product' : 'Add product';
  return (
    <WithMenu title={title} record={source ? saved : undefined}>
      {menu => {
        const [only] = menu.categories.length === 1 ? menu.categories : [];
        const start = saved.data ?? {categoryId: categoryId ?? only?.id};
        return (
          <ProductForm
            title={title}
            product={id ? saved.data : undefined}
            start={
              copyOf ? {...start, name: `${saved.data?.name} copy`} : start
            }
            menu={menu}
          />
        );
      }}
    </WithMenu>
  );
}
