import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {fontSize, size, useColors} from '../../utils/theme';
import {FieldFrame, useFieldBox} from '../ui/FieldFrame';
import type {DateFieldProps} from './DateField';

/** The browser's own date input. A date half typed or out of range is never passed on. */
export function DateField({
  value,
  onChange,
  min = '2000-01-01',
  max = '2099-12-31',
  ...field
}: DateFieldProps): ReactElement {
  const colors = useColors();
  const [typed, setTyped] = useState<{
    text: string;
    problem: string;
    over: string;
  }>();
  const unfinished = typed?.over === value ? typed : undefined;
  const [focused, setFocused] = useState(false);
  const error = field.error ?? unfinished?.problem;
  return (
    <FieldFrame {...field} error={error}>
      <View style={useFieldBox({...field, error}, focused)}>
        <input
          required
          type="date"
          aria-label={field.accessibilityLabel ?? field.label}
          aria-invalid={!!error}
          disabled={field.disabled}
          value={unfinished?.text ?? value}
          min={min}
          max={max}
          onChange={({target}) => {
            const valid = target.validity.valid;
            setTyped(
              valid
                ? undefined
                : {
                    text: target.value,
                    over: value,
                    problem: `${target.validationMessage} The date is still ${value}.`,
                  },
            );
            if (valid) onChange(target.value);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: size.target,
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.text,
            fontFamily: 'Roboto, system-ui, sans-serif',
            fontSize: fontSize.body,
          }}
        />
      </View>
    </FieldFrame>
  );
}
