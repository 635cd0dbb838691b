import {createTables} from '../table';
import type {Migration} from '../table';

export const upgradeAreas: Migration = (db, engine) =>
  createTables(db, engine, {
    storageAreas: {
      columns: {
        shop: 'shop',
        id: 'text',
        name: 'text',
        sortKey: 'text',
        serving: 'int',
        itemIds: 'text',
        version: 'int',
      },
      key: ['shop', 'id'],
    },
  });
