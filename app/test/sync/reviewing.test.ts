import {rating, withTeam} from '../../../server/test/teamShop';
import {FAULTS} from '../support/device';
import {DAY, engineForTests, TODAY} from '../support/engine';

const world = engineForTests();
const NEW = {negative: true, reviewed: false};
const MORNING = `${TODAY}T08:00:00Z`;

async function rated(count) {
  const team = await withTeam(world.shop);
  const ratings = Array.from({length: count}, (_, i) =>
    rating(`o${i}`, 1 + (i % 2), MORNING, {comment: 'Slow'}),
  );
  await team.send('feedback', ...ratings);
  return team;
}

const comparable = value =>
  JSON.parse(
    JSON.stringify(value, (name, field) =>
      ['waiting', 'version', 'arrivedBy'].includes(name) ? undefined : field,
    ),
  );

test('reasons, a review of all and an undone review show offline as the server then has them', async () => {
  const {phone, shop} = world;
  await rated(8);
  const reads = [
    ['listFeedback', NEW],
    ['listFeedback', {}],
    ['listFeedback', {reason: 'taste'}],
    ['getRatingsReport', NEW],
    ['getRatingsReport', {reviewed: true}],
    ['getRatingsReport', {reason: 'wait'}],
    ['getReasonsReport', DAY],
    ['getDashboard', {}],
  ];
  const shown = async () =>
    comparable(await Promise.all(reads.map(read => phone.show(...read))));
  for (const read of reads) await phone.load(...read);
  phone.goOffline();
  const {items} = await phone.show('listFeedback', NEW);
  const atFirst = await shown();

  const seen = {feedback: items.slice(0, 2), unloaded: [], filter: NEW};
  const {id} = await phone.save('createReview', {
    filter: NEW,
    feedbackIds: seen.feedback.map(one => one.id),
    seen,
  });
  expect((await phone.show('getDashboard')).newNegativeFeedbackCount).toBe(6);
  await phone.save('deleteReview', {}, {id, version: 1, seen});
  expect(await shown()).toEqual(atFirst);

  await phone.save('updateFeedback', {reasons: ['taste']}, items[0]);
  await phone.save('createReview', {
    filter: NEW,
    exceptIds: [items[0].id],
    seen: {feedback: items.slice(1, 4), unloaded: [2, 2], filter: NEW},
  });
  await phone.restart();
  const offline = await shown();
  phone.failOnce(FAULTS.replyLost);
  await phone.sync();
  await phone.sync();
  expect(phone.waiting).toEqual([]);
  expect(offline[0].items).toMatchObject([
    {reasons: ['taste'], reasonsFrom: 'owner'},
  ]);
  expect(offline).toEqual(
    comparable(
      await Promise.all(
        reads.map(([route, query]) => shop.call(route, {query})),
      ),
    ),
  );
});

test("reasons from another phone are a choice for the owner, and the service's are not", async () => {
  const {phone, shop} = world;
  const team = await rated(2);
  const {items} = await phone.load('listFeedback');
  phone.goOffline();
  for (const item of items)
    await phone.save('updateFeedback', {reasons: ['taste']}, item);
  await shop.call('updateFeedback', {
    params: {id: 'on-o0'},
    body: {version: 1, reasons: ['value']},
  });
  await team.send(
    'feedback',
    rating('o1', 2, MORNING, {reasons: ['value'], revision: 2}),
  );
  await phone.sync();
  expect(phone.waiting).toMatchObject([
    {args: {id: 'on-o0'}, problem: {code: 'version_conflict'}},
  ]);
  expect((await team.feedback('on-o1')).reasons).toEqual(['taste']);
});
