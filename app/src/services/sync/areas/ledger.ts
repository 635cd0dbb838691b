import {groupBy, project} from '@coffee/domain';
import type {Move, Projection, Shop, Swap} from '@coffee/domain';
import {editSpecOf, type Edit, type SeenItem} from '../edit';
import {differenceMadeBy} from './documents';

export const touchesStock = (edit: Edit): boolean =>
  editSpecOf(edit).record === 'item' || differenceMadeBy(edit).moves.length > 0;

export interface Projected extends Projection {
  /** The item before the edits. */
  base: SeenItem;
  /** The documents among them that the server does not have yet. */
  waiting: Set<string>;
}

const moveOf = ({old, next}: Swap): Move => (next ?? old) as Move;

/**
 * The ledger of each item that some edits move. It starts from the item as the read holds
 * it, or else as the owner saw it when making the first of the edits.
 */
export function ledgersAfter(
  edits: readonly Edit[],
  {timeZone}: Shop,
  held?: ReadonlyMap<string, SeenItem>,
): Map<string, Projected> {
  const swaps = edits.flatMap(edit =>
    differenceMadeBy(edit).moves.map(swap => ({...swap, edit})),
  );
  const ledgers = new Map<string, Projected>();
  for (const [itemId, own] of groupBy(swaps, swap => moveOf(swap).itemId)) {
    const base = held ? held.get(itemId) : own[0]?.edit.items[itemId];
    if (!base) continue;
    const waiting = new Set(
      own.filter(({edit}) => !edit.done).map(swap => moveOf(swap).refId),
    );
    ledgers.set(itemId, {...project(base, own, timeZone), base, waiting});
  }
  return ledgers;
}
