import {expect, test} from 'vitest';
import {CLEAN, feedShop, remark, shift} from './feedShop';
import {serveForTests} from './serve';
import {exported} from './spreadsheets/files';
import {at} from './teamShop';

const server = serveForTests();
const [MON, TUE, WED] = ['2026-07-13', '2026-07-14', '2026-07-15'];
const sold = {total: 10_000, placedAt: at('09:00', MON)};
const thirty = {id: 'r1', amount: 3000, at: at('10:00', TUE)};
const refundsByDay = async shop =>
  (await shop.finance(MON, WED)).days.map(day => day.refunds);

test('100.00 on Monday, 30.00 back on Tuesday, refunded on Wednesday', async () => {
  const shop = await feedShop(server);
  const states = [
    sold,
    {...sold, refunds: [thirty]},
    {
      ...sold,
      refunds: [thirty],
      status: 'refunded',
      refundedAt: at('11:00', WED),
    },
  ];
  for (const state of [...states, ...states])
    expect(await shop.tell(state)).toEqual(CLEAN);
  expect(await refundsByDay(shop)).toEqual([0, 3000, 7000]);
  expect(await shop.finance(MON, WED)).toMatchObject({
    sales: 10_000,
    net: 0,
    averageCheck: 10_000,
  });
  expect((await shop.getOrder()).refunds).toMatchObject([
    {id: 'r1', amount: 3000},
    {id: null, amount: 7000},
  ]);
  expect(await shop.milkLeft()).toBe(-400);
  expect(await shop.problems()).toEqual([]);
});

test('a refund beyond what remains, or a changed one, is rejected and changes nothing', async () => {
  const shop = await feedShop(server);
  await shop.tell({...sold, refunds: [thirty]});
  const rejectionOf = async (...refunds) =>
    (await shop.tell({...sold, revision: 2, tip: 100, refunds})).rejected;
  expect(await rejectionOf({...thirty, id: 'r2', amount: 7001})).toEqual([
    remark('refund_too_large'),
  ]);
  expect(await rejectionOf({...thirty, amount: 2000})).toEqual([
    remark('read_only', 'refunds.0'),
  ]);
  expect(await rejectionOf({...thirty, at: at('10:00', MON)})).toEqual([
    remark('read_only'),
  ]);
  expect(await rejectionOf(thirty, thirty)).toEqual([
    remark('invalid', 'listed twice'),
  ]);
  expect(await rejectionOf({...thirty, tax: 3001})).toEqual([
    remark('invalid', 'refunds.0.tax'),
  ]);
  await shop.tell({...sold, status: 'refunded'});
  expect(await rejectionOf({...thirty, id: 'r2', amount: 1})).toEqual([
    remark('refund_too_large'),
  ]);
  expect(await refundsByDay(shop)).toEqual([0, 3000, 7000]);
  expect((await shop.getOrder()).tip).toBe(0);
});

test('refunds that add up to the total leave nothing for the status to refund', async () => {
  const shop = await feedShop(server);
  await shop.tell({
    ...sold,
    refunds: [thirty, {...thirty, id: 'r2', amount: 7000}],
  });
  await shop.tell({...sold, status: 'refunded'});
  expect(await shop.list('listTransactions', {type: 'refund'})).toHaveLength(2);
  expect(await refundsByDay(shop)).toEqual([0, 10_000, 0]);
});

test.each([
  ['after', [undefined, at('11:00', TUE)]],
  ['before', [at('11:00', TUE), undefined]],
])(
  'a given refundedAt wins, sent %s the refund without one',
  async (_, times) => {
    const shop = await feedShop(server);
    await shop.send(
      'shifts',
      shift('s', shop.mia, '08:00', {closedAt: at('13:00'), cashClose: 0}),
    );
    await shop.tell({...sold, paymentMethod: 'cash'});
    for (const refundedAt of [...times, ...times])
      expect(
        await shop.tell({...sold, status: 'refunded', refundedAt}),
      ).toEqual(CLEAN);
    expect(await refundsByDay(shop)).toEqual([0, 10_000, 0]);
    expect((await shop.shift('s')).cashDifference).toBe(0);
    const other = await shop.tell({
      ...sold,
      status: 'refunded',
      refundedAt: at('11:00', WED),
    });
    expect(other.rejected).toEqual([remark('read_only', 'refundedAt')]);
    expect(await shop.problems()).toEqual([]);
  },
);

test.each([
  ['refundedAt', {status: 'refunded', refundedAt: at('09:00', MON)}],
  ['refunds.at', {refunds: [{id: 'r', amount: 700, at: at('09:00', MON)}]}],
])(
  '%s before completedAt is booked with the sale, and named',
  async (field, refund) => {
    const shop = await feedShop(server);
    const {warnings} = await shop.tell({completedAt: at('09:05'), ...refund});
    expect(warnings).toEqual([remark('refund_before_completion', field)]);
    expect(await refundsByDay(shop)).toEqual([0, 700, 0]);
  },
);

test('a tip that comes in a later revision is no sale, and stays out of the till', async () => {
  const shop = await feedShop(server);
  await shop.send(
    'shifts',
    shift('s', shop.mia, '08:00', {closedAt: at('13:00'), cashClose: 10_700}),
  );
  await shop.tell({paymentMethod: 'Cash'});
  await shop.call('updateShop', {
    body: {version: 1, timeZone: 'Pacific/Honolulu'},
  });
  expect(await shop.tell({revision: 2, tip: 100})).toEqual(CLEAN);
  expect(await shop.finance()).toMatchObject({
    sales: 700,
    net: 700,
    tips: 100,
    orderCount: 1,
  });
  expect(await shop.shift('s')).toMatchObject({
    revenue: 700,
    tips: 100,
    cashDifference: 0,
  });
  await shop.tell({revision: 3, tip: 50});
  await shop.tell({revision: 2, tip: 100});
  expect((await shop.finance()).tips).toBe(50);
  expect(await shop.problems()).toEqual([]);
});

test('tax, tips and any payment method reach the export; a refund takes its own tax or the order’s share', async () => {
  const shop = await feedShop(server);
  const answer = await shop.tell({
    status: 'refunded',
    completedAt: at('09:00'),
    refundedAt: at('12:00'),
    paymentMethod: 'Gift card',
    total: 1000,
    tax: 167,
    tip: 50,
    lines: [{name: 'Custom amount', qty: 1, price: 1000}],
    refunds: [
      {id: 'a', amount: 300, at: at('10:00')},
      {id: 'b', amount: 200, at: at('11:00'), tax: 0},
    ],
  });
  expect(answer).toEqual(CLEAN);
  const rows = await exported(shop, 'transactions', {from: TUE, to: TUE});
  expect(
    rows.map(row => [row.Amount, row.Tax, row.Tip, row['Payment method']]),
  ).toEqual([
    ['10.00', '1.67', '0.50', 'Gift card'],
    ['-3.00', '-0.50', '', 'Gift card'],
    ['-2.00', '0.00', '', 'Gift card'],
    ['-5.00', '-1.17', '', 'Gift card'],
  ]);
  expect((await shop.tell({id: 'B', tax: 701})).rejected).toEqual([
    remark('invalid', 'tax'),
  ]);
});

test('verify finds an altered tip and an altered refund', async () => {
  const shop = await feedShop(server);
  await shop.tell({...sold, id: 'altered', tip: 100, refunds: [thirty]});
  await server.services.database.db
    .updateTable('orders')
    .set({tip: 1, refunds: null})
    .where('id', '=', 'altered')
    .execute();
  expect(await shop.problems()).toEqual([
    expect.stringContaining('tips is 100'),
    expect.stringContaining('refunds is 3000'),
  ]);
});
