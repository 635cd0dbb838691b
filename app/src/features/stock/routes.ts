import type {Period, StockValues} from '@coffee/domain';

declare global {
  interface TabRoutes {
    Stock: undefined;
  }
  interface StackRoutes {
    ItemDetail: {id: string};
    ItemForm: {id?: string} | undefined;
    StockReport:
      | (Period & {rank?: Exclude<keyof StockValues, 'openingValue' | 'other'>})
      | undefined;
    LowStock: undefined;
    ItemSales: {id: string; date: string};
    BatchDetail: {id: string};
    Waste: undefined;
  }
}
