export {};

declare global {
  interface TabRoutes {
    Stock: undefined;
  }
  interface StackRoutes {
    ItemDetail: {id: string};
    ItemForm: {id?: string} | undefined;
    LowStock: undefined;
    StockReport: undefined;
  }
}
