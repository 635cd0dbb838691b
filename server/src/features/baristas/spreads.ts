import {addDays, countOf, periodAround} from '@coffee/domain';
import type {ByBarista, Period, Spread} from '@coffee/domain';
import {total, within} from '../../db/expressions';
import type {Facet, RatingTotalRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {STAR_COLUMNS} from '../../books/sales/ratingTotals';

type Stretch = Period & Pick<RatingTotalRow, 'scale'>;

function around(scale: 'month' | 'year', date: string): Period {
  const year = date.slice(0, 4);
  return scale === 'month'
    ? periodAround('month', date)
    : {from: `${year}-01-01`, to: `${year}-12-31`};
}

/** A period as its whole years, the whole months on either side, and the days left over. */
function stretchesOf(
  {from, to}: Period,
  scale: Stretch['scale'] = 'year',
): Stretch[] {
  if (from > to) return [];
  if (scale === 'day') return [{scale, from, to}];
  const finer = scale === 'year' ? 'month' : 'day';
  const first = addDays(around(scale, addDays(from, -1)).to, 1);
  const last = addDays(around(scale, addDays(to, 1)).from, -1);
  if (first > last) return stretchesOf({from, to}, finer);
  return [
    ...stretchesOf({from, to: addDays(first, -1)}, finer),
    {scale, from: first, to: last},
    ...stretchesOf({from: addDays(last, 1), to}, finer),
  ];
}

async function readSpreads(
  {db, shop}: ShopScope,
  facet: Facet,
  stretches: Stretch[],
  by: 'subject' | 'day',
): Promise<Map<string, ByBarista>> {
  const totals = stretches
    .map(stretch =>
      db
        .selectFrom('ratingTotals')
        .select([by, 'staffId', ...STAR_COLUMNS])
        .where('shop', '=', shop.key)
        .where('facet', '=', facet)
        .where('scale', '=', stretch.scale)
        .where(within('day', stretch)),
    )
    .reduce((all, next) => all.unionAll(next));
  const rows = await db
    .selectFrom(totals.as('totals'))
    .select([by, 'staffId'])
    .select(STAR_COLUMNS.map(column => total(column).as(column)))
    .groupBy([by, 'staffId'])
    .execute();
  const groups = new Map<string, Map<string, Spread>>();
  for (const row of rows) {
    const spread = STAR_COLUMNS.map(column => row[column]);
    if (countOf(spread) === 0) continue;
    const group = groups.get(row[by]) ?? new Map<string, Spread>();
    groups.set(row[by], group.set(row.staffId, spread));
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
