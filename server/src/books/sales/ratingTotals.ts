import type {Facet, FeedbackRow, RatingTotalRow} from '../../db/tables';
import {entry, RunningTotals} from './runningTotals';
import type {Sign, TotalsTable} from './runningTotals';

export const STAR_COLUMNS = [
  'stars1',
  'stars2',
  'stars3',
  'stars4',
  'stars5',
] as const;

export const encodeProducts = (ids: Iterable<string>): string =>
  [...ids].map(id => ` ${encodeURIComponent(id)} `).join('');

const decodeProducts = (text: string): string[] =>
  (text.match(/\S+/g) ?? []).map(decodeURIComponent);

/** What a write changes in the number of ratings of each kind. */
export class RatingTotals extends RunningTotals {
  private readonly ratings = new Map<string, RatingTotalRow>();

  countFeedback(feedback: FeedbackRow | undefined, sign: Sign): void {
    if (!feedback) return;
    const {shop, rating, dayPart} = feedback;
    const staffId = feedback.servedBy ?? '';
    const column = `stars${rating}` as (typeof STAR_COLUMNS)[number];
    const starts = [
      ['day', feedback.day],
      ['month', `${feedback.day.slice(0, 7)}-01`],
      ['year', `${feedback.day.slice(0, 4)}-01-01`],
    ] as const;
    const count = (facet: Facet, subject: string): void => {
      for (const [scale, day] of starts) {
        const key = [facet, scale, day, subject, staffId].join('\0');
        entry(this.ratings, key, () => ({
          shop,
          facet,
          scale,
          day,
          subject,
          staffId,
          stars1: 0,
          stars2: 0,
          stars3: 0,
          stars4: 0,
          stars5: 0,
        }))[column] += sign;
      }
    };
    count('all', '');
    if (dayPart) count('dayPart', dayPart);
    for (const id of decodeProducts(feedback.products)) count('product', id);
  }

  tables(): TotalsTable[] {
    return [
      {
        table: 'ratingTotals',
        rows: [...this.ratings.values()],
        key: ['shop', 'facet', 'scale', 'day', 'subject', 'staffId'],
        add: STAR_COLUMNS,
      },
    ];
  }
}
