import type {FeedName} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, useFormat} from '../../../components';
import {useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';

const SCREENS = {
  orders: 'OrderDetail',
  shifts: 'ShiftDetail',
  feedback: 'FeedbackDetail',
} as const;

/** An order, shift or rating that a notice concerns. One that was never taken in has only its reference. */
export function RecordRow({
  feed,
  id,
  onLeave,
}: {
  feed: FeedName;
  id: string;
  onLeave: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const order = useRead('getOrder', feed === 'orders' ? {id} : null).data;
  const shift = useRead('getShift', feed === 'shifts' ? {id} : null).data;
  const rating = useRead('getFeedback', feed === 'feedback' ? {id} : null).data;
  const time = order?.placedAt ?? shift?.openedAt ?? rating?.createdAt;
  if (!time) return <ListRow title="Reference" subtitle={id} />;
  return (
    <ListRow
      title={`${format.dayTime(time)}${order ? ` · ${format.money(order.total)}` : ''}`}
      subtitle={id}
      onPress={() => {
        onLeave();
        navigation.navigate(SCREENS[feed], {id});
      }}
    />
  );
}
