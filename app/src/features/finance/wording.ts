import type {
  OrderStatus,
  PaymentMethod,
  Transaction,
  TransactionType,
} from '@coffee/domain';
import type {Status} from '../../components';

export const transactionTypes: Record<TransactionType, Status> = {
  sale: {label: 'Sale', icon: 'local-cafe', tone: 'positive'},
  refund: {label: 'Refund', icon: 'undo', tone: 'warning'},
  expense: {label: 'Expense', icon: 'receipt-long', tone: 'negative'},
};

export const orderStatuses: Record<OrderStatus, Status> = {
  new: {label: 'New', icon: 'notifications-none', tone: 'accent'},
  preparing: {label: 'Preparing', icon: 'hourglass-top', tone: 'accent'},
  ready: {label: 'Ready', icon: 'local-cafe', tone: 'accent'},
  completed: {label: 'Completed', icon: 'check-circle', tone: 'positive'},
  cancelled: {label: 'Cancelled', icon: 'block', tone: 'muted'},
  refunded: {label: 'Refunded', icon: 'undo', tone: 'warning'},
};

export const paymentMethods: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  online: 'Online',
};

/** Positive for money in, negative for money out. */
export const flowOf = ({type, amount}: Transaction): number =>
  type === 'sale' ? amount : -amount;

export const titleOf = ({type, category}: Transaction): string =>
  (type === 'expense' && category) || transactionTypes[type].label;
