import {addDays} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {Column, DateField, Segments, useFormat} from '../../../components';

const OPTIONS = [
  {value: 0, label: 'Now'},
  {value: 1, label: 'Last night'},
  {value: 2, label: 'Earlier'},
];

/** An earlier date, or none for the present. */
export function WhenField({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange: (date: string | undefined) => void;
}): ReactElement {
  const {today} = useFormat();
  const [daysAgo, setDaysAgo] = useState(0);
  return (
    <Column gap="sm">
      <Segments
        label="When"
        options={OPTIONS}
        value={daysAgo}
        onChange={days => {
          setDaysAgo(days);
          onChange(days > 0 ? addDays(today, -days) : undefined);
        }}
      />
      {value && daysAgo > 1 ? (
        <DateField
          label="Date"
          max={addDays(today, -1)}
          {...{value, onChange}}
        />
      ) : null}
    </Column>
  );
}
