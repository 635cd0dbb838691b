export interface SupplierRow {
  shop: number;
  id: string;
  name: string;
  sortKey: string;
  contact: string;
  deliveryDays: string;
  formerNames: string;
  version: number;
}

export interface PurchaseOrderRow {
  shop: number;
  id: string;
  supplier: string;
  supplierKey: string;
  date: string;
  lines: string;
  deliveryId: string | null;
  version: number;
}

export interface OrderingTables {
  suppliers: SupplierRow;
  purchaseOrders: PurchaseOrderRow;
}
