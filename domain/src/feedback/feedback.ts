import {LIMITS} from '../limits';
import {formatLocal, localDate} from '../periods';
import type {Feedback, ReasonOrNone} from '../records/feedback';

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

/** Minutes since midnight on the shop's clock. */
export function minuteOf(at: number, zone: string): number {
  const time = formatLocal(at, zone, 'HHmm');
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(2));
}

export const isWeekend = (at: number, zone: string): boolean =>
  new Date(localDate(at, zone)).getUTCDay() % 6 === 0;

/** The reasons that a rating is counted and found under. */
export function filedUnder({
  rating,
  reasons,
}: Pick<Feedback, 'rating' | 'reasons'>): ReasonOrNone[] {
  if (!isNegative(rating)) return [];
  return reasons.length > 0 ? reasons : ['none'];
}

type Said = Pick<Feedback, 'rating' | 'comment'>;

/** Whether a corrected rating holds a complaint that the owner has not read. */
export const hasNewComplaint = (before: Partial<Said>, now: Said): boolean =>
  isNegative(now.rating) &&
  (now.rating < (before.rating ?? 0) ||
    (now.comment !== null && now.comment !== before.comment));
