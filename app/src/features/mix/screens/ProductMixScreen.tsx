import type {ProductsReport, SoldProduct} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  FilterChip,
  FilterMenu,
  ListPage,
  Page,
  PeriodSelector,
  Row,
  UnderlinedTabs,
  usePeriod,
} from '../../../components';
import {useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {LeftOut} from '../../profit';
import {DearerIngredients} from '../components/DearerIngredients';
import {MixRow} from '../components/MixRow';
import {ProductSheet} from '../components/ProductSheet';
import {SalesPatterns} from '../components/SalesPatterns';
import {Total} from '../components/Total';
import {sorted, SORTS, type Sort} from '../sorting';

const VIEWS = [
  {value: 'products', label: 'Products'},
  {value: 'categories', label: 'Categories'},
  {value: 'patterns', label: 'Times'},
] as const;
type View = (typeof VIEWS)[number]['value'];
type SoldCategory = ProductsReport['categories'][number];

export function ProductMixScreen(): ReactElement {
  const selector = usePeriod(useParams<'ProductMix'>());
  const query = useRead('getProductsReport', selector.period);
  const [view, setView] = useState<View>('products');
  const [sort, setSort] = useState<Sort>('Highest sales');
  const [category, setCategory] = useState<SoldCategory>();
  const [openId, setOpenId] = useState<string | null>();
  const report = query.data?.products.length ? query.data : undefined;
  const choices = (
    <>
      <PeriodSelector {...selector} />
      <UnderlinedTabs
        label="Show"
        options={VIEWS}
        value={view}
        onChange={next => {
          setView(next);
          setCategory(undefined);
        }}
      />
    </>
  );
  if (view === 'patterns' && report) {
    return (
      <Page title="Product mix" onRefresh={query.refetch}>
        {choices}
        <SalesPatterns report={report} period={selector.period} />
      </Page>
    );
  }

  const isShown = (row: SoldCategory): boolean =>
    !category || row.categoryId === category.categoryId;
  const products = report?.products.filter(isShown) ?? [];
  const total = category ? report?.categories.find(isShown) : report;
  const opened = products.find(product => product.productId === openId);
  function open(row: SoldProduct | SoldCategory): void {
    if ('productId' in row) return setOpenId(row.productId);
    setCategory(row);
    setView('products');
  }
  return (
    <>
      <ListPage<SoldProduct | SoldCategory>
        title="Product mix"
        query={query}
        items={
          report &&
          sorted(view === 'categories' ? report.categories : products, sort)
        }
        keyOf={row => `${'productId' in row ? row.productId : row.categoryId}`}
        renderItem={row => (
          <MixRow name={row.name} figures={row} onPress={() => open(row)} />
        )}
        header={
          <>
            {choices}
            <LeftOut />
            <DearerIngredients products={products} />
            {report && (
              <Row wrap>
                <FilterMenu
                  title="Sort by"
                  options={SORTS}
                  narrowed={false}
                  value={sort}
                  onChange={setSort}
                />
                {category && (
                  <FilterChip
                    selected
                    label={`${category.name} only`}
                    onPress={() => setCategory(undefined)}
                  />
                )}
                {total && <Total figures={total} />}
              </Row>
            )}
          </>
        }
        empty={{
          icon: 'local-cafe',
          title: 'No sales in this period',
          message: 'Choose another period, or come back after the next order.',
        }}
      />
      {opened && (
        <ProductSheet product={opened} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
