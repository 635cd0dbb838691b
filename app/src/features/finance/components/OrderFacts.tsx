import type {ReactElement} from 'react';
import {
  Button,
  Card,
  KeyValue,
  LoadState,
  StatusChip,
  useFormat,
} from '../../../components';
import {useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {orderStatuses, paymentMethods} from '../wording';
import {OrderLines} from './OrderLines';

export function OrderFacts({id}: {id: string}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const query = useRead('getOrder', {id});
  return (
    <LoadState query={query}>
      {order => {
        const {shiftId, completedAt, refundedAt} = order;
        return (
          <>
            <OrderLines order={order} />
            <Card>
              <StatusChip {...orderStatuses[order.status]} />
              <KeyValue label="Placed" value={format.dayTime(order.placedAt)} />
              {completedAt && (
                <KeyValue
                  label="Completed"
                  value={format.dayTime(completedAt)}
                />
              )}
              {refundedAt && (
                <KeyValue label="Refunded" value={format.dayTime(refundedAt)} />
              )}
              <KeyValue
                label="Payment"
                value={paymentMethods[order.paymentMethod]}
              />
              <KeyValue label="Order" value={order.id} />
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
