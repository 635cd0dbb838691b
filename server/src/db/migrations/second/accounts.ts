import {sql} from 'kysely';
import {addColumns, createIndexes, createTables} from '../table';
import type {Migration} from '../table';

export const upgradeAccounts: Migration = async (db, engine) => {
  await createTables(db, engine, {
    deletedOwners: {columns: {hash: 'text'}, key: ['hash'], clustered: true},
  });
  await addColumns(db, engine, 'owners', {
    alertsByMail: 'int',
    mailAfter: 'int',
    mailFailures: 'int',
  });
  await sql`update owners set "alertsByMail" = 1`.execute(db);

  // The alerts so far have been shown, so they start as read and are never mailed.
  await addColumns(db, engine, 'alerts', {
    ownerId: 'text',
    count: 'int',
    unread: 'int',
    unmailed: 'int',
  });
  await sql`
    update alerts set
      "ownerId" = (select "ownerId" from shops where shops.key = alerts.shop),
      count = case
        when "refId" is not null then 1
        when id like 'many%' then cast(replace(title, ' low ratings', '') as integer)
        else 0
      end
  `.execute(db);
  await createIndexes(db, 'alerts', {
    inbox: {on: ['ownerId', 'createdAt', 'shop', 'seq']},
    unread: {on: ['ownerId', 'createdAt'], where: 'unread = 1'},
    unmailed: {on: ['ownerId', 'createdAt'], where: 'unmailed = 1'},
  });
};
