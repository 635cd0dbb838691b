import {setStringAsync} from 'expo-clipboard';
import type {ReactElement} from 'react';
import {Button, Notice, Sheet, Text} from '../../../components';
import {useSession} from '../../../store';
import {toast} from '../../../utils/toast';

export function NewKeySheet({
  secret,
  onClose,
}: {
  secret: string;
  onClose: () => void;
}): ReactElement {
  const {serverUrl} = useSession();
  async function copy(): Promise<void> {
    toast(
      (await setStringAsync(secret))
        ? 'Key copied'
        : 'Could not copy. Select the key and copy it by hand.',
    );
  }
  return (
    <Sheet
      title="Your new key"
      onClose={onClose}
      footer={<Button icon="content-copy" label="Copy key" onPress={copy} />}>
      <Notice
        tone="warning"
        message="It is shown only this once. Give it to your pre-order service and to nobody else."
      />
      <Text variant="label" tone="muted">
        Key
      </Text>
      <Text bold selectable testID="service-key">
        {secret}
      </Text>
      <Text variant="label" tone="muted">
        Server address
      </Text>
      <Text selectable>{serverUrl}</Text>
    </Sheet>
  );
}
