import type {Feedback, Period} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Button, Card, Column, Text, useFormat} from '../../../components';
import {usePaged, type Paged} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {PeriodHeading} from './PeriodHeading';

const SHOWN = 3;

/** A barista's latest good ratings that have a comment. */
export const usePraise = (staffId: string, period: Period): Paged<Feedback> =>
  usePaged('listFeedback', {
    ...period,
    staffId,
    negative: false,
    commented: true,
    limit: 20,
  });

export function Praise({
  staffId,
  period,
}: {
  staffId: string;
  period: Period;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const format = useFormat();
  const praise = (usePraise(staffId, period).data ?? []).filter(
    ({comment}, i, all) => all.findIndex(one => one.comment === comment) === i,
  );
  if (praise.length === 0) return null;
  return (
    <>
      <PeriodHeading title="Praise" period={period} />
      <Card>
        {praise.slice(0, SHOWN).map(({id, comment, rating, date}) => (
          <Column key={id} gap="xs">
            <Text numberOfLines={4}>“{comment}”</Text>
            <Text variant="caption" tone="muted">
              {plural(rating, 'star')} · {format.day(date)}
            </Text>
          </Column>
        ))}
        <Button
          variant="plain"
          label="Read all the praise"
          onPress={() =>
            navigation.push('FeedbackList', {staffId, period, negative: false})
          }
        />
      </Card>
    </>
  );
}
