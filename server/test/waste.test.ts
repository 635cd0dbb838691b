import {randomUUID} from 'node:crypto';
import {DAY, toIso} from '@coffee/domain';
import {sql} from 'kysely';
import {beforeEach, expect, test} from 'vitest';
import {migrate} from '../src/db/migrate';
import {openSqlite} from '../src/db/sqlite';
import {serveForTests} from './serve';
import {stockProblems} from './stockProblems';

const server = serveForTests();
let shop, bun, milk;

beforeEach(async () => {
  shop = await server.addShop();
  bun = await shop.addItem({name: 'Bun', unit: 'pcs'});
  milk = await shop.addItem();
  await shop.deliver(
    [
      {itemId: bun.id, qty: 20, total: 2200},
      {itemId: milk.id, qty: 12000, total: 1428},
    ],
    {date: '2026-01-01'},
  );
});

const line = ({id}, qty, note = null) => ({itemId: id, qty, note});
const waste = (reason, lines, more?) =>
  shop.create('createWaste', {reason, lines, ...more});
const daysAgo = days => ({at: toIso(server.clock.now() - days * DAY)});
const balances = async () =>
  (await shop.call('listStockItems')).items.map(item => item.balance);
const report = (from = '2026-07-01') =>
  shop.call('getStockReport', {query: {from, to: '2026-07-31'}});

test('several items are written off once, and come back with one undo', async () => {
  const lines = [line(bun, 3), line(milk, 400, '2 × Latte'), line(milk, 100)];
  const other = await waste('unsold', [line(bun, 1)]);
  const sheet = await waste('unsold', lines);
  expect(await waste('unsold', lines, {id: sheet.id})).toMatchObject({
    reason: 'unsold',
    lines,
  });
  expect(await balances()).toEqual([16, 11500]);
  await shop.call('undoWaste', {params: sheet});
  await shop.call('undoWaste', {params: sheet});
  expect(await balances()).toEqual([19, 12000]);
  await shop.call('undoWaste', {params: other});
  expect(await report()).toMatchObject({wasted: 0, waste: []});
  expect(await stockProblems(server, shop)).toEqual([]);
});

test('one line is undone alone, and the rest after it', async () => {
  const sheet = await waste('expired', [line(bun, 3), line(milk, 400)]);
  const {items} = await shop.call('listMovements', {query: {itemId: bun.id}});
  await shop.call('undoMovement', {params: items[0]});
  expect(await balances()).toEqual([20, 11600]);
  await shop.call('undoWaste', {params: sheet});
  expect(await balances()).toEqual([20, 12000]);
});

test('a sheet with a bad line writes off nothing', async () => {
  const lines = [line(bun, 3), line({id: randomUUID()}, 1)];
  const {body} = await shop.attempt('createWaste', {
    body: {id: randomUUID(), reason: 'unsold', lines},
  });
  expect(body.fields).toHaveProperty(['lines.1.itemId']);
  expect(await balances()).toEqual([20, 12000]);
});

test('the report’s reasons add up to what was wasted, and follow a late delivery', async () => {
  await waste('unsold', [line(bun, 2)], daysAgo(1));
  // Each is worth 0.595 of a cent: rounded apart they would come to 3, not 2.
  await waste('spilled', [line(milk, 5)]);
  await waste('remade', [line(milk, 5)]);
  await shop.create('createMovement', {
    itemId: milk.id,
    qty: -5,
    reason: 'tasting',
  });
  expect(await report()).toMatchObject({
    wasted: 222,
    waste: [
      {reason: 'unsold', value: 220},
      {reason: 'remade', value: 1},
      {reason: 'tasting', value: 1},
      {reason: 'spilled', value: 0},
    ],
  });
  expect((await report('2026-07-15')).items[0].waste).toEqual([]);
  await shop.deliver([{itemId: bun.id, qty: 20, total: 2600}], {
    date: '2026-07-01',
  });
  expect((await report()).items[0]).toMatchObject({
    wasted: 240,
    waste: [{reason: 'unsold', qty: 2, value: 240}],
  });
});

test('the usual items are those most often thrown away in the last eight weeks', async () => {
  for (const days of [1, 60, 61, 62])
    await waste('unsold', [line(bun, 1)], daysAgo(days));
  for (const days of [2, 30])
    await waste('spilled', [line(milk, 1)], daysAgo(days));
  expect(await shop.call('getUsualWaste')).toEqual({
    itemIds: [milk.id, bun.id],
  });
});

test('SQLite reads a period’s waste from its own index alone', async () => {
  const database = openSqlite(':memory:');
  await migrate(database);
  const {rows} = await sql`explain query plan
    select "itemId", reason, qty, value from moves
    where shop = 1 and type = 'waste' and state = 'live' and date between '1' and '2'`.execute(
    database.db,
  );
  const usual = await sql`explain query plan
    select "itemId" from moves
    where shop = 1 and type = 'waste' and state = 'live' and date between '1' and '2' group by "itemId"`.execute(
    database.db,
  );
  await database.close();
  for (const [{detail}] of [rows, usual.rows])
    expect(detail).toContain(
      'COVERING INDEX moves_waste (shop=? AND date>? AND date<?)',
    );
});
