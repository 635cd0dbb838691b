import {
  applyMove,
  DAY,
  endOf,
  groupBy,
  heldBefore,
  inLedgerOrder,
  instantsOf,
  isBefore,
  isDerived,
  MOVE_TYPES,
  MOVES,
} from '@coffee/domain';
import type {
  LedgerEntry,
  MovementKind,
  Page,
  Period,
  PlacedSale,
} from '@coffee/domain';
import {sql} from 'kysely';
import type {SqlBool} from 'kysely';
import {cursorAfter, pageRows} from '../../db/paging';
import type {PageQuery} from '../../db/paging';
import type {ShopScope} from '../../scope/shop';
import {toEntry} from './rows';
import {codeOfItem, toSale, writeOffsOf} from './sales';

/** A run holds the sales of one date, which lasts this long at most, even across a change of time zone. */
export const LONGEST_RUN = 3 * DAY;

/** Gives sales their value and balance, from their runs. They are in ledger order, and none of a run is skipped between them. */
async function valued(
  {db, shop}: ShopScope,
  sales: PlacedSale[],
): Promise<LedgerEntry[]> {
  const [first, last] = [sales[0], sales.at(-1)];
  if (!first || !last) return [];
  const rows = await db
    .selectFrom('moves as run')
    .selectAll()
    .select(
      sql<number>`(select coalesce(sum(qty), 0) from "writeOffs"
        where shop = run.shop and item = ${codeOfItem(shop.key, sql.ref('run.itemId'))}
        and (at, seq) >= (run.at, run.seq) and (at, seq) < (${first.at}, ${first.seq}))`.as(
        'skipped',
      ),
    )
    .where('shop', '=', shop.key)
    .where('itemId', 'in', [...new Set(sales.map(sale => sale.itemId))])
    .where(eb => eb.between('at', first.at - LONGEST_RUN, last.at))
    .where('lastAt', '>=', first.at)
    .where('type', '=', 'sale')
    .execute();
  const runs = groupBy(
    rows.sort(inLedgerOrder).map(row => {
      const run = toEntry(row);
      return {
        run,
        held: {
          ...heldBefore(run),
          balance: heldBefore(run).balance + row.skipped,
        },
      };
    }),
    ({run}) => run.itemId,
  );
  return sales.map(sale => {
    const own = runs
      .get(sale.itemId)
      ?.find(({run}) => !isBefore(endOf(run), sale));
    if (!own)
      throw new Error('A write-off is in no run of the ledger. Run verify.');
    return (own.held = {...sale, ...applyMove(own.held, sale)});
  });
}

interface HistoryQuery extends Partial<Period>, PageQuery {
  itemId?: string;
  kind?: MovementKind;
}

/** A page of the ledger with every sale on its own. It leaves out the counts that matched. */
export async function historyPage(
  scope: ShopScope,
  {
    itemId,
    kind,
    from = '2000-01-01',
    to = '2099-12-31',
    limit = 100,
    cursor,
  }: HistoryQuery,
  direction: 'asc' | 'desc',
): Promise<Page<LedgerEntry>> {
  const {db, shop} = scope;
  // The instants narrow the search; the stored date decides, as the shop's zone may have changed.
  const {start, end} = instantsOf({from, to}, 'UTC');
  const bounds = {asc: sql`at < ${end + DAY}`, desc: sql`at > ${start - DAY}`};
  const wanted = sql<SqlBool>`${sql.join(
    [
      sql`shop = ${shop.key} and date between ${from} and ${to}`,
      ...(cursor ? [bounds[direction]] : Object.values(bounds)),
    ],
    sql` and `,
  )}`;
  const types = MOVE_TYPES.filter(
    type => MOVES[type].kind === (kind ?? MOVES[type].kind),
  );
  const order = {by: {at: 'int', seq: 'int', part: 'int'}, direction} as const;
  const paging = {limit: limit + 1, cursor};
  const none = {items: []};
  const writeOffs = writeOffsOf(scope, itemId)
    .select(sql.lit(0).as('part'))
    .where(wanted);
  const sales = types.includes('sale')
    ? await pageRows(
        db.selectFrom(writeOffs.as('sales')).selectAll(),
        paging,
        order,
      )
    : none;
  const others =
    kind === MOVES.sale.kind
      ? none
      : await pageRows(
          db
            .selectFrom('moves')
            .selectAll()
            .where(wanted)
            .where(eb => eb.and({itemId}))
            .where(
              'type',
              'in',
              types.filter(type => type !== 'sale'),
            )
            .where(eb =>
              eb.or([eb('qty', '<>', 0), eb('type', '<>', 'count')]),
            ),
          paging,
          order,
        );
  const sign = direction === 'asc' ? 1 : -1;
  const inOrder = (
    a: PlacedSale | LedgerEntry,
    b: PlacedSale | LedgerEntry,
  ): number => sign * inLedgerOrder(a, b);
  const found = [...sales.items.map(toSale), ...others.items.map(toEntry)].sort(
    inOrder,
  );
  const page = groupBy(found.slice(0, limit), move => move.type === 'sale');
  const items = [
    ...(await valued(
      scope,
      ((page.get(true) ?? []) as PlacedSale[]).sort(inLedgerOrder),
    )),
    ...((page.get(false) ?? []) as LedgerEntry[]),
  ].sort(inOrder);
  const last = found.length > limit && items.at(-1);
  return {
    items,
    nextCursor: last ? cursorAfter([last.at, last.seq, last.part]) : null,
  };
}

/** The entry with an id from the API: its place in the ledger, or the id that a manual movement was given. */
export async function findEntry(
  scope: ShopScope,
  id: string,
): Promise<LedgerEntry | undefined> {
  const {db, shop} = scope;
  const moves = db
    .selectFrom('moves')
    .selectAll()
    .where('shop', '=', shop.key)
    .where('type', '<>', 'sale');
  const [, at, seq, part] =
    /^(\d{1,15})-(\d{1,16})-(-?\d{1,9})$/.exec(id)?.map(Number) ?? [];
  if (at === undefined) {
    // Said in the partial index's own words, so that SQLite uses it.
    const rows = await moves
      .where(
        sql<SqlBool>`type not in ('sale', 'receipt', 'count', 'correction')`,
      )
      .where('refId', '=', id)
      .execute();
    return rows.map(toEntry).find(entry => !isDerived(entry));
  }
  const row = await moves
    .where(eb => eb.and({at, seq, part}))
    .executeTakeFirst();
  if (row || part !== 0) return row && toEntry(row);
  const sales = await writeOffsOf(scope)
    .where(eb => eb.and({at, seq}))
    .execute();
  return (await valued(scope, sales.map(toSale)))[0];
}
