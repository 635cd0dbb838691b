import {
  DEFAULT_PAYMENT_METHOD,
  fromMillionths,
  netSalesOf,
  splitRefunds,
  toMillionths,
} from '@coffee/domain';
import type {Period, Profit, ProfitReport, RateShare} from '@coffee/domain';
import {sql} from 'kysely';
import type {SelectQueryBuilder} from 'kysely';
import {total, within} from '../../db/expressions';
import type {Tables, TaxDayRow} from '../../db/tables';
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

/** What a write changes in each date's sales and refunds, by payment method and tax rate. */
export class TaxDays extends RunningTotals {
  readonly rows = new Map<string, TaxDayRow>();

  count(
    {order, date: soldOn, refundDates, split}: SoldOrder,
    sign: Sign,
  ): void {
    const paymentMethod = order.paymentMethod ?? DEFAULT_PAYMENT_METHOD;
    const rowOf = (date: string, {rate}: RateShare): TaxDayRow =>
      entry(this.rows, `${date} ${rate} ${paymentMethod}`, () => ({
        shop: this.scope.shop.key,
        date,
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

  tables(): TotalsTable[] {
    return [
      {
        table: 'taxDays',
        rows: [...this.rows.values()],
        key: ['shop', 'date', 'paymentMethod', 'rate'],
        add: TAX_FIGURES,
      },
    ];
  }
}

/** A changed rate or payment method leaves empty rows behind. */
const rowsIn = (
  {db, shop}: ShopScope,
  period: Period,
): SelectQueryBuilder<Tables, 'taxDays', object> =>
  db
    .selectFrom('taxDays')
    .where('shop', '=', shop.key)
    .where(within('date', period))
    .where(eb => eb.or(TAX_FIGURES.map(figure => eb(figure, '<>', 0))));

const withPercent = <Row extends {rate: number}>({
  rate,
  ...row
}: Row): Omit<Row, 'rate'> & Pick<TaxDay, 'taxRate'> => ({
  ...row,
  taxRate: rate === UNKNOWN_RATE ? null : fromMillionths(rate),
});

const TAXED = [
  total('sales').as('sales'),
  total('refunds').as('refunds'),
  sql<number>`${total('salesTax')} - ${total('refundTax')}`.as('tax'),
] as const;

export interface TaxDay extends Figures {
  date: string;
  paymentMethod: string;
  taxRate: RateShare['rate'];
}

export async function taxDaysOf(
  scope: ShopScope,
  period: Period,
): Promise<TaxDay[]> {
  const rows = await rowsIn(scope, period)
    .select(['date', 'paymentMethod', 'rate', ...TAX_FIGURES])
    .orderBy('date')
    .orderBy('paymentMethod')
    .orderBy('rate')
    .execute();
  return rows.map(withPercent);
}

export async function salesOf(
  scope: ShopScope,
  period: Period,
): Promise<Pick<Profit, 'sales' | 'salesTax' | 'netSales'>> {
  const {
    sales,
    refunds,
    tax: salesTax,
  } = await rowsIn(scope, period).select(TAXED).executeTakeFirstOrThrow();
  return {sales, salesTax, netSales: netSalesOf({sales, refunds, salesTax})};
}

export async function salesByRate(
  scope: ShopScope,
  period: Period,
): Promise<ProfitReport['taxRates']> {
  const rows = await rowsIn(scope, period)
    .select(['rate', ...TAXED])
    .groupBy('rate')
    .orderBy('rate', 'desc')
    .execute();
  return rows.map(withPercent);
}

export const salesByMethod = (
  scope: ShopScope,
  period: Period,
): Promise<
  Pick<TaxDay, 'paymentMethod' | 'sales' | 'refunds' | 'orderCount'>[]
> =>
  rowsIn(scope, period)
    .select([
      'paymentMethod',
      total('sales').as('sales'),
      total('refunds').as('refunds'),
      total('orderCount').as('orderCount'),
    ])
    .groupBy('paymentMethod')
    .orderBy('sales', 'desc')
    .orderBy('paymentMethod')
    .execute();
