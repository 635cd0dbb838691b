import type {ReactElement} from 'react';
import {Page} from '../../../components';
import {useParams} from '../../../utils/navigation';
import {OrderFacts} from '../components/OrderFacts';

export function OrderDetailScreen(): ReactElement {
  const {id} = useParams<'OrderDetail'>();
  return (
    <Page title="Order">
      <OrderFacts id={id} />
    </Page>
  );
}
