import {
  addDays,
  addSpreads,
  countOf,
  periodAround,
  ratingsOf,
} from '@coffee/domain';
import type {ByBarista, Period, QueryOf, Ratings, Spread} from '@coffee/domain';
import {total, within} from '../../db/expressions';
import type {Facet, RatingTotalRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {STAR_COLUMNS} from '../team/totals';

type Stretch = Period & Pick<RatingTotalRow, 'scale'>;

/** A period as its whole months, and the days before and after them. */
function stretchesOf({from, to}: Period): Stretch[] {
  const first = addDays(periodAround('month', addDays(from, -1)).to, 1);
  const last = addDays(periodAround('month', addDays(to, 1)).from, -1);
  if (first > last) return [{scale: 'day', from, to}];
  return [
    {scale: 'day', from, to: addDays(first, -1)},
    {scale: 'month', from: first, to: last},
    {scale: 'day', from: addDays(last, 1), to},
  ];
}

async function readSpreads(
  {db, shop}: ShopScope,
  facet: Facet,
  stretches: Stretch[],
  by: 'subject' | 'day',
): Promise<Map<string, ByBarista>> {
  const groups = new Map<string, Map<string, Spread>>();
  for (const stretch of stretches) {
    const rows = await db
      .selectFrom('ratingTotals')
      .select([by, 'staffId'])
      .select(STAR_COLUMNS.map(column => total(column).as(column)))
      .where('shop', '=', shop.key)
      .where('facet', '=', facet)
      .where('scale', '=', stretch.scale)
      .where(within('day', stretch))
      .groupBy([by, 'staffId'])
      .execute();
    for (const row of rows) {
      const spread = STAR_COLUMNS.map(column => row[column]);
      if (countOf(spread) === 0) continue;
      const group = groups.get(row[by]) ?? new Map<string, Spread>();
      group.set(
        row.staffId,
        addSpreads([spread, group.get(row.staffId) ?? []]),
      );
      groups.set(row[by], group);
    }
  }
  return groups;
}

/** A period's ratings by product or part of the day, and then by barista. */
export const spreadsBy = (
  scope: ShopScope,
  facet: Facet,
  period: Period,
): Promise<Map<string, ByBarista>> =>
  readSpreads(scope, facet, stretchesOf(period), 'subject');

export const spreadsByDay = (
  scope: ShopScope,
  period: Period,
): Promise<Map<string, ByBarista>> =>
  readSpreads(scope, 'all', [{scale: 'day', ...period}], 'day');

export async function ratingsReport(
  scope: ShopScope,
  {
    from = '1999-01-01',
    to = '2100-12-31',
    staffId,
    productId,
  }: QueryOf<'getRatingsReport'>,
): Promise<Ratings> {
  const groups = await spreadsBy(scope, productId ? 'product' : 'all', {
    from,
    to,
  });
  const spreads = [...(groups.get(productId ?? '') ?? [])];
  return ratingsOf(
    addSpreads(
      spreads.flatMap(([id, spread]) =>
        !staffId || id === staffId ? [spread] : [],
      ),
    ),
  );
}
