import {addQuantities, sumBy, HOUR, MINUTE, toIso} from '@coffee/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {verifyBooks} from '../src/verify';
import {naiveBooks} from './naiveBooks';
import {play, step} from './randomHistory';
import {NOON, serveForTests} from './serve';
import {stockedShop} from './stockedShop';

const server = serveForTests();

/** An item's whole history, oldest first, read in small pages. */
async function historyOf(shop, itemId) {
  const movements = [];
  let cursor;
  do {
    const page = await shop.call('listMovements', {
      query: {itemId, limit: 7, cursor},
    });
    movements.unshift(...page.items.reverse());
    cursor = page.nextCursor;
  } while (cursor);
  return movements;
}

test(
  'random histories, entered late and corrected, agree with a naive reference',
  {timeout: 180_000},
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, {minLength: 60, maxLength: 80}),
        async steps => {
          server.clock.set(NOON);
          const {shop, items, events, orders} = await play(server, steps);
          const counts = (await shop.call('listCounts', {query: {limit: 100}}))
            .items;
          for (const [from, to] of [
            ['2026-07-01', '2026-07-31'],
            ['2026-07-14', '2026-07-14'],
            ['2026-07-15', '2026-07-16'],
          ]) {
            const report = await shop.call('getStockReport', {
              query: {from, to},
            });
            for (const r of [report, ...report.items]) {
              expect(
                r.openingValue +
                  r.received -
                  r.used -
                  r.wasted +
                  r.countVariance +
                  r.other,
              ).toBe(r.closingValue);
            }
            for (const [index, {id}] of items.entries()) {
              const books = naiveBooks(
                events.filter(e => e.item === index),
                Date.parse(from),
                Date.parse(to) + 24 * HOUR,
              );
              const line = report.items.find(row => row.itemId === id);
              // Rounded once: never more than half a cent from the exact figure.
              for (const [name, exact] of books.values)
                expect(
                  Math.abs((line?.[name] ?? 0) - exact),
                  name,
                ).toBeLessThan(0.5001);
              const held = await shop.item({id});
              expect(held.balance).toBe(books.balance);
              expect(held.avgCost).toBeCloseTo(books.avgCost, 6);
              for (const [countId, difference] of books.differences) {
                expect(
                  counts.find(count => count.id === countId).lines[index]
                    .difference,
                ).toBe(difference);
              }
            }
          }
          for (const item of items) {
            let balance = 0;
            for (const {qty, balanceAfter, reversed} of await historyOf(
              shop,
              item.id,
            )) {
              balance = addQuantities(balance, qty);
              expect(balanceAfter).toBe(reversed ? null : balance);
            }
            expect(balance).toBe((await shop.item(item)).balance);
          }
          const sumOf = kind =>
            sumBy(events, e => (e.kind === kind && !e.struck ? e.total : 0));
          const paid = sumOf('delivery') - sumOf('return');
          const query = {from: '2026-07-01', to: '2026-07-31'};
          expect(await shop.call('getFinanceReport', {query})).toMatchObject({
            expenses: paid,
            sales: orders.length * 100_000,
            refunds: sumBy(
              orders.flatMap(order => order.refunds),
              refund => refund.amount,
            ),
          });
          expect((await shop.call('getDeliveriesReport', {query})).total).toBe(
            paid,
          );
        },
      ),
      {seed: 20260715, numRuns: 15, endOnFailure: true},
    );
  },
);

test(
  'entries far back in a long ledger agree with the reference too',
  {timeout: 180_000},
  async () => {
    const s = await stockedShop(server);
    const start = Date.parse('2026-06-01T00:00:00Z');
    const events = [];
    const note = (kind, minute, qty, total?) => {
      events.push({
        kind,
        at: start + minute * MINUTE,
        qty,
        total,
        entered: events.length,
      });
      return toIso(start + minute * MINUTE);
    };
    const deliver = (minute, qty, total) =>
      s.deliver([{itemId: s.itemId, qty, total}], {
        receivedAt: note('delivery', minute, qty, total),
      });
    const shot = await s.addProduct({
      recipe: [{itemId: s.itemId, qtyPerPortion: 1}],
    });
    const lines = [{productId: shot.id, name: 'Shot', qty: 1, price: 1}];
    for (let first = 0; first < 6500; first += 500) {
      const orders = Array.from({length: 500}, (_, i) => ({
        id: `${first + i}`,
        status: 'completed',
        placedAt: note('sale', first + i, 1),
        total: 1,
        lines,
      }));
      await s.call('sendOrders', {body: {orders}});
    }
    const steps = [
      () =>
        s.move(9000, 'opening', {
          unitCost: 2,
          at: note('opening', 2500, 9000, 18_000),
        }),
      () =>
        s.count([
          {
            itemId: s.itemId,
            counted: 8000,
            countedAt: note('count', 3000, 8000),
          },
        ]),
      () => s.use(7, note('sale', 2600, 7)),
      () => deliver(2700, 1000, 7000),
      () => deliver(6400, 500, 100),
    ];
    for (const run of steps) {
      await run();
      const books = naiveBooks(events, start, Infinity);
      const report = await s.call('getStockReport', {
        query: {from: '2026-06-01', to: '2026-06-30'},
      });
      for (const [name, exact] of books.values)
        expect(Math.abs(report[name] - exact), name).toBeLessThan(0.5001);
      expect(await s.held()).toMatchObject({
        balance: books.balance,
        avgCost: expect.closeTo(books.avgCost, 6),
      });
    }
    expect(await verifyBooks(server.services.database)).toMatchObject({
      problems: [],
    });
  },
);
