import {useState, type ReactElement} from 'react';
import {LoadState, Page} from '../../../components';
import {useAll, useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {ProductForm} from '../components/ProductForm';

export function ProductEditorScreen(): ReactElement {
  const {id, categoryId} = useParams<'ProductEditor'>() ?? {};
  const categories = useAll('listCategories');
  const items = useAll('listStockItems');
  const saved = useRead('getProduct', id ? {id} : null);
  const [product, setProduct] = useState(saved.data);
  if (!product && saved.data) setProduct(saved.data);

  if (categories.data && items.data && (product || !id)) {
    const [only] = categories.data.length === 1 ? categories.data : [];
    return (
      <ProductForm
        product={product}
        categoryId={categoryId ?? only?.id}
        categories={categories.data}
        items={items.data}
      />
    );
  }
  const missing = [categories, items].find(read => !read.data) ?? saved;
  return (
    <Page title={id ? 'Edit product' : 'Add product'}>
      <LoadState query={{...missing, data: undefined}}>{() => null}</LoadState>
    </Page>
  );
}
