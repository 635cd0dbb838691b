import {differenceOf, localDate, placeAfter, unadjusted} from '@coffee/domain';
import type {
  CorrectedCount,
  LedgerEntry,
  Move,
  PlacedSale,
} from '@coffee/domain';
import {deleteRows, insertRows} from '../../db/bulk';
import {MixCosts} from '../../db/mixTotals';
import type {MoveRow, StockItemRow} from '../../db/tables';
import {found} from '../../errors';
import {findRows} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {restateCounts} from './counts';
import {applyDayChanges} from './days';
import type {DayChanges} from './days';
import {standingMoves} from './entries';
import type {Source} from './entries';
import {alertIfLow, itemAfter, LEDGER_COLUMNS} from './items';
import {rewriteItem} from './rewrite';
import type {ItemChange} from './rewrite';
import {toMoveRow} from './rows';
import {replaceSales} from './sales';

export interface Posting {
  moves: readonly Move[];
  /** The documents whose standing moves give way to these. Only the difference is posted. */
  replacing?: readonly Source[];
  /** The place that an item's new move was promised earlier, as a count's line is when it is typed. */
  places?: ReadonlyMap<string, {seq: number; part?: number}>;
  /** The items concerned, where the caller has just read them. */
  items?: ReadonlyMap<string, StockItemRow>;
}

export interface Posted {
  /** The entries that are new or have changed. */
  written: LedgerEntry[];
  correctedCounts: CorrectedCount[];
}

/** What a posting changes, by item. A move that replaces another keeps its place in the ledger. */
async function changesOf(
  scope: WriteScope,
  {moves, replacing = [], places}: Posting,
): Promise<Map<string, ItemChange>> {
  const changes = new Map<string, ItemChange>();
  function changeOf({itemId}: Move): ItemChange {
    let change = changes.get(itemId);
    if (!change) changes.set(itemId, (change = {add: [], remove: []}));
    return change;
  }
  for (const {old, next} of differenceOf(
    await standingMoves(scope, replacing),
    moves,
  )) {
    if (old) changeOf(old).remove.push(old);
    if (!next) continue;
    // A write-off is simply overwritten. Any other move stays in the ledger, reversed.
    const place = !old
      ? places?.get(next.itemId)
      : old.type === 'sale'
        ? old
        : placeAfter(old);
    changeOf(next).add.push({
      seq: place?.seq ?? scope.nextSeq(),
      part: place?.part ?? 0,
      state: 'live',
      // Not first: V8 would then give every move a shape of its own, and all that reads them would be slow.
      ...unadjusted(next),
      date: next.date ?? old?.date ?? localDate(next.at, scope.shop.timeZone),
    });
  }
  return changes;
}

/**
 * The one way in which stock moves. It writes the moves, revalues what follows a late
 * one, keeps counts true, updates balances, daily totals and products' costs, and raises low-stock alerts.
 */
export async function postMoves(
  scope: WriteScope,
  posting: Posting,
): Promise<Posted> {
  const {db, shop} = scope;
  const changes = await changesOf(scope, posting);
  if (changes.size === 0) return {written: [], correctedCounts: []};
  const unread = [...changes.keys()].filter(id => !posting.items?.has(id));
  const read = await findRows(scope, 'stockItems', unread);

  const items: StockItemRow[] = [];
  const written: LedgerEntry[] = [];
  const dropped: LedgerEntry[] = [];
  const days = new Map<string, DayChanges>();
  const costs = new MixCosts(scope);
  for (const [id, change] of changes) {
    const item = found(posting.items?.get(id) ?? read.get(id), 'stock item');
    const rewrite = await rewriteItem(scope, item, change);
    const after = await itemAfter(scope, item, change, rewrite.last);
    await alertIfLow(scope, item, after, change);
    items.push(after);
    days.set(id, rewrite.days);
    for (const {old, next} of rewrite.swaps) {
      costs.count({old, next});
      if (next) written.push(next);
      else if (old) dropped.push(old);
    }
  }

  const sales = (side: keyof ItemChange): PlacedSale[] =>
    [...changes.values()].flatMap(change =>
      change[side].filter(move => move.type === 'sale'),
    );
  const rowsOf = (entries: LedgerEntry[]): MoveRow[] =>
    entries.map(entry => toMoveRow(shop.key, entry));
  const key = ['shop', 'at', 'seq', 'part'] as const;
  await replaceSales(scope, sales('remove'), sales('add'));
  await deleteRows(db, 'moves', rowsOf(dropped), key);
  await insertRows(db, 'moves', rowsOf(written), {
    key,
    set: [
      'type',
      'qty',
      'counted',
      'shares',
      'lastAt',
      'lastSeq',
      'state',
      'value',
      'balance',
      'avgCost',
    ],
  });
  await insertRows(db, 'stockItems', items, {
    key: ['shop', 'id'],
    set: LEDGER_COLUMNS,
  });
  await applyDayChanges(scope, days);
  await costs.save();
  return {
    written: written,
    correctedCounts: await restateCounts(scope, written),
  };
}
