import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {ApiError} from '../../store';

/** Puts the server's refusal of a form's fields beside them, and throws any other failure on. */
export function showRefusedFields<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
): void {
  const fields = Object.entries(
    (error instanceof ApiError && error.fields) || {},
  );
  if (
    fields.length === 0 ||
    fields.some(([name]) => !(name in form.getValues()))
  )
    throw error;
  for (const [name, message] of fields)
    form.setError(name as FieldPath<Values>, {message}, {shouldFocus: true});
}
