import {purchasingWithout, type Purchasing} from '@coffee/domain';
import {useMemo, type ReactElement} from 'react';
import {LoadState, Page} from '../../../components';
import {useAll, useOpened, usePaged, useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {EditDelivery} from '../components/EditDelivery';
import {NewDelivery} from '../components/NewDelivery';

/** Presets are a convenience: a delivery can be typed without them. */
const NO_HISTORY: Purchasing = {lastDeliveries: [], lastPurchases: []};

export function DeliveryFormScreen(): ReactElement {
  const {id, ...order} = useParams<'DeliveryForm'>() ?? {};
  const items = useAll('listStockItems');
  const purchasing = useRead('getPurchasing');
  const saved = useOpened('getDelivery', id ? {id} : null);
  const recent = usePaged('listDeliveries', id ? {} : null).data;
  const known = useMemo(() => {
    const history = purchasing.data ?? NO_HISTORY;
    return {
      items: new Map(items.data?.map(item => [item.id, item])),
      purchasing: id ? purchasingWithout(id, history, recent ?? []) : history,
    };
  }, [id, items.data, purchasing.data, recent]);

  if (items.data && !purchasing.isPending) {
    if (!id) return <NewDelivery order={order} known={known} />;
    if (saved.data) return <EditDelivery opened={saved.data} known={known} />;
  }
  return (
    <Page title={id ? 'Edit delivery' : 'Register delivery'}>
      <LoadState query={{...(items.data ? saved : items), data: undefined}}>
        {() => null}
      </LoadState>
    </Page>
  );
}
