import type {MovementKind, StockItem} from '@coffee/domain';
import {useDeferredValue, useState, type ReactElement} from 'react';
import {
  FilterChips,
  ListPage,
  UnderlinedTabs,
  useFormat,
  type Empty,
  type Option,
} from '../../../components';
import {usePaged, type Marked} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {BalanceChart} from '../components/BalanceChart';
import {ItemFacts, ItemSummary} from '../components/ItemSummary';
import {MovementRow} from '../components/MovementRow';
import {PurchaseRow, SupplierPrices} from '../components/Prices';
import {WithItem} from '../components/WithItem';
import {useItemActions} from '../useItemActions';

type Tab = 'history' | 'prices' | 'details';

const TABS: Option<Tab>[] = [
  {value: 'history', label: 'History'},
  {value: 'prices', label: 'Prices'},
  {value: 'details', label: 'Details'},
];

const KINDS: Option<MovementKind | undefined>[] = [
  {value: undefined, label: 'All'},
  {value: 'delivery', label: 'Deliveries'},
  {value: 'inventory_adjust', label: 'Counts'},
  {value: 'manual', label: 'Waste & edits'},
];

/** One list serves all three tabs, so that changing tab keeps the place on the page. */
interface Entry {
  id: string;
  date?: string;
  render: () => ReactElement;
}

function ItemDetail({item}: {item: Marked<StockItem>}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const actions = useItemActions(item);
  const [tab, setTab] = useState<Tab>('history');
  const [kind, setKind] = useState<MovementKind>();
  const {id, unit, minLevel} = item;
  // The figures and buttons answer the tap; the chart and the history follow.
  const settled = useDeferredValue(true, false);
  const all = usePaged('listItemHistory', settled ? {id} : null);
  // A history that is all here is filtered here, which also works offline.
  const asksServer = !!kind && all.hasNextPage;
  const ofKind = usePaged(
    'listMovements',
    asksServer ? {itemId: id, kind} : null,
  );
  const history = asksServer ? ofKind : all;
  const prices = usePaged('listPurchases', tab === 'prices' ? {id} : null);
  const purchases = prices.data ?? [];
  const movements = (history.data ?? []).filter(
    one => one.kind === (kind ?? one.kind),
  );
  const sources = new Set(
    movements
      .filter(one => !one.reversed && !one.isReversal)
      .map(one => one.refId),
  );

  const entries: Record<Tab, Entry[]> = {
    history: movements.map(movement => ({
      id: movement.id,
      date: movement.date,
      render: () => (
        <MovementRow
          {...{movement, item, actions}}
          hasSource={sources.has(movement.refId)}
        />
      ),
    })),
    prices: purchases.map((purchase, index) => ({
      id: `${purchase.deliveryId} ${index}`,
      render: () => (
        <PurchaseRow
          {...{purchase, unit}}
          earlier={purchases.slice(index + 1)}
        />
      ),
    })),
    details: [{id, render: () => <ItemFacts {...{item, actions}} />}],
  };
  const empty: Empty =
    tab === 'history' && kind
      ? {
          icon: 'filter-list',
          title: 'None of this kind',
          action: {label: 'Show all', onPress: () => setKind(undefined)},
        }
      : {
          icon: 'local-shipping',
          title: tab === 'prices' ? 'No prices yet' : 'No movements yet',
          action: {
            label: 'Register delivery',
            onPress: () => navigation.navigate('DeliveryForm'),
          },
        };
  const queries = {history, prices, details: {...history, hasNextPage: false}};

  return (
    <ListPage
      title={item.name}
      actions={[
        {
          icon: 'edit',
          label: 'Edit',
          onPress: () => navigation.navigate('ItemForm', {id}),
        },
        item.archived
          ? {icon: 'unarchive', label: 'Restore item', onPress: actions.restore}
          : {icon: 'archive', label: 'Archive', onPress: actions.archive},
      ]}
      query={queries[tab]}
      items={entries[tab]}
      renderItem={entry => entry.render()}
      sectionOf={({date}) => (date ? format.day(date) : '')}
      cards={tab === 'details'}
      empty={empty}
      header={
        <>
          <ItemSummary {...{item, actions}} />
          {settled && item.hasMovements && (
            <BalanceChart {...{id, unit, minLevel}} />
          )}
          <UnderlinedTabs
            label="About this item"
            options={TABS}
            value={tab}
            onChange={setTab}
          />
          {tab === 'history' && item.hasMovements && (
            <FilterChips
              label="Movements"
              options={KINDS}
              value={kind}
              onChange={setKind}
            />
          )}
          {tab === 'prices' && purchases.length > 0 && (
            <SupplierPrices {...{purchases, unit}} />
          )}
        </>
      }
    />
  );
}

export function ItemDetailScreen(): ReactElement {
  const {id} = useParams<'ItemDetail'>();
  return (
    <WithItem id={id}>{item => <ItemDetail key={id} item={item} />}</WithItem>
  );
}
