import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {expect, onTestFinished, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {PASSWORD, send, startTestServer} from '../harness';
import {storageForTest} from '../ops/processes';
import {NOON} from '../serve';
import {onPostgres} from '../storage';

test.skipIf(onPostgres)(
  'a format 1 product still writes off, and its old sales can be mended',
  async () => {
    const env = await storageForTest();
    const stored = new URL('../fixtures/format-1.sqlite.gz', import.meta.url);
    writeFileSync(
      path.join(env.DATA_DIR, 'shop.sqlite'),
      gunzipSync(readFileSync(stored)),
    );
    const server = await startTestServer({now: NOON, env});
    onTestFinished(server.stop);
    const login = {email: 'sample@example.com', password: PASSWORD};
    const {accessToken} = (await server.attempt('login', {body: login})).body;
    const params = {};
    const call = async (route, body?, token = accessToken) =>
      (await send(server.url, token, route, {params, body})).body;
    const first = async route => (await call(route)).items[0];
    params.shopId = (await first('listShops')).id;
    const {id, name, version, recipe} = await first('listProducts');
    params.id = id;

    const {key} = await call('createServiceKey', {id});
    const lines = [{productId: id, name, qty: 1, price: 350}];
    const order = {
      id: 'new',
      status: 'completed',
      placedAt: NOON,
      total: 350,
      lines,
    };
    await call('sendOrders', {orders: [order]}, key);
    expect((await first('listStockItems')).balance).toBe(8600);

    await call('updateProduct', {
      version,
      recipe: [{...recipe[0], qtyPerPortion: 150}],
      applyFrom: '2026-07-01',
    });
    expect((await first('listStockItems')).balance).toBe(8600 + 4 * 50);
    expect((await verifyBooks(server.services.database)).problems).toEqual([]);
  },
);
