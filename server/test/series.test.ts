import {addDays, DAY, toIso} from '@coffee/domain';
import {expect, onTestFinished, test, vi} from 'vitest';
import {bookDueExpenses} from '../src/features/finance/schedule';
import {startTestServer} from './harness';
import {jpegForm} from './ops/fullShop';
import {runCli, serveProcess} from './ops/processes';

async function open(now, fields?) {
  const server = await startTestServer({now});
  onTestFinished(() => server.stop());
  const shop = await server.addShop(fields);
  const booked = async () =>
    (await shop.call('listTransactions')).items.reverse();
  return {
    ...shop,
    server,
    booked,
    dates: async () => (await booked()).map(({date}) => date),
    repeat: (every, nextDate, more?) =>
      shop.create('createSeries', {
        amount: 120_000,
        category: 'Rent',
        every,
        nextDate,
        ...more,
      }),
    async change({id}, body) {
      const {version} = await shop.call('getSeries', {params: {id}});
      return shop.call('updateSeries', {
        params: {id},
        body: {version, ...body},
      });
    },
    /** Several looks at once, as from several processes. */
    async waitUntil(time) {
      server.clock.set(time);
      await Promise.all(
        [1, 2, 3].map(() =>
          bookDueExpenses(server.services, error =>
            expect.unreachable(String(error)),
          ),
        ),
      );
    },
  };
}

test('the 31st falls on each month’s last day, also for the months that the server was down', async () => {
  const shop = await open('2027-12-20T10:00:00Z');
  const {photoUrl} = await shop.owner.call('uploadPhoto', {
    body: await jpegForm(),
  });
  await shop.repeat('month', '2027-12-31', {tax: 20_000, photoUrl});
  expect(await shop.dates()).toEqual([]);
  shop.server.clock.set('2028-05-30T10:00:00Z');
  await shop.server.restart();
  await shop.server.restart();
  expect(await shop.dates()).toEqual([
    '2027-12-31',
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
  expect((await shop.booked()).map(one => one.photoUrl)).toEqual([
    photoUrl,
    null,
    null,
    null,
    null,
  ]);
  const query = {from: '2028-01-01', to: '2028-12-31'};
  expect(await shop.call('getFinanceReport', {query})).toMatchObject({
    expenses: 480_000,
    purchaseTax: 80_000,
  });
});

test(
  'two processes that start together after ten weeks book each week once',
  {timeout: 60_000},
  async () => {
    const shop = await open(toIso(Date.now() - 73 * DAY));
    const first = shop.today();
    await shop.repeat('week', first);
    const env = shop.server.storageEnv;
    const both = await Promise.all([serveProcess(env), serveProcess(env)]);
    expect(await shop.dates()).toEqual(
      Array.from({length: 11}, (_, week) => addDays(first, 7 * week)),
    );
    for (const {process} of both) expect(process.output).not.toMatch(/"err"/);
    expect((await runCli(['verify'], env)).code).toBe(0);
  },
);

test.each([
  ['Pacific/Kiritimati', '2026-07-16T09:59:59Z', '2026-07-16T10:00:00Z'],
  ['Pacific/Honolulu', '2026-07-17T09:59:59Z', '2026-07-17T10:00:00Z'],
])(
  'in %s it is booked once, at the shop’s midnight',
  async (timeZone, before, midnight) => {
    const shop = await open('2026-07-14T10:00:00Z', {timeZone});
    await shop.repeat('week', '2026-07-10');
    await shop.waitUntil(before);
    expect(await shop.dates()).toEqual(['2026-07-10']);
    await shop.waitUntil(midnight);
    expect(await shop.dates()).toEqual(['2026-07-10', '2026-07-17']);
  },
);

test('a running server books it within a minute, unasked', async () => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  onTestFinished(() => void vi.useRealTimers());
  const shop = await open('2026-07-14T21:59:30Z');
  await shop.repeat('week', '2026-07-15');
  const changed = new Promise(resolve =>
    shop.server.services.events.once('changed', resolve),
  );
  shop.server.clock.advance(60_000);
  vi.advanceTimersByTime(60_000);
  expect(await changed).toMatchObject({shopId: shop.id, topics: ['money']});
  expect(await shop.dates()).toEqual(['2026-07-15']);
});

test('a booked one is an ordinary expense, and the series is changed or stopped without touching it', async () => {
  const shop = await open('2027-01-31T10:00:00Z');
  const series = await shop.repeat('month', '2026-12-31');
  await shop.repeat('month', '2026-12-31', {id: series.id});
  const [december, january] = await shop.booked();
  await shop.call('updateExpense', {
    params: {id: december.id},
    body: {version: 1, amount: 110_000},
  });
  await shop.call('deleteExpense', {
    params: {id: january.id},
    query: {version: 1},
  });
  await expect(shop.change(series, {nextDate: '2027-01-31'})).rejects.toThrow(
    'after the last one booked',
  );

  await shop.change(series, {amount: 130_000, nextDate: '2027-02-28'});
  await shop.waitUntil('2027-04-01T10:00:00Z');
  await shop.change(series, {every: 'week', nextDate: '2027-04-05'});
  await shop.waitUntil('2027-04-12T10:00:00Z');
  const [{id, version}] = (await shop.call('listSeries')).items;
  await shop.call('stopSeries', {params: {id}, query: {version}});
  await expect(shop.repeat('month', '2026-12-31', {id})).rejects.toThrow(
    'deleted',
  );
  await shop.waitUntil('2027-09-01T10:00:00Z');
  expect(
    (await shop.booked()).map(one => [one.date, one.amount, one.seriesId]),
  ).toEqual([
    ['2026-12-31', 110_000, id],
    ['2027-02-28', 130_000, id],
    ['2027-03-31', 130_000, id],
    ['2027-04-05', 130_000, id],
    ['2027-04-12', 130_000, id],
  ]);
});

test('moving a date that was booked meanwhile is a conflict, and not a second rent', async () => {
  const shop = await open('2027-01-30T10:00:00Z');
  const {id, version} = await shop.repeat('month', '2027-02-01');
  await shop.waitUntil('2027-02-02T10:00:00Z');
  const reply = await shop.attempt('updateSeries', {
    params: {id},
    body: {version, nextDate: '2027-02-03'},
  });
  expect(reply).toMatchObject({
    status: 409,
    body: {current: {nextDate: '2027-03-01'}},
  });
});

test('one that has booked nothing yet fixes the currency, and bad ones are refused', async () => {
  const shop = await open('2027-01-07T10:00:00Z');
  await expect(shop.repeat('week', '2017-01-07')).rejects.toThrow(
    'at most a year ago',
  );
  await expect(
    shop.repeat('week', '2027-01-07', {tax: 120_001}),
  ).rejects.toThrow('"tax":');
  await expect(
    shop.repeat('week', '2027-01-07', {currency: 'JPY'}),
  ).rejects.toThrow('currency_changed');
  await shop.repeat('month', '2027-02-01');
  await expect(
    shop.call('updateShop', {body: {version: 1, currency: 'JPY'}}),
  ).rejects.toThrow('currency is fixed');
});
