import type {ReactElement} from 'react';
import {Linking, Platform} from 'react-native';
import {Button, Column, Notice, Text} from '../../../components';
import {call, setServerUrl, signIn, useSession} from '../../../store';
import {useAction} from '../../../utils/useAction';
import {reachServer} from '../reachServer';
import {appLinkOf, useLink, type SignInLink} from '../signInLink';

/** The link is spent only by a tap, so a mail scanner that opens it does no harm. */
export function LinkSignIn({link}: {link: SignInLink}): ReactElement {
  const {serverUrl} = useSession();
  const action = useAction();
  const {token, server = serverUrl} = link;

  async function spend(): Promise<void> {
    if (server !== serverUrl) await setServerUrl(server);
    const tokens = await reachServer(call('verifyMagicLink', {token}));
    useLink.setState({justUsed: true});
    await signIn(tokens);
  }

  return (
    <Column gap="lg">
      <Text>
        Your link signs you in to <Text bold>{server}</Text>.
      </Text>
      {serverUrl !== '' && server !== serverUrl && (
        <Notice
          tone="warning"
          message={`This device has been using ${serverUrl}. Continue only if you asked for this link.`}
        />
      )}
      {action.error ? <Notice tone="negative" message={action.error} /> : null}
      <Button
        label="Sign in with this link"
        busy={action.busy}
        onPress={() => action.run(spend)}
      />
      {Platform.OS === 'web' && (
        <Button
          variant="outline"
          label="Open in the phone app"
          onPress={() => Linking.openURL(appLinkOf(token, server))}
        />
      )}
      <Button
        variant="plain"
        label="Sign in another way"
        onPress={() => useLink.setState({link: undefined})}
      />
    </Column>
  );
}
