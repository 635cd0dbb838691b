import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {StackParams} from '../utils/navigation';
import {useColors} from '../utils/theme';
import {FocusedOnly} from './FocusedOnly';
import {MainTabs} from './MainTabs';
import {screens} from './screens';
import {tabIcons} from './tabs';

const Stack = createStackNavigator<StackParams>();

export function RootStack(): ReactElement {
  const colors = useColors();
  return (
    <NavigationContainer
      documentTitle={{enabled: false}}
      theme={{
        ...DefaultTheme,
        colors: {...DefaultTheme.colors, background: colors.page},
      }}>
      <Stack.Navigator
        screenOptions={{headerShown: false, cardStyle: styles.card}}
        screenLayout={({children}) => <FocusedOnly>{children}</FocusedOnly>}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {Object.entries(screens)
          .filter(([name]) => !(name in tabIcons))
          .map(([name, load]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackParams}
              getComponent={load}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

// Keeps a screen to the window's height in the browser, so that its own list scrolls.
const styles = StyleSheet.create({card: {flex: 1}});
