import {EMPTY_HOLDING} from '@coffee/domain';
import type {Holding, LedgerEntry} from '@coffee/domain';
import {sql} from 'kysely';
import type {SqlBool} from 'kysely';
import type {MovementRow, StockItemRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

export const holdingOf = (row: {
  balance: number;
  avgCost: string;
}): Holding => ({
  balance: row.balance,
  avgCost: BigInt(row.avgCost),
});

export const toEntry = (row: MovementRow): LedgerEntry => ({
  at: row.at,
  seq: row.seq,
  part: row.part,
  day: row.day,
  kind: row.kind,
  reason: row.reason,
  refId: row.refId,
  note: row.note,
  qty: row.qty,
  unitCost: row.unitCost === null ? null : BigInt(row.unitCost),
  counted: row.counted,
  state: row.state,
  value: BigInt(row.value),
  balance: row.balance,
  avgCost: BigInt(row.avgCost),
});

export const toMovementRow = (
  item: StockItemRow,
  entry: LedgerEntry,
): MovementRow => ({
  shop: item.shop,
  at: entry.at,
  seq: entry.seq,
  part: entry.part,
  itemId: item.id,
  day: entry.day,
  kind: entry.kind,
  reason: entry.reason,
  refId: entry.refId,
  note: entry.note,
  qty: entry.qty,
  unitCost: entry.unitCost?.toString() ?? null,
  counted: entry.counted,
  state: entry.state,
  value: entry.value.toString(),
  balance: entry.balance,
  avgCost: entry.avgCost.toString(),
});

/** A place in the ledger. */
export interface Position {
  at: number;
  seq: number;
}

/** Whether nothing in the item's ledger lies at or after a position. */
export const isAtEnd = (item: StockItemRow, {at}: Position): boolean =>
  item.lastMovedAt === null || item.lastMovedAt < at;

/** What the books held of an item just before a position. */
export async function holdingBefore(
  {db}: ShopScope,
  item: StockItemRow,
  position: Position,
): Promise<Holding> {
  if (isAtEnd(item, position)) return holdingOf(item);
  const row = await db
    .selectFrom('movements')
    .select(['balance', 'avgCost'])
    .where('shop', '=', item.shop)
    .where('itemId', '=', item.id)
    .where(sql<SqlBool>`(at, seq) < (${position.at}, ${position.seq})`)
    .where('state', '<>', 'reversed')
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .orderBy('part', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? holdingOf(row) : EMPTY_HOLDING;
}

/** An item's entries from a position on, in ledger order. */
export async function entriesFrom(
  {db}: ShopScope,
  item: StockItemRow,
  position: Position,
): Promise<LedgerEntry[]> {
  if (isAtEnd(item, position)) return [];
  const rows = await db
    .selectFrom('movements')
    .selectAll()
    .where('shop', '=', item.shop)
    .where('itemId', '=', item.id)
    .where(sql<SqlBool>`(at, seq) >= (${position.at}, ${position.seq})`)
    .orderBy('at')
    .orderBy('seq')
    .orderBy('part')
    .execute();
  return rows.map(toEntry);
}
