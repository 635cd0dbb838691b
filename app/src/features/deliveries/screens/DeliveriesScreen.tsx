import {creditedOn, type Period} from '@coffee/domain';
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
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {namesOf} from '../../stock';
import {Breakdown} from '../components/Breakdown';
import {DueChip} from '../components/DueChip';
import {Owed} from '../components/Owed';

const VIEWS = [
  {value: 'list', label: 'List'},
  {value: 'breakdown', label: 'Breakdown'},
  {value: 'owed', label: 'Owed'},
] as const;
type View = (typeof VIEWS)[number]['value'];

export function DeliveriesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const params = useParams<'Deliveries'>();
  const [view, setView] = useState<View>('list');
  const [filter, setFilter] = useState<{supplier?: string; period?: Period}>();
  // The screen may be open already when a link leads to it.
  const [followed, setFollowed] = useState<typeof params>();
  if (params !== followed) {
    setFollowed(params);
    setView(params?.view ?? 'list');
    const {supplier, from, to} = params ?? {};
    const period = from && to ? {from, to} : undefined;
    setFilter(supplier || period ? {supplier, period} : undefined);
  }
  const selector = usePeriod('month');
  const {period} = selector;
  const deliveries = usePaged('listDeliveries', {
    supplier: filter?.supplier,
    ...filter?.period,
  });
  const owed = useAll('listDeliveries', {owed: true});
  const buysOnCredit = view === 'owed' || !!owed.data?.length;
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
    actions: [
      {
        icon: 'contacts' as const,
        label: 'Suppliers',
        onPress: () => navigation.navigate('Suppliers'),
      },
    ],
    toolbar: (
      <UnderlinedTabs
        label="View"
        options={VIEWS.filter(({value}) => value !== 'owed' || buysOnCredit)}
        value={view}
        onChange={setView}
      />
    ),
  };

  if (view === 'owed') {
    return (
      <Page {...page} onRefresh={owed.refetch}>
        <LoadState query={owed}>{data => <Owed deliveries={data} />}</LoadState>
      </Page>
    );
  }
  if (view === 'breakdown') {
    return (
      <Page {...page} onRefresh={report.refetch}>
        <PeriodSelector {...selector} />
        <LoadState
          query={report}
          isEmpty={({suppliers}) => suppliers.length === 0}
          empty={empty('No deliveries in this period')}>
          {data => (
            <Breakdown
              report={data}
              period={period}
              onSupplier={supplier => {
                setFilter({period, supplier});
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
            message={[
              filter.supplier,
              filter.period && format.period(filter.period),
            ]
              .filter(Boolean)
              .join(', ')}
            action={{label: 'Show all', onPress: () => setFilter(undefined)}}
          />
        )
      }
      renderItem={one => (
        <ListRow
          title={one.supplier}
          subtitle={namesOf(one.lines.flatMap(l => items.get(l.itemId) ?? []))}
          value={format.money(one.total)}
          valueNote={
            one.returns.length > 0
              ? `${format.money(creditedOn(one))} credited`
              : undefined
          }
          onPress={() => navigation.navigate('DeliveryDetail', {id: one.id})}>
          <DueChip delivery={one} />
          {one.waiting && <WaitingChip />}
          {one.expenseChanged && (
            <StatusChip label="Expense differs" icon="info" tone="warning" />
          )}
        </ListRow>
      )}
    />
  );
}
