import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Overlays, Themed} from './src/components';
import {RootStack} from './src/navigation/RootStack';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Themed>
          <StatusBar style="light" />
          <RootStack />
          <Overlays />
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
