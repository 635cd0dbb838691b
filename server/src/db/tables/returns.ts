import type {ReturnReason} from '@coffee/domain';

export interface ReturnRow {
  shop: number;
  id: string;
  deliveryId: string;
  date: string;
  at: number;
  reason: ReturnReason;
  tax: number;
  /** With the tax. */
  total: number;
  note: string | null;
  createdAt: number;
  seq: number;
  lines: string;
}

declare module './stock' {
  interface DeliveryRow {
    tax: number;
    invoiceNumber: string | null;
    invoiceKey: string | null;
    dueDate: string | null;
    paidDate: string | null;
    purchaseOrderId: string | null;
  }
  interface StockTables {
    returns: ReturnRow;
  }
}
