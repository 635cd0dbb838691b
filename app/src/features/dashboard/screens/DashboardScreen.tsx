import {formatDate} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  FigureCard,
  FigureGrid,
  LoadState,
  Notice,
  Page,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {FeedPointer} from '../components/FeedPointer';
import {OpenShiftCard} from '../components/OpenShiftCard';

export function DashboardScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const dashboard = useRead('getDashboard');
  const keys = useRead('listServiceKeys');
  // Offline, the figures may be of an earlier day: the heading is theirs, not the clock's.
  const date = dashboard.data?.date ?? format.today;
  const day = {from: date, to: date};
  const openOrders = (): void => navigation.navigate('Orders', day);

  return (
    <Page onRefresh={dashboard.refetch}>
      <SectionHeading
        title={
          date === format.today
            ? `Today, ${formatDate(date, 'd MMMM')}`
            : formatDate(date, 'EEEE, d MMMM')
        }
      />
      {dashboard.data && <FeedPointer dashboard={dashboard.data} />}
      <LoadState query={dashboard}>
        {({
          revenue,
          orderCount,
          averageCheck,
          openShift,
          lowStockCount,
          newNegativeFeedbackCount,
        }) => (
          <FigureGrid>
            <FigureCard
              wide
              icon="payments"
              label="Revenue"
              value={format.money(revenue)}
              tone={revenue > 0 ? 'positive' : 'text'}
              onPress={() =>
                navigation.popTo('Tabs', {screen: 'Finance', params: {...day}})
              }
            />
            <FigureCard
              label="Orders"
              value={format.number(orderCount)}
              onPress={openOrders}
            />
            <FigureCard
              label="Average check"
              value={format.money(averageCheck)}
              onPress={openOrders}
            />
            <OpenShiftCard shift={openShift} />
            <FigureCard
              label="Low stock"
              value={format.number(lowStockCount)}
              status={
                lowStockCount > 0
                  ? {label: 'To order', icon: 'warning-amber', tone: 'warning'}
                  : undefined
              }
              onPress={() => navigation.navigate('LowStock')}
            />
            <FigureCard
              label="Negative feedback"
              value={format.number(newNegativeFeedbackCount)}
              status={
                newNegativeFeedbackCount > 0
                  ? {label: 'To review', icon: 'feedback', tone: 'negative'}
                  : undefined
              }
              onPress={() =>
                navigation.navigate('FeedbackList', {
                  negative: true,
                  unreviewed: true,
                })
              }
            />
          </FigureGrid>
        )}
      </LoadState>
      {keys.data?.items.length === 0 && (
        <Notice
          message="Orders, shifts and feedback appear once your pre-order service is connected."
          action={{
            label: 'Connect',
            onPress: () => navigation.navigate('ServiceKeys'),
          }}
        />
      )}
    </Page>
  );
}
