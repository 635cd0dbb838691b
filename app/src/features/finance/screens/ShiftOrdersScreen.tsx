import type {ReactElement} from 'react';
import {ListPage, useFormat} from '../../../components';
import {usePaged} from '../../../store';
import {useParams} from '../../../utils/navigation';
import {datedAt, OrderRow} from '../components/OrderRow';

export function ShiftOrdersScreen(): ReactElement {
  const format = useFormat();
  const orders = usePaged('listOrders', useParams<'ShiftOrders'>());
  return (
    <ListPage
      title="Shift’s orders"
      query={orders}
      items={orders.data}
      sectionOf={order => format.day(format.dateOf(datedAt(order)))}
      renderItem={order => <OrderRow order={order} />}
      empty={{icon: 'local-cafe', title: 'No orders in this shift'}}
    />
  );
}
