import type {ReactElement} from 'react';
import {
  ListRow,
  Notice,
  Page,
  RowGroup,
  SectionHeading,
  Text,
} from '../../../components';
import {signOut, useOptionalShop, useRead, useSession} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {useAction} from '../../../utils/useAction';
import {AlertChannels} from '../components/AlertChannels';
import {AlertSettings} from '../components/AlertSettings';

export function SettingsScreen(): ReactElement {
  const {navigate} = useAppNavigation();
  const shop = useOptionalShop();
  const account = useRead('getAccount').data;
  const {serverUrl} = useSession();
  const leaving = useAction();
  return (
    <Page title="Settings">
      {shop && (
        <>
          <SectionHeading title="Shop" />
          <RowGroup>
            <ListRow
              icon="storefront"
              title="Shop details"
              subtitle={`${shop.name} · ${shop.currency} · ${shop.timeZone}`}
              onPress={() => navigate('ShopDetails')}
            />
            <ListRow
              icon="swap-horiz"
              title="Switch or add a shop"
              onPress={() => navigate('ShopPicker')}
            />
            <ListRow
              icon="vpn-key"
              title="Pre-order service"
              subtitle="The key that it sends orders with"
              onPress={() => navigate('ServiceKeys')}
            />
            <ListRow
              icon="file-download"
              title="Export"
              subtitle="Your books as spreadsheets"
              onPress={() => navigate('Export')}
            />
          </RowGroup>
          <AlertSettings />
          <AlertChannels />
        </>
      )}
      <SectionHeading title="Account" />
      {leaving.error ? (
        <Notice tone="negative" message={leaving.error} />
      ) : null}
      <RowGroup>
        <ListRow
          icon="lock-outline"
          title="Change password"
          onPress={() => navigate('NewPassword')}
        />
        <ListRow
          icon="logout"
          title="Sign out"
          subtitle={account?.email}
          onPress={() => leaving.run(signOut)}
        />
        <ListRow
          icon="delete-outline"
          iconTone="negative"
          title="Delete account"
          titleTone="negative"
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" tone="muted" align="center">
        Server: {serverUrl}
      </Text>
    </Page>
  );
}
