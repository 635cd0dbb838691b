import type {Period, Shift} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  ListPage,
  ListRow,
  Row,
  useFormat,
  type PageProps,
} from '../../../components';
import {usePaged, useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {BaristaMenu} from './BaristaMenu';
import {Chips} from './Chips';
import {PeriodMenu} from './PeriodMenu';
import {scoreText} from '../wording/scores';
import {hoursText, shiftStatuses} from '../wording/shifts';

function ShiftRow({shift}: {shift: Shift}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {now} = useShop();
  return (
    <ListRow
      title={shift.staffName}
      subtitle={`${hoursText(shift, format)}\n${scoreText(shift)}`}
      value={format.money(shift.revenue)}
      valueNote={plural(shift.ordersServed, 'order')}
      onPress={() => navigation.navigate('ShiftDetail', {id: shift.id})}>
      <Chips statuses={shiftStatuses(shift, now(), format)} />
    </ListRow>
  );
}

/** Shifts by date, as a whole page. */
export function ShiftList({
  initialStaffId,
  initialPeriod,
  ...page
}: PageProps & {
  initialStaffId?: string;
  initialPeriod?: Period;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const [staffId, setStaffId] = useState(initialStaffId);
  const [period, setPeriod] = useState(initialPeriod);
  const shifts = usePaged('listShifts', {staffId, ...period});

  function showAll(): void {
    setStaffId(undefined);
    setPeriod(undefined);
  }

  return (
    <ListPage
      {...page}
      query={shifts}
      items={shifts.data}
      sectionOf={shift => format.day(shift.date)}
      renderItem={shift => <ShiftRow shift={shift} />}
      header={
        <Row wrap style={{rowGap: 0}}>
          <PeriodMenu
            period={period}
            onChange={setPeriod}
            onClear={() => setPeriod(undefined)}
          />
          <BaristaMenu staffId={staffId} onChange={setStaffId} />
        </Row>
      }
      empty={
        staffId || period
          ? {
              icon: 'filter-list',
              title: 'No shifts match',
              action: {label: 'Show all shifts', onPress: showAll},
            }
          : {
              icon: 'schedule',
              title: 'No shifts yet',
              message:
                'Baristas open and close shifts in your pre-order service.',
              action: {
                label: 'Pre-order service',
                onPress: () => navigation.navigate('ServiceKeys'),
              },
            }
      }
    />
  );
}
