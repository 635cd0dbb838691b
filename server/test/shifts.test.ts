import {HOUR} from '@coffee/domain';
import {expect, test} from 'vitest';
import {remark, shift} from './feedShop';
import {serveForTests} from './serve';
import {at, DATE, order, rating, withTeam} from './teamShop';

const server = serveForTests();
const open = async () => withTeam(await server.addShop());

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

test('A works 07–15 and B covers 11:00–11:30: each keeps their real times', async () => {
  const shop = await open();
  const long = shift('long', shop.mia, '07:00');
  const cover = shift('cover', shop.theo, '11:00');
  const cash = {total: 1000, paymentMethod: 'cash'};
  await shop.send('shifts', long, cover);
  await shop.send('shifts', {
    ...cover,
    closedAt: at('11:30'),
    cashClose: 10_000,
  });
  await shop.send(
    'orders',
    ...['08:00', '12:00', '14:00'].map(time => order(time, at(time), cash)),
  );
  await shop.send('shifts', {
    ...long,
    closedAt: at('15:00'),
    cashClose: 13_000,
  });
  expect(await shop.list('listShifts')).toMatchObject([
    {id: 'cover', ordersServed: 0, overlaps: [{id: 'long'}]},
    {
      id: 'long',
      ordersServed: 3,
      cashDifference: 0,
      overlaps: [{staffName: 'Theo'}],
    },
  ]);
  expect((await shop.report()).baristas).toContainEqual(
    expect.objectContaining({staffId: shop.mia, hours: 8, orderCount: 3}),
  );

  const refunds = time => [{id: 'r', amount: 100, at: at(time)}];
  await shop.send(
    'orders',
    order('hers', at('11:10'), {staffId: shop.mia, refunds: refunds('11:20')}),
    order('plain', at('11:10'), {refunds: refunds('11:40')}),
  );
  const ordersOf = async shiftId =>
    (await shop.list('listOrders', {shiftId})).map(({id}) => id);
  expect(await ordersOf('long')).toEqual(['14:00', '12:00', 'hers', '08:00']);
  expect(await ordersOf('cover')).toEqual(['plain']);
  expect(await shop.list('listShifts')).toMatchObject([
    {refunds: 0},
    {refunds: 200},
  ]);
});

test('a revision corrects a shift’s count, times and barista, and it must be checked again', async () => {
  const shop = await open();
  const first = shift('s', shop.mia, '08:00', {
    closedAt: at('13:00'),
    cashClose: 1035,
  });
  await shop.send('shifts', shift('before', shop.mia, '06:00'), first);
  await shop.send(
    'orders',
    order('early', at('08:30')),
    order('late', at('13:30'), {paymentMethod: 'cash'}),
  );
  await shop.call('updateShift', {
    params: {id: 's'},
    body: {version: 1, checked: true},
  });
  const mistyped = await shop.offer('shifts', first, {
    ...first,
    cashClose: 10_350,
  });
  expect(mistyped.rejected).toEqual([remark('read_only', 'cashClose')]);
  expect((await shop.shift('s')).checked).toBe(true);

  const mended = shift('s', shop.theo, '09:00', {
    closedAt: at('14:00'),
    cashClose: 10_350,
  });
  await shop.send('shifts', {...mended, revision: 2}, first);
  expect(await shop.list('listShifts')).toMatchObject([
    {staffName: 'Theo', ordersServed: 1, cashDifference: 0, checked: false},
    {
      id: 'before',
      ordersServed: 1,
      closedAt: '2026-07-14T07:00:00.000Z',
      overlaps: [],
    },
  ]);
  await shop.send('shifts', {
    ...mended,
    revision: 3,
    closedAt: null,
    cashClose: null,
  });
  expect((await shop.call('getDashboard')).openShift.id).toBe('s');
});

test('a checked shift stays so until a late order changes its cash', async () => {
  const shop = await open();
  await shop.send(
    'shifts',
    shift('s', shop.mia, '08:00', {closedAt: at('13:00'), cashClose: 10_000}),
  );
  await shop.call('updateShift', {
    params: {id: 's'},
    body: {version: 1, checked: true},
  });
  await shop.send('orders', order('card', at('09:00')));
  expect((await shop.shift('s')).checked).toBe(true);
  await shop.send(
    'orders',
    order('cash', at('09:00'), {paymentMethod: 'cash'}),
  );
  expect(await shop.shift('s')).toMatchObject({
    checked: false,
    cashDifference: -350,
  });
});

test('a 17-hour shift keeps a mark after it is closed', async () => {
  const shop = await open();
  await shop.send(
    'shifts',
    shift('17', shop.mia, '06:00', {closedAt: at('23:00'), cashClose: 0}),
    shift('16', shop.mia, '07:00', {closedAt: at('23:00'), cashClose: 0}),
  );
  expect(await shop.list('listShifts')).toMatchObject([
    {id: '16', ranTooLong: false},
    {id: '17', ranTooLong: true, notClosed: false},
  ]);
});
