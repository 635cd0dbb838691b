import {
  dateProblem,
  deliveryInput,
  dueDateLike,
  dueDateProblem,
  fieldErrors,
  invoiceTotal,
  lastDeliveryFrom,
  lastPurchaseOf,
  linesAsPriced,
  taxLike,
  totalProblem,
  type Delivery,
  type DeliveryInput,
  type Purchasing,
  type StockItem,
} from '@coffee/domain';
import type {Format} from '../../../components';
import {newId} from '../../../utils/newId';
import {presetLine, readLine, savedLine, type LineValues} from './lines';

/** The form as typed, which is also its draft. */
export interface DeliveryValues {
  /** Made with the form, so that a draft that was already sent cannot be booked twice. */
  id: string;
  supplier: string;
  /** Missing until the owner picks one, so that a draft is dated on the day it is saved. */
  chosenDate?: string;
  lines: LineValues[];
  otherCharges: string;
  /** Missing until the owner types it: it follows the rate of the supplier's last delivery. */
  tax?: string;
  invoiceNumber?: string;
  /** Missing until the owner chooses: it follows the terms of the supplier's last delivery. */
  dueDate?: string | null;
  shiftId?: string | null;
  purchaseOrderId?: string;
  photoUrl: string | null;
}

/** What the form is filled from. */
export interface Known {
  items: ReadonlyMap<string, StockItem>;
  purchasing: Purchasing;
}

export type Order = NonNullable<StackRoutes['DeliveryForm']>;

export const isBlank = (values: DeliveryValues): boolean =>
  !values.supplier.trim() &&
  values.lines.length === 0 &&
  !values.otherCharges.trim() &&
  !values.tax?.trim() &&
  !values.invoiceNumber?.trim() &&
  !values.photoUrl;

export const amountText = (amount: number, format: Format): string =>
  amount === 0 ? '' : format.moneyText(amount);

/** A new delivery, empty or from a suggested order. */
export function newValues(
  {supplier = '', lines = [], purchaseOrderId}: Order,
  {items, purchasing}: Known,
  format: Format,
): DeliveryValues {
  return {
    id: newId(),
    supplier,
    purchaseOrderId,
    lines: lines.flatMap(({itemId, qty}) => {
      const item = items.get(itemId);
      const last = lastPurchaseOf(purchasing, itemId, supplier);
      return item
        ? {...presetLine(item, format, last, qty), awaited: !!purchaseOrderId}
        : [];
    }),
    otherCharges: '',
    photoUrl: null,
  };
}

/** A draft, with its items as they are now: a pack may have been resized, or a unit changed. */
export const resumedValues = <Values extends DeliveryValues>(
  draft: Values,
  {items}: Known,
  format: Format,
): Values => ({
  ...draft,
  lines: draft.lines.flatMap(line => {
    const item = items.get(line.itemId);
    if (!item) return [];
    const measure = format
      .measures(item)
      .find(one => one.name === line.measure.name);
    if (measure) return {...line, measure};
    // A quantity or price in a measure that is gone has to be typed again.
    const typed = line.typed?.field === 'total' ? line.typed : undefined;
    return {...presetLine(item, format), typed, awaited: line.awaited};
  }),
});

export const savedValues = (
  delivery: Delivery,
  {items}: Known,
  format: Format,
): DeliveryValues => ({
  id: delivery.id,
  supplier: delivery.supplier,
  chosenDate: delivery.date,
  lines: delivery.lines.map(line =>
    savedLine(line, items.get(line.itemId)?.unit ?? 'pcs', format),
  ),
  otherCharges: amountText(delivery.otherCharges, format),
  tax: amountText(delivery.tax, format),
  invoiceNumber: delivery.invoiceNumber ?? '',
  dueDate: delivery.dueDate,
  shiftId: delivery.shiftId,
  photoUrl: delivery.photoUrl,
});

/** The lines and charges of an earlier delivery, less any item archived since. */
export const repeatedValues = (
  delivery: Delivery,
  {items}: Known,
  format: Format,
): Partial<DeliveryValues> => ({
  supplier: delivery.supplier,
  lines: linesAsPriced(delivery).flatMap(line => {
    const item = items.get(line.itemId);
    return item && !item.archived
      ? presetLine(item, format, line, line.qty)
      : [];
  }),
  otherCharges: amountText(delivery.otherCharges, format),
});

export interface ReadDelivery {
  date: string;
  dueDate: string | null;
  /** What the tax field shows. */
  tax: string;
  /** The running total of what can be read so far. */
  total: number;
  errors: Partial<Record<keyof DeliveryInput, string>>;
  /** The first thing to mend, in words that stand alone. */
  problem?: string;
  /** Missing while there is a problem. */
  input?: DeliveryInput;
}

export function readDelivery(
  values: DeliveryValues,
  {items, purchasing}: Known,
  format: Format,
): ReadDelivery {
  const date = values.chosenDate ?? format.today;
  const came = values.lines.filter(line => !line.awaited);
  const read = came.map(line => readLine(line, format));
  const lines = read.flatMap(({line}) => line ?? []);
  const charges = format.parseMoney(values.otherCharges.trim() || '0');
  const otherCharges = charges.ok ? charges.value : 0;
  const usual = lastDeliveryFrom(purchasing, values.supplier);
  const net = invoiceTotal({lines, otherCharges});
  const {
    shiftId = null,
    tax: taxText = amountText(usual ? taxLike(usual, net) : 0, format),
    dueDate = usual && !shiftId ? dueDateLike(usual, date) : null,
  } = values;
  const typedTax = format.parseMoney(taxText.trim() || '0');
  const charged = {lines, otherCharges, tax: typedTax.ok ? typedTax.value : 0};
  const parsed = deliveryInput.safeParse({
    id: values.id,
    photoUrl: values.photoUrl,
    date,
    // An earlier spelling is kept, so that one supplier reads the same everywhere.
    supplier: usual?.supplier ?? values.supplier,
    ...charged,
    invoiceNumber: values.invoiceNumber?.trim() || null,
    dueDate,
    shiftId,
    purchaseOrderId: values.purchaseOrderId,
  });

  const errors: ReadDelivery['errors'] = parsed.error
    ? fieldErrors(parsed.error)
    : {};
  const badDate = dateProblem(date, format.today);
  if (badDate) errors.date = badDate;
  if (!charges.ok) errors.otherCharges = charges.message;
  if (!typedTax.ok) errors.tax = typedTax.message;
  errors.dueDate ??= dueDateProblem({date, dueDate}) ?? undefined;
  if (came.length === 0 && values.lines.length > 0)
    errors.lines = 'Tick what came';
  const unread = read.findIndex(({line}) => !line);
  const tooMuch = totalProblem(charged);
  if (unread >= 0) delete errors.lines;
  else if (tooMuch) errors[tooMuch.field] ??= tooMuch.message;

  const problem = [
    ['Supplier', errors.supplier],
    ['Date', errors.date],
    ['Invoice number', errors.invoiceNumber],
    [
      items.get(came[unread]?.itemId ?? '')?.name ?? 'Item',
      Object.values(read[unread]?.errors ?? {})[0],
    ],
    ['Items', errors.lines],
    ['Other charges', errors.otherCharges],
    ['Tax', errors.tax],
    ['Due date', errors.dueDate],
  ]
    .find(([, message]) => message)
    ?.join(': ');
  return {
    date,
    dueDate,
    tax: taxText,
    total: invoiceTotal(charged),
    errors,
    problem,
    input: problem ? undefined : parsed.data,
  };
}
