import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Overlays, Themed} from './src/components';
import {useBackgroundWork} from './src/features/alerts';
import {useSignInLinks} from './src/features/auth/signInLink';
import {DataGate} from './src/features/sync/components/DataGate';
import {RootStack} from './src/navigation/RootStack';

export function App(): ReactElement {
  useSignInLinks();
  useBackgroundWork();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Themed>
          <StatusBar style="light" />
          <DataGate>
            <RootStack />
          </DataGate>
          <Overlays />
        </Themed>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
