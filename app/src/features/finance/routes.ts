import type {Series, TransactionType} from '@coffee/domain';

declare global {
  interface TabRoutes {
    Finance: {from: string; to: string} | undefined;
  }
  interface StackRoutes {
    Orders: {from: string; to: string};
    ShiftOrders: {shiftId: string};
    OrderDetail: {id: string};
    TransactionDetail: {id: string};
    Transactions: {
      from: string;
      to?: string;
      type?: TransactionType;
      category?: string;
    };
    ExpenseForm:
      | {id?: string; shiftId?: string; date?: string; every?: Series['every']}
      | undefined;
    SeriesList: undefined;
    SeriesForm: {id: string};
  }
}
