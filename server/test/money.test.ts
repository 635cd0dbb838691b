import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {NOON, serveForTests} from './serve';

const server = serveForTests();
const TODAY = '2026-07-15';
const CAKE = {id: 'cake', name: 'Cake', price: 2000};
const report = (shop, from = TODAY, to = from) =>
  shop.call('getFinanceReport', {query: {from, to}});
const send = (shop, ...orders) => shop.call('sendOrders', {body: {orders}});
const order = fields => ({
  id: 'A1',
  status: 'completed',
  placedAt: NOON,
  total: 700,
  lines: [],
  ...fields,
});

describe('sales and refunds', () => {
  test('five orders of 20.00 with one refunded', async () => {
    const shop = await server.addShop();
    const orders = [];
    for (let i = 0; i < 5; i++) orders.push(await shop.sell(CAKE));
    await send(shop, {...orders[0], status: 'refunded'});
    expect(await report(shop)).toMatchObject({
      sales: 10000,
      refunds: 2000,
      net: 8000,
      averageCheck: 2000,
      orderCount: 5,
    });
    expect(await shop.call('getDashboard')).toMatchObject({
      revenue: 10000,
      orderCount: 5,
      averageCheck: 2000,
    });
  });

  test('a sale falls on the local day of completion, a refund on its own', async () => {
    const shop = await server.addShop();
    await send(
      shop,
      order({
        status: 'refunded',
        placedAt: '2026-06-30T21:00:00Z',
        completedAt: '2026-06-30T22:30:00Z',
        refundedAt: '2026-07-02T08:00:00+02:00',
      }),
    );
    const {days} = await report(shop, '2026-06-30', '2026-07-02');
    expect(days.map(day => [day.sales, day.refunds])).toEqual([
      [0, 0],
      [700, 0],
      [0, 700],
    ]);
  });

  test('a 25-hour day is one point, and a new zone moves no past record', async () => {
    const shop = await server.addShop({timeZone: 'America/New_York'});
    await send(shop, order({placedAt: '2019-11-04T04:30:00Z'}));
    await shop.call('updateShop', {body: {version: 1, timeZone: 'Asia/Tokyo'}});
    await send(
      shop,
      order({placedAt: '2019-11-04T04:30:00Z', status: 'refunded'}),
    );
    const {days} = await report(shop, '2019-11-02', '2019-11-04');
    expect(days.map(day => [day.date, day.sales])).toEqual([
      ['2019-11-02', 0],
      ['2019-11-03', 700],
      ['2019-11-04', 0],
    ]);
    expect(
      (
        await shop.call('listOrders', {
          query: {from: '2019-11-03', to: '2019-11-03'},
        })
      ).items,
    ).toHaveLength(1);
  });

  test('an order never completed books nothing', async () => {
    const shop = await server.addShop();
    await send(
      shop,
      order({status: 'ready'}),
      order({id: 'B', status: 'cancelled'}),
      order({id: 'C', status: 'refunded'}),
    );
    expect(await report(shop)).toMatchObject({
      sales: 0,
      refunds: 0,
      averageCheck: null,
    });
  });

  test('refunded, completed, completed, cancelled: one sale, one refund, one write-off', async () => {
    const shop = await server.addShop();
    const milk = await shop.addItem();
    const latte = await shop.addProduct({
      recipe: [{itemId: milk.id, qtyPerPortion: 200}],
    });
    const lines = [{productId: latte.id, name: 'Latte', qty: 2, price: 350}];
    for (const status of ['refunded', 'completed', 'completed', 'cancelled'])
      await send(shop, order({status, lines}));
    expect(await report(shop)).toMatchObject({
      sales: 700,
      refunds: 700,
      orderCount: 1,
    });
    expect((await shop.item(milk)).balance).toBe(-400);
    expect((await shop.call('getOrder', {params: {id: 'A1'}})).status).toBe(
      'refunded',
    );
  });

  test('a bad record is rejected by id and stops no other', async () => {
    const shop = await server.addShop();
    const result = await send(
      shop,
      order(),
      order({total: 900}),
      order({id: 'neg', total: -1}),
      null,
      order({id: 'far', placedAt: '2062-07-15T10:00:00Z'}),
      order({id: 'a/b ?#é'}),
    );
    expect(result.accepted).toBe(2);
    expect(
      Object.fromEntries(result.rejected.map(r => [r.id, r.code])),
    ).toEqual({
      A1: 'total_changed',
      neg: 'invalid',
      null: 'invalid',
      far: 'invalid',
    });
    expect((await shop.call('getOrder', {params: {id: 'a/b ?#é'}})).total).toBe(
      700,
    );
    expect((await report(shop)).sales).toBe(1400);
  });

  test('sales cannot be entered, changed or deleted', async () => {
    const shop = await server.addShop();
    await shop.sell(CAKE);
    const [{id, version}] = (
      await shop.call('listTransactions', {query: {type: 'sale'}})
    ).items;
    const replies = [
      await shop.attempt('updateExpense', {
        params: {id},
        body: {version, amount: 1},
      }),
      await shop.attempt('deleteExpense', {params: {id}, query: {version}}),
      await shop.attempt('createExpense', {
        body: {id: randomUUID(), type: 'sale', amount: 1, date: TODAY},
      }),
    ];
    expect(replies.map(reply => reply.body.code)).toEqual([
      'read_only',
      'read_only',
      'invalid',
    ]);
    expect((await report(shop)).sales).toBe(2000);
  });
});

describe('expenses', () => {
  const rent = {type: 'expense', amount: 1250, category: 'Rent', date: TODAY};

  test('are added, moved and deleted, and a repeated create changes nothing', async () => {
    const shop = await server.addShop();
    const {id} = await shop.create('createExpense', rent);
    await shop.create('createExpense', {...rent, id, amount: 9});
    expect((await report(shop)).net).toBe(-1250);
    await shop.call('updateExpense', {
      params: {id},
      body: {version: 1, amount: 2000, date: '2026-07-14'},
    });
    expect(
      (await report(shop, '2026-07-14', TODAY)).days.map(day => day.expenses),
    ).toEqual([2000, 0]);
    const stale = await shop.attempt('deleteExpense', {
      params: {id},
      query: {version: 1},
    });
    expect(stale).toMatchObject({
      status: 409,
      body: {current: {amount: 2000, version: 2, category: 'Rent'}},
    });
    await shop.call('deleteExpense', {params: {id}, query: {version: 2}});
    expect(
      (await shop.attempt('createExpense', {body: {...rent, id}})).body.code,
    ).toBe('deleted');
    expect((await report(shop, '2026-07-14', TODAY)).expenses).toBe(0);
  });

  test('a repeated Idempotency-Key gets the first answer, and a read tells that it is applied', async () => {
    const shop = await server.addShop();
    const {id} = await shop.create('createExpense', rent);
    const edit = {
      params: {id},
      body: {version: 1, amount: 5},
      headers: {'idempotency-key': 'k1'},
    };
    const [first, second] = await Promise.all([
      shop.call('updateExpense', edit),
      shop.call('updateExpense', edit),
    ]);
    expect(second).toEqual(first);
    expect(
      (
        await shop.attempt('updateExpense', {
          ...edit,
          body: {version: 2, amount: 6},
        })
      ).status,
    ).toBe(422);
    const read = await shop.attempt('getDashboard', {
      headers: {'x-pending-keys': 'k0,k1'},
    });
    expect(read.headers.get('x-applied-keys')).toBe('k1');
  });

  test('pages cover a period once, newest first', async () => {
    const shop = await server.addShop();
    for (let day = 10; day <= 16; day++)
      await shop.create('createExpense', {
        ...rent,
        amount: day,
        date: `2026-07-${day}`,
      });
    const amounts = [];
    let cursor;
    do {
      const page = await shop.call('listTransactions', {
        query: {
          type: 'expense',
          from: '2026-07-11',
          to: TODAY,
          limit: 2,
          cursor,
        },
      });
      amounts.push(...page.items.map(item => item.amount));
      cursor = page.nextCursor;
    } while (cursor);
    expect(amounts).toEqual([15, 14, 13, 12, 11]);
  });

  test('may reach 10^12, while a price stops at a million; money fixes the currency', async () => {
    const shop = await server.addShop();
    await shop.call('updateShop', {body: {version: 1, currency: 'JPY'}});
    await shop.create('createExpense', {...rent, amount: 1e12});
    await shop.addProduct({price: 1_000_000});
    await expect(shop.addProduct({price: 1_000_001})).rejects.toThrow(
      'price: A price can be at most 1,000,000 JPY',
    );
    expect(
      (await shop.attempt('updateShop', {body: {version: 2, currency: 'EUR'}}))
        .body.fields,
    ).toHaveProperty('currency');
  });
});

test('bad input is named and changes nothing', async () => {
  const shop = await server.addShop();
  const other = await (await server.addShop()).addItem();
  const milk = await shop.addItem();
  const delivery = line => ({
    supplier: 'Dairy',
    date: TODAY,
    lines: [
      {itemId: milk.id, qty: 1, total: 1},
      {itemId: milk.id, qty: 1, total: 1, ...line},
    ],
  });
  const newShop = {name: 'Second', currency: 'EUR', timeZone: 'UTC'};
  for (const [route, body, field] of [
    ['createExpense', {amount: -5, date: TODAY}, 'amount'],
    ['createExpense', {amount: 12.5, date: TODAY}, 'amount'],
    ['createExpense', {amount: 1e12 + 1, date: TODAY}, 'amount'],
    ['createExpense', {amount: 5, date: '2026-02-30'}, 'date'],
    ['createStockItem', {name: 'x'.repeat(61), unit: 'g'}, 'name'],
    ['createStockItem', {name: '  ', unit: 'g'}, 'name'],
    ['createDelivery', delivery({qty: 1.0001}), 'lines.1.qty'],
    ['createDelivery', delivery({qty: 0}), 'lines.1.qty'],
    ['createDelivery', delivery({total: undefined}), 'lines.1.total'],
    ['createDelivery', delivery({itemId: other.id}), 'lines.1.itemId'],
    ['createDelivery', {...delivery(), otherCharges: -3}, 'otherCharges'],
    ['createDelivery', {...delivery(), date: '2026-07-16'}, 'date'],
    ['createMovement', {itemId: milk.id, qty: 5, reason: 'spilled'}, 'qty'],
    ['createShop', {...newShop, currency: 'EUX'}, 'currency'],
    ['createShop', {...newShop, timeZone: 'Mars/Base'}, 'timeZone'],
  ]) {
    const reply = await shop.attempt(route, {
      body: {id: randomUUID(), ...body},
    });
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([
      400,
      [field],
    ]);
  }
  const malformed = await fetch(`${server.url}/shops/${shop.id}/transactions`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${shop.owner.tokens.accessToken}`,
      'content-type': 'application/json',
    },
    body: '{"amount":',
  });
  expect([malformed.status, (await malformed.json()).message]).toEqual([
    400,
    'The body is not valid JSON.',
  ]);
  expect((await shop.call('listTransactions')).items).toEqual([]);
  expect((await shop.call('listStockItems')).items).toEqual([milk]);
  expect((await shop.addItem({name: '☕️🥛'.repeat(20)})).name).toBe(
    '☕️🥛'.repeat(20),
  );
});
