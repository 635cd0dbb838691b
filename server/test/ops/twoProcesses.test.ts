import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {describe, expect, onTestFinished, test} from 'vitest';
import {send} from '../harness';
import {onPostgres, queryPostgres} from '../storage';
import {jpegForm} from './fullShop';
import {startMailServer} from './mailServer';
import {
  listen,
  PATIENTLY,
  runCli,
  serveProcess,
  storageForTest,
} from './processes';

/** Both start at once on an empty database. The shop's client talks to the first. */
async function startTwo(extra = {}) {
  const env = {...(await storageForTest()), ...extra};
  const {DATA_DIR} = await storageForTest();
  const [first, second] = await Promise.all([
    serveProcess(env),
    serveProcess({...env, DATA_DIR}),
  ]);
  const shop = await first.addShop();
  return {env, first, second, shop, tokens: shop.owner.tokens};
}

describe.runIf(onPostgres)('two processes on PostgreSQL', () => {
  test('share sign-ins, photos and the throttle', async () => {
    const {first, second, shop, tokens} = await startTwo();
    const body = {refreshToken: tokens.refreshToken};
    const {photoUrl} = await shop.call('uploadPhoto', {body: await jpegForm()});
    const next = (await second.attempt('refresh', {body})).body;
    const params = {id: photoUrl.split('/').pop()};
    expect(
      (await send(second.url, next.accessToken, 'getPhoto', {params})).status,
    ).toBe(200);

    const socket = await listen(second.url, next.accessToken);
    expect((await first.attempt('refresh', {body})).status).toBe(401);
    await expect.poll(() => socket.connected, PATIENTLY).toBe(false);

    const guess = {body: {email: shop.owner.email, password: 'a guess'}};
    const replies = await Promise.all(
      Array.from({length: 20}, (_, i) =>
        [first, second][i % 2].attempt('login', guess),
      ),
    );
    expect(replies.filter(reply => reply.status === 401)).toHaveLength(8);
  });

  test('book racing orders once, and raise one alert for every socket and the webhook', async () => {
    const posted = [];
    const hook = createServer(async (request, response) => {
      posted.push(await json(request));
      response.end();
    }).listen(0, '127.0.0.1');
    await once(hook, 'listening');
    onTestFinished(() => void hook.close());
    const {env, first, second, shop, tokens} = await startTwo({
      PUSH_WEBHOOK_URL: `http://127.0.0.1:${hook.address().port}`,
    });
    const milk = await shop.addItem({minLevel: 9000});
    await shop.deliver([{itemId: milk.id, qty: 10_000, total: 1190}]);
    const latte = await shop.addProduct({
      recipe: [{itemId: milk.id, qtyPerPortion: 200}],
    });
    const sockets = await Promise.all(
      [first, second].map(({url}) => listen(url, tokens.accessToken)),
    );
    for (const socket of sockets) await socket.emitWithAck('join', shop.id);

    const lines = [{productId: latte.id, name: 'Latte', qty: 1, price: 350}];
    const sending = Array.from({length: 20}, (_, i) => {
      const orders = [
        {
          id: `o${i}`,
          status: 'completed',
          placedAt: new Date().toISOString(),
          total: 350,
          lines,
        },
      ];
      return [first, second].map(({url}) =>
        send(url, shop.key, 'sendOrders', {body: {orders}}),
      );
    });
    expect(
      (await Promise.all(sending.flat())).map(reply => reply.status),
    ).toEqual(Array(40).fill(200));

    expect((await shop.item(milk)).balance).toBe(6000);
    for (const {heard} of sockets) {
      await expect
        .poll(
          () =>
            heard.changed.filter(({topics}) => topics.includes('orders'))
              .length,
          PATIENTLY,
        )
        .toBe(40);
      await expect
        .poll(() => heard.alert, PATIENTLY)
        .toMatchObject([{kind: 'low_stock'}]);
    }
    await expect.poll(() => posted.length, PATIENTLY).toBe(1);
    expect(await runCli(['verify'], env)).toMatchObject({code: 0});
    expect(
      await Promise.all([first.process.stop(), second.process.stop()]),
    ).toEqual([0, 0]);
    expect(posted).toHaveLength(1);
  });

  test('outlive the loss of their database connections', async () => {
    const {env, second, shop, tokens} = await startTwo();
    const stale = await listen(second.url, tokens.accessToken);
    await queryPostgres(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      env.DATABASE_URL,
    );
    await expect.poll(() => stale.connected, PATIENTLY).toBe(false);
    const socket = await listen(second.url, tokens.accessToken);
    await socket.emitWithAck('join', shop.id);
    await shop.addItem();
    await expect.poll(() => socket.heard.changed.length, PATIENTLY).toBe(1);
  });

  test('mail a burst of alerts once', async () => {
    const smtp = await startMailServer();
    onTestFinished(smtp.stop);
    const {env, first, second, shop} = await startTwo({SMTP_URL: smtp.url});
    const feedback = ['a', 'b'].map(id => ({
      id,
      orderId: id,
      rating: 1,
      createdAt: shop.createdAt,
    }));
    await shop.call('sendFeedback', {body: {feedback}});
    const both = act => Promise.all([first, second].map(act));
    await both(server => server.process.stop());
    // Ages the burst, so that both find it due as they start.
    await queryPostgres(
      'update alerts set "createdAt" = "createdAt" - 60000',
      env.DATABASE_URL,
    );
    await both(server => server.start());
    const subjects = () => smtp.mailFor(shop.owner.email).map(m => m.subject);
    await expect.poll(subjects, PATIENTLY).not.toEqual([]);
    await both(server => server.process.stop());
    expect(subjects()).toEqual(['2 low ratings at Test Shop']);
  });
});
