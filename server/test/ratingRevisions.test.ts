import fc from 'fast-check';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {verifyBooks} from '../src/verify';
import {NOON, serveForTests} from './serve';
import {at, DATE, order, rating, withTeam} from './teamShop';

const server = serveForTests();
const open = async () => withTeam(await server.addShop());
const summary = (shop, query = {}) => shop.call('getRatingsReport', {query});

async function everythingStored() {
  const {db} = server.services.database;
  let stored = '';
  for (const {name} of await db.introspection.getTables()) {
    const {rows} = await sql`select * from ${sql.table(name)}`.execute(db);
    stored += JSON.stringify(rows);
  }
  return stored.toLowerCase();
}

test('of ratings 5, 5 and 1, the 1 is withdrawn: 5.0 from 2, and its comment is erased', async () => {
  const shop = await open();
  await shop.send('shifts', {
    id: 's',
    staffId: shop.mia,
    openedAt: at('07:00'),
    cashOpen: 0,
  });
  await shop.send(
    'orders',
    ...['a', 'b', 'c'].map(id => order(id, at('15:00'))),
  );
  const one = rating('c', 1, at('16:00'), {
    comment: 'Cold zabaglione',
    customerFirstName: 'Quirin',
  });
  await shop.send(
    'feedback',
    rating('a', 5, at('16:00')),
    rating('b', 5, at('16:00')),
    one,
  );
  await shop.call('updateFeedback', {
    headers: {'idempotency-key': 'note'},
    params: {id: one.id},
    body: {version: 1, note: 'Ask Mia'},
  });
  expect(await shop.list('listAlerts')).toMatchObject([{body: one.comment}]);
  const unrevised = await shop.offer('feedback', {...one, withdrawn: true});
  expect(unrevised.rejected).toMatchObject([{code: 'read_only'}]);

  await shop.send('feedback', {...one, withdrawn: true, revision: 2});
  await shop.send('feedback', one);
  const twoFives = {averageRating: 5, ratingCount: 2};
  expect(await summary(shop)).toMatchObject(twoFives);
  expect(await shop.shift('s')).toMatchObject(twoFives);
  expect((await shop.report()).baristas).toContainEqual(
    expect.objectContaining({staffId: shop.mia, ...twoFives}),
  );
  expect((await shop.call('getDashboard')).newNegativeFeedbackCount).toBe(0);
  expect(
    await shop.attempt('getFeedback', {params: {id: one.id}}),
  ).toMatchObject({
    status: 404,
    body: {message: 'The customer withdrew this rating.'},
  });
  expect(
    (await everythingStored()).match(/.{60}(zabaglione|quirin)/g),
  ).toBeNull();

  const silent = await shop.offer('feedback', {...one, rating: 2, revision: 3});
  expect(silent.warnings).toMatchObject([
    {message: expect.stringContaining('stays withdrawn')},
  ]);
  await shop.send('feedback', {
    ...one,
    rating: 2,
    revision: 4,
    withdrawn: false,
  });
  expect(await summary(shop)).toMatchObject({averageRating: 4, ratingCount: 3});
  expect((await verifyBooks(server.services.database)).problems).toEqual([]);
});

test('a revision moves a rating in every total, and a new complaint is to be reviewed again', async () => {
  const shop = await open();
  const first = rating('a', 3, NOON, {comment: 'Slow', staffId: shop.mia});
  await shop.send('feedback', first);
  await shop.call('updateFeedback', {
    params: {id: first.id},
    body: {version: 1, reviewed: true, note: 'Busy day'},
  });
  await shop.send('feedback', {
    ...first,
    comment: undefined,
    staffId: shop.theo,
    revision: 2,
  });
  expect(await shop.feedback(first.id)).toMatchObject({
    comment: 'Slow',
    staffName: 'Theo',
    reviewed: true,
  });

  await shop.send(
    'feedback',
    rating('a', 1, at('09:00'), {comment: 'Rude', revision: 3}),
  );
  expect(await shop.feedback(first.id)).toMatchObject({
    rating: 1,
    date: DATE,
    reasons: ['manner'],
    reviewed: false,
    note: 'Busy day',
  });
  expect((await summary(shop, {staffId: shop.theo, to: DATE})).spread).toEqual([
    1, 0, 0, 0, 0,
  ]);
  expect(
    (await summary(shop, {search: 'busy rude', to: DATE})).ratingCount,
  ).toBe(1);
  for (const query of [{staffId: shop.mia}, {reason: 'wait'}, {search: 'slow'}])
    expect((await summary(shop, query)).ratingCount).toBe(0);
});

test('a rating that a revision makes negative raises its alert', async () => {
  const shop = await open();
  await shop.send('feedback', rating('a', 5, NOON));
  await shop.send('feedback', rating('a', 2, NOON, {revision: 2}));
  expect(await shop.list('listAlerts')).toMatchObject([{refId: 'on-a'}]);
});

test.each([
  [{stars: 2}, 'stars'],
  [{reasons: ['wait', 'noise']}, 'noise'],
  [{rating: 5, reasons: ['taste']}, 'reasons'],
  [{staffId: 'till-7'}, 'till-7'],
  [{createdAt: '2026-07-15T15:00:00Z'}, 'createdAt'],
])(
  'a rating with %j is kept, with a warning that names %s',
  async (fields, name) => {
    const shop = await open();
    expect(
      await shop.offer('feedback', rating('a', 2, NOON, fields)),
    ).toMatchObject({
      accepted: 1,
      warnings: [{id: 'on-a', message: expect.stringContaining(name)}],
    });
    expect(Date.parse((await shop.feedback('on-a')).createdAt)).toBe(
      Date.parse(NOON),
    );
  },
);

test('revisions give the same ratings in any order, repeated or not', async () => {
  const state = fc.record(
    {
      rating: fc.integer({min: 1, max: 5}),
      comment: fc.constantFrom('Cold', 'Slow and rude', null),
      reasons: fc.subarray(['value', 'taste']),
      withdrawn: fc.boolean(),
    },
    {requiredKeys: ['rating']},
  );
  const histories = fc
    .array(fc.array(state, {minLength: 1, maxLength: 3}), {
      minLength: 1,
      maxLength: 4,
    })
    .map(all =>
      all.flatMap((states, id) => {
        const last = states.findIndex(({withdrawn}) => withdrawn);
        return states
          .slice(0, last < 0 ? undefined : last + 1)
          .map((fields, i) =>
            rating(`o${id}`, 1, NOON, {...fields, revision: i + 1}),
          );
      }),
    )
    .chain(sent =>
      fc.tuple(
        fc.constant(sent),
        fc.shuffledSubarray([...sent, ...sent], {minLength: 2 * sent.length}),
      ),
    );
  async function outcome(batches) {
    const shop = await open();
    for (const batch of batches) await shop.send('feedback', ...batch);
    const items = await shop.list('listFeedback');
    return items.map(({id, rating, comment, reasons}) => ({
      id,
      rating,
      comment,
      reasons,
    }));
  }
  await fc.assert(
    fc.asyncProperty(histories, async ([sent, shuffled]) => {
      expect(await outcome(shuffled.map(one => [one]))).toEqual(
        await outcome([sent]),
      );
    }),
    {seed: 12, numRuns: 12},
  );
  expect((await verifyBooks(server.services.database)).problems).toEqual([]);
});
