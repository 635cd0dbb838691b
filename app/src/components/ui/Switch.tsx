import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {radius, size, themedStyles} from '../../utils/theme';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRAVEL = 20;

/** A bare switch, named by `label`. The platform's own is too small a target in the browser. */
export function Switch({
  label,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(
    () => ({
      transform: [
        {translateX: withTiming(value ? TRAVEL : 0, {duration: 150})},
      ],
    }),
    [value],
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.thumb, slide]} />
      </View>
    </Touchable>
  );
}

export function SwitchRow({
  hint,
  ...control
}: Props & {hint?: string}): ReactElement {
  return (
    <ListRow
      title={control.label}
      subtitle={hint}
      trailing={<Switch {...control} />}
    />
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    width: 64,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: {
    width: 28 + TRAVEL,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  on: {backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
