export {};

declare global {
  interface StackRoutes {
    DeliveryForm:
      | {
          id?: string;
          supplier?: string;
          lines?: {itemId: string; qty: number}[];
          /** The order being received. Each of its lines then needs a tick. */
          purchaseOrderId?: string;
        }
      | undefined;
    Deliveries:
      | {view?: 'owed'; supplier?: string; from?: string; to?: string}
      | undefined;
    DeliveryDetail: {id: string};
    ReturnForm: {deliveryId: string};
    ReturnDetail: {id: string};
  }
}
