import {within} from '../../db/expressions';
import {mapPage, pageRows} from '../../db/paging';
import {found} from '../../errors';
import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {findRow} from '../../scope/records';
import {takeOrders} from './feed';
import {toOrder} from '../../books/sales/orderRows';

export const orderHandlers = {
  listOrders: call =>
    readShop(call, async scope => {
      const {shiftId} = call.query;
      const orders = scope.db
        .selectFrom('orders')
        .selectAll()
        .where('shop', '=', scope.shop.key)
        .where(within('day', call.query));
      const page = await pageRows(
        shiftId ? orders.where('servedIn', '=', shiftId) : orders,
        call.query,
        {
          by: {...(!shiftId && {day: 'text'}), at: 'int', id: 'text'},
          direction: 'desc',
        },
      );
      return mapPage(page, row => toOrder(scope, row));
    }),
  getOrder: call =>
    readShop(call, async scope =>
      toOrder(
        scope,
        found(await findRow(scope, 'orders', call.params.id), 'order'),
      ),
    ),
  sendOrders: call => {
    const {orders, ...beside} = call.body;
    return writeShop(call, scope => takeOrders(scope, orders, beside));
  },
} satisfies Partial<Handlers>;
