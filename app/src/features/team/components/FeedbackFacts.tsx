import {isNegative, type Feedback, type Period} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Card,
  KeyValue,
  ListRow,
  Notice,
  Row,
  RowGroup,
  SectionHeading,
  StatusChip,
  Text,
  useFormat,
} from '../../../components';
import {useRead, type Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {OrderLines, statusOf} from '../../finance';
import {durationText, scoreText, statusesOf} from '../wording/scores';
import {Chips} from './Chips';
import {FeedbackReasons} from './FeedbackReasons';
import {Stars} from './Stars';

/** What the customer said, who served them, and what they ordered. */
export function FeedbackFacts({
  feedback,
  period,
}: {
  feedback: Marked<Feedback>;
  /** The period that the owner came from, for the barista's page. */
  period: Period | undefined;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {
    rating,
    comment,
    customerFirstName,
    createdAt,
    order,
    staffId,
    staffName,
    shiftId,
  } = feedback;
  const shift = useRead('getShift', shiftId ? {id: shiftId} : null).data;
  return (
    <>
      <Card>
        <Row spread wrap>
          <Stars rating={rating} size={28} />
          <Chips statuses={statusesOf(feedback)} />
        </Row>
        <Text selectable tone={comment ? 'text' : 'muted'}>
          {comment ?? 'No comment'}
        </Text>
        <Row wrap>
          {customerFirstName ? (
            <Text variant="label" bold>
              {customerFirstName}
            </Text>
          ) : null}
          <Text variant="label" tone="muted">
            {format.dayTime(createdAt)}
          </Text>
        </Row>
      </Card>
      {isNegative(rating) && <FeedbackReasons feedback={feedback} />}
      <RowGroup>
        {staffId && staffName ? (
          <ListRow
            icon="person"
            title={staffName}
            subtitle="Barista"
            onPress={() =>
              navigation.navigate('BaristaDetail', {id: staffId, period})
            }
          />
        ) : (
          <ListRow
            icon="person"
            iconTone="muted"
            title="Barista not known"
            subtitle="This rating counts against no one"
          />
        )}
        {shift && (
          <ListRow
            icon="schedule"
            title={`Shift from ${format.dayTime(shift.openedAt)}`}
            subtitle={`${scoreText(shift)} in this shift`}
            onPress={() => navigation.navigate('ShiftDetail', {id: shift.id})}
          />
        )}
      </RowGroup>
      <SectionHeading title="Order" />
      {order ? (
        <>
          <OrderLines order={order} />
          <Card>
            <StatusChip {...statusOf(order)} />
            <KeyValue label="Placed" value={format.dayTime(order.placedAt)} />
            {order.completedAt && order.completedAt !== order.placedAt && (
              <KeyValue
                label="Time to completion"
                value={durationText(order.placedAt, order.completedAt)}
              />
            )}
          </Card>
        </>
      ) : (
        <Notice
          tone="muted"
          message="The pre-order service has not sent this order yet."
        />
      )}
    </>
  );
}
