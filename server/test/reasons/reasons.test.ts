import {addDays, matchesFeedback} from '@coffee/domain';
import {expect, test} from 'vitest';
import {NOON, serveForTests} from '../serve';
import {at, DATE, line, order, rating, withTeam} from '../teamShop';

const server = serveForTests();
const open = async () => withTeam(await server.addShop());

test("the owner's reasons stand before the service's, and those before a suggestion", async () => {
  const shop = await open();
  const sent = rating('a', 2, NOON, {
    comment: 'No wait at all, but it was cold',
  });
  const reasons = async () => {
    const {reasons, reasonsFrom} = await shop.feedback(sent.id);
    return [reasonsFrom, ...reasons];
  };
  const patch = async body =>
    shop.attempt('updateFeedback', {
      params: {id: sent.id},
      body: {version: (await shop.feedback(sent.id)).version, ...body},
    });
  await shop.send('feedback', sent);
  expect(await reasons()).toEqual(['suggested', 'temperature']);
  await shop.send('feedback', {...sent, reasons: ['value', 'taste']});
  expect(await reasons()).toEqual(['service', 'taste', 'value']);
  expect(
    (await shop.offer('feedback', {...sent, reasons: ['wait']})).rejected,
  ).toMatchObject([
    {code: 'read_only', message: expect.stringContaining('another reasons')},
  ]);
  expect(
    String(
      await shop.call('exportCsv', {
        params: {name: 'feedback'},
        query: {from: DATE, to: shop.today()},
      }),
    ),
  ).toMatch(/Reasons,Reasons from\s.*"taste, value",service/s);
  await patch({reasons: []});
  await shop.send('orders', order('a', NOON));
  await shop.send('feedback', {...sent, reasons: ['wait'], revision: 2});
  expect(await reasons()).toEqual(['owner']);
  await shop.send('feedback', {...sent, rating: 4, revision: 3});
  expect(await reasons()).toEqual([null]);
  expect((await patch({reasons: ['wait']})).body.fields).toHaveProperty(
    'reasons',
  );
});

test("the shop's own names are no complaint, also when the order comes last", async () => {
  const shop = await open();
  await shop.addProduct({name: 'Slow Burn'});
  await shop.send(
    'feedback',
    rating('a', 3, NOON, {comment: 'The Slow Burn is overpriced'}),
    rating('b', 3, NOON, {comment: 'My Frozen Monkey leaked'}),
  );
  await shop.send('orders', order('b', NOON, {lines: [line('Frozen Monkey')]}));
  expect((await shop.feedback('on-a')).reasons).toEqual(['value']);
  expect((await shop.feedback('on-b')).reasons).toEqual(['packaging']);
});

test('the shop, a barista and a drink have their reasons beside the period before', async () => {
  const shop = await open();
  const given = [
    [0, shop.mia, 'Latte', 1, 'Slow and cold'],
    [6, shop.mia, 'Mocha', 2, 'Slow'],
    [3, shop.theo, 'Latte', 3, null],
    [3, shop.theo, 'Latte', 5, 'Slow but lovely'],
    [7, shop.mia, 'Latte', 2, 'Cold'],
    [14, shop.mia, 'Latte', 2, 'Rude'],
  ];
  for (const [i, [ago, staffId, drink, stars, comment]] of given.entries()) {
    const time = at('09:00', addDays(DATE, -ago));
    await shop.send('feedback', rating(`o${i}`, stars, time, {comment}));
    await shop.send(
      'orders',
      order(`o${i}`, time, {staffId, lines: [line(drink)]}),
    );
  }
  const week = {from: addDays(DATE, -6), to: DATE};
  const report = whose =>
    shop.call('getReasonsReport', {query: {...week, ...whose}});
  expect(await report({})).toMatchObject({
    ratingCount: 4,
    negativeCount: 3,
    reasons: {wait: 2, temperature: 1, none: 1, manner: 0},
    before: {
      from: '2026-07-01',
      to: '2026-07-07',
      reasons: {wait: 0, temperature: 1, manner: 0},
    },
  });
  expect((await report({staffId: shop.theo})).reasons).toMatchObject({
    wait: 0,
    none: 1,
  });
  const {reasons} = await report({productId: 'Latte'});
  expect(reasons).toMatchObject({wait: 1, temperature: 1});
  for (const [reason, count] of Object.entries(reasons))
    expect(
      await shop.list('listFeedback', {...week, productId: 'Latte', reason}),
    ).toHaveLength(count);
});

test('search finds the beginnings of words, whatever their case, accents or script', async () => {
  const [shop, other] = [await open(), await open()];
  const comments = [
    'CAFÉ was cold',
    "Didn't wait",
    'Кофе ХОЛОДНЫЙ',
    'コーヒーが冷たい',
    '100% scalding 🥵',
    null,
  ];
  await other.send('feedback', rating('1', 2, NOON, {comment: 'cold cafe'}));
  await shop.send(
    'feedback',
    ...comments.map((comment, i) =>
      rating(`${i}`, 2, NOON, {comment, customerFirstName: i ? null : 'Zoë'}),
    ),
  );
  await shop.call('updateFeedback', {
    params: {id: 'on-5'},
    body: {version: 1, note: 'Old grinder'},
  });
  await shop.call('updateFeedback', {
    params: {id: 'on-5'},
    body: {version: 2, note: 'New grinder'},
  });
  const all = await shop.list('listFeedback');
  const searches = {
    'col cafe': '0',
    zoe: '0',
    'DIDN’T': '1',
    холод: '2',
    冷たい: '3',
    '100%': '4',
    '🥵': '4',
    grind: '5',
    old: '',
    'cold wait': '',
    '%': '',
  };
  for (const [search, found] of Object.entries(searches)) {
    const items = await shop.list('listFeedback', {search});
    expect(items.map(one => one.orderId).join(), search).toBe(found);
    expect(all.filter(one => matchesFeedback(one, {search}))).toEqual(items);
    expect(
      (await shop.call('getRatingsReport', {query: {search}})).ratingCount,
    ).toBe(items.length);
  }
});
