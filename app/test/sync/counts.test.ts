import {HOUR, MINUTE} from '@coffee/domain';
import {delivery, engineForTests} from '../support/engine';

const world = engineForTests();

const draftOn = async device =>
  (await device.show('listCounts', {status: 'draft'})).items[0];
const type = async (device, item, counted) =>
  device.save(
    'updateCount',
    {lines: [{itemId: item.id, counted}]},
    await draftOn(device),
  );
const countedOnServer = async () =>
  Object.fromEntries(
    (
      await world.shop.call('listCounts', {query: {status: 'draft'}})
    ).items[0].lines.map(line => [line.itemId, line.counted]),
  );

async function twoPhones({started = true} = {}) {
  const {phone, shop, addDevice} = world;
  const beans = await shop.addItem({name: 'Beans', unit: 'g'});
  const cups = await shop.addItem({name: 'Cups', unit: 'pcs'});
  if (started) await shop.create('startCount', {});
  const other = await addDevice(shop);
  for (const device of [phone, other]) {
    await device.load('listStockItems');
    await device.load('listCounts', {status: 'draft'});
  }
  phone.goOffline();
  return {...world, other, beans, cups};
}

test('waste at 09:00 and a count at 10:00, synced at 11:00 from a phone with a wrong clock, leave the balance as counted', async () => {
  const {shop, milk, server, addDevice} = world;
  await shop.deliver([{itemId: milk.id, qty: 5000, total: 500}]);
  const phone = await addDevice(shop, {
    deviceTime: () => server.clock.now() - 7 * HOUR,
  });
  const latte = await shop.addProduct({
    recipe: [{itemId: milk.id, qtyPerPortion: 200}],
  });
  await phone.load('listCounts', {status: 'draft'});
  phone.goOffline();
  await phone.restart();
  server.clock.advance(HOUR);
  await phone.save('createMovement', {
    itemId: milk.id,
    qty: -500,
    reason: 'spilled',
  });
  server.clock.advance(HOUR);
  await phone.save('startCount', {});
  await type(phone, milk, 4400);
  expect((await draftOn(phone)).lines).toMatchObject([
    {expected: 4500, difference: -100},
  ]);
  await phone.save('finishCount', {}, await draftOn(phone));
  expect(phone.item(milk).balance).toBe(4400);
  server.clock.advance(30 * MINUTE);
  await shop.sell(latte);
  server.clock.advance(30 * MINUTE);
  await phone.sync();
  expect(await shop.item(milk)).toMatchObject({
    balance: 4200,
    lastCountedAt: '2026-07-15T12:00:00.001Z',
  });
});

test('a waiting delivery dated before the last count leaves the balance as counted', async () => {
  const {phone, shop, milk} = world;
  const {id} = await shop.count([{itemId: milk.id, counted: 14_000}]);
  await phone.load('listStockItems');
  await phone.load('getCount', {id});
  phone.goOffline();
  await phone.save(
    'createDelivery',
    delivery(milk, 12_000, 1428, {date: '2026-07-10'}),
  );
  expect(phone.item(milk).balance).toBe(14_000);
  const line = {expected: 12_000, difference: 2000};
  expect((await phone.show('getCount', {id})).lines).toMatchObject([line]);
  await phone.sync();
  expect((await shop.item(milk)).balance).toBe(14_000);
  expect((await phone.load('getCount', {id})).lines).toMatchObject([line]);
});

test('many saves of a draft become one edit', async () => {
  const {phone, milk, beans, cups} = await twoPhones();
  for (const counted of [1, 12, 120]) {
    for (const item of [milk, beans]) await type(phone, item, counted);
  }
  await type(phone, beans, null);
  expect(phone.waiting).toHaveLength(1);
  await phone.sync();
  expect(await countedOnServer()).toEqual({
    [milk.id]: 120,
    [beans.id]: null,
    [cups.id]: null,
  });
});

test('two phones that count different items are merged without a question', async () => {
  const {phone, other, shop, milk, beans} = await twoPhones();
  await type(phone, milk, 900);
  await phone.save('finishCount', {}, await draftOn(phone));
  await type(other, beans, 250);
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect((await shop.item(milk)).balance).toBe(900);
  expect((await shop.item(beans)).balance).toBe(250);
});

test.each([
  ['keepMine', 900],
  ['keepTheirs', 950],
])(
  'an item counted on both is asked about; %s loses no other line',
  async (choice, counted) => {
    const {phone, other, milk, beans, cups} = await twoPhones();
    await type(phone, milk, 900);
    await type(phone, cups, 40);
    await type(other, milk, 950);
    await type(other, beans, 250);
    await phone.sync();
    expect(phone.waiting[0].problem.code).toBe('version_conflict');
    await phone.workspace.resolve[choice](phone.waiting[0].key);
    await phone.sync();
    expect(await countedOnServer()).toEqual({
      [milk.id]: counted,
      [beans.id]: 250,
      [cups.id]: 40,
    });
  },
);

test('counts typed into a second draft can join the one that another phone started', async () => {
  const {phone, other, milk, beans, cups} = await twoPhones({started: false});
  await phone.save('startCount', {});
  await type(phone, milk, 900);
  await other.save('startCount', {lines: [{itemId: beans.id, counted: 250}]});
  await phone.sync();
  expect(phone.waiting[0].problem.code).toBe('draft_exists');
  await phone.workspace.resolve.moveCounts(phone.waiting[0].key);
  await phone.sync();
  expect(await countedOnServer()).toEqual({
    [milk.id]: 900,
    [beans.id]: 250,
    [cups.id]: null,
  });
});

test.each(['finishCount', 'discardCount'])(
  'counts typed after another phone’s %s are kept, online too, and can start a new count',
  async route => {
    const {phone, other, milk} = await twoPhones();
    await other.save(route, {}, await draftOn(other));
    await phone.sync();
    await type(phone, milk, 900);
    expect(phone.waiting).toHaveLength(1);
    await phone.workspace.resolve.moveCounts(phone.waiting[0].key);
    await phone.sync();
    expect((await countedOnServer())[milk.id]).toBe(900);
  },
);

test('discarding a draft asks first where another phone has counted since', async () => {
  const {phone, other, beans} = await twoPhones();
  await phone.save('discardCount', {}, await draftOn(phone));
  await type(other, beans, 250);
  await phone.sync();
  expect(phone.waiting[0].problem.code).toBe('version_conflict');
});
