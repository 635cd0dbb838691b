import {MINUTE} from '@coffee/domain';
import {DAY, delivery, engineForTests, TODAY} from '../support/engine';

const world = engineForTests();

const comparable = value =>
  JSON.parse(
    JSON.stringify(value, (name, field) =>
      ['waiting', 'version'].includes(name) ? undefined : (field ?? undefined),
    ),
  );

test('suppliers renamed and merged offline, and their orders, show as the server then has them', async () => {
  const {phone, shop, milk, server} = world;
  const lines = [{itemId: milk.id, qty: 1000}];
  for (const supplier of ['Dairy', 'Diary', 'Hill Farm']) {
    server.clock.advance(MINUTE);
    await shop.create('createDelivery', delivery(milk, 1000, 120, {supplier}));
  }
  await shop.create('createSupplier', {name: 'Hill Farm', deliveryDays: [2]});
  await shop.create('createPurchaseOrder', {
    supplier: 'Diary',
    date: TODAY,
    lines,
  });
  const reads = [
    ['listSuppliers', {}],
    ['listPurchaseOrders', {}],
    ['listDeliveries', {}],
    ['listPurchases', {id: milk.id}],
    ['getPurchasing', {}],
    ['getDeliveriesReport', DAY],
  ];
  const all = async how => {
    const answers = {};
    for (const [route, args] of reads)
      answers[route] = await phone[how](route, args);
    return comparable(answers);
  };
  await all('load');
  phone.goOffline();

  await phone.save('createPurchaseOrder', {
    supplier: 'Dairy',
    date: '2026-07-20',
    lines,
  });
  const {id} = await phone.save('createSupplier', {
    name: 'Dairy',
    merges: ['Diary'],
  });
  await phone.save(
    'updateSupplier',
    {name: 'Hill Dairy', merges: ['Hill Farm']},
    await phone.show('getSupplier', {id}),
  );
  const shown = await all('show');
  expect(shown.getDeliveriesReport.suppliers).toMatchObject([
    {supplier: 'Hill Dairy', count: 3},
  ]);
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect(shown).toEqual(await all('load'));
});

test('edits that wait under a name which another device has changed land under the new one', async () => {
  const {phone, shop, milk} = world;
  const first = await shop.create('createDelivery', delivery(milk, 1000, 120));
  const lines = [{itemId: milk.id, qty: 1000}];
  await shop.create('createPurchaseOrder', {
    supplier: 'Dairy',
    date: TODAY,
    lines,
  });
  await phone.load('listPurchaseOrders', {});
  phone.goOffline();
  await phone.save('updateDelivery', {otherCharges: 50}, first);
  await phone.save('createDelivery', delivery(milk, 1000, 130));
  expect((await phone.show('listPurchaseOrders', {})).items).toEqual([]);

  await shop.create('createSupplier', {name: 'Hill Farm', merges: ['Dairy']});
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect((await phone.load('listPurchaseOrders', {})).items).toEqual([]);
  expect(
    (await phone.load('getDeliveriesReport', DAY)).suppliers,
  ).toMatchObject([{supplier: 'Hill Farm', count: 2, total: 300}]);
});
