import {useLayoutEffect, useRef} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {ignoreSecond, tapOf, type Tap} from '../../utils/doubleTap';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** A double tap counts once. It always does where the first tap takes the control away. */
  once?: boolean;
}

/** Anything tappable: a button to assistive technology, which dips while pressed. */
export function Touchable({
  style,
  disabled,
  once,
  onPress,
  ...rest
}: Props): ReactElement {
  const tap = useRef<Tap>(undefined);
  useLayoutEffect(() => () => ignoreSecond(tap.current), []);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={event => {
        tap.current = tapOf(event);
        if (once) ignoreSecond(tap.current);
        return onPress?.(event);
      }}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.75, transform: [{scale: 0.97}]},
  disabled: {opacity: 0.5},
});
