import {addDays, eachDay} from '../periods';
import {ISO_WEEKDAYS, isoWeekday} from './weekdays';

export const FORECAST_DAYS = 14;
/** The forecast reads this many trading days: dates on which the shop sold something. */
export const HISTORY_DAYS = 42;

/** In an item's level, a trading day weighs this much of the one after it. */
const FADE = 0.8;
/** Each weekday starts with this many ordinary days, so that one odd day makes less of a pattern. */
const ORDINARY_DAYS = 0.5;
/** Three weeks, since Christmas and New Year's Day close the same weekday twice. */
const CLOSING_DAY_SPAN = 21;

/** The weekdays that the shop has passed over at least twice lately, and not traded on. */
function closingDays(dates: readonly string[]): number[] {
  const recent = dates.slice(-CLOSING_DAY_SPAN);
  const [from, to] = [recent[0], recent.at(-1)];
  if (!from || !to) return [];
  const traded = new Set(recent.map(isoWeekday));
  const passed = eachDay({from, to}).map(isoWeekday);
  return ISO_WEEKDAYS.filter(
    day => !traded.has(day) && passed.indexOf(day) < passed.lastIndexOf(day),
  );
}

/** How each weekday's use compares with the week around it. Indexed by weekday. */
function weekdayFactors(
  use: readonly number[],
  weekdays: readonly number[],
  daysInWeek: number,
): number[] {
  const width = Math.min(daysInWeek, use.length);
  let total = 0;
  const upTo = [0, ...use.map(qty => (total += qty))];
  const start = (ORDINARY_DAYS * total) / use.length;
  const sums = Array.from({length: 8}, () => ({used: start, usual: start}));
  use.forEach((qty, i) => {
    const from = Math.max(0, Math.min(i - (width >> 1), use.length - width));
    const sum = sums[weekdays[i] ?? 0];
    if (!sum) return;
    sum.used += qty;
    sum.usual += ((upTo[from + width] ?? 0) - (upTo[from] ?? 0)) / width;
  });
  return sums.map(({used, usual}) => used / usual);
}

/**
 * Forecasts items for a shop that traded on `dates`, which are before today and oldest first.
 * The result takes an item's use on the last of those dates, as many as it has been in use for,
 * and gives its use from today on: a level that follows recent days, times a factor for the weekday.
 */
export function forecaster(
  dates: readonly string[],
  today: string,
): (use: readonly number[]) => number[] {
  const closed = closingDays(dates);
  const past = dates.map(isoWeekday);
  const ahead = eachDay({
    from: today,
    to: addDays(today, FORECAST_DAYS - 1),
  }).map(isoWeekday);

  return use => {
    if (!use.some(qty => qty > 0)) return ahead.map(() => 0);
    const weekdays = past.slice(-use.length);
    const factors = weekdayFactors(use, weekdays, 7 - closed.length);
    let [used, usual] = [0, 0];
    use.forEach((qty, i) => {
      used = FADE * used + qty;
      usual = FADE * usual + (factors[weekdays[i] ?? 0] ?? 1);
    });
    return ahead.map(day =>
      closed.includes(day) ? 0 : (used / usual) * (factors[day] ?? 1),
    );
  };
}
