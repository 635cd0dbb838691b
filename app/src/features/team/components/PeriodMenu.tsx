import {daysIn, lastDays, type Period} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  FilterMenu,
  RangeSheet,
  useFormat,
  type Format,
} from '../../../components';
import {RATING_DAYS} from '../../../config';

/** Ratings need weeks to mean something, so periods run back from today and not from the 1st. */
const PRESETS = [
  {value: 1, label: 'Today'},
  {value: 7, label: 'Last 7 days'},
  {value: RATING_DAYS, label: `Last ${RATING_DAYS} days`},
  {value: 90, label: 'Last 90 days'},
  {value: 365, label: 'Last 12 months'},
];

const presetOf = (
  period: Period,
  today: string,
): (typeof PRESETS)[number] | undefined =>
  PRESETS.find(({value}) => period.to === today && daysIn(period) === value);

export const periodName = (period: Period, format: Format): string =>
  presetOf(period, format.today)?.label ?? format.period(period);

interface Props {
  period: Period | undefined;
  onChange: (period: Period) => void;
  /** Offers "Any time". */
  onClear?: () => void;
}

export function PeriodMenu({period, onChange, onClear}: Props): ReactElement {
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <FilterMenu<number | 'any' | 'custom'>
        title="Period"
        options={[
          ...(onClear ? [{value: 'any' as const, label: 'Any time'}] : []),
          ...PRESETS,
          {value: 'custom', label: 'Choose dates'},
        ]}
        value={
          period ? (presetOf(period, format.today)?.value ?? 'custom') : 'any'
        }
        text={period && periodName(period, format)}
        narrowed={!!period && !!onClear}
        onChange={choice => {
          if (choice === 'custom') setEditing(true);
          else if (choice === 'any') onClear?.();
          else onChange(lastDays(choice, format.today));
        }}
      />
      {editing && (
        <RangeSheet
          initial={period ?? lastDays(RATING_DAYS, format.today)}
          onChoose={onChange}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
