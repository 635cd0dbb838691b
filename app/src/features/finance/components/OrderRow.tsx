import type {Order} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, StatusChip, useFormat} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {describeLine, orderStatuses, paymentText, statusOf} from '../wording';

export const datedAt = (order: Order): string =>
  order.completedAt ?? order.placedAt;

export function OrderRow({order}: {order: Order}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const status = statusOf(order);
  return (
    <ListRow
      title={order.lines.map(describeLine).join(', ') || 'Order'}
      subtitle={`${format.time(datedAt(order))} · ${paymentText(order.paymentMethod)}`}
      value={format.money(order.total)}
      valueNote={order.tip ? `Tip ${format.money(order.tip)}` : undefined}
      onPress={() => navigation.navigate('OrderDetail', {id: order.id})}>
      {status !== orderStatuses.completed && <StatusChip {...status} />}
    </ListRow>
  );
}
