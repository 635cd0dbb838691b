import {createTables} from '../table';
import type {Migration} from '../table';

export const upgradeAccounts: Migration = async (db, engine) => {
  await createTables(db, engine, {
    deletedOwners: {columns: {hash: 'text'}, key: ['hash'], clustered: true},
  });
};
