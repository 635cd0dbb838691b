import {
  linesLeftOf,
  RETURN_TITLES,
  returnReason,
  toIso,
  type Delivery,
  type ReturnReason,
  type StockItem,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Column,
  DateField,
  FieldFrame,
  FormPage,
  KeyValue,
  MoneyField,
  RowGroup,
  Segments,
  Text,
  TextField,
  useFormat,
} from '../../../components';
import {useSave} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {newId} from '../../../utils/newId';
import {readReturn, type ReturnValues} from '../form/returnValues';
import {useDeparture} from '../form/useDeparture';
import {announce} from '../wording';
import {ReturnLineField} from './ReturnLineField';

export const RETURN_FORM_TITLE = 'Return or credit';

const REASONS = returnReason.options.map(value => ({
  value,
  label: RETURN_TITLES[value],
}));

const EFFECTS: Record<ReturnReason, string> = {
  sent_back: 'The goods leave your stock, and the credit lowers your expenses.',
  never_came: 'The goods and their cost are taken off the delivery’s own day.',
  wrong_price:
    'You keep the goods. The credit lowers their cost and your expenses.',
};

interface Props {
  delivery: Delivery;
  stock: readonly StockItem[];
}

export function ReturnForm({delivery, stock}: Props): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const items = new Map(stock.map(item => [item.id, item]));
  const [values, setValues] = useState<ReturnValues>(() => ({
    id: newId(),
    reason: 'sent_back',
    date: format.today,
    lines: {},
    note: '',
  }));
  const [tried, setTried] = useState(false);
  const departure = useDeparture(values.date, delivery, items);
  const open = linesLeftOf(delivery);
  const read = readReturn(values, delivery, format);
  const errors = tried ? read.errors : {};
  const change = (changes: Partial<ReturnValues>): void =>
    setValues(old => ({...old, ...changes}));

  async function submit(): Promise<void> {
    setTried(true);
    if (!read.input) return;
    const at = await departure.settle(read.input);
    if (at === null) return;
    await save('createReturn', {...read.input, at: toIso(at)});
    navigation.goBack();
    announce(
      `Credit of ${format.money(read.total)} saved`,
      {items: stock, after: {receivedAt: at, lines: read.input.lines}},
      format,
    );
  }

  return (
    <FormPage
      title={RETURN_FORM_TITLE}
      dirty={read.lines.size > 0 || !!values.note}
      saveDisabled={!departure.ready}
      onSave={submit}
      summary={
        <KeyValue
          strong
          label="Total credit"
          value={format.money(read.total)}
        />
      }>
      <Column gap="sm">
        <Text bold>
          {delivery.supplier} · {format.day(delivery.date)}
        </Text>
        <Segments
          label="What happened"
          options={REASONS}
          value={values.reason}
          onChange={reason => change({reason})}
        />
        <Text variant="label" tone="muted">
          {EFFECTS[values.reason]}
        </Text>
      </Column>
      <FieldFrame label="Items" error={errors.lines}>
        <RowGroup>
          {open.map(most => {
            const item = items.get(most.itemId);
            return (
              item && (
                <ReturnLineField
                  key={item.id}
                  item={item}
                  left={most}
                  pack={
                    delivery.lines.find(line => line.itemId === item.id)?.pack
                  }
                  typed={values.lines[item.id]}
                  read={read.lines.get(item.id)}
                  priceOnly={values.reason === 'wrong_price'}
                  startsOpen={open.length === 1}
                  showErrors={tried}
                  onChange={line =>
                    change({lines: {...values.lines, [item.id]: line}})
                  }
                />
              )
            );
          })}
        </RowGroup>
      </FieldFrame>
      {delivery.tax > 0 && (
        <MoneyField
          label="Tax credited"
          value={read.tax}
          error={errors.tax}
          onChange={tax => change({tax})}
        />
      )}
      {values.reason !== 'never_came' && (
        <DateField
          label="Date"
          value={values.date}
          min={delivery.date}
          max={format.today}
          error={errors.date}
          onChange={date => change({date})}
        />
      )}
      <TextField
        label="Note"
        hint="The credit note’s number, or what was wrong"
        value={values.note}
        error={errors.note}
        onChange={note => change({note})}
      />
    </FormPage>
  );
}
