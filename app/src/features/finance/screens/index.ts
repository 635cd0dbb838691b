import type {ScreenList} from '../../../utils/navigation';
import {ExpenseFormScreen} from './ExpenseFormScreen';
import {FinanceScreen} from './FinanceScreen';
import {OrderDetailScreen} from './OrderDetailScreen';
import {OrdersScreen} from './OrdersScreen';
import {SeriesFormScreen} from './SeriesFormScreen';
import {SeriesListScreen} from './SeriesListScreen';
import {ShiftOrdersScreen} from './ShiftOrdersScreen';
import {TransactionDetailScreen} from './TransactionDetailScreen';
import {TransactionsScreen} from './TransactionsScreen';

export const financeScreens: ScreenList = {
  ExpenseForm: () => ExpenseFormScreen,
  Finance: () => FinanceScreen,
  OrderDetail: () => OrderDetailScreen,
  Orders: () => OrdersScreen,
  SeriesForm: () => SeriesFormScreen,
  SeriesList: () => SeriesListScreen,
  ShiftOrders: () => ShiftOrdersScreen,
  TransactionDetail: () => TransactionDetailScreen,
  Transactions: () => TransactionsScreen,
};
