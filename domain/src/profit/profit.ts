import {sumBy} from '../numbers/fixed';
import {netOf} from '../numbers/money';
import {addDays, daysIn, periodAround} from '../periods';
import type {Period} from '../periods';
import type {Profit} from '../records/profit';
import type {StockValues} from '../records/reports';
import type {DayMoney} from '../sales/finance';

export const netSalesOf = ({
  sales,
  refunds,
  salesTax,
}: Pick<Profit, 'sales' | 'refunds' | 'salesTax'>): number =>
  sales - refunds - salesTax;

/** A period's profit, from its money, the tax within its sales, and each item's line of its stock report. */
export function profitFrom(
  money: DayMoney,
  salesTax: number,
  stock: readonly StockValues[],
): Profit {
  const {sales, refunds, expenses, purchaseTax} = money;
  const sum = (column: keyof StockValues): number =>
    sumBy(stock, line => line[column]);
  const netSales = netSalesOf({sales, refunds, salesTax});
  const [received, costOfGoods] = [sum('received'), sum('costOfGoods')];
  const otherExpenses = expenses - purchaseTax - received;
  const [used, wasted] = [sum('used'), sum('wasted')];
  const countLosses = 0 - sum('countVariance');
  return {
    netSales,
    costOfGoods,
    otherExpenses,
    profit: netSales - costOfGoods - otherExpenses,
    salesTax,
    purchaseTax,
    sales,
    refunds,
    net: netOf(money),
    received,
    goods: {
      used,
      wasted,
      countLosses,
      other: costOfGoods - used - wasted - countLosses,
    },
  };
}

/** What has to be added to Net to reach profit. */
export const bridgeOf = (
  profit: Profit,
): Record<
  'taxCollected' | 'taxPaid' | 'stockBought' | 'stockUsed',
  number
> => ({
  taxCollected: 0 - profit.salesTax,
  taxPaid: profit.purchaseTax,
  stockBought: profit.received,
  stockUsed: 0 - profit.costOfGoods,
});

/** What a period is compared with: as many months or days before it, cut to the part of it that has begun. */
export function periodBefore(period: Period, today: string): Period {
  const isWholeMonths = [period.from, addDays(period.to, 1)].every(date =>
    date.endsWith('-01'),
  );
  const back = addDays(period.from, -daysIn(period));
  const from = isWholeMonths
    ? periodAround('month', addDays(back, 15)).from
    : back;
  const to = addDays(period.from, -1);
  if (today < period.from || today >= period.to) return {from, to};
  const samePart = addDays(from, daysIn({from: period.from, to: today}) - 1);
  return {from, to: samePart < to ? samePart : to};
}
