import {useEffect, useState, type ReactElement} from 'react';
import {call, newId, selectShop, useShopInMaking} from '../../../store';
import {changedFields} from '../../../utils/changedFields';
import {ShopForm, type ShopValues} from '../components/ShopForm';

export function CreateShopScreen(): ReactElement {
  const [id] = useState(newId);
  useEffect(() => {
    useShopInMaking.setState({id});
    return () => useShopInMaking.setState({id: undefined});
  }, [id]);

  async function create(values: ShopValues): Promise<void> {
    // After a lost reply, this gives the shop as the earlier attempt made it.
    const shop = await call('createShop', {id, ...values});
    const changes = changedFields(values, shop);
    if (Object.keys(changes).length > 0) {
      await call('updateShop', {...changes, shopId: id, version: shop.version});
    }
    await selectShop(id);
  }

  return <ShopForm onSave={create} />;
}
