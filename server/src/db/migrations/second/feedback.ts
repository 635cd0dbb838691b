import {filedUnder, isWeekend, minuteOf, searchWords} from '@coffee/domain';
import {sql} from 'kysely';
import {withReasons} from '../../../reasons/stored';
import {insertRows} from '../../bulk';
import {bit} from '../../database';
import type {Db} from '../../database';
import {decodeReasons} from '../../reasonBits';
import type {FeedbackRow, FeedbackTotalRow} from '../../tables';
import {addColumns, createIndexes, createTables} from '../table';
import type {Migration, TableSpec} from '../table';

const PAGE = 500;
const STARS = ['stars1', 'stars2', 'stars3', 'stars4', 'stars5'] as const;
const TOTALS_KEY = [
  'shop',
  'productId',
  'reason',
  'scale',
  'day',
  'staffId',
  'reviewed',
] as const;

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
      ...Object.fromEntries(STARS.map(column => [column, 'int'])),
    },
    key: [...TOTALS_KEY],
    clustered: true,
  },
  feedbackWords: {
    columns: {shop: 'shop', word: 'text', day: 'text', id: 'text'},
    key: ['shop', 'word', 'day', 'id'],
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

function totalsOf(rows: readonly FeedbackRow[]): FeedbackTotalRow[] {
  const totals = new Map<string, FeedbackTotalRow>();
  for (const {shop, day, rating, reviewed, servedBy, ...row} of rows) {
    const products = (row.products.match(/\S+/g) ?? []).map(decodeURIComponent);
    const reasons = filedUnder({rating, reasons: decodeReasons(row.reasons)});
    for (const productId of ['', ...products]) {
      for (const reason of ['', ...reasons] as const) {
        const key = [productId, reason, day, servedBy, reviewed].join('\0');
        const total = totals.get(key) ?? {
          ...{shop, productId, reason, day, reviewed},
          ...{stars1: 0, stars2: 0, stars3: 0, stars4: 0, stars5: 0},
          scale: 'day',
          staffId: servedBy ?? '',
        };
        total[`stars${rating}` as (typeof STARS)[number]]++;
        totals.set(key, total);
      }
    }
  }
  return [...totals.values()];
}

async function fillShop(db: Db, shop: number, zone: string): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: (FeedbackRow & {at: number | null})[] = await db
      .selectFrom('feedback')
      .leftJoin('orders', join =>
        join
          .on('orders.shop', '=', shop)
          .onRef('orders.id', '=', 'feedback.orderId'),
      )
      .selectAll('feedback')
      .select('orders.at')
      .where('feedback.shop', '=', shop)
      .where('feedback.id', '>', after)
      .orderBy('feedback.id')
      .limit(PAGE)
      .execute();
    const timed = page.map(({at, ...row}) => ({
      ...row,
      minute: at === null ? null : minuteOf(at, zone),
      weekend: at === null ? null : bit(isWeekend(at, zone)),
    }));
    const rows = await withReasons(db, timed);
    await insertRows(db, 'feedback', rows, {
      key: ['shop', 'id'],
      set: ['minute', 'weekend', 'reasons'],
    });
    await insertRows(
      db,
      'feedbackWords',
      rows.flatMap(({id, day, comment, note, firstName}) =>
        searchWords(comment, note, firstName).map(word => ({
          shop,
          word,
          day,
          id,
        })),
      ),
    );
    await insertRows(db, 'feedbackTotals', totalsOf(rows), {
      key: TOTALS_KEY,
      add: STARS,
    });
    after = page.at(-1)?.id;
  }
}

/** Adds the days' totals up to months and years. */
async function rollUp(db: Db): Promise<void> {
  const sums = sql.raw(STARS.map(column => `sum(${column})`).join(', '));
  for (const [scale, start] of [
    ['month', sql`substr(day, 1, 7) || '-01'`],
    ['year', sql`substr(day, 1, 4) || '-01-01'`],
  ] as const) {
    await sql`
      insert into "feedbackTotals"
      select shop, "productId", reason, ${sql.lit(scale)}, ${start}, "staffId", reviewed, ${sums}
      from "feedbackTotals" where scale = 'day' group by 1, 2, 3, 5, 6, 7
    `.execute(db);
  }
}

export const upgradeFeedback: Migration = async (db, engine) => {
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
  await db.schema.dropIndex('feedback_newest').execute();
  const shops = await db
    .selectFrom('shops')
    .select(['key', 'timeZone'])
    .execute();
  for (const {key, timeZone} of shops) await fillShop(db, key, timeZone);
  await rollUp(db);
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
