import {sumBy, type StockReport} from '@coffee/domain';
import {type ReactElement} from 'react';
import {
  FirstRows,
  ListRow,
  Notice,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';

export function WithoutRecipe({
  products,
}: {
  products: StockReport['productsWithoutRecipe'];
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const menu = useAll('listProducts').data;
  const isOnMenu = (id: string): boolean =>
    menu?.some(one => one.id === id) ?? true;
  const sales = format.money(sumBy(products, product => product.sales));
  return (
    <>
      <SectionHeading title="Sold without a recipe" />
      <Notice
        tone="warning"
        message={`${sales} of sales wrote nothing off, so the true cost of goods is higher.`}
      />
      <FirstRows noun="product">
        {products.map(({productId: id, name, qty, sales: amount}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${format.number(qty)} sold${isOnMenu(id) ? '' : ', not on the menu'}`}
            value={format.money(amount)}
            onPress={() =>
              isOnMenu(id)
                ? navigation.navigate('ProductEditor', {id})
                : navigation.navigate('MatchName', {
                    kind: 'product',
                    sent: id,
                    name,
                  })
            }
          />
        ))}
      </FirstRows>
    </>
  );
}
