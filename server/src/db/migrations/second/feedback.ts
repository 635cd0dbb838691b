import {isWeekend, minuteOf} from '@coffee/domain';
import {withReasons} from '../../../reasons/stored';
import {insertRows} from '../../bulk';
import {bit} from '../../database';
import type {Db} from '../../database';
import {countRating, FEEDBACK_TOTALS, STAR_COLUMNS} from '../../feedbackTotals';
import {pageRows} from '../../paging';
import {wordRowsOf} from '../../ratingColumns';
import type {FeedbackRow, FeedbackTotalRow} from '../../tables';
import {addColumns, createIndexes, createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const TABLES: Record<string, TableSpec> = {
  feedbackTotals: {
    columns: {
      shop: 'shop',
      productId: 'text',
      reason: 'text',
      scale: 'text',
      day: 'text',
      staffId: 'text',
      reviewed: 'int',
      ...Object.fromEntries(STAR_COLUMNS.map(column => [column, 'int'])),
    },
    key: [...FEEDBACK_TOTALS.key],
    clustered: true,
  },
  feedbackWords: {
    columns: {
      shop: 'shop',
      word: 'text',
      day: 'text',
      createdAt: 'int',
      id: 'text',
    },
    key: ['shop', 'word', 'day', 'createdAt', 'id'],
    clustered: true,
  },
  reviews: {
    columns: {shop: 'shop', id: 'text', count: 'int'},
    key: ['shop', 'id'],
    clustered: true,
  },
  withdrawnRatings: {
    columns: {shop: 'shop', id: 'text', origins: 'text'},
    key: ['shop', 'id'],
    clustered: true,
  },
};

async function fillIn(
  db: Db,
  shop: number,
  zone: string,
  stored: readonly FeedbackRow[],
): Promise<void> {
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'at'])
    .where('shop', '=', shop)
    .where(
      'id',
      'in',
      stored.map(row => row.orderId),
    )
    .execute();
  const times = new Map(
    orders.map(({id, at}) => [
      id,
      {minute: minuteOf(at, zone), weekend: bit(isWeekend(at, zone))},
    ]),
  );
  const rows = await withReasons(
    db,
    stored.map(row => ({...row, ...times.get(row.orderId)})),
  );
  await insertRows(db, 'feedback', rows, {
    key: ['shop', 'id'],
    set: ['minute', 'weekend', 'reasons'],
  });
  await insertRows(db, 'feedbackWords', rows.flatMap(wordRowsOf));
  const totals = new Map<string, FeedbackTotalRow>();
  for (const row of rows) countRating(totals, row, 1);
  await insertRows(db, 'feedbackTotals', [...totals.values()], FEEDBACK_TOTALS);
}

async function fillShop(db: Db, shop: number, zone: string): Promise<void> {
  const all = db.selectFrom('feedback').selectAll().where('shop', '=', shop);
  let cursor: string | undefined;
  do {
    const {items, nextCursor} = await pageRows(
      all,
      {limit: 500, cursor},
      {by: {day: 'text', createdAt: 'int', id: 'text'}, direction: 'asc'},
    );
    if (items.length > 0) await fillIn(db, shop, zone, items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export const upgradeFeedback: Migration = async (db, engine) => {
  await db.schema.alterTable('feedback').dropColumn('dayPart').execute();
  await addColumns(db, engine, 'feedback', {
    origins: 'text',
    arrival: 'int',
    reasons: 'int',
    sentReasons: 'int?',
    ownReasons: 'int?',
    reviewId: 'text?',
    minute: 'int?',
    weekend: 'int?',
  });
  await createTables(db, engine, TABLES);
  const shops = await db
    .selectFrom('shops')
    .select(['key', 'timeZone'])
    .execute();
  for (const {key, timeZone} of shops) await fillShop(db, key, timeZone);
  await db.schema.dropIndex('feedback_newest').execute();
  await createIndexes(db, 'feedback', {
    // Holds every filter, so that a rare match is found without reading rows.
    newest: {
      on: [
        'shop',
        'day',
        'createdAt',
        'id',
        'rating',
        'reviewed',
        'servedBy',
        'products',
        'reasons',
      ],
    },
    review: {on: ['shop', 'reviewId'], where: '"reviewId" is not null'},
  });
};
