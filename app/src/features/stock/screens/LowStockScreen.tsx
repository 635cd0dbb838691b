import {RUNNING_OUT_DAYS, shortages, suggestOrders} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {
  Button,
  FieldFrame,
  ListPage,
  Notice,
  Segments,
  UnderlinedTabs,
  type Option,
} from '../../../components';
import {useAll, useRead} from '../../../store';
import {messageOf} from '../../../utils/errors';
import {useAppNavigation} from '../../../utils/navigation';
import {ItemRow} from '../components/ItemRow';
import {OrderSuggestion} from '../components/OrderSuggestion';
import type {TypedCounts} from '../components/OrderSuggestion';
import {daysLeftText} from '../wording';

type Tab = 'short' | 'order';

const TABS: Option<Tab>[] = [
  {value: 'short', label: 'Running low'},
  {value: 'order', label: 'Suggested order'},
];
const COVERS = [3, 7, 14].map(days => ({value: days, label: `${days} days`}));
const HEADINGS = {
  negative: 'Below zero: a delivery or a count is missing',
  low: 'Below the minimum',
  running_out: `Running out within ${RUNNING_OUT_DAYS} days`,
};

export function LowStockScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<Tab>('short');
  const [cover, setCover] = useState(7);
  const [typed, setTyped] = useState<TypedCounts>({});
  const items = useAll('listStockItems');
  const usage = useRead('getUsageReport');
  const purchasing = useRead('getPurchasing');
  const reads = [items, usage, purchasing];
  const refetch = (): Promise<unknown> =>
    Promise.all(reads.map(read => read.refetch()));

  const short = useMemo(
    () => items.data && shortages(items.data, usage.data ?? {items: []}),
    [items.data, usage.data],
  );
  const orders = useMemo(
    () =>
      tab === 'order' && items.data && usage.data && purchasing.data
        ? suggestOrders(items.data, usage.data, purchasing.data, cover)
        : undefined,
    [tab, items.data, usage.data, purchasing.data, cover],
  );
  const page = {
    title: 'Low stock',
    onRefresh: refetch,
    toolbar: (
      <UnderlinedTabs
        label="Low stock"
        options={TABS}
        value={tab}
        onChange={setTab}
      />
    ),
  };
  const toStock = {
    label: 'See all stock',
    onPress: () => navigation.popTo('Tabs', {screen: 'Stock'}),
  };

  if (tab === 'order') {
    const error = reads.find(read => !read.data)?.error;
    return (
      <ListPage
        {...page}
        cards
        query={{data: orders, isPending: !orders && !error, error, refetch}}
        items={orders}
        keyOf={order => `from ${order.supplier ?? ''}`}
        renderItem={order => (
          <OrderSuggestion
            {...{order, typed}}
            onType={(id, text) => setTyped({...typed, [id]: text})}
          />
        )}
        header={
          <FieldFrame
            label="Order enough for"
            hint="At the last four weeks’ use, staying above each minimum.">
            <Segments
              label="Order enough for"
              options={COVERS}
              value={cover}
              onChange={setCover}
            />
          </FieldFrame>
        }
        empty={{
          icon: 'check-circle',
          title: 'Nothing to order',
          message: `Your stock covers the next ${cover} days.`,
          action: toStock,
        }}
      />
    );
  }

  return (
    <ListPage
      {...page}
      query={items}
      items={short}
      keyOf={({item}) => item.id}
      sectionOf={({kind}) => HEADINGS[kind]}
      renderItem={({item, daysLeft}) => (
        <ItemRow
          item={item}
          note={usage.data && daysLeftText(item.balance, daysLeft)}
        />
      )}
      header={
        usage.error &&
        !usage.data && (
          <Notice
            tone="warning"
            message={`Days left are missing. ${messageOf(usage.error)}`}
            action={{label: 'Retry', onPress: refetch}}
          />
        )
      }
      footer={
        !!short?.length && (
          <Button label="Suggest an order" onPress={() => setTab('order')} />
        )
      }
      empty={{
        icon: 'check-circle',
        title: 'Nothing is low',
        message: 'An item shows here once it falls below its minimum level.',
        action: toStock,
      }}
    />
  );
}
