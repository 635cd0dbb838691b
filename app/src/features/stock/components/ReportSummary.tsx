import {sumBy, type StockReport} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Card,
  FigureCard,
  FigureGrid,
  ListRow,
  Notice,
  RowGroup,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {ESTIMATED} from '../wording';
import {ValueFlow} from './ValueFlow';

const FIRST_PRODUCTS = 3;

function WithoutRecipe({
  products,
}: {
  products: StockReport['productsWithoutRecipe'];
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const onMenu = new Set(useAll('listProducts').data?.map(({id}) => id));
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
            subtitle={`${format.number(qty)} sold${onMenu.has(id) ? '' : ', not on the menu'}`}
            value={format.money(amount)}
            onPress={
              onMenu.has(id)
                ? () => navigation.navigate('ProductEditor', {id})
                : undefined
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

export function ReportSummary({report}: {report: StockReport}): ReactElement {
  const format = useFormat();
  const {used, sales, costShare, productsWithoutRecipe} = report;
  return (
    <>
      {report.estimated && <Notice tone="muted" message={ESTIMATED} />}
      <FigureGrid>
        <FigureCard
          label="Ingredients used"
          value={format.money(used)}
          note="by recipe, at cost"
        />
        <FigureCard
          label="Cost of goods"
          value={
            costShare === null
              ? '—'
              : format.number(costShare, {
                  style: 'percent',
                  maximumFractionDigits: 1,
                })
          }
          note={sales > 0 ? `of ${format.money(sales)} in sales` : 'no sales'}
        />
      </FigureGrid>
      <Card accessibilityLabel="All items">
        <ValueFlow values={report} />
      </Card>
      {productsWithoutRecipe.length > 0 && (
        <WithoutRecipe products={productsWithoutRecipe} />
      )}
    </>
  );
}
