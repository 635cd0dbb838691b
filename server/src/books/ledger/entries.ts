import {EMPTY_HOLDING} from '@coffee/domain';
import type {Holding, LedgerEntry} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SqlBool} from 'kysely';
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

export const isBefore = (a: Position, b: Position): boolean =>
  (a.at - b.at || a.seq - b.seq) < 0;

const lies = (
  relation: '<' | '>' | '>=',
  {at, seq}: Position,
): RawBuilder<SqlBool> => sql`(at, seq) ${sql.raw(relation)} (${at}, ${seq})`;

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
    .where(lies('<', position))
    .where('state', '<>', 'reversed')
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .orderBy('part', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? holdingOf(row) : EMPTY_HOLDING;
}

const STRETCH_LENGTH = 2000;

/** An item's next entries from a position on, in ledger order, and where the rest begin. No entry is parted from its corrections. */
export async function stretchFrom(
  {db}: ShopScope,
  item: StockItemRow,
  from: Position,
): Promise<{stored: LedgerEntry[]; rest?: Position}> {
  if (isAtEnd(item, from)) return {stored: []};
  const ledger = db
    .selectFrom('movements')
    .where('shop', '=', item.shop)
    .where('itemId', '=', item.id)
    .orderBy('at')
    .orderBy('seq')
    .orderBy('part');
  const rest = await ledger
    .select(['at', 'seq'])
    .where(lies('>', from))
    .limit(1)
    .offset(STRETCH_LENGTH)
    .executeTakeFirst();
  const stretch = ledger.selectAll().where(lies('>=', from));
  const rows = await (
    rest ? stretch.where(lies('<', rest)) : stretch
  ).execute();
  return {stored: rows.map(toEntry), rest};
}
