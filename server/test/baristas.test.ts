import {randomUUID} from 'node:crypto';
import {addDays, findingsOf} from '@coffee/domain';
import {expect, test} from 'vitest';
import {viewShop} from '../src/scope/shop';
import {checkRatingMonths} from '../src/verify/ratings';
import {serveForTests} from './serve';
import {at, DATE, line, order, rating, withTeam} from './teamShop';

const server = serveForTests();
const open = async () => withTeam(await server.addShop());
const times = (count, ...stars) =>
  Array.from({length: count}, (_, i) => stars[i % stars.length]);
const problems = shop =>
  viewShop(
    server.services,
    {ownerId: shop.ownerId, shopId: shop.id},
    checkRatingMonths,
  );

test('a weak drink is told from a barista who needs help with one', async () => {
  const shop = await open();
  for (const staffId of [shop.mia, shop.theo]) {
    await shop.rate(staffId, times(60, 4, 5, 5), at('08:00'), 'Latte');
    await shop.rate(staffId, times(14, 2, 3), at('08:00'), 'Matcha');
  }
  await shop.rate(shop.mia, times(14, 4, 5), at('08:00'), 'Cortado');
  await shop.rate(shop.theo, times(14, 2, 3), at('08:00'), 'Cortado');
  await shop.rate(shop.theo, [4], at('08:00'), 'Tea');
  const {drinks} = await shop.report();
  expect(drinks.map(({name, verdict}) => [name, verdict])).toEqual([
    ['Matcha', 'weak'],
    ['Cortado', 'barista'],
    ['Tea', 'too_few'],
    ['Latte', 'fine'],
  ]);
  expect(drinks[1].baristas.filter(one => one.needsHelp)).toMatchObject([
    {staffId: shop.theo},
  ]);
});

test('a hard hour is named by the shop’s clock, and not the barista who works it', async () => {
  const shop = await open();
  const sunday = '2026-07-12';
  await shop.rate(shop.mia, times(60, 3, 4), at('08:10'));
  await shop.rate(shop.theo, times(20, 3, 4), at('08:10'));
  await shop.rate(shop.mia, times(20, 4, 5), at('15:00'));
  await shop.rate(shop.theo, times(40, 4, 5), at('15:00'));
  await shop.rate(shop.theo, times(20, 4, 5), at('08:10', sunday));
  const report = await shop.report(sunday, DATE);
  expect(report.baristas[0]).toMatchObject({
    averageRating: 3.75,
    others: {averageRating: 4.25},
    expected: expect.closeTo(3.75, 4),
    standing: 'level',
  });
  expect(report.team.dayParts[0]).toMatchObject({
    ratingCount: 100,
    standing: 'below',
  });
  expect(findingsOf(report)).toMatchObject([
    {
      kind: 'time',
      time: {days: 'weekdays', fromHour: 8, toHour: 9, ratingCount: 80},
    },
  ]);
});

test('the report follows a late order, a revised rating and a withdrawn one', async () => {
  const shop = await open();
  const [lastMonth, time] = [at('23:59', '2026-06-30'), at('09:00')];
  await shop.send(
    'feedback',
    rating('a', 1, time),
    rating('b', 2, time),
    rating('c', 3, lastMonth),
  );
  expect((await shop.report()).baristas[0].ratingCount).toBe(0);
  await shop.send(
    'orders',
    ...['a', 'b', 'c'].map(id =>
      order(id, lastMonth, {
        staffId: shop.mia,
        lines: [line('Tea'), line('Bun')],
      }),
    ),
  );
  await shop.send(
    'feedback',
    rating('a', 5, time, {revision: 2}),
    rating('b', 2, time, {revision: 2, withdrawn: true}),
  );
  expect((await shop.report('2026-07-01', DATE)).baristas[0].spread).toEqual([
    0, 0, 0, 0, 1,
  ]);
  expect((await shop.report('2026-06-30', DATE)).drinks).toMatchObject([
    {name: 'Bun', ratingCount: 2, averageRating: 4},
    {name: 'Tea', ratingCount: 2},
  ]);
  expect(await problems(shop)).toEqual([]);

  await server.services.database.db
    .updateTable('feedback')
    .set({rating: 4})
    .where('servedBy', '=', shop.mia)
    .where('id', '=', 'on-c')
    .execute();
  expect(await problems(shop)).toEqual([expect.stringContaining('2026-06-01')]);
});

test('ratings under an unknown barista’s id are not among the others’', async () => {
  const shop = await open();
  await shop.rate(shop.mia, times(20, 2, 3), at('09:00'));
  await shop.rate('a stranger', times(20, 5), at('09:00'));
  const {team, baristas} = await shop.report();
  expect(team.ratingCount).toBe(40);
  expect(baristas[0]).toMatchObject({
    others: {ratingCount: 0},
    standing: 'too_few',
  });
});

test('a till often short and a shift often left open are worth a look', async () => {
  const shop = await open();
  const dates = [3, 2, 1, 0].map(days => addDays(DATE, -days));
  for (const date of dates) {
    await shop.send(
      'shifts',
      {
        id: `early ${date}`,
        staffId: shop.mia,
        openedAt: at('07:00', date),
        cashOpen: 5000,
        closedAt: at('13:00', date),
        cashClose: 5000,
      },
      {
        id: `late ${date}`,
        staffId: shop.theo,
        openedAt: at('13:00', date),
        cashOpen: 5000,
      },
    );
    await shop.send(
      'orders',
      order(date, at('09:00', date), {paymentMethod: 'cash'}),
    );
  }
  expect(findingsOf(await shop.report(dates[0], DATE))).toMatchObject([
    {kind: 'short', barista: {staffId: shop.mia, cash: {short: -1400}}},
    {kind: 'leftOpen', barista: {staffId: shop.theo, leftOpenShifts: 4}},
  ]);
});

test('a coaching note is kept once, mended, listed by date and deleted', async () => {
  const shop = await open();
  const body = {
    id: randomUUID(),
    staffId: shop.mia,
    date: DATE,
    text: ' Milk ',
    reason: 'temperature',
    feedbackIds: ['on-a'],
  };
  const params = {id: body.id};
  await shop.call('createNote', {body});
  await shop.call('createNote', {body});
  await shop.create('createNote', {
    staffId: shop.theo,
    date: '2026-07-10',
    text: 'Till',
  });
  const texts = async query =>
    (await shop.list('listNotes', query)).map(note => note.text);
  expect(await texts({})).toEqual(['Milk', 'Till']);

  const patch = {params, body: {version: 1, date: '2026-07-01', reason: null}};
  expect(await shop.call('updateNote', patch)).toMatchObject({
    version: 2,
    text: 'Milk',
    reason: null,
    feedbackIds: ['on-a'],
  });
  expect((await shop.attempt('updateNote', patch)).status).toBe(409);
  expect(await texts({})).toEqual(['Till', 'Milk']);
  expect(await texts({staffId: shop.mia})).toEqual(['Milk']);

  await shop.call('deleteNote', {params, query: {version: 2}});
  expect((await shop.attempt('createNote', {body})).body.code).toBe('deleted');
  expect(await texts({})).toEqual(['Till']);
  for (const wrong of [{staffId: 'nobody'}, {text: ' '}, {reason: 'mood'}]) {
    const refused = await shop.attempt('createNote', {
      body: {...body, id: randomUUID(), ...wrong},
    });
    expect(Object.keys(refused.body.fields)).toEqual(Object.keys(wrong));
  }
});

test('a note’s before and after are the four weeks on either side of its day', async () => {
  const shop = await open();
  const date = '2026-06-10';
  const on = days => at('09:00', addDays(date, days));
  const change = () =>
    shop.call('getCoachingReport', {query: {staffId: shop.mia, date}});
  for (const days of [-29, 0, 29]) await shop.rate(shop.mia, [1], on(days));
  await shop.rate(shop.mia, times(20, 2, 3), on(-28));
  await shop.rate(shop.mia, times(8, 4, 5), on(1));
  expect((await change()).standing).toBe('too_few');
  await shop.rate(shop.mia, times(12, 4, 5), on(28));
  expect(await change()).toMatchObject({
    standing: 'above',
    shared: false,
    earlier: {averageRating: 2.5, ratingCount: 20},
    recent: {averageRating: 4.5, ratingCount: 20},
  });
  await shop.rate(shop.theo, times(20, 2, 3), on(-28));
  await shop.rate(shop.theo, times(20, 4, 5), on(28));
  expect(await change()).toMatchObject({standing: 'above', shared: true});
});
