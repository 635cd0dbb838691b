import type {Period} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {
  ListPage,
  ListRow,
  LoadState,
  Notice,
  Page,
  PeriodSelector,
  StatusChip,
  UnderlinedTabs,
  useFormat,
  usePeriod,
  WaitingChip,
  type Empty,
} from '../../../components';
import {useAll, usePaged, useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {namesOf} from '../../stock';
import {Breakdown} from '../components/Breakdown';

const VIEWS = [
  {value: 'list', label: 'List'},
  {value: 'breakdown', label: 'Breakdown'},
] as const;

export function DeliveriesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const [view, setView] = useState<'list' | 'breakdown'>('list');
  const [filter, setFilter] = useState<Period & {supplier: string}>();
  const selector = usePeriod('month');
  const {period} = selector;
  const deliveries = usePaged('listDeliveries', filter ?? {});
  const report = useRead(
    'getDeliveriesReport',
    view === 'breakdown' ? period : null,
  );
  const stock = useAll('listStockItems').data;
  const items = useMemo(
    () => new Map(stock?.map(item => [item.id, item])),
    [stock],
  );

  const register = {
    label: 'Register delivery',
    onPress: () => navigation.navigate('DeliveryForm'),
  };
  const empty = (title: string): Empty => ({
    icon: 'local-shipping',
    title,
    message: 'A delivery raises your stock and books its expense.',
    action: register,
  });
  const page = {
    title: 'Deliveries',
    toolbar: (
      <UnderlinedTabs
        label="View"
        options={VIEWS}
        value={view}
        onChange={setView}
      />
    ),
  };

  if (view === 'breakdown') {
    return (
      <Page {...page} onRefresh={report.refetch}>
        <PeriodSelector {...selector} />
        <LoadState
          query={report}
          isEmpty={({count}) => count === 0}
          empty={empty('No deliveries in this period')}>
          {data => (
            <Breakdown
              report={data}
              period={period}
              onSupplier={supplier => {
                setFilter({...period, supplier});
                setView('list');
              }}
            />
          )}
        </LoadState>
      </Page>
    );
  }
  return (
    <ListPage
      {...page}
      add={deliveries.data?.length ? register : undefined}
      query={deliveries}
      items={deliveries.data}
      sectionOf={delivery => format.day(delivery.date)}
      empty={empty(filter ? 'No such deliveries' : 'No deliveries yet')}
      header={
        filter && (
          <Notice
            message={`${filter.supplier}, ${format.period(filter)}`}
            action={{label: 'Show all', onPress: () => setFilter(undefined)}}
          />
        )
      }
      renderItem={({id, supplier, lines, total, waiting, expenseChanged}) => (
        <ListRow
          title={supplier}
          subtitle={namesOf(lines.flatMap(l => items.get(l.itemId) ?? []))}
          value={format.money(total)}
          onPress={() => navigation.navigate('DeliveryDetail', {id})}>
          {waiting && <WaitingChip />}
          {expenseChanged && (
            <StatusChip label="Expense differs" icon="info" tone="warning" />
          )}
        </ListRow>
      )}
    />
  );
}
