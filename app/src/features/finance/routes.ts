export {};

declare global {
  interface TabRoutes {
    Finance: {from: string; to: string} | undefined;
  }
  interface StackRoutes {
    Orders: {from: string; to: string};
    ShiftOrders: {shiftId: string};
    OrderDetail: {id: string};
    TransactionDetail: {id: string};
    ExpenseForm: {id?: string} | undefined;
  }
}
