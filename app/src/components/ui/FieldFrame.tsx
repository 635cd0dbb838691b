import {useRef, type ReactElement, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, size, space, themedStyles} from '../../utils/theme';
import {useShownWhenInvalid} from './formFields';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface FieldProps {
  label: string;
  /** Keeps the label for assistive technology only, where a row already says what the field is. */
  hideLabel?: boolean;
  /** Where the label alone is ambiguous, as in a list of like fields. */
  accessibilityLabel?: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const frame = useRef<View>(null);
  useShownWhenInvalid(frame, !!error);
  return (
    <View ref={frame} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" bold>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="label" tone="negative" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function useFieldBox(
  {error, disabled}: Pick<FieldProps, 'error' | 'disabled'>,
  focused = false,
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.box,
    focused && styles.focused,
    !!error && styles.invalid,
    disabled && styles.disabled,
  ];
}

interface ButtonProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that opens a picker. Its accessible name is "label: value". */
export function FieldButton({
  text,
  placeholder = 'Choose',
  icon,
  onPress,
  ...field
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.accessibilityLabel ?? field.label}: ${text ?? placeholder}`}
        disabled={field.disabled}
        onPress={onPress}
        style={useFieldBox(field)}>
        <Text tone={text ? 'text' : 'muted'} style={styles.text}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors => ({
  field: {gap: 6},
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {borderColor: colors.negative},
  disabled: {backgroundColor: colors.mutedSoft},
  text: {flex: 1, paddingVertical: space.sm},
}));
