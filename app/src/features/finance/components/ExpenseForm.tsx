import {nextDateProblem, type Series, type Transaction} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  DateField,
  FieldFrame,
  FormPage,
  Notice,
  Segments,
  showRefusedFields,
  TextField,
  useFormat,
} from '../../../components';
import {KeptError, useSave} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useField} from '../../../utils/useField';
import {PhotoField} from '../../photos';
import {agreesToBacklog, meantDate} from '../form/questions';
import {useExpenseForm, type ExpenseValues} from '../form/values';
import {dateText, RHYTHMS, rhythmText} from '../wording';
import {AmountFields} from './AmountFields';
import {TillField} from './Till';

type Fields = Omit<ExpenseValues, 'every'>;

interface Props {
  expense?: Transaction;
  /** What a new one starts with. */
  preset?: StackRoutes['ExpenseForm'];
}

/** Adds an expense, once or repeating, or edits the one given. */
export function ExpenseForm({expense, preset = {}}: Props): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const form = useExpenseForm(expense ?? preset);
  const {control} = form;
  const date = useField(control, 'date');
  const repeat = useField(control, 'every');
  const till = useField(control, 'shiftId');
  // A single expense that may have reached the server cannot become a repeating one.
  const [isOnItsWay, setOnItsWay] = useState(false);

  function leave(message: string): void {
    toast(message);
    navigation.goBack();
  }

  async function saveOnce(values: Fields): Promise<void> {
    const meant =
      values.date === expense?.date
        ? values.date
        : await meantDate(values.date, format);
    if (!meant) return;
    date.onChange(meant);
    const fields = {...values, date: meant};
    await (expense
      ? save('updateExpense', fields, expense)
      : save('createExpense', fields));
    leave(
      meant === format.today
        ? 'Expense saved'
        : `Expense saved (${dateText(meant, format)})`,
    );
  }

  async function saveRepeating(
    {date: nextDate, shiftId: _, ...fields}: Fields,
    every: Series['every'],
  ): Promise<void> {
    const message = nextDateProblem({nextDate, lastDate: null}, format.today);
    if (message) return form.setError('date', {message});
    const series = {...fields, every, nextDate};
    if (!(await agreesToBacklog(series, format))) return;
    try {
      await save('createSeries', series);
      leave('Repeating expense saved');
    } catch (error) {
      if (!(error instanceof KeptError)) throw error;
      // It may have booked some already, and a correction made here would not reach those.
      leave('Saved on this device, and waiting to be sent');
    }
  }

  const submit = form.handleSubmit(({every, ...fields}) =>
    every ? saveRepeating(fields, every) : saveOnce(fields),
  );

  return (
    <FormPage
      title={expense ? 'Edit expense' : 'Add expense'}
      dirty={form.formState.isDirty}
      onSave={() =>
        submit().catch(error => {
          setOnItsWay(error instanceof KeptError);
          showRefusedFields(form, error);
        })
      }>
      {expense?.deliveryId && (
        <Notice message="This expense came from a delivery. Changing it leaves the delivery and your stock as they are." />
      )}
      {expense?.seriesId && (
        <Notice message="This changes only this one, and not those that follow." />
      )}
      <AmountFields form={form} autoFocus={!expense} />
      <DateField label="Date" {...date} />
      {!expense && !preset.shiftId && (
        <FieldFrame
          label="Repeat"
          hint={
            repeat.value ? rhythmText(repeat.value, date.value) : undefined
          }>
          <Segments
            label="Repeat"
            options={[{value: null, label: 'Never'}, ...RHYTHMS]}
            value={repeat.value}
            onChange={repeat.onChange}
            disabled={isOnItsWay}
          />
        </FieldFrame>
      )}
      {!repeat.value && <TillField date={date.value} {...till} />}
      <TextField multiline label="Note" {...useField(control, 'note')} />
      <PhotoField label="Receipt photo" {...useField(control, 'photoUrl')} />
    </FormPage>
  );
}
