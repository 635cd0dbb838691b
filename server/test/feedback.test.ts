import {Writable} from 'node:stream';
import {addDays, matchesFeedback} from '@coffee/domain';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {NOON, serveForTests} from './serve';
import {at, DATE, line, order, rating, withTeam} from './teamShop';

let log = '';
const stream = new Writable({
  write: (chunk, _, done) => ((log += chunk), done()),
});
const server = serveForTests({logger: {level: 'trace', stream}});
const open = async (fields?) => withTeam(await server.addShop(fields));
const times = (count, ...stars) =>
  Array.from({length: count}, (_, i) => stars[i % stars.length]);

test('three ratings of 1 are too few to compare, and raise three alerts, once', async () => {
  const shop = await open();
  await shop.rate(shop.theo, times(30, 4, 5), NOON);
  const ones = ['a', 'b', 'c'].map(id =>
    rating(id, 1, NOON, {staffId: shop.mia, comment: 'Cold'}),
  );
  await shop.send('feedback', ...ones);
  await shop.send('feedback', ...ones);
  expect((await shop.report(shop.today())).baristas[0]).toMatchObject({
    averageRating: 1,
    ratingCount: 3,
    standing: 'too_few',
  });
  expect(await shop.list('listAlerts')).toMatchObject(
    ['on-c', 'on-b', 'on-a'].map(refId => ({
      kind: 'low_rating',
      refId,
      title: '1-star rating for Mia',
      body: 'Cold',
    })),
  );
});

test('3 stars alert and 4 do not, nor does any with the toggle off', async () => {
  for (const feedbackAlerts of [true, false]) {
    const shop = await open({feedbackAlerts});
    await shop.rate(shop.mia, [3, 4], NOON);
    expect(await shop.list('listAlerts')).toHaveLength(Number(feedbackAlerts));
    expect((await shop.call('getDashboard')).newNegativeFeedbackCount).toBe(1);
  }
});

test('old feedback in bulk raises one alert, and so does a fresh backlog', async () => {
  const shop = await open();
  for (const date of ['2026-05-01', '2026-06-01'])
    await shop.rate(shop.mia, times(200, 1), at('09:00', date));
  await shop.rate(shop.mia, times(11, 2), NOON);
  expect(await shop.list('listAlerts')).toMatchObject([
    {title: '11 low ratings', refId: null},
    {title: 'Older low ratings have arrived', refId: null},
  ]);
});

test('a comment is kept as typed, and a surname is neither stored nor logged', async () => {
  const shop = await open();
  const comment = '<b>cold</b> & <script>alert(1)</script> 👩‍👩‍👧\nالقهوة باردة';
  const fields = {comment, customerFirstName: ' Anna  Kowalczyk'};
  const result = await shop.call('sendFeedback', {
    headers: {'idempotency-key': 'k1'},
    body: {
      feedback: [rating('a', 1, NOON, fields), rating('b', 6, NOON, fields)],
    },
  });
  expect(result).toEqual({
    accepted: 1,
    warnings: [],
    rejected: [
      {id: 'on-b', code: 'invalid', message: expect.stringContaining('1 to 5')},
    ],
  });
  expect(await shop.feedback('on-a')).toMatchObject({
    comment,
    customerFirstName: 'Anna',
    order: null,
  });

  const {db} = server.services.database;
  let stored = '';
  for (const {name} of await db.introspection.getTables()) {
    stored += JSON.stringify(
      (await sql`select * from ${sql.table(name)}`.execute(db)).rows,
    );
  }
  expect(stored).toContain('Anna');
  expect(log).toContain('/service/feedback');
  expect(stored + log).not.toContain('Kowalczyk');
});

test('a review and its note survive a repeat, and a changed rating is rejected', async () => {
  const shop = await open();
  const sent = rating('a', 2, NOON);
  const patch = body =>
    shop.attempt('updateFeedback', {params: {id: sent.id}, body});
  const toReview = async () =>
    (await shop.call('getDashboard')).newNegativeFeedbackCount;
  await shop.send('feedback', sent);
  await shop.send('orders', order('a', NOON));
  await patch({version: 1, reviewed: true, note: 'Spoke to Mia'});
  await shop.send('feedback', {...sent, comment: 'Added later'}, sent);
  expect(await shop.feedback(sent.id)).toMatchObject({
    reviewed: true,
    note: 'Spoke to Mia',
    comment: 'Added later',
  });
  expect(await toReview()).toBe(0);
  expect(
    (await shop.offer('feedback', {...sent, rating: 5})).rejected,
  ).toMatchObject([{code: 'read_only'}]);
  expect((await patch({version: 1, reviewed: false})).status).toBe(409);
  await patch({version: 2, reviewed: false});
  expect(await toReview()).toBe(1);
});

test('every filter pages newest first, and the spread covers the same ratings', async () => {
  const shop = await open();
  const days = Array.from({length: 40}, (_, i) =>
    at('09:00', addDays(DATE, -i * i)),
  );
  const drinks = ['latte', 'Latte', 'flat white%'];
  await shop.send(
    'orders',
    ...days.map((time, i) =>
      order(`o${i}`, time, {
        staffId: i % 2 ? shop.mia : shop.theo,
        lines: [line(drinks[i % 3]), line(drinks[i % 3])],
      }),
    ),
  );
  await shop.send(
    'feedback',
    ...days.map((time, i) =>
      rating(`o${i}`, 1 + (i % 5), time, {comment: i % 4 ? 'Slow' : null}),
    ),
  );
  await shop.call('updateFeedback', {
    params: {id: 'on-o1'},
    body: {version: 1, reviewed: true},
  });
  const all = await shop.list('listFeedback');
  expect(all.map(one => one.orderId)).toEqual(days.map((_, i) => `o${i}`));

  for (const query of [
    {},
    {staffId: shop.mia},
    {productId: 'latte'},
    {productId: 'flat white%', staffId: shop.theo},
    {from: '2026-04-15', to: '2026-07-02'},
    {from: '2026-05-01', to: '2026-05-31'},
    {from: '2026-06-29'},
    {from: '2023-10-09', to: '2026-03-20'},
    {from: '2024-01-01', to: '2024-12-31'},
    {rating: 2},
    {negative: true, reviewed: false},
    {negative: false},
    {reviewed: true},
    {reason: 'wait', staffId: shop.mia},
    {reason: 'none', rating: 3},
    {search: 'slow', from: '2026-01-01'},
    {commented: true, negative: false},
  ]) {
    const paged = [];
    let cursor;
    do {
      const page = await shop.call('listFeedback', {
        query: {...query, limit: 7, cursor},
      });
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(paged).not.toEqual([]);
    expect(paged).toEqual(all.filter(one => matchesFeedback(one, query)));
    expect((await shop.call('getRatingsReport', {query})).spread).toEqual(
      [1, 2, 3, 4, 5].map(
        stars => paged.filter(one => one.rating === stars).length,
      ),
    );
  }
});
