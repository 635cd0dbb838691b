import {lastDays, type Dashboard} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  ListRow,
  RowGroup,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {needsOf} from '../needs';

/** Enough for Saturday's till to be seen on Tuesday. */
const TILL_DAYS = 4;

export function NeedsYou({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {data: openOrders = []} = useAll('listPurchaseOrders');
  const {data: recentShifts = []} = useAll(
    'listShifts',
    lastDays(TILL_DAYS, format.today),
  );
  const needs = needsOf({...dashboard, openOrders, recentShifts}, format);
  if (needs.length === 0) return null;
  return (
    <>
      <SectionHeading title="Needs you" />
      <RowGroup>
        {needs.map(({open, ...row}) => (
          <ListRow
            key={row.icon}
            {...row}
            iconTone="warning"
            onPress={() => open(navigation)}
          />
        ))}
      </RowGroup>
    </>
  );
}
