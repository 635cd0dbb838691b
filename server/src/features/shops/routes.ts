import {pageRows} from '../../db/paging';
import {readShop, writeAccount, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {createShop, toShop, updateShop} from './shops';

export const shopHandlers = {
  listShops: ({services, ownerId, query}) =>
    services.database.read(async db => {
      const {items, nextCursor} = await pageRows(
        db.selectFrom('shops').selectAll().where('ownerId', '=', ownerId),
        query,
        {by: {createdAt: 'int', id: 'text'}, direction: 'asc'},
      );
      const shops = [];
      for (const row of items) shops.push(await toShop(db, row));
      return {items: shops, nextCursor};
    }),
  createShop: call =>
    writeAccount(call, db =>
      createShop(db, call.ownerId, call.services.clock(), call.body),
    ),
  getShop: call => readShop(call, ({db, shop}) => toShop(db, shop)),
  updateShop: call => writeShop(call, scope => updateShop(scope, call.body)),
} satisfies Partial<Handlers>;
