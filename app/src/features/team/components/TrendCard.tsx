import {formatDate, periodAround, type BaristaFigures} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Card,
  KeyValue,
  LineChart,
  Text,
  useFormat,
} from '../../../components';
import {Chips} from './Chips';
import {oneDecimal, scoreText} from '../wording/scores';
import {useNotes} from '../useNotes';
import {explainChange, sideName, trendStatuses} from '../wording/findings';

/** A barista's weekly average beside that of the others, with the weeks of coaching notes marked. */
export function TrendCard({
  barista: {staffId, displayName: name, trend},
}: {
  barista: BaristaFigures;
}): ReactElement {
  const format = useFormat();
  const noted = new Set(
    useNotes(staffId).map(note => periodAround('week', note.date).from),
  );
  const [listed, setListed] = useState(false);
  const {weeks, recent, earlier} = trend;
  const own = weeks.map(week => week.averageRating);
  const others = weeks.map(week => week.others.averageRating);
  const lowest = Math.min(
    3,
    ...[...own, ...others].map(value => Math.floor(value ?? 5)),
  );
  const notes = weeks.map(week =>
    noted.has(week.from) ? (week.averageRating ?? lowest) : null,
  );
  const hasNotes = notes.some(value => value !== null);
  return (
    <Card>
      <Chips statuses={trendStatuses(trend)} />
      <KeyValue label={sideName(recent, format)} value={scoreText(recent)} />
      <KeyValue label="8 weeks before" value={scoreText(earlier)} />
      <Text variant="label" tone="muted">
        {explainChange(trend)}
      </Text>
      {own.some(value => value !== null) && (
        <>
          <LineChart
            description={`Weekly average rating of ${name} and of the others, over ${weeks.length} weeks${hasNotes ? ', with coaching notes marked' : ''}`}
            labels={weeks.map(week => formatDate(week.from, 'd MMM'))}
            series={[
              {label: [...name].slice(0, 10).join(''), values: own},
              {label: 'Others', values: others, tone: 'muted'},
              ...(hasNotes
                ? [{label: 'Note', values: notes, marks: true}]
                : []),
            ]}
            range={[lowest, 5]}
            formatValue={oneDecimal}
          />
          {listed &&
            weeks.map(week => (
              <KeyValue
                key={week.from}
                label={`From ${formatDate(week.from, 'd MMM')}${noted.has(week.from) ? ', note' : ''}`}
                value={scoreText(week)}
              />
            ))}
          <Button
            variant="plain"
            label={listed ? 'Hide the weeks' : 'Show each week'}
            onPress={() => setListed(!listed)}
          />
        </>
      )}
    </Card>
  );
}
