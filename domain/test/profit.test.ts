import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  Exact,
  periodBefore,
  shareOut,
  splitOrder,
  splitRefunds,
  sumBy,
  withoutTax,
} from '../src';

const RATES = [0, 5.5, 8.875, 20];
const rateOf = id => RATES[Number(id ?? 3)];

test('shares add up, and the largest remainders take the odd cents', () => {
  expect(shareOut(100, [1, 1, 1])).toEqual([34, 33, 33]);
  expect(shareOut(-10, [1, 0, 2])).toEqual([-3, 0, -7]);
  expect(shareOut(3, [0, 0])).toEqual([2, 1]);
});

test('tax is rounded once for an order, not for each line', () => {
  const lines = Array(10).fill({qty: 1, price: 99});
  expect(splitOrder({total: 990, tax: null, lines}, () => 20).tax).toBe(165);
  expect(withoutTax(99, 20)).toBe(82);
});

test('an order without lines has the shop’s rate', () => {
  expect(splitOrder({total: 600, tax: null, lines: []}, rateOf)).toEqual({
    tax: 100,
    lines: [],
    rates: [{rate: 20, sales: 600, tax: 100}],
  });
});

test('lines and rates add up to any order, and refunding it in parts leaves nothing', () => {
  const line = fc.record({
    productId: fc.constantFrom('0', '1', '2', '3', null),
    qty: fc.integer({min: 1, max: 10_000}),
    price: fc.oneof(fc.integer({min: 1, max: 900}), fc.constant(1e12)),
  });
  const totals = fc.oneof(fc.integer({min: 3, max: 5000}), fc.constant(1e12));
  fc.assert(
    fc.property(fc.array(line, {minLength: 1}), totals, (lines, total) => {
      const split = splitOrder({total, tax: null, lines}, rateOf);
      const amounts = lines.map(({qty, price}) => new Exact(qty).times(price));
      const taxes = lines.map(({productId}, i) =>
        amounts[i]
          .times(total)
          .times(rateOf(productId))
          .div(100 + rateOf(productId)),
      );
      const tax = Exact.sum(...taxes)
        .div(Exact.sum(...amounts))
        .toDecimalPlaces(30)
        .round()
        .toNumber();
      for (const parts of [split.lines, split.rates]) {
        expect([
          sumBy(parts, part => part.sales),
          sumBy(parts, part => part.tax),
        ]).toEqual([total, tax]);
      }

      const third = {
        amount: Math.floor(total / 3),
        tax: null,
        at: 1,
        sentAt: 1,
      };
      const refunds = ['a', 'b'].map(id => ({id, ...third}));
      const taken = splitRefunds(
        {completedAt: 1, refundedAt: 2, total, tax: null, refunds},
        split,
      ).flat();
      for (const {rate, ...sold} of split.rates) {
        const parts = taken.filter(part => part.rate === rate);
        expect({
          sales: sumBy(parts, part => part.sales),
          tax: sumBy(parts, part => part.tax),
        }).toEqual(sold);
      }
    }),
    {seed: 15, numRuns: 1000},
  );
});

test.each([
  [
    'a finished month',
    '2026-03-01 2026-03-31',
    '2026-07-15',
    '2026-02-01 2026-02-28',
  ],
  [
    'a month under way',
    '2026-07-01 2026-07-31',
    '2026-07-15',
    '2026-06-01 2026-06-15',
  ],
  [
    'a month longer than the last',
    '2026-03-01 2026-03-31',
    '2026-03-30',
    '2026-02-01 2026-02-28',
  ],
  [
    'a week under way',
    '2026-07-13 2026-07-19',
    '2026-07-15',
    '2026-07-06 2026-07-08',
  ],
  ['a quarter', '2026-04-01 2026-06-30', '2026-07-15', '2026-01-01 2026-03-31'],
  [
    'a year after a leap year',
    '2025-01-01 2025-12-31',
    '2026-07-15',
    '2024-01-01 2024-12-31',
  ],
  ['ten days', '2026-07-01 2026-07-10', '2026-07-15', '2026-06-21 2026-06-30'],
  ['a day', '2026-07-01 2026-07-01', '2026-07-15', '2026-06-30 2026-06-30'],
])('the period before %s', (_, period, today, before) => {
  const [from, to] = period.split(' ');
  expect(Object.values(periodBefore({from, to}, today)).join(' ')).toBe(before);
});
