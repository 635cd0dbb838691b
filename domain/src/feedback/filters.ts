import type {Feedback, FeedbackQuery, ReviewInput} from '../records/feedback';
import {searchKey} from '../text';
import {filedUnder, isNegative} from './feedback';

/** Scripts that are written without spaces, and emoji. Each character is searched as a word. */
const STANDS_ALONE =
  /[\u0e00-\u0eff\u2600-\u27bf\u3040-\u30ff\u3400-\u9fff\u{1f300}-\u{1faff}]/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]{0,39}/gu;

/** The different words of some texts, in the form that they are stored and searched in. */
export function searchWords(...texts: (string | null | undefined)[]): string[] {
  const text = searchKey(texts.join(' ')).replace(/['’]/g, '');
  return [
    ...new Set([
      ...(text.replace(STANDS_ALONE, ' ').match(WORD) ?? []),
      ...(text.match(STANDS_ALONE) ?? []),
    ]),
  ];
}

function hasWords(item: Feedback, search: string): boolean {
  const words = searchWords(item.comment, item.note, item.customerFirstName);
  const wanted = searchWords(search);
  return (
    wanted.length > 0 &&
    wanted.every(start => words.some(word => word.startsWith(start)))
  );
}

const allows = <T>(wanted: T | undefined, value: T): boolean =>
  wanted === undefined || wanted === value;

export const matchesStars = (query: FeedbackQuery, stars: number): boolean =>
  allows(query.rating, stars) && allows(query.negative, isNegative(stars));

/** Whether the feedback list, asked with this query, holds a piece of feedback. */
export function matchesFeedback(item: Feedback, query: FeedbackQuery): boolean {
  const {from = item.date, to = item.date, productId, reason, search} = query;
  return (
    from <= item.date &&
    item.date <= to &&
    matchesStars(query, item.rating) &&
    allows(query.reviewed, item.reviewed) &&
    allows(query.commented, item.comment !== null) &&
    allows<string | null>(query.staffId, item.staffId) &&
    allows<string | null>(query.shiftId, item.shiftId) &&
    (!productId ||
      (item.order?.lines ?? []).some(line => line.productId === productId)) &&
    (!reason || filedUnder(item).includes(reason)) &&
    (!search || hasWords(item, search))
  );
}

/** Whether a review of several ratings marks this one. */
export const reviewMarks = (
  {feedbackIds, filter, exceptIds, arrivedBy}: Omit<ReviewInput, 'id'>,
  item: Feedback,
): boolean =>
  !item.reviewed &&
  (arrivedBy === undefined || item.arrival <= arrivedBy) &&
  !exceptIds?.includes(item.id) &&
  (!feedbackIds || feedbackIds.includes(item.id)) &&
  matchesFeedback(item, filter);
