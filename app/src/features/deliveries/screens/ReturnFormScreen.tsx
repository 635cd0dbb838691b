import type {ReactElement} from 'react';
import {LoadState, Page} from '../../../components';
import {useAll, useOpened} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {RETURN_FORM_TITLE, ReturnForm} from '../components/ReturnForm';

export function ReturnFormScreen(): ReactElement {
  const {deliveryId} = useParams<'ReturnForm'>();
  const items = useAll('listStockItems');
  const delivery = useOpened('getDelivery', {id: deliveryId});
  if (items.data && delivery.data)
    return <ReturnForm delivery={delivery.data} stock={items.data} />;
  return (
    <Page title={RETURN_FORM_TITLE}>
      <LoadState query={{...(items.data ? delivery : items), data: undefined}}>
        {() => null}
      </LoadState>
    </Page>
  );
}
