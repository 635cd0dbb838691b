import type {BaristaFigures} from '@coffee/domain';
import type {ReactElement} from 'react';
import {RowGroup, SectionHeading} from '../../../components';
import {DAY_PART_NAMES, standingStatuses} from '../wording/findings';
import {ScoreRow} from './ScoreRow';

interface Props {
  parts: BaristaFigures['dayParts'];
  /** Each part is set against the other baristas at that time, and not against the rest of the day. */
  ofBarista?: boolean;
}

export function DayParts({parts, ofBarista}: Props): ReactElement | null {
  const rated = parts.filter(part => part.ratingCount > 0);
  if (rated.length === 0) return null;
  return (
    <>
      <SectionHeading title="By time of day" />
      <RowGroup>
        {rated.map(part => (
          <ScoreRow
            key={part.part}
            title={DAY_PART_NAMES[part.part]}
            score={part}
            others={ofBarista ? part.others : undefined}
            statuses={standingStatuses(part)}
          />
        ))}
      </RowGroup>
    </>
  );
}
