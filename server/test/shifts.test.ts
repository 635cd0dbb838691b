import {HOUR} from '@coffee/domain';
import {expect, test} from 'vitest';
import {serveForTests} from './serve';
import {at, DATE, order, rating, withTeam} from './teamShop';

const server = serveForTests();
const open = async () => withTeam(await server.addShop());
const shift = (id, staffId, from, fields = {}) => ({
  id,
  staffId,
  openedAt: at(from),
  cashOpen: 10_000,
  ...fields,
});

test('the cash difference counts cash orders, less cash refunds given during the shift', async () => {
  const shop = await open();
  await shop.send(
    'shifts',
    shift('s', shop.mia, '08:00', {closedAt: at('13:00'), cashClose: 12_000}),
  );
  const refunded = (time, paymentMethod) => ({
    status: 'refunded',
    completedAt: at('09:00', '2026-07-13'),
    refundedAt: at(time),
    total: 500,
    paymentMethod,
  });
  await shop.send(
    'orders',
    order('cash', at('09:00'), {total: 3000, paymentMethod: 'cash'}),
    order('card', at('10:00'), {total: 5000, paymentMethod: 'card'}),
    order('never', at('10:00'), {status: 'cancelled', paymentMethod: 'cash'}),
    order('back', at('09:00', '2026-07-13'), refunded('11:00', 'cash')),
    order('back to card', at('09:00', '2026-07-13'), refunded('11:00', 'card')),
    order('back later', at('09:00', '2026-07-13'), refunded('14:00', 'cash')),
  );
  expect(await shop.shift('s')).toMatchObject({
    status: 'closed',
    ordersServed: 2,
    revenue: 8000,
    cashTaken: 3000,
    cashRefunds: 500,
    cashDifference: -500,
  });
  expect((await shop.report()).baristas[0]).toMatchObject({
    hours: 5,
    ordersPerHour: 0.4,
    revenuePerHour: 1600,
    cash: {countedShifts: 1, shortShifts: 1, short: -500, over: 0},
  });
});

test('a later opening ends a shift without a count, until its real close arrives', async () => {
  const shop = await open();
  const morning = shift('morning', shop.mia, '07:00');
  await shop.send('shifts', morning);
  await shop.send('orders', order('o', at('14:00')));
  await shop.send('feedback', rating('o', 2, at('14:30')));
  await shop.send('shifts', shift('afternoon', shop.theo, '13:00'));

  expect(await shop.list('listShifts')).toMatchObject([
    {
      id: 'afternoon',
      status: 'open',
      ordersServed: 1,
      averageRating: 2,
      ratingCount: 1,
    },
    {
      id: 'morning',
      status: 'closed',
      closedWithoutCount: true,
      cashDifference: null,
      notClosed: false,
      ordersServed: 0,
      averageRating: null,
    },
  ]);
  const theirs = {staffId: shop.theo, shiftId: 'afternoon'};
  expect(await shop.feedback('on-o')).toMatchObject({...theirs, order: theirs});
  expect((await shop.call('getDashboard')).openShift.staffName).toBe('Theo');

  await shop.send(
    'shifts',
    {...morning, closedAt: at('12:55'), cashClose: 10_100},
    morning,
  );
  expect(await shop.shift('morning')).toMatchObject({
    closedWithoutCount: false,
    cashDifference: 100,
  });
});

test('a shift is not closed once open for more than 16 hours, and its length then counts for nothing', async () => {
  const shop = await open();
  await shop.send('shifts', shift('s', shop.mia, '20:00'));
  expect((await shop.shift('s')).notClosed).toBe(false);
  expect((await shop.report()).baristas[0].hours).toBe(16);
  server.clock.advance(HOUR);
  expect((await shop.call('getDashboard')).openShift.notClosed).toBe(true);
  expect((await shop.report()).baristas[0]).toMatchObject({
    shiftCount: 1,
    hours: 0,
    ordersPerHour: null,
  });
});

test('feedback is its own barista’s, else its order’s, else the shift’s, else no one’s', async () => {
  const shop = await open();
  await shop.send(
    'feedback',
    rating('own', 5, at('10:00'), {staffId: shop.theo}),
    ...['named', 'plain', 'outside', 'by shift'].map(id =>
      rating(id, 4, at('15:00')),
    ),
  );
  await shop.send(
    'orders',
    order('own', at('09:00')),
    order('named', at('09:00'), {staffId: shop.theo}),
    order('plain', at('09:00')),
    order('outside', at('14:00')),
    order('by shift', at('14:00'), {shiftId: 's'}),
  );
  await shop.send(
    'shifts',
    shift('s', shop.mia, '08:00', {closedAt: at('13:00')}),
  );
  const whose = Object.fromEntries(
    (await shop.list('listFeedback')).map(one => [one.orderId, one.staffName]),
  );
  expect(whose).toEqual({
    own: 'Theo',
    named: 'Theo',
    plain: 'Mia',
    outside: null,
    'by shift': 'Mia',
  });
  expect((await shop.report()).team).toMatchObject({
    ratingCount: 5,
    orderCount: 5,
  });
});

test('a bad shift is rejected by id with its reason, and stops no other', async () => {
  const shop = await open();
  const good = shift('good', shop.mia, '08:00');
  const result = await shop.offer(
    'shifts',
    shift('backwards', shop.mia, '08:00', {closedAt: at('07:00')}),
    shift('count alone', shop.mia, '08:00', {cashClose: 1}),
    good,
    shift('future', shop.mia, '08:00', {openedAt: at('08:00', '2026-08-01')}),
    {...good, cashOpen: 1},
  );
  expect(result.accepted).toBe(1);
  expect(result.rejected.map(({id, message}) => `${id}: ${message}`)).toEqual([
    expect.stringMatching(/^backwards.*before it opens/),
    expect.stringMatching(/^count alone.*closedAt/),
    expect.stringMatching(/^future.*in the future/),
    expect.stringMatching(/^good.*another cashOpen/),
  ]);
  expect(
    await shop.list('listShifts', {from: DATE, to: DATE, staffId: shop.mia}),
  ).toMatchObject([{cashOpen: 10_000}]);
  expect(await shop.list('listShifts', {staffId: shop.theo})).toEqual([]);
  expect((await shop.call('getShop')).currencyLocked).toBe(true);
});

test('a deactivated barista leaves the service’s list and keeps their history', async () => {
  const shop = await open();
  const patch = body =>
    shop.attempt('updateStaff', {params: {id: shop.mia}, body});
  const offered = async () =>
    (await shop.list('getServiceStaff')).map(one => one.displayName);
  await shop.send('shifts', shift('s', shop.mia, '08:00'));
  await patch({version: 1, displayName: 'Mia K', active: false});
  expect(await offered()).toEqual(['Theo']);
  expect((await shop.shift('s')).staffName).toBe('Mia K');
  expect((await shop.report()).baristas).toHaveLength(2);
  expect((await shop.report('2026-06-01')).baristas).toHaveLength(1);
  expect(await patch({version: 1, active: true})).toMatchObject({
    status: 409,
    body: {current: {version: 2}},
  });
  await patch({version: 2, active: true});
  expect(await offered()).toEqual(['Mia K', 'Theo']);
});
