import {isNegative, LIMITS} from '@coffee/domain';
import type {Review, ReviewInput} from '@coffee/domain';
import type {ExpressionOrFactory, SqlBool} from 'kysely';
import {FeedbackTotals} from '../../books/sales/feedbackTotals';
import {bit} from '../../db/database';
import {COUNTED_BY} from '../../db/feedbackTotals';
import type {Tables} from '../../db/tables';
import {checkVersion, found} from '../../errors';
import {deleteRow, findCreated, findRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {matching} from './filters';
import {readRatingAlerts} from './lowRatings';

const toReview = (
  {shop}: ShopScope,
  {id, count}: Tables['reviews'],
): Review => ({
  id,
  shopId: shop.id,
  version: 1,
  count,
});

/** Marks ratings as reviewed by a review, or for null as new again. Gives how many. */
async function mark(
  scope: ShopScope,
  reviewId: string | null,
  which: ExpressionOrFactory<Tables, 'feedback', SqlBool>,
): Promise<number> {
  const reviewed = bit(reviewId !== null);
  const rows = await scope.db
    .updateTable('feedback')
    .set(eb => ({reviewed, reviewId, version: eb('version', '+', 1)}))
    .where(which)
    .returning(['id', ...COUNTED_BY])
    .execute();
  const totals = new FeedbackTotals(scope);
  for (const row of rows) {
    totals.countFeedback({...row, reviewed: 1 - reviewed}, -1);
    totals.countFeedback(row, 1);
  }
  await totals.save();
  const read = reviewed
    ? rows.filter(row => isNegative(row.rating)).map(row => row.id)
    : [];
  for (let i = 0; i < read.length; i += LIMITS.recordsAtOnce)
    await readRatingAlerts(scope, read.slice(i, i + LIMITS.recordsAtOnce));
  return rows.length;
}

export async function createReview(
  scope: ShopScope,
  {id, feedbackIds, filter, exceptIds, arrivedBy}: ReviewInput,
): Promise<Review> {
  const made = await findCreated(scope, 'reviews', id);
  if (made) return toReview(scope, made);
  const count = await mark(scope, id, eb => {
    const all = [
      matching(scope, {...filter, cursor: undefined}),
      eb('reviewed', '=', 0),
    ];
    if (feedbackIds) all.push(eb('id', 'in', feedbackIds));
    if (exceptIds?.length) all.push(eb('id', 'not in', exceptIds));
    if (arrivedBy !== undefined) all.push(eb('arrival', '<=', arrivedBy));
    return eb.and(all);
  });
  const row = {shop: scope.shop.key, id, count};
  await scope.db.insertInto('reviews').values(row).execute();
  return toReview(scope, row);
}

/** Makes new again what a review marked, except what the owner has marked alone since. */
export async function deleteReview(
  scope: ShopScope,
  id: string,
  version: number,
): Promise<Review> {
  const row = found(await findRow(scope, 'reviews', id), 'review');
  checkVersion(toReview(scope, row), version);
  await mark(scope, null, eb => eb.and({shop: row.shop, reviewId: id}));
  await deleteRow(scope, 'reviews', id);
  return toReview(scope, row);
}
