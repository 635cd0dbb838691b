import {expect, test} from 'vitest';
import {firstNameOf, HOUR, quotablePraise, workOf} from '../src';
import {contentsOf, repack, unpack, Verdicts} from '../src/team/model';
import {studentT} from '../src/team/model/certainty';

const GOOD = [0, 1, 2, 12, 25];
const POOR = [8, 12, 12, 5, 3];
const date = '2026-07-15';

/** So many ratings of 1, 2, 3, 4 and 5 stars. */
const rated = (staffId, spread, drink = 'Latte', hour = 9) =>
  spread.map((count, i) => [
    {
      date,
      minute: 60 * hour,
      weekend: false,
      stars: i + 1,
      staffId,
      productIds: drink.split('+'),
    },
    count,
  ]);
const pack = (...ratings) => repack('2026-07-01', undefined, ratings.flat());
const judge = (...ratings) =>
  new Verdicts(unpack([pack(...ratings)]), {from: date, to: date});
const verdictsOf = verdicts =>
  Object.fromEntries(
    verdicts.drinks().map(drink => [drink.productId, drink.verdict]),
  );

test.each([
  [1.959964, 9, 2.262],
  [1.959964, 30, 2.042],
  [2.575829, 9, 3.25],
])('Student’s t for %f at %i degrees of freedom is %f', (z, freedom, t) => {
  expect(studentT(z, freedom)).toBeCloseTo(t, 2);
});

test.each([
  ['nine bad ratings', [9, 0, 0, 0, 0], [0, 0, 0, 0, 900], 'too_few'],
  ['ten bad ratings', [10, 0, 0, 0, 0], GOOD, 'below'],
  ['few others', POOR, [0, 0, 0, 0, 9], 'too_few'],
  ['a clear lead', GOOD, POOR, 'above'],
  ['a small gap', [0, 1, 2, 15, 22], GOOD, 'level'],
  ['a short run of fives', [0, 0, 0, 0, 10], [5, 5, 10, 80, 400], 'level'],
  ['two ones among fives', [2, 0, 0, 0, 8], [5, 0, 0, 0, 495], 'level'],
  ['nothing but fives', [0, 0, 0, 0, 10], [0, 0, 0, 0, 10], 'level'],
  ['a sure tenth of a star', [0, 0, 0, 6e3, 4e3], [0, 0, 0, 5e3, 5e3], 'level'],
])('%s', (_, own, others, standing) => {
  const verdicts = judge(rated('a', own), rated('b', others));
  expect(verdicts.barista('a').standing).toBe(standing);
});

test('what the others get is weighted to the barista’s own drinks', () => {
  const verdicts = judge(
    rated('a', [0, 0, 30, 0, 0], 'Matcha'),
    rated('a', [0, 0, 0, 0, 10]),
    rated('b', [0, 0, 10, 0, 0], 'Matcha'),
    rated('b', [0, 0, 0, 0, 30]),
  );
  expect(verdicts.barista('a')).toMatchObject({
    averageRating: 3.5,
    others: {averageRating: 4.5},
    expected: expect.closeTo(3.5, 4),
    standing: 'level',
  });
});

test('ratings of no barista are not among the others’', () => {
  const verdicts = judge(rated(null, POOR), rated('a', GOOD), rated('b', GOOD));
  expect(verdicts.barista('a')).toMatchObject({
    others: {ratingCount: 40},
    expected: expect.closeTo(4.525, 4),
  });
});

test('nobody is blamed for hours or drinks that are theirs alone', () => {
  const hours = judge(rated('a', POOR), rated('b', GOOD, 'Latte', 15));
  expect(hours.barista('a')).toMatchObject({
    standing: 'unclear',
    expected: null,
    tangle: {with: 'hours', low: true},
  });
  expect(hours.barista('b').tangle).toEqual({with: 'hours', low: false});
  expect(hours.team().hardTimes).toEqual([]);
  const drinks = judge(rated('a', POOR, 'Matcha'), rated('b', GOOD));
  expect(drinks.barista('a').tangle).toEqual({with: 'drinks', low: true});
  expect(verdictsOf(drinks)).toEqual({Latte: 'fine', Matcha: 'unclear'});
});

test('two products that are only sold together are not told apart', () => {
  const both = id => [...rated(id, GOOD), ...rated(id, POOR, 'Matcha+Cookie')];
  expect(verdictsOf(judge(both('a'), both('b')))).toEqual({
    Cookie: 'unclear',
    Latte: 'fine',
    Matcha: 'unclear',
  });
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
  const verdicts = judge(
    ...Object.entries(drink).map(([id, spread]) => rated(id, spread, 'Mocha')),
    ...Object.entries(rest).map(([id, spread]) => rated(id, spread)),
  );
  expect(verdictsOf(verdicts)).toEqual({Latte: 'fine', Mocha: verdict});
});

test('a packed month holds the same ratings after some are put in and taken out', () => {
  const menu = Array.from({length: 300}, (_, i) => `drink ${i}`).join('+');
  const kept = [rated('b', GOOD, 'Tea+Bun', 23), rated(null, [1], menu)];
  const passing = rated('a', POOR, 'Bun+Apple');
  const undone = passing.map(([rating, count]) => [rating, -count]);
  const month = repack('2026-07-01', pack(passing, ...kept), undone);
  expect(unpack([month]).toArray()).toHaveLength(41);
  expect(contentsOf(month)).toBe(contentsOf(pack(...kept.toReversed())));
  expect(contentsOf(month)).toContain('"drink 299"');
});

const shift = (fields = {}) => ({
  openedAt: 0,
  closedAt: 8 * HOUR,
  endedAt: 8 * HOUR,
  orderCount: 0,
  revenue: 0,
  cashOpen: 10_000,
  cashTaken: 10_000,
  cashRefunds: 0,
  cashPaidOut: 0,
  cashClose: 20_000,
  ...fields,
});

test.each([
  ['three times in eight', [-500, -300, -900, 0, 0, 0, 0, 0], true],
  ['twice', [-5000, -5000], false],
  ['three times in twenty', [-500, -500, -500, ...Array(17).fill(0)], false],
  ['by loose change', [-20, -50, -10, -100], false],
  ['as often as it is over', [-500, 500, -300, 400, -400, 200], false],
])('a till that is short %s', (_, differences, often) => {
  const shifts = differences.map(by => shift({cashClose: 20_000 + by}));
  expect(workOf(shifts, 0).cash.oftenShort).toBe(often);
});

test('a shift is left open if it runs past 16 hours or its close never comes', () => {
  const shifts = [
    shift(),
    shift({closedAt: 17 * HOUR, endedAt: 17 * HOUR}),
    shift({closedAt: null, cashClose: null}),
    shift({closedAt: null, endedAt: null, cashClose: null}),
  ];
  expect(workOf(shifts, 16 * HOUR)).toMatchObject({
    leftOpenShifts: 2,
    oftenLeftOpen: false,
  });
  expect(workOf(shifts, 17 * HOUR)).toMatchObject({
    leftOpenShifts: 3,
    oftenLeftOpen: true,
  });
});

test('praise that names a customer or a colleague is not quoted', () => {
  const feedback = [
    [5, 'Mia is the best!', 'Ben'],
    [5, 'Lovely. Love, LEA', 'Léa'],
    [5, 'Ben and I both loved it', null],
    [5, 'Much better than Theo’s', null],
    [4, 'Call me on 0171 234 5678', null],
    [4, 'Follow @someone', null],
    [2, 'Cold', null],
    [5, 'Mia is the best!', null],
    [5, 'Clean and quick', null],
  ].map(([rating, comment, customerFirstName]) => ({
    rating,
    comment,
    customerFirstName,
  }));
  expect(quotablePraise(feedback, 'Mia K', ['Mia K', 'Theo'])).toEqual([
    'Mia is the best!',
    'Clean and quick',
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
