export {};

declare global {
  interface StackRoutes {
    DeliveryForm:
      | {
          id?: string;
          supplier?: string;
          lines?: {itemId: string; qty: number}[];
        }
      | undefined;
    Deliveries: undefined;
    DeliveryDetail: {id: string};
  }
}
