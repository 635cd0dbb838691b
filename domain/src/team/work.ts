import {HOUR} from '../periods';
import type {ShiftWork} from '../records/ratings';
import {cashDifference, expectedCash, ranTooLong} from '../sales/shifts';

export type WorkedShift = Parameters<typeof cashDifference>[0] & {
  openedAt: number;
  /** The close that the service reported. */
  closedAt: number | null;
  /** That close, or else the opening that ended it. */
  endedAt: number | null;
  orderCount: number;
  revenue: number;
};

/** A till short by less than this share of what it should hold has only had change miscounted. */
const LOOSE_CHANGE = 0.005;

/** Three times or more, and at least one time in four. */
const isOften = (times: number, outOf: number): boolean =>
  times >= Math.max(3, outOf / 4);

/**
 * Hours, pace and cash over one barista's shifts. A shift that ran past 16 hours was
 * left open, so its length says nothing, and the pace leaves it out.
 */
export function workOf(shifts: readonly WorkedShift[], now: number): ShiftWork {
  const cash = {
    countedShifts: 0,
    uncountedShifts: 0,
    shortShifts: 0,
    short: 0,
    over: 0,
  };
  let [time, orders, sales, leftOpenShifts, clearlyShort] = [0, 0, 0, 0, 0];
  for (const shift of shifts) {
    const {openedAt, closedAt, endedAt} = shift;
    const tooLong = ranTooLong(shift, now);
    if (tooLong || (endedAt !== null && closedAt === null)) leftOpenShifts++;
    if (!tooLong) {
      time += Math.max(0, (endedAt ?? now) - openedAt);
      orders += shift.orderCount;
      sales += shift.revenue;
    }
    const difference = cashDifference(shift);
    if (difference === null) {
      if (endedAt !== null) cash.uncountedShifts++;
      continue;
    }
    cash.countedShifts++;
    cash[difference < 0 ? 'short' : 'over'] += difference;
    if (difference < 0) cash.shortShifts++;
    if (-difference > LOOSE_CHANGE * expectedCash(shift)) clearlyShort++;
  }
  const hours = time / HOUR;
  return {
    shiftCount: shifts.length,
    hours,
    ordersPerHour: hours >= 1 ? orders / hours : null,
    revenuePerHour: hours >= 1 ? Math.round(sales / hours) : null,
    leftOpenShifts,
    oftenLeftOpen: isOften(leftOpenShifts, shifts.length),
    cash: {
      ...cash,
      // A till that is over about as much as it is short loses nothing.
      oftenShort:
        isOften(clearlyShort, cash.countedShifts) &&
        -cash.short > 2 * cash.over,
    },
  };
}
