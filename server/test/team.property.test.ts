import {randomUUID} from 'node:crypto';
import {MINUTE, toIso} from '@coffee/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {checkTeamTotals} from '../src/verify/sales';
import {viewShop} from '../src/scope/shop';
import {serveForTests} from './serve';
import {at, line, withTeam} from './teamShop';

const server = serveForTests();
const STAFF = [randomUUID(), randomUUID()];

// Half-hour steps, so that openings, closes and orders often fall on the same instant.
const step = fc.nat(24);
const time = steps => toIso(Date.parse(at('06:00')) + steps * 30 * MINUTE);
const maybe = value => fc.option(value, {nil: undefined, freq: 2});
const barista = fc.constantFrom(...STAFF);

const days = fc.record({
  shifts: fc.array(
    fc.record({
      staffId: barista,
      start: step,
      length: maybe(fc.nat(10)),
      cashClose: fc.nat(5000),
    }),
    {minLength: 1, maxLength: 4},
  ),
  orders: fc.array(
    fc.record({
      done: step,
      refundAfter: maybe(fc.nat(8)),
      paymentMethod: fc.constantFrom('cash', 'card'),
      shiftId: maybe(fc.constantFrom('s0', 's1')),
      staffId: maybe(barista),
      total: fc.integer({min: 1, max: 900}),
      drinks: fc.subarray(['Latte', 'Mocha', 'Tea'], {minLength: 1}),
      rating: maybe(fc.integer({min: 1, max: 5})),
      ratedStaff: maybe(barista),
    }),
    {minLength: 4, maxLength: 10},
  ),
});

/** Every state that the service would send, each record's in the order that it passes through them. */
function messagesOf({shifts, orders}) {
  const messages = [];
  shifts.forEach(({staffId, start, length, cashClose}, i) => {
    const opened = {
      id: `s${i}`,
      staffId,
      openedAt: time(start),
      cashOpen: 1000,
    };
    messages.push(['shifts', opened]);
    if (length !== undefined)
      messages.push([
        'shifts',
        {...opened, closedAt: time(start + length), cashClose},
      ]);
  });
  orders.forEach(
    ({done, refundAfter, drinks, rating, ratedStaff, ...rest}, i) => {
      const placed = {
        ...rest,
        id: `o${i}`,
        status: 'new',
        placedAt: time(done - 1),
        lines: drinks.map(name => line(name)),
      };
      const completed = {
        ...placed,
        status: 'completed',
        completedAt: time(done),
      };
      messages.push(['orders', placed], ['orders', completed]);
      if (refundAfter !== undefined)
        messages.push([
          'orders',
          {
            ...completed,
            status: 'refunded',
            refundedAt: time(done + refundAfter),
          },
        ]);
      if (rating)
        messages.push([
          'feedback',
          {
            id: `f${i}`,
            orderId: placed.id,
            rating,
            staffId: ratedStaff,
            createdAt: time(done + 1),
          },
        ]);
    },
  );
  return messages;
}

/** Who served an order, worked out the slow way. */
function servedBy({shifts}, order) {
  const all = shifts.map((shift, i) => ({...shift, id: `s${i}`}));
  const latest = all
    .filter(({start}) => start <= order.done)
    .sort((a, b) => a.start - b.start)
    .at(-1);
  const on =
    latest && order.done <= latest.start + (latest.length ?? Infinity)
      ? latest
      : undefined;
  const shift = order.shiftId ? all.find(({id}) => id === order.shiftId) : on;
  return order.staffId ?? shift?.staffId;
}

async function figuresAfter(owner, messages) {
  const shop = await withTeam(await owner.addShop(), STAFF);
  for (let from = 0, to = 1; from < messages.length; to++) {
    const [kind] = messages[from];
    if (messages[to]?.[0] === kind) continue;
    await shop.send(
      kind,
      ...messages.slice(from, to).map(([, record]) => record),
    );
    from = to;
  }
  expect(
    await viewShop(
      server.services,
      {ownerId: owner.id, shopId: shop.id},
      checkTeamTotals,
    ),
  ).toEqual([]);
  const figures = {
    report: await shop.report(),
    shifts: await shop.list('listShifts'),
    feedback: await shop.list('listFeedback'),
    orders: await shop.list('listOrders'),
    dashboard: await shop.call('getDashboard'),
  };
  return JSON.parse(
    JSON.stringify(figures, (key, value) =>
      ['shopId', 'version', 'arrival'].includes(key) ? undefined : value,
    ),
  );
}

test(
  'a day’s orders, shifts and feedback give the same figures, shuffled and repeated',
  {timeout: 180_000},
  async () => {
    const owner = await server.addOwner();
    const shuffled = days.chain(day => {
      const messages = messagesOf(day);
      const arrivals = fc.subarray(messages).chain(repeats => {
        const all = [...messages, ...repeats];
        return fc.shuffledSubarray(all, {minLength: all.length});
      });
      return fc.tuple(fc.constant(day), arrivals);
    });
    await fc.assert(
      fc.asyncProperty(shuffled, async ([day, arrivals]) => {
        const figures = await figuresAfter(owner, arrivals);
        expect(figures).toEqual(await figuresAfter(owner, messagesOf(day)));
        expect(
          figures.shifts.filter(shift => shift.status === 'open').length,
        ).toBeLessThan(2);
        for (const {staffId, revenue, ratingCount} of figures.report.baristas) {
          const theirs = day.orders.filter(
            order => servedBy(day, order) === staffId,
          );
          expect(revenue).toBe(
            theirs.reduce((sum, order) => sum + order.total, 0),
          );
          expect(ratingCount).toBe(
            day.orders.filter(
              order =>
                order.rating &&
                (order.ratedStaff ?? servedBy(day, order)) === staffId,
            ).length,
          );
        }
      }),
      {seed: 4, numRuns: 30, endOnFailure: true},
    );
  },
);

test('a total that was altered is found', async () => {
  const shop = await withTeam(await server.addShop());
  await shop.rate(shop.mia, [4], at('09:00'));
  await server.services.database.db
    .updateTable('staffDays')
    .set({revenue: 1})
    .where('staffId', '=', shop.mia)
    .execute();
  expect(
    await viewShop(
      server.services,
      {ownerId: shop.ownerId, shopId: shop.id},
      checkTeamTotals,
    ),
  ).toEqual([expect.stringContaining(shop.mia)]);
});
