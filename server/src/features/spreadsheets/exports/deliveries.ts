import {addDays, RETURN_TITLES, takenBy, toMilli, toNano} from '@coffee/domain';
import type {ReturnLine} from '@coffee/domain';
import {within} from '../../../db/expressions';
import {pageRows} from '../../../db/paging';
import type {DeliveryRow} from '../../../db/tables';
import {found} from '../../../errors';
import {findRows} from '../../../scope/records';
import type {ShopScope} from '../../../scope/shop';
import {linesOf, toReturn} from '../../deliveries/queries';
import {returnRows} from '../../deliveries/returns';
import {upTo} from './table';
import type {ExportRequest, ExportTable, Value} from './table';

/** A delivery brings up to 500 lines. */
const DELIVERIES_PER_PAGE = 20;

/** An invoice or, with its figures negative, a credit note. */
interface Bill extends Omit<DeliveryRow, 'lines'> {
  type: string;
  lines: (ReturnLine & {unitCost?: number})[];
}

async function creditNotes(
  scope: ShopScope,
  from: string,
  to: string,
): Promise<Bill[]> {
  const rows = await returnRows(scope)
    .where(within('date', {from, to}))
    .orderBy('date')
    .orderBy('seq')
    .execute();
  const deliveries = await findRows(
    scope,
    'deliveries',
    rows.map(row => row.deliveryId),
  );
  return rows.map(row => ({
    ...found(deliveries.get(row.deliveryId), 'delivery'),
    type: RETURN_TITLES[row.reason],
    date: row.date,
    lines: takenBy(toReturn(scope, row, row.supplier)),
    otherCharges: 0,
    tax: -row.tax,
    dueDate: null,
    paidDate: null,
    photoUrl: null,
  }));
}

/** A row for each line, for other charges and for tax, so the totals add up to the invoices less their credits. */
export function deliveriesTable({from, to, photo}: ExportRequest): ExportTable {
  let creditsFrom = from;
  return {
    columns: {
      Date: 'text',
      Supplier: 'text',
      Item: 'text',
      Quantity: 'quantity',
      Unit: 'text',
      'Unit cost': 'rate',
      Total: 'money',
      Currency: 'text',
      'Delivery ID': 'text',
      Type: 'text',
      'Invoice number': 'text',
      Due: 'text',
      Paid: 'text',
      Photo: 'text',
    },
    async page(scope, paging) {
      const {db, shop} = scope;
      const {items: deliveries, nextCursor} = await pageRows(
        db
          .selectFrom('deliveries')
          .selectAll()
          .where('shop', '=', shop.key)
          .where(upTo('date', from, to, paging)),
        {...paging, limit: DELIVERIES_PER_PAGE},
        {by: {date: 'text', seq: 'int'}, direction: 'asc'},
      );
      // A date's credit notes follow its last invoice, which may be on the next page.
      const unfinished =
        (nextCursor && deliveries.at(-1)?.date) || addDays(to, 1);
      const bills = [
        ...deliveries.map((row): Bill => ({
          ...row,
          type: 'Delivery',
          lines: linesOf(row),
        })),
        ...(await creditNotes(scope, creditsFrom, addDays(unfinished, -1))),
      ].sort((a, b) => a.date.localeCompare(b.date));
      creditsFrom = unfinished;
      const stock = await findRows(
        scope,
        'stockItems',
        bills.flatMap(bill => bill.lines).map(line => line.itemId),
      );
      const items = bills.flatMap(bill => {
        const lines = bill.lines.map(
          ({itemId, qty, unitCost, total}): Value[] => {
            const {name = '', unit = ''} = stock.get(itemId) ?? {};
            const cost = unitCost === undefined ? null : toNano(unitCost);
            return [name, toMilli(qty), unit, cost, total];
          },
        );
        if (bill.otherCharges)
          lines.push(['Other charges', null, null, null, bill.otherCharges]);
        if (bill.tax) lines.push(['Tax', null, null, null, bill.tax]);
        return lines.map(line => [
          bill.date,
          bill.supplier,
          ...line,
          shop.currency,
          bill.id,
          bill.type,
          bill.invoiceNumber,
          bill.dueDate,
          bill.paidDate,
          bill.photoUrl && photo(bill.photoUrl, bill.date),
        ]);
      });
      return {items, nextCursor};
    },
  };
}
