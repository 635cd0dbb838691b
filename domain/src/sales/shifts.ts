import {HOUR} from '../periods';
import type {Shift} from '../records/shifts';

export const LONGEST_SHIFT = 16 * HOUR;

/** Whether a shift has been open for more than 16 hours. */
export const isNotClosed = (
  {status, openedAt}: Pick<Shift, 'status' | 'openedAt'>,
  now: number,
): boolean => status === 'open' && now - Date.parse(openedAt) > LONGEST_SHIFT;

type Till = Pick<Shift, 'cashOpen' | 'cashClose' | 'cashTaken' | 'cashRefunds'>;

export const expectedCash = (till: Till): number =>
  till.cashOpen + till.cashTaken - till.cashRefunds;

/** Negative where the till is short; null where it was not counted. */
export const cashDifference = (till: Till): number | null =>
  till.cashClose === null ? null : till.cashClose - expectedCash(till);

export interface ShiftSpan {
  id: string;
  openedAt: number;
  /** The close that the service reported. */
  closedAt: number | null;
}

export const byOpening = (a: ShiftSpan, b: ShiftSpan): number =>
  a.openedAt - b.openedAt || (a.id < b.id ? -1 : 1);

/** A shift ends at its close or at the next opening, whichever is first. Null while it is open. */
export function shiftEnd(shift: ShiftSpan, next?: ShiftSpan): number | null {
  const end = Math.min(shift.closedAt ?? Infinity, next?.openedAt ?? Infinity);
  return end === Infinity ? null : end;
}

/** The shift that was open at a moment, among shifts sorted `byOpening`. */
export function shiftAt<T extends ShiftSpan>(
  shifts: readonly T[],
  at: number,
): T | undefined {
  let low = 0;
  for (let high = shifts.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((shifts[middle]?.openedAt ?? Infinity) <= at) low = middle + 1;
    else high = middle;
  }
  const latest = shifts[low - 1];
  return latest && at <= (latest.closedAt ?? Infinity) ? latest : undefined;
}
