import {randomUUID} from 'node:crypto';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../harness';
import {serveForTests} from '../serve';
import {jpegForm} from './fullShop';

const server = serveForTests();
let shop;
beforeAll(async () => {
  shop = await server.addShop();
});

async function post(path, body, type = 'application/json') {
  const headers = {authorization: `Bearer ${shop.key}`, 'content-type': type};
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers,
    body,
  });
  expect(response.headers.has('x-server-time')).toBe(true);
  return `${response.status} ${(await response.json()).message}`;
}
const list = (length, entry) => `[${Array(length).fill(entry)}]`;

test.each([
  ['malformed JSON', '{"orders": [', /^400 .*not valid JSON/],
  ['deep nesting', '['.repeat(100_000), /^413 .*16 levels/],
  ['a long list', `{"orders": ${list(10_001, 0)}}`, /^413 .*10000 entries/],
  [
    'very many values',
    `{"orders": ${list(500, list(600, 0))}}`,
    /^413 .*250000 values/,
  ],
  ['a batch of 501', `{"orders": ${list(501, '{}')}}`, /^400 .*at most 500/],
  ['a prototype', '{"__proto__": {"a": 1}, "orders": []}', /^400/],
  [
    'brackets and commas in text',
    JSON.stringify({orders: [], note: '\\"[{,'.repeat(20_000)}),
    /^200/,
  ],
])('%s', async (_name, body, answer) => {
  expect(await post('/service/orders', body)).toMatch(answer);
});

test('a large body, another type and a broken path are refused', async () => {
  expect(await post('/auth/login', ' '.repeat(17 * 1024))).toMatch(
    /^413 .*16 KB/,
  );
  expect(
    await post('/service/orders', ' '.repeat(4 * 1024 * 1024 + 1)),
  ).toMatch(/^413 .*4096 KB/);
  expect(await post('/service/orders', 'a=1', 'text/plain')).toMatch(/^415/);
  expect(await post('/shops/%E0%A4/staff', '{}')).toMatch(/^400/);
});

test('too many lines, days or pixels are refused by name', async () => {
  const fieldsOf = async (name, request) =>
    Object.keys((await shop.attempt(name, request)).body.fields);
  const lines = Array.from({length: 501}, () => ({
    itemId: randomUUID(),
    qty: 1,
    total: 1,
  }));
  const body = {id: randomUUID(), supplier: 'Dairy', date: shop.today(), lines};
  expect(await fieldsOf('createDelivery', {body})).toEqual(['lines']);
  expect(
    await fieldsOf('getFinanceReport', {
      query: {from: '2000-01-01', to: '2099-01-01'},
    }),
  ).toEqual(['to']);
  expect(
    await fieldsOf('uploadPhoto', {body: await jpegForm(8000, 6400)}),
  ).toEqual(['file']);
});

test('each caller has a rate of its own, and a forwarded address is not believed by default', async () => {
  const limited = await startTestServer({env: {REQUESTS_PER_MINUTE: '10'}});
  onTestFinished(limited.stop);
  const busy = await limited.addShop();
  const burst = call =>
    Promise.all(Array.from({length: 25}, (_, i) => call(i)));
  const strangers = await burst(i =>
    limited.attempt('listShops', {
      headers: {'x-forwarded-for': `192.0.2.${i}`},
    }),
  );
  const refused = strangers.find(reply => reply.status === 429);
  expect(refused.body.code).toBe('rate_limited');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  const service = await burst(() => busy.attempt('getServiceMenu'));
  expect(service.filter(reply => reply.status === 200)).toHaveLength(10);
  expect((await busy.attempt('getDashboard')).status).toBe(200);
});
