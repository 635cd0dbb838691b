export {};

declare global {
  interface TabRoutes {
    Stock: undefined;
  }
  interface StackRoutes {
    ItemDetail: {id: string};
    LowStock: undefined;
    StockReport: undefined;
  }
}
