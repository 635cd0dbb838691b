import {mapPage, pageRows} from '../../db/paging';
import {found} from '../../errors';
import {readShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {findRow} from '../../scope/records';
import {toAlert} from '../../books/alerts';

export const alertHandlers = {
  listAlerts: call =>
    readShop(call, async ({db, shop}) => {
      const page = await pageRows(
        db
          .selectFrom('alerts')
          .selectAll()
          .where('shop', '=', shop.key)
          .where('seq', '>', call.query.after ?? 0),
        call.query,
        {by: {seq: 'int'}, direction: 'desc'},
      );
      return mapPage(page, row => toAlert(shop.id, row));
    }),
  getAlert: call =>
    readShop(call, async scope =>
      toAlert(
        scope.shop.id,
        found(await findRow(scope, 'alerts', call.params.id), 'alert'),
      ),
    ),
} satisfies Partial<Handlers>;
