import {HIGHEST_NEGATIVE, toIso} from '@coffee/domain';
import type {BodyOf, Feedback, FeedbackQuery, Page} from '@coffee/domain';
import {sql} from 'kysely';
import type {SqlBool} from 'kysely';
import {bit} from '../../db/database';
import {rowCount, within} from '../../db/expressions';
import {pageRows} from '../../db/paging';
import type {FeedbackRow} from '../../db/tables';
import {checkVersion, found} from '../../errors';
import {findRows, updateRow} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {toOrder} from '../../books/sales/orderRows';
import {allStaff} from '../staff/staff';
import {encodeProducts} from '../../books/sales/ratingTotals';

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
      reviewed: row.reviewed === 1,
      note: row.note,
      order: order ? toOrder(scope, order) : null,
    };
  });
}

export async function listFeedback(
  scope: ShopScope,
  query: FeedbackQuery,
): Promise<Page<Feedback>> {
  const {rating, negative, reviewed, staffId, shiftId, productId} = query;
  let rows = scope.db
    .selectFrom('feedback')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .where(within('day', query));
  if (rating) rows = rows.where('rating', '=', rating);
  if (negative !== undefined)
    rows = rows.where(
      'rating',
      negative ? '<=' : '>',
      sql.lit(HIGHEST_NEGATIVE),
    );
  if (reviewed !== undefined)
    rows = rows.where('reviewed', '=', sql.lit(bit(reviewed)));
  if (staffId) rows = rows.where('servedBy', '=', staffId);
  if (shiftId) rows = rows.where('servedIn', '=', shiftId);
  if (productId) {
    // LIKE would ignore letter case on one engine and not on the other.
    rows = rows.where(
      sql<SqlBool>`replace(products, ${encodeProducts([productId])}, '') <> products`,
    );
  }
  const page = await pageRows(rows, query, {
    by: {day: 'text', createdAt: 'int', id: 'text'},
    direction: 'desc',
  });
  return {...page, items: await toFeedback(scope, page.items)};
}

export async function getFeedback(
  scope: ShopScope,
  id: string,
): Promise<Feedback> {
  const rows = await findRows(scope, 'feedback', [id]);
  const [feedback] = await toFeedback(scope, [...rows.values()]);
  return found(feedback, 'feedback');
}

export async function updateFeedback(
  scope: ShopScope,
  id: string,
  patch: BodyOf<'updateFeedback'>,
): Promise<Feedback> {
  const current = await getFeedback(scope, id);
  checkVersion(current, patch.version);
  const next = {...current, ...patch};
  const changes = {note: next.note || null, version: current.version + 1};
  await updateRow(scope, 'feedback', id, {
    ...changes,
    reviewed: bit(next.reviewed),
  });
  return {...next, ...changes};
}

export async function newNegativeCount({db, shop}: ShopScope): Promise<number> {
  const {count} = await db
    .selectFrom('feedback')
    .select(rowCount.as('count'))
    .where('shop', '=', shop.key)
    // Only literals let the planner use the index of just these rows.
    .where('rating', '<=', sql.lit(HIGHEST_NEGATIVE))
    .where('reviewed', '=', sql.lit(0))
    .executeTakeFirstOrThrow();
  return count;
}
