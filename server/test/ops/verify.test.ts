import {sql} from 'kysely';
import {beforeAll, expect, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {serveForTests} from '../serve';
import {fullShop} from './fullShop';
import {runCli} from './processes';

const server = serveForTests();
const problems = async () =>
  (await verifyBooks(server.services.database)).problems;
let shop;
beforeAll(async () => {
  shop = await fullShop(server);
});

async function whileOffByOne(table, column, look) {
  const type = sql.raw(
    ['avgCost', 'value', 'used'].includes(column) ? 'text' : 'bigint',
  );
  const shift = by =>
    sql`update ${sql.table(table)} set ${sql.ref(column)} = cast(cast(${sql.ref(column)} as bigint) + ${sql.lit(by)} as ${type})`.execute(
      server.services.database.db,
    );
  await shift(1);
  return look().finally(() => shift(-1));
}

test.each([
  [
    'stockItems',
    'balance',
    /milk: balance is 8800001, but the records give 8800000/,
  ],
  ['stockItems', 'avgCost', /milk: avgCost/],
  ['moves', 'qty', /milk, movement .* on 2026-07-15: balance/],
  ['moves', 'value', /milk, movement .* on 2026-07-15: value/],
  ['writeOffs', 'qty', /milk, movement .* on 2026-07-15: balance/],
  ['stockDays', 'used', /milk on 2026-07-15: used/],
  ['moneyDays', 'expenses', /Money on 2026-07-15: expenses/],
  ['transactions', 'amount', /Money on 2026-07-15: sales/],
  ['orders', 'total', /Orders booked on 2026-07-15/],
  ['shiftTotals', 'cashTaken', /shiftTotals of Sample-shift/],
  ['staffDays', 'revenue', /staffDays of 2026-07-15/],
  ['feedback', 'minute', /ratingMonths of 2026-07-01/],
])('finds %s.%s off by one', async (table, column, problem) => {
  expect(await problems()).toEqual([]);
  expect((await whileOffByOne(table, column, problems)).join('\n')).toMatch(
    problem,
  );
});

test('the command exits with 1 and names the shop', async () => {
  const result = await whileOffByOne('moneyDays', 'sales', () =>
    runCli(['verify'], server.storageEnv),
  );
  expect(result).toEqual({
    code: 1,
    output: expect.stringContaining('Sample Café: Money on'),
  });
});

test('passes a long ledger with late orders and a deleted delivery', async () => {
  const lines = [
    {productId: shop.product.id, name: 'Latte', qty: 1, price: 350},
  ];
  for (let batch = 0; batch < 5; batch++) {
    const placedAt = `2026-07-1${4 - batch}T08:00:00Z`;
    const orders = Array.from({length: 500}, (_, i) => ({
      id: `${batch}-${i}`,
      status: 'completed',
      placedAt,
      total: 350,
      lines,
    }));
    await shop.call('sendOrders', {body: {orders}});
  }
  const {id, version} = await shop.deliver(
    [{itemId: shop.ids.itemId, qty: 500, total: 99}],
    {date: '2026-07-12'},
  );
  await shop.call('deleteDelivery', {params: {id}, query: {version}});
  expect(await problems()).toEqual([]);
});
