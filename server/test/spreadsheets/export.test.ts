import {randomUUID} from 'node:crypto';
import {currencyDigits, DAY, sumBy, toIso} from '@coffee/domain';
import {describe, expect, test} from 'vitest';
import {NOON, serveForTests} from '../serve';
import {download, exported, importFile, stockOf} from './files';

const server = serveForTests();
const PERIOD = {from: '2026-07-13', to: '2026-07-14'};

/** Four days of trade at costs that never round evenly, over several pages of every file. */
async function tradingShop(currency) {
  server.clock.set('2026-07-12T05:00:00Z');
  const shop = await server.addShop({currency});
  const milk = await shop.addItem({
    name: 'Crème; "double"',
    minLevel: 1.234,
    packs: [
      {name: 'case = big; 12', qty: 12_000},
      {name: '-cup', qty: 1.125},
    ],
  });
  const beans = await shop.addItem({name: '=Beans', unit: 'g'});
  const latte = await shop.addProduct({
    price: 355,
    recipe: [
      {itemId: milk.id, qtyPerPortion: 33.333},
      {itemId: beans.id, qtyPerPortion: 18},
    ],
  });
  for (let day = 0; day < 4; day++) {
    for (let i = 0; i < 11; i++)
      await shop.deliver([{itemId: milk.id, qty: 1100, total: 131 + day}]);
    await shop.deliver([{itemId: beans.id, qty: 700, total: 1999}], {
      otherCharges: -45,
    });
    const mistake = await shop.deliver([{itemId: milk.id, qty: 7, total: 9}]);
    await shop.call('deleteDelivery', {
      params: {id: mistake.id},
      query: {version: 1},
    });
    const start = server.clock.now();
    const orders = Array.from({length: 140}, (_, i) => ({
      id: randomUUID(),
      status: i % 50 ? 'completed' : 'refunded',
      placedAt: toIso(start + 1 + (i >> 1)),
      completedAt: toIso(start + 1 + (i >> 1)),
      total: 355,
      lines: [{productId: latte.id, name: 'Latte', qty: 1, price: 355}],
    }));
    server.clock.advance(1000);
    await shop.call('sendOrders', {body: {orders}});
    await shop.create('createExpense', {amount: 1250, date: shop.today()});
    await shop.create('createMovement', {
      itemId: milk.id,
      qty: -77,
      reason: 'spilled',
    });
    await shop.count([{itemId: milk.id, counted: 1234.5}]);
    server.clock.advance(DAY - 1000);
  }
  return shop;
}

describe.each(['EUR', 'JPY', 'KWD'])('in %s', {timeout: 60_000}, currency => {
  const digits = currencyDigits(currency);
  const pattern = new RegExp(`^-?\\d+${digits ? `\\.\\d{${digits}}` : ''}$`);
  const total = (rows, column, where = _row => true) =>
    sumBy(rows.filter(where), row => {
      expect(row[column]).toMatch(pattern);
      return Number(row[column].replace('.', ''));
    });

  test('totals equal the reports', async () => {
    const shop = await tradingShop(currency);
    const report = name => shop.call(name, {query: PERIOD});

    const money = await exported(shop, 'transactions', PERIOD);
    const finance = await report('getFinanceReport');
    const ofType = type => total(money, 'Amount', row => row.Type === type);
    expect(finance).toMatchObject({
      orderCount: 280,
      net: total(money, 'Amount'),
      sales: ofType('sale'),
      refunds: -ofType('refund'),
      expenses: -ofType('expense'),
    });

    const moves = await exported(shop, 'movements', PERIOD);
    const ofKind = kind => total(moves, 'Value', row => row.Kind === kind);
    expect(await report('getStockReport')).toMatchObject({
      closingValue: total(await exported(shop, 'stock', PERIOD), 'Value'),
      received: ofKind('delivery'),
      used: -ofKind('sale_writeoff'),
      wasted: -ofKind('manual'),
      countVariance: ofKind('inventory_adjust'),
    });

    expect((await report('getDeliveriesReport')).total).toBe(
      total(await exported(shop, 'deliveries', PERIOD), 'Total'),
    );
  });

  test('the stock export imports into a new shop unchanged', async () => {
    const shop = await tradingShop(currency);
    const twin = await shop.addItem({name: 'Cups', unit: 'pcs'});
    await shop.deliver([{itemId: twin.id, qty: 1.125, unitCost: 1250}]);
    await shop.call('updateStockItem', {
      params: {id: twin.id},
      body: {version: 1, archived: true},
    });
    await shop.addItem({name: 'Cups', unit: 'pcs'});
    const sorted = async of =>
      (await stockOf(of)).map(item => JSON.stringify(item)).sort();
    expect((await stockOf(shop)).some(item => item.balance < 0)).toBe(true);
    for (const decimal of ['.', ',']) {
      const copy = await server.addShop({currency});
      const file = await download(shop, 'stock', {decimal});
      await importFile(copy, file);
      await importFile(copy, file);
      expect(await sorted(copy)).toEqual(await sorted(shop));
    }
  });
});

test('text stays text, numbers stay numbers, and Excel gets its byte-order mark', async () => {
  const shop = await server.addShop();
  await shop.create('createExpense', {
    amount: 1250,
    date: shop.today(),
    category: 'Café,\nbar',
    note: '=1+1',
  });
  const reply = await shop.attempt('exportCsv', {
    params: {name: 'transactions'},
    query: PERIOD,
  });
  expect(reply.headers.get('content-disposition')).toContain(
    'transactions_2026-07-13_2026-07-14.csv',
  );
  expect(`${await download(shop, 'transactions')}`).toBe(
    '\uFEFFDate,Time,Type,Amount,Currency,Category,Note,Order ID,Delivery ID,Payment method,Tax,Tip,Invoice number,Photo\r\n' +
      `2026-07-15,,expense,-12.50,EUR,"Café,\nbar",'=1+1,,,,,,,\r\n`,
  );
  expect(`${await download(shop, 'transactions', {decimal: ','})}`).toContain(
    ';expense;-12,50;EUR;',
  );
});

test('dates and times are the shop’s', async () => {
  const shop = await server.addShop({timeZone: 'Asia/Kathmandu'});
  const ana = await shop.create('createStaff', {displayName: 'Ana'});
  const at = '2026-06-30T18:37:00Z';
  const order = await shop.sell(await shop.addProduct(), 1, {
    placedAt: at,
    staffId: ana.id,
  });
  const feedback = [at, NOON].map(createdAt => ({
    id: createdAt,
    orderId: order.id,
    rating: 2,
    comment: '@home it is better',
    customerFirstName: 'Zoë',
    createdAt,
  }));
  await shop.call('sendFeedback', {body: {feedback}});
  const day = {from: '2026-07-01', to: '2026-07-01'};
  const when = {Date: '2026-07-01', Time: '00:22'};
  expect(await exported(shop, 'transactions', day)).toMatchObject([when]);
  expect(await exported(shop, 'feedback', day)).toMatchObject([
    {
      ...when,
      Rating: '2',
      Barista: 'Ana',
      Customer: 'Zoë',
      Comment: "'@home it is better",
      Reviewed: 'no',
    },
  ]);
});

test('an unknown file or a backward period is refused', async () => {
  const shop = await server.addShop();
  const status = async (name, query) =>
    (await shop.attempt('exportCsv', {params: {name}, query})).status;
  expect(await status('payroll', PERIOD)).toBe(404);
  expect(await status('stock', {from: PERIOD.to, to: PERIOD.from})).toBe(400);
});
