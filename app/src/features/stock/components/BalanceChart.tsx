import {
  formatDate,
  lastDays,
  measuresToSay,
  type StockItem,
} from '@coffee/domain';
import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  FilterChips,
  LineChart,
  LoadState,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {failedWith, useRead} from '../../../store';

const USUAL_RANGE = 30;
const RANGES = [7, USUAL_RANGE, 90].map(days => ({
  value: days,
  label: `${days} days`,
}));
const HEIGHT = 180;

export const BalanceChart = memo(function BalanceChart({
  id,
  unit,
  minLevel,
}: Pick<StockItem, 'id' | 'unit' | 'minLevel'>): ReactElement | null {
  const format = useFormat();
  const [range, setRange] = useState(USUAL_RANGE);
  const query = useRead('getBalanceHistory', {
    id,
    ...lastDays(range, format.today),
  });
  const balances = query.data?.days.map(day => day.balance) ?? [];
  const largest = Math.max(minLevel, ...balances.map(Math.abs));
  const [measure] = measuresToSay(largest, unit, format.system);
  const minimum = format.quantityIn(
    minLevel,
    format.measureFor(minLevel, unit, measure),
  );
  // Offline, the history below already says that it has not been loaded.
  if (
    !query.data &&
    failedWith(query.error, 'offline') &&
    range === USUAL_RANGE
  )
    return null;
  return (
    <Card>
      <Row spread wrap gap="xs">
        <Text bold role="heading" aria-level={2}>
          Balance by day{query.data && `, ${measure.name}`}
        </Text>
        {minLevel > 0 && (
          <Text
            variant="caption"
            bold
            tone="warning">{`- - Min. ${minimum}`}</Text>
        )}
      </Row>
      <View style={styles.plot}>
        <LoadState query={query}>
          {({days}) => (
            <LineChart
              height={HEIGHT}
              description={
                `Balance over ${range} days, from ${format.quantity(balances[0] ?? 0, unit)} ` +
                `to ${format.quantity(balances.at(-1) ?? 0, unit, minLevel)}. Minimum ${minimum}.`
              }
              labels={days.map(({date}) => formatDate(date, 'd MMM'))}
              series={[
                {
                  label: 'Balance',
                  values: balances.map(qty => qty / measure.qty),
                },
              ]}
              formatValue={value =>
                format.number(value, {maximumFractionDigits: 3})
              }
              level={
                minLevel > 0
                  ? {value: minLevel / measure.qty, label: ''}
                  : undefined
              }
            />
          )}
        </LoadState>
      </View>
      <FilterChips
        label="Chart range"
        options={RANGES}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
});

const styles = StyleSheet.create({plot: {minHeight: HEIGHT}});
