import {HIGHEST_NEGATIVE, searchWords} from '@coffee/domain';
import type {FeedbackQuery} from '@coffee/domain';
import {expressionBuilder, sql} from 'kysely';
import type {Expression, SqlBool} from 'kysely';
import {bit} from '../../db/database';
import {within} from '../../db/expressions';
import {encodeProducts, encodeReasons} from '../../db/ratingColumns';
import type {Tables} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

const eb = expressionBuilder<Tables, 'feedback'>();
const LAST_CHARACTER = '\u{10ffff}';

/** Words are folded before they are stored and compared by their bytes, so both engines agree. */
function hasWords(
  {shop}: ShopScope,
  {search, from, to}: FeedbackQuery,
): Expression<SqlBool> {
  const words = searchWords(search).map(
    start => sql<SqlBool>`(day, "createdAt", id) in (
      select day, "createdAt", id from "feedbackWords"
      where shop = ${shop.key} and word >= ${start} and word < ${start + LAST_CHARACTER}
        and ${within('day', {from, to})}
    )`,
  );
  return words.length > 0 ? eb.and(words) : eb.lit(false);
}

/** The shop's ratings that a query finds, as `matchesFeedback` decides it. */
export function matching(
  scope: ShopScope,
  query: FeedbackQuery,
): Expression<SqlBool> {
  const {rating, negative, reviewed, staffId, shiftId, productId, reason} =
    query;
  // Only literals let the planner use the index of new negative ratings.
  const isNegative = eb('rating', '<=', sql.lit(HIGHEST_NEGATIVE));
  const all: Expression<SqlBool>[] = [
    eb('shop', '=', scope.shop.key),
    within('day', query),
  ];
  if (rating) all.push(eb('rating', '=', rating));
  if (negative !== undefined)
    all.push(negative ? isNegative : eb.not(isNegative));
  if (reviewed !== undefined)
    all.push(eb('reviewed', '=', sql.lit(bit(reviewed))));
  if (query.commented !== undefined)
    all.push(eb('comment', query.commented ? 'is not' : 'is', null));
  if (staffId) all.push(eb('servedBy', '=', staffId));
  if (shiftId) all.push(eb('servedIn', '=', shiftId));
  if (productId) {
    // LIKE would ignore letter case on one engine and not on the other.
    all.push(
      sql`replace(products, ${encodeProducts([productId])}, '') <> products`,
    );
  }
  if (reason === 'none') all.push(isNegative, eb('reasons', '=', 0));
  else if (reason) all.push(sql`(reasons & ${encodeReasons([reason])}) <> 0`);
  if (query.search) all.push(hasWords(scope, query));
  return eb.and(all);
}
