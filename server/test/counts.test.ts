import {randomUUID} from 'node:crypto';
import {HOUR, MINUTE} from '@coffee/domain';
import {expect, test} from 'vitest';
import {serveForTests} from './serve';
import {stockedShop} from './stockedShop';

const server = serveForTests();

async function counting(balance) {
  const s = await stockedShop(server);
  await s.receive(balance, 2, {date: '2026-07-01'});
  let draft = await s.create('startCount', {});
  const params = {id: draft.id};
  const lines = (counted, countedAt?) => [
    {itemId: s.itemId, counted, countedAt},
  ];
  return {
    ...s,
    params,
    lines,
    type: async (...line) =>
      (draft = await s.call('updateCount', {
        params,
        body: {version: draft.version, lines: lines(...line)},
      })),
    finish: (last?) =>
      s.call('finishCount', {
        params,
        body: {version: draft.version, lines: last},
      }),
    read: () => s.call('getCount', {params}),
    adjustments: async () =>
      (await s.movements())
        .filter(m => m.kind === 'inventory_adjust')
        .map(m => m.qty),
  };
}

test('a short count writes its difference', async () => {
  const s = await counting(10000);
  expect((await s.type(9500)).lines).toMatchObject([
    {expected: 10000, difference: -500, value: -1000},
  ]);
  expect(await s.finish()).toMatchObject({
    status: 'completed',
    variance: -1000,
  });
  expect([(await s.held()).balance, await s.adjustments()]).toEqual([
    9500,
    [-500],
  ]);
});

test('start at 10, sell 1, count 9: no adjustment', async () => {
  const s = await counting(10);
  await s.use(1);
  await s.type(9);
  await s.finish();
  expect([(await s.held()).balance, await s.adjustments()]).toEqual([9, []]);
});

test.each([0, MINUTE])(
  'count 100 of 100, sell 100 after %i ms, finish: 0',
  async wait => {
    const s = await counting(100);
    await s.type(100);
    server.clock.advance(wait);
    await s.use(100);
    expect((await s.read()).lines[0]).toMatchObject({
      expected: 100,
      difference: 0,
    });
    await s.finish(s.lines(100));
    expect((await s.held()).balance).toBe(0);
  },
);

test('zero is a count, and an uncounted item stays as it was', async () => {
  const s = await counting(5);
  const sugar = await s.addItem({name: 'Sugar'});
  await s.deliver([{itemId: sugar.id, qty: 7, total: 7}]);
  expect(await s.finish(s.lines(0))).toMatchObject({
    countedCount: 1,
    itemCount: 2,
    lines: [{counted: 0}, {counted: null, expected: 7}],
  });
  expect([(await s.held()).balance, (await s.item(sugar)).balance]).toEqual([
    0, 7,
  ]);
});

test("Friday's delivery, entered after Sunday's count, explains its surplus", async () => {
  server.clock.set('2026-07-12T18:00:00Z');
  const s = await counting(2000);
  await s.finish(s.lines(14000));
  server.clock.set('2026-07-13T09:00:00Z');
  expect((await s.call('getRecentCounts')).lines).toMatchObject([
    {difference: 12000},
  ]);
  const delivery = await s.receive(12000, 2, {date: '2026-07-10'});
  expect(delivery.correctedCounts).toMatchObject([
    {countId: s.params.id, itemId: s.itemId},
  ]);
  expect(await s.read()).toMatchObject({
    variance: 0,
    corrected: true,
    lines: [{expected: 14000}],
  });
  expect([(await s.held()).balance, await s.expenses('2026-07-10')]).toEqual([
    14000, 24000,
  ]);

  await s.call('deleteDelivery', {
    params: {id: delivery.id},
    query: {version: 1},
  });
  expect([(await s.held()).balance, await s.adjustments()]).toEqual([
    14000,
    [12000],
  ]);
});

test.each(['waste first', 'count first'])(
  'offline waste at 09:00 and a count at 10:00, %s',
  async order => {
    const s = await counting(2000);
    const steps = [
      () => s.move(-500, 'spilled', {at: '2026-07-15T09:00:00+02:00'}),
      () => s.finish(s.lines(1500, '2026-07-15T10:00:00+02:00')),
    ];
    for (const step of order === 'waste first' ? steps : steps.reverse())
      await step();
    expect([(await s.held()).balance, (await s.read()).variance]).toEqual([
      1500, 0,
    ]);
  },
);

test.each([
  [600, 0],
  [1000, 800],
])(
  'a 400 sale from before a count of %i arrives after it',
  async (counted, variance) => {
    const s = await counting(1000);
    await s.finish(s.lines(counted));
    server.clock.advance(HOUR);
    await s.use(400, '2026-07-15T09:45:00Z');
    expect([(await s.held()).balance, (await s.read()).variance]).toEqual([
      counted,
      variance,
    ]);
    expect((await s.report()).countVariance).toBe(variance);
  },
);

test('a shop has one draft, which can be discarded; a finished count is fixed', async () => {
  const s = await counting(10);
  await s.type(3);
  const second = await s.attempt('startCount', {body: {id: randomUUID()}});
  expect(second.body).toMatchObject({
    code: 'draft_exists',
    current: {id: s.params.id},
  });
  expect(
    (await s.attempt('discardCount', {params: s.params, query: {version: 1}}))
      .body.code,
  ).toBe('version_conflict');
  await s.call('discardCount', {params: s.params, query: {version: 2}});
  expect((await s.held()).balance).toBe(10);
  const {id, version} = await s.count(s.lines(8));
  expect(
    (await s.attempt('finishCount', {params: {id}, body: {version}})).body.code,
  ).toBe('count_finished');
  expect(
    (await s.call('listCounts', {query: {lines: false}})).items,
  ).toMatchObject([{variance: -4, lines: []}]);
});
