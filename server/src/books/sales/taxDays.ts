import {
  DEFAULT_PAYMENT_METHOD,
  fromMillionths,
  groupBy,
  netSalesOf,
  spansAround,
  spansCovering,
  splitRefunds,
  sumBy,
  toMillionths,
} from '@coffee/domain';
import type {Period, Profit, ProfitReport, RateShare} from '@coffee/domain';
import {within} from '../../db/expressions';
import type {TaxDayRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import type {SoldOrder} from './orderRows';
import {entry, RunningTotals} from './runningTotals';
import type {Sign, TotalsTable} from './runningTotals';

const UNKNOWN_RATE = -1;
const NOTHING_SOLD = {
  sales: 0,
  salesTax: 0,
  refunds: 0,
  refundTax: 0,
  orderCount: 0,
  tips: 0,
};
type Figures = typeof NOTHING_SOLD;
export const TAX_FIGURES = Object.keys(NOTHING_SOLD) as (keyof Figures)[];

const sumOf = (rows: readonly Figures[]): Figures =>
  Object.fromEntries(
    TAX_FIGURES.map(figure => [figure, sumBy(rows, row => row[figure])]),
  ) as Figures;

/** A changed rate or payment method leaves empty rows behind. */
const holdsAny = (row: Figures): boolean =>
  TAX_FIGURES.some(figure => row[figure] !== 0);

/** What a write changes in the sales and refunds of dates, months and years, by payment method and tax rate. */
export class TaxDays extends RunningTotals {
  private readonly dates = new Map<string, TaxDayRow>();

  count(
    {order, date: soldOn, refundDates, split}: SoldOrder,
    sign: Sign,
  ): void {
    const paymentMethod = order.paymentMethod ?? DEFAULT_PAYMENT_METHOD;
    const rowOf = (date: string, {rate}: RateShare): TaxDayRow =>
      entry(this.dates, `${date} ${rate} ${paymentMethod}`, () => ({
        shop: this.scope.shop.key,
        span: date,
        paymentMethod,
        rate: rate === null ? UNKNOWN_RATE : toMillionths(rate),
        ...NOTHING_SOLD,
      }));
    split.rates.forEach((share, index) => {
      const row = rowOf(soldOn, share);
      row.sales += sign * share.sales;
      row.salesTax += sign * share.tax;
      if (index > 0) return;
      row.orderCount += sign;
      row.tips += sign * (order.tip ?? 0);
    });
    if (refundDates.length === 0) return;
    splitRefunds(order, split).forEach((shares, index) => {
      for (const share of shares) {
        const row = rowOf(refundDates[index] ?? soldOn, share);
        row.refunds += sign * share.sales;
        row.refundTax += sign * share.tax;
      }
    });
  }

  rows(): TaxDayRow[] {
    const rows = new Map<string, TaxDayRow>();
    for (const row of this.dates.values()) {
      for (const span of spansAround(row.span)) {
        const key = `${span} ${row.rate} ${row.paymentMethod}`;
        rows.set(key, {
          ...row,
          span,
          ...sumOf([row, rows.get(key) ?? NOTHING_SOLD]),
        });
      }
    }
    return [...rows.values()];
  }

  tables(): TotalsTable[] {
    return [
      {
        table: 'taxDays',
        rows: this.rows(),
        key: ['shop', 'span', 'paymentMethod', 'rate'],
        add: TAX_FIGURES,
      },
    ];
  }
}

const percentOf = (rate: number): number | null =>
  rate === UNKNOWN_RATE ? null : fromMillionths(rate);

export interface TaxDay extends Figures {
  date: string;
  paymentMethod: string;
  taxRate: RateShare['rate'];
}

export async function taxDaysOf(
  {db, shop}: ShopScope,
  period: Period,
): Promise<TaxDay[]> {
  const rows = await db
    .selectFrom('taxDays')
    .select(['span as date', 'paymentMethod', 'rate', ...TAX_FIGURES])
    .where('shop', '=', shop.key)
    .where(within('span', period))
    .where('span', 'like', '____-__-__')
    .orderBy('span')
    .orderBy('paymentMethod')
    .orderBy('rate')
    .execute();
  return rows
    .filter(holdsAny)
    .map(({rate, ...row}) => ({...row, taxRate: percentOf(rate)}));
}

/** A period's totals for each rate or payment method, from the few years, months and dates that make it up. */
async function totalsBy<Key extends 'rate' | 'paymentMethod'>(
  {db, shop}: ShopScope,
  period: Period,
  key: Key,
): Promise<[TaxDayRow[Key], Figures][]> {
  const signs = spansCovering(period);
  const rows: TaxDayRow[] = await db
    .selectFrom('taxDays')
    .selectAll()
    .where('shop', '=', shop.key)
    .where('span', 'in', [...signs.keys()])
    .execute();
  for (const row of rows) {
    for (const figure of TAX_FIGURES) row[figure] *= signs.get(row.span) ?? 0;
  }
  return [...groupBy(rows, row => row[key])]
    .map(([value, own]): [TaxDayRow[Key], Figures] => [value, sumOf(own)])
    .filter(([, totals]) => holdsAny(totals))
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

/** The highest rate first. */
export const salesByRate = async (
  scope: ShopScope,
  period: Period,
): Promise<ProfitReport['taxRates']> =>
  (await totalsBy(scope, period, 'rate'))
    .reverse()
    .map(([rate, {sales, refunds, salesTax, refundTax}]) => ({
      taxRate: percentOf(rate),
      sales,
      refunds,
      tax: salesTax - refundTax,
    }));

export async function salesOf(
  scope: ShopScope,
  period: Period,
): Promise<Pick<Profit, 'sales' | 'salesTax' | 'netSales'>> {
  const byRate = await totalsBy(scope, period, 'rate');
  const {sales, refunds, ...tax} = sumOf(byRate.map(([, totals]) => totals));
  const salesTax = tax.salesTax - tax.refundTax;
  return {sales, salesTax, netSales: netSalesOf({sales, refunds, salesTax})};
}

/** The most used first. */
export const salesByMethod = async (
  scope: ShopScope,
  period: Period,
): Promise<
  Pick<TaxDay, 'paymentMethod' | 'sales' | 'refunds' | 'orderCount'>[]
> =>
  (await totalsBy(scope, period, 'paymentMethod'))
    .map(([paymentMethod, {sales, refunds, orderCount}]) => ({
      paymentMethod,
      sales,
      refunds,
      orderCount,
    }))
    .sort((a, b) => b.sales - a.sales);
