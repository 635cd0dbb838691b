import {
  crossesMinimum,
  EMPTY_HOLDING,
  endOf,
  formatExactQuantity,
  formatQuantity,
  fromMilli,
  inLedgerOrder,
  isStocking,
  LIMITS,
  localDate,
  toMilli,
  toOpeningStock,
} from '@coffee/domain';
import type {LedgerEntry, OpeningStock} from '@coffee/domain';
import type {StockItemRow} from '../../db/tables';
import {invalid} from '../../errors';
import type {ShopScope, WriteScope} from '../../scope/shop';
import {raiseAlert} from '../alerts';
import {entryBefore} from './entries';
import type {ItemChange} from './rewrite';

/** The columns of an item that the ledger keeps. */
export const LEDGER_COLUMNS = [
  'balance',
  'avgCost',
  'lastMovedAt',
  'lastCountedAt',
  'opening',
  'stockings',
] as const;

export type StoredOpening = OpeningStock & {seq: number; part: number};

export const openingOf = (item: StockItemRow): StoredOpening | null =>
  item.opening === null ? null : (JSON.parse(item.opening) as StoredOpening);

function openingAfter(
  item: StockItemRow,
  {add, remove}: ItemChange,
): string | null {
  const move = [...add, ...remove].find(one => one.type === 'opening');
  if (!move) return item.opening;
  const {seq, part} = move;
  return JSON.stringify({
    ...toOpeningStock(move, !add.includes(move)),
    seq,
    part,
  });
}

async function lastCountAfter(
  scope: ShopScope,
  item: StockItemRow,
  {add, remove}: ItemChange,
): Promise<number | null> {
  const gone = remove.find(
    move => move.type === 'count' && move.at === item.lastCountedAt,
  );
  const kept = gone
    ? (await entryBefore(scope, item.id, gone, 'count'))?.at
    : item.lastCountedAt;
  return add.reduce(
    (last, {type, at}) => (type === 'count' ? Math.max(last ?? at, at) : last),
    kept ?? null,
  );
}

/** An item after a change to its ledger, in which `last` is now the last standing entry. */
export async function itemAfter(
  scope: ShopScope,
  item: StockItemRow,
  change: ItemChange,
  last: LedgerEntry | undefined,
): Promise<StockItemRow> {
  const {balance, avgCost} = last ?? EMPTY_HOLDING;
  if (Math.abs(balance) > toMilli(LIMITS.balance)) {
    throw invalid('qty', `The balance of ${item.name} would be too large`);
  }
  return {
    ...item,
    balance,
    avgCost: avgCost.toString(),
    lastMovedAt: last ? endOf(last).at : null,
    lastCountedAt: await lastCountAfter(scope, item, change),
    opening: openingAfter(item, change),
    stockings:
      item.stockings +
      change.add.filter(isStocking).length -
      change.remove.filter(isStocking).length,
  };
}

export async function alertIfLow(
  scope: WriteScope,
  before: StockItemRow,
  {id, name, unit, balance, minLevel, archived}: StockItemRow,
  {add}: ItemChange,
): Promise<void> {
  const {shop, now} = scope;
  if (
    !shop.lowStockAlerts ||
    archived ||
    !crossesMinimum(before.balance, balance, minLevel)
  )
    return;
  const level = fromMilli(minLevel);
  const left = formatQuantity(
    fromMilli(balance),
    unit,
    'en',
    shop.measures,
    level,
  );
  const minimum = formatExactQuantity(level, unit, 'en', shop.measures);
  await raiseAlert(scope, {
    id: `low:${id}:${localDate(now, shop.timeZone)}`,
    kind: 'low_stock',
    title: `${name} is low`,
    body: `${left} left; the minimum is ${minimum}.`,
    refId: id,
    at: add.toSorted(inLedgerOrder).at(-1)?.at,
  });
}
