import {
  bridgeOf,
  eachDay,
  Exact,
  HOUR,
  MINUTE,
  sumBy,
  toIso,
} from '@coffee/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {verifyBooks} from '../src/verify';
import {NOON, serveForTests} from './serve';

const server = serveForTests();
const WEEK = {from: '2026-07-09', to: '2026-07-15'};
const ADDITIVE = [
  'netSales',
  'costOfGoods',
  'otherExpenses',
  'profit',
  'salesTax',
  'purchaseTax',
  'net',
];

const between = (min, max) => fc.noBias(fc.integer({min, max}));
/** Steps happen in any order over the week, so most of them are late entries. */
const step = fc.record({
  does: fc.noBias(
    fc.constantFrom(
      ...'sell sell sell sell refund deliver deliver sendBack batch waste spend count correctCost rateShop rateProduct'.split(
        ' ',
      ),
    ),
  ),
  hoursAgo: between(1, 140),
  pick: between(0, 999),
  qty: between(1, 900),
  amount: between(3, 9000),
  rate: fc.noBias(fc.constantFrom(null, 0, 5.5, 8.875, 20)),
});

/** A shop to play steps in, which also notes every rate and order for a reference to go by. */
async function trading(currency) {
  const shop = await server.addShop({currency, timeZone: 'UTC', taxRate: 19});
  const items = [];
  for (const name of ['Milk', 'Beans', 'Syrup'])
    items.push((await shop.addItem({name})).id);
  const move = fields => shop.create('createMovement', fields);
  await move({
    itemId: items[0],
    qty: 777,
    reason: 'opening',
    unitCost: 0.1234,
    at: '2026-07-11T00:30:00Z',
  });
  const products = [];
  for (const [index, itemId] of items.entries())
    products.push(
      await shop.addProduct({
        name: `Drink ${index}`,
        price: 333 + 58 * index,
        recipe: [{itemId, qtyPerPortion: 17.5}],
      }),
    );
  const rates = [{date: '', rate: 19}];
  const [orders, refundable, returnable] = [[], [], []];

  async function play({does, hoursAgo, pick, qty, amount, rate}) {
    server.clock.advance(MINUTE);
    const at = toIso(server.clock.now() - hoursAgo * HOUR);
    const date = at.slice(0, 10);
    const [itemId, product] = [items[pick % 3], products[pick % 3]];
    const tax = pick % 2 ? Math.floor(amount / 7) : undefined;
    const later = than => (than > at ? than : at);
    const steps = {
      async sell() {
        const lines = [product, products[qty % 3]].map(
          ({id, name, price}, i) => ({productId: id, name, price, qty: 1 + i}),
        );
        const order = await shop.sell(product, 1, {
          placedAt: at,
          lines,
          total: amount,
          tax: pick % 5 ? undefined : tax,
        });
        orders.push(order);
        refundable.push(order);
      },
      async refund() {
        const order = refundable.pop();
        if (!order) return;
        order.refunds = [
          {
            id: 'r',
            amount: Math.min(amount, order.total),
            at: later(order.placedAt),
          },
        ];
        await shop.sell(product, 1, {
          ...order,
          revision: 2,
          paymentMethod: 'cash',
        });
      },
      async deliver() {
        returnable.push(
          await shop.deliver([{itemId, qty, total: amount}], {
            date,
            receivedAt: at,
            tax,
            otherCharges: pick % 40,
          }),
        );
      },
      async sendBack() {
        const delivery = returnable.pop();
        if (!delivery) return;
        const [line] = delivery.lines;
        const left = later(delivery.receivedAt);
        await shop.create('createReturn', {
          deliveryId: delivery.id,
          date: left.slice(0, 10),
          at: left,
          lines: [
            {
              itemId: line.itemId,
              qty: Math.floor(line.qty / 3),
              total: Math.ceil(line.total / 3),
            },
          ],
          tax: Math.floor(delivery.tax / 3),
        });
      },
      batch: () =>
        shop.create('createBatch', {
          itemId,
          qty,
          at,
          lines: [{itemId: items[(pick + 1) % 3], qty: 31}],
        }),
      waste: () => move({itemId, qty: -qty / 10, reason: 'spilled', at}),
      correctCost: () =>
        move({
          itemId,
          qty: 0,
          reason: 'cost_correction',
          unitCost: amount / 997,
        }),
      count: () => shop.count([{itemId, counted: qty}]),
      spend: () =>
        shop.create('createExpense', {
          type: 'expense',
          amount,
          tax,
          date,
          category: ['Rent', 'Wages'][qty % 2],
        }),
      async rateShop() {
        const {version} = await shop.call('getShop');
        await shop.call('updateShop', {
          body: {version, taxRate: rate, applyFrom: date},
        });
        rates.push({date, rate});
      },
      async rateProduct() {
        if (rate === product.taxRate) return;
        const body = {version: product.version, taxRate: rate, applyFrom: date};
        Object.assign(
          product,
          await shop.call('updateProduct', {params: product, body}),
        );
        rates.push({id: product.id, date, rate});
      },
    };
    await steps[does]();
  }
  return {shop, play, rates, orders};
}

/** The tax of one date, straight from the orders. */
function naiveTax({rates, orders}, date) {
  return sumBy(orders, ({placedAt, lines, total, refunds = [], ...order}) => {
    const rateOf = id =>
      rates.findLast(one => one.id === id && one.date <= placedAt)?.rate;
    const parts = lines.map(({productId, qty, price}) => {
      const rate = rateOf(productId) ?? rateOf(undefined) ?? 0;
      return new Exact(total * qty * price).times(rate).div(100 + rate);
    });
    const whole = sumBy(lines, line => line.qty * line.price);
    const tax =
      order.tax ??
      Exact.sum(...parts)
        .div(whole)
        .toDecimalPlaces(30)
        .round()
        .toNumber();
    const refunded = sumBy(refunds, ({at, amount}) =>
      at.startsWith(date) ? amount : 0,
    );
    return (
      (placedAt.startsWith(date) ? tax : 0) -
      Math.round((tax * refunded) / total)
    );
  });
}

test.each([
  ['EUR', 1],
  ['JPY', 2],
  ['KWD', 3],
])(
  'in %s, days add up to periods and the bridge from Net closes',
  {timeout: 120_000},
  async (currency, seed) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, {minLength: 60, maxLength: 60}),
        async steps => {
          server.clock.set(NOON);
          const {shop, play, ...noted} = await trading(currency);
          const profit = query => shop.call('getProfitReport', {query});
          for (const one of steps) {
            const before = one.does === 'correctCost' && (await profit(WEEK));
            await play(one);
            if (before) expect((await profit(WEEK)).profit).toBe(before.profit);
          }

          const days = [];
          for (const date of eachDay(WEEK)) {
            const day = await profit({from: date, to: date});
            expect(day.salesTax).toBe(naiveTax(noted, date));
            days.push(day);

            const query = {from: WEEK.from, to: date};
            const report = await profit(query);
            for (const figure of ADDITIVE)
              expect(report[figure], figure).toBe(
                sumBy(days, one => one[figure]),
              );

            const {net, sales, refunds} = await shop.call('getFinanceReport', {
              query,
            });
            expect(net + sumBy(Object.values(bridgeOf(report)), Number)).toBe(
              report.profit,
            );
            expect(
              sumBy(report.taxRates, rate => rate.sales - rate.refunds),
            ).toBe(sales - refunds);

            const {costOfGoods, used} = await shop.call('getStockReport', {
              query,
            });
            expect(report).toMatchObject({costOfGoods, goods: {used}});
            const {otherCharges} = await shop.call('getDeliveriesReport', {
              query,
            });
            expect(report.deliveryCharges).toBe(otherCharges);
          }
        },
      ),
      {seed, numRuns: 3, endOnFailure: true},
    );
    expect((await verifyBooks(server.services.database)).problems).toEqual([]);
  },
);
