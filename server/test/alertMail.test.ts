import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {DAY, HOUR, MINUTE} from '@coffee/domain';
import {afterEach, beforeEach, expect, onTestFinished, test} from 'vitest';
import {startMailer} from '../src/features/alerts/mailer';
import {openServices} from '../src/server';
import {PASSWORD, send, startTestServer} from './harness';
import {startMailServer} from './ops/mailServer';
import {PATIENTLY, storageForTest} from './ops/processes';
import {NOON} from './serve';
import {onPostgres} from './storage';
import {at, rating, withTeam} from './teamShop';

const QUIET = MINUTE / 2;
let smtp;
beforeEach(async () => void (smtp = await startMailServer()));
afterEach(() => smtp.stop());

async function startShop(env = {}) {
  const server = await startTestServer({now: NOON, env});
  onTestFinished(() => server.stop());
  const shop = await withTeam(await server.addShop());
  const mails = () => smtp.mailFor(shop.owner.email);
  return {server, shop, mails, subjects: () => mails().map(m => m.subject)};
}

/** The mailer of another process on the same database. Gives a way to let time pass for it. */
async function startProcess(server) {
  const settings = {...server.services.settings, SMTP_URL: smtp.url};
  const services = await openServices(settings, {clock: server.clock.now});
  const mailer = startMailer(services, () => {});
  onTestFinished(() => mailer.stop().then(() => services.database.close()));
  await mailer.flush();
  return (wait = 0) => {
    server.clock.advance(wait);
    return mailer.flush();
  };
}

async function sellBelowMinimum(shop, date = shop.today(), placedAt = NOON) {
  const milk = await shop.addItem({minLevel: 900});
  await shop.deliver([{itemId: milk.id, qty: 1000, total: 119}], {date});
  const recipe = [{itemId: milk.id, qtyPerPortion: 200}];
  await shop.sell(await shop.addProduct({recipe}), 1, {placedAt});
}

test('a mail arrives once, after a restart, a refusal and a restart in mid-delivery', async () => {
  const {server, shop, subjects} = await startShop({SMTP_URL: smtp.url});
  await shop.send('feedback', rating('a', 2, NOON, {staffId: shop.mia}));
  smtp.refusal = 451;
  server.clock.advance(QUIET);
  await server.restart();
  await expect.poll(() => smtp.refused, PATIENTLY).toBe(1);
  await server.restart();

  let answer;
  smtp.beforeAnswer = () => new Promise(resolve => (answer = resolve));
  smtp.refusal = 0;
  server.clock.advance(MINUTE);
  await expect.poll(() => answer, PATIENTLY).toBeDefined();
  setTimeout(answer, 200);
  await server.restart();

  smtp.beforeAnswer = undefined;
  const pass = await startProcess(server);
  await pass(HOUR);
  await server.restart();
  expect(subjects()).toEqual(['2-star rating for Mia at Test Shop']);
});

test('a burst in two shops is one mail, also from two processes', async () => {
  const {server, shop, mails, subjects} = await startShop();
  const kiosk = await shop.owner.addShop({name: 'Kiosk'});
  const processes = [await startProcess(server), await startProcess(server)];
  const pass = wait => {
    server.clock.advance(wait);
    return Promise.all(processes.map(process => process()));
  };
  const comment = '<b>Cold</b>\r\n\r\nBcc: other@example.com';
  await shop.send('feedback', rating('a', 1, NOON, {comment}));
  await pass(QUIET - 1);
  await shop.rate(shop.mia, Array(12).fill(2), NOON);
  await pass(QUIET - 1);
  await sellBelowMinimum(kiosk);
  expect(mails()).toEqual([]);
  await pass(QUIET);
  await pass(HOUR);

  expect(subjects()).toEqual([
    '13 low ratings and 1 low-stock alert at 2 shops',
  ]);
  const [{text, html, recipients}] = mails();
  expect(text).toContain(
    'Test Shop\n\n- 1-star rating\n  <b>Cold</b> Bcc: other@example.com\n',
  );
  expect(text).toContain('Kiosk\n\n- Milk is low');
  expect([html, recipients]).toEqual([false, [shop.owner.email]]);
});

test('alerts that never pause are mailed every five minutes', async () => {
  const {server, shop, subjects} = await startShop();
  const pass = await startProcess(server);
  for (let i = 0; i < 30; i++) {
    await shop.send('feedback', rating(`o${i}`, 1, NOON));
    await pass(20_000);
  }
  expect(subjects()).toEqual(Array(2).fill('15 low ratings at Test Shop'));
});

test('a refused mail is retried with back-off for a day, and then dropped', async () => {
  const {server, shop, mails} = await startShop();
  const pass = await startProcess(server);
  await shop.send('feedback', rating('a', 1, NOON));
  smtp.refusal = 550;
  const attempts = [];
  for (const wait of [QUIET, 29_000, 1000, 59_000, 1000, DAY - HOUR, HOUR]) {
    await pass(wait);
    attempts.push(smtp.refused);
  }
  expect(attempts).toEqual([1, 1, 2, 2, 3, 4, 4]);
  smtp.refusal = 0;
  await pass(HOUR);
  expect(mails()).toEqual([]);
});

test('nothing is mailed while the switch is off, or that the owner has read', async () => {
  const {server, shop, subjects} = await startShop();
  const pass = await startProcess(server);
  await shop.call('setAlertChannels', {body: {byMail: false}});
  await shop.send('feedback', rating('a', 1, NOON));
  await pass(QUIET);
  await shop.call('setAlertChannels', {body: {byMail: true}});
  await shop.send('feedback', rating('b', 2, NOON), rating('c', 3, NOON));
  await shop.call('markAlertRead', {params: {id: 'low_rating:on-b'}});
  await pass(QUIET);
  expect(subjects()).toEqual(['3-star rating at Test Shop']);
  expect(await shop.list('listInbox')).toHaveLength(3);
});

test('history being loaded reaches the inbox, and is not mailed', async () => {
  const {server, shop, mails} = await startShop();
  const pass = await startProcess(server);
  const lastMonth = at('09:00', '2026-06-10');
  await shop.rate(shop.mia, [1, 2, 3], lastMonth);
  await sellBelowMinimum(shop, '2026-06-01', lastMonth);
  await pass(HOUR);
  expect(await shop.list('listInbox')).toHaveLength(2);
  expect(mails().map(mail => mail.subject)).toEqual([]);
});

test.skipIf(onPostgres)(
  'alerts from before the upgrade are in the inbox as read, and are not mailed',
  async () => {
    const env = await storageForTest();
    const stored = new URL('fixtures/format-1.sqlite.gz', import.meta.url);
    writeFileSync(
      path.join(env.DATA_DIR, 'shop.sqlite'),
      gunzipSync(readFileSync(stored)),
    );
    const {server} = await startShop(env);
    const pass = await startProcess(server);
    await pass(HOUR);
    const body = {email: 'sample@example.com', password: PASSWORD};
    const {accessToken} = (await server.attempt('login', {body})).body;
    const read = async route =>
      (await send(server.url, accessToken, route)).body;
    expect((await read('listInbox')).items).toMatchObject([
      {kind: 'low_rating', shopName: 'Sample Café', count: 1, read: true},
      {kind: 'low_stock', shopName: 'Sample Café', count: 1, read: true},
    ]);
    expect((await read('getAlertChannels')).byMail).toBe(true);
    expect(smtp.mailFor(body.email)).toEqual([]);
  },
);
