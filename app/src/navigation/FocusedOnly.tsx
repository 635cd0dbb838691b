import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';

/** In the browser, screens behind the current one stay in the page: this takes them out of reach. */
export function FocusedOnly({children}: {children: ReactNode}): ReactElement {
  const focused = useIsFocused();
  return (
    <View style={[styles.screen, !focused && Platform.OS === 'web' && hidden]}>
      {children}
    </View>
  );
}

const hidden = {visibility: 'hidden'} as ViewStyle;
const styles = StyleSheet.create({screen: {flex: 1}});
