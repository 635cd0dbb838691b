import type {Feedback, FeedbackQuery} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Card, Icon, Row, Text, Touchable, useFormat} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {describeLine} from '../../finance';
import {reasonsText} from '../wording/reasons';
import {statusesOf} from '../wording/scores';
import {Chips} from './Chips';
import {Stars} from './Stars';

export interface Choice {
  checked: boolean;
  disabled: boolean;
  onPress: () => void;
}

interface Props {
  feedback: Marked<Feedback>;
  among: FeedbackQuery;
  /** Makes the card a checkbox. */
  choice?: Choice;
}

export function FeedbackCard({feedback, among, choice}: Props): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {id, rating, comment, order, staffName, createdAt} = feedback;
  const reasons = reasonsText(feedback.reasons);
  // A shift's ratings stand under no heading that gives their date.
  const when = (among.shiftId ? format.dayTime : format.time)(createdAt);
  const content = (
    <>
      <Row spread wrap>
        <Row>
          {choice && (
            <Icon
              name={choice.checked ? 'check-box' : 'check-box-outline-blank'}
              tone={choice.checked ? 'accent' : 'muted'}
            />
          )}
          <Stars rating={rating} />
        </Row>
        <Chips statuses={statusesOf(feedback)} />
      </Row>
      {comment ? <Text numberOfLines={3}>{comment}</Text> : null}
      {reasons ? (
        <Text variant="label" tone="warning">
          {feedback.reasonsFrom === 'suggested'
            ? `${reasons} (suggested)`
            : reasons}
        </Text>
      ) : null}
      {order && order.lines.length > 0 && (
        <Text variant="label" bold numberOfLines={2}>
          {order.lines.map(describeLine).join(', ')}
        </Text>
      )}
      <Text variant="label" tone="muted">
        {staffName ? `${when} · served by ${staffName}` : when}
      </Text>
    </>
  );
  return choice ? (
    <Touchable
      role="checkbox"
      aria-checked={choice.checked}
      disabled={choice.disabled}
      onPress={choice.onPress}>
      <Card>{content}</Card>
    </Touchable>
  ) : (
    <Card onPress={() => navigation.navigate('FeedbackDetail', {id, among})}>
      {content}
    </Card>
  );
}
