import {once} from 'node:events';
import {request} from 'node:http';
import {expect, test} from 'vitest';
import {PASSWORD} from '../harness';
import {fullShop} from './fullShop';
import {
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
