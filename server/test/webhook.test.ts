import {createHmac} from 'node:crypto';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {DAY, HOUR, MINUTE} from '@coffee/domain';
import {expect, onTestFinished, test} from 'vitest';
import {startWebhook} from '../src/features/alerts/webhook';
import {openServices} from '../src/server';
import {startTestServer} from './harness';
import {NOON} from './serve';
import {rating, withTeam} from './teamShop';

async function startRelay() {
  const relay = {status: 200, posts: [], url: ''};
  const http = createServer(async (request, response) => {
    const body = await text(request);
    relay.posts.push({headers: request.headers, body, ...JSON.parse(body)});
    response.writeHead(relay.status).end();
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  onTestFinished(() => void http.close().closeAllConnections());
  relay.url = `http://127.0.0.1:${http.address().port}/alerts`;
  return relay;
}

async function startShop(env = {}) {
  const server = await startTestServer({now: NOON, env});
  onTestFinished(() => server.stop());
  return {server, shop: await withTeam(await server.addShop())};
}

/** The webhook of another process on the same database. */
async function worker(server, relay) {
  const settings = {...server.services.settings, PUSH_WEBHOOK_URL: relay.url};
  const services = await openServices(settings, {clock: server.clock.now});
  const webhook = await startWebhook(services, () => {});
  let stopped;
  const stop = () =>
    (stopped ??= webhook.stop().then(() => services.database.close()));
  onTestFinished(stop);
  return {flush: webhook.flush, stop};
}

const isSigned = ({headers, body}, secret) =>
  headers['x-webhook-signature'] ===
  `sha256=${createHmac('sha256', secret).update(`${headers['x-webhook-timestamp']}.${body}`).digest('hex')}`;

test('both kinds of alert are posted, signed, with the owner’s device tokens alone', async () => {
  const relay = await startRelay();
  const secret = 'a secret of the operator';
  const {server, shop} = await startShop({
    PUSH_WEBHOOK_URL: relay.url,
    PUSH_WEBHOOK_SECRET: secret,
  });
  const device = {token: 'device-1', platform: 'ios'};
  await shop.call('registerPushToken', {body: device});
  await (
    await server.addOwner()
  ).call('registerPushToken', {body: {...device, token: 'device-2'}});
  const milk = await shop.addItem({minLevel: 900});
  await shop.deliver([{itemId: milk.id, qty: 1000, total: 119}]);
  await shop.sell(
    await shop.addProduct({recipe: [{itemId: milk.id, qtyPerPortion: 200}]}),
  );
  await shop.send('feedback', rating('a', 2, NOON));

  await expect
    .poll(() => relay.posts.map(post => post.alert.kind).sort(), {
      timeout: 20_000,
    })
    .toEqual(['low_rating', 'low_stock']);
  for (const post of relay.posts) {
    expect(post).toMatchObject({
      id: post.headers['x-webhook-id'],
      shop: {id: shop.id, name: shop.name},
      tokens: [device],
    });
    expect(isSigned(post, secret)).toBe(true);
  }
});

test('a failed post is retried with back-off, also after a restart, until it is taken', async () => {
  const relay = await startRelay();
  const {server, shop} = await startShop();
  await shop.send('feedback', rating('a', 2, NOON));
  relay.status = 503;
  let webhook = await worker(server, relay);
  const postsAfter = async wait => {
    server.clock.advance(wait);
    await webhook.flush();
    return relay.posts.length;
  };
  expect(await postsAfter(0)).toBe(1);
  expect(await postsAfter(29_000)).toBe(1);
  expect(await postsAfter(1000)).toBe(2);
  expect(await postsAfter(59_000)).toBe(2);
  await webhook.stop();
  relay.status = 204;
  webhook = await worker(server, relay);
  expect(await postsAfter(MINUTE)).toBe(3);
  expect(await postsAfter(2 * HOUR)).toBe(3);

  const secret = readFileSync(
    path.join(server.dataDir, 'webhook-secret'),
    'utf8',
  );
  expect(relay.posts.every(post => isSigned(post, secret))).toBe(true);
  expect(new Set(relay.posts.map(post => post.id)).size).toBe(1);
});

test('retries go on for a day, and then stop', async () => {
  const relay = await startRelay();
  const {server, shop} = await startShop();
  await shop.send('feedback', rating('a', 2, NOON));
  relay.status = 500;
  const webhook = await worker(server, relay);
  for (const wait of [0, DAY - MINUTE, HOUR, HOUR]) {
    server.clock.advance(wait);
    await webhook.flush();
  }
  expect(relay.posts).toHaveLength(2);
});

test('two processes post each alert once', async () => {
  const relay = await startRelay();
  const {server, shop} = await startShop();
  const workers = [await worker(server, relay), await worker(server, relay)];
  await shop.rate(shop.mia, [1, 1, 2, 2, 3, 3], NOON);
  await Promise.all(workers.map(({flush}) => flush()));
  expect(relay.posts).toHaveLength(6);
  expect(new Set(relay.posts.map(post => post.id)).size).toBe(6);
});
