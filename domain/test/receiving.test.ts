import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  defaultReceivedAt,
  doubtfulCounts,
  farOffFrom,
  lastPurchaseOf,
  measureToEnter,
  notablePriceChange,
  openingsAsCounts,
  purchasingWithout,
  settledChanges,
  settleReceivedAt,
  toIso,
  totalProblem,
} from '../src';

const ZONE = 'Europe/Berlin';
const at = (day, time) => Date.parse(`2026-07-${day}T${time}:00+02:00`);
/** Monday 13 July, at noon. */
const NOW = at('13', '12:00');
const MILK = [{itemId: 'milk', qty: 12000}];

const counted = (day, time, difference, fields = {}) => ({
  itemId: 'milk',
  countId: `${day} ${time}`,
  countedAt: toIso(at(day, time)),
  difference,
  ...fields,
});

/** Registers a delivery dated `day`, giving the answers in turn. */
async function receive(day, counts, answers = [], lines = MILK) {
  const date = `2026-07-${day}`;
  let asked = 0;
  const receivedAt = await settleReceivedAt(
    defaultReceivedAt(date, NOW, ZONE),
    doubtfulCounts({date, lines}, counts, NOW, ZONE),
    async () => answers[asked++],
  );
  expect(asked, 'questions').toBe(answers.length);
  return receivedAt;
}

describe('were the goods already on the shelf?', () => {
  test('with no count in the way, nothing is asked', async () => {
    expect(await receive('13', [])).toBe(NOW);
    expect(await receive('10', [counted('12', '18:00', -300)])).toBe(
      at('10', '00:00'),
    );
    const other = counted('13', '09:00', 12000, {itemId: 'beans'});
    expect(await receive('13', [other])).toBe(NOW);
  });

  test('an item counted on the date, today or earlier', async () => {
    const today = [counted('13', '09:00', 0)];
    expect(await receive('13', today, [true])).toBe(at('13', '09:00') - 1);
    expect(await receive('13', today, [false])).toBe(NOW);
    const longAgo = [counted('01', '09:00', 0)];
    expect(await receive('01', longAgo, [true])).toBe(at('01', '00:00'));
    expect(await receive('01', longAgo, [false])).toBe(at('01', '09:00') + 1);
  });

  test('the date is the shop’s own', async () => {
    const afterMidnight = [counted('13', '00:30', 0)];
    await receive('13', afterMidnight, [true]);
    await receive('12', afterMidnight, []);
  });

  test('Sunday’s surplus, with the delivery dated Friday or left at today', async () => {
    const sunday = [counted('12', '18:00', 12000)];
    expect(await receive('10', sunday, [true])).toBe(at('10', '00:00'));
    expect(await receive('10', sunday, [false])).toBe(at('12', '18:00') + 1);
    expect(await receive('13', sunday, [true])).toBe(at('12', '18:00') - 1);
  });

  test.each([
    ['12', 9000, [false]],
    ['12', 15000, [false]],
    ['12', 8999, []],
    ['12', -12000, []],
    ['05', 12000, []],
  ])('a count on the %sth that was off by %d', (day, difference, answers) =>
    receive('13', [counted(day, '18:00', difference)], answers),
  );

  test('two lines of one item are one quantity', async () => {
    const half = {itemId: 'milk', qty: 6000};
    await receive('13', [counted('12', '18:00', 12000)], [true], [half, half]);
  });

  test('the answer holds for every item of that count', async () => {
    const lines = [...MILK, {itemId: 'beans', qty: 1000}];
    const counts = [
      counted('12', '18:00', 0, {itemId: 'beans', countId: 'c'}),
      counted('12', '18:20', 12000, {countId: 'c'}),
    ];
    expect(await receive('13', counts, [true], lines)).toBe(
      at('12', '18:00') - 1,
    );
    expect(await receive('12', counts, [false], lines)).toBe(
      at('12', '18:20') + 1,
    );
  });

  test('opening stock on the date is asked about, unless it was undone', async () => {
    const opened = undone =>
      openingsAsCounts([
        {id: 'milk', opening: {at: toIso(at('12', '09:00')), undone}},
      ]);
    expect(await receive('12', opened(false), [false])).toBe(
      at('12', '09:00') + 1,
    );
    await receive('13', opened(false), []);
    await receive('12', opened(true), []);
  });

  test('backing out settles nothing', async () => {
    const counts = [counted('13', '09:00', 0)];
    expect(await receive('13', counts, [undefined])).toBeNull();
  });

  test('an edit does not ask about a count made since the delivery was registered', () => {
    const counts = [counted('13', '13:00', 0)];
    expect(
      doubtfulCounts({date: '2026-07-13', lines: MILK}, counts, NOW, ZONE),
    ).toEqual([]);
  });

  test('true answers put the goods on the right side of each count of the day', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(fc.integer({min: 1, max: 719}), {minLength: 2}),
        fc.constantFrom('12', '13'),
        async (minutes, day) => {
          const [came, ...times] = minutes.map(
            minute => at(day, '00:00') + minute * 60_000,
          );
          const date = `2026-07-${day}`;
          const counts = times.map(time =>
            counted(day, '00:00', 0, {countId: time, countedAt: toIso(time)}),
          );
          const receivedAt = await settleReceivedAt(
            defaultReceivedAt(date, NOW, ZONE),
            doubtfulCounts({date, lines: MILK}, counts, NOW, ZONE),
            async count => came < count.first,
          );
          expect(times.map(time => receivedAt < time)).toEqual(
            times.map(time => came < time),
          );
        },
      ),
      {seed: 7},
    ));
});

describe('with opening stock on the 5th and a count on the 12th', () => {
  const item = {
    id: 'milk',
    opening: {at: toIso(at('05', '09:00')), undone: false},
    lastCountedAt: toIso(at('12', '18:00')),
  };
  const on = day => day && {receivedAt: at(day, '00:00'), lines: MILK};

  test.each([
    [undefined, '01', 'opening', 0],
    [undefined, '10', 'count', 0],
    ['10', undefined, 'count', 0],
    ['01', '10', 'count', 0],
    ['10', '13', 'count', 12000],
    ['13', '10', 'count', -12000],
    ['13', '01', 'opening', -12000],
  ])(
    'a delivery moved from %s to %s meets the %s, and the balance changes by %d',
    (from, to, settler, change) =>
      expect(settledChanges([item], on(from), on(to))).toEqual([
        {item, settler, change},
      ]),
  );

  test.each([
    ['10', '09'],
    [undefined, '13'],
    ['13', undefined],
  ])('a delivery moved from %s to %s needs no explaining', (from, to) =>
    expect(settledChanges([item], on(from), on(to))).toEqual([]),
  );
});

test.each([
  [350, {average: 0.35}, 'average'],
  [0.7, {last: 0.35, average: 0.7}, 'last'],
  [0.00035, {last: 0.35}, 'last'],
  [0.69, {last: 0.35}, null],
  [0.18, {average: 0.35}, null],
  [0.35, {last: 0.35, average: 0.1}, null],
  [350, {last: 350, average: 0.35}, 'average'],
  [0, {last: 0.35}, null],
  [0.35, {}, null],
])('a cost of %d beside %o is far off from: %s', (cost, usual, from) =>
  expect(farOffFrom(cost, usual)).toBe(from),
);

test.each([
  [0.1309, 0.119, null],
  [0.366666667, 0.333333333, null],
  [0.9, 1, null],
  [1.11, 1, 0.11],
  [0.5, 1, -0.5],
  [1, 0, null],
  [0, 1, null],
])('a cost of %d after %d is a notable change of %s', (cost, last, change) =>
  expect(notablePriceChange(cost, last)).toBe(change),
);

test('the last purchase is this supplier’s, in any letter case, or else anyone’s', () => {
  const line = (total, unitCost) => ({itemId: 'milk', total, unitCost});
  const purchasing = {
    lastDeliveries: [
      {
        id: 'd',
        supplier: 'Dairy',
        lines: [line(0, 0), line(1428, 0.119)],
        returns: [],
      },
    ],
    lastPurchases: [{...line(200, 0.2), supplier: 'Corner shop'}],
  };
  expect(lastPurchaseOf(purchasing, 'milk', ' DAIRY').unitCost).toBe(0.119);
  expect(lastPurchaseOf(purchasing, 'milk', 'Farm').unitCost).toBe(0.2);
  expect(lastPurchaseOf(purchasing, 'beans', 'Dairy')).toBeUndefined();
});

test('neither a free line nor the delivery being edited is the last purchase', () => {
  const [edited, free, paid] = [9, 0, 0.119].map((unitCost, id) => ({
    id,
    supplier: 'Dairy',
    lines: [{itemId: 'milk', unitCost}],
    returns: [],
  }));
  const purchasing = purchasingWithout(
    edited.id,
    {
      lastDeliveries: [edited],
      lastPurchases: [{...edited.lines[0], deliveryId: edited.id}],
    },
    [edited, free, paid],
  );
  expect(lastPurchaseOf(purchasing, 'milk', 'Dairy').unitCost).toBe(0.119);
});

test('a quantity is entered in the last measure that still fits it', () => {
  const pack = {name: 'case', qty: 12000};
  const name = (...args) =>
    measureToEnter({unit: 'ml', packs: [pack]}, 'metric', ...args).name;
  expect(name()).toBe('case');
  expect(name({name: 'L', qty: 1000})).toBe('L');
  expect(name(pack, 18000)).toBe('case');
  expect(name(pack, 10000)).toBe('L');
  expect(name({name: 'case', qty: 6000}, 6000)).toBe('L');
  expect(name(null, 250)).toBe('ml');
  expect(measureToEnter({unit: 'g', packs: []}, 'metric').name).toBe('kg');
  expect(measureToEnter({unit: 'g', packs: []}, 'us').name).toBe('lb');
  expect(measureToEnter({unit: 'pcs', packs: []}, 'us').name).toBe('pcs');
});

test('a discount may cancel the goods but not exceed them', () => {
  expect(totalProblem({lines: [{total: 500}], otherCharges: -500})).toBeNull();
  expect(totalProblem({lines: [{total: 500}], otherCharges: -501}).field).toBe(
    'otherCharges',
  );
  expect(totalProblem({lines: [{total: 1e12}], otherCharges: 1}).field).toBe(
    'lines',
  );
});
