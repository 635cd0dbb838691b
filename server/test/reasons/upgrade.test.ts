import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import Sqlite from 'better-sqlite3';
import {expect, onTestFinished, test} from 'vitest';
import {verifyBooks} from '../../src/verify';
import {PASSWORD, send, startTestServer} from '../harness';
import {storageForTest} from '../ops/processes';
import {NOON} from '../serve';
import {onPostgres} from '../storage';

test.skipIf(onPostgres)(
  'a rating stored in format 1 gets suggested reasons, and can be searched',
  async () => {
    const env = await storageForTest();
    const file = path.join(env.DATA_DIR, 'shop.sqlite');
    const stored = new URL('../fixtures/format-1.sqlite.gz', import.meta.url);
    writeFileSync(file, gunzipSync(readFileSync(stored)));
    new Sqlite(file)
      .exec("update feedback set comment = 'Lukewarm, and the lid leaked'")
      .close();

    const server = await startTestServer({now: NOON, env});
    onTestFinished(server.stop);
    const login = await server.attempt('login', {
      body: {email: 'sample@example.com', password: PASSWORD},
    });
    const read = async (route, request?) =>
      (await send(server.url, login.body.accessToken, route, request)).body;
    const params = {shopId: (await read('listShops')).items[0].id};
    const query = {search: 'lid', reason: 'packaging'};
    expect((await read('listFeedback', {params, query})).items).toMatchObject([
      {reasons: ['temperature', 'packaging'], reasonsFrom: 'suggested'},
    ]);
    expect((await verifyBooks(server.services.database)).problems).toEqual([]);
  },
);
