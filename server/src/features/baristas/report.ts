import {
  hasWorked,
  localDate,
  noteSides,
  trendSides,
  workOf,
} from '@coffee/domain';
import type {
  BaristasReport,
  DrinkFigures,
  Period,
  QueryOf,
  RatingChange,
} from '@coffee/domain';
import {
  changeAround,
  monthOf,
  trendsOf,
  unpack,
  Verdicts,
} from '@coffee/domain/model';
import type {Sample} from '@coffee/domain/model';
import {within} from '../../db/expressions';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {allStaff} from '../staff/staff';
import {salesByBarista, shiftsByBarista} from './work';

/** The ratings of the months that a period touches. */
async function sampleOf(
  {db, shop}: ShopScope,
  {from, to}: Period,
  staff: ReadonlyMap<string, unknown>,
): Promise<Sample> {
  return unpack(
    await db
      .selectFrom('ratingMonths')
      .selectAll()
      .where('shop', '=', shop.key)
      .where(within('month', {from: monthOf(from), to}))
      .execute(),
    id => staff.has(id),
  );
}

async function named(
  scope: ShopScope,
  drinks: readonly Omit<DrinkFigures, 'name'>[],
): Promise<DrinkFigures[]> {
  const ids = drinks.map(drink => drink.productId);
  const onMenu = await findRows(scope, 'products', ids);
  const gone = ids.filter(id => !onMenu.has(id));
  const asSold = await findRows(scope, 'ratedProducts', gone);
  return drinks
    .map(({productId: id, ...drink}) => ({
      productId: id,
      name: (onMenu.get(id) ?? asSold.get(id))?.name ?? '',
      ...drink,
    }))
    .sort((a, b) => (a.averageRating ?? 0) - (b.averageRating ?? 0));
}

/** The active baristas, and the others who worked in the period, side by side. */
export async function baristasReport(
  scope: ShopScope,
  period: Period,
): Promise<BaristasReport> {
  const today = localDate(scope.now, scope.shop.timeZone);
  const trendEnd = period.to < today ? period.to : today;
  const trendStart = trendSides(trendEnd).earlier.from;
  const from = period.from < trendStart ? period.from : trendStart;
  const staff = await allStaff(scope);
  const sales = await salesByBarista(scope, period);
  const shifts = await shiftsByBarista(scope, period);
  const sample = await sampleOf(scope, {from, to: period.to}, staff);
  const verdicts = new Verdicts(sample, period);
  const trendOf = trendsOf(sample, trendEnd);

  const baristas = [...staff.values()]
    .map(({id, displayName, active}) => ({
      staffId: id,
      displayName,
      active: active === 1,
      ...(sales.get(id) ?? {orderCount: 0, revenue: 0}),
      ...verdicts.barista(id),
      trend: trendOf(id),
      ...workOf(shifts.get(id) ?? [], scope.now),
    }))
    .filter(barista => barista.active || hasWorked(barista));

  const sum = (figure: 'orderCount' | 'revenue'): number =>
    [...sales.values()].reduce((total, row) => total + row[figure], 0);
  return {
    team: {
      ...verdicts.team(),
      orderCount: sum('orderCount'),
      revenue: sum('revenue'),
    },
    baristas,
    drinks: await named(scope, verdicts.drinks()),
  };
}

export async function coachingReport(
  scope: ShopScope,
  {staffId, date}: QueryOf<'getCoachingReport'>,
): Promise<RatingChange> {
  const sides = noteSides(date);
  const period = {from: sides.earlier.from, to: sides.recent.to};
  const sample = await sampleOf(scope, period, await allStaff(scope));
  return changeAround(sample, staffId, sides);
}
