export {};

declare global {
  interface StackRoutes {
    Ordering: undefined;
    /** An order that was placed, or else a new one. Its supplier is empty for the items that have none. */
    PurchaseOrder: {id?: string; supplier?: string};
    Suppliers: undefined;
    /** A supplier without details has only its name. With neither, it is a new one. */
    Supplier: {id?: string; name?: string};
  }
}
