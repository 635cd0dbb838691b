import type {ReactElement} from 'react';
import {ListPage, ListRow} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {useSupply} from '../useSupply';
import {scheduleText} from '../wording';

export function SuppliersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const supply = useSupply();
  const add = {
    label: 'Add supplier',
    onPress: () => navigation.navigate('Supplier', {}),
  };
  return (
    <ListPage
      title="Suppliers"
      query={supply}
      items={supply.data?.suppliers}
      keyOf={({name}) => name}
      renderItem={supplier => (
        <ListRow
          title={supplier.name}
          subtitle={scheduleText(supplier)}
          onPress={() =>
            navigation.navigate('Supplier', {
              id: supplier.record?.id,
              name: supplier.name,
            })
          }
        />
      )}
      add={supply.data?.suppliers.length ? add : undefined}
      empty={{
        icon: 'storefront',
        title: 'No suppliers yet',
        message: 'Anyone you register a delivery from shows here.',
        action: add,
      }}
    />
  );
}
