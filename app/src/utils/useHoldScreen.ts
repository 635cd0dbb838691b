import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useAppNavigation} from './navigation';

export interface Hold {
  busy: boolean;
  dirty: boolean;
}

/** Stops the platform's own ways out of a form: here the back button and swipe, during a save. */
export function useHoldScreen({busy}: Hold): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    navigation.setOptions({gestureEnabled: !busy && Platform.OS === 'ios'});
    if (!busy) return;
    const listener = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => listener.remove();
  }, [busy, navigation]);
}
