import {createHash} from 'node:crypto';
import type {Cause, FeedName, WarningCode} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import {bit} from '../../db/database';
import type {FeedNoticeRow} from '../../db/tables';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

/** One rejection or warning. */
export interface Remark extends Cause {
  id: string | null;
  rejected: boolean;
}

/** Of each code, so that a flood of one kind pushes out no other. */
export const MOST_NOTICES = 30;
const MOST_RECORD_IDS = 20;

/** Warnings about one order's money. Like a rejection, a new one is shown even if the last was dismissed. */
const ALWAYS_NEWS: readonly string[] = [
  'cancelled_after_completion',
  'never_completed',
] satisfies WarningCode[];

export const recordIdsOf = (row?: FeedNoticeRow): string[] =>
  row ? (JSON.parse(row.recordIds) as string[]) : [];

function byCause(
  feed: FeedName,
  remarks: readonly Remark[],
): Map<string, {latest: Remark; ids: Set<string | null>}> {
  const causes = new Map<string, {latest: Remark; ids: Set<string | null>}>();
  for (const latest of remarks) {
    const key = [feed, latest.code, latest.productId, latest.subject].join(
      '\0',
    );
    const ids = causes.get(key)?.ids ?? new Set();
    causes.set(key, {latest, ids: ids.add(latest.id)});
  }
  const digest = (key: string): string =>
    createHash('sha256').update(key).digest('hex').slice(0, 24);
  return new Map([...causes].map(([key, cause]) => [digest(key), cause]));
}

async function dropOldest({db, shop}: ShopScope, code: string): Promise<void> {
  const newest = db
    .selectFrom('feedNotices')
    .select('id')
    .where('shop', '=', shop.key)
    .where('code', '=', code)
    .orderBy('lastAt', 'desc')
    .orderBy('count', 'desc')
    .limit(MOST_NOTICES);
  await db
    .deleteFrom('feedNotices')
    .where('shop', '=', shop.key)
    .where('code', '=', code)
    .where('id', 'not in', newest)
    .execute();
}

/** Keeps rejections and warnings for the owner, one row for each cause. */
export async function keepNotices(
  scope: ShopScope,
  feed: FeedName,
  remarks: readonly Remark[],
): Promise<void> {
  const causes = byCause(feed, remarks);
  const stored = await findRows(scope, 'feedNotices', causes.keys());
  const rows = [...causes].map(([id, {latest, ids}]): FeedNoticeRow => {
    const before = stored.get(id);
    const listed = recordIdsOf(before);
    const fresh = [...ids].filter(one => !one || !listed.includes(one));
    const isNews =
      fresh.length > 0 &&
      (latest.rejected || ALWAYS_NEWS.includes(latest.code));
    const recordIds = [...fresh.filter(Boolean).reverse(), ...listed];
    return {
      shop: scope.shop.key,
      id,
      feed,
      rejected: bit(latest.rejected),
      code: latest.code,
      message: latest.message,
      subject: latest.subject ?? '',
      productId: latest.productId ?? null,
      name: latest.name ?? null,
      count: (before?.count ?? 0) + fresh.length,
      recordIds: JSON.stringify(recordIds.slice(0, MOST_RECORD_IDS)),
      firstAt: before?.firstAt ?? scope.now,
      lastAt: scope.now,
      dismissed: isNews ? 0 : (before?.dismissed ?? 0),
    };
  });
  await insertRows(scope.db, 'feedNotices', rows, {
    key: ['shop', 'id'],
    set: ['message', 'name', 'count', 'recordIds', 'lastAt', 'dismissed'],
  });
  const added = rows.filter(row => !stored.has(row.id));
  for (const code of new Set(added.map(row => row.code)))
    await dropOldest(scope, code);
}
