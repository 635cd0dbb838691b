import {
  addDays,
  countOf,
  daysIn,
  HIGHEST_NEGATIVE,
  lastDays,
  matchesStars,
  ratingsOf,
  REASONS,
} from '@coffee/domain';
import type {
  FeedbackQuery,
  FeedbackSummary,
  QueryOf,
  ReasonCounts,
  ReasonsReport,
  Spread,
} from '@coffee/domain';
import {bit} from '../../db/database';
import {rowCount, total, within} from '../../db/expressions';
import {STAR_COLUMNS, stretchesOf} from '../../db/feedbackTotals';
import type {ShopScope} from '../../scope/shop';
import {matching} from './filters';

async function spreadFromTotals(
  {db, shop}: ShopScope,
  query: FeedbackQuery,
): Promise<Spread> {
  const {from = '1999-01-01', to = '2100-12-31', staffId, reviewed} = query;
  let rows = db
    .selectFrom('feedbackTotals')
    .select(STAR_COLUMNS)
    .where('shop', '=', shop.key)
    .where('productId', '=', query.productId ?? '')
    .where('reason', '=', query.reason ?? '');
  if (staffId) rows = rows.where('staffId', '=', staffId);
  if (reviewed !== undefined) rows = rows.where('reviewed', '=', bit(reviewed));
  const stretches = stretchesOf({from, to})
    .map(stretch =>
      rows.where('scale', '=', stretch.scale).where(within('day', stretch)),
    )
    .reduce((all, next) => all.unionAll(next));
  const sums = await db
    .selectFrom(stretches.as('totals'))
    .select(STAR_COLUMNS.map(column => total(column).as(column)))
    .executeTakeFirstOrThrow();
  return STAR_COLUMNS.map((column, i) =>
    matchesStars(query, i + 1) ? sums[column] : 0,
  );
}

async function spreadFromRows(
  scope: ShopScope,
  query: FeedbackQuery,
): Promise<Spread> {
  const counts = await scope.db
    .selectFrom('feedback')
    .select(['rating', rowCount.as('count')])
    .where(matching(scope, {...query, cursor: undefined}))
    .groupBy('rating')
    .execute();
  return STAR_COLUMNS.map(
    (_, i) => counts.find(({rating}) => rating === i + 1)?.count ?? 0,
  );
}

export async function feedbackSummary(
  scope: ShopScope,
  query: FeedbackQuery,
): Promise<FeedbackSummary> {
  // No totals are kept by these filters. An index leads to the word, shift or period.
  const spreadOf =
    query.search || query.shiftId || query.commented !== undefined
      ? spreadFromRows
      : spreadFromTotals;
  return {
    ...ratingsOf(await spreadOf(scope, query)),
    arrivedBy: scope.shop.revision,
  };
}

export const newNegativeCount = async (scope: ShopScope): Promise<number> =>
  countOf(await spreadFromTotals(scope, {negative: true, reviewed: false}));

async function countReasons(
  scope: ShopScope,
  query: QueryOf<'getReasonsReport'>,
): Promise<ReasonCounts> {
  const all = await spreadFromTotals(scope, query);
  const reasons = {} as ReasonCounts['reasons'];
  for (const reason of [...REASONS, 'none'] as const)
    reasons[reason] = countOf(
      await spreadFromTotals(scope, {...query, reason}),
    );
  return {
    from: query.from,
    to: query.to,
    ratingCount: countOf(all),
    negativeCount: countOf(all.slice(0, HIGHEST_NEGATIVE)),
    reasons,
  };
}

export async function reasonsReport(
  scope: ShopScope,
  query: QueryOf<'getReasonsReport'>,
): Promise<ReasonsReport> {
  const before = lastDays(daysIn(query), addDays(query.from, -1));
  return {
    ...(await countReasons(scope, query)),
    before: await countReasons(scope, {...query, ...before}),
  };
}
