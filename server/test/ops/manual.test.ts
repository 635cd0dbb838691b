import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {serveForTests} from '../serve';

const server = serveForTests();

test('the commands of docs/connecting.md book a day’s trade, once', async () => {
  const shop = await server.addShop();
  const milk = await shop.addItem();
  await shop.addProduct({recipe: [{itemId: milk.id, qtyPerPortion: 200}]});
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
  ).toHaveLength(10);
  expect((await shop.item(milk)).balance).toBe(-400);
  expect(
    (await shop.call('listTransactions')).items
      .map(({type, amount}) => `${type} ${amount}`)
      .sort(),
  ).toEqual(['refund 700', 'sale 700']);
  expect((await shop.call('listShifts')).items).toMatchObject([
    {status: 'closed', ordersServed: 1, cashDifference: 0},
  ]);
  expect((await shop.call('listFeedback')).items).toMatchObject([
    {rating: 2, staffName: 'Mia'},
  ]);
});
