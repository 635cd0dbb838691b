import type {Move} from '../books/moves';
import {groupBy} from '../lists';
import {fromMilli, roundNano, sumBy, toMilli} from '../numbers/fixed';
import type {Milli, Nano} from '../numbers/fixed';
import type {StockReport, WasteShare} from '../records/reports';
import type {Waste} from '../records/waste';

export type WasteDocument = Pick<Waste, 'id' | 'reason' | 'at' | 'lines'>;

/** The id of the movement that a line of some waste is. */
export const wasteLineId = (id: string, index: number): string =>
  `${id}.${index}`;

export const wasteMoves = ({id, reason, at, lines}: WasteDocument): Move[] =>
  lines.map(({itemId, qty, note}, index) => ({
    type: 'waste',
    itemId,
    refId: wasteLineId(id, index),
    at: Date.parse(at),
    qty: -toMilli(qty),
    reason,
    note: note || null,
  }));

/** Signed as the ledger is: what leaves is negative. */
export interface Wasted {
  reason: string;
  qty: Milli;
  value: Nano;
}

/** One item's waste by reason. The running sum is what gets rounded, so the shares add up to the item's `wasted`. */
export function wasteShares(moves: readonly Wasted[]): WasteShare[] {
  let sum = 0n;
  return [...groupBy(moves, move => move.reason)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([reason, own]) => {
      const before = roundNano(sum);
      for (const {value} of own) sum -= value;
      return {
        reason,
        qty: fromMilli(0 - sumBy(own, move => move.qty)),
        value: roundNano(sum) - before,
      };
    })
    .filter(({qty, value}) => qty !== 0 || value !== 0);
}

/** All items' waste by reason, the dearest first. */
export const wasteByReason = (
  items: StockReport['items'],
): StockReport['waste'] =>
  [
    ...groupBy(
      items.flatMap(item => item.waste),
      share => share.reason,
    ),
  ]
    .map(([reason, shares]) => ({
      reason,
      value: sumBy(shares, share => share.value),
    }))
    .sort((a, b) => b.value - a.value || (a.reason < b.reason ? -1 : 1));
