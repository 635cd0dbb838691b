import {addDays} from '@coffee/domain';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {
  Button,
  DateField,
  FormSheet,
  Notice,
  Segments,
  useFormat,
} from '../../../components';
import {ApiError} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {toast} from '../../../utils/toast';

/** Asks the server how many sales a date would touch. */
type Count = (applyFrom: string) => Promise<{saleCount: number}>;

interface Since {
  applyFrom?: string;
}

function SalesTouched({
  count,
  from,
}: {
  count: Count;
  from: string;
}): ReactElement {
  const [message, setMessage] = useState('Counting the sales…');
  useEffect(() => {
    count(from).then(
      ({saleCount}) =>
        setMessage(
          saleCount > 0
            ? `This redoes what ${plural(saleCount, 'sale')} took from stock. A balance that you have counted since stays as counted.`
            : 'It touches no sale since that date.',
        ),
      error =>
        setMessage(
          (error instanceof ApiError && error.fields?.applyFrom) ||
            'The sales cannot be counted now. All of them since that date will be redone.',
        ),
    );
  }, [count, from]);
  return <Notice message={message} />;
}

interface SheetProps {
  count: Count;
  /** The earlier answer to a question that also offers "From now on". */
  start?: Since;
  onChoose: (since: Since) => unknown;
  onClose: () => void;
}

const WHEN = [
  {value: false, label: 'From now on'},
  {value: true, label: 'From a past date'},
];

function PastSalesSheet({
  start,
  onChoose,
  onClose,
  ...props
}: SheetProps): ReactElement {
  const {today} = useFormat();
  const [{count}] = useState(props);
  const [isPast, setPast] = useState(!start || !!start.applyFrom);
  const [date, setDate] = useState(start?.applyFrom ?? addDays(today, -1));
  return (
    <FormSheet
      title={start ? 'When does the change apply?' : 'Apply to past sales'}
      saveLabel={isPast ? 'Save and redo sales' : 'Save'}
      dirty={false}
      onSave={() => onChoose(isPast ? {applyFrom: date} : {})}
      onClose={onClose}>
      {start && (
        <Segments
          label="Applies"
          options={WHEN}
          value={isPast}
          onChange={setPast}
        />
      )}
      {isPast ? (
        <>
          <DateField
            label="Apply from"
            max={today}
            value={date}
            onChange={setDate}
          />
          <SalesTouched key={date} count={count} from={date} />
        </>
      ) : (
        <Notice
          tone="muted"
          message="Earlier sales keep what they took from stock. If the ingredients were wrong or missing, choose a past date."
        />
      )}
    </FormSheet>
  );
}

/** `ask` gives the date from which changed ingredients apply, or undefined if the owner backs out. Render `sheet` in the form. */
export function usePastSales(suggested: Since = {}): {
  ask: (count: Count) => Promise<Since | undefined>;
  sheet: ReactNode;
} {
  const [last, setLast] = useState(suggested);
  const [open, setOpen] = useState<{
    count: Count;
    resolve: (since?: Since) => void;
  }>();
  function answer(since?: Since): void {
    open?.resolve(since);
    setLast(since ?? last);
    setOpen(undefined);
  }
  return {
    ask: count => new Promise(resolve => setOpen({count, resolve})),
    sheet: open && (
      <PastSalesSheet
        count={open.count}
        start={last}
        onChoose={answer}
        onClose={() => answer()}
      />
    ),
  };
}

interface RedoProps {
  disabled: boolean;
  count: Count;
  onApply: (since: Since) => Promise<unknown>;
}

/** Applies ingredients that are saved already to past sales, and leaves the form. */
export function RedoButton({
  disabled,
  count,
  onApply,
}: RedoProps): ReactElement {
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  async function apply(since: Since): Promise<void> {
    await onApply(since);
    setOpen(false);
    navigation.goBack();
    toast('Applied to past sales');
  }
  return (
    <>
      <Button
        variant="outline"
        icon="history"
        label="Apply ingredients to past sales"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PastSalesSheet
          count={count}
          onChoose={apply}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
