import {RUNNING_OUT_DAYS, shortages} from '@coffee/domain';
import {useMemo, type ReactElement} from 'react';
import {Button, ListPage} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {useCover} from '../../ordering';
import {ItemRow} from '../components/ItemRow';

const HEADINGS = {
  negative: 'Below zero: a delivery or a count is missing',
  low: 'Below the minimum',
  running_out: `Running out within ${RUNNING_OUT_DAYS} days`,
};

export function LowStockScreen(): ReactElement {
  const navigation = useAppNavigation();
  const items = useAll('listStockItems');
  const coverOf = useCover();
  const short = useMemo(
    () => items.data && shortages(items.data, coverOf),
    [items.data, coverOf],
  );
  return (
    <ListPage
      title="Low stock"
      query={items}
      items={short}
      keyOf={({item}) => item.id}
      sectionOf={({kind}) => HEADINGS[kind]}
      renderItem={({item}) => <ItemRow item={item} {...coverOf(item)} />}
      footer={
        !!short?.length && (
          <Button
            label="Suggest an order"
            onPress={() => navigation.navigate('Ordering')}
          />
        )
      }
      empty={{
        icon: 'check-circle',
        title: 'Nothing is low',
        message: 'An item shows here once it falls below its minimum level.',
        action: {
          label: 'See all stock',
          onPress: () => navigation.popTo('Tabs', {screen: 'Stock'}),
        },
      }}
    />
  );
}
