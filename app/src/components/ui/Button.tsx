import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {
  radius,
  size,
  space,
  themedStyles,
  useColors,
  type TextTone,
} from '../../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: 'solid' | 'outline' | 'plain';
  destructive?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone is ambiguous, as in a list of like buttons. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  destructive,
  icon,
  busy,
  disabled,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const main = destructive ? 'negative' : 'accent';
  const tone: TextTone = variant === 'solid' ? 'onAccent' : main;
  return (
    <Touchable
      once
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'solid' ? {backgroundColor: colors[main]} : styles[variant],
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text bold tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: size.control,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  outline: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  plain: {minHeight: size.target, paddingHorizontal: space.sm},
}));
