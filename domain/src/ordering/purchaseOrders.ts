import type {PurchaseOrder} from '../records/ordering';
import {isSameName} from './suppliers';

export interface ArrivedGoods {
  supplier: string;
  date: string;
  lines: readonly {itemId: string}[];
  purchaseOrderId?: string | null;
}

/**
 * The order that a new delivery brings, of those that are open, soonest first: the one that it
 * names, or else its supplier's that was due by its date and has one of its items.
 */
export function orderBroughtBy(
  {purchaseOrderId, supplier, date, lines}: ArrivedGoods,
  open: readonly PurchaseOrder[],
): PurchaseOrder | undefined {
  if (purchaseOrderId) return open.find(({id}) => id === purchaseOrderId);
  const brought = new Set(lines.map(line => line.itemId));
  return open
    .filter(
      order =>
        isSameName(order.supplier, supplier) &&
        order.date <= date &&
        order.lines.some(line => brought.has(line.itemId)),
    )
    .at(-1);
}
