import type {Dashboard} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, RowGroup, useFormat} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';

/** Shown while the figures below it may be missing something from the pre-order service. */
export function FeedPointer({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {feedNoticeCount: count, feedQuietSince: since} = dashboard;
  if (!count && !since) return null;
  const problems = count ? `${plural(count, 'thing')} to check` : '';
  const lastOrder = since ? `Last order: ${format.dayTime(since)}` : '';
  return (
    <RowGroup>
      <ListRow
        icon="warning-amber"
        iconTone="warning"
        title={since ? 'No orders at a busy time' : 'Pre-order service'}
        subtitle={[lastOrder, problems].filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('ServiceKeys')}
      />
    </RowGroup>
  );
}
