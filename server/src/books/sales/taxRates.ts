import {
  fromMillionths,
  TaxRates,
  toMillionths,
  WHOLE_SHOP,
} from '@coffee/domain';
import type {Page, RateChange} from '@coffee/domain';
import {cursorAfter, pageRows} from '../../db/paging';
import type {OrderRow} from '../../db/tables';
import type {ShopScope} from '../../scope/shop';
import {namesAny, toDatedOrder} from './orderRows';
import {SoldTotals} from './sold';

export const storedRate = (percent: number | null): number | null =>
  percent && toMillionths(percent);
export const rateIn = (stored: number | null): number | null =>
  stored && fromMillionths(stored);

export async function loadTaxRates({db, shop}: ShopScope): Promise<TaxRates> {
  const rows = await db
    .selectFrom('taxRates')
    .selectAll()
    .where('shop', '=', shop.key)
    .orderBy('productId')
    .orderBy('date')
    .execute();
  const changes = rows.map(row => ({...row, rate: rateIn(row.rate)}));
  if (rows.every(row => row.productId === WHOLE_SHOP))
    return new TaxRates(changes);
  const matches = await db
    .selectFrom('matches')
    .select(['sent', 'to'])
    .where(eb => eb.and({shop: shop.key, kind: 'product'}))
    .execute();
  return new TaxRates(
    changes,
    new Map(matches.map(({sent, to}) => [sent, to])),
  );
}

/** Makes a change that may give a product, or the whole shop, another rate, and works the tax in its sales out again. */
export async function retaxing<T>(
  scope: ShopScope,
  productId: string,
  change: () => Promise<T>,
): Promise<T> {
  const was = await loadTaxRates(scope);
  const result = await change();
  const now = await loadTaxRates(scope);
  const from = was.firstDifference(now, productId);
  if (!from) return result;
  const aliases = [...now.matches].flatMap(([sent, to]) =>
    to === productId ? sent : [],
  );
  const sales = scope.db
    .selectFrom('orders')
    .selectAll()
    .where('shop', '=', scope.shop.key)
    .$if(productId !== WHOLE_SHOP, query =>
      query.where(namesAny([productId, ...aliases])),
    );
  const totals = new SoldTotals(scope);
  // The start is a cursor too: beside `day >= from`, SQLite would begin every page there.
  let cursor: string | null = cursorAfter([from, 0, '']);
  while (cursor) {
    const page: Page<OrderRow> = await pageRows(
      sales,
      {cursor, limit: 2000},
      {by: {day: 'text', at: 'int', id: 'text'}, direction: 'asc'},
    );
    const orders = page.items.map(row => toDatedOrder(row));
    await totals.count(orders, was, -1);
    await totals.count(orders, now, 1);
    cursor = page.nextCursor;
  }
  await totals.save();
  return result;
}

/** Puts a rate in force from its date on, in place of any later one and of the one dated `replacing`. */
export function setTaxRate(
  scope: ShopScope,
  {productId, date, rate}: RateChange,
  replacing = date,
): Promise<unknown> {
  const {db, shop} = scope;
  return retaxing(scope, productId, async () => {
    await db
      .deleteFrom('taxRates')
      .where(eb => eb.and({shop: shop.key, productId}))
      .where('date', '>=', replacing < date ? replacing : date)
      .execute();
    await db
      .insertInto('taxRates')
      .values({shop: shop.key, productId, date, rate: storedRate(rate)})
      .execute();
  });
}
