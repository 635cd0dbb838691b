import type {Order, OrderLine} from '@coffee/domain';
import {Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Card, KeyValue, useFormat} from '../../../components';

export const describeLine = ({qty, name, size}: OrderLine): string =>
  `${qty} × ${name}${size ? ` (${size})` : ''}`;

/** What was ordered, at the names and prices of the time. */
export function OrderLines({
  order,
}: {
  order: Pick<Order, 'lines' | 'total'>;
}): ReactElement {
  const format = useFormat();
  const rest = order.lines.reduce(
    (left, line) => left - line.qty * line.price,
    order.total,
  );
  return (
    <Card>
      {order.lines.map((line, index) => (
        <KeyValue
          key={index}
          label={describeLine(line)}
          value={format.money(line.qty * line.price)}
        />
      ))}
      {rest !== 0 && order.lines.length > 0 && (
        <KeyValue
          label={rest < 0 ? 'Discount' : 'Other charges'}
          value={format.money(rest)}
        />
      )}
      {order.lines.length > 0 && <Divider width={1} />}
      <KeyValue strong label="Total" value={format.money(order.total)} />
    </Card>
  );
}
