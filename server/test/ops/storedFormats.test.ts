import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {expect, onTestFinished, test} from 'vitest';
import {readFormat} from '../../src/db/migrate';
import {verifyBooks} from '../../src/verify';
import {PASSWORD, send, startTestServer} from '../harness';
import {NOON, serveForTests} from '../serve';
import {onPostgres} from '../storage';
import {storageForTest} from './processes';

const folder = new URL('../fixtures/', import.meta.url);
const stored = readdirSync(folder).filter(name => name.endsWith('.sqlite.gz'));
const fresh = serveForTests();
const tablesOf = server =>
  server.services.database.db.introspection.getTables();

test('the current format has a stored database', async () => {
  expect(stored).toContain(
    `format-${await readFormat(fresh.services.database.db)}.sqlite.gz`,
  );
});

test.skipIf(onPostgres).each(stored)(
  '%s opens with its books intact',
  async name => {
    const env = await storageForTest();
    writeFileSync(
      path.join(env.DATA_DIR, 'shop.sqlite'),
      gunzipSync(readFileSync(new URL(name, folder))),
    );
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
    const read = async (route, request?) =>
      (await send(server.url, login.body.accessToken, route, request)).body;
    const params = {shopId: (await read('listShops')).items[0].id};
    const query = {from: '2026-07-01', to: '2026-07-31'};
    expect(await read('getFinanceReport', {params, query})).toMatchObject({
      sales: 1050,
      expenses: 2678,
    });
    expect((await read('listStockItems', {params})).items).toMatchObject([
      {balance: 8800, avgCost: 0.119},
    ]);
    expect((await read('listShifts', {params})).items).toMatchObject([
      {revenue: 1050, averageRating: 2},
    ]);
  },
);
