import {bridgeOf, HOUR} from '@coffee/domain';
import {afterEach, describe, expect, test} from 'vitest';
import {verifyBooks} from '../src/verify';
import {serveForTests} from './serve';

const server = serveForTests();
const TODAY = '2026-07-15';
const JULY = {from: '2026-07-01', to: '2026-07-31'};
const on = date => ({from: date, to: date});
const noon = day => `2026-07-${day}T10:00:00Z`;
const problems = async () =>
  (await verifyBooks(server.services.database)).problems;

async function shopWith(fields?) {
  const shop = await server.addShop(fields);
  return {
    ...shop,
    profit: (query = JULY) => shop.call('getProfitReport', {query}),
    async change(body) {
      const {version} = await shop.call('getShop');
      return shop.call('updateShop', {body: {version, ...body}});
    },
    async taxOn(...days) {
      const reports = days.map(day =>
        shop.call('getProfitReport', {query: on(`2026-07-${day}`)}),
      );
      return (await Promise.all(reports)).map(report => report.salesTax);
    },
  };
}

const lineOf = ({id, name, price}, qty = 1) => ({
  productId: id,
  name,
  price,
  qty,
});

afterEach(async () => expect(await problems()).toEqual([]));

describe('profit', () => {
  test('a day with tax, freight, a refund, waste, a count and rent', async () => {
    const shop = await shopWith({taxRate: 20});
    const {id: itemId} = await shop.addItem();
    await shop.deliver([{itemId, qty: 10_000, total: 1000}], {
      otherCharges: 200,
      tax: 240,
    });
    const latte = await shop.addProduct({
      price: 360,
      recipe: [{itemId, qtyPerPortion: 200}],
    });
    for (let sold = 0; sold < 9; sold++) await shop.sell(latte);
    await shop.sell(latte, 1, {
      ...(await shop.sell(latte)),
      status: 'refunded',
    });
    await shop.create('createMovement', {itemId, qty: -500, reason: 'spilled'});
    await shop.count([{itemId, counted: 7000}]);
    await shop.create('createExpense', {
      type: 'expense',
      amount: 1200,
      tax: 200,
      category: 'Rent',
      date: TODAY,
    });

    const report = await shop.profit();
    expect(report).toMatchObject({
      net: 600,
      netSales: 2700,
      costOfGoods: 300,
      otherExpenses: 1200,
      profit: 1200,
      salesTax: 540,
      purchaseTax: 440,
      goods: {used: 200, wasted: 50, countLosses: 50, other: 0},
      categories: [{category: 'Rent', amount: 1000}],
      deliveryCharges: 200,
      taxRates: [{taxRate: 20, sales: 3600, refunds: 360, tax: 540}],
    });
    expect(bridgeOf(report)).toEqual({
      taxCollected: -540,
      taxPaid: 440,
      stockBought: 1000,
      stockUsed: -300,
    });
    expect(await shop.call('getStockReport', {query: JULY})).toMatchObject({
      costOfGoods: 300,
      costShare: 300 / 2700,
    });
  });

  test('beans received on the last day of a month lower net, not profit', async () => {
    const shop = await shopWith();
    const {id: itemId} = await shop.addItem({name: 'Beans', unit: 'g'});
    await shop.deliver([{itemId, qty: 21_000, total: 50_000}], {
      date: '2026-06-30',
    });
    expect(
      await shop.profit({from: '2026-06-01', to: '2026-06-30'}),
    ).toMatchObject({net: -50_000, profit: 0});
  });

  test('what was sold before its first delivery costs what that delivery says', async () => {
    const shop = await shopWith();
    const {id: itemId} = await shop.addItem({name: 'Cups', unit: 'pcs'});
    await shop.sell(
      await shop.addProduct({recipe: [{itemId, qtyPerPortion: 1}]}),
      10,
    );
    expect(await shop.profit()).toMatchObject({
      costOfGoods: 0,
      itemsWithoutCost: [{itemId, name: 'Cups', qty: 10}],
    });
    await shop.deliver([{itemId, qty: 20, unitCost: 100}]);
    expect(await shop.profit()).toMatchObject({
      costOfGoods: 1000,
      itemsWithoutCost: [],
    });
  });

  test('opening stock, what it settles and a cost correction do not move it by a cent', async () => {
    const shop = await shopWith();
    const {id: itemId} = await shop.addItem();
    const move = fields => shop.create('createMovement', {itemId, ...fields});
    await move({qty: 104, reason: 'opening', unitCost: 0.1});
    await move({qty: 0, reason: 'cost_correction', unitCost: 0.198});
    expect(await shop.profit()).toMatchObject({costOfGoods: 0, profit: 0});

    await shop.deliver([{itemId, qty: 2000, total: 300}], {date: '2026-07-10'});
    const latte = await shop.addProduct({
      recipe: [{itemId, qtyPerPortion: 200}],
    });
    await shop.sell(latte, 1, {placedAt: noon(11)});
    expect(await shop.profit()).toMatchObject({costOfGoods: 30, profit: 320});
    expect(await shop.profit(on(TODAY))).toMatchObject({
      costOfGoods: 0,
      profit: 0,
    });
  });

  test('names sales without a recipe and stock without a cost, until they are cured', async () => {
    const shop = await shopWith();
    const {id: itemId} = await shop.addItem();
    await shop.create('createMovement', {itemId, qty: 1000, reason: 'opening'});
    server.clock.advance(HOUR);
    const latte = await shop.addProduct();
    await shop.sell(latte, 2);
    expect((await shop.profit()).productsWithoutRecipe).toMatchObject([
      {name: 'Latte', qty: 2, sales: 700},
    ]);

    await shop.call('updateProduct', {
      params: latte,
      body: {
        version: 1,
        recipe: [{itemId, qtyPerPortion: 200}],
        applyFrom: TODAY,
      },
    });
    expect(await shop.profit()).toMatchObject({
      productsWithoutRecipe: [],
      itemsWithoutCost: [{name: 'Milk', qty: 400}],
    });

    await shop.call('correctOpening', {
      params: {id: itemId},
      body: {version: 1, qty: 1000, unitCost: 0.1},
    });
    expect(await shop.profit()).toMatchObject({
      costOfGoods: 40,
      itemsWithoutCost: [],
    });
  });
});

describe('tax in sales', () => {
  test('a discount is shared over the lines, each at its own rate', async () => {
    const shop = await shopWith({taxRate: 20});
    const drink = await shop.addProduct({price: 360});
    const cake = await shop.addProduct({name: 'Cake', price: 240, taxRate: 0});
    await shop.sell(drink, 1, {
      total: 500,
      lines: [lineOf(drink), lineOf(cake)],
    });
    expect(await shop.profit()).toMatchObject({
      salesTax: 50,
      taxRates: [
        {taxRate: 20, sales: 300, tax: 50},
        {taxRate: 0, sales: 200, tax: 0},
      ],
    });
  });

  test('an order’s own tax wins, and a refund takes its own or the order’s share', async () => {
    const shop = await shopWith();
    const box = await shop.addProduct({price: 10_000});
    const refunds = [
      {id: 'a', amount: 3000, at: noon(11)},
      {id: 'b', amount: 1000, at: noon(12), tax: 1},
    ];
    await shop.sell(box, 1, {placedAt: noon(10), tax: 700, refunds});
    expect((await shop.profit()).taxRates).toMatchObject([
      {taxRate: null, tax: 489},
    ]);
    await shop.change({taxRate: 20, applyFrom: '2026-07-01'});
    expect(await shop.taxOn(10, 11, 12)).toEqual([700, -210, -1]);
  });

  test('a rate applies from its date, and changes no total', async () => {
    const shop = await shopWith();
    expect(shop).toMatchObject({taxRate: null, taxFrom: null, hasTax: false});
    const latte = await shop.addProduct({price: 660});
    for (const day of [10, 12, 15])
      await shop.sell(latte, 1, {placedAt: noon(day)});
    const finance = await shop.call('getFinanceReport', {query: JULY});
    const after = async patch => {
      await shop.change(patch);
      return shop.taxOn(10, 12, 15);
    };

    expect(await after({taxRate: 20})).toEqual([0, 0, 110]);
    expect(await after({taxRate: 20, applyFrom: '2026-07-01'})).toEqual([
      110, 110, 110,
    ]);
    expect(await after({taxRate: 10, applyFrom: '2026-07-12'})).toEqual([
      110, 60, 60,
    ]);
    expect(await after({name: 'Renamed', taxRate: 10})).toEqual([110, 60, 60]);
    expect(await after({applyFrom: '2026-07-13'})).toEqual([110, 110, 60]);
    expect(await after({taxRate: 25, applyFrom: '2026-08-01'})).toEqual([
      110, 110, 60,
    ]);
    expect(await after({taxRate: null, applyFrom: '2026-07-11'})).toEqual([
      110, 0, 0,
    ]);
    expect(await shop.call('getFinanceReport', {query: JULY})).toEqual(finance);
  });

  test('a product’s rate covers the id matched to it, and outlives the product', async () => {
    const shop = await shopWith({taxRate: 20});
    const cake = await shop.addProduct({name: 'Cake', price: 660});
    await shop.sell(cake, 1, {placedAt: noon(10)});
    await shop.sell(cake, 1, {placedAt: noon(12)});
    await shop.sell({...cake, id: 'sku-1'}, 1, {placedAt: noon(13)});
    await shop.call('updateProduct', {
      params: cake,
      body: {version: 1, taxRate: 10, applyFrom: '2026-07-11'},
    });
    expect(await shop.taxOn(10, 12, 13)).toEqual([110, 60, 110]);

    await shop.call('setMatch', {
      body: {kind: 'product', sent: 'sku-1', name: 'Cake', to: cake.id},
    });
    await shop.call('deleteProduct', {params: cake, query: {version: 2}});
    await shop.sell(cake, 1, {placedAt: noon(14)});
    expect(await shop.taxOn(10, 12, 13, 14)).toEqual([110, 60, 60, 60]);
  });

  test('a refund keeps the rate of its sale, and its date in a new time zone', async () => {
    const shop = await shopWith();
    const latte = await shop.addProduct({price: 660});
    const sale = await shop.sell(latte, 1, {placedAt: noon(10)});
    await shop.sell(latte, 1, {
      ...sale,
      status: 'refunded',
      refundedAt: '2026-07-12T22:30:00Z',
    });
    await shop.change({timeZone: 'America/New_York'});
    await shop.change({taxRate: 20, applyFrom: '2026-07-01'});
    await shop.change({taxRate: 10, applyFrom: '2026-07-11'});
    expect(await shop.taxOn(10, 12, 13)).toEqual([110, 0, -110]);
  });

  test('a shop has tax once only a product does, which customers are not told', async () => {
    const shop = await shopWith();
    await shop.addProduct({taxRate: 8.875});
    expect(await shop.call('getShop')).toMatchObject({
      taxRate: null,
      hasTax: true,
    });
    expect((await shop.call('listProducts')).items).toMatchObject([
      {taxRate: 8.875},
    ]);
    expect((await shop.call('getServiceMenu')).products[0]).not.toHaveProperty(
      'taxRate',
    );
  });

  test.each([-1, 100.01, 7.00001, '20'])(
    'refuses the rate %j',
    async taxRate => {
      const shop = await shopWith();
      const {status, body} = await shop.attempt('updateShop', {
        body: {version: 1, taxRate},
      });
      expect([status, Object.keys(body.fields)]).toEqual([400, ['taxRate']]);
    },
  );

  test('verify finds a day whose tax is off by one', async () => {
    const shop = await shopWith({taxRate: 20});
    await shop.sell(await shop.addProduct());
    const shift = by =>
      server.services.database.db
        .updateTable('taxDays')
        .set(eb => ({salesTax: eb('salesTax', '+', by)}))
        .execute();
    await shift(1);
    expect((await problems().finally(() => shift(-1))).join()).toMatch(
      /Sales of 2026-07-15 .*: salesTax/,
    );
  });
});
