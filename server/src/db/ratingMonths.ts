import {periodAround} from '@coffee/domain';
import {monthOf, repack} from '@coffee/domain/model';
import type {PackedMonth, Rated} from '@coffee/domain/model';
import {insertRows} from './bulk';
import type {Db} from './database';
import {within} from './expressions';
import {decodeProducts} from './ratingColumns';
import type {FeedbackRow} from './tables';

export const ratedOf = (row: FeedbackRow): Rated => ({
  date: row.day,
  minute: row.minute,
  weekend: row.weekend === 1,
  stars: row.rating,
  staffId: row.servedBy,
  productIds: decodeProducts(row.products),
});

export const storeMonth = (
  db: Db,
  shop: number,
  {bytes, ...month}: PackedMonth,
): Promise<void> =>
  insertRows(
    db,
    'ratingMonths',
    [{shop, ...month, bytes: Buffer.from(bytes)}],
    {
      key: ['shop', 'month'],
      set: ['ids', 'bytes'],
    },
  );

/** Each month in which a shop was rated, packed afresh from its feedback. */
export async function* monthsFromFeedback(
  db: Db,
  shop: number,
): AsyncGenerator<PackedMonth> {
  const feedback = db.selectFrom('feedback').where('shop', '=', shop);
  const days = await feedback.select('day').distinct().execute();
  for (const month of new Set(days.map(({day}) => monthOf(day)))) {
    const rows = await feedback
      .selectAll()
      .where(within('day', periodAround('month', month)))
      .execute();
    yield repack(
      month,
      undefined,
      rows.map(row => [ratedOf(row), 1]),
    );
  }
}
