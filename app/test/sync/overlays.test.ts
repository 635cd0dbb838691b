import {MINUTE} from '@coffee/domain';
import {DAY, delivery, engineForTests, expense, TODAY} from '../support/engine';

const world = engineForTests();
const WEEK = {from: '2026-07-13', to: '2026-07-19'};

/** Fields that only one side has. */
const ONE_SIDED = [
  'waiting',
  'estimated',
  'version',
  'createdAt',
  'editableUntil',
  'startedAt',
  'finishedAt',
  'correctedCounts',
];
const comparable = (value, without = []) =>
  JSON.parse(
    JSON.stringify(value, (name, field) =>
      [...ONE_SIDED, ...without].includes(name) ? undefined : field,
    ),
  );

test('a day of edits made offline shows what the server then says', async () => {
  const {phone, shop, milk, server} = world;
  const beans = await shop.addItem({name: 'Beans', unit: 'g', minLevel: 500});
  const first = await shop.deliver(
    [{itemId: beans.id, qty: 1000, total: 1800}],
    {supplier: 'Roaster'},
  );
  const rent = await shop.create('createExpense', expense(90_000));
  const fee = await shop.create(
    'createExpense',
    expense(300, {date: '2026-07-14'}),
  );
  const latte = await shop.addProduct();
  const reads = [
    ['listStockItems', {}],
    ['getStockItem', {id: milk.id}],
    ['getBalanceHistory', {id: milk.id, from: WEEK.from, to: TODAY}],
    ['listPurchases', {id: milk.id}, ['pricedBy']],
    ['listMovements', {itemId: milk.id}, ['id', 'balanceAfter']],
    ['getDashboard', {}],
    ['getFinanceReport', WEEK],
    ['listTransactions', {...DAY, type: 'expense'}],
    ['listDeliveries', {}],
    ['getDeliveriesReport', WEEK],
    ['getStockReport', WEEK],
    ['listCounts', {}],
    ['listCounts', {lines: false}, ['lines']],
    ['listCategories', {}],
    ['listProducts', {}],
  ];
  for (const [route, args] of reads) await phone.load(route, args);
  phone.goOffline();
  const save = (...edit) => {
    server.clock.advance(MINUTE);
    return phone.save(...edit);
  };

  await save('createExpense', expense(1250, {category: 'Repairs'}));
  await save('updateExpense', {amount: 95_000, date: '2026-07-13'}, rent);
  await save('deleteExpense', {}, fee);
  const cups = await save('createStockItem', {
    name: 'Cups',
    unit: 'pcs',
    minLevel: 50,
  });
  await save('createMovement', {
    itemId: cups.id,
    qty: 40,
    reason: 'opening',
    unitCost: 8,
  });
  await save(
    'createDelivery',
    delivery(milk, 12_000, 1428, {otherCharges: 200}),
  );
  await save(
    'updateDelivery',
    {lines: [{itemId: beans.id, qty: 2000, total: 3400}]},
    first,
  );
  await save('createMovement', {
    itemId: milk.id,
    qty: -1000,
    reason: 'spilled',
  });
  const {id} = await save('startCount', {});
  const lines = [{itemId: milk.id, counted: 10_000}];
  await save('updateCount', {lines}, await phone.show('getCount', {id}));
  await save('finishCount', {}, await phone.show('getCount', {id}));
  const tea = await save('createCategory', {name: 'Tea'});
  await save('orderCategories', {ids: [tea.id]});
  await save('createProduct', {categoryId: tea.id, name: 'Chai', price: 300});
  await save('updateProduct', {available: false}, latte);

  const shown = [];
  for (const [route, args] of reads) shown.push(await phone.show(route, args));
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  const byName = ({items, ...rest}) => ({
    ...rest,
    items:
      items?.[0]?.closingQty === undefined
        ? items
        : items.toSorted((a, b) => a.name.localeCompare(b.name)),
  });
  const named = answers =>
    answers.map((answer, index) => [
      reads[index][0],
      comparable(byName(answer), reads[index][2]),
    ]);
  const loaded = [];
  for (const [route, args] of reads) loaded.push(await phone.load(route, args));
  expect(named(shown)).toEqual(named(loaded));
});

test('a deleted delivery and undone waste give the stock back at once', async () => {
  const {phone, shop, milk} = world;
  await shop.deliver([{itemId: milk.id, qty: 100, total: 60_000}]);
  const second = await shop.deliver([
    {itemId: milk.id, qty: 100, total: 20_000},
  ]);
  await phone.load('listStockItems');
  phone.goOffline();
  const {id} = await phone.save('createMovement', {
    itemId: milk.id,
    qty: -5,
    reason: 'spilled',
  });
  await phone.save('undoMovement', {}, await phone.show('getMovement', {id}));
  await phone.save('deleteDelivery', {}, second);
  const figures = {balance: 100, avgCost: 600, value: 60_000};
  expect(phone.item(milk)).toMatchObject(figures);
  await phone.sync();
  expect(await shop.item(milk)).toMatchObject(figures);
});

test('offline, a day or a record never opened is answered from a wider cached read', async () => {
  const {phone, shop} = world;
  const rent = await shop.create('createExpense', expense(900));
  await shop.create('createExpense', expense(50, {date: WEEK.from}));
  await phone.load('getFinanceReport', WEEK);
  await phone.load('listTransactions', WEEK);
  phone.goOffline();
  await phone.save('createExpense', expense(100));
  expect((await phone.show('getFinanceReport', DAY)).net).toBe(-1000);
  expect((await phone.show('listTransactions', DAY)).items).toHaveLength(2);
  expect(await phone.show('getTransaction', {id: rent.id})).toEqual(rent);
  const june = {from: '2026-06-01', to: '2026-06-30'};
  expect(await phone.show('getFinanceReport', june)).toBeUndefined();
  expect(await phone.show('listTransactions', june)).toBeUndefined();
});

test('a waiting record takes its place in a paged list only once its page is there', async () => {
  const {phone, shop} = world;
  for (const day of [14, 12, 10]) {
    await shop.create('createExpense', expense(day, {date: `2026-07-${day}`}));
  }
  await phone.load('listTransactions', {limit: 2});
  phone.goOffline();
  await phone.save('createExpense', expense(13, {date: '2026-07-13'}));
  await phone.save('createExpense', expense(11, {date: '2026-07-11'}));
  const {items} = await phone.show('listTransactions', {limit: 2});
  expect(items.map(({amount}) => amount)).toEqual([14, 13, 12]);
});
