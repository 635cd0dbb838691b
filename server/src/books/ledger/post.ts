import {
  crossesMinimum,
  formatQuantity,
  fromMilli,
  LIMITS,
  localDate,
  toMilli,
} from '@coffee/domain';
import type {CorrectedCount, LedgerEntry, MovementKind} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import type {MovementRow, StockItemRow} from '../../db/tables';
import {found, invalid} from '../../errors';
import {findRows} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {raiseAlert} from '../alerts';
import {restateCounts} from './counts';
import {applyDayChanges} from './days';
import {toEntry, toMovementRow} from './entries';
import {rewriteItem} from './rewrite';
import type {ItemChange, Rewrite} from './rewrite';

export interface NewMovement extends Partial<
  Pick<
    LedgerEntry,
    'seq' | 'day' | 'reason' | 'note' | 'qty' | 'unitCost' | 'counted' | 'value'
  >
> {
  itemId: string;
  kind: MovementKind;
  refId: string;
  at: number;
}

export interface Posting {
  add?: NewMovement[];
  reverse?: MovementRow[];
  /** The items concerned, where the caller has just read them. */
  items?: Map<string, StockItemRow>;
}

export interface Posted {
  /** For each item, the adjustments of the counts that were added or have changed. */
  adjustments: Map<string, LedgerEntry[]>;
  correctedCounts: CorrectedCount[];
}

/** Bounds the memory that revaluing years of movements takes. */
const MOST_UNWRITTEN = 5000;

const toNewEntry = (
  {shop, nextSeq}: WriteScope,
  movement: NewMovement,
): LedgerEntry => ({
  at: movement.at,
  seq: movement.seq ?? nextSeq(),
  part: 0,
  day: movement.day ?? localDate(movement.at, shop.timeZone),
  kind: movement.kind,
  reason: movement.reason ?? null,
  refId: movement.refId,
  note: movement.note ?? null,
  // A count brings no quantity: the replay works out its adjustment.
  qty: movement.qty ?? NaN,
  unitCost: movement.unitCost ?? null,
  counted: movement.counted ?? null,
  state: 'live',
  value: movement.value ?? 0n,
  balance: 0,
  avgCost: 0n,
});

async function alertIfLow(
  scope: WriteScope,
  before: StockItemRow,
  {id, name, unit, balance, minLevel, archived}: StockItemRow,
): Promise<void> {
  const {shop, now} = scope;
  if (
    !shop.lowStockAlerts ||
    archived ||
    !crossesMinimum(before.balance, balance, minLevel)
  )
    return;
  const show = (qty: number): string =>
    formatQuantity(fromMilli(qty), unit, 'en');
  await raiseAlert(scope, {
    id: `low:${id}:${localDate(now, shop.timeZone)}`,
    kind: 'low_stock',
    title: `${name} is low`,
    body: `${show(balance)} left at ${shop.name}; the minimum is ${show(minLevel)}.`,
    refId: id,
  });
}

/**
 * The one way in which stock moves. It writes the movements, revalues what follows a
 * late one, keeps counts true, updates balances and daily totals, and raises low-stock alerts.
 */
export async function postMovements(
  scope: WriteScope,
  {add = [], reverse = [], items}: Posting,
): Promise<Posted> {
  const changes = new Map<string, ItemChange>();
  const changeOf = (itemId: string): ItemChange => {
    const change = changes.get(itemId) ?? {add: [], reverse: []};
    changes.set(itemId, change);
    return change;
  };
  for (const movement of add)
    changeOf(movement.itemId).add.push(toNewEntry(scope, movement));
  for (const row of reverse) changeOf(row.itemId).reverse.push(toEntry(row));
  if (changes.size === 0) return {adjustments: new Map(), correctedCounts: []};

  const before = items ?? (await findRows(scope, 'stockItems', changes.keys()));
  const rewrites: Rewrite[] = [];
  const unwritten: MovementRow[] = [];
  const flush = (): Promise<void> =>
    insertRows(scope.db, 'movements', unwritten.splice(0), {
      key: ['shop', 'at', 'seq', 'part'],
      set: ['state', 'value', 'balance', 'avgCost'],
    });
  for (const [itemId, change] of changes) {
    const item = found(before.get(itemId), 'stock item');
    const rewrite = await rewriteItem(scope, item, change, async entries => {
      for (const entry of entries) unwritten.push(toMovementRow(item, entry));
      if (unwritten.length > MOST_UNWRITTEN) await flush();
    });
    if (Math.abs(rewrite.item.balance) > toMilli(LIMITS.balance)) {
      throw invalid('qty', `The balance of ${item.name} would be too large`);
    }
    rewrites.push(rewrite);
    await alertIfLow(scope, item, rewrite.item);
  }

  await flush();
  await insertRows(
    scope.db,
    'stockItems',
    rewrites.map(({item}) => item),
    {
      key: ['shop', 'id'],
      set: [
        'balance',
        'avgCost',
        'lastMovedAt',
        'lastCountedAt',
        'openingAt',
        'openingSeq',
        'stockings',
      ],
    },
  );
  await applyDayChanges(
    scope,
    new Map(rewrites.map(({item, days}) => [item.id, days])),
  );
  return {
    adjustments: new Map(
      rewrites.map(({item, adjustments}) => [item.id, adjustments]),
    ),
    correctedCounts: await restateCounts(scope, rewrites),
  };
}
