import type {Dashboard} from '@coffee/domain';
import type {ReactElement} from 'react';
import {FigureCard, useFormat} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';

/** How much stock is to order, and how much feedback to review. */
export function BacklogCards({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {lowStockCount, newNegativeFeedbackCount} = dashboard;
  return (
    <>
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
    </>
  );
}
