import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {verifyBooks} from '../src/verify';
import {NOON, serveForTests} from './serve';
import {at, rating, withTeam} from './teamShop';

const server = serveForTests();
const open = async () => withTeam(await server.addShop());
const toReview = async shop =>
  (await shop.call('getDashboard')).newNegativeFeedbackCount;

test('all that a filter showed are marked at once, and one undo brings back just those', async () => {
  const [shop, other] = [await open(), await open()];
  await other.rate(other.mia, [1], NOON);
  await shop.rate(shop.mia, [...Array(204).fill(2), 5], NOON);
  await shop.rate(shop.theo, [1], NOON);
  const filter = {staffId: shop.mia, negative: true};
  const [before, spared, since] = await shop.list('listFeedback', filter);
  const markAlone = async ({id}) =>
    shop.call('updateFeedback', {
      params: {id},
      body: {version: (await shop.feedback(id)).version, reviewed: true},
    });
  await markAlone(before);
  const {ratingCount, arrivedBy} = await shop.call('getRatingsReport', {
    query: {...filter, reviewed: false},
  });
  expect(ratingCount).toBe(203);
  await shop.rate(shop.mia, [1], at('08:00'));

  const body = {id: randomUUID(), filter, arrivedBy, exceptIds: [spared.id]};
  const review = await shop.call('createReview', {body});
  expect(review.count).toBe(202);
  expect(await shop.call('createReview', {body})).toEqual(review);
  expect(await toReview(shop)).toBe(3);

  await markAlone(since);
  await shop.call('deleteReview', {params: {id: body.id}, query: {version: 1}});
  expect(await toReview(shop)).toBe(204);
  expect((await shop.attempt('createReview', {body})).body.code).toBe(
    'deleted',
  );
  expect(await toReview(other)).toBe(1);
  expect((await verifyBooks(server.services.database)).problems).toEqual([]);
});

test('chosen ratings are marked, though one has been withdrawn, and a review of nothing is refused', async () => {
  const shop = await open();
  await shop.send(
    'feedback',
    ...['a', 'b', 'c'].map(id => rating(id, 1, NOON)),
  );
  await shop.send(
    'feedback',
    rating('b', 1, NOON, {withdrawn: true, revision: 2}),
  );
  expect(
    await shop.create('createReview', {
      filter: {},
      feedbackIds: ['on-a', 'on-b'],
    }),
  ).toMatchObject({count: 1});
  expect(
    (await shop.attempt('createReview', {body: {id: randomUUID()}})).status,
  ).toBe(400);
  expect(await shop.list('listFeedback', {reviewed: false})).toMatchObject([
    {id: 'on-c'},
  ]);
});
