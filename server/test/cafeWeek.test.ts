import {expect, test} from 'vitest';
import {CAFE_WEEK, hasCafeWeek, loadCafeWeek} from './cafeWeek';
import {serveForTests} from './serve';

const server = serveForTests();

test("a café's week gives its published figures", async ({skip}) => {
  skip(!hasCafeWeek, 'the cafe-week data set is not beside the repository');
  const shop = await server.addShop();
  expect((await loadCafeWeek(shop)).total).toBe(60684);
  expect(await shop.call('getFinanceReport', {query: CAFE_WEEK})).toMatchObject(
    {sales: 185745, orderCount: 389, averageCheck: 477},
  );
  expect((await shop.call('getStockReport', {query: CAFE_WEEK})).used).toBe(
    24729,
  );
  const {items} = await shop.call('listStockItems');
  expect(
    Object.fromEntries(items.map(item => [item.name, item.balance])),
  ).toMatchObject({
    'Barista caramel sauce': 90,
    'Barista chocolate syrup': 910,
    Cheddar: 180,
    'Cocoa powder': 3905,
    'Whole Milk': 5220,
    'Espresso beans': 1176,
  });
});
