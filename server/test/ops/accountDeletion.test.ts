import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DAY} from '@coffee/domain';
import {expect, test} from 'vitest';
import {send} from '../harness';
import {serveForTests} from '../serve';
import {onPostgres} from '../storage';
import {fullShop} from './fullShop';
import {listen, PATIENTLY} from './processes';
import {readEverything} from './requests';

const server = serveForTests();
const remove = (owner, shopName) =>
  owner.attempt('deleteAccount', {body: {shopName}});

async function rowCounts() {
  const {db} = server.services.database;
  const counts = {};
  for (const {name} of await db.introspection.getTables()) {
    // Attempts are hashes that belong to no owner, and go within the hour.
    if (['signInAttempts', 'meta'].includes(name)) continue;
    counts[name] = (await db.selectFrom(name).selectAll().execute()).length;
  }
  return counts;
}

test('removes every record, photo and token at once, and nothing of another owner', async () => {
  const staying = await fullShop(server, 'Staying');
  const [counts, answers] = [await rowCounts(), await readEverything(staying)];
  const leaving = await fullShop(server, 'Leaving');
  const {owner} = leaving;
  await owner.addShop({name: 'Second'});
  await leaving.attempt('createCategory', {
    body: {id: leaving.id, name: 'Leaving'},
    headers: {'idempotency-key': 'k'},
  });
  const socket = await listen(server.url, owner.tokens.accessToken);

  expect((await remove(owner, 'Staying Café')).body.fields).toHaveProperty(
    'shopName',
  );
  expect((await remove(owner, 'Leaving Café')).status).toBe(200);

  expect(await rowCounts()).toEqual({...counts, deletedOwners: 1});
  expect(await readEverything(staying)).toEqual(answers);
  expect(
    (await send(server.url, owner.tokens.accessToken, 'listShops')).status,
  ).toBe(401);
  expect((await leaving.attempt('getServiceMenu')).status).toBe(401);
  await expect(owner.signIn()).rejects.toThrow('401');
  await expect.poll(() => socket.connected, PATIENTLY).toBe(false);
});

test.skipIf(onPostgres)(
  'leaves no trace in the files of the running server',
  async () => {
    const files = () =>
      readdirSync(server.dataDir)
        .map(name => readFileSync(path.join(server.dataDir, name), 'latin1'))
        .join('')
        .toLowerCase();
    const [shop, neighbour] = [
      await fullShop(server, 'Vanishing'),
      await server.addShop(),
    ];
    for (let i = 0; i < 100; i++) {
      await shop.addItem({name: `Vanishing ${i}`});
      await neighbour.addItem({name: `Lasting ${i}`});
    }
    expect(files().includes('vanishing')).toBe(true);
    await remove(shop.owner, shop.name);
    expect(
      ['vanishing', shop.id, shop.ownerId].filter(text =>
        files().includes(text),
      ),
    ).toEqual([]);
  },
);

test('a token of a deleted account is told so, however old, and no other token is', async () => {
  const [leaving, staying] = [await server.addOwner(), await server.addOwner()];
  const codeFor = async ({tokens}) =>
    (await send(server.url, tokens.accessToken, 'getAccount')).body.code;
  await remove(leaving, leaving.email);
  expect(await codeFor(leaving)).toBe('account_deleted');
  server.clock.advance(1000 * DAY);
  await server.restart();
  expect(await codeFor(leaving)).toBe('account_deleted');
  expect(await codeFor(staying)).toBe('unauthorized');
});

test('an owner without a shop types the e-mail address', async () => {
  const owner = await server.addOwner();
  expect((await remove(owner, 'Test Shop')).status).toBe(400);
  expect((await remove(owner, owner.email)).status).toBe(200);
});

test('succeeds while orders are arriving', async () => {
  const shop = await fullShop(server, 'Busy');
  const order = id => ({
    id,
    status: 'completed',
    placedAt: shop.createdAt,
    total: 350,
    lines: [],
  });
  const sell = i =>
    shop.attempt('sendOrders', {
      body: {orders: [order(`o${i}`)]},
      headers: {'idempotency-key': `k${i}`},
    });
  const replies = await Promise.all(
    Array.from({length: 20}, (_, i) =>
      i === 5 ? remove(shop.owner, shop.name) : sell(i),
    ),
  );
  expect(replies[5].status).toBe(200);
  expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
});
