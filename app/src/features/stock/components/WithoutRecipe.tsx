import {sumBy, type StockReport} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';

const FIRST_PRODUCTS = 3;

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
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? products : products.slice(0, FIRST_PRODUCTS);
  const sales = format.money(sumBy(products, product => product.sales));
  return (
    <>
      <SectionHeading title="Sold without a recipe" />
      <Notice
        tone="warning"
        message={`${sales} of sales wrote nothing off, so the true cost of goods is higher.`}
      />
      <RowGroup>
        {shown.map(({productId: id, name, qty, sales: amount}) => (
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
        {shown.length < products.length && (
          <Button
            variant="plain"
            label={`Show ${plural(products.length - shown.length, 'more product')}`}
            onPress={() => setExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
