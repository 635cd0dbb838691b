import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {serveForTests} from './serve';
import {download, importFile, preview, stockOf} from './spreadsheets/files';

const server = serveForTests();

test.each([
  ['metric', 9300, 9500, 204, '9.296 L left; the minimum is 9.3 L.'],
  ['metric', 90_000, 90_000, 450, '89.6 L left; the minimum is 90 L.'],
  ['us', 7570.824, 7570.824, 236.588, '1.94 gal left; the minimum is 2 gal.'],
])(
  'a low-stock alert in %s measures, below %s',
  async (measures, minLevel, qty, qtyPerPortion, body) => {
    const shop = await server.addShop({measures});
    const {id: itemId} = await shop.addItem({minLevel});
    await shop.deliver([{itemId, qty, total: 1000}]);
    await shop.sell(await shop.addProduct({recipe: [{itemId, qtyPerPortion}]}));
    expect((await shop.call('listAlerts')).items).toMatchObject([{body}]);
  },
);

test('a US list is imported after one question, and its export comes back whole', async () => {
  const inUs = {currency: 'USD', measures: 'us'};
  const shop = await server.addShop(inUs);
  const file = readFileSync(
    new URL('spreadsheets/us-stock.csv', import.meta.url),
  );
  const {question} = await preview(shop, file);
  expect(question.rows).toEqual([3, 6]);
  await importFile(shop, file, question.answers[0].choices);
  const stock = await stockOf(shop);
  expect(stock).toMatchObject([
    {name: '12 oz hot cups', unit: 'pcs', balance: 700, value: 7210},
    {name: 'Decaf beans', unit: 'g', balance: 1020.582, value: 3375},
    {name: 'Espresso beans', unit: 'g', balance: 9071.84, value: 25_000},
    {name: 'Half and half', unit: 'ml', balance: 4731.765, value: 1745},
    {name: 'Oat milk', unit: 'ml', balance: 22_712.472, value: 7680},
    {name: 'Sugar', unit: 'g', balance: 5669.9, value: 1000},
    {name: 'Vanilla syrup', unit: 'ml', balance: 3004.668, value: 3100},
    {name: 'Whole milk', unit: 'ml', balance: 24_605.178, value: 2795},
  ]);

  const other = await server.addShop(inUs);
  await importFile(other, await download(shop, 'stock'));
  expect(await stockOf(other)).toEqual(stock);
});
