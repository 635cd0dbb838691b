import {DAY, lastDays, localDate} from '@coffee/domain';
import {expect, test} from 'vitest';
import {prepareDemo, runDemo} from '../src/demo';
import {send} from './harness';
import {serveForTests} from './serve';

const server = serveForTests();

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
    expect(stock.items).toHaveLength(25);
    expect(stock.costShare).toBeGreaterThan(0.15);
    expect(stock.costShare).toBeLessThan(0.35);
    expect(stock.wasted).toBeGreaterThan(0);
    expect(stock.countVariance).toBeLessThan(0);
    expect((await read('getDashboard')).lowStockCount).toBeGreaterThanOrEqual(
      3,
    );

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
