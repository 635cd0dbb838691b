import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {
  fontSize,
  size,
  space,
  themedStyles,
  useColors,
} from '../../utils/theme';
import {FieldFrame, useFieldBox, type FieldProps} from './FieldFrame';
import {useNextField} from './FieldOrder';
import {Text} from './Text';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<
      TextInputProps,
      'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'style'
    > {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Replaces the move to the next field. */
  onSubmit?: () => unknown;
  inputRef?: Ref<{focus: () => void}>;
  leading?: ReactNode;
  /** A unit as text, or a control. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  accessibilityLabel,
  hint,
  error,
  disabled,
  style,
  onChange,
  onBlur,
  onFocus,
  onSubmit,
  inputRef,
  leading,
  trailing,
  multiline,
  ...rest
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const next = useNextField(input, !disabled);
  useImperativeHandle(
    inputRef,
    () => ({focus: () => input.current?.focus()}),
    [],
  );
  return (
    <FieldFrame {...{label, hideLabel, hint, error, style}}>
      <View style={useFieldBox({error, disabled}, focused)}>
        {leading}
        <TextInput
          ref={input}
          aria-label={accessibilityLabel ?? label}
          aria-invalid={!!error}
          readOnly={disabled}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          enterKeyHint={multiline ? 'enter' : onSubmit ? 'done' : 'next'}
          submitBehavior={multiline ? 'newline' : 'submit'}
          // react-native-web knows only the older name of submitBehavior.
          blurOnSubmit={false}
          onSubmitEditing={multiline ? undefined : () => (onSubmit ?? next)()}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, multiline && styles.multiline]}
          {...rest}
        />
        {typeof trailing === 'string' ? (
          <Text tone="muted" numberOfLines={1} style={styles.unit}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontSize: fontSize.body,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 88,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  unit: {maxWidth: '50%'},
}));
