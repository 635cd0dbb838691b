import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  addQuantities,
  amountIn,
  formatExactQuantity,
  formatPacks,
  formatQuantity,
  formatStoredQuantity,
  formatUnitCost,
  MEASURES,
  measureFor,
  parseQuantity,
  sameQuantity,
  splitMeasure,
} from '../src';

function typed(text: string): number {
  const {amount, measure} = splitMeasure(text);
  return parseQuantity(amount, '.', measure.qty).value;
}
const milk = {
  unit: 'ml',
  packs: [
    {name: 'carton', qty: 1000},
    {name: 'case', qty: 12_000},
  ],
};
const quantities = fc
  .oneof(fc.integer({min: 1, max: 2e6}), fc.integer({min: 1, max: 2e9}))
  .map(milli => milli / 1000);
const units = fc.constantFrom('g', 'ml', 'pcs');
const systems = fc.constantFrom('metric', 'us');
const seeded = {seed: 1, numRuns: 2000};

describe('a quantity reads as people say it', () => {
  test.each([
    [89_550, 'ml', '89.6 L', '23.7 gal'],
    [22_412, 'g', '22.4 kg', '49.4 lb'],
    [10_000, 'ml', '10 L', '2.64 gal'],
    [1_234_567, 'g', '1,235 kg', '2,722 lb'],
    [-500, 'ml', '−500 ml', '−16.9 fl oz'],
    [999.7, 'g', '1 kg', '2.2 lb'],
    [998, 'g', '998 g', '2.2 lb'],
    [445, 'g', '445 g', '15.7 oz'],
    [0.125, 'g', '0.13 g', '0.004 oz'],
    [0, 'ml', '0 ml', '0 fl oz'],
    [1, 'pcs', '1 pc', '1 pc'],
    [0.5, 'pcs', '0.5 pcs', '0.5 pcs'],
    [1250, 'pcs', '1,250 pcs', '1,250 pcs'],
  ])('%s %s', (qty, unit, metric, us) => {
    expect(formatQuantity(qty, unit, 'en', 'metric')).toBe(metric);
    expect(formatQuantity(qty, unit, 'en', 'us')).toBe(us);
  });

  test.each([
    [64_000, '5 cases + 4 L'],
    [12_000, '1 case'],
    [120_007, '10 cases + 7 ml'],
    [71_999, '5 cases + 11.999 L'],
    [7400, '7 cartons + 400 ml'],
    [999.7, '999.7 ml'],
    [-13_000, '−13 L'],
  ])('%s ml in packs', (qty, text) => {
    expect(formatQuantity(qty, milk, 'en', 'metric')).toBe(text);
  });

  test('a pack takes a plural only where that is known', () => {
    expect(
      ['box', 'Large bag', 'case of 12', '1 kg bag', 'Kiste', 'cases'].map(
        name => formatPacks(2, name, 'en'),
      ),
    ).toEqual([
      '2 boxes',
      '2 Large bags',
      '2 cases of 12',
      '2 × 1 kg bag',
      '2 × Kiste',
      '2 × cases',
    ]);
  });

  test('in the device’s own numbers, with the stored figure and the price to match', () => {
    expect(formatQuantity(89_550, 'ml', 'de', 'metric')).toBe('89,6 L');
    expect(formatStoredQuantity(89_550, 'ml', 'en', 'metric')).toBe(
      '89,550 ml',
    );
    expect(formatStoredQuantity(89_550, 'ml', 'en', 'us')).toBe(
      '23.657 gal (89,550 ml)',
    );
    expect(formatUnitCost(0.113329804, 'ml', 'USD', 'en', 'us')).toBe(
      '$4.29 / gal',
    );
  });
});

describe('rounding hides no difference', () => {
  test.each([
    [9296, 9300, 'metric', '9.296 L'],
    [9299.9, 9300, 'metric', '9,299.9 ml'],
    [12_250, 12_250, 'metric', '12.25 L'],
    [typed('2 gal') - 15, typed('2 gal'), 'us', '1.996 gal'],
  ])('%s beside a minimum of %s', (qty, minimum, system, text) => {
    expect(formatQuantity(qty, 'ml', 'en', system, minimum)).toBe(text);
  });

  test('nor does it in packs', () => {
    expect(formatQuantity(27_998, milk, 'en', 'metric', 28_000)).toBe(
      '2 cases + 3.998 L',
    );
  });

  test('what is read lies on the same side of the minimum, and of 0', () => {
    const gaps = fc.oneof(
      fc.integer({min: -99, max: 99}),
      fc.integer({min: -1e5, max: 1e5}),
    );
    fc.assert(
      fc.property(
        quantities,
        gaps,
        units,
        systems,
        (minimum, gap, unit, system) => {
          for (const other of [minimum, 0]) {
            const qty = addQuantities(other, gap / 1000);
            if (sameQuantity(qty, other, unit, system)) continue;
            const {amount, measure} = splitMeasure(
              formatQuantity(qty, unit, 'en', system, other),
            );
            const read = Number(amount.replaceAll(',', '').replace('−', '-'));
            expect(Math.sign(read * measure.qty - other)).toBe(Math.sign(gap));
          }
        },
      ),
      seeded,
    );
  });
});

describe('US measures', () => {
  test.each([
    ...[
      '5 lb',
      '5.25 lb',
      '2.345 lb',
      '12 oz',
      '18 oz',
      '0.625 oz',
      '18 g',
      '1 kg',
    ].map(text => [text, 'g']),
    ...[
      '8 fl oz',
      '0.75 fl oz',
      '25.4 fl oz',
      '1 pt',
      '3 qt',
      '1.5 gal',
      '750 ml',
      '1 L',
    ].map(text => [text, 'ml']),
  ])('%s reads back as it was typed', (text, unit) => {
    expect(formatExactQuantity(typed(text), unit, 'en', 'us')).toBe(text);
  });

  test('have their legal sizes', () => {
    expect(MEASURES.oz.qty / 28.349523125).toBeCloseTo(1, 5);
    expect(MEASURES.flOz.qty / 29.5735295625).toBeCloseTo(1, 5);
  });

  test('add up as they do on the shelf', () => {
    const times = (count, text) =>
      addQuantities(...Array(count).fill(typed(text)));
    expect(times(3, '1 lb')).toBe(typed('3 lb'));
    expect(times(4, '1 qt')).toBe(typed('128 fl oz'));
    const left = addQuantities(typed('1 lb'), -times(16, '1 oz'));
    expect(left).toBeGreaterThanOrEqual(0);
    expect(formatQuantity(left, 'g', 'en', 'us')).toBe('0 oz');
  });
});

test('any stored quantity reopens as a number that saves the same again', () => {
  fc.assert(
    fc.property(
      quantities,
      quantities,
      units,
      systems,
      (qty, size, unit, system) => {
        const item = {unit, packs: [{name: 'case', qty: size}]};
        const measure = measureFor(qty, item, system);
        const text = String(amountIn(qty, measure));
        expect(parseQuantity(text, '.', measure.qty).value).toBe(qty);
      },
    ),
    seeded,
  );
});
