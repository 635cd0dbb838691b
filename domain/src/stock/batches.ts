import type {Move} from '../books/moves';
import {fromMilli, fromNano, toMilli, toNano, valueAt} from '../numbers/fixed';
import type {Nano} from '../numbers/fixed';
import type {Batch} from '../records/batches';
import type {BatchRecipe} from '../records/stock';

export type BatchDocument = Pick<
  Batch,
  'id' | 'itemId' | 'qty' | 'lines' | 'at' | 'value'
>;

/** Lines without the units that they were typed in. */
export const bareLines = (lines: BatchRecipe['lines']): Batch['lines'] =>
  lines.map(({itemId, qty}) => ({itemId, qty}));

/** A recipe's quantity for some number of portions or batches. It is never rounded to nothing. */
export const scaleQuantity = (qty: number, times: number): number =>
  fromMilli(Math.max(1, Math.round(toMilli(qty) * times)));

/** What some ingredients are worth at their average costs. */
export const batchValue = (
  lines: Batch['lines'],
  avgCostOf: (itemId: string) => Nano,
): number =>
  fromNano(
    lines.reduce(
      (sum, {itemId, qty}) => sum + valueAt(toMilli(qty), avgCostOf(itemId)),
      0n,
    ),
  );

export function batchMoves(batch: BatchDocument): Move[] {
  const source = {refId: batch.id, at: Date.parse(batch.at)};
  return [
    ...batch.lines.map(({itemId, qty}): Move => ({
      ...source,
      type: 'ingredient',
      itemId,
      qty: -toMilli(qty),
    })),
    {
      ...source,
      type: 'batch',
      itemId: batch.itemId,
      qty: toMilli(batch.qty),
      value: toNano(batch.value),
    },
  ];
}

/** An item and all that is made from it, however many batches lie between. None of them can go into its recipe. */
export function madeFrom(
  itemId: string,
  items: readonly {id: string; batchRecipe?: BatchRecipe | null}[],
): Set<string> {
  const made = new Set([itemId]);
  // A set also visits what is added to it on the way.
  for (const part of made) {
    for (const {id, batchRecipe} of items) {
      if (batchRecipe?.lines.some(line => line.itemId === part)) made.add(id);
    }
  }
  return made;
}
