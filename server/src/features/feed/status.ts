import {toIso, toIsoOrNull} from '@coffee/domain';
import type {BodyOf, FeedNotice, FeedStatus} from '@coffee/domain';
import {recordIdsOf} from '../../books/feed/notices';
import {bit} from '../../db/database';
import type {FeedNoticeRow} from '../../db/tables';
import {found} from '../../errors';
import {findRow, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {lastArrivals, quietSince} from './arrivals';
import {withoutCured} from './cures';

/** The latest are listed, so that a slip can be undone. */
const MATCHES_LISTED = 100;

function toNotice(row: FeedNoticeRow): FeedNotice {
  const {shop: _, ...notice} = row;
  return {
    ...notice,
    rejected: row.rejected === 1,
    recordIds: recordIdsOf(row),
    lastAt: toIso(row.lastAt),
    dismissed: row.dismissed === 1,
  };
}

/** The notices whose cause still stands: rejections first, then the latest. */
export async function standingNotices(scope: ShopScope): Promise<FeedNotice[]> {
  const rows = await scope.db
    .selectFrom('feedNotices')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .orderBy('rejected', 'desc')
    .orderBy('firstAt', 'desc')
    .orderBy('id')
    .execute();
  return withoutCured(scope, rows.map(toNotice));
}

export async function feedStatus(scope: ShopScope): Promise<FeedStatus> {
  const {orders, shifts, feedback} = await lastArrivals(scope);
  const matches = await scope.db
    .selectFrom('feedMatches')
    .select(['kind', 'sentId', 'matchedId'])
    .where('shop', '=', scope.shop.key)
    .orderBy('kind', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(MATCHES_LISTED)
    .execute();
  return {
    lastArrivals: {
      orders: toIsoOrNull(orders),
      shifts: toIsoOrNull(shifts),
      feedback: toIsoOrNull(feedback),
    },
    quiet: (await quietSince(scope)) !== null,
    notices: await standingNotices(scope),
    matches,
  };
}

export async function dismissNotice(
  scope: ShopScope,
  {noticeId, dismissed}: BodyOf<'dismissFeedNotice'>,
): Promise<void> {
  const {id} = found(await findRow(scope, 'feedNotices', noticeId), 'notice');
  await updateRow(scope, 'feedNotices', id, {dismissed: bit(dismissed)});
}
