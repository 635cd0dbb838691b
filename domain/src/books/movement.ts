import {fromMilli, fromNano} from '../numbers/fixed';
import {toIso} from '../periods';
import type {Movement, OpeningStock} from '../records/stock';
import {isDerived} from './ledger';
import type {LedgerEntry} from './ledger';
import {MOVES} from './moves';
import type {Move} from './moves';

export const reasonOf = (move: Move): string | null =>
  MOVES[move.type].reason ?? ('reason' in move ? move.reason : null);

/** An entry as the API shows it. One that stands alone has the id it was given; any other is named by its place. */
export function toMovement(shopId: string, entry: LedgerEntry): Movement {
  const {type, state, refId} = entry;
  const {kind, standsAlone} = MOVES[type];
  const isOwn = standsAlone && !isDerived(entry);
  return {
    id: isOwn ? refId : `${entry.at}-${entry.seq}-${entry.part}`,
    shopId,
    version: state === 'reversed' ? 2 : 1,
    itemId: entry.itemId,
    type,
    kind,
    qty: fromMilli(entry.qty),
    // A run of sales has no one order behind it.
    refId: isOwn ? null : refId || null,
    reason: reasonOf(entry),
    note: entry.note ?? null,
    at: toIso(entry.at),
    date: entry.date,
    unitCost: fromNano(
      ('unitCost' in entry ? entry.unitCost : null) ?? entry.avgCost,
    ),
    value: fromNano(entry.value),
    balanceAfter: state === 'live' ? fromMilli(entry.balance) : null,
    reversed: state !== 'live',
    isReversal: state === 'reversal',
  };
}

export const toOpeningStock = (
  move: Move & {type: 'opening'},
  undone: boolean,
): OpeningStock => ({
  id: move.refId,
  at: toIso(move.at),
  qty: fromMilli(move.qty),
  unitCost: move.unitCost === null ? null : fromNano(move.unitCost),
  undone,
});
