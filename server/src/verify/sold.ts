import {toDatedOrder} from '../books/sales/orderRows';
import {SoldTotals} from '../books/sales/sold';
import {TAX_FIGURES} from '../books/sales/taxDays';
import {loadTaxRates} from '../books/sales/taxRates';
import {inPages} from '../db/paging';
import type {ShopScope} from '../scope/shop';
import {compareTotals} from './rows';
import type {Report} from './rows';

/** Splits every order again, against the totals of what was sold. */
export async function verifySold(
  scope: ShopScope,
  report: Report,
): Promise<void> {
  const {db, shop} = scope;
  const [totals, rates] = [new SoldTotals(scope), await loadTaxRates(scope)];
  const orders = db
    .selectFrom('orders')
    .selectAll()
    .where('shop', '=', shop.key);
  for await (const rows of inPages(orders, {id: 'text'})) {
    await totals.count(
      rows.map(row => toDatedOrder(row)),
      rates,
      1,
    );
  }
  compareTotals(
    row => `Sales of ${row.span} by ${row.paymentMethod} at rate ${row.rate}`,
    await db
      .selectFrom('taxDays')
      .selectAll()
      .where('shop', '=', shop.key)
      .execute(),
    totals.taxDays.rows(),
    TAX_FIGURES,
    report,
  );
  (await totals.mix.differences()).forEach(report);
}
