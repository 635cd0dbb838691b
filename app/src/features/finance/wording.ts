import {amountOf, field, formatDate} from '@coffee/domain';
import type {
  Order,
  OrderLine,
  OrderStatus,
  Series,
  Transaction,
  TransactionType,
} from '@coffee/domain';
import type {Format, Status} from '../../components';

export const transactionTypes: Record<TransactionType, Status> = {
  sale: {label: 'Sale', icon: 'local-cafe', tone: 'positive'},
  refund: {label: 'Refund', icon: 'undo', tone: 'warning'},
  expense: {label: 'Expense', icon: 'receipt-long', tone: 'negative'},
  supplier_credit: {
    label: 'Supplier credit',
    icon: 'assignment-return',
    tone: 'positive',
  },
};

export const orderStatuses: Record<OrderStatus, Status> = {
  new: {label: 'New', icon: 'notifications-none', tone: 'accent'},
  preparing: {label: 'Preparing', icon: 'hourglass-top', tone: 'accent'},
  ready: {label: 'Ready', icon: 'local-cafe', tone: 'accent'},
  completed: {label: 'Completed', icon: 'check-circle', tone: 'positive'},
  cancelled: {label: 'Cancelled', icon: 'block', tone: 'muted'},
  refunded: {label: 'Refunded', icon: 'undo', tone: 'warning'},
};

/** An order's status, with what its refunds add to it. */
export function statusOf({status, completedAt, total, refunds}: Order): Status {
  const {refunded} = orderStatuses;
  if (status === 'refunded' && !completedAt)
    return {...orderStatuses.cancelled, label: 'Never completed'};
  if (refunds.length === 0) return orderStatuses[status];
  return amountOf(refunds) < total
    ? {...refunded, label: 'Partly refunded'}
    : refunded;
}

const PAYMENT_LABELS = new Map([
  ['cash', 'Cash'],
  ['card', 'Card'],
  ['online', 'Online'],
]);

export const paymentText = (method: string): string =>
  PAYMENT_LABELS.get(method) ?? method;

/** "2 × Latte (Large)". */
export const portionsText = ({qty, name, size}: OrderLine): string =>
  `${qty} × ${name || 'Custom amount'}${size ? ` (${size})` : ''}`;

/** "Oat milk", "2 × Extra shot". */
export const optionTexts = ({options}: OrderLine): string[] =>
  (options ?? []).map(({name, qty}) =>
    (qty ?? 1) > 1 ? `${qty} × ${name}` : name,
  );

/** "2 × Latte (Large) + Oat milk". */
export const describeLine = (line: OrderLine): string =>
  [portionsText(line), ...optionTexts(line)].join(' + ');

/** A date ahead always has its year, since a wrong year is how most come about. */
export const dateText = (date: string, format: Format): string =>
  date > format.today ? formatDate(date, 'EEE d MMM yyyy') : format.day(date);

export const RHYTHMS = [
  {value: 'week', label: 'Weekly'},
  {value: 'month', label: 'Monthly'},
] as const;

/** "Every Friday", "Every month on the 1st". Nothing while the date is still being typed. */
export function rhythmText(
  every: Series['every'],
  date: string,
): string | undefined {
  if (!field.date.safeParse(date).success) return undefined;
  if (every === 'week') return `Every ${formatDate(date, 'EEEE')}`;
  return `Every month on the ${date.endsWith('31') ? 'last day' : formatDate(date, 'do')}`;
}

export const titleOf = ({type, category}: Transaction): string =>
  (type === 'expense' && category) || transactionTypes[type].label;
