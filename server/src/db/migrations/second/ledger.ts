import {
  addTotals,
  EMPTY_HOLDING,
  fromMilli,
  fromNano,
  NO_TOTALS,
  toIso,
  totalsByDate,
  valueAt,
} from '@coffee/domain';
import {insertRows} from '../../bulk';
import type {Db} from '../../database';
import {pageRows} from '../../paging';
import type {MoveRow} from '../../tables';
import {addColumns, createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const TABLES: Record<string, TableSpec> = {
  moves: {
    columns: {
      shop: 'shop',
      at: 'int',
      seq: 'int',
      part: 'int',
      itemId: 'text',
      date: 'text',
      type: 'text',
      reason: 'text?',
      refId: 'text',
      note: 'text?',
      qty: 'int',
      unitCost: 'text?',
      counted: 'int?',
      shares: 'text?',
      lastAt: 'int',
      lastSeq: 'int',
      state: 'text',
      value: 'text',
      balance: 'int',
      avgCost: 'text',
    },
    key: ['shop', 'at', 'seq', 'part'],
    clustered: true,
    indexes: {
      item: {on: ['shop', 'itemId', 'at', 'seq', 'part']},
      manual: {
        on: ['shop', 'refId'],
        where: "type not in ('sale', 'receipt', 'count', 'correction')",
      },
    },
  },
};

/** A row of format 1's `movements`. */
export interface OldRow extends Omit<
  MoveRow,
  'date' | 'type' | 'shares' | 'lastAt' | 'lastSeq' | 'state'
> {
  day: string;
  kind: 'delivery' | 'sale_writeoff' | 'inventory_adjust' | 'manual';
  state: 'live' | 'reversed' | 'before_opening';
}

interface Item {
  shop: number;
  itemId: string;
}

function typeOf({kind, reason, part, qty}: OldRow): MoveRow['type'] {
  if (kind === 'delivery') return 'receipt';
  if (kind === 'sale_writeoff') return 'sale';
  if (kind === 'inventory_adjust') return part === 0 ? 'count' : 'correction';
  if (reason === 'opening') return 'opening';
  if (reason === 'cost_correction') return 'cost';
  return qty < 0 === (part === 0) ? 'waste' : 'addition';
}

function toRow(old: OldRow): MoveRow {
  const {day: date, kind: _, ...kept} = old;
  const type = typeOf(old);
  return {
    ...kept,
    date,
    type,
    refId: type === 'sale' ? '' : old.refId,
    // Format 1 added opening stock to earlier deliveries. It stays on top of them, so that no balance changes.
    counted: type === 'opening' ? old.balance - old.qty : old.counted,
    shares: null,
    lastAt: old.at,
    lastSeq: old.seq,
    state:
      old.state === 'live' ? 'live' : old.part === 0 ? 'reversed' : 'reversal',
  };
}

/** An item's ledger, with its sales folded into runs and each count's corrections into one. */
async function foldedLedger(db: Db, item: Item): Promise<MoveRow[]> {
  const query = db
    .withTables<{movements: OldRow}>()
    .selectFrom('movements')
    .selectAll()
    .where(eb => eb.and(item))
    // These sales moved nothing, and were never shown.
    .where('state', '<>', 'before_opening');
  const rows: MoveRow[] = [];
  let last: MoveRow | undefined;
  let cursor: string | undefined;
  do {
    const page = await pageRows(
      query,
      {cursor, limit: 5000},
      {by: {at: 'int', seq: 'int', part: 'int'}, direction: 'asc'},
    );
    for (const row of page.items.map(toRow)) {
      const folds =
        row.type === 'correction' ||
        (row.type === 'sale' && row.date === last?.date);
      if (folds && last?.type === row.type) {
        last.qty += row.qty;
        last.value = String(BigInt(last.value) + BigInt(row.value));
        last.balance = row.balance;
        last.lastAt = row.at;
        last.lastSeq = row.seq;
      } else {
        rows.push(row);
        if (row.state === 'live') last = row;
      }
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

/** A folded entry is valued once, not part by part. The daily totals follow, by billionths of a minor unit, and gain their new columns. */
async function revalue(db: Db, item: Item, rows: MoveRow[]): Promise<void> {
  const gaps = new Map<string, bigint>();
  for (const row of rows) {
    if (row.type !== 'sale' && row.type !== 'correction') continue;
    const value = valueAt(row.qty, BigInt(row.avgCost));
    const key = row.type + row.date;
    gaps.set(key, (gaps.get(key) ?? 0n) + value - BigInt(row.value));
    row.value = String(value);
  }
  const days = await db
    .selectFrom('stockDays')
    .selectAll()
    .where(eb => eb.and(item))
    .orderBy('day')
    .execute();
  const changes = totalsByDate(
    EMPTY_HOLDING,
    rows.map(row => ({
      ...row,
      value: BigInt(row.value),
      avgCost: BigInt(row.avgCost),
    })),
  );
  let [used, variance, totals] = [0n, 0n, NO_TOTALS];
  for (const day of days) {
    totals = addTotals(totals, changes.get(day.day) ?? NO_TOTALS);
    day.restated = String(totals.restated);
    day.uncostedQty = totals.uncostedQty;
    used += gaps.get(`sale${day.day}`) ?? 0n;
    variance += gaps.get(`correction${day.day}`) ?? 0n;
    day.used = String(BigInt(day.used) + used);
    day.variance = String(BigInt(day.variance) + variance);
  }
  await insertRows(db, 'stockDays', days, {
    key: ['shop', 'itemId', 'day'],
    set: ['used', 'variance', 'restated', 'uncostedQty'],
  });
}

function openingIn(rows: MoveRow[]): string | null {
  const openings = rows.filter(row => row.type === 'opening' && row.part === 0);
  const row = openings.find(one => one.state === 'live') ?? openings.at(-1);
  if (!row) return null;
  return JSON.stringify({
    id: row.refId,
    at: toIso(row.at),
    qty: fromMilli(row.qty),
    unitCost: row.unitCost === null ? null : fromNano(BigInt(row.unitCost)),
    undone: row.state !== 'live',
    seq: row.seq,
    part: row.part,
  });
}

/** Folds `movements` into the ledger. `upgradeMix` then takes its single sales, and drops it. */
export const upgradeLedger: Migration = async (db, engine) => {
  await createTables(db, engine, TABLES);
  await addColumns(db, engine, 'stockItems', {opening: 'text?'});
  await addColumns(db, engine, 'stockDays', {
    restated: 'text',
    uncostedQty: 'int',
  });
  const items = await db
    .selectFrom('stockItems')
    .select(['shop', 'id as itemId'])
    .where('lastMovedAt', 'is not', null)
    .execute();
  for (const item of items) {
    const rows = await foldedLedger(db, item);
    await revalue(db, item, rows);
    await insertRows(
      db,
      'moves',
      rows.filter(row => row.type !== 'correction' || row.qty !== 0),
    );
    await db
      .updateTable('stockItems')
      .set({
        opening: openingIn(rows),
        lastMovedAt: rows.findLast(row => row.state === 'live')?.lastAt ?? null,
      })
      .where(eb => eb.and({shop: item.shop, id: item.itemId}))
      .execute();
  }
  for (const column of ['openingAt', 'openingSeq']) {
    await db.schema.alterTable('stockItems').dropColumn(column).execute();
  }
};
