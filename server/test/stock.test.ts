import {DAY, HOUR} from '@coffee/domain';
import {describe, expect, test} from 'vitest';
import {serveForTests} from './serve';
import {stockedShop} from './stockedShop';

const server = serveForTests();
const TODAY = '2026-07-15';

describe('average cost', () => {
  test.each([
    [12000, 1428, 0.119],
    [160, 152, 0.95],
  ])('%i for %i is worth what it cost', async (qty, total, avgCost) => {
    const s = await stockedShop(server);
    await s.deliver([{itemId: s.itemId, qty, total}]);
    expect(await s.held()).toMatchObject({
      balance: qty,
      avgCost,
      value: total,
      version: 1,
    });
    expect(await s.expenses()).toBe(total);
  });

  test.each([
    ['from a negative balance', [[-10], [5, 1000]], -5, 1000],
    [
      'over sales between deliveries',
      [[8, 1000], [4, 1600], [-10], [2, 600]],
      4,
      900,
    ],
  ])('%s', async (_, steps, balance, avgCost) => {
    const s = await stockedShop(server);
    for (const [qty, cost] of steps)
      await (qty > 0 ? s.receive(qty, cost) : s.use(-qty));
    expect(await s.held()).toMatchObject({balance, avgCost});
  });

  test('seventy sales of 0.1 leave exactly nothing', async () => {
    const s = await stockedShop(server);
    await s.receive(2, 463);
    await s.receive(5, 304);
    for (let i = 0; i < 70; i++) await s.use(0.1);
    expect(await s.held()).toMatchObject({balance: 0, value: 0});
    expect(await s.report()).toMatchObject({
      received: 2446,
      used: 2446,
      other: 0,
      closingValue: 0,
    });
  });

  test('a late delivery revalues the sale after it', async () => {
    const s = await stockedShop(server);
    await s.use(200, '2026-07-14T10:00:00Z');
    await s.receive(1000, 0.15, {date: '2026-07-13'});
    expect((await s.held()).balance).toBe(800);
    expect((await s.report('2026-07-14')).used).toBe(30);
    const {days} = await s.call('getBalanceHistory', {
      params: {id: s.itemId},
      query: {from: '2026-07-12', to: TODAY},
    });
    expect(days.map(day => day.balance)).toEqual([0, 1000, 800, 800]);
  });

  test('a correction applies from now on', async () => {
    const s = await stockedShop(server);
    await s.receive(10, 500);
    await s.use(2);
    await s.move(0, 'cost_correction', {unitCost: 50});
    await s.use(2);
    expect(await s.report()).toMatchObject({
      received: 5000,
      used: 1100,
      other: -3600,
      closingValue: 300,
    });
  });
});

describe('deliveries', () => {
  test('deleting one leaves cost as if it had never been entered', async () => {
    const s = await stockedShop(server);
    const {id} = await s.receive(100, 600);
    await s.receive(10, 310);
    await s.use(5);
    await s.call('deleteDelivery', {params: {id}, query: {version: 1}});
    expect(await s.held()).toMatchObject({balance: 5, avgCost: 310});
    expect(await s.report()).toMatchObject({
      received: 3100,
      used: 1550,
      other: 0,
    });
    expect((await s.movements()).map(m => m.qty)).toEqual([-5, 10, -100, 100]);
    expect(await s.expenses()).toBe(3100);
  });

  test('500 kg corrected to 500 g is right in the price history too', async () => {
    const s = await stockedShop(server, {unit: 'g'});
    const {id} = await s.deliver([
      {itemId: s.itemId, qty: 500_000, total: 1000},
    ]);
    await s.call('updateDelivery', {
      params: {id},
      body: {version: 1, lines: [{itemId: s.itemId, qty: 500, total: 1000}]},
    });
    expect(await s.held()).toMatchObject({balance: 500, avgCost: 2});
    expect(
      (await s.call('listPurchases', {params: {id: s.itemId}})).items,
    ).toMatchObject([{qty: 500, unitCost: 2}]);
  });

  test('other charges go into the expense, not the cost; suppliers ignore letter case', async () => {
    const s = await stockedShop(server);
    await s.receive(10, 100, {otherCharges: 190, supplier: 'Käserei'});
    const last = await s.receive(10, 100, {
      otherCharges: -50,
      supplier: 'KÄSEREI',
    });
    expect([(await s.held()).avgCost, await s.expenses()]).toEqual([100, 2140]);
    expect(
      await s.call('getDeliveriesReport', {query: {from: TODAY, to: TODAY}}),
    ).toMatchObject({
      total: 2140,
      suppliers: [{supplier: 'Käserei', total: 2140, count: 2}],
      items: [{qty: 20, total: 2000}],
    });
    expect(await s.call('getPurchasing')).toMatchObject({
      lastDeliveries: [{id: last.id}],
      lastPurchases: [{deliveryId: last.id}],
    });
  });

  test("the server's clock closes the window after 24 hours", async () => {
    const s = await stockedShop(server);
    const {id} = await s.receive(10, 100, {date: '2026-07-01'});
    server.clock.advance(23 * HOUR);
    await s.call('updateDelivery', {
      params: {id},
      body: {version: 1, supplier: 'Farm'},
    });
    expect(await s.movements()).toHaveLength(1);
    server.clock.advance(2 * HOUR);
    const refusals = [
      await s.attempt('updateDelivery', {
        params: {id},
        body: {version: 2, supplier: 'X'},
      }),
      await s.attempt('deleteDelivery', {params: {id}, query: {version: 2}}),
    ];
    expect(refusals.map(reply => reply.body.code)).toEqual([
      'edit_window_closed',
      'edit_window_closed',
    ]);
  });

  test('its expense changes on its own, and editing the delivery replaces it', async () => {
    const s = await stockedShop(server);
    const {id} = await s.receive(10, 100);
    const params = {id};
    expect(
      await s.call('updateExpense', {params, body: {version: 1, amount: 900}}),
    ).toMatchObject({deliveryTotal: 1000});
    expect(await s.call('getDelivery', {params})).toMatchObject({
      expenseChanged: true,
      expense: {amount: 900},
    });
    await s.call('deleteExpense', {params, query: {version: 2}});
    expect(await s.held()).toMatchObject({balance: 10, avgCost: 100});
    expect(
      await s.call('updateDelivery', {
        params,
        body: {version: 1, otherCharges: 5},
      }),
    ).toMatchObject({expenseChanged: false});
    expect(await s.expenses()).toBe(1005);
  });
});

describe('items and manual movements', () => {
  test('opening stock books no expense, and settles earlier sales in either order', async () => {
    const s = await stockedShop(server);
    await s.use(100, '2026-07-14T10:00:00Z');
    const {id} = await s.move(1000, 'opening', {unitCost: 0.2});
    await s.use(50, '2026-07-15T08:00:00Z');
    await s.use(10);
    expect(await s.held()).toMatchObject({
      balance: 990,
      avgCost: 0.2,
      canOpen: false,
    });
    expect((await s.movements()).map(m => m.qty)).toEqual([
      -10, 1000, 150, -50, -100,
    ]);
    expect(await s.expenses()).toBe(0);
    await expect(s.move(5, 'opening', {unitCost: 1})).rejects.toThrow(
      'has_history',
    );
    await s.call('undoMovement', {params: {id}});
    expect(await s.held()).toMatchObject({balance: -160, canOpen: true});
  });

  test('waste is valued at the average, and undone once', async () => {
    const s = await stockedShop(server);
    await s.receive(1000, 0.2);
    const {id} = await s.move(-500, 'spilled');
    await s.move(-500, 'spilled', {id});
    expect((await s.report()).wasted).toBe(100);
    for (let i = 0; i < 2; i++) await s.call('undoMovement', {params: {id}});
    expect([(await s.held()).balance, (await s.report()).wasted]).toEqual([
      1000, 0,
    ]);
  });

  test('the unit is fixed by a movement, which leaves the version alone', async () => {
    const s = await stockedShop(server);
    const {id} = await s.addItem({name: 'Sugar'});
    const params = {id};
    await s.call('updateStockItem', {params, body: {version: 1, unit: 'g'}});
    await s.create('createMovement', {itemId: id, qty: -1, reason: 'spilled'});
    expect(
      (
        await s.attempt('updateStockItem', {
          params,
          body: {version: 2, unit: 'ml'},
        })
      ).body.fields,
    ).toHaveProperty('unit');
    expect(
      (
        await s.call('updateStockItem', {
          params,
          body: {version: 2, name: 'Cream'},
        })
      ).name,
    ).toBe('Cream');
  });

  test("a size uses its own recipe or the product's; an archived item is passed over", async () => {
    const s = await stockedShop(server);
    const recipe = qtyPerPortion => [{itemId: s.itemId, qtyPerPortion}];
    const latte = await s.addProduct({
      recipe: recipe(200),
      sizes: [
        {label: 'Small', price: 300},
        {label: 'Large', price: 400, recipe: recipe(300)},
      ],
    });
    const line = (size, productId = latte.id) => ({
      productId,
      name: 'Drink',
      size,
      qty: 1,
      price: 100,
    });
    await s.sell(latte, 1, {
      lines: [line('Small'), line('large'), line(null, 'unknown')],
    });
    expect((await s.held()).balance).toBe(-500);
    await s.call('updateStockItem', {
      params: {id: s.itemId},
      body: {version: 1, archived: true},
    });
    await s.sell(latte);
    await s.call('updateStockItem', {
      params: {id: s.itemId},
      body: {version: 2, archived: false},
    });
    await s.sell(latte);
    expect((await s.held()).balance).toBe(-700);
    expect(await s.report()).toMatchObject({
      sales: 1050,
      productsWithoutRecipe: [{productId: 'unknown', qty: 1, sales: 100}],
    });
  });

  test('daily use counts sales and waste over the days since the item first moved', async () => {
    const s = await stockedShop(server);
    await s.use(300, '2026-07-11T10:00:00Z');
    await s.move(-100, 'spilled', {at: '2026-07-13T10:00:00Z'});
    await s.use(5000);
    expect((await s.call('getUsageReport')).items).toMatchObject([
      {itemId: s.itemId, dailyUse: 100},
    ]);
  });
});

describe('the low-stock alert', () => {
  const alerts = async s => (await s.call('listAlerts')).items;

  test('fires on crossing the minimum, once a day', async () => {
    const s = await stockedShop(server, {minLevel: 100});
    await s.receive(150, 1);
    await s.use(50);
    expect(await alerts(s)).toEqual([]);
    for (const wait of [0, HOUR, DAY]) {
      server.clock.advance(wait);
      await s.use(1);
      await s.use(1);
      await s.receive(2, 1);
    }
    expect(await alerts(s)).toMatchObject([
      {kind: 'low_stock', refId: s.itemId},
      {title: 'Milk is low'},
    ]);
  });

  test('judges a whole edit, and heeds the toggle', async () => {
    const s = await stockedShop(server, {minLevel: 100});
    const {id} = await s.receive(150, 1);
    await s.call('updateDelivery', {
      params: {id},
      body: {version: 1, lines: [{itemId: s.itemId, qty: 140, total: 1}]},
    });
    await s.call('updateShop', {body: {version: 1, lowStockAlerts: false}});
    await s.use(100);
    expect(await alerts(s)).toEqual([]);
    expect((await s.call('getDashboard')).lowStockCount).toBe(1);
  });
});

test('fifty sales at once each take their share', async () => {
  const s = await stockedShop(server);
  await Promise.all(Array.from({length: 50}, () => s.use(2)));
  expect((await s.held()).balance).toBe(-100);
});
