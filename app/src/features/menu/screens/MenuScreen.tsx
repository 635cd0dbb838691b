import {useState, type ReactElement} from 'react';
import {UnderlinedTabs} from '../../../components';
import {CategoryList} from '../components/CategoryList';
import {OptionList} from '../components/OptionList';
import {ProductList} from '../components/ProductList';
import {useMenu} from '../useMenu';

const VIEWS = [
  {value: 'products', label: 'Products'},
  {value: 'categories', label: 'Categories'},
  {value: 'options', label: 'Options'},
] as const;

export function MenuScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('products');
  const menu = useMenu();
  const toolbar = (
    <UnderlinedTabs
      label="Menu view"
      options={VIEWS}
      value={view}
      onChange={setView}
    />
  );
  if (!menu.data || view === 'products')
    return <ProductList menu={menu} toolbar={toolbar} />;
  const List = view === 'categories' ? CategoryList : OptionList;
  return <List {...menu.data} toolbar={toolbar} />;
}
