import {expect, test} from 'vitest';
import {
  byBiggestLoss,
  MINUTE,
  needsAsking,
  isFarOff,
  parseTally,
  toIso,
} from '../src';

const tally = (cases, loose) =>
  parseTally(
    [
      {text: cases, size: 12000},
      {text: loose, size: 1},
    ],
    '.',
  );

test.each([
  ['2', '2,500', 26500],
  ['0,5', '', 6000],
  ['0.0001', '0.1', 1.3],
  ['', '0', 0],
  ['', ' ', null],
])('%j cases and %j loose make %s', (cases, loose, value) => {
  expect(tally(cases, loose)).toEqual({ok: true, value});
});

test.each([
  ['1', '-1', 'negative'],
  ['two', '1', 'Enter a number'],
  ['', '0.0001', '3 decimals'],
  ['80000', '900000000', 'too large'],
])('%j cases and %j loose are refused', (cases, loose, reason) => {
  expect(tally(cases, loose).message).toContain(reason);
});

test('lines go from the biggest loss to what was not counted', () => {
  const lines = [
    ['uncounted', null, null],
    ['matched', 0, 0],
    ['over', 5, 900],
    ['short at no cost', -900, 0],
    ['small loss', -500, -60],
    ['big loss', -2, -400],
  ].map(([itemId, difference, value]) => ({itemId, difference, value}));
  expect([...lines].sort(byBiggestLoss)).toEqual([...lines].reverse());
});

test.each([
  [true, true, 0, true],
  [false, true, 600, false],
  [false, false, 1, false],
  [false, false, 30, true],
])(
  'moved: %s, online: %s, %d minutes on: asking is %s',
  (moved, online, minutes, asks) =>
    expect(
      needsAsking({moved, online, since: toIso(0), now: minutes * MINUTE}),
    ).toBe(asks),
);

test.each([
  [10_000, -1000, 'ml', true, false],
  [10_000, -1001, 'ml', true, true],
  [9500, 85_500, 'ml', true, true],
  [3, -1, 'pcs', true, false],
  [3, -2, 'pcs', true, true],
  [0, 5000, 'g', false, false],
] as const)(
  'expected %d, off by %d %s, with a history %s: far off is %s',
  (expected, difference, unit, hasMovements, farOff) => {
    expect(isFarOff({expected, difference}, {unit, hasMovements})).toBe(farOff);
  },
);
