import {HOUR, inPeriod, localDate, sumBy, toIso} from '@coffee/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {serveForTests} from '../serve';

const server = serveForTests();
const ZONE = 'Europe/Berlin';
/** The history reaches back over a new year, and the periods cut its months in different places. */
const NOW = '2027-01-03T10:00:00Z';
const PERIODS = [
  ['2022-03-01', '2027-12-31'],
  ['2026-01-02', '2026-12-30'],
  ['2026-12-31', '2027-01-01'],
  ['2027-01-02', '2027-01-31'],
];

const small = fc.nat(99);
const step = fc.record({
  kind: fc.constantFrom(
    ...['sell', 'sell', 'sell', 'sell', 'revise', 'revise', 'redo'],
    ...['deliver', 'deliver', 'undeliver', 'waste', 'count', 'tax'],
  ),
  hoursAgo: fc.nat(140),
  pick: small,
  amount: fc.integer({min: 1, max: 99_999}),
  lines: fc.array(
    fc.record({
      product: small,
      qty: small,
      large: fc.boolean(),
      shot: fc.boolean(),
    }),
    {maxLength: 3},
  ),
});

/** Plays the steps through the API, and notes the recipes that each order should have used. */
async function play(currency, steps) {
  const shop = await server.addShop({currency});
  const items = [];
  for (const name of ['Milk', 'Beans'])
    items.push((await shop.addItem({name})).id);
  const recipeOf = uses =>
    uses.flatMap((qtyPerPortion, i) =>
      qtyPerPortion ? {itemId: items[i], qtyPerPortion} : [],
    );
  const recipesOf = uses => ({
    recipe: recipeOf(uses),
    sizes: [
      {label: 'Large', price: 5, recipe: recipeOf(uses.map(qty => 2 * qty))},
    ],
  });
  const products = [];
  for (const uses of [
    [200, 18],
    [150.5, 18],
    [0, 9],
  ]) {
    const name = `Drink ${products.length}`;
    products.push({
      ...(await shop.addProduct({name, ...recipesOf(uses)})),
      uses,
    });
  }
  const {id: optionId} = await shop.create('createOption', {
    group: 'Coffee',
    name: 'Shot',
    price: 1,
    productIds: products.map(({id}) => id),
    add: recipeOf([0, 7]),
  });

  const [orders, deliveries] = [[], []];
  let {version} = shop;
  async function send(order, lines) {
    order.lines = lines.map(line => ({
      ...line,
      product: products[line.product % 4],
      qty: 1 + (line.qty % 3),
    }));
    const sent = order.lines.map(({product, qty, large, shot}) => ({
      productId: product?.id,
      name: 'Line',
      size: large ? 'Large' : null,
      qty,
      price: large ? 421 : 333,
      options: shot ? [{optionId, name: 'Shot'}] : [],
    }));
    order.revision++;
    const body = {orders: [{...order, recipes: undefined, lines: sent}]};
    expect((await shop.call('sendOrders', {body})).rejected).toEqual([]);
  }

  for (const {kind, hoursAgo, pick, amount, lines} of steps) {
    const at = toIso(server.clock.now() - hoursAgo * HOUR);
    const date = localDate(Date.parse(at), ZONE);
    const one = list => list[pick % list.length];
    if (kind === 'sell') {
      const id = `order ${orders.length}`;
      const order = {id, status: 'completed', placedAt: at, total: amount};
      // A revision too uses the recipes of the moment when the sale was booked.
      const recipes = new Map(products.map(product => [product, product.uses]));
      orders.push({...order, revision: 0, recipes});
      await send(orders.at(-1), lines);
    } else if (kind === 'revise' && one(orders)) {
      await send(one(orders), lines);
    } else if (kind === 'redo') {
      const product = one(products);
      product.uses = [amount % 3 && amount / 1000, 1 + (amount % 20)];
      await shop.call('updateProduct', {
        params: product,
        body: {
          version: product.version++,
          ...recipesOf(product.uses),
          applyFrom: date,
        },
      });
      for (const order of orders) {
        if (localDate(Date.parse(order.placedAt), ZONE) >= date)
          order.recipes.set(product, product.uses);
      }
    } else if (kind === 'deliver') {
      const bought = items.map(itemId => ({itemId, qty: 701, total: amount}));
      deliveries.push(await shop.deliver(bought, {date, receivedAt: at}));
    } else if (kind === 'undeliver' && deliveries.length > 1) {
      await shop.call('deleteDelivery', {
        params: deliveries.pop(),
        query: {version: 1},
      });
    } else if (kind === 'waste') {
      await shop.create('createMovement', {
        itemId: one(items),
        qty: -5,
        reason: 'spilled',
        at,
      });
    } else if (kind === 'count') {
      await shop.count([{itemId: one(items), counted: amount}]);
    } else if (kind === 'tax') {
      await shop.call('updateShop', {
        body: {version: version++, taxRate: pick % 25, applyFrom: date},
      });
    }
  }
  return {shop, items, orders};
}

/** Each line with what it cost, at the unit costs of its order's public movements. */
async function costedLines({shop, items, orders}) {
  const {items: movements} = await shop.call('listMovements', {
    query: {kind: 'sale_writeoff', limit: 500},
  });
  return orders.flatMap(({id, placedAt, lines, recipes}) => {
    const took = ({product, large, shot, qty}, i) =>
      qty *
      ((recipes.get(product)?.[i] ?? 0) * (large ? 2 : 1) +
        (shot && i === 1 ? 7 : 0));
    const unitCosts = items.map((itemId, i) => {
      const own = movements.filter(m => m.refId === id && m.itemId === itemId);
      expect(own.length).toBeLessThan(2);
      expect(0 - (own[0]?.qty ?? 0)).toBeCloseTo(
        sumBy(lines, line => took(line, i)),
      );
      return own[0]?.unitCost ?? 0;
    });
    return lines.map(line => ({
      ...line,
      date: localDate(Date.parse(placedAt), ZONE),
      cost: sumBy([0, 1], i => took(line, i) * unitCosts[i]),
    }));
  });
}

test.each(['EUR', 'JPY', 'KWD'])(
  'in %s, products cost what their lines took, and add up to sales and to what was used',
  {timeout: 120_000},
  currency =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, {minLength: 45, maxLength: 60}),
        async steps => {
          server.clock.set(NOW);
          const played = await play(currency, steps);
          const lines = await costedLines(played);
          for (const [from, to] of PERIODS) {
            const read = name => played.shop.call(name, {query: {from, to}});
            const mix = await read('getProductsReport');
            const {sales, used} = await read('getStockReport');
            const sum = (rows, figure) => sumBy(rows, row => row[figure]);
            const sizes = mix.products.flatMap(product => product.sizes);
            for (const rows of [[mix], mix.products, mix.categories, sizes])
              expect([sum(rows, 'sales'), sum(rows, 'cost')]).toEqual([
                sales,
                used,
              ]);
            for (const rows of [mix.hours, mix.weekdays, mix.paymentMethods])
              expect(sum(rows, 'sales')).toBe(sales);
            expect(mix.tax).toBe((await read('getProfitReport')).salesTax);

            const sold = lines.filter(line => inPeriod(line.date, {from, to}));
            function expectSame(row, own) {
              expect(row.qty).toBe(sum(own, 'qty'));
              // The stock report rounds each of the two items, and the rows follow it.
              expect(Math.abs(row.cost - sum(own, 'cost'))).toBeLessThan(1.01);
            }
            expectSame(mix, sold);
            for (const row of mix.products) {
              const own = sold.filter(
                line => (line.product?.id ?? null) === row.productId,
              );
              expectSame(row, own);
              for (const option of row.options)
                expectSame(
                  option,
                  own.filter(line => line.shot),
                );
              for (const size of row.sizes.filter(({label}) => label))
                expectSame(
                  size,
                  own.filter(line => line.large),
                );
            }
          }
          expect(
            (await verifyBooks(server.services.database)).problems,
          ).toEqual([]);
        },
      ),
      {seed: currency.charCodeAt(0), numRuns: 4, endOnFailure: true},
    ),
);
