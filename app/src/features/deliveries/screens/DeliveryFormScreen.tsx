import type {Purchasing} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {LoadState, Page} from '../../../components';
import {useAll, useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {EditDelivery} from '../components/EditDelivery';
import {NewDelivery} from '../components/NewDelivery';

/** Presets are a convenience: a delivery can be typed without them. */
const NO_HISTORY: Purchasing = {lastDeliveries: [], lastPurchases: []};

export function DeliveryFormScreen(): ReactElement {
  const {id, ...order} = useParams<'DeliveryForm'>() ?? {};
  const items = useAll('listStockItems');
  const purchasing = useRead('getPurchasing');
  const saved = useRead('getDelivery', id ? {id} : null);
  const known = useMemo(
    () => ({
      items: new Map(items.data?.map(item => [item.id, item])),
      purchasing: purchasing.data ?? NO_HISTORY,
    }),
    [items.data, purchasing.data],
  );
  // An open form stays open, even if its delivery is deleted on another phone.
  const [delivery, setDelivery] = useState(saved.data);
  if (saved.data && saved.data !== delivery) setDelivery(saved.data);

  if (items.data && !purchasing.isPending) {
    if (!id) return <NewDelivery order={order} known={known} />;
    if (delivery) return <EditDelivery delivery={delivery} known={known} />;
  }
  return (
    <Page title={id ? 'Edit delivery' : 'Register delivery'}>
      <LoadState query={{...(items.data ? saved : items), data: undefined}}>
        {() => null}
      </LoadState>
    </Page>
  );
}
