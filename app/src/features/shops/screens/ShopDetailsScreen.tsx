import type {ReactElement} from 'react';
import {call, useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {ShopForm} from '../components/ShopForm';

export function ShopDetailsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {shop} = useShop();
  return (
    <ShopForm
      shop={shop}
      onSave={async (_, changed) => {
        await call('updateShop', {...changed, version: shop.version});
        navigation.goBack();
      }}
    />
  );
}
