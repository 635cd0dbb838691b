import {MINUTE} from '@coffee/domain';
import {afterEach, describe, expect, test} from 'vitest';
import {verifyBooks} from '../src/verify';
import {serveForTests} from './serve';
import {stockedShop} from './stockedShop';

const server = serveForTests();
const SUMMER = {from: '2026-06-01', to: '2026-07-31'};

afterEach(async () =>
  expect((await verifyBooks(server.services.database)).problems).toEqual([]),
);

const correctOpening = async (s, body) =>
  s.call('correctOpening', {
    params: {id: s.itemId},
    body: {version: (await s.held()).version, ...body},
  });
const mend = (s, {id, version}, counted, itemId = s.itemId) =>
  s.call('correctCount', {
    params: {id},
    body: {version, lines: [{itemId, counted}]},
  });

// With the clock standing still, only the order of entry says what came first.
describe.each([0, MINUTE])('with %d ms between steps', step => {
  const later = () => server.clock.advance(step);

  test('opening stock of 10 kg for 1 is corrected, and the sale since stays', async () => {
    const s = await stockedShop(server, {unit: 'g'});
    await s.move(10_000, 'opening', {unitCost: 2});
    later();
    await s.use(200);
    later();
    expect(await correctOpening(s, {qty: 1000})).toMatchObject({
      balance: 800,
      avgCost: 2,
      opening: {qty: 1000, undone: false},
    });
    expect(await correctOpening(s, {qty: 1000, unitCost: 3})).toMatchObject({
      balance: 800,
      value: 2400,
    });
    expect(await s.report()).toMatchObject({used: 600, other: 3000, wasted: 0});
  });

  test('opening stock that is undone and entered again is a correction too', async () => {
    const s = await stockedShop(server, {unit: 'g'});
    const {id} = await s.move(10_000, 'opening', {unitCost: 2});
    later();
    await s.use(200);
    await s.call('undoMovement', {params: {id}});
    expect(await s.held()).toMatchObject({
      balance: -200,
      canOpen: true,
      opening: {undone: true},
    });
    later();
    await s.move(1000, 'opening', {unitCost: 2});
    expect((await s.held()).balance).toBe(800);
  });

  test('95,000 counted for 9,500 is mended after 500 are sold', async () => {
    const s = await stockedShop(server);
    await s.receive(10_000, 2);
    later();
    const count = await s.count([{itemId: s.itemId, counted: 95_000}]);
    later();
    await s.use(500);
    later();
    expect(await mend(s, count, 9500)).toMatchObject({
      variance: -1000,
      lines: [
        {
          expected: 10_000,
          counted: 9500,
          difference: -500,
          countedAt: count.lines[0].countedAt,
        },
      ],
    });
    expect((await s.held()).balance).toBe(9000);
    expect(await s.report()).toMatchObject({countVariance: -1000, other: 0});
    await expect(mend(s, count, 1)).rejects.toThrow(/version_conflict/);
  });

  test('73 L typed for 82 is mended in the draft after 2 L are sold', async () => {
    const s = await stockedShop(server);
    await s.receive(84_000, 1);
    const {id, version, lines} = await s.create('startCount', {
      lines: [{itemId: s.itemId, counted: 73_000}],
    });
    later();
    await s.use(2000);
    later();
    const {itemId, countedAt} = lines[0];
    const count = await s.call('finishCount', {
      params: {id},
      body: {version, lines: [{itemId, countedAt, counted: 82_000}]},
    });
    expect(count.lines[0].difference).toBe(-2000);
    expect((await s.held()).balance).toBe(80_000);
  });

  test('an edited delivery keeps its place before a sale', async () => {
    const s = await stockedShop(server);
    const {id} = await s.receive(100, 60);
    later();
    await s.use(10);
    await s.call('updateDelivery', {
      params: {id},
      body: {version: 1, lines: [{itemId: s.itemId, qty: 100, unitCost: 6}]},
    });
    expect(await s.report()).toMatchObject({used: 60, other: 0});
  });
});

test("opening stock settles last month's invoice, sales and waste, in any order", async () => {
  const steps = [
    s => s.move(3000, 'opening', {unitCost: 3}),
    s => s.receive(20_000, 2, {date: '2026-06-10'}),
    s =>
      s
        .use(8500, '2026-06-11T10:00:00Z')
        .then(() => s.use(8500, '2026-06-12T10:00:00Z')),
    s => s.move(-100, 'spilled', {at: '2026-06-13T10:00:00Z'}),
  ];
  for (const order of [steps, steps.toReversed()]) {
    const s = await stockedShop(server, {unit: 'g'});
    for (const step of order) {
      await step(s);
      if (order === steps) expect((await s.held()).balance).toBe(3000);
    }
    expect(await s.held()).toMatchObject({balance: 3000, avgCost: 3});
    expect(await s.expenses('2026-06-10')).toBe(40_000);
    expect(await s.call('getStockReport', {query: SUMMER})).toMatchObject({
      received: 40_000,
      used: 34_000,
      countVariance: 0,
      closingValue: 9000,
    });
  }
});

test('several late sales behind a count make one correction', async () => {
  const s = await stockedShop(server);
  await s.receive(1000, 2, {date: '2026-07-01'});
  await s.count([{itemId: s.itemId, counted: 900}]);
  for (const hour of ['07', '08', '09'])
    await s.use(30, `2026-07-15T${hour}:00:00Z`);
  expect(
    (await s.movements()).filter(m => m.kind === 'inventory_adjust'),
  ).toMatchObject([
    {qty: 90, reason: 'late_entry', balanceAfter: 900},
    {qty: -100},
  ]);
});

test('a figure typed in the wrong row is taken back and given to the right item', async () => {
  const s = await stockedShop(server);
  const oat = await s.addItem({name: 'Oat milk'});
  await s.receive(1000, 2);
  const count = await s.count([{itemId: s.itemId, counted: 70}]);
  server.clock.advance(MINUTE);
  const mended = await mend(s, await mend(s, count, null), 70, oat.id);
  expect(mended.lines).toMatchObject([
    {expected: 1000, counted: null},
    {difference: 70, countedAt: count.finishedAt},
  ]);
  expect(await s.held()).toMatchObject({balance: 1000, lastCountedAt: null});
  expect((await s.item(oat)).balance).toBe(70);
});

test('the unit is fixed while a movement stands or a recipe uses the item', async () => {
  const s = await stockedShop(server);
  const toGrams = id =>
    s.call('updateStockItem', {params: {id}, body: {version: 1, unit: 'g'}});
  await expect(toGrams(s.itemId)).rejects.toThrow(/a recipe or option uses/);
  const {id: itemId} = await s.addItem({name: 'Sugar'});
  const {id} = await s.create('createMovement', {
    itemId,
    qty: 5,
    reason: 'opening',
  });
  await expect(toGrams(itemId)).rejects.toThrow(/has movements/);
  await s.call('undoMovement', {params: {id}});
  expect((await toGrams(itemId)).unit).toBe('g');
  await expect(
    s.deliver([{itemId, qty: 5, total: 1, unit: 'ml'}]),
  ).rejects.toThrow(/unit_changed/);
});

test('sales keep their dates and balances across a change of time zone', async () => {
  const s = await stockedShop(server);
  await s.receive(100, 2, {date: '2026-07-01'});
  await s.use(1, '2026-07-10T01:00:00Z');
  await s.use(2, '2026-07-10T09:00:00Z');
  await s.call('updateShop', {
    body: {version: 1, timeZone: 'America/New_York'},
  });
  await s.use(4, '2026-07-10T02:00:00Z');
  expect((await s.movements()).map(m => [m.date, m.balanceAfter])).toEqual([
    ['2026-07-10', 93],
    ['2026-07-09', 95],
    ['2026-07-10', 99],
    ['2026-07-01', 100],
  ]);
});
