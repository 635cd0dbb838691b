import {DAY, HOUR, sumBy, toIso} from '@coffee/domain';
import {sql} from 'kysely';
import {afterEach, expect, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {CAFE_WEEK, hasCafeWeek, loadCafeWeek} from '../cafeWeek';
import {line, openCafe} from '../menu/cafe';
import {serveForTests} from '../serve';

const server = serveForTests();
const JULY = {from: '2026-07-01', to: '2026-07-31'};
const problems = async () =>
  (await verifyBooks(server.services.database)).problems;
afterEach(async () => expect(await problems()).toEqual([]));

const mixOf = (shop, query = JULY) => shop.call('getProductsReport', {query});
const costs = async shop =>
  Object.fromEntries(
    (await mixOf(shop)).products.map(({name, cost}) => [name, cost]),
  );

/** Milk costs 1.00 a litre, oat milk 2.00, and beans 20.00 a kilo. A latte costs 0.56, and a mocha 0.51. */
async function stockedCafe(milk = 100_000) {
  const cafe = await openCafe(server);
  const {ids} = cafe;
  await cafe.deliver(
    [
      {itemId: ids.milk, qty: milk, unitCost: 0.1},
      {itemId: ids.oat, qty: 10_000, unitCost: 0.2},
      {itemId: ids.beans, qty: 10_000, unitCost: 2},
    ],
    {date: '2026-06-01'},
  );
  return cafe;
}

test('a product has its sizes and options beneath it', async () => {
  const cafe = await stockedCafe();
  const {latte, mocha, oat, shot} = cafe;
  await cafe.order(
    [
      line(latte, {size: 'large', qty: 2, price: 520, options: [oat, shot]}),
      line(latte, {size: 'Regular', price: 400, options: [oat]}),
      line(latte, {size: 'Regular'}),
      line(mocha),
    ],
    {total: 2140},
  );
  expect(await mixOf(cafe)).toMatchObject({
    qty: 5,
    sales: 2140,
    cost: 411,
    categories: [{name: 'Coffee', qty: 5, sales: 2140, margin: 1729}],
    products: [
      {
        productId: latte.id,
        name: 'Latte',
        qty: 4,
        sales: 1790,
        cost: 360,
        margin: 1430,
        sizes: [
          {label: 'Large', qty: 2, sales: 1040, cost: 228},
          {label: 'Regular', qty: 2, sales: 750, cost: 132},
        ],
        options: [
          {name: 'Oat', qty: 3, sales: 1440, cost: 304},
          {name: 'Extra shot', qty: 2, sales: 1040, cost: 228},
        ],
      },
      {name: 'Mocha', cost: 51, sizes: [{label: null}], options: []},
    ],
  });
});

test('a discount is shared, margins leave out tax, and sales with no product share a row', async () => {
  const cafe = await stockedCafe();
  const cake = await cafe.addProduct({name: 'Cake', taxRate: 0});
  await cafe.order([line(cafe.latte, {price: 360}), line(cake, {price: 240})], {
    total: 500,
  });
  await cafe.order([{name: 'Deposit', qty: 1, price: 50}], {total: 50});
  await cafe.order([], {
    total: 70,
    status: 'refunded',
    completedAt: toIso(server.clock.now()),
  });
  await cafe.order([line(cake)], {status: 'cancelled'});
  await cafe.call('updateShop', {
    body: {version: cafe.version, taxRate: 20, applyFrom: JULY.from},
  });
  const mix = await mixOf(cafe);
  expect(mix).toMatchObject({sales: 620, margin: 194, marginShare: 0.776});
  expect(mix.products).toMatchObject([
    {name: 'Latte', sales: 300, tax: 50, margin: 194, marginShare: 0.776},
    {name: 'Cake', qty: 1, sales: 200, tax: 0, cost: 0, margin: null},
    {productId: null, categoryId: null, qty: 1, sales: 120},
  ]);
});

test('each sale costs the average of its moment, also once a late entry has changed that', async () => {
  const cafe = await stockedCafe(3000);
  await cafe.order([line(cafe.latte, {qty: 10})]);
  server.clock.advance(HOUR);
  await cafe.deliver([{itemId: cafe.ids.milk, qty: 1000, unitCost: 0.3}]);
  server.clock.advance(HOUR);
  await cafe.order([line(cafe.mocha, {qty: 10})]);
  expect(await costs(cafe)).toEqual({Latte: 200 + 360, Mocha: 300 + 360});

  const late = await cafe.deliver(
    [{itemId: cafe.ids.milk, qty: 3000, unitCost: 0.5}],
    {date: '2026-07-10'},
  );
  expect(await costs(cafe)).toEqual({Latte: 600 + 360, Mocha: 450 + 360});
  await cafe.call('deleteDelivery', {params: late, query: {version: 1}});
  expect(await costs(cafe)).toEqual({Latte: 560, Mocha: 660});
});

test('a revision moves the cost with its line, though the order takes the same beans', async () => {
  const cafe = await stockedCafe();
  const {order} = await cafe.order([line(cafe.latte)]);
  await cafe.send({...order, revision: 2, lines: [line(cafe.mocha)]});
  expect(await costs(cafe)).toEqual({Mocha: 51});
});

test('a redone recipe changes its own product alone, even where an archived item gave nothing', async () => {
  const cafe = await stockedCafe();
  const archive = (archived, version) =>
    cafe.call('updateStockItem', {
      params: {id: cafe.ids.beans},
      body: {version, archived},
    });
  await archive(true, 1);
  await cafe.order([line(cafe.latte), line(cafe.mocha)]);
  await archive(false, 2);
  expect(await costs(cafe)).toEqual({Latte: 20, Mocha: 15});
  await cafe.editProduct(cafe.mocha, {
    recipe: cafe.recipe({milk: 100, beans: 20}),
    applyFrom: JULY.from,
  });
  expect(await costs(cafe)).toEqual({Latte: 20, Mocha: 50});
});

test('matches and renames join rows, and a deleted product keeps its own', async () => {
  const cafe = await stockedCafe();
  const {latte, mocha} = cafe;
  await cafe.order([line(latte, {size: 'Large'})]);
  await cafe.order([line({id: 'sku-7', name: 'CAFE LAT'}, {size: 'Large'})]);
  await cafe.order([line(mocha)]);
  expect(await costs(cafe)).toEqual({Latte: 66, 'CAFE LAT': 0, Mocha: 51});

  await cafe.call('setMatch', {
    body: {kind: 'product', sent: 'sku-7', name: 'CAFE LAT', to: latte.id},
  });
  await cafe.editProduct(latte, {
    name: 'Caffè latte',
    sizes: [latte.sizes[0], {...latte.sizes[1], label: 'Grande'}],
  });
  await cafe.order([line(latte, {size: 'Grande'})]);
  await cafe.call('deleteProduct', {params: mocha, query: {version: 1}});
  expect(await mixOf(cafe)).toMatchObject({
    products: [
      {name: 'Caffè latte', sizes: [{label: 'Grande', qty: 3, cost: 198}]},
      {productId: mocha.id, name: 'Mocha', categoryId: null, cost: 51},
    ],
    categories: [{name: 'Coffee'}, {name: 'Not on the menu', sales: 1000}],
  });
});

test('a margin that a dearer ingredient lowered is pointed out, and one that a discount lowered is not', async () => {
  const cafe = await stockedCafe(3500);
  const {latte, mocha} = cafe;
  const espresso = await cafe.addProduct({
    name: 'Espresso',
    price: 100,
    recipe: cafe.recipe({beans: 18}),
  });
  const placedAt = toIso(server.clock.now() - 35 * DAY);
  for (const product of [latte, mocha, espresso])
    await cafe.sell(product, 10, {placedAt});
  await cafe.deliver([{itemId: cafe.ids.milk, qty: 9000, unitCost: 0.15}]);
  await cafe.sell(latte, 10);
  await cafe.sell(mocha, 10, {total: 2000});
  await cafe.sell(espresso, 10);
  const {products} = await mixOf(cafe);
  expect(products.map(product => product.marginFall)).toEqual([
    {
      marginShareBefore: 0.84,
      itemId: cafe.ids.milk,
      itemName: 'milk',
      unit: 'ml',
      unitCostBefore: 0.1,
      unitCost: 0.15,
    },
    null,
    null,
  ]);
});

test("sales fall in the hours and weekdays of the shop's clock, and stay there when its zone changes", async () => {
  const cafe = await stockedCafe();
  const {latte} = cafe;
  await cafe.sell(latte, 1, {placedAt: '2026-07-12T22:30:00Z'});
  await cafe.sell(latte, 2, {placedAt: '2026-07-12T06:59:00Z'});
  const order = await cafe.sell(latte, 4, {
    placedAt: '2026-07-13T06:00:00Z',
    paymentMethod: 'card',
  });
  await cafe.call('updateShop', {
    body: {version: cafe.version, timeZone: 'Asia/Kathmandu'},
  });
  await cafe.send({...order, revision: 2, paymentMethod: 'cash'});
  const {hours, weekdays, paymentMethods} = await mixOf(cafe);
  expect(hours.filter(one => one.sales)).toEqual([
    {hour: 0, orderCount: 1, sales: 350},
    {hour: 8, orderCount: 2, sales: 2100},
  ]);
  expect(weekdays.map(one => one.sales)).toEqual([1750, 0, 0, 0, 0, 0, 700]);
  expect(paymentMethods).toEqual([
    {paymentMethod: 'cash', orderCount: 1, sales: 1400},
    {paymentMethod: 'online', orderCount: 2, sales: 1050},
  ]);
});

test.each([
  ['sold', 'Sales by product in 2026-07 differ'],
  ['cost', 'Costs by product in 2026-07 differ'],
  ['hours', 'Sales by hour in 2026-07 differ'],
])('verify finds a wrong total of kind %s', async (kind, problem) => {
  const cafe = await stockedCafe();
  await cafe.sell(cafe.latte);
  const move = (from, to) =>
    sql`update tallies set span = ${to} where kind = ${kind} and span = ${from}`.execute(
      server.services.database.db,
    );
  await move('2026-07', '2026-08');
  expect((await problems()).join()).toContain(problem);
  await move('2026-08', '2026-07');
});

test("the products of a café's week add up to its published figures", async ({
  skip,
}) => {
  skip(!hasCafeWeek, 'the cafe-week data set is not beside the repository');
  const shop = await server.addShop();
  await loadCafeWeek(shop);
  const {products} = await mixOf(shop, CAFE_WEEK);
  expect(sumBy(products, product => product.sales)).toBe(185745);
  expect(sumBy(products, product => product.cost)).toBe(24729);
});
