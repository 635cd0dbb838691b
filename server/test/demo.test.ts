import {
  addDays,
  DAY,
  eachDay,
  findingsOf,
  HOUR,
  isoWeekday,
  lastDays,
  localDate,
  startOfLocalDay,
} from '@coffee/domain';
import {expect, test} from 'vitest';
import {prepareDemo, runDemo} from '../src/demo';
import {bookErrand} from '../src/demo/bills';
import {furnish} from '../src/demo/furnish';
import {deliverMessages, writeAt} from '../src/demo/history';
import {idFor} from '../src/demo/random';
import {ERRAND, tradeOn} from '../src/demo/trade';
import {baristasReport, coachingReport} from '../src/features/baristas/report';
import {send} from './harness';
import {serveForTests} from './serve';

const server = serveForTests();

const STORY = [
  {kind: 'drink', drink: {name: 'Matcha latte', verdict: 'weak'}},
  {kind: 'time', time: {days: 'weekdays', fromHour: 8, toHour: 9}},
  {kind: 'improving', barista: {displayName: 'Theo'}},
];

test(
  'the demo is a trading café, and carries on where it was left',
  {timeout: 180_000},
  async () => {
    const demo = await prepareDemo(server.services);
    const read = async (name, query?) => {
      const {accessToken} = (await server.attempt('login', {body: demo})).body;
      return (await send(server.url, accessToken, name, {params: demo, query}))
        .body;
    };
    const quarter = () =>
      lastDays(90, localDate(server.clock.now(), demo.zone));
    const stock = await read('getStockReport', quarter());
    expect(stock.items).toHaveLength(28);
    expect(stock.costShare).toBeGreaterThan(0.15);
    expect(stock.costShare).toBeLessThan(0.35);
    expect(stock.wasted).toBeGreaterThan(0);
    expect(stock.countVariance).toBeLessThan(0);
    expect((await read('getDashboard')).lowStockCount).toBeGreaterThanOrEqual(
      3,
    );

    const month = lastDays(30, quarter().to);
    expect(findingsOf(await read('getBaristasReport', month))).toMatchObject(
      STORY,
    );
    const {items: notes} = await read('listNotes');
    expect(notes).toMatchObject([
      {staffId: idFor('Theo'), date: addDays(month.to, -31)},
    ]);
    expect(notes[0].feedbackIds).toHaveLength(3);
    const {items: orders} = await read('listOrders', {limit: 500});
    expect(orders.some(({lines}) => lines[0].options?.length)).toBe(true);
    expect(orders.some(({tip}) => tip > 0)).toBe(true);
    expect(
      orders.some(
        ({status, refunds}) => status === 'completed' && refunds.length,
      ),
    ).toBe(true);
    expect((await read('getFeedStatus')).notices).toEqual([]);

    const {profit, netSales, salesTax, purchaseTax} = await read(
      'getProfitReport',
      quarter(),
    );
    expect(profit / netSales).toBeGreaterThan(0.05);
    expect(profit / netSales).toBeLessThan(0.25);
    expect(salesTax).toBeGreaterThan(purchaseTax);
    expect(purchaseTax).toBeGreaterThan(0);
    const has = async (name, is, query?) =>
      expect((await read(name, query)).items.some(is), name).toBe(true);
    for (const name of [
      'listSuppliers',
      'listPurchaseOrders',
      'listStorageAreas',
      'listBatches',
      'listReturns',
      'listSeries',
    ])
      await has(name, Boolean);
    await has('listDeliveries', one => one.dueDate < month.to, {owed: true});
    await has('listTransactions', one => one.shiftId, {type: 'expense'});
    await has('listShifts', one => one.cashDropped > 0);

    server.clock.advance(3 * DAY);
    expect(await prepareDemo(server.services)).toMatchObject({
      shopId: demo.shopId,
      password: demo.password,
    });
    const {days} = await read('getFinanceReport', quarter());
    expect(
      days
        .slice(0, -1)
        .every(day => day.orderCount > 80 && day.orderCount < 180),
    ).toBe(true);

    const {orderCount} = await read('getDashboard');
    const stop = runDemo(server.services, await prepareDemo(server.services));
    await expect
      .poll(async () => (await read('getDashboard')).orderCount, {
        timeout: 30_000,
      })
      .toBe(orderCount + 1);
    stop();
  },
);

test.each(eachDay({from: '2026-07-06', to: '2026-07-12'}))(
  'a demo made on %s names its weak drink, its rush and its coached barista, at any hour',
  {timeout: 180_000},
  async today => {
    const {id: shopId, ownerId, timeZone} = await server.addShop();
    const write = (at, work) =>
      writeAt(server.services, {ownerId, shopId}, at, work);
    const midnight = startOfLocalDay(today, timeZone);
    const trade = eachDay(lastDays(84, today)).flatMap(date =>
      tradeOn(date, timeZone, midnight),
    );
    // Only rated orders and the till's bear on the findings.
    const rated = new Set(trade.map(({record}) => record.orderId));
    const messages = trade.filter(
      ({kind, record}) =>
        kind !== 'orders' ||
        rated.has(record.id) ||
        record.paymentMethod === 'cash',
    );
    await write(midnight - 90 * DAY, furnish);
    for (
      let since = 0, now = midnight;
      now < midnight + DAY;
      since = now, now += HOUR
    ) {
      await write(now, async scope => {
        await deliverMessages(
          scope,
          messages.filter(({at}) => since < at && at <= now),
        );
        for (const date of eachDay(lastDays(84, today))) {
          const at =
            midnight +
            Date.parse(date) -
            Date.parse(today) +
            ERRAND.bookedAt * HOUR;
          if (isoWeekday(date) === ERRAND.weekday && since < at && at <= now)
            await bookErrand(scope, date);
        }
        const report = await baristasReport(scope, lastDays(30, today));
        expect(findingsOf(report)).toMatchObject(STORY);
        expect(report.baristas.map(one => one.standing)).toEqual(
          Array(4).fill('level'),
        );
        expect(
          await coachingReport(scope, {
            staffId: idFor('Theo'),
            date: addDays(today, -31),
          }),
        ).toMatchObject({standing: 'above', shared: false});
      });
    }
  },
);
