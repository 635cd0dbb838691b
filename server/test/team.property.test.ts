import {randomUUID} from 'node:crypto';
import {MINUTE, sumBy, toIso} from '@coffee/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {feedShop} from './feedShop';
import {serveForTests} from './serve';
import {at, line} from './teamShop';

const server = serveForTests();
const STAFF = [randomUUID(), randomUUID()];

// Half-hour steps, so that openings, closes and orders often fall on the same instant.
const step = fc.nat(24);
const time = steps => toIso(Date.parse(at('06:00')) + steps * 30 * MINUTE);
const maybe = value => fc.option(value, {nil: undefined, freq: 2});
const barista = fc.constantFrom(...STAFF);

const shiftFacts = {
  staffId: barista,
  start: step,
  length: fc.nat(10),
  cashClose: fc.nat(5000),
};
const orderFacts = fc
  .record({
    paymentMethod: fc.constantFrom('cash', 'card'),
    // No day has the shift s9.
    shiftId: fc.constantFrom('s0', 's1', 's9'),
    staffId: barista,
    tip: fc.nat(200),
    tax: fc.nat(100),
    drinks: fc.subarray(['Latte', 'Mocha', 'Tea'], {minLength: 1}),
  })
  .chain(({drinks, ...facts}) =>
    fc
      .subarray(Object.entries(facts))
      .map(given => ({drinks, ...Object.fromEntries(given)})),
  );

const days = fc.record({
  shifts: fc.array(
    fc.record({
      first: fc.record({...shiftFacts, length: maybe(shiftFacts.length)}),
      revised: maybe(fc.record(shiftFacts)),
    }),
    {minLength: 1, maxLength: 4},
  ),
  orders: fc.array(
    fc.record({
      done: step,
      total: fc.integer({min: 200, max: 900}),
      revisions: fc.array(orderFacts, {minLength: 1, maxLength: 3}),
      refunds: fc.array(
        fc.record({amount: fc.integer({min: 1, max: 100}), after: fc.nat(8)}),
        {maxLength: 2},
      ),
      refundAfter: maybe(fc.nat(8)),
      rating: maybe(fc.integer({min: 1, max: 5})),
      ratedStaff: maybe(barista),
    }),
    {minLength: 4, maxLength: 8},
  ),
});

function shiftStates({first, revised}, i) {
  return [first, revised]
    .filter(Boolean)
    .flatMap(({staffId, start, length, cashClose}, n) => {
      const opened = {
        id: `s${i}`,
        revision: n + 1,
        staffId,
        openedAt: time(start),
        cashOpen: 1000,
      };
      if (length === undefined) return [opened];
      const closed = {...opened, closedAt: time(start + length), cashClose};
      return n === 0 ? [opened, closed] : [closed];
    });
}

function orderStates({done, total, revisions, refunds, refundAfter}, i) {
  const placed = {id: `o${i}`, placedAt: time(done - 1), total};
  const completed = revisions.map(({drinks, ...facts}, n) => ({
    ...placed,
    ...facts,
    revision: n + 1,
    status: 'completed',
    completedAt: time(done),
    lines: drinks.map(name => line(name)),
  }));
  const listed = refunds.map(({amount, after}, n) => ({
    id: `r${n}`,
    amount,
    at: time(done + after),
  }));
  const refunded = {...completed.at(-1), status: 'refunded', refunds: listed};
  return [
    {...placed, status: 'new', total: total + 1, lines: []},
    ...completed,
    ...listed.map((_, n) => ({
      ...completed.at(-1),
      refunds: listed.slice(0, n + 1),
    })),
    ...(refundAfter === undefined
      ? []
      : [
          {...refunded, completedAt: undefined},
          {...refunded, refundedAt: time(done + refundAfter)},
        ]),
  ];
}

const ratingStates = ({done, rating, ratedStaff: staffId}, i) =>
  rating
    ? [
        {
          id: `f${i}`,
          orderId: `o${i}`,
          rating,
          staffId,
          createdAt: time(done + 1),
        },
      ]
    : [];

/** Every state that the service would send, each record's in the order that it passes through them. */
const messagesOf = ({shifts, orders}) => [
  ...shifts.flatMap(shiftStates).map(state => ['shifts', state]),
  ...orders.flatMap(orderStates).map(state => ['orders', state]),
  ...orders.flatMap(ratingStates).map(state => ['feedback', state]),
];

/** The day's sales and refunds with their shifts and baristas, worked out the slow way. */
function naiveDay(day) {
  const shifts = day.shifts
    .map(({first, revised}, i) => ({...(revised ?? first), id: `s${i}`}))
    .sort((a, b) => a.start - b.start);
  const openAt = moment =>
    shifts.filter(
      ({start, length}, i) =>
        start <= moment &&
        (length === undefined
          ? moment < (shifts[i + 1]?.start ?? Infinity)
          : moment <= start + length),
    );
  return day.orders.map(order => {
    const {done, total, refunds, refundAfter} = order;
    const {
      shiftId,
      staffId,
      paymentMethod,
      tip = 0,
    } = Object.assign({}, ...order.revisions);
    const shift =
      shifts.find(({id}) => id === shiftId) ??
      openAt(done).findLast(one => one.staffId === staffId) ??
      openAt(done).at(-1);
    const isCash = paymentMethod === 'cash';
    const rest = {
      amount: total - sumBy(refunds, ({amount}) => amount),
      after: refundAfter,
    };
    return {
      ...order,
      tip,
      isCash,
      shiftId: shift?.id,
      staffId: staffId ?? shift?.staffId,
      refunds: [...refunds, rest]
        .filter(({after}) => after !== undefined)
        .map(({amount, after}) => {
          const open = openAt(done + after);
          return {
            amount,
            isCash,
            shiftId: (open.includes(shift) ? shift : open.at(-1))?.id,
          };
        }),
    };
  });
}

function expectNaiveFigures({finance, shifts, report}, day) {
  const sales = naiveDay(day);
  const refunds = sales.flatMap(sale => sale.refunds);
  const sum = (rows, field, where = _row => true) =>
    sumBy(rows.filter(where), row => row[field]);
  expect(finance).toMatchObject({
    sales: sum(sales, 'total'),
    tips: sum(sales, 'tip'),
    refunds: sum(refunds, 'amount'),
    orderCount: sales.length,
  });
  for (const shift of shifts) {
    const inShift = row => row.shiftId === shift.id;
    const inTill = row => inShift(row) && row.isCash;
    expect(shift).toMatchObject({
      revenue: sum(sales, 'total', inShift),
      tips: sum(sales, 'tip', inShift),
      refunds: sum(refunds, 'amount', inShift),
      cashTaken: sum(sales, 'total', inTill),
      cashRefunds: sum(refunds, 'amount', inTill),
    });
  }
  expect(shifts.filter(shift => shift.status === 'open').length).toBeLessThan(
    2,
  );
  for (const {staffId, revenue, ratingCount} of report.baristas) {
    expect(revenue).toBe(sum(sales, 'total', sale => sale.staffId === staffId));
    expect(ratingCount).toBe(
      sales.filter(
        sale => sale.rating && (sale.ratedStaff ?? sale.staffId) === staffId,
      ).length,
    );
  }
}

async function figuresAfter(owner, messages) {
  const shop = await feedShop(server, STAFF, owner);
  for (let from = 0, to = 1; from < messages.length; to++) {
    const [kind] = messages[from];
    if (messages[to]?.[0] === kind) continue;
    await shop.send(
      kind,
      ...messages.slice(from, to).map(([, record]) => record),
    );
    from = to;
  }
  expect(await shop.problems()).toEqual([]);
  const figures = {
    report: await shop.report(),
    shifts: await shop.list('listShifts'),
    feedback: await shop.list('listFeedback'),
    orders: await shop.list('listOrders'),
    finance: await shop.finance(),
    payments: (await shop.list('listTransactions'))
      .map(({type, amount, tax, tip, createdAt}) => [
        createdAt,
        type,
        amount,
        tax,
        tip,
      ])
      .sort(),
    openShift: (await shop.call('getDashboard')).openShift,
  };
  return JSON.parse(
    JSON.stringify(figures, (key, value) =>
      ['shopId', 'version', 'arrival'].includes(key) ? undefined : value,
    ),
  );
}

test(
  'a day’s orders, refunds, shifts and their revisions give the same figures, shuffled and repeated',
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
        expectNaiveFigures(figures, day);
      }),
      {seed: 4, numRuns: 30, endOnFailure: true},
    );
  },
);

test('a total that was altered is found', async () => {
  const shop = await feedShop(server);
  await shop.rate(shop.mia, [4], at('09:00'));
  await server.services.database.db
    .updateTable('staffDays')
    .set({revenue: 1})
    .where('staffId', '=', shop.mia)
    .execute();
  expect(await shop.problems()).toEqual([expect.stringContaining(shop.mia)]);
});
