import type {Move} from '../books/moves';
import {toMilli} from '../numbers/fixed';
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
