import {randomUUID} from 'node:crypto';
import {DAY, HOUR, MINUTE, toIso} from '@coffee/domain';
import {expect, test} from 'vitest';
import {MOST_NOTICES} from '../src/books/feed/notices';
import {CLEAN, feedShop, remark, shift} from './feedShop';
import {NOON, serveForTests} from './serve';
import {at, rating} from './teamShop';

const server = serveForTests();
const waiting = async shop => (await shop.call('getDashboard')).feedNoticeCount;
const dismiss = (shop, {id: noticeId}) =>
  shop.call('dismissFeedNotice', {body: {noticeId, dismissed: true}});

test('unknown fields, sizes, options and products book their money, and are named', async () => {
  const shop = await feedShop(server);
  const options = [{optionId: 'oat', name: 'Oat milk', cost: 1}];
  const lines = [
    ...shop.lattes(1, {size: 'L', options, modifiers: []}),
    {productId: 'scone', name: 'Scone', qty: 1, price: 350, modifiers: []},
  ];
  const orders = [shop.order({payment_method: 'cash', lines})];
  const {warnings} = await shop.call('sendOrders', {
    body: {orders, shifts: []},
  });
  expect(warnings).toEqual([
    {
      id: null,
      code: 'unknown_field',
      message: expect.stringContaining('shifts'),
    },
    remark('unknown_size', '"L"'),
    remark('unknown_option', 'Oat milk'),
    remark('unknown_product', 'Scone'),
    remark('unknown_field', 'lines.options.cost'),
    remark('unknown_field', 'lines.modifiers'),
    remark('unknown_field', 'payment_method'),
  ]);
  expect((await shop.finance()).sales).toBe(700);
  const answer = await shop.offer(
    'shifts',
    shift('s', shop.mia, '08:00', {'cash\0close': 1}),
  );
  expect(answer.warnings).toEqual([remark('unknown_field', 'cash\uFFFDclose')]);
});

test('a notice goes once its size is matched or its recipe is added', async () => {
  const shop = await feedShop(server);
  const tea = await shop.addProduct({name: 'Tea'});
  await shop.sell(tea);
  await shop.tell({lines: shop.lattes(1, {size: 'L'})});
  expect(await waiting(shop)).toBe(2);
  await shop.call('setMatch', {
    body: {
      kind: 'size',
      productId: shop.latte.id,
      sent: 'L',
      name: 'Latte',
      to: 'Large',
    },
  });
  expect(await shop.notices()).toMatchObject([
    {code: 'no_recipe', name: 'Tea'},
  ]);
  await shop.call('updateProduct', {
    params: {id: tea.id},
    body: {version: 1, recipe: [{itemId: shop.milk.id, qtyPerPortion: 20}]},
  });
  expect(await waiting(shop)).toBe(0);
});

test('notices are grouped by cause; a dismissed warning stays away, and a new rejection comes back', async () => {
  const shop = await feedShop(server);
  const [noted, bad] = [{customer: 'Ana'}, {lines: shop.lattes(0)}];
  for (const id of ['1', '2', '2']) await shop.tell({id, ...noted});
  await shop.tell({id: '3', ...bad});
  const notices = await shop.notices();
  expect(notices).toMatchObject([
    {rejected: true, code: 'invalid', subject: 'lines.qty', count: 1},
    {rejected: false, subject: 'customer', count: 2, recordIds: ['2', '1']},
  ]);
  expect(JSON.stringify(notices)).not.toContain('Ana');
  for (const notice of notices) await dismiss(shop, notice);
  await shop.tell({id: '4', ...noted});
  await shop.tell({id: '3', ...bad});
  expect(await waiting(shop)).toBe(0);
  await shop.tell({id: '5', ...bad});
  expect(await waiting(shop)).toBe(1);
});

test('a flood of one kind is bounded, and pushes out no other kind', async () => {
  const shop = await feedShop(server);
  await shop.tell({staffId: 'stranger'});
  server.clock.advance(MINUTE);
  const fields = i =>
    Object.fromEntries(
      Array.from({length: 50}, (_, n) => [`field ${i} ${n}`, 1]),
    );
  const flood = Array.from({length: 100}, (_, i) =>
    shop.order({id: `o${i}`, ...fields(i)}),
  );
  expect((await shop.offer('orders', ...flood)).warnings).toHaveLength(2000);
  const notices = await shop.notices();
  expect(notices).toHaveLength(MOST_NOTICES + 1);
  expect(notices.at(-1).code).toBe('unknown_staff');
});

test('an unknown shift counts in the open one, with a warning until it arrives or is matched', async () => {
  const shop = await feedShop(server);
  await shop.send(
    'shifts',
    shift('real', shop.mia, '08:00', {
      closedAt: at('13:00'),
      cashClose: 10_700,
    }),
  );
  const {warnings} = await shop.tell({
    paymentMethod: 'cash',
    shiftId: 'till-2',
  });
  expect(warnings).toEqual([remark('unknown_shift', 'till-2')]);
  expect(await shop.shift('real')).toMatchObject({
    ordersServed: 1,
    cashDifference: 0,
  });
  await shop.tell({
    id: 'B',
    placedAt: at('13:05'),
    paymentMethod: 'cash',
    shiftId: 'typo',
  });
  expect(await waiting(shop)).toBe(2);

  await shop.send(
    'shifts',
    shift('till-2', shop.theo, '06:00', {closedAt: at('07:00')}),
  );
  await shop.match('shifts', 'typo', 'real');
  expect(await shop.getOrder()).toMatchObject({
    shiftId: 'till-2',
    staffId: shop.theo,
  });
  expect(await shop.getOrder('B')).toMatchObject({
    shiftId: 'real',
    staffId: shop.mia,
  });
  expect((await shop.shift('real')).cashDifference).toBe(0);
  expect(await waiting(shop)).toBe(0);
  expect(await shop.problems()).toEqual([]);
});

test('an unknown barista’s shifts, orders and ratings are kept, and follow a match and its undoing', async () => {
  const shop = await feedShop(server);
  const answers = [
    await shop.offer(
      'shifts',
      shift('s', 'emp-7', '08:00', {closedAt: at('13:00')}),
    ),
    await shop.tell({id: 'named', placedAt: at('15:00'), staffId: 'emp-7'}),
    await shop.offer(
      'feedback',
      rating('elsewhere', 4, at('16:00'), {staffId: 'emp-7'}),
    ),
  ];
  for (const {warnings} of answers)
    expect(warnings).toEqual([remark('unknown_staff', 'emp-7')]);
  await shop.tell();
  expect(await shop.notices()).toHaveLength(3);
  const workOf = async id => {
    const {baristas} = await shop.report();
    const {orderCount, ratingCount, hours} = baristas.find(
      one => one.staffId === id,
    );
    return [orderCount, ratingCount, hours];
  };

  await shop.match('staff', 'emp-7', shop.theo);
  await shop.match('staff', 'emp-7', shop.mia);
  expect([await workOf(shop.mia), await workOf(shop.theo)]).toEqual([
    [2, 1, 5],
    [0, 0, 0],
  ]);
  expect(await shop.tell({id: 'next', staffId: 'emp-7'})).toEqual(CLEAN);
  expect(await workOf(shop.mia)).toEqual([3, 1, 5]);
  expect(await waiting(shop)).toBe(0);

  await shop.match('staff', 'emp-7', null);
  expect(await workOf(shop.mia)).toEqual([0, 0, 0]);
  expect(await shop.notices()).toHaveLength(3);
  await expect(shop.match('staff', 'emp-7', randomUUID())).rejects.toThrow(
    'This barista does not exist',
  );
  await expect(shop.match('staff', shop.theo, shop.mia)).rejects.toThrow(
    'needs no match',
  );
  expect(await shop.problems()).toEqual([]);
});

test('an unknown barista’s warning goes when that barista is added, or the order is revised', async () => {
  const shop = await feedShop(server);
  const id = randomUUID();
  await shop.tell({staffId: id});
  await shop.tell({id: 'B', staffId: 'typo'});
  expect(await waiting(shop)).toBe(2);
  await shop.create('createStaff', {id, displayName: 'Zoe'});
  await shop.tell({id: 'B', staffId: id, revision: 2});
  expect(await waiting(shop)).toBe(0);
  expect((await shop.report()).baristas).toContainEqual(
    expect.objectContaining({staffId: id, orderCount: 2}),
  );
});

test('a feed is quiet after an hour without orders, only where that hour is usually busy', async () => {
  const shop = await feedShop(server);
  const now = Date.parse(NOON);
  const quietSince = async () =>
    (await shop.call('getDashboard')).feedQuietSince;
  expect((await shop.call('getFeedStatus')).lastArrivals.orders).toBeNull();
  const lunches = [7, 14].flatMap(days =>
    Array.from({length: 12}, (_, i) =>
      shop.order({
        id: `${days} ${i}`,
        placedAt: toIso(now - days * DAY + i * 10 * MINUTE),
      }),
    ),
  );
  await shop.send('orders', ...lunches);
  server.clock.advance(59 * MINUTE);
  expect(await quietSince()).toBeNull();
  server.clock.advance(2 * MINUTE);
  expect(await quietSince()).toBe(toIso(now));
  expect(await shop.call('getFeedStatus')).toMatchObject({
    quiet: true,
    lastArrivals: {orders: toIso(now), shifts: null, feedback: null},
  });
  server.clock.advance(2 * HOUR);
  expect(await quietSince()).toBeNull();
});
