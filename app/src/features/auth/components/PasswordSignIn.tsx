import {credentials} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button, Column, Notice, TextField} from '../../../components';
import {call, setServerUrl, signIn, useSession} from '../../../store';
import {useAction} from '../../../utils/useAction';
import {useField} from '../../../utils/useField';
import {reachServer} from '../reachServer';
import {serverAddress} from '../serverAddress';
import {PasswordField} from './PasswordField';

export function PasswordSignIn(): ReactElement {
  const {serverUrl, expired, deleted} = useSession();
  const action = useAction();
  const [linkSentTo, setLinkSentTo] = useState<string>();
  const [serverShown, showServer] = useState(!serverUrl);
  // The address in use stands as it is: in the browser it is the page's own.
  const rules = credentials.extend({
    server: z.string().transform((text, context) => {
      if (text && text === serverUrl) return text;
      const {data, error} = serverAddress.safeParse(text);
      error?.issues.forEach(({message}) =>
        context.addIssue({code: 'custom', message}),
      );
      return data ?? z.NEVER;
    }),
  });
  const {control, handleSubmit, trigger, getValues, clearErrors} = useForm({
    resolver: zodResolver(rules),
    defaultValues: {email: '', password: '', server: serverUrl},
  });
  const serverField = useField(control, 'server');

  async function reach(server: string): Promise<void> {
    setLinkSentTo(undefined);
    if (server !== serverUrl) await setServerUrl(server);
  }

  const submit = (): Promise<void> =>
    action.run(
      handleSubmit(async ({server, ...given}) => {
        await reach(server);
        await signIn(await reachServer(call('login', given)));
      }),
    );

  async function sendLink(): Promise<void> {
    clearErrors();
    if (!(await trigger(['email', 'server'], {shouldFocus: true}))) return;
    const {email, server} = rules.omit({password: true}).parse(getValues());
    await reach(server);
    await reachServer(call('requestMagicLink', {email}));
    setLinkSentTo(email);
  }

  const addressProps = {autoCapitalize: 'none', autoCorrect: false} as const;
  return (
    <Column gap="lg">
      {expired && (
        <Notice message="Your sign-in has ended. Sign in again; any waiting edits are kept." />
      )}
      {deleted && (
        <Notice message="Your account is deleted, so its data has been removed from this device too." />
      )}
      {serverShown && (
        <TextField
          label="Server address"
          placeholder="shop.example.com"
          keyboardType="url"
          {...addressProps}
          {...serverField}
        />
      )}
      <TextField
        label="E-mail"
        keyboardType="email-address"
        autoComplete="email"
        {...addressProps}
        {...useField(control, 'email')}
      />
      <PasswordField
        label="Password"
        enterKeyHint="go"
        onSubmit={submit}
        {...useField(control, 'password')}
      />
      {action.error ? <Notice tone="negative" message={action.error} /> : null}
      {linkSentTo ? (
        <Notice
          tone="positive"
          message={`If ${linkSentTo} has an account, a sign-in link is on its way. It works once, and lets you set a new password.`}
        />
      ) : null}
      <Column gap="sm">
        <Button label="Sign in" busy={action.busy} onPress={submit} />
        <Button
          variant="outline"
          label="E-mail me a sign-in link"
          disabled={action.busy}
          onPress={() => action.run(sendLink)}
        />
        {!serverShown && (
          <Button
            variant="plain"
            icon="dns"
            label="Change server"
            onPress={() => showServer(true)}
          />
        )}
      </Column>
    </Column>
  );
}
