import {HIGHEST_NEGATIVE, isNegative, toIso} from '@coffee/domain';
import type {BodyOf, Feedback, FeedbackQuery, Page} from '@coffee/domain';
import {toOrder} from '../../books/sales/orderRows';
import {writeFeedback} from '../../books/sales/ratings';
import {bit} from '../../db/database';
import {pageRows} from '../../db/paging';
import {decodeReasons, encodeReasons} from '../../db/ratingColumns';
import type {FeedbackRow} from '../../db/tables';
import {checkVersion, found, invalid, Refusal} from '../../errors';
import {findRow, findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {allStaff} from '../staff/staff';
import {matching} from './filters';
import {readRatingAlerts} from './lowRatings';

export function reasonsFrom(row: FeedbackRow): Feedback['reasonsFrom'] {
  if (!isNegative(row.rating)) return null;
  if (row.ownReasons !== null) return 'owner';
  if (row.sentReasons) return 'service';
  return row.reasons ? 'suggested' : null;
}

async function toFeedback(
  scope: ShopScope,
  rows: readonly FeedbackRow[],
): Promise<Feedback[]> {
  const staff = await allStaff(scope);
  const orders = await findRows(
    scope,
    'orders',
    rows.map(row => row.orderId),
  );
  return rows.map(row => {
    const order = orders.get(row.orderId);
    return {
      id: row.id,
      shopId: scope.shop.id,
      version: row.version,
      orderId: row.orderId,
      staffId: row.servedBy,
      staffName: staff.get(row.servedBy ?? '')?.displayName ?? null,
      shiftId: row.servedIn,
      rating: row.rating,
      comment: row.comment,
      customerFirstName: row.firstName,
      date: row.day,
      createdAt: toIso(row.createdAt),
      reasons: decodeReasons(row.reasons),
      reasonsFrom: reasonsFrom(row),
      arrival: row.arrival,
      reviewed: row.reviewed === 1,
      reviewId: row.reviewId,
      note: row.note,
      order: order ? toOrder(scope, order) : null,
    };
  });
}

export async function listFeedback(
  scope: ShopScope,
  query: FeedbackQuery,
): Promise<Page<Feedback>> {
  // The index has these columns, so a search sorts its matches without reading them.
  const keys = scope.db
    .selectFrom('feedback')
    .select(['day', 'createdAt', 'id'])
    .where(matching(scope, query));
  const page = await pageRows(keys, query, {
    by: {day: 'text', createdAt: 'int', id: 'text'},
    direction: 'desc',
  });
  const ids = page.items.map(({id}) => id);
  const stored = await findRows(scope, 'feedback', ids);
  const rows = ids.flatMap(id => stored.get(id) ?? []);
  return {...page, items: await toFeedback(scope, rows)};
}

async function storedFeedback(
  scope: ShopScope,
  id: string,
): Promise<FeedbackRow> {
  const row = await findRow(scope, 'feedback', id);
  if (!row && (await findRow(scope, 'withdrawnRatings', id)))
    throw new Refusal('not_found', 'The customer withdrew this rating.');
  return found(row, 'feedback');
}

export async function getFeedback(
  scope: ShopScope,
  id: string,
): Promise<Feedback> {
  const [feedback] = await toFeedback(scope, [await storedFeedback(scope, id)]);
  return found(feedback, 'feedback');
}

export async function updateFeedback(
  scope: ShopScope,
  id: string,
  {version, reviewed, note, reasons}: BodyOf<'updateFeedback'>,
): Promise<Feedback> {
  checkVersion(await getFeedback(scope, id), version);
  const before = await storedFeedback(scope, id);
  const row = {...before, version: version + 1};
  if (note !== undefined) row.note = note || null;
  if (reviewed !== undefined) {
    row.reviewed = bit(reviewed);
    row.reviewId = null;
  }
  if (reasons && isNegative(row.rating)) {
    row.reasons = row.ownReasons = encodeReasons(reasons);
  } else if (reasons?.length) {
    throw invalid(
      'reasons',
      `Only a rating of ${HIGHEST_NEGATIVE} stars or less has reasons`,
    );
  }
  await writeFeedback(scope, [{row, before}]);
  if (reviewed) await readRatingAlerts(scope, [id]);
  return getFeedback(scope, id);
}
