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
