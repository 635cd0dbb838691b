import {randomUUID} from 'node:crypto';
import {MINUTE, toIso} from '@coffee/domain';
import {expect, test} from 'vitest';
import {serveForTests} from './serve';
import {stockedShop} from './stockedShop';

const server = serveForTests();

/** The books have 30 of milk, which is kept in a fridge and a storeroom. */
async function twoAreas({serving = true} = {}) {
  const s = await stockedShop(server);
  await s.receive(30, 2, {date: '2026-07-01'});
  const {itemId} = s;
  const area = (name, serving) =>
    s.create('createStorageArea', {name, serving, itemIds: [itemId]});
  const [fridge, store] = [
    await area('Fridge', serving),
    await area('Storeroom', false),
  ];
  let count = await s.create('startCount', {});
  const params = {id: count.id};
  const request = figures => ({
    params,
    body: {
      version: count.version,
      lines: figures.map(([where, counted, countedAt]) => ({
        itemId,
        areaId: where?.id,
        counted,
        countedAt,
      })),
    },
  });
  const send =
    route =>
    async (...figures) => {
      server.clock.advance(MINUTE);
      count = await s.call(route, request(figures));
      server.clock.advance(MINUTE);
      return count.lines[0];
    };
  return {
    ...s,
    fridge,
    store,
    type: send('updateCount'),
    finish: send('finishCount'),
    mend: send('correctCount'),
    refusal: async (route, ...figures) =>
      (await s.attempt(route, request(figures))).body,
    line: async () => (await s.call('getCount', {params})).lines[0],
    balance: async () => (await s.held()).balance,
  };
}

test('an area keeps its items in shelf order, and leaves their records alone', async () => {
  const s = await twoAreas();
  const beans = await s.addItem({name: 'Beans'});
  const params = {id: s.store.id};
  const patch = (version, itemIds) =>
    s.attempt('updateStorageArea', {params, body: {version, itemIds}});
  await patch(1, [s.itemId, beans.id]);
  expect((await patch(1, [])).body.code).toBe('version_conflict');
  expect((await patch(2, [beans.id, beans.id])).status).toBe(400);
  expect((await patch(2, [randomUUID()])).status).toBe(400);
  expect((await s.call('listStorageAreas')).items).toMatchObject([
    {name: 'Fridge', itemIds: [s.itemId]},
    {name: 'Storeroom', serving: false, itemIds: [s.itemId, beans.id]},
  ]);
  expect(await s.item(beans)).toEqual(beans);
});

test.each([
  ['the fridge first', 'fridge', 9, 'store', 20],
  ['the storeroom first', 'store', 20, 'fridge', 7],
])(
  'with 1 missing and 2 sold between the counts, %s finds just that 1',
  async (_, first, a, second, b) => {
    const s = await twoAreas();
    await s.type([s[first], a]);
    await s.use(2);
    const line = {counted: a + b, difference: -1, value: -2};
    expect(await s.type([s[second], b])).toMatchObject(line);
    await s.use(3);
    expect(await s.finish()).toMatchObject(line);
    expect(await s.balance()).toBe(24);
  },
);

test.each([
  ['fridge', 10, 'store', 20],
  ['store', 20, 'fridge', 8],
])(
  'where no area is served from, sales make no false difference either: %s first',
  async (first, a, second, b) => {
    const s = await twoAreas({serving: false});
    await s.type([s[first], a]);
    await s.use(2);
    expect(await s.finish([s[second], b])).toMatchObject({difference: 0});
    expect(await s.balance()).toBe(28);
  },
);

test('a sale between the counts that arrives after the finish explains the shortage', async () => {
  const s = await twoAreas();
  await s.type([s.store, 20]);
  const soldAt = toIso(server.clock.now());
  expect(await s.finish([s.fridge, 8])).toMatchObject({difference: -2});
  await s.use(2, soldAt);
  expect(await s.line()).toMatchObject({
    difference: 0,
    parts: [{found: {counted: 8}}, {found: {counted: 20}}],
  });
  expect(await s.balance()).toBe(28);
});

test('one area’s count alone adjusts nothing, until the other is added', async () => {
  const s = await twoAreas();
  expect(await s.finish([s.fridge, 9])).toMatchObject({
    counted: null,
    parts: [{found: {counted: 9}}, {areaId: s.store.id, found: null}],
  });
  expect(await s.held()).toMatchObject({balance: 30, lastCountedAt: null});
  await s.mend([s.fridge, null], [s.store, 20]);
  expect(await s.balance()).toBe(30);
  expect(await s.mend([s.fridge, 9])).toMatchObject({counted: 29});
  expect(await s.balance()).toBe(29);
  await s.mend([s.store, null]);
  expect(await s.balance()).toBe(30);
});

test('an area that takes the item during the count must be counted too', async () => {
  const s = await twoAreas();
  await s.type([s.fridge, 5], [s.store, 20]);
  await s.create('createStorageArea', {
    name: 'Cellar',
    serving: false,
    itemIds: [s.itemId],
  });
  expect(await s.finish()).toMatchObject({counted: null});
  expect(await s.balance()).toBe(30);
});

test('a delivery between the counts holds the sum back until the earlier area is counted again', async () => {
  const s = await twoAreas();
  await s.type([s.store, 20]);
  await s.receive(12, 2);
  expect(await s.type([s.fridge, 10])).toMatchObject({counted: null});
  expect(await s.finish([s.store, 32])).toMatchObject({
    counted: 42,
    difference: 0,
  });
});

test('a mended area keeps its time, in a draft and after the finish', async () => {
  const s = await twoAreas();
  const {countedAt} = (await s.type([s.fridge, 100])).parts[0].found;
  await s.use(2);
  await s.type([s.store, 200]);
  await s.type([s.fridge, 10, countedAt]);
  expect(await s.finish()).toMatchObject({counted: 210, countedAt});
  await s.use(3);
  expect(await s.mend([s.store, 19])).toMatchObject({
    countedAt,
    difference: -1,
  });
  expect(await s.balance()).toBe(24);
});

test('a line without an area is the whole quantity, as it always was', async () => {
  const s = await twoAreas();
  await s.type([s.fridge, 10]);
  const line = await s.finish([undefined, 29]);
  expect([line.difference, line.parts]).toEqual([-1, undefined]);
  expect(
    (await s.refusal('correctCount', [s.fridge, 10])).fields,
  ).toHaveProperty(['lines.0.areaId']);
  await s.mend([undefined, 28]);
  expect(await s.balance()).toBe(28);
});

test('a figure for a deleted area still counts, and one for an unknown area is refused', async () => {
  const s = await twoAreas();
  await s.call('deleteStorageArea', {
    params: {id: s.store.id},
    query: {version: 1},
  });
  expect(
    (await s.refusal('updateCount', [{id: randomUUID()}, 1])).fields,
  ).toEqual({
    'lines.0.areaId': 'This storage area does not exist',
  });
  expect(await s.type([s.store, 20])).toMatchObject({counted: null});
  expect(await s.finish([s.fridge, 10])).toMatchObject({counted: 30});
});
