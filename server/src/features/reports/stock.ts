import {
  addDays,
  daysIn,
  fromMilli,
  localDate,
  NO_TOTALS,
  reportLine,
  sumStockReport,
} from '@coffee/domain';
import type {Period, StockReport, UsageReport} from '@coffee/domain';
import {total, within} from '../../db/expressions';
import type {ShopScope} from '../../scope/shop';
import {totalsAt} from '../../books/ledger/days';
import {financeReport} from './finance';

const USAGE_DAYS = 28;

export async function stockReport(
  scope: ShopScope,
  period: Period,
): Promise<StockReport> {
  const {db, shop} = scope;
  const opening = await totalsAt(scope, addDays(period.from, -1));
  const closing = await totalsAt(scope, period.to);
  const names = await db
    .selectFrom('stockItems')
    .select(['id', 'name', 'unit'])
    .where('shop', '=', shop.key)
    .orderBy('sortKey')
    .execute();
  const items = names.flatMap(({id, name, unit}) => {
    const end = closing.get(id);
    return end
      ? {
          itemId: id,
          name,
          unit,
          ...reportLine(opening.get(id) ?? NO_TOTALS, end),
        }
      : [];
  });
  const {sales} = await financeReport(scope, period);
  const productsWithoutRecipe = await db
    .selectFrom('unrecipedDays')
    .select(eb => [
      'productId',
      eb.fn.max('name').as('name'),
      total('qty').as('qty'),
      total('sales').as('sales'),
    ])
    .where('shop', '=', shop.key)
    .where(within('day', period))
    .groupBy('productId')
    .orderBy('sales', 'desc')
    .orderBy('productId')
    .execute();
  return {
    ...sumStockReport(items, sales),
    productsWithoutRecipe,
  };
}

/** Over whole days up to yesterday, and only those since the item first moved. One first used today has today's use. */
export async function usageReport(scope: ShopScope): Promise<UsageReport> {
  const {db, shop, now} = scope;
  const today = localDate(now, shop.timeZone);
  const to = addDays(today, -1);
  const before = addDays(to, -USAGE_DAYS);
  const [start, end, latest] = [
    await totalsAt(scope, before),
    await totalsAt(scope, to),
    await totalsAt(scope, today),
  ];
  const firstDays = await db
    .selectFrom('stockItems as i')
    .select(eb => [
      'id',
      eb
        .selectFrom('stockDays as d')
        .select(d => d.fn.min('day').as('day'))
        .whereRef('d.shop', '=', 'i.shop')
        .whereRef('d.itemId', '=', 'i.id')
        .as('firstDay'),
    ])
    .where('shop', '=', shop.key)
    .execute();
  const items = firstDays.flatMap(({id, firstDay}) => {
    const taken = (totals: typeof start): number => {
      const {usedQty, wastedQty} = totals.get(id) ?? NO_TOTALS;
      return -(usedQty + wastedQty);
    };
    const past = taken(end) - taken(start);
    const days = Math.min(USAGE_DAYS, daysIn({from: firstDay ?? to, to}));
    const dailyUse =
      past > 0 ? Math.ceil(past / days) : taken(latest) - taken(end);
    return dailyUse > 0 ? {itemId: id, dailyUse: fromMilli(dailyUse)} : [];
  });
  return {items};
}
