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
      const page = await pageRows(
        scope.db
          .selectFrom('orders')
          .selectAll()
          .where('shop', '=', scope.shop.key)
          .where(within('day', call.query)),
        call.query,
        {by: {day: 'text', at: 'int', id: 'text'}, direction: 'desc'},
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
  sendOrders: call =>
    writeShop(call, scope => takeOrders(scope, call.body.orders)),
} satisfies Partial<Handlers>;
