import {worthOf, type Unit} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Column,
  FilterChips,
  MoneyField,
  QuantityField,
  useFormat,
} from '../../../components';
import type {MeasuredInput} from '../useMeasuredInput';

function MeasureChips({
  label,
  prefix = '',
  input: {measure, measures, chooseMeasure},
}: {
  label: string;
  prefix?: string;
  input: MeasuredInput;
}): ReactElement | null {
  if (measures.length < 2) return null;
  return (
    <FilterChips
      label={label}
      options={measures.map(({name}) => ({value: name, label: prefix + name}))}
      value={measure.name}
      onChange={name =>
        chooseMeasure(measures.find(one => one.name === name) ?? measure)
      }
    />
  );
}

export function MeasuredQuantityField({
  input,
  ...field
}: {
  input: MeasuredInput;
  label: string;
  unit: Unit;
  hint?: string;
  autoFocus?: boolean;
}): ReactElement {
  return (
    <Column gap="xs">
      <QuantityField {...field} {...input.field} measure={input.measure} />
      <MeasureChips label="Measured in" input={input} />
    </Column>
  );
}

/** A cost per measure, with what it makes `qty` worth. */
export function MeasuredCostField({
  input,
  qty,
  autoFocus,
}: {
  input: MeasuredInput;
  qty: number | undefined;
  autoFocus?: boolean;
}): ReactElement {
  const format = useFormat();
  const worth =
    qty && input.value !== undefined
      ? `stock worth ${format.money(worthOf(qty, input.value))}`
      : undefined;
  return (
    <Column gap="xs">
      <MoneyField
        rate
        label={`Cost per ${input.measure.name}`}
        hint={worth}
        autoFocus={autoFocus}
        {...input.field}
      />
      <MeasureChips label="Priced" prefix="per " input={input} />
    </Column>
  );
}
