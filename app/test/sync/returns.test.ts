import {HOUR} from '@coffee/domain';
import {FAULTS} from '../support/device';
import {delivery, engineForTests} from '../support/engine';

const world = engineForTests();
const JULY = {from: '2026-07-01', to: '2026-07-31'};

const credit = ({id, supplier}, qty, total, more = {}) => ({
  deliveryId: id,
  supplier,
  date: world.shop.today(),
  lines: [{itemId: world.milk.id, qty, total}],
  ...more,
});
const deliver = (fields = {}) =>
  world.shop.deliver([{itemId: world.milk.id, qty: 1000, total: 500}], fields);

test('offline, a delivery with tax, its returns and an undone one show what the server then books', async () => {
  const {phone, milk} = world;
  async function figures(read) {
    const {items: owed} = await read('listDeliveries', {owed: true});
    const {items: money} = await read('listTransactions', JULY);
    const [{balance, avgCost}] = (await read('listStockItems')).items;
    return {
      held: [balance, avgCost],
      owed: owed.map(one => [one.total, one.returns.map(({total}) => total)]),
      money: money
        .map(({type, amount, tax, note}) => `${type} ${amount} ${tax} ${note}`)
        .sort(),
      suppliers: await read('getDeliveriesReport', JULY),
      finance: await read('getFinanceReport', JULY),
    };
  }
  await figures(phone.load);
  phone.goOffline();
  const {id} = await phone.save(
    'createDelivery',
    delivery(milk, 1000, 500, {tax: 50, dueDate: '2026-08-31'}),
  );
  const shown = () => phone.show('getDelivery', {id});
  await phone.save('createReturn', credit(await shown(), 700, 350));
  await phone.save('createReturn', credit(await shown(), 200, 100, {tax: 10}));
  await phone.save('undoReturn', {}, (await shown()).returns[0]);
  await phone.save('createReturn', credit(await shown(), 0, 80));

  const offline = await figures(phone.show);
  expect(offline).toMatchObject({held: [800, 0.4], owed: [[550, [110, 80]]]});
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect(await figures(phone.load)).toEqual(offline);
});

test('a return whose reply was lost, retyped and saved again, is booked once', async () => {
  const {phone, shop, milk} = world;
  const goods = await deliver();
  const save = phone.form();
  phone.failOnce(FAULTS.timedOut);
  await expect(save('createReturn', credit(goods, 800, 400))).rejects.toThrow();
  await save('createReturn', credit(goods, 600, 300));
  await phone.sync();
  expect((await shop.call('listReturns')).items).toMatchObject([{total: 300}]);
  expect((await shop.item(milk)).balance).toBe(400);
});

test('marking paid offline is no conflict with a return or a payment elsewhere, and outlasts the 24 hours', async () => {
  const {phone, shop, server} = world;
  const paidDate = shop.today();
  const [first, second] = [
    await deliver({dueDate: paidDate}),
    await deliver({dueDate: paidDate}),
  ];
  await phone.load('listDeliveries', {owed: true});
  phone.goOffline();
  for (const one of [first, second])
    await phone.save('updateInvoice', {paidDate}, one);
  expect((await phone.show('listDeliveries', {owed: true})).items).toEqual([]);

  server.clock.advance(25 * HOUR);
  await shop.create('createReturn', credit(first, 100, 50));
  await shop.call('updateInvoice', {
    params: second,
    body: {version: 1, paidDate: shop.today()},
  });
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect((await phone.load('listDeliveries', {owed: true})).items).toEqual([]);
});
