import {HOUR} from '@coffee/domain';
import {waitFor} from '@testing-library/react-native';
import {FAULTS} from '../support/device';
import {
  amountsOn,
  DAY,
  delivery,
  engineForTests,
  expense,
} from '../support/engine';

const world = engineForTests();

test.each(['replyLost', 'badGateway'])(
  'an expense that is committed and then meets %s is booked and shown once',
  async fault => {
    const {phone, shop} = world;
    phone.failOnce(FAULTS[fault]);
    await phone.save('createExpense', expense(1250));
    expect(phone.waiting).toHaveLength(1);
    expect((await phone.load('getFinanceReport', DAY)).expenses).toBe(1250);
    await phone.restart();
    expect((await phone.show('getFinanceReport', DAY)).expenses).toBe(1250);
    await phone.sync();
    expect(phone.waiting).toEqual([]);
    expect(await amountsOn(shop)).toEqual([1250]);
  },
);

test('an edit sent while a read is on its way is not counted twice', async () => {
  const {phone} = world;
  phone.failOnce(
    async send => {
      phone.failOnce(FAULTS.replyLost);
      await phone.save('createExpense', expense(1250));
      return send();
    },
    () => true,
  );
  expect((await phone.load('getFinanceReport', DAY)).expenses).toBe(1250);
});

test('a read cached before an edit was sent still shows it afterwards', async () => {
  const {phone} = world;
  await phone.load('getFinanceReport', DAY);
  await phone.save('createExpense', expense(1250));
  await phone.restart();
  expect((await phone.show('getFinanceReport', DAY)).net).toBe(-1250);
  expect((await phone.load('getFinanceReport', DAY)).net).toBe(-1250);
});

test('a refused edit waits with its data and holds back only what depends on it', async () => {
  const {phone, shop, milk, server} = world;
  const old = await shop.deliver([{itemId: milk.id, qty: 1000, total: 0}]);
  await phone.load('getFinanceReport', DAY);
  phone.goOffline();
  await phone.save('createExpense', expense(500));
  await phone.save('updateDelivery', {otherCharges: 900}, old);
  await phone.save('updateDelivery', {supplier: 'Farm'}, old);
  await phone.save('createExpense', expense(700));
  server.clock.advance(25 * HOUR);
  await phone.sync();
  expect(await amountsOn(shop)).toEqual([500, 700]);
  expect((await phone.show('getFinanceReport', DAY)).expenses).toBe(1200);
  expect(phone.waiting.map(edit => edit.problem?.code)).toEqual([
    'edit_window_closed',
    undefined,
  ]);
  expect(phone.waiting[0].args.otherCharges).toBe(900);
});

test('an item created, delivered and renamed twice offline meets no conflict', async () => {
  const {phone, shop} = world;
  phone.goOffline();
  const oat = await phone.save('createStockItem', {name: 'Oat', unit: 'ml'});
  await phone.save('createDelivery', delivery(oat, 12_000, 1428));
  await phone.save('updateStockItem', {name: 'Oat milk'}, phone.item(oat));
  await phone.save('updateStockItem', {name: 'Oat drink'}, phone.item(oat));
  const figures = {name: 'Oat drink', balance: 12_000, avgCost: 0.119};
  expect(await phone.show('getStockItem', {id: oat.id})).toMatchObject({
    ...figures,
    waiting: true,
  });
  await phone.restart();
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect(await shop.item(oat)).toMatchObject(figures);
  expect(phone.item(oat).waiting).toBeUndefined();
});

test('renaming Milk offline while 50 lattes are sold is no conflict', async () => {
  const {phone, shop, milk} = world;
  const recipe = [{itemId: milk.id, qtyPerPortion: 200}];
  const latte = await shop.addProduct({recipe});
  phone.goOffline();
  await phone.save('updateStockItem', {name: 'Whole milk'}, phone.item(milk));
  await shop.sell(latte, 50);
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect(await shop.item(milk)).toMatchObject({
    name: 'Whole milk',
    balance: -10_000,
  });
});

test('online, a refusal goes back to the form with its fields and leaves the outbox', async () => {
  const {phone} = world;
  const unknown = {id: '00000000-0000-4000-8000-000000000000'};
  await expect(
    phone.save('createDelivery', delivery(unknown, 1, 1)),
  ).rejects.toMatchObject({fields: {'lines.0.itemId': expect.any(String)}});
  expect(phone.waiting).toEqual([]);
});

test('offline, input that the server would refuse never enters the outbox', async () => {
  const {phone} = world;
  phone.goOffline();
  await expect(phone.save('createExpense', expense(-1))).rejects.toMatchObject({
    fields: {amount: 'Enter more than 0'},
  });
  expect(phone.waiting).toEqual([]);
});

describe.each(['serverError', 'timedOut', 'proxyError'])('after %s', fault => {
  test.each([1250, 1300])('Retry with %i books one expense', async amount => {
    const {phone, shop} = world;
    const save = phone.form();
    phone.failOnce(FAULTS[fault]);
    await expect(save('createExpense', expense(1250))).rejects.toThrow();
    await save('createExpense', expense(amount));
    await phone.sync();
    expect(await amountsOn(shop)).toEqual([amount]);
  });

  test('Retry of an edit with another amount shows and books only that', async () => {
    const {phone, shop} = world;
    const rent = await shop.create('createExpense', expense(1000));
    await phone.load('getFinanceReport', DAY);
    const save = phone.form();
    phone.failOnce(FAULTS[fault]);
    await expect(save('updateExpense', {amount: 2000}, rent)).rejects.toThrow();
    await save('updateExpense', {amount: 3000}, rent);
    expect((await phone.show('getFinanceReport', DAY)).expenses).toBe(3000);
    await phone.sync();
    expect(await amountsOn(shop)).toEqual([3000]);
  });

  test('Retry with another quantity wastes only that', async () => {
    const {phone, shop, milk} = world;
    const save = phone.form();
    const waste = qty => ({itemId: milk.id, qty, reason: 'spilled'});
    phone.failOnce(FAULTS[fault]);
    await expect(save('createMovement', waste(-500))).rejects.toThrow();
    await save('createMovement', waste(-50));
    expect(phone.item(milk).balance).toBe(-50);
    await phone.sync();
    expect((await shop.item(milk)).balance).toBe(-50);
  });
});

test('the sign-in page of a guest Wi-Fi is not taken for the server', async () => {
  const {phone, shop} = world;
  phone.failOnce(FAULTS.guestWiFi);
  await phone.save('createExpense', expense(1250));
  expect(phone.engine.connection.isOnline()).toBe(false);
  expect(phone.waiting).toHaveLength(1);
  await phone.sync();
  expect(await amountsOn(shop)).toEqual([1250]);
});

test('edits go by themselves, in order, once the server is back', async () => {
  const {shop, addDevice} = world;
  const phone = await addDevice(shop, {waits: {first: 5, longest: 30}});
  phone.goOffline();
  for (const amount of [3, 1, 2])
    await phone.save('createExpense', expense(amount));
  phone.failOnce(FAULTS.serverError);
  phone.online = true;
  await waitFor(() => expect(phone.waiting).toEqual([]));
  const sent = phone.traffic.filter(({config}) =>
    /transactions/.test(config.url),
  );
  expect(sent.map(({config}) => JSON.parse(config.data).amount)).toEqual([
    3, 1, 2,
  ]);
});

test('an edit that the server always fails on goes to the owner, and the rest go on', async () => {
  const {phone, shop} = world;
  phone.goOffline();
  await phone.save('createExpense', expense(666));
  await phone.save('createExpense', expense(700));
  phone.faultOf = ({data}) =>
    String(data).includes('"amount":666') ? FAULTS.serverError : undefined;
  for (let round = 0; round < 5; round++) await phone.sync();
  expect(await amountsOn(shop)).toEqual([700]);
  phone.faultOf = () => undefined;
  await phone.workspace.resolve.sendAgain(phone.waiting[0].key);
  await phone.sync();
  expect(await amountsOn(shop)).toEqual([666, 700]);
});

test('a form is told when the disk cannot take its edit, and nothing is sent', async () => {
  const {phone, shop} = world;
  jest
    .spyOn(phone.storage, 'write')
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(phone.save('createExpense', expense(1250))).rejects.toThrow(
    'Disk full',
  );
  await phone.sync();
  expect(await amountsOn(shop)).toEqual([]);
});

test('an edit that a restored server no longer has is not shown as if it had', async () => {
  const {phone} = world;
  await phone.save('createExpense', expense(1250));
  phone.failOnce(
    async send => {
      const answer = await send();
      answer.headers['x-revision'] = String(answer.headers['x-revision'] - 1);
      return {...answer, data: JSON.stringify({items: [], nextCursor: null})};
    },
    () => true,
  );
  expect((await phone.load('listTransactions')).items).toEqual([]);
});
