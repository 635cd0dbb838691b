import {ROUTES} from '@coffee/domain';
import type {ReactElement} from 'react';
import {Notice} from '../../../components';
import {topicsOf} from '../../../services/api/routes';
import {useShop, useWaitingEdits} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';

/** Profit is the server's figure, so it lacks the edits that are still on the device. */
export function LeftOut(): ReactElement | null {
  const navigation = useAppNavigation();
  const {shop} = useShop();
  const {length} = useWaitingEdits().filter(
    ({shopId, route}) =>
      shopId === shop.id &&
      ROUTES.getProfitReport.topics.some(topic =>
        topicsOf(route).includes(topic),
      ),
  );
  if (length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`These figures do not include ${plural(length, 'waiting edit')}.`}
      action={{
        label: 'Show',
        onPress: () => navigation.navigate('WaitingEdits'),
      }}
    />
  );
}
