import {daysIn, formatDate, lastDays, type Period} from '@coffee/domain';
import type {ReactElement} from 'react';
import {LineChart, Text, useFormat} from '../../../components';
import {useRead} from '../../../store';

/** Revenue by day. One day is shown with the six before it, since a single point makes no line. */
export function RevenueChart({period}: {period: Period}): ReactElement | null {
  const format = useFormat();
  const shown = daysIn(period) === 1 ? lastDays(7, period.to) : period;
  const {data} = useRead('getFinanceReport', shown);
  if (!data) return null;
  const pattern =
    data.days.length <= 7
      ? 'EEE'
      : data.days.length <= 366
        ? 'd MMM'
        : 'd MMM yy';
  return (
    <>
      <Text variant="caption" tone="muted">
        Revenue by day, {format.period(shown)}
      </Text>
      {data.sales === 0 ? (
        <Text tone="muted">No sales on these days</Text>
      ) : (
        <LineChart
          height={136}
          description={`Revenue by day, ${format.money(data.sales)} in all`}
          labels={data.days.map(day => formatDate(day.date, pattern))}
          series={[
            {
              label: 'Revenue',
              values: data.days.map(day =>
                day.date > format.today ? null : day.sales,
              ),
            },
          ]}
          formatValue={value => format.shortMoney(Math.round(value))}
        />
      )}
    </>
  );
}
