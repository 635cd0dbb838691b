import {HOUR, MINUTE, toIso} from '@coffee/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {verifyBooks} from '../src/verify';
import {naiveBooks} from './naiveBooks';
import {NOON, serveForTests} from './serve';
import {stockedShop} from './stockedShop';

const server = serveForTests();

const step = fc.record({
  kind: fc.constantFrom(
    'deliver',
    'deliver',
    'sell',
    'sell',
    'sell',
    'waste',
    'count',
    'edit',
    'delete',
    'undo',
  ),
  item: fc.nat(1),
  qty: fc.integer({min: 1, max: 40_000}).map(milli => milli / 1000),
  total: fc.nat(5000),
  hoursLate: fc.oneof(fc.constant(0), fc.nat(72)),
  wait: fc.nat(1),
  which: fc.nat(),
});

async function play(steps, withOpening) {
  server.clock.set(NOON);
  const shop = await server.addShop({timeZone: 'UTC'});
  const items = [
    await shop.addItem({name: 'A'}),
    await shop.addItem({name: 'B'}),
  ];
  const portions = [1.25, 0.333];
  const product = await shop.addProduct({
    recipe: items.map(({id}, i) => ({itemId: id, qtyPerPortion: portions[i]})),
  });
  const events = [];
  const note = event => events.push({...event, entered: events.length});
  const standing = (kind, which) => {
    const list = events.filter(event => event.kind === kind && !event.struck);
    return list[which % list.length];
  };
  if (withOpening) {
    const at = server.clock.now() - 30 * HOUR;
    await shop.create('createMovement', {
      itemId: items[0].id,
      qty: 20,
      unitCost: 7.5,
      reason: 'opening',
      at: toIso(at),
    });
    note({kind: 'opening', item: 0, at, qty: 20, total: 150});
  }
  for (const {kind, item, qty, total, hoursLate, wait, which} of steps) {
    server.clock.advance(wait * 20 * MINUTE);
    const at = server.clock.now() - hoursLate * HOUR;
    const itemId = items[item].id;
    const delivery = {
      date: toIso(at).slice(0, 10),
      receivedAt: toIso(at),
      lines: [{itemId, qty, total}],
    };
    const old = standing(kind === 'undo' ? 'waste' : 'delivery', which);
    if (kind === 'deliver') {
      const {id} = await shop.deliver(delivery.lines, delivery);
      note({kind: 'delivery', id, version: 1, item, at, qty, total});
    } else if (kind === 'sell') {
      const cups = (which % 9) + 1;
      await shop.sell(product, cups, {placedAt: toIso(at)});
      portions.forEach((portion, i) =>
        note({kind: 'sale', item: i, at, qty: (portion * cups).toFixed(3)}),
      );
    } else if (kind === 'waste') {
      const {id} = await shop.create('createMovement', {
        itemId,
        qty: -qty,
        reason: 'spilled',
        at: toIso(at),
      });
      note({kind, id, item, at, qty});
    } else if (kind === 'count') {
      const {id} = await shop.count([
        {itemId, counted: qty, countedAt: toIso(at)},
      ]);
      note({kind, id, item, at, qty});
    } else if (old) {
      const {id, version} = old;
      if (kind === 'edit') {
        if (
          old.item === item &&
          old.at === at &&
          old.qty === qty &&
          old.total === total
        )
          continue;
        await shop.call('updateDelivery', {
          params: {id},
          body: {version, ...delivery},
        });
        note({
          kind: 'delivery',
          id,
          version: version + 1,
          item,
          at,
          qty,
          total,
        });
      } else {
        await shop.call(kind === 'undo' ? 'undoMovement' : 'deleteDelivery', {
          params: {id},
          query: {version},
        });
      }
      old.struck = true;
    }
  }
  return {shop, items, events};
}

test(
  'random histories, entered late and corrected, agree with a naive reference',
  {timeout: 180_000},
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, {minLength: 25, maxLength: 50}),
        fc.boolean(),
        async (steps, withOpening) => {
          const {shop, items, events} = await play(steps, withOpening);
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
              const movements = (
                await shop.call('listMovements', {
                  query: {itemId: id, limit: 500},
                })
              ).items;
              expect(
                movements.reduce(
                  (sum, m) => sum + Math.round(m.qty * 1000),
                  0,
                ) / 1000,
              ).toBe(books.balance);
              for (const [countId, difference] of books.differences) {
                expect(
                  counts.find(count => count.id === countId).lines[index]
                    .difference,
                ).toBe(difference);
              }
            }
          }
          const paid = events
            .filter(e => e.kind === 'delivery' && !e.struck)
            .reduce((sum, e) => sum + e.total, 0);
          const query = {from: '2026-07-01', to: '2026-07-31'};
          expect((await shop.call('getFinanceReport', {query})).expenses).toBe(
            paid,
          );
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
      // The count settles this one, so the rewrite stops early.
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
