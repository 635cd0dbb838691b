import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  addDays,
  eachDay,
  inPeriod,
  roundToTotal,
  spansAround,
  spansCovering,
  sumBy,
  toNano,
} from '../src';

test('the spans of any period count each of its dates once, and no other', () => {
  const dates = eachDay({from: '2023-01-01', to: '2029-12-31'});
  fc.assert(
    fc.property(fc.nat(700), fc.nat(1826), (start, length) => {
      const from = addDays('2023-01-01', start);
      const period = {from, to: addDays(from, length)};
      const signs = spansCovering(period);
      const wrong = dates.filter(
        date =>
          sumBy(spansAround(date), span => signs.get(span) ?? 0) !==
          Number(inPeriod(date, period)),
      );
      expect(wrong).toEqual([]);
      expect(signs.size).toBeLessThan(50);
    }),
    {seed: 15, numRuns: 60},
  );
});

test.each([
  [[20.8, 500], 520, [20, 500]],
  [[0.4, 0.3, 0], 1, [1, 0, 0]],
  [[0.2, 9.6], 7, [0, 7]],
  [[0, 10.2], 14, [0, 14]],
])('costs of %j come to a total of %d as %j', (costs, total, rounded) => {
  expect(roundToTotal(costs.map(toNano), total)).toEqual(rounded);
});
