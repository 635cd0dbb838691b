import {REASONS, searchWords} from '@coffee/domain';
import type {Reason} from '@coffee/domain';
import type {FeedbackRow, Tables} from './tables';

/** Reasons are stored as one number, with a bit for each. Any other text counts for nothing. */
export const encodeReasons = (reasons: readonly string[]): number =>
  REASONS.reduce(
    (bits, reason, i) => (reasons.includes(reason) ? bits | (1 << i) : bits),
    0,
  );

export const decodeReasons = (bits: number): Reason[] =>
  REASONS.filter((_, i) => bits & (1 << i));

export const encodeProducts = (ids: Iterable<string>): string =>
  [...ids].map(id => ` ${encodeURIComponent(id)} `).join('');

export const decodeProducts = (text: string): string[] =>
  (text.match(/\S+/g) ?? []).map(decodeURIComponent);

export function wordRowsOf(row: FeedbackRow): Tables['feedbackWords'][] {
  const {shop, day, createdAt, id} = row;
  return searchWords(row.comment, row.note, row.firstName).map(word => ({
    shop,
    word,
    day,
    createdAt,
    id,
  }));
}
