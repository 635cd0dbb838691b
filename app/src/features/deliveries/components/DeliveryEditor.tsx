import {
  blockedByReturns,
  priceLine,
  toIso,
  type Delivery,
} from '@coffee/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  DateField,
  FormPage,
  KeyValue,
  MoneyField,
  Notice,
  Text,
  useFormat,
} from '../../../components';
import {useSave, useShop} from '../../../store';
import {confirm, inform} from '../../../utils/dialog';
import {useAppNavigation} from '../../../utils/navigation';
import {TillField} from '../../finance';
import {PhotoField} from '../../photos';
import {confirmPrices} from '../form/confirmPrices';
import {useArrival} from '../form/useArrival';
import {useRepeatedInvoice} from '../form/useRepeatedInvoice';
import {readDelivery, type DeliveryValues, type Known} from '../form/values';
import {announce, expenseChange, receiptOf} from '../wording';
import {FieldPair} from './FieldPair';
import {DueDateField, InvoiceNumberField} from './InvoiceFields';
import {LinesField} from './LinesField';
import {SupplierField} from './SupplierField';

interface Props {
  values: DeliveryValues;
  onChange: (changes: Partial<DeliveryValues>) => void;
  known: Known;
  /** The delivery being edited: as the form opened with it, and as it is now. */
  editing?: {opened: Delivery; current: Delivery};
  dirty: boolean;
  notice?: ReactNode;
  /** Lets a draft follow what becomes of the save. */
  aroundSave?: <T>(send: () => Promise<T>) => Promise<T>;
}

export function DeliveryEditor({
  values,
  onChange,
  known,
  editing,
  dirty,
  notice,
  aroundSave = send => send(),
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const [tried, setTried] = useState(false);
  const read = readDelivery(values, known, format);
  const arrival = useArrival(read.date, known, editing?.opened);
  const repeat = useRepeatedInvoice(values, editing?.opened);
  const {shop} = useShop();
  const showsTax = shop.hasTax || !!read.tax || !!editing?.opened.tax;
  const errors = tried ? read.errors : {};

  const mayReplaceExpense = async (): Promise<boolean> =>
    !editing?.current.expenseChanged ||
    confirm({
      title: 'Replace the expense?',
      message: `${expenseChange(editing.current, format)} Saving books ${format.money(read.total)} in its place.`,
      confirmLabel: 'Replace expense',
    });

  async function submit(): Promise<void> {
    setTried(true);
    if (!read.input) return;
    const sure =
      (await repeat.mayBeSaved()) &&
      (await confirmPrices(read.input, editing?.opened, known, format)) &&
      (await mayReplaceExpense());
    if (!sure) return;
    const received = await arrival.settle(read.input);
    if (!received) return;
    const {id, ...fields} = read.input;
    // Offline, the server would refuse it only after the form has closed.
    const blocked =
      editing &&
      blockedByReturns(editing.current, {
        date: fields.date,
        receivedAt: toIso(received.at),
        lines: fields.lines.map(priceLine),
        tax: fields.tax ?? 0,
        total: read.total,
      });
    if (blocked) return void inform('It has a return', blocked);
    // The default time is left to the outbox, so that a retry is the same request.
    if (!received.isDefault) fields.receivedAt = toIso(received.at);
    const {reply} = await aroundSave(async () =>
      editing
        ? save('updateDelivery', fields, editing.opened)
        : save('createDelivery', {id, ...fields}),
    );
    navigation.goBack();
    announce(
      'Delivery saved',
      {
        reply,
        items: [...known.items.values()],
        before: editing && receiptOf(editing.opened),
        after: {receivedAt: received.at, lines: fields.lines},
      },
      format,
    );
  }

  return (
    <FormPage
      title={editing ? 'Edit delivery' : 'Register delivery'}
      dirty={dirty}
      saveDisabled={!arrival.ready}
      onSave={submit}
      summary={
        <>
          {tried && read.problem ? (
            <Text variant="label" tone="negative" aria-live="polite">
              {read.problem}
            </Text>
          ) : null}
          <KeyValue strong label="Total" value={format.money(read.total)} />
        </>
      }>
      {notice}
      <SupplierField
        value={values.supplier}
        error={errors.supplier}
        deliveries={known.purchasing.lastDeliveries}
        onChange={supplier => onChange({supplier})}
      />
      <FieldPair narrowest={156}>
        <DateField
          label="Date"
          value={read.date}
          max={format.today}
          error={errors.date}
          onChange={chosenDate => onChange({chosenDate})}
        />
        <InvoiceNumberField
          value={values.invoiceNumber ?? ''}
          error={errors.invoiceNumber}
          onChange={invoiceNumber => onChange({invoiceNumber})}
        />
      </FieldPair>
      {repeat.warning ? (
        <Notice tone="warning" message={repeat.warning} />
      ) : null}
      {arrival.answered && (
        <Notice
          tone="muted"
          message={arrival.answered.message}
          action={{label: 'Change', onPress: arrival.answered.change}}
        />
      )}
      <LinesField
        values={values}
        known={known}
        error={errors.lines}
        showErrors={tried}
        onChange={onChange}
      />
      <MoneyField
        signed
        label="Other charges"
        hint="Freight, or a discount with a minus"
        value={values.otherCharges}
        error={errors.otherCharges}
        onChange={otherCharges => onChange({otherCharges})}
      />
      {showsTax && (
        <MoneyField
          label="Tax"
          hint={
            values.tax === undefined && read.tax
              ? 'At the rate of their last invoice'
              : 'What you can reclaim. It is added to the total'
          }
          value={read.tax}
          error={errors.tax}
          onChange={tax => onChange({tax})}
        />
      )}
      {!values.shiftId && (
        <DueDateField
          date={read.date}
          value={read.dueDate}
          error={errors.dueDate}
          onChange={dueDate => onChange({dueDate})}
        />
      )}
      {(!read.dueDate || !!values.shiftId) && (
        <TillField
          date={read.date}
          value={values.shiftId ?? null}
          onChange={shiftId => onChange({shiftId})}
        />
      )}
      <PhotoField
        label="Invoice photo"
        value={values.photoUrl}
        onChange={photoUrl => onChange({photoUrl})}
      />
    </FormPage>
  );
}
