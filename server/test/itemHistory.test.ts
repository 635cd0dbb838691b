import {DAY, MINUTE, toIso} from '@coffee/domain';
import {expect, test} from 'vitest';
import {serveForTests} from './serve';
import {stockedShop} from './stockedShop';

const server = serveForTests();

test('a day’s sales are one row, whatever comes between them and wherever a page ends', async () => {
  const s = await stockedShop(server);
  for (const step of [
    () => s.receive(100, 10),
    () => s.use(1),
    () => s.use(2),
    () => server.clock.advance(DAY),
    () => s.use(7),
    () => s.receive(90, 20),
    () => s.use(4),
    () => s.move(-6, 'spilled'),
    () => s.use(5),
    () => s.count([{itemId: s.itemId, counted: 165}]),
    () => s.use(1),
  ]) {
    server.clock.advance(MINUTE);
    await step();
  }
  const at = toIso(server.clock.now());
  for (const limit of [1, 2, 3, 100]) {
    const rows = [];
    let cursor;
    do {
      const page = await s.call('listItemHistory', {
        params: {id: s.itemId},
        query: {limit, cursor},
      });
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(rows).toMatchObject([
      {
        type: 'sale',
        date: '2026-07-16',
        at,
        qty: -17,
        value: -220,
        balanceAfter: 164,
        refId: null,
      },
      {type: 'waste', qty: -6},
      {type: 'receipt', qty: 90},
      {type: 'sale', date: '2026-07-15', qty: -3, value: -30, balanceAfter: 97},
      {type: 'receipt', qty: 100},
    ]);
  }
});
