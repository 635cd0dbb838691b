import {HOUR} from '../periods';
import type {Shift, ShiftInput} from '../records/shifts';
import {asSent, Rejection, revise, sentTime} from './revisions';
import type {Reading, Revisable} from './revisions';

export const LONGEST_SHIFT = 16 * HOUR;

/** Whether a shift has lasted more than 16 hours, be it open or closed by now. */
export const ranTooLong = (
  {openedAt, endedAt}: Pick<ShiftSpan, 'openedAt' | 'endedAt'>,
  now: number,
): boolean => (endedAt ?? now) - openedAt > LONGEST_SHIFT;

/** Whether a shift is still open after 16 hours. */
export const isNotClosed = (
  {status, openedAt}: Pick<Shift, 'status' | 'openedAt'>,
  now: number,
): boolean =>
  status === 'open' &&
  ranTooLong({openedAt: Date.parse(openedAt), endedAt: null}, now);

type TillTotals = Pick<Shift, 'cashTaken' | 'cashRefunds' | 'cashPaidOut'>;
type Till = TillTotals &
  Pick<ShiftState, 'cashOpen' | 'cashClose' | 'cashDropped'>;

/** What orders, refunds and expenses have added to a till. */
export const cashFlow = (till: TillTotals): number =>
  till.cashTaken - till.cashRefunds - till.cashPaidOut;

export const expectedCash = (till: Till): number =>
  till.cashOpen + cashFlow(till) - (till.cashDropped ?? 0);

/** Negative where the till is short; null where it was not counted. */
export const cashDifference = (till: Till): number | null =>
  till.cashClose === null ? null : till.cashClose - expectedCash(till);

export interface ShiftSpan {
  id: string;
  openedAt: number;
  /** The close that the service reported. */
  closedAt: number | null;
  /** That close or, until it arrives, the next opening. Null while it is open. */
  endedAt: number | null;
}

export const byOpening = (a: ShiftSpan, b: ShiftSpan): number =>
  a.openedAt - b.openedAt || (a.id < b.id ? -1 : 1);

export const shiftEnd = (shift: ShiftSpan, next?: ShiftSpan): number | null =>
  shift.closedAt ?? next?.openedAt ?? null;

/** The moment of a close still belongs to the shift; that of the opening which ended it does not. */
const isOpenAt = (shift: ShiftSpan, at: number): boolean =>
  shift.openedAt <= at &&
  (at < (shift.endedAt ?? Infinity) || at === shift.closedAt);

/** Of the shifts open at a moment, one that is `preferred`, or else the last opened. They are sorted `byOpening`. */
export function shiftAt<T extends ShiftSpan>(
  shifts: readonly T[],
  at: number,
  preferred: (shift: T) => boolean,
): T | undefined {
  const open = shifts.filter(shift => isOpenAt(shift, at)).reverse();
  return open.find(preferred) ?? open[0];
}

export const overlap = (a: ShiftSpan, b: ShiftSpan): boolean =>
  a.id !== b.id &&
  Math.max(a.openedAt, b.openedAt) <
    Math.min(a.endedAt ?? Infinity, b.endedAt ?? Infinity);

/** All that the service has said of a shift. */
export interface ShiftState extends Omit<ShiftSpan, 'endedAt'>, Revisable {
  staffId: string;
  cashOpen: number;
  cashClose: number | null;
  cashDropped: number | null;
}

const badClose = (message: string): Rejection =>
  new Rejection('invalid', 'closedAt', `closedAt: ${message}`);

/** Folds one message into what is known. It returns `known` itself where the message adds nothing. */
export function mergeShift(
  known: ShiftState | undefined,
  {
    id,
    revision,
    staffId,
    cashOpen,
    cashClose,
    cashDropped,
    ...input
  }: ShiftInput,
  reading: Reading,
): ShiftState {
  const opening = {
    staffId,
    openedAt: Date.parse(input.openedAt),
    cashOpen,
  };
  const fields = {...opening, closedAt: sentTime(input.closedAt), cashClose};
  const times = ['openedAt', 'closedAt'] as const;
  const changes = revise(known, {revision, fields, times}, reading);
  const blank = {
    id,
    ...opening,
    closedAt: null,
    cashClose: null,
    cashDropped: null,
    origins: '',
  };
  const revised = {...(known ?? blank), ...changes};
  // Drops add up while a shift is open, so there the larger sum is the later word. The close outranks them.
  const step = input.closedAt ? undefined : (cashDropped ?? 0);
  const drop = revise(
    revised,
    {revision, step, fields: {cashDropped}},
    reading,
  );
  if (known && !changes && !drop) return known;
  const shift = {...revised, ...drop};
  if (shift.closedAt === null) {
    if (shift.cashClose !== null)
      throw badClose('Send closedAt with cashClose');
    return shift;
  }
  if ((asSent(shift, 'closedAt') ?? 0) < asSent(shift, 'openedAt'))
    throw badClose('A shift cannot close before it opens');
  // Under a fast clock, a corrected opening arrives after the close did.
  return {...shift, openedAt: Math.min(shift.openedAt, shift.closedAt)};
}
