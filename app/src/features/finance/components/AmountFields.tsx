import type {ReactElement} from 'react';
import {Column, FilterChips, MoneyField, TextField} from '../../../components';
import {useShop} from '../../../store';
import {useField} from '../../../utils/useField';
import type {ExpenseFormState} from '../form/values';

const COMMON_CATEGORIES = [
  'Rent',
  'Wages',
  'Utilities',
  'Supplies',
  'Repairs',
].map(name => ({value: name, label: name}));

/** How much an expense is, and what for. */
export function AmountFields({
  form: {control, formState},
  autoFocus,
}: {
  form: ExpenseFormState;
  autoFocus?: boolean;
}): ReactElement {
  const {shop} = useShop();
  const tax = useField(control, 'tax');
  const category = useField(control, 'category');
  return (
    <>
      <MoneyField
        label="Amount"
        autoFocus={autoFocus}
        {...useField(control, 'amount')}
      />
      {(shop.hasTax || !!formState.defaultValues?.tax) && (
        <MoneyField
          label="Tax included"
          hint="Only if you reclaim it"
          {...tax}
        />
      )}
      <Column gap="xs">
        <TextField label="Category" {...category} />
        <FilterChips
          label="Common categories"
          options={COMMON_CATEGORIES}
          value={category.value}
          onChange={category.onChange}
        />
      </Column>
    </>
  );
}
