import NetInfo from '@react-native-community/netinfo';
import {focusManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {engine} from './engine';
import {queryClient} from './queries';

/** Tells the engine what the system knows of the network. Gives a function that stops it. */
export function watchNetwork(): () => void {
  const {connection, state} = engine;
  NetInfo.configure({
    reachabilityUrl: `${state.getState().serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({status}) => status === 200,
    reachabilityShortTimeout: 30_000,
    reachabilityRequestTimeout: 8000,
    // Android's own check asks Google, which says nothing of a server in the back room.
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  const stops = [
    NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
      if (isConnected === false || isInternetReachable === false) {
        connection.lost();
      } else if (!connection.isOnline()) connection.probe();
    }),
    connection.state.subscribe(
      ({online}) => online && queryClient.invalidateQueries(),
    ),
  ];
  const foreground = AppState.addEventListener('change', status => {
    focusManager.setFocused(status === 'active');
    if (status !== 'active') return;
    connection.probe();
    state.getState().workspace?.flush();
    queryClient.refetchQueries({type: 'active', stale: true});
  });
  return () => {
    stops.forEach(stop => stop());
    foreground.remove();
  };
}
