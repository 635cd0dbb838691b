import type {Feedback, FeedbackQuery} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Card, Row, Text, useFormat} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {describeLine} from '../../finance';
import {statusesOf} from '../wording/scores';
import {Chips} from './Chips';
import {Stars} from './Stars';

export function FeedbackCard({
  feedback,
  among,
}: {
  feedback: Marked<Feedback>;
  among: FeedbackQuery;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {id, rating, comment, order, staffName, createdAt} = feedback;
  return (
    <Card onPress={() => navigation.navigate('FeedbackDetail', {id, among})}>
      <Row spread wrap>
        <Stars rating={rating} />
        <Chips statuses={statusesOf(feedback)} />
      </Row>
      {comment ? <Text numberOfLines={3}>{comment}</Text> : null}
      {order && order.lines.length > 0 && (
        <Text variant="label" bold numberOfLines={2}>
          {order.lines.map(describeLine).join(', ')}
        </Text>
      )}
      <Text variant="label" tone="muted">
        {[format.time(createdAt), staffName && `served by ${staffName}`]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Card>
  );
}
