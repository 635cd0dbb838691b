import {
  formatDate,
  invoiceTotal,
  priceLine,
  type Delivery,
  type ReturnLine,
} from '@coffee/domain';
import {
  photoFact,
  type Fact,
  type Wording,
  type Wordings,
  type Words,
} from './words';

const totalOf = (record: Delivery): number =>
  invoiceTotal({...record, lines: record.lines.map(priceLine)});

const lineFacts = (
  lines: readonly ReturnLine[],
  {itemName, money, quantity}: Words,
): Fact[] =>
  lines.map(({itemId, qty, total}) => ({
    label: itemName(itemId),
    text:
      qty > 0 ? `${quantity(qty, itemId)} for ${money(total)}` : money(total),
  }));

/** The facts that have a value. */
const given = (facts: Record<string, string | 0 | null>): Fact[] =>
  Object.entries(facts).flatMap(([label, text]) => (text ? {label, text} : []));

const invoiceFacts = (record: Delivery, {money}: Words): Fact[] =>
  given({
    Total: money(totalOf(record)),
    'Invoice number': record.invoiceNumber,
    Due: record.dueDate && formatDate(record.dueDate),
    Paid: record.paidDate && formatDate(record.paidDate),
  });

const subject = (record: Delivery, {money}: Words): string =>
  `${record.supplier}, ${money(totalOf(record))}`;

const delivery = (
  action: string,
): Wording<'createDelivery' | 'updateDelivery' | 'deleteDelivery'> => ({
  icon: 'local-shipping',
  action,
  subject,
  facts: (record, words) => [
    {label: 'Supplier', text: record.supplier},
    {label: 'Date', text: formatDate(record.date)},
    {label: 'Received', text: words.time(record.receivedAt)},
    ...lineFacts(record.lines.map(priceLine), words),
    {label: 'Other charges', text: words.money(record.otherCharges ?? 0)},
    ...given({
      Tax: record.tax && words.money(record.tax),
      'Paid from a till': record.shiftId && 'Yes',
    }),
    ...invoiceFacts(record, words),
    photoFact(record.photoUrl),
  ],
  openForm: (navigation, id) => navigation.navigate('DeliveryForm', {id}),
});

const credit = (action: string): Wording<'createReturn' | 'undoReturn'> => ({
  icon: 'assignment-return',
  action,
  subject: (record, {money}) =>
    [record.supplier, money(invoiceTotal(record))].filter(Boolean).join(', '),
  facts: (record, words) => [
    {label: 'Date', text: formatDate(record.date)},
    ...lineFacts(record.lines, words),
    ...given({Tax: record.tax && words.money(record.tax), Note: record.note}),
  ],
});

export const deliveryWordings: Wordings = {
  createDelivery: delivery('Register delivery'),
  updateDelivery: delivery('Edit delivery'),
  deleteDelivery: delivery('Delete delivery'),
  updateInvoice: {
    icon: 'receipt-long',
    action: 'Update invoice',
    subject,
    facts: invoiceFacts,
  },
  createReturn: credit('Record return or credit'),
  undoReturn: credit('Undo return or credit'),
};
