import {FIRST_DATE} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Column,
  DateField,
  Segments,
  Text,
  useFormat,
} from '../../../components';

interface Props {
  value: string;
  onChange: (date: string) => void;
}

const SALES = [
  {value: true, label: 'All sales'},
  {value: false, label: 'From a date'},
];

/** Asks which sales a tax rate applies to. */
export function TaxFromField({value, onChange}: Props): ReactElement {
  const {today} = useFormat();
  const isForAll = value === FIRST_DATE;
  return (
    <Column gap="sm">
      <Text variant="label" bold>
        The rate applies to
      </Text>
      <Segments
        label="The rate applies to"
        options={SALES}
        value={isForAll}
        onChange={all => all !== isForAll && onChange(all ? FIRST_DATE : today)}
      />
      {!isForAll && (
        <DateField
          label="Rate applies from"
          value={value}
          onChange={onChange}
        />
      )}
      <Text variant="caption" tone="muted">
        {isForAll
          ? 'Past sales get this rate too.'
          : 'Earlier sales keep the rate before it.'}{' '}
        What customers paid never changes.
      </Text>
    </Column>
  );
}
