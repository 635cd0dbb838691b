import {fromZonedTime} from 'date-fns-tz';
import {addDays, formatLocal, localDate} from '../periods';

/** An hour that averages this many orders has none, by chance, less than once in a hundred. */
export const BUSY_HOUR_ORDERS = 5;
const WEEKS_BACK = [1, 2, 3];

/** The same weekday and time on the shop's clock, in each of the past three weeks. */
export function sameTimeInPastWeeks(now: number, zone: string): number[] {
  const [today, time] = [
    localDate(now, zone),
    formatLocal(now, zone, 'HH:mm:ss'),
  ];
  return WEEKS_BACK.map(weeks =>
    fromZonedTime(`${addDays(today, -7 * weeks)}T${time}`, zone).getTime(),
  );
}

/** Whether an hour was busy in most of those weeks, given its number of orders in each. */
export const isUsuallyBusy = (orderCounts: readonly number[]): boolean =>
  orderCounts.filter(count => count >= BUSY_HOUR_ORDERS).length >
  orderCounts.length / 2;
