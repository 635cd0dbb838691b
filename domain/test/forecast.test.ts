import {readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';
import {addDays, eachDay, forecaster, groupBy} from '../src';
import {HISTORY_DAYS, isoWeekday, sumBy} from '../src';

const sum = list => sumBy(list, Number);

/**
 * Forecasts each pair of trading days from the days before it alone, from the fifth week on. Gives
 * the summed error as a share of use, and the same for twice the mean of the past 28 days.
 */
function twoDayErrors(dates, items, from = addDays(dates[0], 28)) {
  let [forecast, mean, used] = [0, 0, 0];
  dates.forEach((today, now) => {
    if (today < from || dates[now + 1] !== addDays(today, 1)) return;
    const start = Math.max(0, now - HISTORY_DAYS);
    const forecastOf = forecaster(dates.slice(start, now), today);
    const fourWeeksAgo = addDays(today, -28);
    const month = dates.findIndex(date => date >= fourWeeksAgo);
    for (const use of items) {
      const first = use.findIndex(qty => qty > 0);
      if (first >= now) continue;
      const [one, two] = forecastOf(use.slice(Math.max(start, first), now));
      const actual = use[now] + use[now + 1];
      forecast += Math.abs(one + two - actual);
      mean += Math.abs(sum(use.slice(month, now)) / 14 - actual);
      used += actual;
    }
  });
  const percent = error => Math.round((1000 * error) / used) / 10;
  return {forecast: percent(forecast), mean: percent(mean)};
}

const HALF_YEAR = eachDay({from: '2026-01-05', to: '2026-07-05'});
const WEEK = [0, 0.7, 0.7, 0.8, 0.9, 1.1, 1.6, 1.2];
const onMondays = date => isoWeekday(date) === 1;
const forAFortnight = date => date >= '2026-04-06' && date <= '2026-04-19';

/** Twenty items, of 10 to 200 a day. Each day is up to 15% busier or quieter, and each item varies as a count does. */
function seeded({growth = 0, closed = [], week = WEEK}) {
  let state = 7;
  const noise = () =>
    ((state = (state * 48271) % 2147483647) / 2147483647) * 2 - 1;
  const dates = HALF_YEAR.filter(date => !closed.some(is => is(date)));
  const trade = dates.map(
    date =>
      week[isoWeekday(date)] *
      (1 + growth) ** HALF_YEAR.indexOf(date) *
      (1 + 0.15 * noise()),
  );
  const items = Array.from({length: 20}, (_, i) =>
    trade.map(share => {
      const expected = 10 * (i + 1) * share;
      return Math.round(expected + Math.sqrt(3 * expected) * noise());
    }),
  );
  return twoDayErrors(dates, items);
}

describe('on seeded series', () => {
  test.each([
    ['weekday patterns', {}],
    ['a rising trend', {growth: 0.01}],
    ['a falling trend', {growth: -0.005}],
    ['a weekly closing day', {closed: [onMondays]}],
    ["a fortnight's closure", {closed: [forAFortnight]}],
    ['all of them', {growth: 0.01, closed: [onMondays, forAFortnight]}],
  ])('with %s, the forecast beats the 28-day mean by a third', (_, shop) => {
    const {forecast, mean} = seeded(shop);
    expect(forecast).toBeLessThan((mean * 2) / 3);
  });

  test('with no pattern to find, it is within two points of the mean', () => {
    const {forecast, mean} = seeded({week: WEEK.map(() => 1)});
    expect(forecast).toBeLessThan(mean + 2);
  });
});

describe('closed days', () => {
  const weekAhead = (dates, today) =>
    forecaster(
      dates,
      today,
    )(dates.map(() => 10))
      .slice(0, 7)
      .map(Math.round);

  test('a closing day is forecast as nothing, and a closure lowers no other day', () => {
    const dates = eachDay({from: '2026-03-01', to: '2026-04-05'});
    expect(
      weekAhead(
        dates.filter(date => !onMondays(date)),
        '2026-04-20',
      ),
    ).toEqual([0, 10, 10, 10, 10, 10, 10]);
  });

  test('Christmas and New Year make no closing day', () => {
    const dates = eachDay({from: '2026-12-01', to: '2027-01-07'}).filter(
      date => !/12-25|01-01/.test(date),
    );
    expect(weekAhead(dates, '2027-01-08')).toEqual(Array(7).fill(10));
  });

  test('a shop that opened yesterday is taken to open every day', () => {
    expect(weekAhead(['2026-04-19'], '2026-04-20')).toEqual(Array(7).fill(10));
  });
});

// A file of `date,item,quantity` rows with no heading. docs/ordering.md names two public ones.
const {SALES_CSV, SALES_FROM} = process.env;
if (SALES_CSV) {
  test('on real sales, the forecast beats the 28-day mean', () => {
    const rows = readFileSync(SALES_CSV, 'utf8')
      .trim()
      .split('\n')
      .map(row => row.split(','));
    const dates = [...new Set(rows.map(([date]) => date))].sort();
    const items = [...groupBy(rows, ([, item]) => item).values()]
      .map(own => groupBy(own, ([date]) => date))
      .map(on => dates.map(date => sumBy(on.get(date) ?? [], row => +row[2])))
      .sort((a, b) => sum(b) - sum(a));
    for (const best of [10, 30, items.length]) {
      const errors = twoDayErrors(dates, items.slice(0, best), SALES_FROM);
      console.log(`The ${best} best sellers:`, errors);
      if (best <= 30) expect(errors.forecast).toBeLessThan(errors.mean);
    }
  }, 60_000);
}
