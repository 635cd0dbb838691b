import {HOUR, MINUTE} from '@coffee/domain';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {send, startTestServer} from '../harness';
import {PATIENTLY} from './processes';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({username, password}, _session, done) =>
    password === 'p@ss'
      ? done(null, {user: username})
      : done(new Error('Wrong password')),
  onData: (stream, {envelope}, done) =>
    simpleParser(stream).then(mail => {
      inbox.push({
        ...mail,
        recipients: envelope.rcptTo.map(({address}) => address),
      });
      done();
    }),
});
let server;

beforeAll(async () => {
  await new Promise(resolve => smtp.listen(0, '127.0.0.1', resolve));
  const SMTP_URL = `smtp://shop:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  server = await startTestServer({
    env: {SMTP_URL, PUBLIC_URL: 'https://shop.example.com/'},
  });
});
afterAll(async () => {
  await server.stop();
  await new Promise(resolve => smtp.close(resolve));
});

const ask = email =>
  server.attempt('requestMagicLink', {
    body: {email},
    headers: {'x-forwarded-host': 'elsewhere.example'},
  });
const redeem = token => server.attempt('verifyMagicLink', {body: {token}});
const mailFor = email => inbox.filter(mail => mail.recipients.includes(email));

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

test('without SMTP, the server says that links are unavailable', async () => {
  const plain = await startTestServer();
  onTestFinished(plain.stop);
  expect((await plain.attempt('health')).body.magicLinks).toBe(false);
  const {body} = await plain.attempt('requestMagicLink', {
    body: {email: 'a@example.com'},
  });
  expect(body.code).toBe('links_unavailable');
});
