import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {ActionError, ListRow, LoadState, RowGroup} from '../../../components';
import {SectionHeading, SwitchRow} from '../../../components';
import {call, useRead} from '../../../store';
import {useAction} from '../../../utils/useAction';

/** Says how alerts reach the owner while the app is closed, on this server and this device. */
export function AlertChannels(): ReactElement {
  const channels = useRead('getAlertChannels');
  const email = useRead('getAccount').data?.email ?? 'you';
  const action = useAction();
  return (
    <>
      <SectionHeading title="While the app is closed" />
      <LoadState query={channels}>
        {({byMail, serverHasMail, serverHasPush}) => (
          <RowGroup>
            <SwitchRow
              label="Alerts by e-mail"
              hint={
                serverHasMail
                  ? `The alerts of all your shops go to ${email}`
                  : 'This server is not set up to send e-mail'
              }
              value={byMail && serverHasMail}
              disabled={!serverHasMail || action.busy}
              onChange={on =>
                action.run(() => call('setAlertChannels', {byMail: on}))
              }
            />
            <ListRow
              title="Push to your phone"
              subtitle={
                serverHasPush
                  ? 'This server passes each alert to its push service at once'
                  : 'This server is not set up to send pushes'
              }
            />
            <ListRow
              title="Background check"
              subtitle={
                Platform.OS === 'web'
                  ? 'Only the phone app does this. Here, alerts wait behind the bell'
                  : 'This phone looks for alerts when its system allows, at most every 15 minutes'
              }
            />
          </RowGroup>
        )}
      </LoadState>
      <ActionError action={action} />
    </>
  );
}
