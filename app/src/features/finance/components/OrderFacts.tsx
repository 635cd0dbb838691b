import {amountOf, type Order} from '@coffee/domain';
import {Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  KeyValue,
  LoadState,
  Notice,
  StatusChip,
  Text,
  useFormat,
} from '../../../components';
import {useAll, useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {paymentText, statusOf} from '../wording';
import {OrderLines} from './OrderLines';

function Refunds({order: {refunds, total}}: {order: Order}): ReactElement {
  const format = useFormat();
  return (
    <Card accessibilityLabel="Refunds">
      <Text bold>Refunds</Text>
      {refunds.map(({id, at, amount}) => (
        <KeyValue
          key={id ?? ''}
          label={format.dayTime(at)}
          value={format.money(-amount)}
          tone="negative"
        />
      ))}
      <Divider width={1} />
      <KeyValue
        strong
        label="Left after refunds"
        value={format.money(total - amountOf(refunds))}
      />
    </Card>
  );
}

export function OrderFacts({id}: {id: string}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const query = useRead('getOrder', {id});
  const staff = useAll('listStaff').data;
  return (
    <LoadState query={query}>
      {order => {
        const {shiftId, completedAt} = order;
        const barista = staff?.find(one => one.id === order.staffId);
        return (
          <>
            {order.status === 'refunded' && !completedAt && (
              <Notice
                tone="warning"
                message="The service says that this order was refunded, but never that it was completed. So Finance shows neither a sale nor a refund for it."
              />
            )}
            <OrderLines order={order} />
            {order.refunds.length > 0 && <Refunds order={order} />}
            <Card>
              <StatusChip {...statusOf(order)} />
              <KeyValue label="Placed" value={format.dayTime(order.placedAt)} />
              {completedAt && (
                <KeyValue
                  label="Completed"
                  value={format.dayTime(completedAt)}
                />
              )}
              <KeyValue
                label="Payment"
                value={paymentText(order.paymentMethod)}
              />
              {barista && (
                <KeyValue label="Barista" value={barista.displayName} />
              )}
              <KeyValue label="Reference" value={order.id} />
            </Card>
            {shiftId && (
              <Button
                variant="outline"
                icon="schedule"
                label="Open its shift"
                onPress={() =>
                  navigation.navigate('ShiftDetail', {id: shiftId})
                }
              />
            )}
          </>
        );
      }}
    </LoadState>
  );
}
