import {randomUUID} from 'node:crypto';
import {DAY, debtsOf, HOUR} from '@coffee/domain';
import {sql} from 'kysely';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {migrate} from '../src/db/migrate';
import {openSqlite} from '../src/db/sqlite';
import {IS_OWED} from '../src/features/deliveries/owed';
import {verifyBooks} from '../src/verify';
import {startTestServer} from './harness';
import {stockedShop} from './stockedShop';

const MONDAY = '2026-07-13';
const JULY = {from: '2026-07-01', to: '2026-07-31'};

let server;
let shop;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(`${MONDAY}T08:00:00Z`);
  shop = await stockedShop(server, {unit: 'pcs'});
});

const bodyOf = (delivery, qty, total, more?) => ({
  id: randomUUID(),
  deliveryId: delivery.id,
  date: shop.today(),
  lines: [{itemId: shop.itemId, qty, total}],
  ...more,
});
const sendBack = (...args) =>
  shop.call('createReturn', {body: bodyOf(...args)});
const refusedFields = async (...args) =>
  Object.keys(
    (await shop.attempt('createReturn', {body: bodyOf(...args)})).body.fields,
  );
const undo = ({id, version}) =>
  shop.call('undoReturn', {params: {id}, query: {version}});
const patch = (route, {id, version}, fields) =>
  shop.attempt(route, {params: {id}, body: {version, ...fields}});
const transactions = async type =>
  (await shop.call('listTransactions', {query: {type}})).items;

describe('a return', () => {
  test('+2 at 100.00, +2 at 200.00; return 1 for 200.00', async () => {
    await shop.receive(2, 10_000);
    const credit = await sendBack(await shop.receive(2, 20_000), 1, 20_000);
    expect(await shop.held()).toMatchObject({
      balance: 3,
      avgCost: 13_333.333333333,
      value: 40_000,
    });
    expect(await shop.expenses()).toBe(40_000);
    expect(await shop.report()).toMatchObject({
      received: 40_000,
      wasted: 0,
      other: 0,
    });
    expect((await shop.movements())[0]).toMatchObject({
      kind: 'delivery',
      reason: 'return',
      qty: -1,
      value: -20_000,
    });
    expect(await transactions('supplier_credit')).toMatchObject([
      {id: credit.id, amount: 20_000, deliveryId: credit.deliveryId},
    ]);
  });

  test('is booked on its own date against a delivery of any age, and can be undone', async () => {
    const delivery = await shop.receive(10, 100, {tax: 200});
    server.clock.advance(400 * DAY);
    const credit = await sendBack(delivery, 4, 400, {tax: 80});
    expect([await shop.expenses(MONDAY), await shop.expenses()]).toEqual([
      1200, -480,
    ]);
    expect((await shop.report(MONDAY)).received).toBe(1000);
    expect((await shop.report()).received).toBe(-400);
    expect(await transactions('supplier_credit')).toMatchObject([
      {amount: 480, tax: 80},
    ]);
    expect(
      (await shop.call('getDelivery', {params: delivery})).returns,
    ).toEqual([credit]);
    expect((await shop.call('listReturns')).items).toEqual([credit]);

    await undo(credit);
    expect(await shop.held()).toMatchObject({balance: 10, avgCost: 100});
    expect(await shop.expenses()).toBe(0);
    expect(await transactions('supplier_credit')).toEqual([]);
  });

  test('of quantity 0 credits the price alone', async () => {
    const credit = await sendBack(await shop.receive(10, 100), 0, 200);
    expect(credit.reason).toBe('wrong_price');
    expect(await shop.held()).toMatchObject({balance: 10, avgCost: 80});
    expect(await shop.expenses()).toBe(800);
    const lastPrice = async () =>
      (await shop.call('getPurchasing')).lastPurchases[0].unitCost;
    expect(await lastPrice()).toBe(80);
    await undo(credit);
    expect(await lastPrice()).toBe(100);
  });

  test.each([
    ['no stock', 8, 2, 500, 0],
    ['a negative value', 9, 0, 500, 1],
    ['a negative balance', 9, 3, 300, -2],
  ])(
    'that would leave %s leaves the average standing',
    async (_, sold, qty, total, balance) => {
      const delivery = await shop.receive(10, 100);
      await shop.use(sold);
      await sendBack(delivery, qty, total);
      expect(await shop.held()).toMatchObject({balance, avgCost: 100});
      expect((await shop.report()).received).toBe(1000 - total);
    },
  );

  test('cannot exceed its delivery, alone or with others', async () => {
    const delivery = await shop.receive(10, 100, {tax: 90, otherCharges: -100});
    const other = await shop.addItem({name: 'Tea'});
    const line = {itemId: shop.itemId, qty: 3, total: 100};
    await sendBack(delivery, 6, 600, {tax: 60});
    expect(await refusedFields(delivery, 4.001, 100)).toEqual(['lines.0.qty']);
    expect(await refusedFields(delivery, 1, 401)).toEqual(['lines.0.total']);
    expect(await refusedFields(delivery, 1, 0)).toEqual(['lines.0.total']);
    expect(await refusedFields(delivery, 4, 301)).toEqual(['lines']);
    expect(await refusedFields(delivery, 1, 100, {tax: 31})).toEqual(['tax']);
    expect(
      await refusedFields(delivery, 1, 1, {lines: [line, line]}),
    ).toContain('lines.1.qty');
    expect(
      await refusedFields(delivery, 1, 1, {
        lines: [{...line, itemId: other.id}],
      }),
    ).toEqual(['lines.0.itemId']);
    for (const date of ['2026-07-12', '2026-07-14'])
      expect(await refusedFields(delivery, 1, 100, {date})).toEqual(['date']);
    await sendBack(delivery, 4, 300, {tax: 30});
    expect(await shop.expenses()).toBe(0);
  });

  test('of free goods moves stock and no money', async () => {
    await sendBack(await shop.receive(10, 0), 4, 0);
    expect((await shop.held()).balance).toBe(6);
    expect(await transactions('supplier_credit')).toEqual([]);
  });

  test('sent twice, or by two devices at once, is booked once', async () => {
    const delivery = await shop.receive(10, 100);
    const body = bodyOf(delivery, 3, 300);
    await shop.call('createReturn', {body});
    await shop.call('createReturn', {body});
    const replies = await Promise.all(
      [1, 2].map(() =>
        shop.attempt('createReturn', {body: bodyOf(delivery, 6, 600)}),
      ),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 400]);
    expect((await shop.held()).balance).toBe(1);
  });

  test('keeps its delivery from being cut, moved past it or deleted', async () => {
    const delivery = await shop.receive(10, 100, {
      tax: 100,
      date: '2026-07-11',
    });
    const credit = await sendBack(delivery, 4, 400, {
      tax: 40,
      date: '2026-07-12',
    });
    const other = await shop.addItem({name: 'Tea'});
    const lines = (qty, total, itemId = shop.itemId) => ({
      lines: [{itemId, qty, total}],
    });
    for (const cut of [
      lines(3, 1000),
      lines(10, 399),
      lines(10, 1000, other.id),
      {tax: 39},
      {otherCharges: -601},
      {date: MONDAY},
    ]) {
      expect((await patch('updateDelivery', delivery, cut)).body.code).toBe(
        'has_history',
      );
    }
    expect(
      (await patch('updateDelivery', delivery, lines(4, 400))).status,
    ).toBe(200);
    const remove = () =>
      shop.attempt('deleteDelivery', {params: delivery, query: {version: 2}});
    expect((await remove()).body.code).toBe('has_history');
    await undo(credit);
    expect((await remove()).status).toBe(200);
    expect((await shop.held()).balance).toBe(0);
  });

  test('dated on its delivery’s day does not leave before the goods came', async () => {
    const delivery = await shop.receive(10, 100);
    server.clock.advance(DAY);
    expect((await sendBack(delivery, 0, 200, {date: MONDAY})).at).toBe(
      delivery.receivedAt,
    );
    expect((await shop.held()).avgCost).toBe(80);
  });

  test('of goods that never came explains the count that missed them', async () => {
    const delivery = await shop.receive(10, 100);
    server.clock.advance(DAY);
    const count = await shop.count([{itemId: shop.itemId, counted: 8}]);
    const variance = async () =>
      (await shop.call('getCount', {params: count})).variance;
    server.clock.advance(DAY);
    const credit = await sendBack(delivery, 2, 200, {
      reason: 'never_came',
      date: MONDAY,
    });
    expect([(await shop.held()).balance, await variance()]).toEqual([8, 0]);
    await undo(credit);
    expect([(await shop.held()).balance, await variance()]).toEqual([8, -200]);
  });

  test('lowers its supplier’s and its item’s figures, in a period with no delivery too', async () => {
    const delivery = await shop.receive(10, 100, {tax: 100});
    server.clock.advance(DAY);
    await sendBack(delivery, 2, 200, {tax: 20});
    expect(await shop.call('getDeliveriesReport', {query: JULY})).toMatchObject(
      {
        total: 880,
        tax: 80,
        suppliers: [{supplier: 'Dairy', total: 880, count: 1, credited: 220}],
        items: [{qty: 8, total: 800}],
      },
    );
    expect(
      await shop.call('getDeliveriesReport', {
        query: {...JULY, from: shop.today()},
      }),
    ).toMatchObject({
      suppliers: [{total: -220, count: 0}],
      days: [{total: -220}],
    });
  });
});

describe('an invoice', () => {
  const listed = async query =>
    (await shop.call('listDeliveries', {query})).items;
  const debts = async () =>
    debtsOf(await listed({owed: true}), shop.today()).map(debt => [
      debt.supplier,
      debt.owed,
      debt.overdue,
    ]);

  test('adds its tax to the total and the expense, and not to the stock’s cost', async () => {
    const delivery = await shop.receive(10, 100, {otherCharges: 200, tax: 240});
    expect(await transactions('expense')).toMatchObject([
      {amount: 1440, tax: 240},
    ]);
    expect((await shop.held()).avgCost).toBe(100);
    await patch('updateDelivery', delivery, {tax: 0});
    expect(await transactions('expense')).toMatchObject([
      {amount: 1200, tax: null},
    ]);
  });

  test('paid from a till is in that shift’s cash, through an edit and until it is deleted', async () => {
    const staff = await shop.create('createStaff', {displayName: 'Ana'});
    const shift = {
      id: 'early',
      staffId: staff.id,
      openedAt: `${MONDAY}T05:00:00Z`,
      cashOpen: 5000,
      closedAt: `${MONDAY}T07:00:00Z`,
      cashClose: 4500,
    };
    await shop.call('sendShifts', {body: {shifts: [shift]}});
    const difference = async () =>
      (await shop.call('getShift', {params: shift})).cashDifference;
    const delivery = await shop.receive(5, 100, {
      shiftId: shift.id,
      dueDate: MONDAY,
    });
    expect([await difference(), await listed({owed: true})]).toEqual([0, []]);
    await patch('updateDelivery', delivery, {otherCharges: 50});
    expect(await difference()).toBe(50);
    await shop.call('deleteDelivery', {params: delivery, query: {version: 2}});
    expect(await difference()).toBe(-500);
  });

  test('is found by its number, however that is spaced', async () => {
    const {id} = await shop.receive(1, 100, {invoiceNumber: 'INV-042'});
    await shop.receive(1, 100, {invoiceNumber: 'INV-042', supplier: 'Bakery'});
    await shop.receive(1, 100);
    expect(
      await listed({supplier: 'dairy', invoiceNumber: 'inv 042'}),
    ).toMatchObject([{id}]);
    expect(await listed({invoiceNumber: '-'})).toEqual([]);
  });

  test('is owed net of credits, overdue first, until it is marked paid at any age', async () => {
    await shop.receive(1, 100);
    await shop.receive(50, 100, {supplier: 'Roaster', dueDate: '2026-08-13'});
    await sendBack(await shop.receive(1, 100, {dueDate: MONDAY}), 1, 100);
    const late = await shop.receive(10, 100, {dueDate: '2026-07-20'});
    await sendBack(late, 2, 200);
    await shop.call('updateExpense', {
      params: late,
      body: {version: 1, note: 'Mine'},
    });
    const expenses = await transactions('expense');
    server.clock.advance(7 * DAY + HOUR);
    expect(await debts()).toEqual([
      ['Dairy', 800, 0],
      ['Roaster', 5000, 0],
    ]);
    server.clock.advance(DAY);
    expect(await listed({owed: true})).toHaveLength(2);

    const paid = (await patch('updateInvoice', late, {paidDate: shop.today()}))
      .body;
    expect(await debts()).toEqual([['Roaster', 5000, 0]]);
    expect(await transactions('expense')).toEqual(expenses);
    expect((await patch('updateInvoice', late, {paidDate: null})).status).toBe(
      409,
    );
    expect(
      (await patch('updateInvoice', paid, {dueDate: '2026-07-12'})).status,
    ).toBe(400);
    await patch('updateInvoice', paid, {paidDate: null});
    expect((await debts())[0]).toEqual(['Dairy', 800, 800]);
  });
});

test('verify agrees with all of the above', async () => {
  expect((await verifyBooks(server.services.database)).problems).toEqual([]);
});

test.each([
  ['deliveries_unpaid', IS_OWED],
  ['deliveries_invoice', sql`"supplierKey" = 'a' and "invoiceKey" = ${'1'}`],
])(
  'SQLite uses %s, and does not walk all deliveries',
  async (index, filter) => {
    const database = openSqlite(':memory:');
    await migrate(database);
    const {rows} = await sql`explain query plan select * from deliveries
    where shop = 1 and date >= '0' and ${filter} order by date desc, seq desc limit 9`.execute(
      database.db,
    );
    await database.close();
    expect(rows[0].detail).toContain(`USING INDEX ${index} `);
  },
);
