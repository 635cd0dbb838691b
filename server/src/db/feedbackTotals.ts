import {addDays, filedUnder, periodAround} from '@coffee/domain';
import type {Period} from '@coffee/domain';
import {decodeProducts, decodeReasons} from './ratingColumns';
import type {FeedbackRow, FeedbackTotalRow} from './tables';

export const STAR_COLUMNS = [
  'stars1',
  'stars2',
  'stars3',
  'stars4',
  'stars5',
] as const;

/** How rows are added to the table. */
export const FEEDBACK_TOTALS = {
  key: ['shop', 'productId', 'reason', 'scale', 'day', 'staffId', 'reviewed'],
  add: STAR_COLUMNS,
} as const;

/** The columns of a rating that decide where it is counted. */
export const COUNTED_BY = [
  'shop',
  'day',
  'rating',
  'reasons',
  'reviewed',
  'servedBy',
  'products',
] as const;
export type Counted = Pick<FeedbackRow, (typeof COUNTED_BY)[number]>;

/** Counts a rating in its day, month and year, so that any period is a few rows. */
export function countRating(
  totals: Map<string, FeedbackTotalRow>,
  feedback: Counted,
  sign: number,
): void {
  const {shop, rating, reviewed} = feedback;
  const staffId = feedback.servedBy ?? '';
  const column = `stars${rating}` as (typeof STAR_COLUMNS)[number];
  const reasons = filedUnder({
    rating,
    reasons: decodeReasons(feedback.reasons),
  });
  const starts = [
    ['day', feedback.day],
    ['month', `${feedback.day.slice(0, 7)}-01`],
    ['year', `${feedback.day.slice(0, 4)}-01-01`],
  ] as const;
  for (const productId of ['', ...decodeProducts(feedback.products)]) {
    for (const reason of ['', ...reasons] as const) {
      for (const [scale, day] of starts) {
        const key = `${reason} ${scale} ${day} ${reviewed} ${staffId}\0${productId}`;
        const total = totals.get(key) ?? {
          shop,
          productId,
          reason,
          scale,
          day,
          staffId,
          reviewed,
          stars1: 0,
          stars2: 0,
          stars3: 0,
          stars4: 0,
          stars5: 0,
        };
        total[column] += sign;
        totals.set(key, total);
      }
    }
  }
}

type Stretch = Period & Pick<FeedbackTotalRow, 'scale'>;

function around(scale: 'month' | 'year', date: string): Period {
  const year = date.slice(0, 4);
  return scale === 'month'
    ? periodAround('month', date)
    : {from: `${year}-01-01`, to: `${year}-12-31`};
}

/** A period as its whole years, the whole months on either side, and the days left over. */
export function stretchesOf(
  {from, to}: Period,
  scale: Stretch['scale'] = 'year',
): Stretch[] {
  if (from > to) return [];
  if (scale === 'day') return [{scale, from, to}];
  const finer = scale === 'year' ? 'month' : 'day';
  const first = addDays(around(scale, addDays(from, -1)).to, 1);
  const last = addDays(around(scale, addDays(to, 1)).from, -1);
  if (first > last) return stretchesOf({from, to}, finer);
  return [
    ...stretchesOf({from, to: addDays(first, -1)}, finer),
    {scale, from: first, to: last},
    ...stretchesOf({from: addDays(last, 1), to}, finer),
  ];
}
