import {toMilli} from '../numbers/fixed';

/** The whole days that a balance lasts; null for an item that is not being used. */
export const daysLeft = (balance: number, dailyUse = 0): number | null =>
  toMilli(dailyUse) > 0
    ? Math.max(0, Math.floor(toMilli(balance) / toMilli(dailyUse)))
    : null;
