import {
  addDays,
  amountOf,
  fromMilli,
  MONEY_FIGURES,
  NO_TOTALS,
  profitFrom,
  reportLine,
  sumBy,
} from '@coffee/domain';
import type {
  DayMoney,
  Milli,
  Period,
  ProfitReport,
  StockValues,
} from '@coffee/domain';
import {totalsAt} from '../../books/ledger/days';
import {soldWithoutRecipe} from '../../books/recipes/unreciped';
import {salesByRate} from '../../books/sales/taxDays';
import {spendingOf} from '../../books/spending';
import {total, within} from '../../db/expressions';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';

const moneyOf = ({db, shop}: ShopScope, period: Period): Promise<DayMoney> =>
  db
    .selectFrom('moneyDays')
    .select(MONEY_FIGURES.map(figure => total(figure).as(figure)))
    .where('shop', '=', shop.key)
    .where(within('day', period))
    .executeTakeFirstOrThrow();

/** Each item's line of the stock report, and how much of it left at no cost. */
async function stockOf(
  scope: ShopScope,
  {from, to}: Period,
): Promise<{lines: StockValues[]; uncosted: Map<string, Milli>}> {
  const opening = await totalsAt(scope, addDays(from, -1));
  const uncosted = new Map<string, Milli>();
  const lines = [...(await totalsAt(scope, to))].map(([itemId, end]) => {
    const start = opening.get(itemId) ?? NO_TOTALS;
    const qty = end.uncostedQty - start.uncostedQty;
    if (qty > 0) uncosted.set(itemId, qty);
    return reportLine(start, end);
  });
  return {lines, uncosted};
}

export async function profitReport(
  scope: ShopScope,
  period: Period,
): Promise<ProfitReport> {
  const taxRates = await salesByRate(scope, period);
  const {lines, uncosted} = await stockOf(scope, period);
  const profit = profitFrom(
    await moneyOf(scope, period),
    sumBy(taxRates, ({tax}) => tax),
    lines,
  );
  const categories = (await spendingOf(scope, period))
    .filter(spent => !spent.fromSupplier && spent.amount !== spent.tax)
    .map(({category, amount, tax}) => ({category, amount: amount - tax}))
    .sort((a, b) => b.amount - a.amount);
  const items = await findRows(scope, 'stockItems', uncosted.keys());
  return {
    ...profit,
    categories,
    deliveryCharges: profit.otherExpenses - amountOf(categories),
    taxRates,
    productsWithoutRecipe: await soldWithoutRecipe(scope, period),
    itemsWithoutCost: [...items.values()]
      .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
      .map(({id, name, unit}) => ({
        itemId: id,
        name,
        unit,
        qty: fromMilli(uncosted.get(id) ?? 0),
      })),
  };
}
