import {
  FEWEST_TO_COMPARE,
  isNegative,
  type Period,
  type Ratings,
} from '@coffee/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Card,
  Fill,
  Icon,
  Meter,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {plural} from '../../../utils/plural';
import {oneDecimal, percent, scoreText} from '../wording/scores';
import {periodName} from './PeriodMenu';
import {STARS} from './Stars';

/** An average with its count and period, beside how many ratings gave each number of stars. */
export function SpreadCard({
  ratings,
  period,
  children,
}: {
  ratings: Ratings;
  /** Left out for all time. */
  period?: Period;
  children?: ReactNode;
}): ReactElement {
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const {averageRating, ratingCount, negativeShare, spread} = ratings;
  const when = period ? periodName(period, format) : 'All time';
  const counts = spread.map(count => format.number(count));
  const countWidth =
    Math.max(...counts.map(count => count.length)) * 7.5 * fontScale;
  return (
    <Card>
      <Text variant="label" tone="muted">
        {when}
      </Text>
      <Row wrap gap="lg">
        <View
          accessible
          role="group"
          aria-label={`Average: ${scoreText(ratings)}, ${when}`}
          style={styles.summary}>
          <Row gap="xs">
            <Text variant="figure">{oneDecimal(averageRating)}</Text>
            <Icon name="star" tone="accent" />
          </Row>
          <Text variant="label" tone="muted">
            {plural(ratingCount, 'rating')}
          </Text>
          {ratingCount > 0 && (
            <Text variant="label" tone="muted">
              {ratingCount < FEWEST_TO_COMPARE
                ? 'Small sample'
                : `${percent(negativeShare)} negative`}
            </Text>
          )}
        </View>
        <View style={styles.bars}>
          {[...STARS].reverse().map(stars => (
            <Row
              key={stars}
              accessible
              role="group"
              aria-label={`${plural(stars, 'star')}: ${counts[stars - 1]}`}>
              <Text variant="caption" tone="muted">
                {stars}
              </Text>
              <Fill>
                <Meter
                  share={(spread[stars - 1] ?? 0) / ratingCount}
                  tone={isNegative(stars) ? 'negative' : 'accent'}
                />
              </Fill>
              <Text
                variant="caption"
                tone="muted"
                align="right"
                style={{minWidth: countWidth}}>
                {counts[stars - 1]}
              </Text>
            </Row>
          ))}
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 2, flexShrink: 1},
  bars: {flexGrow: 1, flexBasis: 120, gap: 2},
});
