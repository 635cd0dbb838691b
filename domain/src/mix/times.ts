import {daysSinceMonday, localHour} from '../periods';
import type {ProductsReport} from '../records/mix';
import {addFigures} from './tally';
import type {Tally} from './tally';

/** The hour in which a sale falls, counted from Monday's midnight. */
export const hourOfWeek = (date: string, at: number, zone: string): number =>
  24 * daysSinceMonday(date) + localHour(at, zone);

/** From the number of orders and their sales in each hour of the week. */
export function salesByTime(
  hours: Tally,
): Pick<ProductsReport, 'hours' | 'weekdays'> {
  const byHour: Tally = new Map();
  const byWeekday: Tally = new Map();
  for (const [hour, figures] of hours) {
    addFigures(byHour, hour % 24, figures);
    addFigures(byWeekday, Math.floor(hour / 24), figures);
  }
  const takings = ([orderCount = 0, sales = 0]: number[] = []): {
    orderCount: number;
    sales: number;
  } => ({orderCount, sales});
  return {
    hours: Array.from({length: 24}, (_, hour) => ({
      hour,
      ...takings(byHour.get(hour)),
    })),
    weekdays: Array.from({length: 7}, (_, i) => ({
      weekday: i + 1,
      ...takings(byWeekday.get(i)),
    })),
  };
}
