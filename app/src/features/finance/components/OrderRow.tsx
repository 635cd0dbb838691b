import type {Order} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, StatusChip, useFormat} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {
  optionTexts,
  orderStatuses,
  paymentText,
  portionsText,
  statusOf,
} from '../wording';

export const datedAt = (order: Order): string =>
  order.completedAt ?? order.placedAt;

export function OrderRow({order}: {order: Order}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const status = statusOf(order);
  const options = [...new Set(order.lines.flatMap(optionTexts))].join(', ');
  const facts = `${format.time(datedAt(order))} · ${paymentText(order.paymentMethod)}`;
  return (
    <ListRow
      title={order.lines.map(portionsText).join(', ') || 'Order'}
      subtitle={options ? `${options}\n${facts}` : facts}
      value={format.money(order.total)}
      valueNote={order.tip ? `Tip ${format.money(order.tip)}` : undefined}
      onPress={() => navigation.navigate('OrderDetail', {id: order.id})}>
      {status !== orderStatuses.completed && <StatusChip {...status} />}
    </ListRow>
  );
}
