import {LIMITS} from '../limits';
import {formatLocal} from '../periods';
import type {DayPart} from '../records/ratings';
import type {Feedback, FeedbackQuery} from '../records/feedback';

export const HIGHEST_NEGATIVE = 3;
export const isNegative = (rating: number): boolean =>
  rating <= HIGHEST_NEGATIVE;

export const isNewNegative = ({
  rating,
  reviewed,
}: Pick<Feedback, 'rating' | 'reviewed'>): boolean =>
  isNegative(rating) && !reviewed;

/** The first word of a name. An e-mail address may hold a surname, so it gives none. */
export function firstNameOf(name: string | null | undefined): string | null {
  const word = name?.match(/[^\s,;/_\u200b\u30fb]+/u)?.[0];
  if (!word || word.includes('@')) return null;
  const [beforeDot = ''] = word.split(/\.(?=\p{L}{2})/u);
  return [...beforeDot].slice(0, LIMITS.nameLength).join('') || null;
}

/** The hours of the shop's clock at which the parts of a day after the morning begin. */
export const DAY_PART_STARTS = {midday: 11, afternoon: 14, evening: 17};

export function dayPartOf(at: number, zone: string): DayPart {
  const hour = Number(formatLocal(at, zone, 'H'));
  if (hour < DAY_PART_STARTS.midday) return 'morning';
  if (hour < DAY_PART_STARTS.afternoon) return 'midday';
  return hour < DAY_PART_STARTS.evening ? 'afternoon' : 'evening';
}

/** Whether the feedback list, asked with this query, holds a piece of feedback. */
export function matchesFeedback(item: Feedback, query: FeedbackQuery): boolean {
  const allows = <T>(wanted: T | undefined, value: T): boolean =>
    wanted === undefined || wanted === value;
  const {from = item.date, to = item.date, productId} = query;
  return (
    from <= item.date &&
    item.date <= to &&
    allows(query.rating, item.rating) &&
    allows(query.negative, isNegative(item.rating)) &&
    allows(query.reviewed, item.reviewed) &&
    allows<string | null>(query.staffId, item.staffId) &&
    allows<string | null>(query.shiftId, item.shiftId) &&
    (!productId ||
      (item.order?.lines ?? []).some(line => line.productId === productId))
  );
}
