import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {daysLeft, estimateOf, shortages, suggestOrders, toMilli} from '../src';

const item = (id, fields = {}) => {
  const all = {balance: 0, minLevel: 0, ...fields};
  return {
    id,
    name: id,
    unit: 'ml',
    packs: [],
    avgCost: 0,
    archived: false,
    low: all.balance < all.minLevel,
    ...all,
  };
};
const using = byId => ({
  items: Object.entries(byId).map(([itemId, dailyUse]) => ({itemId, dailyUse})),
});
const bought = (itemId, fields = {}) => ({
  itemId,
  supplier: 'Dairy',
  qty: 1,
  unitCost: 0,
  pack: null,
  ...fields,
});
const CASE = {name: 'case', qty: 12000};

function lineFor(fields, dailyUse = 0, last?) {
  const lastPurchases = last ? [bought('a', last)] : [];
  const usage = using({a: dailyUse});
  return suggestOrders([item('a', fields)], usage, {lastPurchases}, 7)[0]
    ?.lines[0];
}

test.each([
  [9000, 2000, 4],
  [0.3, 0.1, 3],
  [1999, 2000, 0],
  [-500, 2000, 0],
  [9000, 0, null],
  [9000, undefined, null],
])('%d at %s a day lasts %s days', (balance, dailyUse, days) => {
  expect(daysLeft(balance, dailyUse)).toBe(days);
});

test('shortages are the negative, the low and the nearly gone, soonest first', () => {
  const found = shortages(
    [
      item('three days', {balance: 300}),
      item('at its minimum', {balance: 50, minLevel: 50}),
      item('archived', {balance: -1, archived: true}),
      item('two days', {balance: 299}),
      item('unused', {balance: 5, minLevel: 10}),
      item('nine days', {balance: 900, minLevel: 1000}),
      item('empty', {minLevel: 10}),
      item('negative', {balance: -1}),
    ],
    using({'three days': 100, 'two days': 100, 'nine days': 100}),
  );
  expect(found.map(one => [one.item.id, one.kind, one.daysLeft])).toEqual([
    ['negative', 'negative', null],
    ['empty', 'low', null],
    ['nine days', 'low', 9],
    ['unused', 'low', null],
    ['two days', 'running_out', 2],
  ]);
});

describe('the suggested order', () => {
  test('covers the days and the minimum in whole packs, at the last price', () => {
    const milk = {balance: 4000, minLevel: 6000, packs: [CASE], avgCost: 1};
    const line = lineFor(milk, 3000, {unitCost: 0.119, pack: CASE});
    expect(line).toMatchObject({pack: CASE, count: 2, qty: 24000});
    expect(estimateOf([line])).toBe(2856);
  });

  test('leaves out what lasts, and what is archived', () => {
    expect(lineFor({balance: 800, minLevel: 100}, 100)).toBeUndefined();
    expect(lineFor({minLevel: 100, archived: true}, 100)).toBeUndefined();
  });

  test('takes a negative balance for an empty shelf', () => {
    const short = {balance: -50000, packs: [CASE]};
    expect(lineFor({...short, minLevel: 12000}).count).toBe(1);
    expect(lineFor(short).count).toBe(1);
  });

  test.each([
    [
      'the pack last bought, at its present size',
      {packs: [CASE, {name: 'Crate', qty: 6000}]},
      {pack: {name: 'crate', qty: 5000}},
      {name: 'Crate', qty: 6000},
    ],
    ['the first pack', {packs: [CASE]}, {pack: {name: 'L', qty: 1000}}, CASE],
    ['litres where usual', {}, {qty: 5000}, {name: 'L', qty: 1000}],
    ['litres for a lot', {minLevel: 1500}, undefined, {name: 'L', qty: 1000}],
    ['the unit for a little', {}, {qty: 160}, {name: 'ml', qty: 1}],
    ['pieces', {unit: 'pcs'}, undefined, {name: 'pcs', qty: 1}],
  ])('orders in %s', (_, fields, last, pack) => {
    expect(lineFor({minLevel: 50, ...fields}, 0, last).pack).toEqual(pack);
  });

  test('groups by supplier in any letter case, with the never delivered last', () => {
    const orders = suggestOrders(
      ['new', 'beans', 'milk', 'cream'].map(id => item(id, {minLevel: 1})),
      using({}),
      {
        lastPurchases: [
          bought('beans', {supplier: 'Roaster'}),
          bought('milk'),
          bought('cream', {supplier: 'DAIRY'}),
        ],
      },
      7,
    );
    expect(
      orders.map(({supplier, lines}) => [supplier, lines.map(l => l.item.id)]),
    ).toEqual([
      ['Dairy', ['milk', 'cream']],
      ['Roaster', ['beans']],
      [null, ['new']],
    ]);
  });

  test('is always enough, and one pack fewer never is', () => {
    const milli = (min = 0) => fc.integer({min, max: 50_000_000});
    fc.assert(
      fc.property(
        milli(),
        milli(),
        milli(),
        milli(1),
        (has, min, use, size) => {
          const line = lineFor(
            {
              balance: has / 1000,
              minLevel: min / 1000,
              packs: [{name: 'pack', qty: size / 1000}],
            },
            use / 1000,
          );
          const spare = has + toMilli(line?.qty ?? 0) - 7 * use - min;
          expect(spare).toBeGreaterThanOrEqual(0);
          if (line) expect(spare).toBeLessThan(size);
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});
