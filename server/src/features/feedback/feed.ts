import {feedbackInput, firstNameOf, localDate} from '@coffee/domain';
import type {BatchResult, FeedbackInput} from '@coffee/domain';
import {encodeReasons} from '../../db/reasonBits';
import type {FeedbackRow} from '../../db/tables';
import {Batch, checkNotFuture, fillIn} from '../../scope/batch';
import {findRows} from '../../scope/records';
import type {WriteScope} from '../../scope/shop';
import {storeFeedback} from '../../books/sales/ratings';
import {allStaff, checkKnownStaff} from '../staff/staff';
import {alertLowRatings} from './lowRatings';

const toFeedbackRow = (
  {shop}: WriteScope,
  input: FeedbackInput,
): FeedbackRow => ({
  shop: shop.key,
  id: input.id,
  orderId: input.orderId,
  rating: input.rating,
  comment: input.comment || null,
  firstName: firstNameOf(input.customerFirstName),
  staffId: input.staffId ?? null,
  day: localDate(Date.parse(input.createdAt), shop.timeZone),
  createdAt: Date.parse(input.createdAt),
  revision: input.revision ?? 1,
  arrival: shop.revision,
  reasons: 0,
  sentReasons: input.reasons ? encodeReasons(input.reasons) : null,
  ownReasons: null,
  reviewed: 0,
  reviewId: null,
  note: null,
  version: 1,
  servedBy: null,
  servedIn: null,
  dayPart: null,
  minute: null,
  weekend: null,
  products: '',
});

/** Takes in a batch of feedback, whether or not its orders have arrived. */
export async function takeFeedback(
  scope: WriteScope,
  sent: readonly unknown[],
): Promise<BatchResult> {
  const batch = new Batch(feedbackInput, sent);
  const staff = await allStaff(scope);
  const stored = await findRows(
    scope,
    'feedback',
    batch.records.map(record => record.id),
  );
  const changed = new Map<string, FeedbackRow>();
  batch.each(input => {
    const row = toFeedbackRow(scope, input);
    if (row.staffId) checkKnownStaff(staff, row.staffId);
    checkNotFuture(scope.now, {createdAt: row.createdAt});
    const known = changed.get(row.id) ?? stored.get(row.id);
    const next = fillIn(known, row, [
      'orderId',
      'rating',
      'staffId',
      'comment',
      'firstName',
    ]);
    if (next !== known) changed.set(row.id, next);
  });
  const changes = [...changed.values()].map(row => ({
    row,
    before: stored.get(row.id),
  }));
  const orders = await findRows(
    scope,
    'orders',
    changes.map(({row}) => row.orderId),
  );
  const rows = await storeFeedback(scope, changes, orders);
  await alertLowRatings(
    scope,
    rows.filter(row => !stored.has(row.id)),
    staff,
  );
  return batch.result;
}
