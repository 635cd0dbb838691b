import {field, lastDays, type Shift} from '@coffee/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {
  Button,
  ListRow,
  PickerField,
  RowGroup,
  useFormat,
} from '../../../components';
import {useAll, useRead} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {TransactionRow} from './TransactionRow';

/** A shift that is open on a date may have been opened a few days before. */
const DAYS_OPEN = 4;

interface FieldProps {
  date: string;
  /** The shift's id. */
  value: string | null;
  onChange: (shiftId: string | null) => void;
  error?: string;
}

/** Chooses among the tills that were open on a date. It draws nothing where there were none. */
export function TillField({
  date,
  value,
  onChange,
  error,
}: FieldProps): ReactElement | null {
  const format = useFormat();
  const isDate = field.date.safeParse(date).success;
  const recent = useRead(
    'listShifts',
    isDate ? lastDays(DAYS_OPEN, date) : null,
  );
  const open = recent.data?.items.filter(
    ({closedAt}) => !closedAt || format.dateOf(closedAt) >= date,
  );
  const isElsewhere = !!value && !open?.some(({id}) => id === value);
  const elsewhere = useRead('getShift', isElsewhere ? {id: value} : null).data;

  const [firstDate] = useState(date);
  const isLeftBehind = isElsewhere && !!open && date !== firstDate;
  useEffect(() => {
    if (isLeftBehind) onChange(null);
  }, [isLeftBehind, onChange]);

  const shifts = [...(open ?? []), ...(elsewhere ? [elsewhere] : [])];
  if (shifts.length === 0 && !value) return null;
  return (
    <PickerField
      label="Paid from the till"
      placeholder="Yes"
      options={[
        {value: null, label: 'No'},
        ...shifts.map(({id, staffName, openedAt}) => ({
          value: id,
          label: `${staffName}’s shift`,
          detail: `Opened: ${format.dayTime(openedAt)}`,
        })),
      ]}
      {...{value, onChange, error}}
    />
  );
}

/** Leads from an expense or a delivery to the shift that paid it. */
export function TillRow({shiftId: id}: {shiftId: string}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const shift = useRead('getShift', {id}).data;
  return (
    <RowGroup>
      <ListRow
        icon="payments"
        title="Paid from the till"
        subtitle={
          shift && `${shift.staffName} · ${format.dayTime(shift.openedAt)}`
        }
        onPress={() => navigation.navigate('ShiftDetail', {id})}
      />
    </RowGroup>
  );
}

/** What was paid from a shift's till, and a way to add to it. */
export function TillPayments({shift}: {shift: Shift}): ReactElement {
  const navigation = useAppNavigation();
  const {id: shiftId, date, cashPaidOut} = shift;
  const {data = []} = useAll(
    'listTransactions',
    cashPaidOut > 0 ? {type: 'expense', shiftId} : null,
  );
  return (
    <>
      {data.length > 0 && (
        <RowGroup>
          {data.map(expense => (
            <TransactionRow key={expense.id} transaction={expense} />
          ))}
        </RowGroup>
      )}
      <Button
        variant="outline"
        icon="add"
        label="Expense from this till"
        onPress={() => navigation.navigate('ExpenseForm', {shiftId, date})}
      />
    </>
  );
}
