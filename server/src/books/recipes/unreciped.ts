import {LIMITS} from '@coffee/domain';
import type {
  Booked,
  OrderLine,
  Period,
  Recipes,
  StockReport,
} from '@coffee/domain';
import {insertRows} from '../../db/bulk';
import {total, within} from '../../db/expressions';
import type {UnrecipedDayRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';

/** Changes to the daily totals of what was sold without a recipe. */
export class UnrecipedTotals {
  private readonly rows = new Map<string, UnrecipedDayRow>();

  constructor(private readonly scope: ShopScope) {}

  count(
    recipes: Recipes,
    lines: readonly OrderLine[],
    booked: Booked,
    sign: 1 | -1,
  ): void {
    const day = booked.date;
    for (const line of lines) {
      const productId = recipes.portionOf(line, booked).unreciped;
      if (!productId) continue;
      const {name, qty, price} = line;
      const row = this.rows.get(day + productId) ?? {
        shop: this.scope.shop.key,
        day,
        productId,
        name,
        qty: 0,
        sales: 0,
      };
      row.qty += sign * qty;
      row.sales += sign * Math.min(qty * price, LIMITS.amount);
      this.rows.set(day + productId, row);
    }
  }

  /** Starts one product's totals again from a date. */
  async clear(productId: string, from: string): Promise<void> {
    const {db, shop} = this.scope;
    for (const [key, row] of this.rows)
      if (row.productId === productId) this.rows.delete(key);
    await db
      .deleteFrom('unrecipedDays')
      .where('shop', '=', shop.key)
      .where('day', '>=', from)
      .where('productId', '=', productId)
      .execute();
  }

  async save(): Promise<void> {
    const {db, shop} = this.scope;
    const rows = [...this.rows.values()];
    await insertRows(db, 'unrecipedDays', rows, {
      key: ['shop', 'day', 'productId'],
      add: ['qty', 'sales'],
    });
    const [from] = rows.flatMap(row => (row.qty > 0 ? [] : row.day)).sort();
    if (!from) return;
    await db
      .deleteFrom('unrecipedDays')
      .where('shop', '=', shop.key)
      .where('day', '>=', from)
      .where('qty', '<=', 0)
      .execute();
  }
}

/** What a period sold without a recipe, the largest sales first. */
export const soldWithoutRecipe = (
  {db, shop}: ShopScope,
  period: Period,
): Promise<StockReport['productsWithoutRecipe']> =>
  db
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
