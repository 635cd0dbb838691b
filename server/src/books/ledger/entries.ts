import {
  EMPTY_HOLDING,
  endOf,
  heldBefore,
  isBefore,
  isDerived,
  LIMITS,
} from '@coffee/domain';
import type {
  Holding,
  LedgerEntry,
  Move,
  PlacedSale,
  Position,
} from '@coffee/domain';
import {sql} from 'kysely';
import type {RawBuilder, SelectQueryBuilder, SqlBool} from 'kysely';
import {total} from '../../db/expressions';
import type {MoveRow, StockItemRow, Tables} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {heldIn, toEntry} from './rows';
import {toSale, writeOffsOf} from './sales';

const lies = (
  relation: '<' | '<=' | '>=',
  {at, seq}: Position,
): RawBuilder<SqlBool> => sql`(at, seq) ${sql.raw(relation)} (${at}, ${seq})`;

const ledgerOf = (
  {db, shop}: ShopScope,
  itemId: string,
  direction: 'asc' | 'desc',
): SelectQueryBuilder<Tables, 'moves', MoveRow> =>
  db
    .selectFrom('moves')
    .selectAll()
    .where('shop', '=', shop.key)
    .where('itemId', '=', itemId)
    .orderBy('at', direction)
    .orderBy('seq', direction)
    .orderBy('part', direction);

const salesFrom = (
  scope: ShopScope,
  run: LedgerEntry,
): ReturnType<typeof writeOffsOf> =>
  writeOffsOf(scope, run.itemId).where(lies('>=', run));

/** Whether nothing stands in the item's ledger at or after a position. */
export const isAtEnd = (item: StockItemRow, {at}: Position): boolean =>
  item.lastMovedAt === null || item.lastMovedAt < at;

/** The last standing entry that starts before a position. A run of sales may reach past it. */
export async function entryBefore(
  scope: ShopScope,
  itemId: string,
  position: Position,
  type?: Move['type'],
): Promise<LedgerEntry | undefined> {
  const earlier = ledgerOf(scope, itemId, 'desc')
    .where(lies('<', position))
    .where('state', '=', 'live')
    .limit(1);
  const row = await (
    type ? earlier.where('type', '=', type) : earlier
  ).executeTakeFirst();
  return row && toEntry(row);
}

/** An item's entries from a position on, in ledger order. */
export const entriesFrom = async (
  scope: ShopScope,
  itemId: string,
  from: Position,
): Promise<LedgerEntry[]> =>
  (await ledgerOf(scope, itemId, 'asc').where(lies('>=', from)).execute()).map(
    toEntry,
  );

/** The single sales that a run stands for. */
export const salesIn = async (
  scope: ShopScope,
  run: LedgerEntry,
): Promise<PlacedSale[]> =>
  (
    await salesFrom(scope, run)
      .where(lies('<=', endOf(run)))
      .execute()
  ).map(toSale);

/** What the books held of an item just before a position. */
export async function holdingBefore(
  scope: ShopScope,
  item: StockItemRow,
  position: Position,
): Promise<Holding> {
  if (isAtEnd(item, position)) return heldIn(item);
  const entry = await entryBefore(scope, item.id, position);
  if (!entry || isBefore(endOf(entry), position)) return entry ?? EMPTY_HOLDING;
  const {sold} = await salesFrom(scope, entry)
    .where(lies('<', position))
    .clearSelect()
    .select(total('qty').as('sold'))
    .executeTakeFirstOrThrow();
  return {balance: heldBefore(entry).balance + sold, avgCost: entry.avgCost};
}

/** A document, and a time at which it moved stock. */
export type Source = Pick<Move, 'refId' | 'at'>;

/** The moves that some documents have standing, in the order entered. */
export async function standingMoves(
  scope: ShopScope,
  sources: readonly Source[],
): Promise<(LedgerEntry | PlacedSale)[]> {
  const {db, shop} = scope;
  const refIds = new Set(sources.map(source => source.refId));
  const times = [...new Set(sources.map(source => source.at))];
  const moves: (LedgerEntry | PlacedSale)[][] = [];
  for (let i = 0; i < times.length; i += LIMITS.page) {
    const then = sql<SqlBool>`shop = ${shop.key} and at in (${sql.join(times.slice(i, i + LIMITS.page))})`;
    moves.push(
      (await db.selectFrom('moves').selectAll().where(then).execute()).map(
        toEntry,
      ),
      (await writeOffsOf(scope).where(then).execute()).map(toSale),
    );
  }
  return moves
    .flat()
    .filter(
      move =>
        refIds.has(move.refId) && move.state === 'live' && !isDerived(move),
    )
    .sort((a, b) => a.seq - b.seq);
}
