import {expect, test} from 'vitest';
import {
  addDays,
  dayPartOf,
  firstNameOf,
  judgeDrink,
  marginOf,
  othersRatings,
  PLAIN,
  standingOf,
  STRICT,
  studentT,
  trendOf,
} from '../src';

const GOOD = [0, 1, 2, 12, 25];
const POOR = [8, 12, 12, 5, 3];

test.each([
  [PLAIN.z, 9, 2.262],
  [PLAIN.z, 30, 2.042],
  [STRICT.z, 9, 3.25],
])('Student’s t for %f at %i degrees of freedom is %f', (z, freedom, t) => {
  expect(studentT(z, freedom)).toBeCloseTo(t, 2);
});

test('the margin is that of the 95% interval of a difference', () => {
  // Each side has a variance of 5/18, so the standard error is √(1/18); t at 18 is 2.101.
  expect(marginOf([0, 0, 0, 5, 5], [0, 0, 5, 5, 0])).toBeCloseTo(
    2.101 * Math.sqrt(1 / 18),
    3,
  );
});

test.each([
  ['nine bad ratings', [9, 0, 0, 0, 0], GOOD, 'too_few'],
  ['ten bad ratings', [10, 0, 0, 0, 0], GOOD, 'below'],
  ['few others', POOR, [0, 0, 0, 0, 9], 'too_few'],
  ['a clear lead', GOOD, POOR, 'above'],
  ['a small gap', [0, 1, 2, 15, 22], GOOD, 'level'],
  ['a short run of fives', [0, 0, 0, 0, 10], [5, 5, 10, 80, 400], 'level'],
  ['nothing but fives', [0, 0, 0, 0, 10], [0, 0, 0, 0, 10], 'level'],
])('%s', (_, own, others, standing) => {
  expect(standingOf(own, others)).toBe(standing);
});

test.each([10, 40])(
  'with %i ratings, a barista as good as the others is seldom marked',
  count => {
    let seed = 1;
    const draw = ratings => {
      const spread = [0, 0, 0, 0, 0];
      for (let i = 0; i < ratings; i++) {
        seed = (seed * 48_271) % 2_147_483_647;
        spread[
          [0.03, 0.06, 0.12, 0.35, 1].findIndex(
            share => seed / 2_147_483_647 < share,
          )
        ]++;
      }
      return spread;
    };
    const marked = Array.from({length: 2000}, () =>
      standingOf(draw(count), draw(150)),
    ).filter(standing => standing !== 'level');
    expect(marked.length / 2000).toBeLessThan(0.05);
  },
);

test('ratings of no barista are not among the others’', () => {
  expect(
    othersRatings(
      new Map([
        ['', POOR],
        ['a', POOR],
        ['b', GOOD],
      ]),
      'a',
    ),
  ).toEqual(GOOD);
});

test.each([
  ['low from both', {a: POOR, b: POOR}, {a: GOOD, b: GOOD}, 'weak'],
  ['low from one', {a: POOR, b: GOOD}, {a: GOOD, b: GOOD}, 'barista'],
  [
    'low from two of three',
    {a: POOR, b: POOR, c: GOOD},
    {a: GOOD, b: GOOD, c: GOOD},
    'barista',
  ],
  ['made by one alone', {a: POOR}, {a: GOOD, b: GOOD}, 'unclear'],
  [
    'low from one who is low at everything',
    {a: POOR, b: GOOD},
    {a: POOR, b: GOOD},
    'fine',
  ],
])('a drink %s', (_, drink, rest, verdict) => {
  const all = Object.entries(rest).map(([id, spread]) => [
    id,
    spread.map((count, i) => count + (drink[id]?.[i] ?? 0)),
  ]);
  expect(judgeDrink(new Map(Object.entries(drink)), new Map(all)).verdict).toBe(
    verdict,
  );
});

test('a fall that the others share is told from a barista’s own', () => {
  const to = '2026-07-15';
  const trend = othersNow =>
    trendOf(
      new Map([
        [
          addDays(to, -28),
          new Map([
            ['a', GOOD],
            ['b', GOOD],
          ]),
        ],
        [
          addDays(to, -27),
          new Map([
            ['a', POOR],
            ['b', othersNow],
          ]),
        ],
      ]),
      'a',
      to,
    );
  expect(trend(GOOD)).toMatchObject({
    standing: 'below',
    shared: false,
    recent: {ratingCount: 40},
  });
  expect(trend(POOR)).toMatchObject({standing: 'below', shared: true});
  expect(trend(GOOD).weeks.filter(week => week.ratingCount)).toMatchObject([
    {from: '2026-06-15', ratingCount: 80},
  ]);
});

test.each([
  ['Anna Kowalczyk', 'Anna'],
  ['\u00a0Anne-Marie\tRoux', 'Anne-Marie'],
  ['محمد علي', 'محمد'],
  ['anna.kowalczyk', 'anna'],
  ['J.R. Smith', 'J.R.'],
  ['kowalczyk@example.com', null],
  ['  ', null],
])('the first name of %j is %j', (name, first) => {
  expect(firstNameOf(name)).toBe(first);
});

test('the time of day is on the shop’s clock', () => {
  expect(dayPartOf(Date.parse('2026-07-15T08:59Z'), 'Europe/Berlin')).toBe(
    'morning',
  );
  expect(dayPartOf(Date.parse('2026-07-15T09:00Z'), 'Europe/Berlin')).toBe(
    'midday',
  );
});
