import {addDays} from '@coffee/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {serveForTests} from '../serve';
import {line, openCafe} from './cafe';

const server = serveForTests();
const [FIRST, DAYS, ORDERS_A_DAY] = ['2026-02-01', 28, 90];

const drink = fc.record({
  kind: fc.constantFrom('Regular', 'Large', 'Mocha'),
  qty: fc.constantFrom(1, 1, 1, 2),
  asks: fc.oneof(
    {weight: 2, arbitrary: fc.constant([])},
    {
      weight: 1,
      arbitrary: fc.shuffledSubarray(['oat', 'decaf', 'shot', 'ownCup'], {
        minLength: 1,
      }),
    },
  ),
});
const order = fc.record({
  drinks: fc.array(drink, {minLength: 1, maxLength: 3}),
  status: fc.constantFrom(
    ...Array(18).fill('completed'),
    'cancelled',
    'refunded',
  ),
});

/** What a barista takes from the shelf, written without the menu's rules. */
function make(shelf, {kind, qty, asks}) {
  const milk = {Regular: 200, Large: 300, Mocha: 150}[kind];
  shelf[asks.includes('oat') ? 'oat' : 'milk'] -= qty * milk;
  shelf[asks.includes('decaf') ? 'decaf' : 'beans'] -=
    qty * (asks.includes('shot') ? 27 : 18);
  if (kind !== 'Mocha' && !asks.includes('ownCup')) shelf.cups -= qty;
}

test('a month with options on a third of the drinks, counted each week, shows no variance', async () => {
  server.clock.set(`${FIRST}T05:00:00Z`);
  const cafe = await openCafe(server);
  const orders = fc.sample(order, {
    seed: 12,
    numRuns: DAYS * ORDERS_A_DAY,
    unbiased: true,
  });
  const drinks = orders.flatMap(one => one.drinks);
  expect(
    drinks.filter(one => one.asks.length > 0).length / drinks.length,
  ).toBeCloseTo(1 / 3, 1);
  const weekly = {
    milk: 300_000,
    oat: 80_000,
    beans: 28_000,
    decaf: 9000,
    cups: 1000,
  };
  const shelf = {milk: 0, oat: 0, beans: 0, decaf: 0, cups: 0};

  for (let day = 0; day < DAYS; day++) {
    const date = addDays(FIRST, day);
    server.clock.set(`${date}T06:00:00Z`);
    if (day % 7 === 0) {
      const lines = Object.entries(weekly).map(([name, qty]) => {
        shelf[name] += qty;
        return {itemId: cafe.ids[name], qty, total: 20_000 + 37 * day};
      });
      await cafe.deliver(lines);
    }
    server.clock.set(`${date}T18:00:00Z`);
    const sent = orders.splice(0, ORDERS_A_DAY).map((one, index) => {
      if (one.status !== 'cancelled')
        for (const made of one.drinks) make(shelf, made);
      const at = `${date}T${10 + (index % 7)}:${10 + (index % 50)}:00Z`;
      return {
        id: `${date}-${index}`,
        status: one.status,
        placedAt: at,
        ...(one.status === 'refunded' && {completedAt: at}),
        total: 1000,
        lines: one.drinks.map(({kind, qty, asks}) =>
          line(kind === 'Mocha' ? cafe.mocha : cafe.latte, {
            qty,
            size: kind === 'Mocha' ? undefined : kind,
            options: asks.map(name => cafe[name]),
          }),
        ),
      };
    });
    expect(await cafe.call('sendOrders', {body: {orders: sent}})).toEqual({
      accepted: ORDERS_A_DAY,
      rejected: [],
      warnings: [],
    });
    if (day % 7 === 6) {
      const {lines} = await cafe.count(
        Object.entries(shelf).map(([name, counted]) => ({
          itemId: cafe.ids[name],
          counted,
        })),
      );
      expect(lines.map(one => one.counted - one.expected)).toEqual([
        0, 0, 0, 0, 0,
      ]);
    }
  }

  const report = await cafe.call('getStockReport', {
    query: {from: FIRST, to: cafe.today()},
  });
  expect(report).toMatchObject({countVariance: 0, productsWithoutRecipe: []});
  expect((await verifyBooks(server.services.database)).problems).toEqual([]);
});
