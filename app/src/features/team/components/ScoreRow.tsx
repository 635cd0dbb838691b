import {FEWEST_TO_COMPARE, type Score} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, type Status} from '../../../components';
import {plural} from '../../../utils/plural';
import {Chips} from './Chips';
import {oneDecimal, scoreText} from '../wording/scores';

interface Props {
  title: string;
  score: Score;
  /** What the others got for the same thing. */
  others?: Score;
  subtitle?: string;
  statuses: Status[];
  onPress?: () => unknown;
}

/** A barista, drink or time of day, with its average over its count. */
export function ScoreRow({
  score,
  others,
  statuses,
  ...row
}: Props): ReactElement {
  const subtitle = others?.ratingCount
    ? `Others: ${scoreText(others)}`
    : row.subtitle;
  return (
    <ListRow
      {...row}
      subtitle={subtitle}
      value={score.ratingCount ? `${oneDecimal(score.averageRating)} ★` : '—'}
      valueTone={score.ratingCount < FEWEST_TO_COMPARE ? 'muted' : 'text'}
      valueNote={plural(score.ratingCount, 'rating')}
      accessibilityLabel={[
        `${row.title}: ${scoreText(score)}`,
        ...statuses.map(({label}) => label),
        subtitle,
      ]
        .filter(Boolean)
        .join(', ')}>
      <Chips statuses={statuses} />
    </ListRow>
  );
}
