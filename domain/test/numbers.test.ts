import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  averageCheck,
  currencyDigits,
  formatMoney,
  formatUnitCost,
  fromNano,
  moneyText,
  parseDecimal,
  parseMoney,
  parseQuantity,
  priceLine,
  toNano,
} from '../src';

describe('typed money', () => {
  test.each([
    ['5.634', 'KWD', '.', 5634],
    ['500', 'JPY', '.', 500],
    ['¥1,500', 'JPY', '.', 1500],
    ['2,55', 'EUR', '.', 255],
    ['2.55', 'EUR', ',', 255],
    [' €2.55 ', 'EUR', '.', 255],
    ['2,55 €', 'EUR', ',', 255],
    ['EUR 2.55', 'EUR', '.', 255],
    ['R$ 2,55', 'BRL', ',', 255],
    ['1,234.50', 'EUR', ',', 123450],
    ['1.234,50', 'EUR', '.', 123450],
    ['1 234,50', 'EUR', '.', 123450],
    ['1\u202f234,50', 'EUR', ',', 123450],
    ['1’234.50', 'CHF', '.', 123450],
    ['1,23,456.50', 'INR', '.', 12345650],
    ['1.234.567', 'EUR', '.', 123456700],
    ['11.000', 'EUR', '.', 1100],
    ['11.000', 'EUR', ',', 1100000],
    ['11,000', 'EUR', '.', 1100000],
    ['11,000', 'EUR', ',', 1100],
    ['0,125', 'KWD', '.', 125],
    ['.5', 'EUR', '.', 50],
    ['12.', 'EUR', '.', 1200],
    ['−€3.10', 'EUR', '.', -310],
    ['١٢٫٥٠', 'EGP', '.', 1250],
    ['19.99', 'EUR', '.', 1999],
  ])('%s in %s with "%s" is %i', (text, currency, separator, minor) => {
    expect(parseMoney(text, currency, separator)).toEqual({
      ok: true,
      value: minor,
    });
  });

  test.each([
    '',
    '.',
    'abc',
    '1e3',
    '1.2.3',
    '12,34.5',
    '1 2',
    '1,234.567,8',
    '--1',
    '2.555',
    '99999999999999',
  ])('"%s" is refused', text => {
    expect(parseMoney(text, 'EUR', '.').ok).toBe(false);
  });

  test('without a locale, 11.000 is called ambiguous', () => {
    expect(parseDecimal('11.000')).toEqual({
      ok: false,
      message: expect.stringContaining('could be 11000'),
    });
  });

  test('any amount reads back from the text that shows it', () => {
    const currency = fc.constantFrom('EUR', 'JPY', 'KWD');
    fc.assert(
      fc.property(
        fc.integer({min: -1e12, max: 1e12}),
        currency,
        fc.constantFrom('.', ','),
        (minor, code, mark) => {
          expect(
            parseMoney(moneyText(minor, code, mark), code, mark).value,
          ).toBe(minor);
          expect(
            parseMoney(
              formatMoney(minor, code, mark === '.' ? 'en' : 'de'),
              code,
              mark,
            ).value,
          ).toBe(minor);
        },
      ),
      {seed: 1},
    );
  });
});

test('digits follow ISO 4217, not Intl', () => {
  expect(['COP', 'HUF', 'JPY', 'KWD'].map(currencyDigits)).toEqual([
    2, 2, 0, 3,
  ]);
  expect(formatMoney(-1250, 'EUR', 'en')).toBe('−€12.50');
});

test('the average check rounds half up, and is null without orders', () => {
  expect([
    averageCheck(1001, 2),
    averageCheck(1000, 3),
    averageCheck(0, 0),
  ]).toEqual([501, 333, null]);
});

test('quantities are read in packs and refuse a fourth decimal', () => {
  expect(parseQuantity('2,5', '.', 1000).value).toBe(2500);
  expect(parseQuantity('1.1', '.', 12000).value).toBe(13200);
  expect(parseQuantity('0.0005', '.').ok).toBe(false);
  expect(parseQuantity('-1', '.').ok).toBe(false);
});

test('a unit cost is shown per litre, kilogram or piece', () => {
  expect(formatUnitCost(0.119, 'ml', 'EUR', 'en')).toBe('€1.19 / L');
  expect(formatUnitCost(7.8, 'pcs', 'EUR', 'en')).toBe('€0.078 / pc');
  expect(fromNano(toNano(1e-9))).toBe(1e-9);
});

test('a line total is rounded once, half up, and a given total stands', () => {
  expect(priceLine({itemId: 'a', qty: 100, unitCost: 1.005})).toMatchObject({
    total: 101,
    unitCost: 1.005,
  });
  expect(priceLine({itemId: 'a', qty: 3, total: 100})).toMatchObject({
    total: 100,
    unitCost: 33.333333333,
  });
  expect(
    priceLine({itemId: 'a', qty: 500, total: 1000, unitCost: 0.002}),
  ).toMatchObject({total: 1000, unitCost: 2});
});
