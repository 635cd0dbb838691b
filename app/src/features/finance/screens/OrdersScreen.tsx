import type {ReactElement} from 'react';
import {
  FigureCard,
  FigureGrid,
  ListPage,
  PeriodSelector,
  useFormat,
  usePeriod,
} from '../../../components';
import {usePaged, useRead} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {datedAt, OrderRow} from '../components/OrderRow';

export function OrdersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const selector = usePeriod(useParams<'Orders'>());
  const orders = usePaged('listOrders', selector.period);
  const report = useRead('getFinanceReport', selector.period).data;
  return (
    <ListPage
      title="Orders"
      query={orders}
      items={orders.data}
      sectionOf={order => format.day(format.dateOf(datedAt(order)))}
      empty={{
        icon: 'local-cafe',
        title: 'No orders in this period',
        message: 'Orders arrive from your pre-order service.',
        action: {
          label: 'Check the connection',
          onPress: () => navigation.navigate('ServiceKeys'),
        },
      }}
      header={
        <>
          <PeriodSelector {...selector} />
          {report && (
            <FigureGrid>
              <FigureCard
                label="Completed"
                value={format.number(report.orderCount)}
              />
              <FigureCard
                label="Average check"
                value={format.money(report.averageCheck)}
              />
            </FigureGrid>
          )}
        </>
      }
      renderItem={order => <OrderRow order={order} />}
    />
  );
}
