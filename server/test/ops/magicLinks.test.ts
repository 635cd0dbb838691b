import {HOUR, MINUTE} from '@coffee/domain';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {send, startTestServer} from '../harness';
import {startMailServer} from './mailServer';
import {PATIENTLY} from './processes';

let server, smtp;

beforeAll(async () => {
  smtp = await startMailServer();
  server = await startTestServer({
    env: {SMTP_URL: smtp.url, PUBLIC_URL: 'https://shop.example.com/'},
  });
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const ask = email =>
  server.attempt('requestMagicLink', {
    body: {email},
    headers: {'x-forwarded-host': 'elsewhere.example'},
  });
const redeem = token => server.attempt('verifyMagicLink', {body: {token}});
const mailFor = email => smtp.mailFor(email);

async function tokenFor(email) {
  const known = mailFor(email).length;
  await ask(email);
  await expect.poll(() => mailFor(email).length, PATIENTLY).toBe(known + 1);
  return /^https:\/\/shop\.example\.com\/#magic=(\S+)$/m.exec(
    mailFor(email).at(-1).text,
  )[1];
}

test('a mailed link signs in once, and opening it spends nothing', async () => {
  const {email} = await server.addOwner();
  const token = await tokenFor(email);
  await fetch(`${server.url}/#magic=${token}`);
  await fetch(`${server.url}/auth/magic-link/verify?token=${token}`);
  const replies = await Promise.all([redeem(token), redeem(token)]);
  const [first, second] = replies.sort((a, b) => a.status - b.status);
  expect([first.status, second.status]).toEqual([200, 401]);
  expect(
    (await send(server.url, first.body.accessToken, 'getAccount')).body.email,
  ).toBe(email);
});

test('a link lasts 15 minutes', async () => {
  const token = await tokenFor((await server.addOwner()).email);
  server.clock.advance(15 * MINUTE);
  expect((await redeem(token)).body.message).toMatch(/expired/);
});

test('the answer is the same without an account, and nothing is mailed', async () => {
  const {email} = await server.addOwner();
  const unknown = await ask('unknown@example.com');
  expect(await ask(email)).toMatchObject({
    status: unknown.status,
    body: unknown.body,
  });
  await expect.poll(() => mailFor(email).length, PATIENTLY).toBe(1);
  expect(mailFor('unknown@example.com')).toEqual([]);
});

test('an inbox gets five live links at most', async () => {
  const [flooded, other] = [await server.addOwner(), await server.addOwner()];
  await Promise.all(Array.from({length: 12}, () => ask(flooded.email)));
  await expect
    .poll(() => mailFor(flooded.email).length, PATIENTLY)
    .toBeGreaterThanOrEqual(5);
  await tokenFor(other.email);
  expect(mailFor(flooded.email)).toHaveLength(5);
});

test('a forgotten password can be replaced in the hour after a link', async () => {
  const {email} = await server.addOwner();
  let tokens = (await redeem(await tokenFor(email))).body;
  const setPassword = password =>
    send(server.url, tokens.accessToken, 'setPassword', {body: {password}});
  expect((await setPassword('a new password')).status).toBe(200);
  expect(
    (await server.attempt('login', {body: {email, password: 'a new password'}}))
      .status,
  ).toBe(200);
  server.clock.advance(HOUR);
  tokens = (
    await server.attempt('refresh', {body: {refreshToken: tokens.refreshToken}})
  ).body;
  expect((await setPassword('a later password')).status).toBe(400);
});

test('a password set after a link lifts the wait for wrong ones, on every network', async () => {
  const {email} = await server.addOwner();
  const login = (password, network) =>
    server.attempt('login', {
      body: {email, password},
      headers: {'x-forwarded-for': `198.51.100.${network}`},
    });
  for (let i = 0; i < 40; i++) await login('forgotten', i % 5);
  expect((await login('forgotten', 0)).status).toBe(429);
  expect((await login('forgotten', 9)).status).toBe(429);

  const {accessToken} = (await redeem(await tokenFor(email))).body;
  await send(server.url, accessToken, 'setPassword', {
    body: {password: 'a new password'},
  });
  expect((await login('a new password', 0)).status).toBe(200);
  expect((await login('a new password', 9)).status).toBe(200);
});

test('links that could not be mailed do not count among the five', async () => {
  const {id, email} = await server.addOwner();
  const links = server.services.database.db
    .selectFrom('magicLinks')
    .select('hash')
    .where('ownerId', '=', id);
  smtp.refusal = 451;
  for (let i = 0; i < 5; i++) await ask(email);
  await expect.poll(() => smtp.refused, PATIENTLY).toBe(5);
  smtp.refusal = 0;
  await expect.poll(() => links.execute(), {timeout: 5000}).toEqual([]);
  expect((await redeem(await tokenFor(email))).status).toBe(200);
});

test('without SMTP, the server says that links are unavailable', async () => {
  const plain = await startTestServer();
  onTestFinished(plain.stop);
  expect((await plain.attempt('health')).body.magicLinks).toBe(false);
  const {body} = await plain.attempt('requestMagicLink', {
    body: {email: 'a@example.com'},
  });
  expect(body.code).toBe('links_unavailable');
});
