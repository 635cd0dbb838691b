import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {addDays, coverOf, eachDay, estimateOf, knownSuppliers} from '../src';
import {ordersToPlace, shortages, toMilli} from '../src';

const MONDAY = '2026-07-13';
const on = days => addDays(MONDAY, days);
const DAILY = [1, 2, 3, 4, 5, 6, 7];
const CASE = {name: 'case', qty: 12000};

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
/** Each item's use: one figure for every day, or seven from Monday. */
const using = (byId, usedToday = 0) => ({
  date: MONDAY,
  items: Object.entries(byId).map(([itemId, use]) => ({
    itemId,
    usedToday,
    forecast: Array.isArray(use) ? [...use, ...use] : Array(14).fill(use),
  })),
});
const bought = (itemId, fields = {}) => ({
  itemId,
  supplier: 'Dairy',
  date: MONDAY,
  qty: 1,
  unitCost: 0,
  pack: null,
  ...fields,
});
const ordered = (days, qty, itemId = 'a') => ({
  supplier: 'Dairy',
  date: on(days),
  lines: [{itemId, qty}],
});
const suggest = supply =>
  ordersToPlace({
    today: MONDAY,
    system: 'metric',
    suppliers: [],
    orders: [],
    ...supply,
  });

const lineFor = (fields, use = 0, {last = {}, days = [], ...more} = {}) =>
  suggest({
    items: [item('a', fields)],
    usage: using({a: use}),
    lastPurchases: [bought('a', last)],
    suppliers: [{name: 'DAIRY', deliveryDays: days}],
    ...more,
  })[0]?.lines[0];

describe('days left', () => {
  const daysLeft = (balance, usage, today = MONDAY) =>
    coverOf(usage, [], today)({id: 'a', balance}).daysLeft;

  test.each([
    [9000, 2000, 4],
    [0.3, 0.1, 3],
    [1999, 2000, 0],
    [-500, 2000, 0],
    [1e9, 1, 1e9],
    [9000, 0, null],
    [60, [10, 10, 10, 10, 10, 50, 0], 5],
    [100, [10, 10, 10, 10, 10, 50, 0], 7],
  ])('%d at %s a day lasts %s days', (balance, use, days) => {
    expect(daysLeft(balance, using({a: use}))).toBe(days);
  });

  test('what was sold today is not taken off again', () => {
    expect(daysLeft(15, using({a: 10}, 8))).toBe(2);
  });

  test('a forecast from days ago keeps its weekdays', () => {
    const usage = using({a: [10, 10, 10, 10, 10, 50, 0]}, 8);
    expect(daysLeft(30, usage, on(4))).toBe(1);
    expect(daysLeft(30, usage, on(25))).toBe(1);
  });
});

test('shortages are the negative, the low and the nearly gone, soonest first', () => {
  const usage = using({'three days': 100, 'two days': 100, 'nine days': 100});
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
    coverOf(usage, [], MONDAY),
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
  test('without delivery days covers a week and the minimum, in whole packs at the last price', () => {
    const milk = {balance: 7000, minLevel: 6000, packs: [CASE], avgCost: 1};
    const line = lineFor(milk, 3000, {last: {unitCost: 0.119, pack: CASE}});
    expect(line).toMatchObject({pack: CASE, qty: 24000, daysLeft: 2});
    expect(estimateOf([line])).toBe(2856);
  });

  const WEEK = [10, 20, 30, 40, 50, 60, 70];
  test.each([
    ['every day: Tuesday', DAILY, 20],
    ['Monday and Thursday: Thursday to Sunday', [1, 4], 220],
    ['Monday: next week', [1], 280],
  ])(
    'lasts until the delivery after it, from one who comes %s',
    (_, days, qty) => {
      expect(lineFor({}, WEEK, {days}).qty).toBe(qty);
    },
  );

  test('counts what will be left when it arrives', () => {
    expect(lineFor({balance: 100}, WEEK, {days: [1, 4]}).qty).toBe(180);
  });

  test('stays within the shelf life, whatever the minimum', () => {
    const fresh = {minLevel: 500, shelfLifeDays: 2};
    expect(lineFor(fresh, WEEK, {days: [4]}).qty).toBe(90);
    const trays = {...fresh, packs: [{name: 'tray', qty: 40}]};
    expect(lineFor(trays, WEEK, {days: [4]}).qty).toBe(80);
  });

  test('does not count on stock that will be past its life', () => {
    const croissants = {balance: 300, shelfLifeDays: 1};
    expect(lineFor(croissants, WEEK, {days: DAILY}).qty).toBe(20);
  });

  test('leaves out what lasts, what is archived and what the shop makes', () => {
    expect(lineFor({balance: 900, minLevel: 100}, 100)).toBeUndefined();
    expect(lineFor({archived: true}, 100)).toBeUndefined();
    expect(lineFor({batchRecipe: {qty: 1, lines: []}}, 100)).toBeUndefined();
  });

  test('leaves out what is ordered, even if the owner chose less', () => {
    expect(lineFor({}, 100, {orders: [ordered(1, 5)]})).toBeUndefined();
    expect(lineFor({}, 100, {orders: [ordered(-1, 5)]})).toBeUndefined();
  });

  test('counts an order that is due today as stock', () => {
    const due = {days: DAILY, orders: [ordered(0, 130)]};
    expect(lineFor({}, 100, due).qty).toBe(70);
  });

  test('takes a negative balance for an empty shelf', () => {
    const short = {balance: -50000, packs: [CASE]};
    expect(lineFor({...short, minLevel: 12000}).qty).toBe(12000);
    expect(lineFor(short).qty).toBe(12000);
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
    ['litres for a lot', {minLevel: 1500}, {}, {name: 'L', qty: 1000}],
    ['the unit for a little', {}, {qty: 160}, {name: 'ml', qty: 1}],
    ['pieces', {unit: 'pcs'}, {}, {name: 'pcs', qty: 1}],
  ])('orders in %s', (_, fields, last, pack) => {
    expect(lineFor({minLevel: 50, ...fields}, 0, {last}).pack).toEqual(pack);
  });

  test('orders in gallons in a US shop', () => {
    expect(lineFor({minLevel: 7000}, 0, {system: 'us'})).toMatchObject({
      pack: {name: 'gal'},
      qty: 7570.824,
    });
  });

  test('groups by supplier in any letter case, the most urgent first', () => {
    const left = {new: 5, beans: 3, milk: 4, cream: 1};
    const orders = suggest({
      items: Object.entries(left).map(([id, balance]) => item(id, {balance})),
      usage: using({new: 1, beans: 1, milk: 1, cream: 1}),
      lastPurchases: [
        bought('beans', {supplier: 'Roaster'}),
        bought('milk'),
        bought('cream', {supplier: 'DAIRY'}),
      ],
    });
    expect(
      orders.map(({supplier, lines}) => [supplier, lines.map(l => l.item.id)]),
    ).toEqual([
      ['Dairy', ['cream', 'milk']],
      ['Roaster', ['beans']],
      ['', ['new']],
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
          const tomorrow = Math.max(0, has - use) + toMilli(line?.qty ?? 0);
          const spare = tomorrow - 7 * use - min;
          expect(spare).toBeGreaterThanOrEqual(0);
          if (line) expect(spare).toBeLessThan(size);
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});

test('until the owner gives delivery days, they follow recent deliveries', () => {
  const from = (supplier, dates) => dates.map(date => ({supplier, date}));
  const known = knownSuppliers(
    [{name: 'Dairy', deliveryDays: [2]}],
    [
      ...from('Bakery', eachDay({from: on(-7), to: on(-2)})),
      ...from('dairy', [0, -7].map(on)),
      ...from('Roaster', [-4, -11, -12, -40].map(on)),
      ...from('Wholesale', [on(-1)]),
    ],
    [],
    MONDAY,
  );
  expect(known.map(one => [one.name, one.deliveryDays])).toEqual([
    ['Bakery', [1, 2, 3, 4, 5, 6]],
    ['Dairy', [2]],
    ['Roaster', [4]],
    ['Wholesale', []],
  ]);
});
