import {addDays} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  DateField,
  RowGroup,
  SwitchRow,
  TextField,
  type TextFieldProps,
} from '../../../components';

const USUAL_DAYS_TO_PAY = 14;

export function InvoiceNumberField(
  field: Pick<TextFieldProps, 'value' | 'error' | 'onChange'>,
): ReactElement {
  return (
    <TextField
      label="Invoice number"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...field}
    />
  );
}

interface DueProps {
  /** The delivery's date. */
  date: string;
  value: string | null;
  error?: string;
  onChange: (dueDate: string | null) => void;
}

export function DueDateField({date, value, ...field}: DueProps): ReactElement {
  return (
    <>
      <RowGroup>
        <SwitchRow
          label="Pay later"
          value={value !== null}
          onChange={later =>
            field.onChange(later ? addDays(date, USUAL_DAYS_TO_PAY) : null)
          }
        />
      </RowGroup>
      {value !== null && (
        <DateField label="Due date" min={date} value={value} {...field} />
      )}
    </>
  );
}
