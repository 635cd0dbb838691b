import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {HeaderContent} from '../components';
import {Bell} from '../features/alerts';
import {LinkFollowUp} from '../features/auth/components/LinkFollowUp';
import {SyncBanner} from '../features/sync/components/SyncBanner';
import {SyncHost} from '../features/sync/components/SyncHost';
import {selectShop, useOptionalShop, useSession} from '../store';
import type {StackParams} from '../utils/navigation';
import {useColors} from '../utils/theme';
import {BrowserBack} from './BrowserBack';
import {FocusedOnly} from './FocusedOnly';
import {MainTabs} from './MainTabs';
import {screens} from './screens';
import {tabIcons} from './tabs';

type Name = keyof StackParams;

const Stack = createStackNavigator<StackParams>();

const SIGNED_OUT: Name[] = ['SignIn'];
const WITHOUT_SHOP: Name[] = [
  'ShopPicker',
  'CreateShop',
  'Settings',
  'NewPassword',
  'DeleteAccount',
];
const IN_SHOP = [
  'Tabs',
  ...Object.keys(screens).filter(
    name => !(name in tabIcons) && name !== 'SignIn',
  ),
] as Name[];

export function RootStack(): ReactElement {
  const colors = useColors();
  const {signedIn} = useSession();
  const {id: shopId, name: shopName} = useOptionalShop() ?? {};
  const names = shopId ? IN_SHOP : signedIn ? WITHOUT_SHOP : SIGNED_OUT;
  const header = useMemo(
    () => ({shopName, bell: <Bell />, banner: signedIn && <SyncBanner />}),
    [shopName, signedIn],
  );

  // An only shop counts as chosen, so that it stays open when a second one appears.
  useEffect(() => {
    if (shopId) selectShop(shopId);
  }, [shopId]);

  return (
    <HeaderContent value={header}>
      <NavigationContainer
        key={shopId ?? names[0]}
        documentTitle={{enabled: false}}
        theme={{
          ...DefaultTheme,
          colors: {...DefaultTheme.colors, background: colors.page},
        }}>
        <Stack.Navigator
          screenOptions={{headerShown: false, cardStyle: styles.card}}
          screenLayout={({children}) => <FocusedOnly>{children}</FocusedOnly>}>
          {names.map(name => {
            const load = name === 'Tabs' ? () => MainTabs : screens[name];
            return (
              load && (
                <Stack.Screen key={name} name={name} getComponent={load} />
              )
            );
          })}
        </Stack.Navigator>
        <BrowserBack />
        {shopId ? <SyncHost /> : null}
        {signedIn && <LinkFollowUp />}
      </NavigationContainer>
    </HeaderContent>
  );
}

// Keeps a screen to the window's height in the browser, so that its own list scrolls.
const styles = StyleSheet.create({card: {flex: 1}});
