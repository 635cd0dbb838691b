import {expect, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {serveForTests} from '../serve';
import {importFile, stockOf} from './files';

const server = serveForTests();
const TODAY = {from: '2026-07-15', to: '2026-07-15'};
const LIST =
  'Item,Unit,Stock,Cost\nMilk,L,36,1.20\nBeans,1 kg bag,0,28\nCups,pcs,,';

async function imported() {
  const shop = await server.addShop();
  const {importId} = await importFile(shop, LIST);
  const {items} = await shop.call('listStockItems');
  return {
    shop,
    importId,
    milk: items.find(item => item.name === 'Milk'),
    undo: (query = {}) =>
      shop.attempt('undoStockImport', {params: {id: importId}, query}),
  };
}

test('an undone import leaves the books as they were, and can be made again', async () => {
  const shop = await server.addShop();
  const sugar = await shop.addItem({name: 'Sugar', unit: 'g'});
  await shop.deliver([{itemId: sugar.id, qty: 1000, total: 150}]);
  const books = async () => [
    await stockOf(shop),
    await shop.call('listMovements'),
    await shop.call('getStockReport', {query: TODAY}),
    await shop.call('listStockImports'),
  ];
  const before = await books();
  const {importId} = await importFile(shop, `${LIST}\nSugar,kg,9,1`);
  expect((await shop.call('listStockImports')).items).toMatchObject([
    {id: importId, itemCount: 3},
  ]);
  const undo = () => shop.call('undoStockImport', {params: {id: importId}});
  expect(await undo()).toEqual({removed: 3, kept: 0});
  expect(await books()).toEqual(before);

  expect((await importFile(shop, LIST)).created).toBe(3);
  expect(await undo()).toEqual({removed: 3, kept: 0});
  expect(await stockOf(shop)).toHaveLength(4);
});

const uses = ({id}) => [{itemId: id, qtyPerPortion: 200}];

test.each([
  [
    'has been edited',
    (shop, {id}) =>
      shop.call('updateStockItem', {
        params: {id},
        body: {version: 1, minLevel: 5},
      }),
  ],
  [
    'has had a sale, a delivery or another movement',
    (shop, {id}) =>
      shop.create('createMovement', {itemId: id, qty: -1, reason: 'spilled'}),
  ],
  [
    'has had a sale, a delivery or another movement',
    (shop, {id}) =>
      shop.deliver([{itemId: id, qty: 1000, total: 120}], {date: '2026-07-01'}),
  ],
  [
    'has had its opening stock changed',
    (shop, {id}) =>
      shop.call('correctOpening', {params: {id}, body: {version: 1, qty: 0}}),
  ],
  [
    'has been counted',
    (shop, {id}) => shop.count([{itemId: id, counted: 36_000}]),
  ],
  [
    'is in the count under way',
    (shop, {id}) =>
      shop.create('startCount', {lines: [{itemId: id, counted: 1}]}),
  ],
  [
    'is used by a recipe or an option',
    (shop, milk) => shop.addProduct({recipe: uses(milk)}),
  ],
  [
    'is used by a recipe or an option',
    async (shop, milk) =>
      shop.create('createOption', {
        group: 'Extras',
        name: 'Foam',
        price: 0,
        productIds: [(await shop.addProduct()).id],
        add: uses(milk),
      }),
  ],
])('an item that %s is named, and can be kept (%#)', async (use, touch) => {
  const {shop, milk, undo} = await imported();
  await touch(shop, milk);
  expect(await undo()).toMatchObject({
    status: 409,
    body: {message: `“Milk” ${use}.`, current: {unusedCount: 2}},
  });
  expect(await stockOf(shop)).toHaveLength(3);
  expect((await undo({keepUsed: true})).body).toEqual({removed: 2, kept: 1});
  expect(await stockOf(shop)).toMatchObject([{name: 'Milk'}]);
});

test('what was taken back, or passed the items by, is no obstacle', async () => {
  const {shop, milk, undo} = await imported();
  const sugar = await shop.addItem({name: 'Sugar', unit: 'g'});
  const count = await shop.count([{itemId: sugar.id, counted: 5}]);
  const delivery = await shop.deliver([{itemId: milk.id, qty: 7, total: 9}]);
  const latte = await shop.addProduct({recipe: uses(milk)});
  const query = {version: 1};
  await shop.call('deleteDelivery', {params: {id: delivery.id}, query});
  await shop.call('deleteProduct', {params: {id: latte.id}, query});

  expect((await undo()).body).toEqual({removed: 3, kept: 0});
  await shop.sell(latte, 1);
  expect(await shop.call('getCount', {params: {id: count.id}})).toMatchObject({
    itemCount: 1,
    lines: [{itemId: sugar.id}],
  });
  expect((await shop.call('listMovements')).items).toMatchObject([
    {itemId: sugar.id},
  ]);
  expect((await shop.call('getDashboard')).orderCount).toBe(1);
});

test('the books of all these shops verify', async () => {
  expect((await verifyBooks(server.services.database)).problems).toEqual([]);
});

test('another owner cannot undo it', async () => {
  const {shop, importId} = await imported();
  const stranger = await server.addShop();
  for (const shopId of [shop.id, stranger.id]) {
    const params = {shopId, id: importId};
    expect((await stranger.attempt('undoStockImport', {params})).status).toBe(
      404,
    );
  }
  expect(await stockOf(shop)).toHaveLength(3);
});
