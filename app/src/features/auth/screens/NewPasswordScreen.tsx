import {credentials, LIMITS, newPassword} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormPage, showRefusedFields, Text} from '../../../components';
import {call, useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {PasswordField} from '../components/PasswordField';

export function NewPasswordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const account = useRead('getAccount');
  const needsCurrent = account.data
    ? !account.data.canResetPassword
    : !account.isPending;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        password: newPassword,
        currentPassword: needsCurrent ? credentials.shape.password : z.string(),
      }),
    ),
    defaultValues: {password: '', currentPassword: ''},
  });
  const {control, handleSubmit, formState} = form;
  const current = useField(control, 'currentPassword');
  const save = handleSubmit(async values => {
    await call('setPassword', {
      password: values.password,
      currentPassword: values.currentPassword || undefined,
    });
    toast('Password changed');
    navigation.goBack();
  });
  return (
    <FormPage
      title="New password"
      dirty={formState.isDirty}
      onSave={() => save().catch(error => showRefusedFields(form, error))}>
      {needsCurrent && (
        <PasswordField
          label="Current password"
          hint="Forgotten it? Sign out, then sign in with an e-mailed link."
          {...current}
        />
      )}
      <PasswordField
        label="New password"
        autoComplete="new-password"
        hint={`At least ${LIMITS.passwordMin} characters`}
        {...useField(control, 'password')}
      />
      <Text variant="label" tone="muted">
        Your other devices will be signed out.
      </Text>
    </FormPage>
  );
}
