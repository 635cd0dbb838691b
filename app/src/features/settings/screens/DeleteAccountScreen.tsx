import {nameKey} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  FormPage,
  ListRow,
  LoadState,
  Notice,
  RowGroup,
  TextField,
} from '../../../components';
import {deleteAccount, useAll, useOptionalShop, useRead} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {plural} from '../../../utils/plural';

export function DeleteAccountScreen(): ReactElement {
  const shops = useAll('listShops');
  const account = useRead('getAccount');
  const shop = useOptionalShop() ?? shops.data?.[0];
  const expected = shop?.name ?? account.data?.email;
  const [typed, setTyped] = useState('');
  const count = shops.data?.length ?? 0;

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title:
        count > 0
          ? `Delete your account and ${plural(count, 'shop')}?`
          : 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (agreed) await deleteAccount(typed);
  }

  return (
    <FormPage
      destructive
      title="Delete account"
      saveLabel="Delete account"
      dirty={false}
      saveDisabled={!expected || nameKey(typed) !== nameKey(expected)}
      onSave={remove}>
      <Notice
        tone="warning"
        message={
          count > 0
            ? 'These shops are deleted at once, with all their records and photos. Export anything that you must keep first.'
            : 'Your account is deleted at once.'
        }
      />
      {count > 0 && (
        <RowGroup>
          {shops.data?.map(({id, name, address}) => (
            <ListRow
              key={id}
              icon="storefront"
              iconTone="negative"
              title={name}
              subtitle={address}
            />
          ))}
        </RowGroup>
      )}
      <LoadState query={{...account, data: expected}}>
        {name => (
          <TextField
            label={`Type “${name}” to confirm`}
            autoCapitalize="none"
            autoCorrect={false}
            value={typed}
            onChange={setTyped}
          />
        )}
      </LoadState>
    </FormPage>
  );
}
