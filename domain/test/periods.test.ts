import {expect, test} from 'vitest';
import {
  eachDay,
  HOUR,
  instantsOf,
  isTimeZone,
  localDate,
  periodAround,
  startOfLocalDay,
  stepPeriod,
  toIso,
} from '../src';

test.each([
  ['2026-06-30T22:30:00Z', 'Europe/Berlin', '2026-07-01'],
  ['2019-11-04T04:30:00Z', 'America/New_York', '2019-11-03'],
  ['2026-01-01T18:14:59Z', 'Asia/Kathmandu', '2026-01-01'],
  ['2026-01-01T18:15:00Z', 'Asia/Kathmandu', '2026-01-02'],
])('%s in %s is on %s', (at, zone, date) => {
  expect(localDate(Date.parse(at), zone)).toBe(date);
});

test('a day starts at its first instant, also where midnight is skipped or repeated', () => {
  expect(toIso(startOfLocalDay('2024-09-08', 'America/Santiago'))).toBe(
    '2024-09-08T04:00:00.000Z',
  );
  expect(toIso(startOfLocalDay('2024-11-03', 'America/Havana'))).toBe(
    '2024-11-03T04:00:00.000Z',
  );
  const {start, end} = instantsOf(
    {from: '2019-11-03', to: '2019-11-03'},
    'America/New_York',
  );
  expect(end - start).toBe(25 * HOUR);
});

test('weeks start on Monday, and months step over their lengths', () => {
  expect(periodAround('week', '2026-07-19')).toEqual({
    from: '2026-07-13',
    to: '2026-07-19',
  });
  const february = stepPeriod('month', periodAround('month', '2024-03-31'), -1);
  expect(february).toEqual({from: '2024-02-01', to: '2024-02-29'});
  expect(eachDay(february)).toHaveLength(29);
});

test('a zone is an IANA name', () => {
  expect(
    ['Europe/Berlin', 'UTC', 'Mars/Base', '+01:00', ''].map(isTimeZone),
  ).toEqual([true, true, false, false, false]);
});
