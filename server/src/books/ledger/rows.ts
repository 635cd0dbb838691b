import {endOf} from '@coffee/domain';
import type {Holding, LedgerEntry, Placed} from '@coffee/domain';
import type {MoveRow} from '../../db/tables';

export const heldIn = (row: {balance: number; avgCost: string}): Holding => ({
  balance: row.balance,
  avgCost: BigInt(row.avgCost),
});

/** A row has the columns of every type of move, and its own type says which of them count. */
export const toEntry = (row: MoveRow): LedgerEntry =>
  ({
    type: row.type,
    itemId: row.itemId,
    refId: row.refId,
    at: row.at,
    seq: row.seq,
    part: row.part,
    date: row.date,
    state: row.state,
    reason: row.reason,
    note: row.note,
    qty: row.qty,
    unitCost: row.unitCost === null ? null : BigInt(row.unitCost),
    counted: row.counted,
    shares: row.shares ?? undefined,
    last: {at: row.lastAt, seq: row.lastSeq},
    value: BigInt(row.value),
    balance: row.balance,
    avgCost: BigInt(row.avgCost),
  }) as LedgerEntry;

export const sharesIn = (move: Placed): string | null =>
  (move.type === 'sale' && move.shares) || null;

export const toMoveRow = (shop: number, entry: LedgerEntry): MoveRow => ({
  shop,
  at: entry.at,
  seq: entry.seq,
  part: entry.part,
  itemId: entry.itemId,
  date: entry.date,
  type: entry.type,
  reason: 'reason' in entry ? entry.reason : null,
  refId: entry.refId,
  note: entry.note ?? null,
  qty: entry.qty,
  unitCost: 'unitCost' in entry ? (entry.unitCost?.toString() ?? null) : null,
  counted: 'counted' in entry ? entry.counted : null,
  shares: sharesIn(entry),
  lastAt: endOf(entry).at,
  lastSeq: endOf(entry).seq,
  state: entry.state,
  value: entry.value.toString(),
  balance: entry.balance,
  avgCost: entry.avgCost.toString(),
});
