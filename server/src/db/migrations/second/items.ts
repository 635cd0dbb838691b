import {addColumns, createIndexes, createTables} from '../table';
import type {Migration} from '../table';

export const upgradeItems: Migration = async (db, engine) => {
  await addColumns(db, engine, 'stockItems', {
    minMeasure: 'text?',
    shelfLifeDays: 'int?',
    batchRecipe: 'text?',
  });
  await createTables(db, engine, {
    batches: {
      columns: {
        shop: 'shop',
        id: 'text',
        itemId: 'text',
        qty: 'int',
        lines: 'text',
        at: 'int',
        seq: 'int',
        date: 'text',
        value: 'text',
      },
      key: ['shop', 'id'],
      indexes: {order: {on: ['shop', 'at', 'seq']}},
    },
  });
  await createIndexes(db, 'moves', {
    waste: {
      on: ['shop', 'date', 'itemId', 'reason', 'qty', 'value'],
      where: "type = 'waste' and state = 'live'",
    },
  });
};
