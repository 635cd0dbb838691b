import {monthsFromFeedback, storeMonth} from '../../ratingMonths';
import {createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const TABLES: Record<string, TableSpec> = {
  ratingMonths: {
    columns: {shop: 'shop', month: 'text', ids: 'text', bytes: 'blob'},
    key: ['shop', 'month'],
  },
  coachingNotes: {
    columns: {
      shop: 'shop',
      id: 'text',
      staffId: 'text',
      day: 'text',
      text: 'text',
      reason: 'text?',
      feedbackIds: 'text',
      createdAt: 'int',
      version: 'int',
    },
    key: ['shop', 'id'],
    indexes: {newest: {on: ['shop', 'day', 'createdAt', 'id']}},
  },
};

export const upgradeTeam: Migration = async (db, engine) => {
  await db.schema.dropTable('ratingTotals').execute();
  await createTables(db, engine, TABLES);
  for (const {key} of await db.selectFrom('shops').select('key').execute()) {
    for await (const month of monthsFromFeedback(db, key))
      await storeMonth(db, key, month);
  }
};
