import {expect, test} from 'vitest';
import {serveForTests} from './serve';

const server = serveForTests();

test("last week is counted up to the same time on the shop's clock, also across a clock change", async () => {
  server.clock.set('2026-04-01T08:30:00Z');
  const shop = await server.addShop();
  const latte = await shop.addProduct();
  expect((await shop.call('getDashboard')).lastWeek).toBeNull();

  await shop.sell(latte, 1, {placedAt: '2026-03-24T22:59:00Z'});
  await shop.sell(latte, 1, {placedAt: '2026-03-25T06:00:00Z'});
  await shop.sell(latte, 2, {placedAt: '2026-03-25T09:30:00Z'});
  await shop.sell(latte, 4, {placedAt: '2026-03-25T09:31:00Z'});
  await shop.sell(latte, 8, {
    placedAt: '2026-03-25T07:00:00Z',
    status: 'cancelled',
  });
  expect((await shop.call('getDashboard')).lastWeek).toEqual({
    revenue: 1050,
    orderCount: 2,
    averageCheck: 525,
    dayRevenue: 2450,
  });
});

test('it counts the items below zero and the overdue invoices', async () => {
  const shop = await server.addShop();
  const milk = await shop.addItem();
  const beans = await shop.addItem({name: 'Beans', minLevel: 500});
  const recipe = [{itemId: milk.id, qtyPerPortion: 200}];
  await shop.sell(await shop.addProduct({recipe}));
  for (const dueDate of ['2026-07-14', '2026-07-15']) {
    await shop.deliver([{itemId: beans.id, qty: 100, total: 300}], {
      date: '2026-07-01',
      dueDate,
    });
  }
  expect(await shop.call('getDashboard')).toMatchObject({
    lowStockCount: 2,
    negativeStockCount: 1,
    overdueInvoices: {count: 1, total: 300},
  });
});
