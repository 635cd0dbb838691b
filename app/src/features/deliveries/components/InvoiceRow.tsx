import {fieldErrors, invoicePatch, owedOn, type Delivery} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  ActionError,
  Button,
  FormSheet,
  ListRow,
  RowGroup,
  useFormat,
} from '../../../components';
import {useSave} from '../../../store';
import {useRepeatedInvoice} from '../form/useRepeatedInvoice';
import {useMarkPaid} from '../useMarkPaid';
import {DueChip} from './DueChip';
import {DueDateField, InvoiceNumberField} from './InvoiceFields';

function InvoiceSheet({
  delivery,
  onClose,
}: {
  delivery: Delivery;
  onClose: () => void;
}): ReactElement {
  const save = useSave();
  const [opened] = useState(delivery);
  const [number, setNumber] = useState(opened.invoiceNumber ?? '');
  const [dueDate, setDueDate] = useState(opened.dueDate);
  const fields = {invoiceNumber: number.trim() || null, dueDate};
  const repeat = useRepeatedInvoice({...opened, invoiceNumber: number}, opened);
  const {error} = invoicePatch.safeParse({...fields, version: opened.version});

  async function submit(): Promise<void> {
    if (error || !(await repeat.mayBeSaved())) return;
    await save('updateInvoice', fields, opened);
    onClose();
  }

  return (
    <FormSheet
      title="Invoice"
      dirty={
        fields.invoiceNumber !== opened.invoiceNumber ||
        dueDate !== opened.dueDate
      }
      onSave={submit}
      onClose={onClose}>
      <InvoiceNumberField
        value={number}
        error={error && fieldErrors(error).invoiceNumber}
        onChange={setNumber}
      />
      {!opened.shiftId && (
        <DueDateField
          date={opened.date}
          value={dueDate}
          onChange={setDueDate}
        />
      )}
    </FormSheet>
  );
}

/** A delivery's invoice number and what is owed on it. Both can be changed at any age. */
export function InvoiceRow({delivery}: {delivery: Delivery}): ReactElement {
  const format = useFormat();
  const {action, markPaid, markUnpaid} = useMarkPaid();
  const [editing, setEditing] = useState(false);
  const {invoiceNumber, dueDate, paidDate} = delivery;
  const owed = owedOn(delivery);
  const state =
    dueDate && paidDate
      ? {
          text: `Paid: ${format.day(paidDate)}`,
          label: 'Mark unpaid',
          run: markUnpaid,
        }
      : owed > 0
        ? {
            text: `${format.money(owed)} to pay`,
            label: 'Mark paid',
            run: markPaid,
          }
        : undefined;
  return (
    <>
      <RowGroup>
        <ListRow
          title={invoiceNumber ? `Invoice ${invoiceNumber}` : 'Invoice'}
          subtitle={
            state?.text ??
            (invoiceNumber ? undefined : 'Add its number or a due date')
          }
          onPress={() => setEditing(true)}
          trailing={
            state && (
              <Button
                variant="plain"
                label={state.label}
                disabled={action.busy}
                onPress={() => state.run([delivery])}
              />
            )
          }>
          <DueChip delivery={delivery} />
        </ListRow>
      </RowGroup>
      <ActionError action={action} />
      {editing && (
        <InvoiceSheet delivery={delivery} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
