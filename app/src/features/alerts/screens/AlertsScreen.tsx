import type {Alert} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ActionError, Button, ListPage, ListRow, Row} from '../../../components';
import {Text, useFormat} from '../../../components';
import {call, usePaged} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {useAction} from '../../../utils/useAction';
import {openAlert} from '../useAlerts';
import {useUnread} from '../useUnread';

const LOOKS = {
  low_rating: {icon: 'star-half', tone: 'negative'},
  low_stock: {icon: 'inventory-2', tone: 'warning'},
} as const;

function AlertRow({alert}: {alert: Alert}): ReactElement {
  const format = useFormat();
  const {icon, tone} = LOOKS[alert.kind];
  return (
    <ListRow
      icon={icon}
      iconTone={alert.read ? 'muted' : tone}
      title={alert.title}
      titleTone={alert.read ? 'muted' : 'text'}
      onPress={() => openAlert(alert)}>
      <Text
        variant="label"
        tone={alert.read ? 'muted' : 'text'}
        numberOfLines={2}>
        {alert.body}
      </Text>
      <Text variant="caption" tone="muted">
        {!alert.read && (
          <Text bold variant="caption" tone="accent">
            {'Unread · '}
          </Text>
        )}
        {format.time(alert.createdAt)} · {alert.shopName}
      </Text>
    </ListRow>
  );
}

/** Every alert of all the owner's shops, newest first. */
export function AlertsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const alerts = usePaged('listInbox');
  const unread = useUnread();
  const action = useAction();
  // Up to the newest one listed, so that one arriving just now stays unread.
  const until = alerts.data?.[0]?.createdAt;
  return (
    <ListPage
      title="Alerts"
      query={alerts}
      items={alerts.data}
      keyOf={alert => `${alert.shopId} ${alert.seq}`}
      sectionOf={alert => format.day(format.dateOf(alert.createdAt))}
      renderItem={alert => <AlertRow alert={alert} />}
      header={
        unread &&
        until && (
          <>
            <Row spread wrap>
              <Text bold>{unread} unread</Text>
              <Button
                variant="plain"
                label="Mark all read"
                busy={action.busy}
                onPress={() => action.run(() => call('markInboxRead', {until}))}
              />
            </Row>
            <ActionError action={action} />
          </>
        )
      }
      empty={{
        icon: 'notifications-none',
        title: 'No alerts yet',
        message:
          'Low ratings and low stock in any of your shops are kept here.',
        action: {
          label: 'Alert settings',
          onPress: () => navigation.navigate('Settings'),
        },
      }}
    />
  );
}
