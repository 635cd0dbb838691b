import {MINUTE} from '@coffee/domain';
import {DAY, delivery, engineForTests} from '../support/engine';

const world = engineForTests();

test('batches and waste made offline show what the server then books', async () => {
  const {phone, shop, milk, server} = world;
  await phone.load('getStockReport', DAY);
  await phone.load('listBatches');
  phone.goOffline();
  const save = (...edit) => {
    server.clock.advance(MINUTE);
    return phone.save(...edit);
  };
  const lines = [{itemId: milk.id, qty: 333}];
  await save('createDelivery', delivery(milk, 12000, 1428));
  const {id: itemId} = await save('createStockItem', {
    name: 'Shake',
    unit: 'ml',
    batchRecipe: {qty: 700, lines},
  });
  await save('createBatch', {itemId, qty: 650, lines});
  await save('createBatch', {itemId, qty: 9, lines});
  await save('undoBatch', {}, (await phone.show('listBatches')).items[0]);
  await save('createWaste', {
    reason: 'unsold',
    lines: [{itemId, qty: 75}, ...lines],
  });
  await save('createWaste', {reason: 'spilled', lines});

  const {balance, avgCost, value} = phone.item({id: itemId});
  const report = await phone.show('getStockReport', DAY);
  expect({balance, value}).toEqual({balance: 575, value: 35});
  expect(report.waste).toEqual([
    {reason: 'unsold', value: 44},
    {reason: 'spilled', value: 40},
  ]);
  await phone.sync();
  expect(await shop.item({id: itemId})).toMatchObject({
    balance,
    avgCost,
    value,
  });
  expect(await shop.call('getStockReport', {query: DAY})).toEqual(report);
  expect((await shop.call('listBatches')).items).toMatchObject([
    {qty: 650, value: 39.627},
  ]);
});
