import {isShortBy, ordersToPlace, type PurchaseOrder} from '@coffee/domain';
import {useMemo, type ReactElement} from 'react';
import {ListPage, RowGroup, SectionHeading} from '../../../components';
import {useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {PlacedRow} from '../components/PlacedRow';
import {SuggestedCard} from '../components/SuggestedCard';
import {useSupply} from '../useSupply';

export function OrderingScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {today} = useShop();
  const supply = useSupply();
  const wanted = useMemo(
    () => supply.data && ordersToPlace(supply.data),
    [supply.data],
  );
  const placed = supply.data?.orders ?? [];

  function lackingFrom(order: PurchaseOrder): string[] {
    const rest = wanted?.find(one => one.placed === order);
    if (!rest) return [];
    return rest.lines
      .filter(line => isShortBy(line, rest.until, today))
      .map(line => line.item.name);
  }

  return (
    <ListPage
      cards
      title="Order stock"
      query={supply}
      items={wanted?.filter(order => !order.placed)}
      keyOf={order => `from ${order.supplier}`}
      renderItem={order => <SuggestedCard order={order} />}
      actions={[
        {
          icon: 'add',
          label: 'New order',
          onPress: () => navigation.navigate('PurchaseOrder', {}),
        },
      ]}
      header={
        <>
          {placed.length > 0 && (
            <>
              <SectionHeading title="On order" />
              <RowGroup>
                {placed.map(order => (
                  <PlacedRow
                    key={order.id}
                    order={order}
                    lacking={lackingFrom(order)}
                  />
                ))}
              </RowGroup>
            </>
          )}
          <SectionHeading
            title="To order"
            action={{
              label: 'Suppliers',
              onPress: () => navigation.navigate('Suppliers'),
            }}
          />
        </>
      }
      empty={{
        icon: 'check-circle',
        title: placed.length > 0 ? 'Nothing more to order' : 'Nothing to order',
        message:
          'An item shows here when it would fall below its minimum before the delivery after next.',
      }}
    />
  );
}
