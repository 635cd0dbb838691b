import {formatDate, type Dashboard} from '@coffee/domain';
import type {ReactElement} from 'react';
import {FigureCard, useFormat, type Format} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';

function comparison(
  {date, revenue, lastWeek}: Dashboard,
  format: Format,
): string | undefined {
  if (!lastWeek) return undefined;
  const weekday = formatDate(date, 'EEEE');
  if (lastWeek.revenue === 0)
    return `Last ${weekday}: nothing by this time, ${format.money(lastWeek.dayRevenue)} in all`;
  const gap = revenue - lastWeek.revenue;
  const standing =
    gap === 0
      ? 'Level with'
      : `${format.money(Math.abs(gap))} ${gap > 0 ? 'ahead of' : 'behind'}`;
  return `${standing} last ${weekday} at this time`;
}

/** The day's sales, beside those of the same weekday last week up to the same time. */
export function SalesCards({dashboard}: {dashboard: Dashboard}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {date, revenue, orderCount, averageCheck, lastWeek} = dashboard;
  const day = {from: date, to: date};
  const then = lastWeek?.orderCount ? lastWeek : undefined;
  const versus = (figure: string): string =>
    `vs ${figure} last ${formatDate(date, 'EEE')}`;
  const openOrders = (): void => navigation.navigate('Orders', day);
  return (
    <>
      <FigureCard
        wide
        icon="payments"
        label="Revenue"
        value={format.money(revenue)}
        note={comparison(dashboard, format)}
        tone={revenue > 0 ? 'positive' : 'text'}
        onPress={() =>
          navigation.popTo('Tabs', {screen: 'Finance', params: {...day}})
        }
      />
      <FigureCard
        label="Orders"
        value={format.number(orderCount)}
        note={then && versus(format.number(then.orderCount))}
        onPress={openOrders}
      />
      <FigureCard
        label="Average check"
        value={format.money(averageCheck)}
        note={then && versus(format.money(then.averageCheck))}
        onPress={openOrders}
      />
    </>
  );
}
