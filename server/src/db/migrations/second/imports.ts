import {createTables} from '../table';
import type {Migration} from '../table';

export const upgradeImports: Migration = (db, engine) =>
  createTables(db, engine, {
    stockImports: {
      columns: {
        shop: 'shop',
        id: 'text',
        fileName: 'text?',
        createdAt: 'int',
        seq: 'int',
        itemCount: 'int',
        undoneAt: 'int?',
      },
      key: ['shop', 'id'],
      indexes: {order: {on: ['shop', 'seq']}},
    },
    importedItems: {
      columns: {
        shop: 'shop',
        importId: 'text',
        itemId: 'text',
        balance: 'int',
        avgCost: 'text',
      },
      key: ['shop', 'importId', 'itemId'],
      clustered: true,
    },
  });
