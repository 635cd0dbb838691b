import {DAY, instantsOf} from '@coffee/domain';
import type {Count, Page, QueryOf, RecentCount} from '@coffee/domain';
import {sql} from 'kysely';
import {pageRows} from '../../db/paging';
import type {ShopScope} from '../../scope/shop';
import {toCount} from './counts';

export async function listCounts(
  scope: ShopScope,
  {status, lines = true, ...paging}: QueryOf<'listCounts'>,
): Promise<Page<Count>> {
  let query = scope.db
    .selectFrom('counts')
    .select([
      'shop',
      'id',
      'status',
      'startedAt',
      'finishedAt',
      'seq',
      'itemCount',
      'countedCount',
      'variance',
      'corrected',
      'version',
    ])
    .select(
      sql<string>`${lines ? sql`lines` : sql`case when status = 'draft' then lines else '[]' end`}`.as(
        'lines',
      ),
    )
    .where('shop', '=', scope.shop.key);
  if (status) query = query.where('status', '=', sql.lit(status));
  const {items, nextCursor} = await pageRows(query, paging, {
    by: {seq: 'int'},
    direction: 'desc',
    defaultLimit: lines ? 10 : 100,
  });
  const counts: Count[] = [];
  for (const row of items) {
    const count = await toCount(scope, row);
    counts.push(lines ? count : {...count, lines: []});
  }
  return {items: counts, nextCursor};
}

/** The lines counted in the past week, and on `date`. */
export async function recentCounts(
  scope: ShopScope,
  date?: string,
): Promise<RecentCount[]> {
  const {db, shop, now} = scope;
  const weekAgo = now - 7 * DAY;
  const day = date
    ? instantsOf({from: date, to: date}, shop.timeZone)
    : {start: now, end: now};
  const rows = await db
    .selectFrom('counts')
    .selectAll()
    .where('shop', '=', shop.key)
    .where(({or, and, eb}) =>
      or([
        eb('finishedAt', 'is', null),
        eb('finishedAt', '>=', weekAgo),
        and([
          eb('finishedAt', '>=', day.start),
          eb('startedAt', '<', day.end + DAY),
        ]),
      ]),
    )
    .execute();
  const recent: RecentCount[] = [];
  for (const row of rows) {
    for (const {itemId, countedAt, difference} of (await toCount(scope, row))
      .lines) {
      if (countedAt === null || difference === null) continue;
      const at = Date.parse(countedAt);
      if (at >= weekAgo || (at >= day.start && at < day.end)) {
        recent.push({itemId, countId: row.id, countedAt, difference});
      }
    }
  }
  return recent;
}
