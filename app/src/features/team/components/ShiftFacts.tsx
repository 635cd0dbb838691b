import {expectedCash, isNotClosed, type Shift} from '@coffee/domain';
import {Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {
  Card,
  FigureCard,
  FigureGrid,
  KeyValue,
  ListRow,
  Notice,
  RowGroup,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useAll, useShop} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {TillPayments} from '../../finance';
import {Chips} from './Chips';
import {ShiftCheck} from './ShiftCheck';
import {durationText, scoreText} from '../wording/scores';
import {hoursText, shiftStatuses} from '../wording/shifts';

export function ShiftFacts({shift}: {shift: Shift}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const now = useShop().now();
  const {openedAt, closedAt, cashDifference} = shift;
  const isUnknown = useAll('listStaff').data?.every(
    ({id}) => id !== shift.staffId,
  );
  return (
    <>
      <RowGroup>
        <ListRow
          icon="person"
          title={shift.staffName}
          onPress={() =>
            isUnknown
              ? navigation.navigate('ServiceKeys')
              : navigation.navigate('BaristaDetail', {id: shift.staffId})
          }>
          <Chips statuses={shiftStatuses(shift, now, format)} />
        </ListRow>
      </RowGroup>
      {isNotClosed(shift, now) && (
        <Notice
          tone="warning"
          message="This shift has been open for more than 16 hours. It ends when it is closed in the barista tool, or when the next one opens."
        />
      )}
      <FigureGrid>
        <FigureCard
          label="Orders served"
          value={format.number(shift.ordersServed)}
          onPress={() =>
            navigation.navigate('ShiftOrders', {shiftId: shift.id})
          }
        />
        <FigureCard label="Revenue" value={format.money(shift.revenue)} />
      </FigureGrid>
      <Card>
        <KeyValue label="Opened" value={format.dayTime(openedAt)} />
        <KeyValue
          label="Closed"
          value={closedAt ? format.dayTime(closedAt) : '—'}
        />
        <KeyValue
          label={closedAt ? 'Length' : 'Open for'}
          value={durationText(openedAt, closedAt ?? now)}
        />
        {shift.refunds > 0 && (
          <KeyValue label="Refunds" value={format.money(shift.refunds)} />
        )}
        {shift.tips > 0 && (
          <KeyValue label="Tips" value={format.money(shift.tips)} />
        )}
        <KeyValue label="Average rating" value={scoreText(shift)} />
      </Card>
      {shift.overlaps.length > 0 && (
        <RowGroup>
          {shift.overlaps.map(other => (
            <ListRow
              key={other.id}
              icon="layers"
              title={`Overlaps ${other.staffName}’s shift`}
              subtitle={hoursText(other, format)}
              onPress={() => navigation.push('ShiftDetail', {id: other.id})}
            />
          ))}
        </RowGroup>
      )}
      <SectionHeading title="Cash" />
      <Card>
        <KeyValue
          label="Counted at open"
          value={format.money(shift.cashOpen)}
        />
        <KeyValue
          label="Cash orders"
          value={format.signedMoney(shift.cashTaken)}
        />
        <KeyValue
          label="Cash refunds"
          value={format.money(0 - shift.cashRefunds)}
        />
        {shift.cashPaidOut > 0 && (
          <KeyValue
            label="Paid from the till"
            value={format.money(-shift.cashPaidOut)}
          />
        )}
        {shift.cashDropped > 0 && (
          <KeyValue
            label="Dropped to the safe"
            value={format.money(-shift.cashDropped)}
          />
        )}
        <Divider width={1} />
        <KeyValue
          label="Expected in the till"
          value={format.money(expectedCash(shift))}
        />
        <KeyValue
          label="Counted at close"
          value={format.money(shift.cashClose)}
        />
        <Divider width={1} />
        <KeyValue
          strong
          label="Cash difference"
          value={
            cashDifference === null ? '—' : format.signedMoney(cashDifference)
          }
          tone={(cashDifference ?? 0) < 0 ? 'negative' : 'text'}
        />
      </Card>
      {shift.closedWithoutCount && (
        <Notice
          tone="muted"
          message="The difference appears once the barista tool sends the closing count."
        />
      )}
      <TillPayments shift={shift} />
      {closedAt && <ShiftCheck shift={shift} />}
      <SectionHeading title="Feedback" />
    </>
  );
}
