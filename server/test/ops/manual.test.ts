import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {serveForTests} from '../serve';

const server = serveForTests();

test('the commands of docs/connecting.md book a day’s trade, once', async () => {
  const shop = await server.addShop();
  const milk = await shop.addItem();
  const oat = await shop.addItem({name: 'Oat milk'});
  const latte = await shop.addProduct({
    recipe: [{itemId: milk.id, qtyPerPortion: 200}],
  });
  await shop.create('createOption', {
    group: 'Milk',
    name: 'Oat milk',
    price: 50,
    productIds: [latte.id],
    replace: [{itemId: milk.id, withItemId: oat.id}],
  });
  await shop.create('createStaff', {displayName: 'Mia'});
  const page = readFileSync(
    new URL('../../../docs/connecting.md', import.meta.url),
    'utf8',
  );
  const script = [...page.matchAll(/```sh\n(.*?)```/gs)]
    .map(([, block]) => block)
    .join('');
  const env = {PATH: process.env.PATH, SERVER: server.url, KEY: shop.key};
  // The page dates its records by the real clock.
  server.clock.set(new Date().toISOString());
  const {stdout} = await promisify(execFile)(
    'sh',
    ['-ec', script + script.replace(/^NOW=.*/m, '')],
    {env},
  );

  expect(
    stdout.match(/\{"accepted":1,"rejected":\[\],"warnings":\[\]\}/g),
  ).toHaveLength(18);
  expect((await shop.item(milk)).balance).toBe(-200);
  expect((await shop.item(oat)).balance).toBe(-200);
  expect(
    (await shop.call('listTransactions')).items
      .map(({type, amount}) => `${type} ${amount}`)
      .sort(),
  ).toEqual(['refund 350', 'refund 400', 'sale 750']);
  expect((await shop.call('listShifts')).items).toMatchObject([
    {status: 'closed', ordersServed: 1, tips: 100, cashDifference: 0},
  ]);
  expect((await shop.call('listFeedback')).items).toMatchObject([
    {rating: 3, reasons: ['temperature'], staffName: 'Mia'},
  ]);
});
