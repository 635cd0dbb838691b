import {isNotClosed, type Shift} from '@coffee/domain';
import type {ReactElement} from 'react';
import {FigureCard, useFormat} from '../../../components';
import {useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';

export function OpenShiftCard({shift}: {shift: Shift | null}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {now} = useShop();
  if (!shift) {
    return (
      <FigureCard
        wide
        icon="schedule"
        label="Open shift"
        value="None"
        tone="muted"
        onPress={() =>
          navigation.popTo('Tabs', {screen: 'Staff', params: {view: 'shifts'}})
        }
      />
    );
  }
  const day = format.dateOf(shift.openedAt);
  const since = `Since ${format.time(shift.openedAt)}${day === format.today ? '' : ` (${format.day(day)})`}`;
  return (
    <FigureCard
      wide
      icon="schedule"
      label="Open shift"
      value={shift.staffName}
      note={since}
      status={
        isNotClosed(shift, now())
          ? {label: 'Not closed', icon: 'warning-amber', tone: 'warning'}
          : undefined
      }
      onPress={() => navigation.navigate('ShiftDetail', {id: shift.id})}
    />
  );
}
