import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {request} from 'node:http';
import {expect, test} from 'vitest';
import {PASSWORD, send} from '../harness';
import {onPostgres} from '../storage';
import {fullShop} from './fullShop';
import {
  launch,
  listen,
  PATIENTLY,
  runCli,
  serveProcess,
  storageForTest,
} from './processes';
import {readEverything} from './requests';

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://user:hidden@db/shop'],
  ['DATABASE_URL', 'postgres://user:hidden@localhost/shop?host=/nonexistent'],
  ['SMTP_URL', 'user:hidden@mail'],
  ['PUBLIC_URL', 'https://example.com/shop'],
  ['TRUST_PROXY', 'yes'],
  ['DATA_DIR', '/dev/null/data'],
])('a bad %s gets one line that names it: %s', async (name, value) => {
  const {code, output} = await runCli(['serve'], {
    ...(await storageForTest()),
    [name]: value,
  });
  expect(code).toBe(1);
  expect(output.trim().split('\n')).toEqual([expect.stringContaining(name)]);
  expect(output).not.toContain('hidden');
});

test('owner add refuses a short password, a bad address and a repeat', async () => {
  const env = await storageForTest();
  const add = (email, password) =>
    runCli(['owner', 'add', email], env, password);
  expect(await add('ana@example.com', 'short')).toEqual({
    code: 1,
    output: expect.stringMatching(/at least 8/),
  });
  expect(await add('ana', PASSWORD)).toEqual({
    code: 1,
    output: expect.stringMatching(/e-mail/),
  });
  expect((await add('ana@example.com', PASSWORD)).code).toBe(0);
  expect(await add('ANA@example.com', PASSWORD)).toEqual({
    code: 1,
    output: expect.stringMatching(/exists/),
  });
});

test('owner password lets a locked-out owner back in, and ends the old sign-ins', async () => {
  const env = await storageForTest();
  const server = await serveProcess(env);
  const {email, tokens} = await server.addOwner();
  const password = 'a new password';
  expect(
    (await runCli(['owner', 'password', 'nobody@example.com'], env, password))
      .code,
  ).toBe(1);
  expect((await runCli(['owner', 'password', email], env, password)).code).toBe(
    0,
  );
  expect((await server.attempt('refresh', {body: tokens})).status).toBe(401);
  expect(
    (await server.attempt('login', {body: {email, password}})).status,
  ).toBe(200);
});

test.skipIf(onPostgres)(
  'the demo prints its sign-in and links, and leaves real data alone',
  {timeout: 300_000},
  async () => {
    const {DATA_DIR} = await storageForTest();
    const demo = launch(['demo'], {
      DATA_DIR,
      DATABASE_URL: 'postgres://localhost/real?host=/nonexistent',
    });
    const [url, email, password] = await Promise.all(
      ['Open', 'E-mail', 'Password'].map(label =>
        demo.printed(new RegExp(`${label}: +(.+)\n`)),
      ),
    );
    const {body} = await send(url, null, 'login', {body: {email, password}});
    expect(
      (await send(url, body.accessToken, 'listShops')).body.items,
    ).toHaveLength(1);
    await send(url, null, 'requestMagicLink', {body: {email}});
    const token = await demo.printed(/#magic=(\S+)\n/);
    expect(
      (await send(url, null, 'verifyMagicLink', {body: {token}})).status,
    ).toBe(200);
    expect(await demo.stop('SIGINT')).toBe(0);
    expect(readdirSync(DATA_DIR)).toEqual(['demo']);
    expect(
      await runCli(['verify'], {DATA_DIR: `${DATA_DIR}/demo`}),
    ).toMatchObject({code: 0});
  },
);

test('serve starts empty, says what is missing, and serves the app and the reference', async () => {
  const env = await storageForTest();
  const {url, process} = await serveProcess(env);
  await process.printed(/Magic links are unavailable.*Nobody can sign in yet/s);
  const page = await fetch(url);
  expect(await page.text()).toContain('<title>');
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect((await fetch(`${url}/docs`)).status).toBe(200);
  expect(
    (await (await fetch(`${url}/openapi.json`)).json()).paths,
  ).toHaveProperty('/service/orders');
  const second = await runCli(['serve'], {...env, PORT: new URL(url).port});
  expect(second).toEqual({
    code: 1,
    output: expect.stringMatching(/port is in use/),
  });
});

test('the log is JSON, without secrets or personal data', async () => {
  const server = await serveProcess(await storageForTest());
  const shop = await fullShop(server, 'Personal');
  await readEverything(shop);
  await shop.call('listDeliveries', {query: {supplier: 'Personal dairy'}});
  await server.attempt('login', {
    body: {email: shop.owner.email, password: 'Personal guess'},
  });
  await fetch(`${server.url}/Personal`);
  await server.process.stop();
  const {output} = server.process;
  expect(
    output
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({route: '/auth/login', status: 401}),
  );
  expect(output).not.toMatch(/personal/i);
  for (const secret of [
    PASSWORD,
    shop.key,
    shop.id,
    ...Object.values(shop.owner.tokens),
  ]) {
    expect(output).not.toContain(secret);
  }
});

test('a signal lets the request under way finish, and ends the process cleanly', async () => {
  const server = await serveProcess(await storageForTest());
  const shop = await server.addShop();
  const socket = await listen(server.url, shop.owner.tokens.accessToken);
  const slow = request(`${server.url}/service/orders`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${shop.key}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const exited = server.process.stop();
  await expect.poll(() => socket.connected, PATIENTLY).toBe(false);
  slow.end('{"orders": []}');
  const [response] = await once(slow, 'response');
  expect(response.statusCode).toBe(200);
  expect(await exited).toBe(0);
});
