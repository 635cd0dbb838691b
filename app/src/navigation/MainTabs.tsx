import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import type {TabParams} from '../utils/navigation';
import {FloatingTabBar} from './FloatingTabBar';
import {FocusedOnly} from './FocusedOnly';
import {screens} from './screens';
import {tabIcons} from './tabs';

const Tab = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => <FocusedOnly>{children}</FocusedOnly>}
      tabBar={props => <FloatingTabBar {...props} />}>
      {(Object.keys(tabIcons) as (keyof TabParams)[]).map(name => {
        const load = screens[name];
        return (
          load && <Tab.Screen key={name} name={name} getComponent={load} />
        );
      })}
    </Tab.Navigator>
  );
}
