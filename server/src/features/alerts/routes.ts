import type {AlertChannels} from '@coffee/domain';
import {READ, toAlert} from '../../books/alerts';
import {bit} from '../../db/database';
import {mapPage, pageRows} from '../../db/paging';
import {found} from '../../errors';
import {readShop, writeAccount, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {findRow} from '../../scope/records';
import type {Services} from '../../services';
import {findOwner} from '../auth/owners';
import {countUnread, listInbox, readUntil} from './inbox';

const channelsOf = (services: Services, byMail: boolean): AlertChannels => ({
  byMail,
  serverHasMail: services.sendMail !== null,
  serverHasPush: services.settings.PUSH_WEBHOOK_URL !== undefined,
});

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
      return mapPage(page, row => toAlert(shop, row));
    }),
  getAlert: call =>
    readShop(call, async scope =>
      toAlert(
        scope.shop,
        found(await findRow(scope, 'alerts', call.params.id), 'alert'),
      ),
    ),
  markAlertRead: call =>
    writeShop(call, async ({db, shop}) => {
      const row = await db
        .updateTable('alerts')
        .set(READ)
        .where('shop', '=', shop.key)
        .where('id', '=', call.params.id)
        .returning('id')
        .executeTakeFirst();
      found(row, 'alert');
      // Not the alert: a kept answer would hold a comment that its customer may withdraw.
      return {ok: true};
    }),

  listInbox: ({services, ownerId, query}) =>
    services.database.read(db => listInbox(db, ownerId, query)),
  countUnreadAlerts: ({services, ownerId}) =>
    services.database.read(async db => ({
      count: await countUnread(db, ownerId),
    })),
  markInboxRead: call =>
    writeAccount(call, async db => {
      await readUntil(db, call.ownerId, Date.parse(call.body.until));
      return {ok: true};
    }),

  getAlertChannels: async ({services, ownerId}) => {
    const owner = await findOwner(services.database.db, 'id', ownerId);
    return channelsOf(services, found(owner, 'account').alertsByMail === 1);
  },
  setAlertChannels: call =>
    writeAccount(call, async db => {
      await db
        .updateTable('owners')
        .set({alertsByMail: bit(call.body.byMail)})
        .where('id', '=', call.ownerId)
        .execute();
      return channelsOf(call.services, call.body.byMail);
    }),
} satisfies Partial<Handlers>;
