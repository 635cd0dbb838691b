import {addColumns, createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const feedTables: Record<string, TableSpec> = {
  feedArrivals: {
    columns: {shop: 'shop', feed: 'text', at: 'int'},
    key: ['shop', 'feed'],
    clustered: true,
  },
  feedNotices: {
    columns: {
      shop: 'shop',
      id: 'text',
      feed: 'text',
      rejected: 'int',
      code: 'text',
      message: 'text',
      subject: 'text',
      productId: 'text?',
      name: 'text?',
      count: 'int',
      recordIds: 'text',
      lastAt: 'int',
      dismissed: 'int',
    },
    key: ['shop', 'id'],
  },
  feedMatches: {
    columns: {
      shop: 'shop',
      kind: 'text',
      sentId: 'text',
      matchedId: 'text',
      createdAt: 'int',
    },
    key: ['shop', 'kind', 'sentId'],
    clustered: true,
  },
};

export const upgradeSales: Migration = async (db, engine) => {
  await createTables(db, engine, feedTables);
  await addColumns(db, engine, 'transactions', {tax: 'int?', tip: 'int?'});
  await addColumns(db, engine, 'moneyDays', {tips: 'int'});
  await addColumns(db, engine, 'orders', {bookedSeq: 'int'});
};
