import type {ServiceKey} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  ActionError,
  Button,
  ListPage,
  ListRow,
  SectionHeading,
  Spinner,
  Text,
  useFormat,
} from '../../../components';
import {call, newId, useAll, useRead} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAction} from '../../../utils/useAction';
import {FeedOverview} from '../../feed';
import {NewKeySheet} from '../components/NewKeySheet';

export function ServiceKeysScreen(): ReactElement {
  const format = useFormat();
  const keys = useAll('listServiceKeys');
  const feed = useRead('getFeedStatus');
  const action = useAction();
  const [secret, setSecret] = useState<string>();

  function create(): Promise<void> {
    const id = newId();
    return action.run(async () => {
      let {key} = await call('createServiceKey', {id});
      if (!key) {
        // The first answer was lost, and with it the only sight of that key.
        await call('revokeServiceKey', {id});
        ({key} = await call('createServiceKey', {id: newId()}));
      }
      setSecret(key ?? undefined);
    });
  }

  async function revoke({id, hint}: ServiceKey): Promise<void> {
    const agreed = await confirm({
      title: `Revoke the key ending ${hint}?`,
      message:
        'A service that uses it can no longer send orders or read your menu.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (agreed) await action.run(() => call('revokeServiceKey', {id}));
  }

  const hasKey = Boolean(keys.data?.length);
  const hasSent = Object.values(feed.data?.lastArrivals ?? {}).some(Boolean);
  const isInUse = hasKey || hasSent || Boolean(feed.data?.notices.length);
  const add = {label: 'Create key', onPress: create};
  return (
    <>
      <ListPage
        title="Pre-order service"
        query={keys}
        items={keys.data}
        onRefresh={() => Promise.all([keys.refetch(), feed.refetch()])}
        empty={{icon: 'vpn-key', title: 'No key yet', action: add}}
        header={
          <>
            {isInUse && (
              <>
                <FeedOverview />
                <SectionHeading
                  title="Keys"
                  action={hasKey ? add : undefined}
                />
              </>
            )}
            <Text tone="muted">
              With a key, your pre-order service reads this shop’s menu and
              sends its orders, shifts and feedback.
            </Text>
            {action.busy && <Spinner />}
            <ActionError action={action} />
          </>
        }
        renderItem={key => (
          <ListRow
            title={`Key ending ${key.hint}`}
            subtitle={`${key.lastUsedAt ? `Last used: ${format.dayTime(key.lastUsedAt)}` : 'Not used yet'}\nCreated: ${format.dayTime(key.createdAt)}`}
            trailing={
              <Button
                destructive
                variant="plain"
                label="Revoke"
                accessibilityLabel={`Revoke key ending ${key.hint}`}
                onPress={() => revoke(key)}
              />
            }
          />
        )}
      />
      {secret ? (
        <NewKeySheet secret={secret} onClose={() => setSecret(undefined)} />
      ) : null}
    </>
  );
}
