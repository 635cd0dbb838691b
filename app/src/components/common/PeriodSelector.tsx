import {
  addDays,
  field,
  inPeriod,
  periodAround,
  stepPeriod,
  type Period,
  type PeriodKind,
} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {Button} from '../ui/Button';
import {IconButton} from '../ui/IconButton';
import {Column, Fill, Row} from '../ui/Layout';
import {Segments, type Option} from '../ui/Segments';
import {Text} from '../ui/Text';
import {DateField} from './DateField';
import {Sheet} from './Sheet';
import {useFormat} from './useFormat';

type Kind = PeriodKind | 'custom';

export interface PeriodState {
  kind: Kind;
  period: Period;
  /** Without a period, chooses the one that holds today. */
  choose: (kind: Kind, period?: Period) => void;
}

const KINDS: Option<Kind>[] = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
  {value: 'custom', label: 'Custom'},
];

export function kindOf({from, to}: Period): Kind {
  const kinds = ['day', 'week', 'month'] as const;
  return (
    kinds.find(
      kind =>
        periodAround(kind, from).from === from &&
        periodAround(kind, from).to === to,
    ) ?? 'custom'
  );
}

/** A day, week or month where a period lies: at today if it holds today, and else at its start. */
function periodAt(kind: PeriodKind, shown: Period, today: string): Period {
  if (inPeriod(today, shown)) return periodAround(kind, today);
  // A week belongs to the month that holds its fourth day.
  const fourth = addDays(shown.from, 3);
  return periodAround(
    kind,
    kind !== 'day' && fourth <= shown.to ? fourth : shown.from,
  );
}

/** The state of a `PeriodSelector`. The current day, week or month moves on at the shop's midnight. */
export function usePeriod(initial: PeriodKind | Period): PeriodState {
  const {today} = useFormat();
  const [{kind, fixed}, setChoice] = useState<{kind: Kind; fixed?: Period}>(
    typeof initial === 'string'
      ? {kind: initial}
      : {kind: kindOf(initial), fixed: initial},
  );
  const period = useMemo(
    () => fixed ?? periodAround(kind === 'custom' ? 'day' : kind, today),
    [fixed, kind, today],
  );
  return {
    kind,
    period,
    choose: (next, chosen) =>
      setChoice({
        kind: next,
        fixed:
          chosen && (next === 'custom' || !inPeriod(today, chosen))
            ? chosen
            : undefined,
      }),
  };
}

export function RangeSheet({
  initial,
  onChoose,
  onClose,
}: {
  initial: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}): ReactElement {
  const [from, setFrom] = useState(initial.from);
  const [to, setTo] = useState(initial.to);
  const error = field.periodQuery.safeParse({from, to}).error?.issues[0]
    ?.message;
  return (
    <Sheet
      title="Custom period"
      onClose={onClose}
      footer={
        <Button
          label="Show"
          disabled={!!error}
          onPress={() => {
            onClose();
            onChoose({from, to});
          }}
        />
      }>
      <DateField label="From" value={from} onChange={setFrom} />
      <DateField label="To" value={to} onChange={setTo} error={error} />
    </Sheet>
  );
}

/** `const state = usePeriod('week')`, then `<PeriodSelector {...state} />`. */
export function PeriodSelector({
  kind,
  period,
  choose,
}: PeriodState): ReactElement {
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const name = format.period(period);
  return (
    <Column gap="xs">
      <Segments
        label="Period"
        options={KINDS}
        value={kind}
        onChange={next =>
          next === 'custom'
            ? setEditing(true)
            : choose(next, periodAt(next, period, format.today))
        }
      />
      {kind === 'custom' ? (
        <Button
          variant="plain"
          icon="event"
          label={name}
          onPress={() => setEditing(true)}
        />
      ) : (
        <Row>
          <IconButton
            icon="chevron-left"
            label={`Previous ${kind}`}
            tone="accent"
            onPress={() => choose(kind, stepPeriod(kind, period, -1))}
          />
          <Fill>
            <Text bold align="center" aria-live="polite">
              {name}
            </Text>
          </Fill>
          <IconButton
            icon="chevron-right"
            label={`Next ${kind}`}
            tone="accent"
            disabled={period.to >= format.today}
            onPress={() => choose(kind, stepPeriod(kind, period, 1))}
          />
        </Row>
      )}
      {editing && (
        <RangeSheet
          initial={period}
          onChoose={chosen => choose('custom', chosen)}
          onClose={() => setEditing(false)}
        />
      )}
    </Column>
  );
}
