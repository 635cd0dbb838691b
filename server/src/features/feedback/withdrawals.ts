import {writeFeedback} from '../../books/sales/ratings';
import type {Change} from '../../books/sales/runningTotals';
import {insertRows} from '../../db/bulk';
import type {FeedbackRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import type {Feedback} from '@coffee/domain';

/** The answer to an owner's edit is kept in case the edit is repeated, and holds the comment. */
async function forgetReplies(
  {db, shop}: ShopScope,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const replies = await db
    .selectFrom('replies')
    .select(['key', 'body'])
    .where('ownerId', '=', shop.ownerId)
    .where('body', 'like', '%"customerFirstName":%')
    .execute();
  for (const {key, body} of replies) {
    const {id, shopId} = JSON.parse(body) as Feedback;
    if (shopId !== shop.id || !ids.includes(id)) continue;
    await db
      .deleteFrom('replies')
      .where('ownerId', '=', shop.ownerId)
      .where('key', '=', key)
      .execute();
  }
}

/** Erases ratings, and takes them out of every total. */
export async function withdraw(
  scope: ShopScope,
  changes: readonly Change<FeedbackRow>[],
): Promise<void> {
  const stored = changes.flatMap(({before}) => before ?? []);
  await writeFeedback(
    scope,
    stored.map(before => ({before})),
  );
  await forgetReplies(
    scope,
    stored.flatMap(({id, version}) => (version > 1 ? id : [])),
  );
  await insertRows(
    scope.db,
    'withdrawnRatings',
    changes.map(({row: {shop, id, origins}}) => ({shop, id, origins})),
    {key: ['shop', 'id'], set: ['origins']},
  );
}

export async function forgetWithdrawals(
  {db, shop}: ShopScope,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await db
    .deleteFrom('withdrawnRatings')
    .where('shop', '=', shop.key)
    .where('id', 'in', ids)
    .execute();
}
