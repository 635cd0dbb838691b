import type {ReactElement} from 'react';
import {ListPage, ListRow, WaitingChip} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {namesOf} from '../../stock';

export function StorageAreasScreen(): ReactElement {
  const navigation = useAppNavigation();
  const areas = useAll('listStorageAreas');
  const stock = useAll('listStockItems').data ?? [];
  const items = new Map(
    stock.flatMap(one => (one.archived ? [] : [[one.id, one]])),
  );
  const add = {
    label: 'Add area',
    onPress: () => navigation.navigate('StorageAreaForm'),
  };
  return (
    <ListPage
      title="Storage areas"
      query={areas}
      items={areas.data}
      add={areas.data?.length ? add : undefined}
      renderItem={({id, name, itemIds, waiting}) => (
        <ListRow
          title={name}
          subtitle={
            namesOf(
              itemIds.flatMap(itemId => items.get(itemId) ?? []),
              3,
            ) || 'No items'
          }
          onPress={() => navigation.navigate('StorageAreaForm', {id})}>
          {waiting && <WaitingChip />}
        </ListRow>
      )}
      empty={{
        icon: 'shelves',
        title: 'No storage areas yet',
        message:
          'Add the fridge, the bar or the storeroom, and count one at a time in the order of its shelves.',
        action: add,
      }}
    />
  );
}
