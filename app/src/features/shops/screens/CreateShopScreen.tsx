import {useState, type ReactElement} from 'react';
import {call, newId, selectShop} from '../../../store';
import {ShopForm} from '../components/ShopForm';

export function CreateShopScreen(): ReactElement {
  const [id] = useState(newId);
  return (
    <ShopForm
      onSave={async values => {
        await call('createShop', {id, ...values});
        await selectShop(id);
      }}
    />
  );
}
