import {FAULTS} from '../support/device';
import {amountsOn, delivery, engineForTests, expense} from '../support/engine';

const world = engineForTests();

const bodiesSent = phone =>
  phone.traffic
    .filter(({config}) => config.url.startsWith('/shops') && config.data)
    .map(({config}) => JSON.parse(config.data));

const change = (route, {id, version}, fields) =>
  world.shop.call(route, {params: {id}, body: {version, ...fields}});

function correct(phone) {
  phone.workspace.outbox.state.setState({correcting: phone.waiting[0].key});
}

describe('a patch', () => {
  test('carries only what the owner changed, so keeping mine undoes nothing else', async () => {
    const {phone, shop} = world;
    const latte = await shop.addProduct();
    await change('updateProduct', latte, {price: 400, available: false});
    const {name, price, available, sizes} = latte;
    const form = {name, price, available, sizes, description: 'Silky'};
    await phone.save('updateProduct', form, latte);
    expect(bodiesSent(phone)).toEqual([{description: 'Silky', version: 1}]);
    await phone.workspace.resolve.keepMine(phone.waiting[0].key);
    await phone.sync();
    expect((await shop.call('listProducts')).items).toMatchObject([
      {description: 'Silky', price: 400, available: false},
    ]);
  });

  test('that changes nothing is not saved, unless it replaces a delivery’s expense', async () => {
    const {phone, shop, milk} = world;
    const fresh = await shop.deliver([{itemId: milk.id, qty: 1, total: 150}]);
    const form = {supplier: fresh.supplier, lines: fresh.lines};
    await phone.save('updateDelivery', form, fresh);
    expect(bodiesSent(phone)).toEqual([]);
    await change('updateExpense', fresh, {amount: 999});
    const opened = await phone.load('getDelivery', {id: fresh.id});
    await phone.save('updateDelivery', form, opened);
    expect(await amountsOn(shop)).toEqual([150]);
  });

  test('after a timeout can take a field back to what it was', async () => {
    const {phone, shop} = world;
    const rent = await shop.create('createExpense', expense(1000));
    const save = phone.form();
    phone.failOnce(FAULTS.timedOut);
    await expect(save('updateExpense', expense(2000), rent)).rejects.toThrow();
    await save('updateExpense', expense(1000, {note: 'July'}), rent);
    await phone.sync();
    expect((await shop.call('listTransactions')).items).toMatchObject([
      {amount: 1000, note: 'July'},
    ]);
  });
});

test('a correction is applied, though the create timed out and the first correction failed', async () => {
  const {phone, shop} = world;
  const save = phone.form();
  phone.failOnce(FAULTS.timedOut);
  const first = expense(1250, {note: 'Ice'});
  await expect(save('createExpense', first)).rejects.toThrow('is kept');
  await phone.sync();
  phone.failOnce(FAULTS.serverError);
  await expect(save('createExpense', expense(1300))).rejects.toThrow();
  await save('createExpense', expense(1400));
  expect((await shop.call('listTransactions')).items).toMatchObject([
    {amount: 1400, note: null},
  ]);
});

test('a switch that once timed out works again later', async () => {
  const {phone, shop} = world;
  const latte = await shop.addProduct();
  const save = phone.form();
  const hide = product => save('updateProduct', {available: false}, product);
  phone.failOnce(FAULTS.timedOut);
  await expect(hide(latte)).rejects.toThrow();
  await phone.sync();
  const hidden = {...latte, version: 2};
  await hide(await change('updateProduct', hidden, {available: true}));
  expect((await shop.call('listProducts')).items[0].available).toBe(false);
});

describe('Latte switched off and on again offline', () => {
  async function syncAfter(theirs) {
    const {phone, shop} = world;
    const latte = await shop.addProduct();
    phone.goOffline();
    await phone.save('updateProduct', {available: false}, latte);
    const hidden = {...latte, available: false};
    await phone.save('updateProduct', {available: true}, hidden);
    await change('updateProduct', latte, theirs);
    await phone.sync();
    return () => shop.call('getProduct', {params: {id: latte.id}});
  }

  test.each([
    ['keepMine', true],
    ['keepTheirs', false],
  ])('conflicts with hiding it; %s gives %s', async (choice, available) => {
    const {phone} = world;
    const onServer = await syncAfter({available: false});
    expect(phone.waiting[0]?.problem.code).toBe('version_conflict');
    expect(await onServer()).toMatchObject({available: false});
    await phone.workspace.resolve[choice](phone.waiting[0].key);
    await phone.sync();
    expect(phone.waiting).toEqual([]);
    expect(await onServer()).toMatchObject({available});
  });

  test('does not conflict with a new price', async () => {
    const onServer = await syncAfter({price: 400});
    expect(world.phone.waiting).toEqual([]);
    expect(await onServer()).toMatchObject({available: true, price: 400});
  });
});

describe('once another device has changed', () => {
  test('the currency, an expense waits for review at its face value', async () => {
    const {phone, shop} = world;
    phone.goOffline();
    const {id} = await phone.save('createExpense', expense(50_000));
    await change('updateShop', shop, {currency: 'JPY'});
    shop.currency = 'JPY';
    await phone.sync();
    expect(phone.waiting).toMatchObject([
      {currency: 'EUR', problem: {code: 'currency_changed'}},
    ]);
    expect(await amountsOn(shop)).toEqual([]);
    correct(phone);
    const opened = await phone.show('getTransaction', {id});
    await phone.save('updateExpense', expense(opened.amount), opened);
    expect(await amountsOn(shop)).toEqual([500]);
  });

  test('a unit, no quantity is booked in it unseen', async () => {
    const {phone, shop, milk} = world;
    const cups = await shop.addItem({name: 'Cups', unit: 'pcs'});
    const latte = await shop.addProduct();
    await phone.load('listStockItems');
    phone.goOffline();
    const itemId = milk.id;
    const {id} = await phone.save('createDelivery', delivery(milk, 1000, 150));
    await phone.save('createMovement', {itemId, qty: -5, reason: 'spilled'});
    const recipe = [{itemId, qtyPerPortion: 200}];
    await phone.save('updateProduct', {recipe}, latte);
    await phone.save('startCount', {
      lines: [milk, cups].map(item => ({itemId: item.id, counted: 7})),
    });
    await change('updateStockItem', milk, {unit: 'pcs'});
    await phone.sync();
    expect(phone.waiting.map(edit => edit.problem?.code)).toEqual(
      Array(4).fill('unit_changed'),
    );

    await phone.workspace.resolve.dropRefusedItem(phone.waiting[3].key);
    await phone.load('listStockItems');
    correct(phone);
    const opened = await phone.show('getDelivery', {id});
    await phone.save('updateDelivery', delivery(milk, 1, 150), opened);
    await phone.sync();
    expect((await shop.item(milk)).balance).toBe(1);
    const [count] = (await shop.call('listCounts')).items;
    expect(count.lines.filter(line => line.counted !== null)).toMatchObject([
      {itemId: cups.id, counted: 7},
    ]);
  });
});

test('an edit waits for a record that it names, not for one whose id is in its text', async () => {
  const {phone, shop} = world;
  phone.goOffline();
  const oat = await phone.save('createStockItem', {name: 'Oat', unit: 'ml'});
  await phone.save('createDelivery', delivery(oat, 1000, 150));
  await phone.save('createExpense', expense(700, {note: oat.id}));
  phone.faultOf = ({url}) =>
    url.endsWith('stock-items') ? FAULTS.serverError : undefined;
  for (let round = 0; round < 5; round++) await phone.sync();
  expect(await amountsOn(shop)).toEqual([700]);
  expect(phone.waiting.map(edit => edit.problem?.code)).toEqual([
    'internal',
    undefined,
  ]);
});

describe('on the device', () => {
  test('an edit that throws goes to the owner, and the rest go on', async () => {
    const {phone, shop} = world;
    phone.goOffline();
    const photoUrl = await phone.workspace.photos.add('not base64 ☕');
    const {id} = await phone.save('createExpense', expense(500, {photoUrl}));
    await phone.save('createExpense', expense(700));
    await phone.sync();
    expect(await amountsOn(shop)).toEqual([700]);
    expect(phone.waiting).toMatchObject([{problem: {code: 'device'}}]);
    correct(phone);
    const opened = await phone.show('getTransaction', {id});
    await phone.save('updateExpense', {photoUrl: null}, opened);
    expect(await amountsOn(shop)).toEqual([500, 700]);
  });

  test('a full disk is reported, and the edit goes once there is room', async () => {
    const {phone, shop} = world;
    const trouble = () => phone.workspace.outbox.state.getState().trouble;
    phone.goOffline();
    await phone.save('createExpense', expense(500));
    const write = jest
      .spyOn(phone.storage, 'write')
      .mockRejectedValue(new Error('Disk full'));
    await phone.sync();
    expect(trouble()).toBe('Disk full');
    write.mockRestore();
    await phone.sync();
    expect(trouble()).toBeUndefined();
    expect(await amountsOn(shop)).toEqual([500]);
  });
});
