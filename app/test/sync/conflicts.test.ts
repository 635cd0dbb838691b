import {
  amountsOn,
  DAY,
  delivery,
  engineForTests,
  expense,
} from '../support/engine';

const world = engineForTests();

async function editedOnBoth(mine = {amount: 2000}, theirs = {amount: 3000}) {
  const {phone, shop} = world;
  const rent = await shop.create('createExpense', expense(1000));
  phone.goOffline();
  await phone.save('updateExpense', mine, rent);
  await shop.call('updateExpense', {
    params: {id: rent.id},
    body: {...theirs, version: rent.version},
  });
  return rent;
}

test.each([
  ['keepMine', 2000],
  ['keepTheirs', 3000],
])(
  'a conflict waits for the owner, and %s leaves %i',
  async (choice, amount) => {
    const {phone, shop} = world;
    await editedOnBoth();
    await phone.sync();
    const [{key, problem}] = phone.waiting;
    expect(problem).toMatchObject({
      code: 'version_conflict',
      current: {amount: 3000},
    });
    expect((await phone.load('getFinanceReport', DAY)).expenses).toBe(3000);
    phone.goOffline();
    await phone.workspace.resolve[choice](key);
    expect((await phone.show('getFinanceReport', DAY)).expenses).toBe(amount);
    await phone.sync();
    expect(phone.waiting).toEqual([]);
    expect(await amountsOn(shop)).toEqual([amount]);
  },
);

test('keeping mine carries my later edits of the record with it', async () => {
  const {phone, shop} = world;
  const rent = await editedOnBoth({amount: 2000}, {note: 'July'});
  await phone.save('updateExpense', {amount: 2500}, {...rent, amount: 2000});
  await phone.sync();
  await phone.workspace.resolve.keepMine(phone.waiting[0].key);
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect(await amountsOn(shop)).toEqual([2500]);
});

test('the same change on both sides asks nothing', async () => {
  await editedOnBoth({amount: 2000}, {amount: 2000});
  await world.phone.sync();
  expect(world.phone.waiting).toEqual([]);
});

test('editing a delivery and then its expense offline is no conflict', async () => {
  const {phone, shop, milk} = world;
  phone.goOffline();
  const {id} = await phone.save('createDelivery', delivery(milk, 1000, 150));
  await phone.save(
    'updateDelivery',
    {otherCharges: 50},
    await phone.show('getDelivery', {id}),
  );
  await phone.save(
    'updateExpense',
    {amount: 180},
    await phone.show('getTransaction', {id}),
  );
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect(await amountsOn(shop)).toEqual([180]);
});

test('the edit of a deleted record can be saved as a new one', async () => {
  const {phone, shop} = world;
  const rent = await shop.create(
    'createExpense',
    expense(1000, {category: 'Rent'}),
  );
  phone.goOffline();
  await phone.save('updateExpense', {amount: 2000}, rent);
  await shop.call('deleteExpense', {
    params: {id: rent.id},
    query: {version: 1},
  });
  await phone.sync();
  await phone.workspace.resolve.saveAsNew(phone.waiting[0].key);
  await phone.sync();
  expect((await shop.call('listTransactions')).items).toMatchObject([
    {amount: 2000, category: 'Rent'},
  ]);
});

test('deleting what is already deleted asks nothing', async () => {
  const {phone, shop} = world;
  const rent = await shop.create('createExpense', expense(1000));
  await shop.call('deleteExpense', {
    params: {id: rent.id},
    query: {version: 1},
  });
  await phone.save('deleteExpense', {}, rent);
  expect(phone.waiting).toEqual([]);
});

test('a refused product is corrected in its form, and what it held back follows', async () => {
  const {phone, shop} = world;
  const tea = await shop.create('createCategory', {name: 'Tea'});
  const hot = await shop.create('createCategory', {name: 'Hot'});
  phone.goOffline();
  const {id} = await phone.save('createProduct', {
    categoryId: tea.id,
    name: 'Chai',
    price: 300,
  });
  await phone.save(
    'updateProduct',
    {available: false},
    await phone.show('getProduct', {id}),
  );
  await shop.call('deleteCategory', {
    params: {id: tea.id},
    query: {version: 1},
  });
  await phone.sync();
  expect(await phone.show('getProduct', {id})).toBeUndefined();

  phone.workspace.outbox.state.setState({correcting: phone.waiting[0].key});
  const refused = await phone.show('getProduct', {id});
  expect(refused).toMatchObject({name: 'Chai', categoryId: tea.id});
  await phone.save('updateProduct', {categoryId: hot.id}, refused);
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect((await shop.call('listProducts')).items).toMatchObject([
    {id, name: 'Chai', categoryId: hot.id, available: false},
  ]);
});

test('discarding a new record takes its later edits too', async () => {
  const {phone} = world;
  phone.goOffline();
  const oat = await phone.save('createStockItem', {name: 'Oat', unit: 'ml'});
  await phone.save('updateStockItem', {name: 'Oats'}, phone.item(oat));
  await phone.workspace.resolve.discard(phone.waiting[0].key);
  expect(phone.waiting).toEqual([]);
  expect(phone.item(oat)).toBeUndefined();
});
