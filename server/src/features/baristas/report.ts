import {
  addSpreads,
  compareRatings,
  DAY_PARTS,
  judgeDrink,
  localDate,
  othersRatings,
  ownRatings,
  ratingsOf,
  STRICT,
  trendOf,
  trendPeriod,
  without,
} from '@coffee/domain';
import type {
  BaristasReport,
  ByBarista,
  DrinkFigures,
  Period,
} from '@coffee/domain';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {spreadsBy, spreadsByDay} from './spreads';
import {allStaff} from '../staff/staff';
import {NO_WORK, salesByBarista, workByBarista} from './work';

async function drinksOf(
  scope: ShopScope,
  period: Period,
  all: ByBarista,
): Promise<DrinkFigures[]> {
  const drinks = await spreadsBy(scope, 'product', period);
  const onMenu = await findRows(scope, 'products', drinks.keys());
  const asSold = await findRows(scope, 'ratedProducts', drinks.keys());
  return [...drinks]
    .map(([productId, ratings]) => ({
      productId,
      name: (onMenu.get(productId) ?? asSold.get(productId))?.name ?? '',
      ...judgeDrink(ratings, all),
    }))
    .sort(
      (a, b) =>
        (a.averageRating ?? 0) - (b.averageRating ?? 0) ||
        (a.productId < b.productId ? -1 : 1),
    );
}

/** The active baristas, and the others who worked in the period, side by side. */
export async function baristasReport(
  scope: ShopScope,
  period: Period,
): Promise<BaristasReport> {
  const today = localDate(scope.now, scope.shop.timeZone);
  const trendEnd = period.to < today ? period.to : today;
  const staff = await allStaff(scope);
  const sales = await salesByBarista(scope, period);
  const work = await workByBarista(scope, period);
  const all: ByBarista =
    (await spreadsBy(scope, 'all', period)).get('') ?? new Map();
  const parts = await spreadsBy(scope, 'dayPart', period);
  const days = await spreadsByDay(scope, trendPeriod(trendEnd));

  const baristas = [...staff.values()]
    .filter(
      ({id, active}) =>
        active || sales.get(id)?.orderCount || work.has(id) || all.has(id),
    )
    .map(({id, displayName, active}) => ({
      staffId: id,
      displayName,
      active: active === 1,
      ...(sales.get(id) ?? {orderCount: 0, revenue: 0}),
      ...ratingsOf(ownRatings(all, id)),
      ...compareRatings(ownRatings(all, id), othersRatings(all, id)),
      trend: trendOf(days, id, trendEnd),
      ...(work.get(id) ?? NO_WORK),
      dayParts: DAY_PARTS.map(part => ({
        part,
        ...compareRatings(
          ownRatings(parts.get(part), id),
          othersRatings(parts.get(part), id),
          STRICT,
        ),
      })),
    }));

  const everyRating = addSpreads(all.values());
  const sum = (figure: 'orderCount' | 'revenue'): number =>
    [...sales.values()].reduce((total, row) => total + row[figure], 0);
  return {
    team: {
      ...ratingsOf(everyRating),
      orderCount: sum('orderCount'),
      revenue: sum('revenue'),
      dayParts: DAY_PARTS.map(part => {
        const own = addSpreads(parts.get(part)?.values() ?? []);
        return {
          part,
          ...compareRatings(own, without(everyRating, own), STRICT),
        };
      }),
    },
    baristas,
    drinks: await drinksOf(scope, period, all),
  };
}
