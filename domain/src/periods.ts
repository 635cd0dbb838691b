import {formatInTimeZone, fromZonedTime} from 'date-fns-tz';

/** Instants are milliseconds since 1970; dates are `YYYY-MM-DD` in a shop's zone. */
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Period {
  from: string;
  to: string;
}
export type PeriodKind = 'day' | 'week' | 'month';

export const toIso = (at: number): string => new Date(at).toISOString();
export const toIsoOrNull = (at: number | null): string | null =>
  at === null ? null : toIso(at);

const dateOfUtc = (at: number): string => toIso(at).slice(0, 10);

export function isTimeZone(zone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone: zone});
    return /^[A-Za-z]/.test(zone);
  } catch {
    return false;
  }
}

/** Every zone's hours begin on a quarter hour, so one look-up serves the quarter. */
const QUARTER = 15 * MINUTE;
const knownHours = new Map<string, string[]>();

function dateAndHour(at: number, zone: string): string[] {
  const key = zone + Math.floor(at / QUARTER);
  let parts = knownHours.get(key);
  if (!parts) {
    if (knownHours.size > 5000) knownHours.clear();
    parts = formatInTimeZone(at, zone, 'yyyy-MM-dd H').split(' ');
    knownHours.set(key, parts);
  }
  return parts;
}

export const localDate = (at: number, zone: string): string =>
  dateAndHour(at, zone)[0] as string;

export const localHour = (at: number, zone: string): number =>
  Number(dateAndHour(at, zone)[1]);

/** 0 for a Monday, and 6 for a Sunday. */
export const daysSinceMonday = (date: string): number =>
  (new Date(date).getUTCDay() + 6) % 7;

/** Formats an instant on the shop's clock with a date-fns pattern. */
export const formatLocal = (
  at: number | string,
  zone: string,
  pattern: string,
): string => formatInTimeZone(new Date(at), zone, pattern);

/** Formats a `YYYY-MM-DD` date with a date-fns pattern. */
export const formatDate = (date: string, pattern = 'd MMM yyyy'): string =>
  formatInTimeZone(new Date(`${date}T12:00:00Z`), 'UTC', pattern);

/** The first instant of a day, also where a clock change skips or repeats midnight. */
export function startOfLocalDay(date: string, zone: string): number {
  let at = fromZonedTime(`${date}T00:00:00`, zone).getTime() - 2 * HOUR;
  while (localDate(at, zone) < date) at += QUARTER;
  return at;
}

export const addDays = (date: string, days: number): string =>
  dateOfUtc(Date.parse(date) + days * DAY);

/** The number of days in a period, both ends included. */
export const daysIn = ({from, to}: Period): number =>
  (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const eachDay = (period: Period): string[] =>
  Array.from({length: daysIn(period)}, (_, i) => addDays(period.from, i));

/** The instants of a period: from `start`, up to but not including `end`. */
export const instantsOf = (
  {from, to}: Period,
  zone: string,
): {start: number; end: number} => ({
  start: startOfLocalDay(from, zone),
  end: startOfLocalDay(addDays(to, 1), zone),
});

/** The day, Monday-to-Sunday week or month that holds a date. */
export function periodAround(kind: PeriodKind, date: string): Period {
  if (kind === 'day') return {from: date, to: date};
  if (kind === 'week') {
    const from = addDays(date, -daysSinceMonday(date));
    return {from, to: addDays(from, 6)};
  }
  const day = new Date(date);
  const last = Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0);
  return {from: `${date.slice(0, 8)}01`, to: dateOfUtc(last)};
}

export const stepPeriod = (
  kind: PeriodKind,
  {from, to}: Period,
  direction: -1 | 1,
): Period => periodAround(kind, addDays(direction < 0 ? from : to, direction));

export const lastDays = (days: number, today: string): Period => ({
  from: addDays(today, 1 - days),
  to: today,
});

export const inPeriod = (date: string, {from, to}: Period): boolean =>
  from <= date && date <= to;
