import {formatDate, type Trend} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {Button, Card, KeyValue, LineChart, Text} from '../../../components';
import {Chips} from './Chips';
import {oneDecimal, scoreText} from '../wording/scores';
import {explainTrend, trendStatuses} from '../wording/findings';

/** A barista's weekly average beside that of the others. */
export function TrendCard({
  name,
  trend,
}: {
  name: string;
  trend: Trend;
}): ReactElement {
  const [listed, setListed] = useState(false);
  const {weeks, recent, earlier} = trend;
  const own = weeks.map(week => week.averageRating);
  const others = weeks.map(week => week.others.averageRating);
  const lowest = Math.min(
    3,
    ...[...own, ...others].map(value => Math.floor(value ?? 5)),
  );
  return (
    <Card>
      <Chips statuses={trendStatuses(trend)} />
      <KeyValue label="Last 4 weeks" value={scoreText(recent)} />
      <KeyValue label="8 weeks before" value={scoreText(earlier)} />
      <Text variant="label" tone="muted">
        {explainTrend(trend)}
      </Text>
      {own.some(value => value !== null) && (
        <>
          <LineChart
            description={`Weekly average rating of ${name} and of the others, over ${weeks.length} weeks`}
            labels={weeks.map(week => formatDate(week.from, 'd MMM'))}
            series={[
              {label: [...name].slice(0, 16).join(''), values: own},
              {label: 'Others', values: others, tone: 'muted'},
            ]}
            range={[lowest, 5]}
            formatValue={oneDecimal}
          />
          {listed &&
            weeks.map(week => (
              <KeyValue
                key={week.from}
                label={`From ${formatDate(week.from, 'd MMM')}`}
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
