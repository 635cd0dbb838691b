import {filedUnder} from '@coffee/domain';
import {decodeReasons} from '../../db/reasonBits';
import type {FeedbackRow, FeedbackTotalRow} from '../../db/tables';
import {
  decodeProducts,
  NO_STARS,
  STAR_COLUMNS,
  starColumnOf,
} from './ratingRows';
import {entry, RunningTotals} from './runningTotals';
import type {Sign, TotalsTable} from './runningTotals';
import {startsOf} from './scales';

/** The columns of a rating that decide where it is counted. */
export const COUNTED_BY = [
  'day',
  'rating',
  'reasons',
  'reviewed',
  'servedBy',
  'products',
] as const;

/** What a write changes in the number of ratings that each filter finds. */
export class FeedbackTotals extends RunningTotals {
  private readonly rows = new Map<string, FeedbackTotalRow>();

  countFeedback(
    feedback: Pick<FeedbackRow, (typeof COUNTED_BY)[number]> | undefined,
    sign: Sign,
  ): void {
    if (!feedback) return;
    const {rating, reviewed} = feedback;
    const shop = this.scope.shop.key;
    const staffId = feedback.servedBy ?? '';
    const column = starColumnOf(rating);
    const starts = startsOf(feedback.day);
    const reasons = filedUnder({
      rating,
      reasons: decodeReasons(feedback.reasons),
    });
    for (const productId of ['', ...decodeProducts(feedback.products)]) {
      for (const reason of ['', ...reasons] as const) {
        for (const [scale, day] of starts) {
          const key = `${reason} ${scale} ${day} ${reviewed} ${staffId}\0${productId}`;
          entry(this.rows, key, () => ({
            shop,
            productId,
            reason,
            scale,
            day,
            staffId,
            reviewed,
            ...NO_STARS,
          }))[column] += sign;
        }
      }
    }
  }

  tables(): TotalsTable[] {
    return [
      {
        table: 'feedbackTotals',
        rows: [...this.rows.values()].filter(row =>
          STAR_COLUMNS.some(column => row[column]),
        ),
        key: [
          'shop',
          'productId',
          'reason',
          'scale',
          'day',
          'staffId',
          'reviewed',
        ],
        add: STAR_COLUMNS,
      },
    ];
  }
}
