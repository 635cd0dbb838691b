import {lastDays, type Period} from '@coffee/domain';
import type {ReactElement} from 'react';
import {EmptyState, Spinner, useFormat} from '../../../components';
import {RATING_DAYS} from '../../../config';
import {useRead} from '../../../store';

/** For a period in which a barista did not work. It leads to the time when they last did. */
export function NoWork({
  staffId,
  onPeriod,
}: {
  staffId: string;
  onPeriod: (period: Period) => void;
}): ReactElement {
  const format = useFormat();
  const reads = [
    useRead('listShifts', {staffId, limit: 1}),
    useRead('listFeedback', {staffId, limit: 1}),
  ];
  if (reads.some(read => read.isPending)) return <Spinner />;
  const dates = reads.flatMap(read => read.data?.items[0]?.date ?? []);
  const last = dates.sort().at(-1);
  const withoutHistory = reads.every(read => read.data)
    ? 'Their shifts and ratings appear here once the pre-order service sends them.'
    : 'Choose another period to look further back.';
  return (
    <EmptyState
      icon="event-busy"
      title="No work in this period"
      message={
        last
          ? `Their last shift or rating: ${format.day(last)}.`
          : withoutHistory
      }
      action={
        last
          ? {
              label: `Show their last ${RATING_DAYS} days`,
              onPress: () => onPeriod(lastDays(RATING_DAYS, last)),
            }
          : undefined
      }
    />
  );
}
