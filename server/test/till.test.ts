import {expect, test} from 'vitest';
import {feedShop, remark, shift} from './feedShop';
import {serveForTests} from './serve';
import {at, DATE, order} from './teamShop';

const server = serveForTests();
const closing = (shop, fields) =>
  shift('s', shop.mia, '08:00', {
    cashOpen: 5000,
    closedAt: at('13:00'),
    ...fields,
  });

/** Opens with 50.00 and takes 350.00 in cash. */
async function trading(close) {
  const shop = await feedShop(server);
  await shop.send('shifts', closing(shop, close));
  await shop.send(
    'orders',
    order('cash', at('09:00'), {total: 35_000, paymentMethod: 'cash'}),
  );
  return {
    ...shop,
    pay: (amount, fields?) =>
      shop.create('createExpense', {
        amount,
        date: DATE,
        shiftId: 's',
        ...fields,
      }),
    change: ({id, version}, fields) =>
      shop.call('updateExpense', {params: {id}, body: {version, ...fields}}),
    difference: async (id = 's') => (await shop.shift(id)).cashDifference,
  };
}

test('5.00 of milk paid from the till leaves no difference, and deleting it undoes that', async () => {
  const shop = await trading({cashClose: 39_500});
  const {id} = await shop.pay(500);
  await shop.pay(900, {shiftId: null});
  expect(await shop.shift('s')).toMatchObject({
    cashPaidOut: 500,
    cashDifference: 0,
  });
  expect(await shop.list('listTransactions', {shiftId: 's'})).toMatchObject([
    {id},
  ]);
  expect((await shop.report()).baristas[0].cash).toMatchObject({
    shortShifts: 0,
    short: 0,
  });
  expect(await shop.problems()).toEqual([]);

  await shop.call('deleteExpense', {params: {id}, query: {version: 1}});
  expect(await shop.difference()).toBe(-500);
  expect((await shop.report()).baristas[0].cash.short).toBe(-500);
  expect(await shop.problems()).toEqual([]);
});

test('a delivery is paid from the till with its tax, and its credit lowers expenses but not the till', async () => {
  const shop = await trading({cashClose: 38_800});
  const lines = [{itemId: shop.milk.id, qty: 10_000, total: 1000}];
  const {id} = await shop.deliver(lines, {date: DATE, tax: 200, shiftId: 's'});
  expect(await shop.difference()).toBe(0);
  const credit = await shop.create('createReturn', {
    deliveryId: id,
    date: DATE,
    lines: [{itemId: shop.milk.id, qty: 1000, total: 100}],
    tax: 20,
  });
  expect(await shop.finance()).toMatchObject({
    expenses: 1080,
    supplierCredits: 120,
    purchaseTax: 180,
    net: 33_920,
  });
  expect(
    await shop.list('listTransactions', {sales: false, refunds: false}),
  ).toMatchObject([
    {type: 'supplier_credit', amount: 120, deliveryId: id},
    {type: 'expense', amount: 1200, tax: 200},
  ]);
  const undo = {params: {id: credit.id}, query: {version: 1}};
  expect((await shop.attempt('deleteExpense', undo)).body.code).toBe(
    'read_only',
  );
  expect(await shop.difference()).toBe(0);
  expect(await shop.problems()).toEqual([]);

  const second = await shop.deliver(lines, {date: DATE, shiftId: 's'});
  expect(await shop.difference()).toBe(1000);
  await shop.call('deleteDelivery', {
    params: {id: second.id},
    query: {version: 1},
  });
  expect(await shop.difference()).toBe(0);
});

test('a payment moves between tills, and only a change of cash unchecks a shift', async () => {
  const shop = await trading({cashClose: 39_500});
  await shop.send(
    'shifts',
    shift('t', shop.theo, '13:00', {closedAt: at('18:00'), cashClose: 9300}),
  );
  let expense = await shop.pay(500);
  const {version} = await shop.shift('s');
  await shop.call('updateShift', {
    params: {id: 's'},
    body: {version, checked: true},
  });
  expense = await shop.change(expense, {note: 'Milk'});
  expect(await shop.shift('s')).toMatchObject({
    checked: true,
    cashDifference: 0,
  });
  await shop.change(expense, {shiftId: 't', amount: 700});
  expect(await shop.shift('s')).toMatchObject({
    checked: false,
    cashDifference: -500,
  });
  expect(await shop.difference('t')).toBe(0);
  expect(await shop.problems()).toEqual([]);
});

test('an unknown shift, or more tax than the amount, is refused by its field', async () => {
  const shop = await trading({cashClose: 40_000});
  await expect(shop.pay(500, {shiftId: 'nope'})).rejects.toThrow(
    '"shiftId":"This shift does not exist"',
  );
  await expect(shop.pay(500, {tax: 501})).rejects.toThrow('"tax":');
  const expense = await shop.pay(1200, {tax: 200});
  await expect(shop.change(expense, {amount: 199})).rejects.toThrow('"tax":');
  expect(await shop.finance()).toMatchObject({
    expenses: 1200,
    purchaseTax: 200,
  });
});

test.each(['012', '021', '102', '120', '201', '210'])(
  'cash dropped to the safe counts in full, arriving in the order %s',
  async arrival => {
    const shop = await feedShop(server);
    const states = [
      closing(shop, {closedAt: undefined, cashDropped: 1000}),
      closing(shop, {closedAt: undefined, cashDropped: 3000}),
      closing(shop, {cashClose: 2000}),
    ];
    for (const n of arrival) await shop.send('shifts', states[n]);
    expect(await shop.shift('s')).toMatchObject({
      cashDropped: 3000,
      cashDifference: 0,
    });
  },
);

test('the drop given at the close stands, until a revision corrects it', async () => {
  const close = {cashClose: 10_000, cashDropped: 20_000};
  const shop = await trading(close);
  await shop.send(
    'shifts',
    closing(shop, {closedAt: undefined, cashDropped: 25_000}),
  );
  expect(await shop.difference()).toBe(-10_000);
  const mended = closing(shop, {...close, cashDropped: 30_000});
  expect((await shop.offer('shifts', mended)).rejected).toEqual([
    remark('read_only', 'cashDropped'),
  ]);
  await shop.send('shifts', {...mended, revision: 2});
  expect(await shop.difference()).toBe(0);
  expect((await shop.report()).baristas[0].cash.short).toBe(0);
});

test.each([
  ['shiftTotals', 'cashPaidOut'],
  ['moneyDays', 'purchaseTax'],
  ['moneyDays', 'supplierCredits'],
  ['spendingDays', 'amount'],
  ['spendingDays', 'tax'],
])('verify finds a wrong %s.%s', async (table, column) => {
  const shop = await trading({cashClose: 40_000});
  await shop.pay(1200, {tax: 200});
  await server.services.database.db
    .updateTable(table)
    .set({[column]: 7})
    .execute();
  expect(await shop.problems()).toHaveLength(1);
});
