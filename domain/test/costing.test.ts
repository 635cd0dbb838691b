import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fromNano, holdingOf, moveStock, toMilli, toNano} from '../src';

test.each([
  ['one of four leaves at its own price', 4, 150, -1, -200, 133.333333333],
  ['the price alone is credited', 4, 150, 0, -200, 100],
  ['nothing is left, so the average stands', 4, 150, -4, -500, 150],
  ['less than nothing is left', 1, 150, -4, -500, 150],
  ['a negative value would be left', 4, 150, -1, -700, 150],
  ['there was no stock to credit', 0, 150, 0, -200, 150],
  ['goods come into a negative balance', -1, 150, 4, 200, 50],
])(
  'stock moves at a given value: %s',
  (_, balance, avgCost, qty, value, average) => {
    const after = moveStock(holdingOf({balance, avgCost}), toMilli(qty), {
      value: toNano(value),
    });
    expect([after.balance, fromNano(after.avgCost)]).toEqual([
      toMilli(balance + qty),
      average,
    ]);
  },
);

test('no move divides by zero or gives a negative average', () => {
  const small = fc.integer({min: -3, max: 3});
  fc.assert(
    fc.property(
      small,
      fc.nat(9),
      small,
      fc.nat(9),
      (balance, avgCost, qty, price) => {
        for (const cost of [
          {unitCost: toNano(price)},
          {value: toNano(qty > 0 ? price : -price)},
        ]) {
          expect(
            moveStock(holdingOf({balance, avgCost}), toMilli(qty), cost)
              .avgCost,
          ).toBeGreaterThanOrEqual(0n);
        }
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
