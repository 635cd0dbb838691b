import {field, LIMITS, type Transaction} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {
  Column,
  DateField,
  FilterChips,
  FormPage,
  MoneyField,
  Notice,
  showRefusedFields,
  TextField,
  useFormat,
} from '../../../components';
import {useSave} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {typed} from '../../../utils/typed';
import {useField} from '../../../utils/useField';
import {PhotoField} from '../../photos';

const COMMON_CATEGORIES = [
  'Rent',
  'Wages',
  'Utilities',
  'Supplies',
  'Repairs',
].map(name => ({value: name, label: name}));

/** Adds an expense, or edits the one given. */
export function ExpenseForm({expense}: {expense?: Transaction}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        amount: typed(
          format.parseMoney,
          field.positiveAmount,
          'Enter an amount',
        ),
        category: field.text(LIMITS.nameLength),
        date: field.date,
        note: field.note,
        photoUrl: field.photoUrl.nullable(),
      }),
    ),
    defaultValues: {
      amount: expense ? format.moneyText(expense.amount) : '',
      category: expense?.category ?? '',
      date: expense?.date ?? format.today,
      note: expense?.note ?? '',
      photoUrl: expense?.photoUrl ?? null,
    },
  });
  const {control} = form;
  const category = useField(control, 'category');

  const submit = form.handleSubmit(async values => {
    const fields = {
      ...values,
      category: values.category || null,
      note: values.note || null,
    };
    await (expense
      ? save('updateExpense', fields, expense)
      : save('createExpense', fields));
    toast(
      values.date === format.today
        ? 'Expense saved'
        : `Expense saved (${format.day(values.date)})`,
    );
    navigation.goBack();
  });

  return (
    <FormPage
      title={expense ? 'Edit expense' : 'Add expense'}
      dirty={form.formState.isDirty}
      onSave={() => submit().catch(error => showRefusedFields(form, error))}>
      {expense?.deliveryId && (
        <Notice message="This expense came from a delivery. Changing it leaves the delivery and your stock as they are." />
      )}
      <MoneyField
        label="Amount"
        autoFocus={!expense}
        {...useField(control, 'amount')}
      />
      <Column gap="xs">
        <TextField label="Category" {...category} />
        <FilterChips
          label="Common categories"
          options={COMMON_CATEGORIES}
          value={category.value}
          onChange={category.onChange}
        />
      </Column>
      <DateField label="Date" {...useField(control, 'date')} />
      <TextField multiline label="Note" {...useField(control, 'note')} />
      <PhotoField label="Receipt photo" {...useField(control, 'photoUrl')} />
    </FormPage>
  );
}
