import type {ReactElement} from 'react';
import {ListPage, ListRow, StatusChip} from '../../../components';
import {selectShop, useAll, useOptionalShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';

export function ShopPickerScreen(): ReactElement {
  const navigation = useAppNavigation();
  const shops = useAll('listShops');
  const current = useOptionalShop();
  const create = {
    label: 'Create shop',
    onPress: () => navigation.navigate('CreateShop'),
  };
  return (
    <ListPage
      title="Your shops"
      query={shops}
      items={shops.data}
      actions={
        current
          ? []
          : [
              {
                icon: 'settings',
                label: 'Settings',
                onPress: () => navigation.navigate('Settings'),
              },
            ]
      }
      add={shops.data?.length ? create : undefined}
      empty={{
        icon: 'storefront',
        title: 'No shops yet',
        message: 'Create your shop to start tracking its money and stock.',
        action: create,
      }}
      renderItem={shop => (
        <ListRow
          icon="storefront"
          title={shop.name}
          subtitle={[shop.address, shop.currency].filter(Boolean).join(' · ')}
          onPress={() =>
            shop.id === current?.id ? navigation.goBack() : selectShop(shop.id)
          }>
          {shop.id === current?.id && (
            <StatusChip label="Current" icon="check" tone="accent" />
          )}
        </ListRow>
      )}
    />
  );
}
