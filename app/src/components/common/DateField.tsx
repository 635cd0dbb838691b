import DateTimePicker from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {useColors} from '../../utils/theme';
import {FieldButton, type FieldProps} from '../ui/FieldFrame';
import {Sheet} from './Sheet';

/** Dates are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
}

// Noon exists on every day in every zone; midnight does not.
const noonOf = (date: string): Date => parseISO(`${date}T12:00`);

export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const picker = open && (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.accent}
      value={noonOf(value)}
      minimumDate={min ? noonOf(min) : undefined}
      maximumDate={max ? noonOf(max) : undefined}
      onDismiss={close}
      onValueChange={(_, date) => {
        close();
        onChange(format(date, 'yyyy-MM-dd'));
      }}
    />
  );
  return (
    <>
      <FieldButton
        {...field}
        icon="event"
        text={format(noonOf(value), 'EEE d MMM yyyy')}
        onPress={() => setOpen(true)}
      />
      {picker && Platform.OS === 'ios' ? (
        <Sheet title={field.label} onClose={close}>
          {picker}
        </Sheet>
      ) : (
        picker
      )}
    </>
  );
}
