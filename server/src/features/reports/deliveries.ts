import {
  fromMilli,
  NO_DELIVERIES,
  spentOnDelivery,
  spentOnReturn,
  takenBy,
  withSpending,
} from '@coffee/domain';
import type {DeliveriesReport, Period} from '@coffee/domain';
import {total, within} from '../../db/expressions';
import {found} from '../../errors';
import {findRows} from '../../scope/records';
import type {ShopScope} from '../../scope/shop';
import {toReturn} from '../deliveries/queries';
import {returnRows} from '../deliveries/returns';

export async function deliveriesReport(
  scope: ShopScope,
  period: Period,
): Promise<DeliveriesReport> {
  const {db, shop} = scope;
  const deliveries = await db
    .selectFrom('deliveries')
    .select(['supplier', 'date', 'total', 'otherCharges', 'tax'])
    .where('shop', '=', shop.key)
    .where(within('date', period))
    .orderBy('date')
    .orderBy('seq')
    .execute();
  // Items first, so that each one's purchases are a run of the index and need no sorting.
  const items = await db
    .selectFrom('stockItems as i')
    .crossJoin('purchases as p')
    .select([
      'i.id as itemId',
      'name',
      'unit',
      total('qty').as('qty'),
      total('total').as('total'),
    ])
    .where('i.shop', '=', shop.key)
    .whereRef('p.shop', '=', 'i.shop')
    .whereRef('p.itemId', '=', 'i.id')
    .where(within('date', period))
    .groupBy(['i.shop', 'i.id'])
    .orderBy('total', 'desc')
    .orderBy('sortKey')
    .execute();
  const returns = (
    await returnRows(scope).where(within('date', period)).execute()
  ).map(row => toReturn(scope, row, row.supplier));
  const taken = returns.flatMap(takenBy);
  const named = await findRows(
    scope,
    'stockItems',
    taken.map(line => line.itemId),
  );
  return withSpending(
    NO_DELIVERIES,
    [...deliveries.map(spentOnDelivery), ...returns.map(spentOnReturn)],
    [
      ...items.map(item => ({...item, qty: fromMilli(item.qty)})),
      ...taken.map(line => {
        const {name, unit} = found(named.get(line.itemId), 'stock item');
        return {...line, name, unit};
      }),
    ],
  );
}
