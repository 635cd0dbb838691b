import {DAY, sumBy, toIso} from '@coffee/domain';
import {unzipSync} from 'fflate';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {jpegForm} from '../ops/fullShop';
import {serveForTests} from '../serve';

const server = serveForTests();
const query = {from: '2026-05-02', to: '2026-07-31'};
const total = (rows, column) =>
  sumBy(rows, row => Number(row[column].replace('.', '')));

/** Two rates and two ways to pay, returns, opening stock, and stock sold before its price was known. */
async function tradingShop(currency) {
  server.clock.set('2026-05-01T08:00:00Z');
  const shop = await server.addShop({currency, taxRate: 20});
  const photo = async width =>
    (await shop.owner.call('uploadPhoto', {body: await jpegForm(width)}))
      .photoUrl;
  const [milk, foam] = [
    await shop.addItem(),
    await shop.addItem({name: 'Foam'}),
  ];
  const latte = await shop.addProduct({
    price: 360,
    recipe: [{itemId: milk.id, qtyPerPortion: 233.333}],
  });
  const cake = await shop.addProduct({name: 'Cake', price: 240, taxRate: 5.5});
  await shop.deliver([{itemId: milk.id, qty: 1000, total: 119}], {
    photoUrl: await photo(50),
  });
  server.clock.advance(DAY);
  await shop.sell(latte, 10, {paymentMethod: 'cash', tip: 50});
  await shop.sell(cake, 2, {paymentMethod: 'cash'});
  server.clock.advance(DAY);
  const invoice = await shop.deliver(
    [{itemId: milk.id, qty: 12_000, total: 1999}],
    {
      tax: 400,
      otherCharges: 150,
      invoiceNumber: 'A-17',
      photoUrl: await photo(60),
    },
  );
  for (let day = 0; day < 22; day++) {
    server.clock.advance(3 * DAY);
    await shop.deliver([{itemId: milk.id, qty: 700, total: 101}]);
    const lines = [{itemId: milk.id, qty: 100, total: 17}];
    await shop.create('createReturn', {
      deliveryId: invoice.id,
      date: shop.today(),
      lines,
      tax: 3,
    });
  }
  const refunds = [{id: 'r', amount: 360, at: toIso(server.clock.now())}];
  await shop.sell(latte, 3, {paymentMethod: 'card', refunds});
  await shop.create('createMovement', {
    itemId: foam.id,
    qty: 900,
    reason: 'opening',
    unitCost: 0.333,
  });
  const receipt = await shop.create('createExpense', {
    amount: 1200,
    tax: 200,
    date: shop.today(),
    photoUrl: await photo(70),
  });
  return {...shop, invoice, receipt};
}

test.each(['EUR', 'JPY', 'KWD'])(
  'the accountant’s files add up to the reports in %s',
  {timeout: 60_000},
  async currency => {
    const shop = await tradingShop(currency);
    const report = name => shop.call(name, {query});
    const reply = await shop.attempt('exportAccounts', {query});
    expect(reply.headers.get('content-disposition')).toContain(
      'accounts_2026-05-02_2026-07-31.zip',
    );
    const files = unzipSync(reply.body);
    const rowsOf = name =>
      Papa.parse(Buffer.from(files[`${name}.csv`]).toString(), {
        header: true,
        skipEmptyLines: true,
      }).data;

    const summary = rowsOf('daily-summary');
    expect(
      summary.map(row => [
        row.Date,
        row['Payment method'],
        row['Tax rate (%)'],
        ...['Sales', 'Refunds', 'Tax', 'Net sales', 'Tips'].map(name =>
          total([row], name),
        ),
      ]),
    ).toEqual([
      ['2026-05-02', 'cash', '5.5', 480, 0, 25, 455, 0],
      ['2026-05-02', 'cash', '20', 3600, 0, 600, 3000, 50],
      ['2026-07-08', 'card', '20', 1080, -360, 120, 600, 0],
    ]);

    const money = rowsOf('transactions');
    expect(await report('getFinanceReport')).toMatchObject({
      net: total(money, 'Amount'),
      purchaseTax: -total(
        money.filter(row => !row['Order ID']),
        'Tax',
      ),
    });
    expect(money.filter(row => row['Invoice number'] === 'A-17')).toHaveLength(
      23,
    );

    const deliveries = rowsOf('deliveries');
    expect(total(deliveries, 'Total')).toBe(
      (await report('getDeliveriesReport')).total,
    );
    expect(total(deliveries, 'Total')).toBe(2549 + 22 * (101 - 20));
    const dates = deliveries.map(row => row.Date);
    expect(dates).toEqual(dates.toSorted());

    const moves = rowsOf('movements');
    const valueOf = where => total(moves.filter(where), 'Value');
    expect(valueOf(row => row.Kind === 'other')).toBeLessThan(-50);
    expect(total(rowsOf('stock'), 'Value')).toBe(total(moves, 'Value'));
    expect(await report('getStockReport')).toMatchObject({
      openingValue: valueOf(row => row.Kind === 'opening_value'),
      received: valueOf(row => row.Kind === 'delivery'),
      other: valueOf(row => row.Kind === 'other' || row.Reason === 'opening'),
      closingValue: total(moves, 'Value'),
    });

    const named = [
      ...new Set(
        [...money, ...deliveries].map(row => row.Photo).filter(Boolean),
      ),
    ];
    expect(Object.keys(files).slice(5)).toEqual(named);
    const photos = [shop.invoice, shop.receipt].map(({photoUrl}) =>
      shop.call('getPhoto', {params: {id: photoUrl.split('/')[2]}}),
    );
    expect(named.map(name => Buffer.from(files[name]))).toEqual(
      await Promise.all(photos),
    );
  },
);

test('a shop with no records gets files with only their headings', async () => {
  const shop = await server.addShop();
  const files = unzipSync(
    await shop.call('exportAccounts', {query: {...query, decimal: ','}}),
  );
  expect(Object.keys(files)).toHaveLength(5);
  expect(Buffer.from(files['daily-summary.csv']).toString()).toBe(
    '\uFEFFDate;Payment method;Tax rate (%);Sales;Refunds;Tax;Net sales;Tips;Currency\r\n',
  );
});
