import type {Period, Shift} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  ListPage,
  ListRow,
  Row,
  useFormat,
  type PageProps,
  type Status,
} from '../../../components';
import {usePaged, useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {BaristaMenu} from './BaristaMenu';
import {Chips} from './Chips';
import {PeriodMenu} from './PeriodMenu';
import {scoreText} from '../wording/scores';
import {shiftStatuses} from '../wording/findings';

function ShiftRow({shift}: {shift: Shift}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {now} = useShop();
  const {id, date, openedAt, closedAt, cashDifference} = shift;
  const end =
    closedAt &&
    (format.dateOf(closedAt) === date
      ? format.time(closedAt)
      : format.dayTime(closedAt));
  const cash: Status[] = cashDifference
    ? [
        {
          label: `Cash ${format.signedMoney(cashDifference)}`,
          icon: 'payments',
          tone: cashDifference < 0 ? 'negative' : 'muted',
        },
      ]
    : [];
  return (
    <ListRow
      title={shift.staffName}
      subtitle={`${end ? `${format.time(openedAt)} – ${end}` : `Since ${format.time(openedAt)}`}\n${scoreText(shift)}`}
      value={format.money(shift.revenue)}
      valueNote={plural(shift.ordersServed, 'order')}
      onPress={() => navigation.navigate('ShiftDetail', {id})}>
      <Chips statuses={[...shiftStatuses(shift, now()), ...cash]} />
    </ListRow>
  );
}

/** Shifts by date, as a whole page. */
export function ShiftList({
  initialStaffId,
  ...page
}: PageProps & {initialStaffId?: string}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const [staffId, setStaffId] = useState(initialStaffId);
  const [period, setPeriod] = useState<Period>();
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
