import type {BaristaFigures, Period, TeamRatings} from '@coffee/domain';
import type {ReactElement} from 'react';
import {RowGroup} from '../../../components';
import {
  DAY_PART_NAMES,
  NEEDS_HELP,
  standingStatuses,
  TIME_STANDINGS,
} from '../wording/findings';
import {oneDecimal} from '../wording/scores';
import {hardTimeName} from '../wording/worthALook';
import {PeriodHeading} from './PeriodHeading';
import {ScoreRow} from './ScoreRow';

interface Props {
  parts: BaristaFigures['dayParts'];
  period: Period;
  /** Each part is set against the other baristas at that time, and not against the rest of the day. */
  ofBarista?: boolean;
}

export function DayParts({
  parts,
  period,
  ofBarista,
}: Props): ReactElement | null {
  const rated = parts.filter(part => part.ratingCount > 0);
  if (rated.length === 0) return null;
  return (
    <>
      <PeriodHeading title="By time of day" period={period} />
      <RowGroup>
        {rated.map(part => {
          const own =
            part.standing === 'below' ? [NEEDS_HELP] : standingStatuses(part);
          return (
            <ScoreRow
              key={part.part}
              title={DAY_PART_NAMES[part.part]}
              score={part}
              others={ofBarista ? part.others : undefined}
              statuses={ofBarista ? own : TIME_STANDINGS[part.standing]}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

/** The shop's hard hours, and its ratings through the day. */
export function ShopTimes({
  team,
  period,
}: {
  team: TeamRatings;
  period: Period;
}): ReactElement {
  return (
    <>
      {team.hardTimes.length > 0 && (
        <>
          <PeriodHeading title="Hard hours" period={period} />
          <RowGroup>
            {team.hardTimes.map(time => (
              <ScoreRow
                key={hardTimeName(time)}
                title={hardTimeName(time)}
                subtitle={`The same baristas and drinks get ${oneDecimal(time.expected)} at other times. Another pair of hands may help.`}
                score={time}
                statuses={TIME_STANDINGS.below}
              />
            ))}
          </RowGroup>
        </>
      )}
      <DayParts parts={team.dayParts} period={period} />
    </>
  );
}
