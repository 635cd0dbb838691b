import {fromMilli, fromNano, instantsOf, DAY, toIso} from '@coffee/domain';
import type {Movement, Page, QueryOf} from '@coffee/domain';
import {sql} from 'kysely';
import {within} from '../../db/expressions';
import {mapPage, pageRows} from '../../db/paging';
import type {MovementRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

/** A manual movement keeps the id it was given; any other is named by its place in the ledger. */
export function toMovement({shop}: ShopScope, row: MovementRow): Movement {
  const isManual = row.kind === 'manual';
  const reversed = row.state === 'reversed';
  return {
    id:
      (isManual && row.part === 0 && row.refId) ||
      `${row.at}-${row.seq}-${row.part}`,
    shopId: shop.id,
    version: reversed && row.part === 0 ? 2 : 1,
    itemId: row.itemId,
    kind: row.kind,
    qty: fromMilli(row.qty),
    refId: isManual && row.part === 0 ? null : row.refId,
    reason: row.reason,
    note: row.note,
    at: toIso(row.at),
    date: row.day,
    unitCost: fromNano(BigInt(row.unitCost ?? row.avgCost)),
    value: fromNano(BigInt(row.value)),
    balanceAfter: reversed ? null : fromMilli(row.balance),
    reversed,
    isReversal: reversed && row.part > 0,
  };
}

export function findMovement(
  {db, shop}: ShopScope,
  id: string,
): Promise<MovementRow | undefined> {
  const query = db
    .selectFrom('movements')
    .selectAll()
    .where('shop', '=', shop.key);
  const [, at, seq, part] =
    /^(\d{1,15})-(\d{1,16})-(\d{1,9})$/.exec(id)?.map(Number) ?? [];
  return (
    at === undefined
      ? query
          .where('kind', '=', sql.lit('manual'))
          .where('refId', '=', id)
          .where('part', '=', 0)
      : query.where(eb => eb.and({at, seq, part}))
  ).executeTakeFirst();
}

/** Leaves out what moved nothing: a count that matched, and a sale from before opening stock. */
export async function listMovements(
  scope: ShopScope,
  {itemId, kind, from, to, ...paging}: QueryOf<'listMovements'>,
): Promise<Page<Movement>> {
  let query = scope.db
    .selectFrom('movements')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .where('state', '<>', 'before_opening')
    .where(eb => eb.or([eb('qty', '<>', 0), eb('counted', 'is', null)]));
  if (itemId) query = query.where('itemId', '=', itemId);
  if (kind) query = query.where('kind', '=', sql.lit(kind));
  if (kind && kind !== 'sale_writeoff')
    query = query.where('kind', '<>', sql.lit('sale_writeoff'));
  if (from || to) {
    // The instants narrow the search; the stored day decides, as the shop's zone may have changed.
    const {start, end} = instantsOf(
      {from: from ?? '2000-01-01', to: to ?? '2099-12-31'},
      'UTC',
    );
    query = query
      .where(within('day', {from, to}))
      .where('at', '>', start - DAY);
    if (!paging.cursor) query = query.where('at', '<', end + DAY);
  }
  const page = await pageRows(query, paging, {
    by: {at: 'int', seq: 'int', part: 'int'},
    direction: 'desc',
  });
  return mapPage(page, row => toMovement(scope, row));
}
