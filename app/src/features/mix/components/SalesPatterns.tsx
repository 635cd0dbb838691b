import {daysSinceMonday, eachDay, formatDate, groupBy} from '@coffee/domain';
import type {Period, ProductsReport} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  BarChart,
  Card,
  HorizontalBars,
  SectionHeading,
  useFormat,
} from '../../../components';
import {plural} from '../../../utils/plural';
import {paymentText} from '../../finance';

interface Props {
  report: ProductsReport;
  period: Period;
}

const hourText = (hour: number): string =>
  `${String(hour).padStart(2, '0')}:00`;

function ByHour({hours}: Pick<ProductsReport, 'hours'>): ReactElement {
  const format = useFormat();
  const busy = hours.filter(one => one.orderCount > 0).map(one => one.hour);
  const open = hours.slice(Math.min(...busy), Math.max(...busy) + 1);
  return (
    <>
      <SectionHeading title="Sales by hour" />
      <Card>
        <BarChart
          description={open
            .map(({hour, sales}) => `${hourText(hour)} ${format.money(sales)}`)
            .join(', ')}
          labels={open.map(({hour}) => String(hour))}
          series={[{label: 'Sales', values: open.map(({sales}) => sales)}]}
          formatValue={format.shortMoney}
        />
      </Card>
    </>
  );
}

/** As averages, since a month has five of some weekdays and four of others. */
function ByWeekday({report, period: {from, to}}: Props): ReactElement | null {
  const format = useFormat();
  const dates = groupBy(
    eachDay({from, to: to < format.today ? to : format.today}),
    date => daysSinceMonday(date) + 1,
  );
  if (dates.size < 2) return null;
  const bars = report.weekdays.flatMap(({weekday, sales}) => {
    const own = dates.get(weekday) ?? [];
    const value = Math.round(sales / own.length);
    return own[0]
      ? {label: formatDate(own[0], 'EEEE'), value, text: format.money(value)}
      : [];
  });
  return (
    <>
      <SectionHeading title="Average sales by weekday" />
      <Card>
        <HorizontalBars bars={bars} />
      </Card>
    </>
  );
}

/** When a period's sales were made, and how they were paid. */
export function SalesPatterns({report, period}: Props): ReactElement {
  const format = useFormat();
  return (
    <>
      <ByHour hours={report.hours} />
      <ByWeekday report={report} period={period} />
      <SectionHeading title="Sales by payment method" />
      <Card>
        <HorizontalBars
          bars={report.paymentMethods.map(
            ({paymentMethod, orderCount, sales}) => ({
              label: `${paymentText(paymentMethod)}, ${plural(orderCount, 'order')}`,
              value: sales,
              text: format.money(sales),
            }),
          )}
        />
      </Card>
    </>
  );
}
