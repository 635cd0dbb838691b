import {HOUR, MINUTE, toIso} from '@coffee/domain';
import {expect, test} from 'vitest';
import {CLEAN, feedShop, remark, shift} from './feedShop';
import {NOON, serveForTests} from './serve';
import {at, DATE, rating} from './teamShop';

const server = serveForTests();
const TODAY = '2026-07-15';
const fromNoon = ms => toIso(Date.parse(NOON) + ms);

test('a booked order changes only by a higher revision, and every total follows', async () => {
  const shop = await feedShop(server);
  await shop.send(
    'shifts',
    shift('early', shop.mia, '08:00', {
      closedAt: at('13:00'),
      cashClose: 10_000,
    }),
    shift('late', shop.theo, '13:00', {
      closedAt: at('18:00'),
      cashClose: 10_700,
    }),
  );
  const first = {
    paymentMethod: 'card',
    shiftId: 'early',
    staffId: shop.mia,
    tip: 20,
  };
  const mended = {
    paymentMethod: 'cash',
    shiftId: 'late',
    staffId: shop.theo,
    tip: 0,
    lines: shop.lattes(1, {size: 'Large'}),
  };
  await shop.tell(first);
  await shop.send('feedback', rating('A1', 2, at('09:30')));
  for (const [field, value] of Object.entries(mended)) {
    const {rejected} = await shop.tell({...first, [field]: value});
    expect(rejected).toEqual([remark('read_only', field)]);
  }
  expect(await shop.milkLeft()).toBe(-400);

  for (const state of [
    {...mended, revision: 2},
    first,
    {...mended, revision: 2},
  ])
    expect(await shop.tell(state)).toEqual(CLEAN);
  expect(await shop.getOrder()).toMatchObject(mended);
  expect(await shop.milkLeft()).toBe(-300);
  expect(await shop.list('listShifts')).toMatchObject([
    {id: 'late', ordersServed: 1, ratingCount: 1, cashDifference: 0},
    {id: 'early', ordersServed: 0, ratingCount: 0, tips: 0, cashDifference: 0},
  ]);
  expect((await shop.feedback('on-A1')).staffName).toBe('Theo');
  expect((await shop.tell({revision: 3, total: 450})).rejected).toEqual([
    remark('total_changed'),
  ]);
  expect(await shop.finance()).toMatchObject({
    sales: 700,
    orderCount: 1,
    tips: 0,
  });
  expect(await shop.problems()).toEqual([]);
});

test('a field that is left out keeps its value, also when the earlier message comes last', async () => {
  const shop = await feedShop(server);
  await shop.tell({revision: 3, tip: 100, staffId: null});
  await shop.tell({paymentMethod: 'card', staffId: shop.mia});
  await shop.tell({revision: 2, paymentMethod: 'cash', tip: 50});
  await shop.tell({status: 'new', paymentMethod: 'online', tax: 117});
  expect(await shop.getOrder()).toMatchObject({
    status: 'completed',
    paymentMethod: 'cash',
    tip: 100,
    tax: 117,
    staffId: null,
  });
});

test('until it is completed an order may change freely, and its earlier states are stale afterwards', async () => {
  const shop = await feedShop(server);
  const placed = {
    status: 'new',
    total: 350,
    lines: shop.lattes(1),
    paymentMethod: 'card',
  };
  for (const state of [
    placed,
    {status: 'new'},
    {paymentMethod: 'cash'},
    placed,
  ])
    expect(await shop.tell(state)).toEqual(CLEAN);
  expect(await shop.getOrder()).toMatchObject({
    total: 700,
    paymentMethod: 'cash',
  });
  expect(await shop.milkLeft()).toBe(-400);
});

test('lines in another order, or with nulls for what they left out, are the same lines', async () => {
  const shop = await feedShop(server);
  const large = shop.lattes(1, {size: 'Large'});
  await shop.tell({lines: [...shop.lattes(1), ...large]});
  const again = {
    lines: [...large, ...shop.lattes(1, {size: null, options: []})],
    tip: null,
  };
  expect(await shop.tell(again)).toEqual(CLEAN);
  expect((await shop.getOrder()).version).toBe(1);
});

test('a booked sale keeps its time, and a refund that comes with another is still booked', async () => {
  const shop = await feedShop(server);
  await shop.tell({completedAt: at('09:05')});
  const moved = {completedAt: at('09:05', TODAY)};
  expect((await shop.tell(moved)).rejected).toEqual([
    remark('read_only', 'completedAt'),
  ]);
  expect((await shop.tell({...moved, status: 'refunded'})).warnings).toEqual([
    remark('field_not_applied', 'completedAt'),
  ]);
  expect((await shop.finance(DATE, TODAY)).days).toMatchObject([
    {sales: 700},
    {sales: 0, refunds: 700},
  ]);
});

test.each([[['completed', 'cancelled']], [['cancelled', 'completed']]])(
  '%j: the sale stays, with a warning until it is refunded',
  async ([first, second]) => {
    const shop = await feedShop(server);
    expect(await shop.tell({status: first})).toEqual(CLEAN);
    expect((await shop.tell({status: second})).warnings).toEqual([
      remark('cancelled_after_completion', 'by a refund'),
    ]);
    expect(await shop.finance()).toMatchObject({sales: 700, refunds: 0});
    expect(await shop.notices()).toHaveLength(1);
    await shop.tell({status: 'refunded'});
    expect(await shop.notices()).toEqual([]);
  },
);

test('first seen as refunded, an order books nothing and warns until its completion arrives', async () => {
  const shop = await feedShop(server);
  const {warnings} = await shop.tell({
    status: 'refunded',
    refundedAt: at('10:00'),
  });
  expect(warnings).toEqual([remark('never_completed', 'completedAt')]);
  expect(await shop.getOrder()).toMatchObject({completedAt: null, refunds: []});
  expect(await shop.notices()).toHaveLength(1);
  await shop.tell();
  expect(await shop.finance()).toMatchObject({sales: 700, refunds: 700});
  expect(await shop.notices()).toEqual([]);
});

test.each([
  ['refundedAt', {status: 'completed'}, 700],
  ['completedAt', {status: 'ready'}, 0],
])(
  '%s with the status %j is named in a warning',
  async (field, state, sales) => {
    const shop = await feedShop(server);
    const {warnings} = await shop.tell({...state, [field]: at('10:00')});
    expect(warnings).toEqual([remark('field_not_applied', field)]);
    expect(await shop.finance()).toMatchObject({sales, refunds: 0});
  },
);

test('an order timed hours ahead happens on arrival, so a later count does not write it off twice', async () => {
  const shop = await feedShop(server);
  await shop.deliver([{itemId: shop.milk.id, qty: 1000, total: 119}]);
  const ahead = {placedAt: fromNoon(3 * HOUR), completedAt: fromNoon(3 * HOUR)};
  expect((await shop.tell(ahead)).warnings).toContainEqual(
    remark('time_ahead', 'completedAt is 180 minutes'),
  );
  server.clock.advance(HOUR);
  const count = await shop.count([{itemId: shop.milk.id, counted: 600}]);
  expect(count.lines).toMatchObject([{expected: 600}]);
  server.clock.advance(4 * HOUR);
  expect(await shop.tell(ahead)).toEqual(CLEAN);
  expect((await shop.getOrder()).completedAt).toBe(fromNoon(0));
  expect(await shop.milkLeft()).toBe(600);
  expect(
    await shop.tell({id: 'B', placedAt: fromNoon(5 * HOUR + MINUTE)}),
  ).toEqual(CLEAN);
});

test('a shift that opens hours ahead opens on arrival, and can still be closed by that clock', async () => {
  const shop = await feedShop(server);
  const fast = shift('fast', shop.theo, '08:00', {
    openedAt: fromNoon(3 * HOUR),
  });
  expect((await shop.offer('shifts', fast)).warnings).toEqual([
    remark('time_ahead', 'openedAt'),
  ]);
  server.clock.advance(HOUR);
  await shop.tell({placedAt: fromNoon(HOUR)});
  await shop.send('shifts', {
    ...fast,
    closedAt: fromNoon(4 * HOUR),
    cashClose: 10_000,
  });
  expect(await shop.shift('fast')).toMatchObject({
    openedAt: fromNoon(0),
    closedAt: fromNoon(HOUR),
    ordersServed: 1,
  });
});

test('a product deleted while its order is prepared is still written off', async () => {
  const shop = await feedShop(server);
  await shop.tell({status: 'preparing'});
  await shop.call('deleteProduct', {
    params: {id: shop.latte.id},
    query: {version: 1},
  });
  expect(await shop.tell()).toEqual(CLEAN);
  expect(await shop.milkLeft()).toBe(-400);
});
