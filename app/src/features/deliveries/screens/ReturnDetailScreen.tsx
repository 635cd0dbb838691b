import {useState, type ReactElement} from 'react';
import {LoadState, Page} from '../../../components';
import {useRead} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {DeliveryPage} from './DeliveryDetailScreen';

/** A return is shown on its delivery, which stays open once the return is undone. */
export function ReturnDetailScreen(): ReactElement {
  const {id} = useParams<'ReturnDetail'>();
  const [deliveryId, setDeliveryId] = useState<string>();
  const query = useRead('getReturn', deliveryId ? null : {id});
  if (deliveryId) return <DeliveryPage id={deliveryId} />;
  if (query.data) setDeliveryId(query.data.deliveryId);
  return (
    <Page title="Delivery">
      <LoadState query={query}>{() => null}</LoadState>
    </Page>
  );
}
