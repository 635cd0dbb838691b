import {
  countRating,
  FEEDBACK_TOTALS,
  STAR_COLUMNS,
} from '../../db/feedbackTotals';
import type {Counted} from '../../db/feedbackTotals';
import type {FeedbackTotalRow} from '../../db/tables';
import {RunningTotals} from './runningTotals';
import type {Sign, TotalsTable} from './runningTotals';

/** What a write changes in the number of ratings that each filter finds. */
export class FeedbackTotals extends RunningTotals {
  private readonly totals = new Map<string, FeedbackTotalRow>();

  countFeedback(feedback: Counted | undefined, sign: Sign): void {
    if (feedback) countRating(this.totals, feedback, sign);
  }

  tables(): TotalsTable[] {
    const rows = [...this.totals.values()].filter(row =>
      STAR_COLUMNS.some(column => row[column]),
    );
    return [{table: 'feedbackTotals', rows, ...FEEDBACK_TOTALS}];
  }
}
