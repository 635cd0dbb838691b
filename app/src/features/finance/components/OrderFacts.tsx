import type {ReactElement} from 'react';
import {
  Button,
  Card,
  KeyValue,
  LoadState,
  StatusChip,
  useFormat,
} from '../../../components';
import {useAll, useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {orderStatuses, paymentMethods} from '../wording';
import {OrderLines} from './OrderLines';

export function OrderFacts({id}: {id: string}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const query = useRead('getOrder', {id});
  const staff = useAll('listStaff').data;
  return (
    <LoadState query={query}>
      {order => {
        const {shiftId, completedAt, refundedAt} = order;
        const barista = staff?.find(one => one.id === order.staffId);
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
