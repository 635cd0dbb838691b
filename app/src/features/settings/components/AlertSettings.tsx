import type {ReactElement} from 'react';
import {Linking, Platform} from 'react-native';
import {
  ActionError,
  Notice,
  RowGroup,
  SectionHeading,
  SwitchRow,
} from '../../../components';
import {call, useShop} from '../../../store';
import {useAction} from '../../../utils/useAction';
import {usePushPermission} from '../usePushPermission';

const TOGGLES = [
  {
    key: 'lowStockAlerts',
    label: 'Low stock',
    hint: 'When an item drops below its minimum',
  },
  {
    key: 'feedbackAlerts',
    label: 'Low ratings',
    hint: 'When a customer gives 3 stars or fewer',
  },
] as const;

export function AlertSettings(): ReactElement {
  const {shop} = useShop();
  const {permission, request} = usePushPermission();
  const action = useAction();
  const inBrowser = Platform.OS === 'web';

  async function change(
    key: (typeof TOGGLES)[number]['key'],
    on: boolean,
  ): Promise<void> {
    await call('updateShop', {[key]: on, version: shop.version});
    if (on && permission === 'undetermined') await request();
  }

  return (
    <>
      <SectionHeading title="Alerts" />
      {permission === 'denied' && (
        <Notice
          tone="warning"
          message={`Notifications are blocked, so look for alerts behind the bell. To change these switches, allow notifications in ${inBrowser ? 'your browser’s settings for this site' : 'your phone’s settings'}.`}
          action={
            inBrowser
              ? undefined
              : {label: 'Open settings', onPress: Linking.openSettings}
          }
        />
      )}
      {permission === 'undetermined' && (
        <Notice
          message="Allow notifications to see alerts outside the app."
          action={{label: 'Allow', onPress: request}}
        />
      )}
      <RowGroup>
        {TOGGLES.map(({key, label, hint}) => (
          <SwitchRow
            key={key}
            label={label}
            hint={hint}
            value={shop[key]}
            disabled={permission === 'denied' || action.busy}
            onChange={on => action.run(() => change(key, on))}
          />
        ))}
      </RowGroup>
      <ActionError action={action} />
    </>
  );
}
