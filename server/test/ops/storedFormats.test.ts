import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {sumBy} from '@coffee/domain';
import {expect, onTestFinished, test} from 'vitest';
import {readFormat} from '../../src/db/migrate';
import {verifyBooks} from '../../src/verify';
import {PASSWORD, send, startTestServer} from '../harness';
import {NOON, serveForTests} from '../serve';
import {onPostgres, queryPostgres} from '../storage';
import {storageForTest} from './processes';

const folder = new URL('../fixtures/', import.meta.url);
const stored = readdirSync(folder).filter(name => name.startsWith('format-'));
const fresh = serveForTests();
const tablesOf = server =>
  server.services.database.db.introspection.getTables();

test('the current format has a stored database', async () => {
  expect(stored).toContain(
    `format-${await readFormat(fresh.services.database.db)}.sqlite.gz`,
  );
});

const unpacked = name => gunzipSync(readFileSync(new URL(name, folder)));

/** Starts a server on a stored database, checks its books, and gives a way to read as its owner. */
async function open(name) {
  const env = await storageForTest();
  if (onPostgres)
    await queryPostgres(unpacked(name).toString(), env.DATABASE_URL);
  else writeFileSync(path.join(env.DATA_DIR, 'shop.sqlite'), unpacked(name));
  const server = await startTestServer({now: NOON, env});
  onTestFinished(server.stop);
  expect(
    await tablesOf(server),
    'A change of tables needs a migration',
  ).toEqual(await tablesOf(fresh));
  expect((await verifyBooks(server.services.database)).problems).toEqual([]);
  const login = await server.attempt('login', {
    body: {email: 'sample@example.com', password: PASSWORD},
  });
  return async (route, request?) =>
    (await send(server.url, login.body.accessToken, route, request)).body;
}

/** Format 1 gave a count a correction for every late entry. */
function withCorrectionsSummed({items}) {
  const late = items.filter(one => one.reason === 'late_entry');
  return {
    items: items.filter(one => !late.includes(one)),
    qty: sumBy(late, one => one.qty).toFixed(3),
    value: sumBy(late, one => one.value).toFixed(6),
  };
}

// Release 0.1.0 wrote this database and gave these answers. It holds a delivery from before
// opening stock, several late sales behind one count, reversals and overlapping shifts.
test('a format 1 shop with late entries gives every figure that it gave then', async () => {
  const name = `late-entries-1.${onPostgres ? 'postgres' : 'sqlite'}`;
  const read = await open(`${name}.gz`);
  const answers = JSON.parse(unpacked(`${name}.json.gz`));
  for (const [route, request, answer] of answers) {
    // It was what recipes used as a share of sales, and is now the cost of goods as a share of net sales.
    delete answer.costShare;
    const fold =
      route === 'listMovements' ? withCorrectionsSummed : same => same;
    expect
      .soft(fold(await read(route, request)), route)
      .toMatchObject(fold(answer));
  }

  const [, {params}, {items}] = answers[0];
  expect(items[0]).toMatchObject({name: 'Beans', balance: 21_863.354});
  const beans = await read('correctOpening', {
    params: {...params, id: items[0].id},
    body: {version: 1, qty: 3000},
  });
  expect(beans.balance).toBe(1863.354);
});

test.skipIf(onPostgres).each(stored)(
  '%s opens with its books intact',
  async name => {
    const read = await open(name);
    const params = {shopId: (await read('listShops')).items[0].id};
    const query = {from: '2026-07-01', to: '2026-07-31'};
    expect(await read('getFinanceReport', {params, query})).toMatchObject({
      sales: 1050,
      expenses: name.startsWith('format-1') ? 2678 : 3218,
    });
    expect((await read('listStockItems', {params})).items[0]).toMatchObject({
      balance: 8800,
      avgCost: 0.119,
    });
    expect((await read('listShifts', {params})).items).toMatchObject([
      {revenue: 1050, averageRating: 2},
    ]);
  },
);
