import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {onPostgres} from '../storage';
import {fullShop} from './fullShop';
import {runCli, serveProcess, storageForTest} from './processes';

/** Each kind of write, and the route that reads it back. */
const writersFor = shop => ({
  getOrder: () => shop.sell(shop.product, 2),
  getDelivery: () =>
    shop.deliver([{itemId: shop.ids.itemId, qty: 1000, total: 119}]),
  getTransaction: () =>
    shop.create('createExpense', {amount: 1250, date: shop.today()}),
  getMovement: () =>
    shop.create('createMovement', {
      itemId: shop.ids.itemId,
      qty: -5,
      reason: 'spilled',
    }),
});

async function expectKept(shop, acknowledged, env) {
  for (const [read, id] of acknowledged) await shop.call(read, {params: {id}});
  expect(await runCli(['verify'], env)).toMatchObject({code: 0});
}

test(
  'killed 50 times under load, the server loses no acknowledged write',
  {timeout: 900_000},
  async () => {
    const env = await storageForTest();
    const server = await serveProcess(env);
    const shop = await fullShop(server);
    const acknowledged = [];
    for (let kill = 0; kill < 50; kill++) {
      const writers = Object.entries(writersFor(shop));
      const enough = acknowledged.length + 4;
      let killing;
      const ends = await Promise.allSettled(
        writers.map(async ([read, write]) => {
          for (;;) {
            acknowledged.push([read, (await write()).id]);
            // Varying the delay moves the kill through the steps of a write.
            if (acknowledged.length >= enough)
              killing ??= sleep(kill % 17).then(() =>
                server.process.stop('SIGKILL'),
              );
          }
        }),
      );
      await killing;
      for (const {reason} of ends)
        expect(reason.message).toMatch(/fetch failed|terminated/);
      await server.start();
    }
    expect(acknowledged.length).toBeGreaterThanOrEqual(200);
    await expectKept(shop, acknowledged, env);
  },
);

// A limit on file size fails writes partway as a full disk does, and needs no privileges.
test.skipIf(onPostgres)(
  'with no room to write, the server says so, keeps reading and damages nothing',
  async () => {
    const env = await storageForTest();
    const server = await serveProcess(env);
    const shop = await fullShop(server);
    await server.process.stop();
    await server.start({prefix: 'ulimit -f 2048;'});
    const acknowledged = [];
    const body = {
      supplier: 'Dairy',
      date: shop.today(),
      lines: [{itemId: shop.ids.itemId, qty: 1000, total: 119}],
    };
    let reply;
    do {
      body.id = randomUUID();
      reply = await shop.attempt('createDelivery', {body});
      if (reply.status === 201) acknowledged.push(['getDelivery', body.id]);
    } while (reply.status === 201);
    expect(reply).toMatchObject({status: 507, body: {code: 'storage_full'}});
    expect((await shop.item()).balance).toBe(8800 + 1000 * acknowledged.length);

    await server.process.stop('SIGKILL');
    await server.start();
    await expectKept(shop, acknowledged, env);
    expect(
      (await shop.attempt('getDelivery', {params: {id: body.id}})).status,
    ).toBe(404);
    expect((await shop.attempt('createDelivery', {body})).status).toBe(201);
  },
);
