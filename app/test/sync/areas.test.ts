import {MINUTE} from '@coffee/domain';
import {engineForTests} from '../support/engine';

const world = engineForTests();

const draftOn = async device =>
  (await device.show('listCounts', {status: 'draft'})).items[0];

/** 30 L of milk in two areas, a count under way, and two phones, of which the first is offline. */
async function twoPhones() {
  const {phone, shop, milk, server, addDevice} = world;
  await shop.deliver([{itemId: milk.id, qty: 30_000, total: 3000}]);
  const addArea = (name, serving) =>
    shop.create('createStorageArea', {name, serving, itemIds: [milk.id]});
  const [fridge, store] = [
    await addArea('Fridge', true),
    await addArea('Storeroom', false),
  ];
  await shop.create('startCount', {});
  const other = await addDevice(shop);
  for (const device of [phone, other]) {
    await device.load('listStockItems');
    await device.load('listStorageAreas');
    await device.load('listCounts', {status: 'draft'});
  }
  phone.goOffline();
  async function type(device, area, counted) {
    server.clock.advance(MINUTE);
    const lines = [{itemId: milk.id, areaId: area.id, counted}];
    await device.save('updateCount', {lines}, await draftOn(device));
    server.clock.advance(MINUTE);
  }
  const finish = async () =>
    phone.save('finishCount', {}, await draftOn(phone));
  return {...world, other, fridge, store, type, finish};
}

test('two phones that count one item in different areas are summed without a question', async () => {
  const {phone, other, shop, milk, fridge, store, type, finish} =
    await twoPhones();
  await type(phone, fridge, 9000);
  await shop.sell(
    await shop.addProduct({recipe: [{itemId: milk.id, qtyPerPortion: 2000}]}),
  );
  await type(other, store, 20_000);
  await finish();
  expect(phone.item(milk).balance).toBe(30_000);
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect((await shop.item(milk)).balance).toBe(27_000);
});

test.each([
  ['keepMine', 29_000],
  ['keepTheirs', 28_000],
])(
  'an area counted on both is asked about; %s keeps the other area',
  async (choice, counted) => {
    const {phone, other, fridge, store, type} = await twoPhones();
    await type(phone, fridge, 9000);
    await type(phone, store, 20_000);
    await type(other, fridge, 8000);
    await phone.sync();
    expect(phone.waiting[0].problem.code).toBe('version_conflict');
    await phone.workspace.resolve[choice](phone.waiting[0].key);
    await phone.sync();
    await other.load('listCounts', {status: 'draft'});
    expect((await draftOn(other)).lines).toMatchObject([{counted}]);
  },
);

test('offline, waste between two areas’ counts gives the balance that the server will', async () => {
  const {phone, shop, milk, fridge, store, type, finish} = await twoPhones();
  await type(phone, fridge, 9000);
  await phone.save('createMovement', {
    itemId: milk.id,
    qty: -2000,
    reason: 'spilled',
  });
  await type(phone, store, 20_000);
  expect((await draftOn(phone)).lines).toMatchObject([
    {counted: 29_000, difference: -1000},
  ]);
  await finish();
  expect(phone.item(milk).balance).toBe(27_000);
  await phone.sync();
  expect((await shop.item(milk)).balance).toBe(27_000);
});

test('an area added offline holds back a sum that was complete', async () => {
  const {phone, shop, milk, fridge, store, type, finish} = await twoPhones();
  await type(phone, fridge, 9000);
  await type(phone, store, 10_000);
  await phone.save('createStorageArea', {
    name: 'Cellar',
    serving: false,
    itemIds: [milk.id],
  });
  await finish();
  expect(phone.item(milk).balance).toBe(30_000);
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect((await shop.item(milk)).balance).toBe(30_000);
});
