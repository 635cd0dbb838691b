import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import type {ComponentType} from 'react';

// Each area adds its routes to these two interfaces in its own routes.ts.
declare global {
  interface StackRoutes {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
  }
}

export type StackParams = {[Name in keyof StackRoutes]: StackRoutes[Name]};
export type TabParams = {[Name in keyof TabRoutes]: TabRoutes[Name]};
type AllParams = StackParams & TabParams;

/** An area's screens by route name. Each is a getter, so that its module loads when first opened. */
export type ScreenList = {[Name in keyof AllParams]?: () => ComponentType};

export type Navigation = StackNavigationProp<StackParams>;

/** To open a tab: `navigation.popTo('Tabs', {screen: 'Stock'})`. */
export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

/** The current screen's params: `useParams<'ItemDetail'>().id`. */
export function useParams<Name extends keyof AllParams>(): AllParams[Name] {
  return useRoute<RouteProp<AllParams, Name>>().params as AllParams[Name];
}
