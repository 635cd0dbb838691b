import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
  inputRef: (input: {focus: () => void} | null) => void;
}

/** Joins any field to react-hook-form: `<TextField label="Name" {...useField(control, 'name')} />`. */
export function useField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(
  control: Control<Values, unknown, Output>,
  name: Name,
): BoundField<FieldPathValue<Values, Name>> {
  const {
    field: {value, onChange, onBlur, ref: inputRef},
    fieldState,
  } = useController({control, name});
  return {value, onChange, onBlur, inputRef, error: fieldState.error?.message};
}
